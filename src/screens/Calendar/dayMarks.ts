import type { IconName } from '@src/components/ui/Icon/Icon';
import type { Adherence } from '@src/core/progress/dayTotals';
import type { ColorName } from '@src/theme/colors';

/** Each mark has its own shape, so colour is never the only signal. */
export const DAY_MARKS: Record<
    Adherence | 'trained',
    { icon: IconName; color: ColorName; fill: ColorName }
> = {
    trained: { icon: 'barbell', color: 'onAccent', fill: 'accent' },
    onTarget: { icon: 'checkmark-circle', color: 'success', fill: 'successSoft' },
    over: { icon: 'caret-up', color: 'danger', fill: 'dangerSoft' },
    under: { icon: 'caret-down', color: 'water', fill: 'waterSoft' },
};
