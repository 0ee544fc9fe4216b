import { View } from 'react-native';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { useStyles } from './ShutterButton.styles';

export interface ShutterButtonProps {
    variant: 'start' | 'stop';
    label: string;
    isDisabled?: boolean;
    onPress: () => void;
}

export const ShutterButton = ({ variant, label, isDisabled, onPress }: ShutterButtonProps) => {
    const styles = useStyles();
    return (
        <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.ring}>
            <View style={styles[variant]} />
        </Touchable>
    );
};
