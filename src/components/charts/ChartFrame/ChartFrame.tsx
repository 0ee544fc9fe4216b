import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Presents a chart to screen readers as one image, described by `summary`. */
export const ChartFrame = ({ summary, children }: { summary: string; children: ReactNode }) => (
    <View accessible role="img" aria-label={summary} testID="chart">
        <View aria-hidden style={{ pointerEvents: 'none', overflow: 'hidden' }}>
            {children}
        </View>
    </View>
);
