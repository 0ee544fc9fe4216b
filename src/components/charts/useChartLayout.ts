import { range } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '@src/i18n/format';
import { CONTENT_MAX_WIDTH, TEXT_VARIANTS } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { calculateAxisScale } from './axisScale';

const AXIS_CHARACTER_WIDTH = 7;
const AXIS_PADDING = 12;
export const TARGET_LINE = { dashWidth: 5, dashGap: 4, thickness: 1.5 };

/** The size and axis props of a chart inside a page's card. `target` is drawn as a dashed line. */
export const useChartLayout = (values: readonly number[], target?: number) => {
    const { colors, space } = useTheme();
    const format = useFormat();
    const contentWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);

    const { axisMin, step, sectionCount } = calculateAxisScale(
        target === undefined ? values : [...values, target],
    );
    const axisLabels = range(sectionCount + 1).map((index) =>
        format.number(axisMin + index * step),
    );
    const maxLabelLength = Math.max(...axisLabels.map((label) => label.length));
    const axisWidth = maxLabelLength * AXIS_CHARACTER_WIDTH + AXIS_PADDING;
    const plotWidth = contentWidth - 2 * (space.page + space.card) - axisWidth;

    const axisProps = {
        disableScroll: true,
        allowFontScaling: false,
        width: plotWidth,
        maxValue: step * sectionCount,
        noOfSections: sectionCount,
        yAxisLabelTexts: axisLabels,
        yAxisLabelWidth: axisWidth,
        yAxisTextStyle: { color: colors.muted, fontSize: TEXT_VARIANTS.micro.fontSize },
        yAxisThickness: 0,
        xAxisColor: colors.border,
        xAxisLabelsHeight: 0,
        rulesType: 'solid',
        rulesColor: colors.border,
        showReferenceLine1: target !== undefined,
        referenceLine1Position: (target ?? axisMin) - axisMin,
        referenceLine1Config: { ...TARGET_LINE, type: 'dashed', color: colors.text },
    };
    return { axisMin, axisWidth, plotWidth, axisProps };
};
