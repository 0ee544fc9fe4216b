import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import type { Portion } from '@src/core/nutrition/records';
import { useTheme } from '@src/theme/theme';
import { ListRow } from '../../ui/ListRow/ListRow';
import { useFoodFormat } from '../useFoodFormat';

interface PortionRowProps extends Partial<ComponentProps<typeof ListRow>> {
    portion: Portion;
    /** Displayed before the amount. */
    status?: string;
}

export const PortionRow = ({ portion, status, ...rowProps }: PortionRowProps) => {
    const { formatAmount, formatKcal } = useFoodFormat();
    // With large text, a separate calorie column would leave too little width for the name.
    const { isLargeText } = useTheme();
    const kcalText = formatKcal(portion.kcal);
    return (
        <ListRow
            title={portion.name}
            detail={compact([status, formatAmount(portion), isLargeText && kcalText]).join(' · ')}
            value={isLargeText ? undefined : kcalText}
            trailing={rowProps.isChecked === undefined ? null : undefined}
            {...rowProps}
        />
    );
};
