import { BODY_LIMITS } from '../profile/profile';
import type { WeightLog } from '../progress/records';
import type { LocalDate } from '../time/localDate';
import type { Cells } from './cells';
import { faultIn, type RowReader, type SkippedRow } from './log';
import { plainly } from './text';

const BODY_WEIGHT = /^((body ?)?weight|peso( corporal)?|(korper)?gewicht|poids)$/;

/** A day holds one weight. The earliest is kept, since food and drink have moved it least. */
export const weighInReader = (cells: Cells): RowReader => {
    const whenOf = cells.when('date');
    const timeOf = cells.timeOfDay();
    const kgOf = cells.measured('weight');
    const isBodyWeight = cells.column(
        'measurement',
        (cell) => !cells.has('measurement') || BODY_WEIGHT.test(plainly(cell)),
    );
    const earliest = new Map<LocalDate, { record: WeightLog; row: number; minute: number }>();
    const skipped: SkippedRow[] = [];

    return {
        read: (row, number) => {
            const when = whenOf(row);
            if (!when) return 'badDate';
            const kg = isBodyWeight(row) ? kgOf(row) : null;
            if (kg === null || kg === 0) return 'noWeight';
            const fault = faultIn(kg, BODY_LIMITS.weightKg);
            if (fault) return fault;

            const { date } = when;
            const minute = timeOf(row) ?? when.minute ?? 0;
            const rival = earliest.get(date);
            if (rival && rival.minute <= minute) return 'sameDay';
            if (rival) skipped.push({ row: rival.row, reason: 'sameDay' });
            earliest.set(date, { record: { id: date, date, kg }, row: number, minute });
            return undefined;
        },
        finish: () => ({
            weighIns: [...earliest.values()].map(({ record, row }) => ({ record, rows: [row] })),
            skipped,
        }),
    };
};
