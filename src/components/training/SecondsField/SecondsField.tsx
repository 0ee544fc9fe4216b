import { PLAN_LIMITS } from '@src/core/routines/routine';
import { NumberField, type NumberFieldProps } from '../../fields/NumberField/NumberField';

const STEP_S = 5;

export const SecondsField = (props: Omit<NumberFieldProps, 'range'>) => (
    <NumberField range={PLAN_LIMITS.seconds} step={STEP_S} {...props} />
);
