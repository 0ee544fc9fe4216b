import type { SetKind } from '../routines/routine';
import { LOG_LIMITS, type LoggedSet } from '../sessions/session';
import { foldText } from '../text/foldText';
import type { Cells } from './cells';
import { faultIn, type SkipReason } from './log';
import type { Row } from './recognise';
import { glossary } from './text';

/** Strong marks a set with the initial of its kind, in the phone's language. */
const kindNamed = glossary<SetKind>([
    ['warmup', 'w, warmup, warm up, a, aquecimento, c, calentamiento, e'],
    ['drop', 'd, drop, dropset, drop set'],
    ['failure', 'f, failure, fallo, falha'],
]);

/** In these exercises, a negative weight is the assistance of a band or a machine. */
const isAssistable = (exerciseName: string) =>
    /ass?ist|pull.?up|chin.?up|\bdip|dominada|barra fixa/.test(foldText(exerciseName));

/** Makes a reader of the set in a row. */
export const setReader = (cells: Cells) => {
    const markedKind = cells.column('setOrder', (cell) => {
        const isWord = cell.length > 2 && !/\d/.test(cell);
        return kindNamed(cell) ?? (isWord ? null : 'work');
    });
    const statedKind = cells.column('setKind', (cell) => kindNamed(cell) ?? null);
    const weightOf = cells.measured('weight');
    const repsOf = cells.number('reps');
    const distanceOf = cells.measured('distance');
    const secondsOf = cells.seconds('seconds', 1);
    const effortOf = cells.number('effort');
    const writtenWeight = cells.name('weight');
    const { padsWithZeros } = cells.layout;

    return (row: Row, exercise: string): LoggedSet | SkipReason => {
        const kind = statedKind(row) ?? markedKind(row);
        const reps = repsOf(row);
        const effort = effortOf(row);
        const set: LoggedSet = {
            kind: kind ?? 'work',
            reps: reps && Math.floor(reps),
            weightKg: weightOf(row),
            durationS: secondsOf(row),
            distanceM: distanceOf(row),
            effort: faultIn(effort, LOG_LIMITS.effort) ? null : effort,
            note: '',
        };
        // Rest timers and notes get rows of their own, named in any language.
        if (kind === null && !set.reps && !set.weightKg && !set.distanceM) return 'notASet';

        if ((set.weightKg ?? 0) < 0 && isAssistable(exercise)) {
            set.weightKg = null;
            set.note = writtenWeight(row);
        }
        if (padsWithZeros) {
            if (set.durationS === 0) set.durationS = null;
            if (set.distanceM === 0) set.distanceM = null;
            if (set.weightKg === 0) set.weightKg = null;
            if (set.reps === 0 && (set.durationS ?? set.distanceM)) set.reps = null;
        }
        return (
            faultIn(set.weightKg, LOG_LIMITS.weightKg) ??
            faultIn(set.reps, LOG_LIMITS.reps) ??
            faultIn(set.durationS, LOG_LIMITS.durationS) ??
            faultIn(set.distanceM, LOG_LIMITS.distanceM) ??
            set
        );
    };
};
