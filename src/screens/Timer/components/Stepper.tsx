import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Text } from '@src/components/ui/Text/Text';
import { useStyles } from './Stepper.styles';

interface StepperProps {
    label: string;
    valueText: string;
    /** `direction` is -1 or 1. */
    onStep: (direction: number) => void;
}

/** Has no text input: a phase change would unmount it in the middle of typing. */
export const Stepper = ({ label, valueText, onStep }: StepperProps) => {
    const { t } = useTranslation();
    return (
        <Row gap="none" style={useStyles().stepper}>
            <IconButton
                repeats
                icon="remove"
                label={t('common.field.decrease', { label })}
                onPress={() => onStep(-1)}
            />
            <Text variant="button" align="center" grows>
                {valueText}
            </Text>
            <IconButton
                repeats
                icon="add"
                label={t('common.field.increase', { label })}
                onPress={() => onStep(1)}
            />
        </Row>
    );
};
