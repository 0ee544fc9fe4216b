import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import type { Portion } from '@src/core/nutrition/records';
import { ListRow } from '../../ui/ListRow/ListRow';
import { useFoodFormat } from '../useFoodFormat';

interface PortionRowProps extends Partial<ComponentProps<typeof ListRow>> {
    portion: Portion;
    /** Displayed before the amount. */
    status?: string;
}

export const PortionRow = ({ portion, status, ...rowProps }: PortionRowProps) => {
    const { formatAmount, formatKcal } = useFoodFormat();
    return (
        <ListRow
            title={portion.name}
            detail={compact([status, formatAmount(portion)]).join(' · ')}
            value={formatKcal(portion.kcal)}
            trailing={rowProps.isChecked === undefined ? null : undefined}
            {...rowProps}
        />
    );
};
