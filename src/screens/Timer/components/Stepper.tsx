import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { useStyles } from './Stepper.styles';

interface StepperProps {
    label: string;
    valueText: string;
    /** `direction` is -1 or 1. */
    onStep: (direction: number) => void;
    /** Called on a tap on the value. */
    onEdit?: () => void;
}

/** Has no text input: a phase change would unmount it in the middle of typing. */
export const Stepper = ({ label, valueText, onStep, onEdit }: StepperProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const value = (
        <Text variant="button" align="center">
            {valueText}
        </Text>
    );
    return (
        <Row gap="none" style={styles.stepper}>
            <IconButton
                repeats
                icon="remove"
                label={t('common.field.decrease', { label })}
                onPress={() => onStep(-1)}
            />
            {onEdit ? (
                <Touchable onPress={onEdit} style={styles.value}>
                    {value}
                </Touchable>
            ) : (
                <View style={styles.value}>{value}</View>
            )}
            <IconButton
                repeats
                icon="add"
                label={t('common.field.increase', { label })}
                onPress={() => onStep(1)}
            />
        </Row>
    );
};
