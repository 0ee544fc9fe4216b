import { View } from 'react-native';
import { clamp } from '@src/core/fields';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { useStyles } from './Meter.styles';

interface MeterProps {
    /** From 0 to 1. */
    share: number;
    label: string;
    color?: ColorName;
}

export const Meter = ({ share, label, color = 'accent' }: MeterProps) => {
    const styles = useStyles();
    const percent = Math.round(clamp(share * 100, { min: 0, max: 100 }));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View
                style={[
                    styles.fill,
                    { width: `${percent}%`, backgroundColor: useTheme().colors[color] },
                ]}
            />
        </View>
    );
};
