import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow/ListRow';
import { useStyles } from './Toggle.styles';

interface ToggleProps {
    label: string;
    hint?: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
}

/** The whole row is the switch, so that it is easy to hit. */
export const Toggle = ({ label, hint, isOn, onChange, isDisabled }: ToggleProps) => {
    const styles = useStyles();
    return (
        <ListRow
            role="switch"
            title={label}
            detail={hint}
            isChecked={isOn}
            isDisabled={isDisabled}
            onPress={() => onChange(!isOn)}
            trailing={
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <View style={[styles.thumb, isOn && styles.thumbOn]} />
                </View>
            }
        />
    );
};
