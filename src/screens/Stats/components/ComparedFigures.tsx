import { Figures } from '@src/components/ui/Figures/Figures';
import type { PeriodUnit } from '@src/core/progress/periods';
import { Change, type Comparison } from './Change';

interface ComparedFiguresProps {
    figures: (Comparison & { caption: string })[];
    unit: PeriodUnit;
}

/** Captioned figures, each above its change from the previous period. */
export const ComparedFigures = ({ figures, unit }: ComparedFiguresProps) => (
    <Figures
        figures={figures.map(({ caption, ...comparison }) => ({
            caption,
            value: comparison.value === undefined ? '–' : comparison.formatValue(comparison.value),
            footer: <Change {...comparison} unit={unit} />,
        }))}
    />
);
