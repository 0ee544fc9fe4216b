import { clamp, range } from 'es-toolkit';
import { useFormat } from '@src/i18n/format';
import { TEXT_VARIANTS } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { calculateAxisScale } from './axisScale';

const AXIS_CHARACTER_WIDTH = 7;
const AXIS_PADDING = 12;
/** The chart width that unscaled axis labels fill. A wider chart lets them grow with the text. */
const UNSCALED_LABELS_WIDTH = 260;
const MAX_LABEL_SCALE = 1.5;
export const TARGET_LINE = { dashWidth: 5, dashGap: 4, thickness: 1.5 };

/** The size and axis props of a chart inside a page's card. `target` is drawn as a dashed line. */
export const useChartLayout = (values: readonly number[], target?: number) => {
    const { colors, fontScale, cardLineWidth } = useTheme();
    const format = useFormat();
    const labelScale = clamp(
        Math.min(fontScale, cardLineWidth / UNSCALED_LABELS_WIDTH),
        1,
        MAX_LABEL_SCALE,
    );

    const { axisMin, step, sectionCount } = calculateAxisScale(
        target === undefined ? values : [...values, target],
    );
    const axisLabels = range(sectionCount + 1).map((index) =>
        format.number(axisMin + index * step),
    );
    const maxLabelLength = Math.max(...axisLabels.map((label) => label.length));
    const axisWidth = maxLabelLength * AXIS_CHARACTER_WIDTH * labelScale + AXIS_PADDING;
    const plotWidth = cardLineWidth - axisWidth;

    const axisProps = {
        disableScroll: true,
        allowFontScaling: false,
        width: plotWidth,
        maxValue: step * sectionCount,
        noOfSections: sectionCount,
        yAxisLabelTexts: axisLabels,
        yAxisLabelWidth: axisWidth,
        yAxisTextStyle: {
            color: colors.muted,
            fontSize: TEXT_VARIANTS.micro.fontSize * labelScale,
        },
        yAxisThickness: 0,
        xAxisColor: colors.border,
        xAxisLabelsHeight: 0,
        rulesType: 'solid',
        rulesColor: colors.border,
        showReferenceLine1: target !== undefined,
        referenceLine1Position: (target ?? axisMin) - axisMin,
        referenceLine1Config: { ...TARGET_LINE, type: 'dashed', color: colors.text },
    };
    return { axisMin, axisWidth, plotWidth, labelScale, axisProps };
};
