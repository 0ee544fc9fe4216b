const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** A value axis that spans `values` in steps of 1, 2 or 5 times a power of ten, each at least 1. */
export const calculateAxisScale = (values: readonly number[]) => {
    const minValue = Math.min(...values);
    const maxValue = Math.max(...values);
    const roughStep = Math.max(1, (maxValue - minValue) / MAX_SECTION_COUNT);
    const magnitude = 10 ** Math.floor(Math.log10(roughStep));
    const step =
        magnitude *
        (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= roughStep) ?? 10);
    const axisMin = Math.max(0, (Math.ceil(minValue / step) - 1) * step);
    return { axisMin, step, sectionCount: Math.floor((maxValue - axisMin) / step) + 1 };
};
