import { compact, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { targetsOf } from '@src/core/routines/groups';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import type { Block, BlockKind, Programme, RoutineItem } from '@src/core/routines/routine';
import { getPlannedAmount, type SetAmount } from '@src/core/routines/setAmount';
import type { RecordMetric } from '@src/core/sessions/figures';
import { SECOND_MS } from '@src/core/time/localDate';
import { planOf, type PlannedSet } from '@src/core/timer/plan';
import { toDisplayLoad } from '@src/core/units';
import { useFormat, type Format } from './format';

export const joinDetails = (details: (string | false | null | undefined)[]): string =>
    compact(details).join(' · ');

/** The translation key, under `timer` and `timer.speech`, that numbers this set. */
export const getSetNumberKey = ({ block, target }: PlannedSet) => {
    if (block) return 'roundNumber';
    return target.kind === 'warmup' ? 'warmupNumber' : 'setNumber';
};

export const createTrainingText = (t: TFunction, format: Format) => {
    const formatWeightRange = (weightsKg: number[]) => {
        if (weightsKg.length === 0) return null;
        const minKg = Math.min(...weightsKg);
        const maxKg = Math.max(...weightsKg);
        if (minKg === maxKg) return format.load(maxKg);
        return `${format.number(toDisplayLoad(minKg, format.unit), 2)}–${format.load(maxKg)}`;
    };

    /** "60 kg × 8", "8 reps", "1 km" or "45 s". */
    const describeAmount = ({ reps, weightKg, durationS, distanceM }: SetAmount) => {
        if (reps !== null && weightKg && !distanceM)
            return `${format.load(weightKg)}\u00a0×\u00a0${reps}`;
        const isHold = reps === null && !distanceM && durationS !== null;
        return joinDetails([
            reps !== null && t('routines.repCount', { count: reps }),
            !!distanceM && format.distance(distanceM),
            isHold && format.exactDuration(Math.round(durationS)),
            !!weightKg && format.load(weightKg),
        ]);
    };

    const describeBlock = ({ kind, rounds, capS }: Block) =>
        joinDetails([
            t(`routines.blockKind.${kind}`),
            kind === 'amrap' ? format.duration(capS) : t('routines.roundCount', { count: rounds }),
        ]);

    /** `name` is undefined for a quick timer's interval and for an id from a newer catalogue. */
    const getExerciseName = (exerciseId: string, name: string | undefined) =>
        name ??
        t(exerciseId === INTERVAL_EXERCISE_ID ? 'routines.interval' : 'routines.unknownExercise');

    return {
        describeAmount,
        describeBlock,
        getExerciseName,

        findExerciseName: (library: ExerciseLibrary, exerciseId: string) =>
            getExerciseName(exerciseId, library.byId.get(exerciseId)?.name),

        /** "3 × 8 · 60 kg". Inside a block the set count is omitted, because it equals the rounds. */
        describeItem: (item: RoutineItem, block: Block | null) => {
            const targets = targetsOf(item, block);
            const repCounts = compact(targets.map(({ reps }) => reps));
            const amount = describeAmount({ ...getPlannedAmount(item, 0), weightKg: null });
            let volume: string = t('routines.setCount', { count: item.sets });
            if (uniq(repCounts).length > 1) volume = repCounts.join('-');
            else if (block) volume = amount;
            else if (amount) volume = `${item.sets} × ${repCounts[0] ?? amount}`;
            return joinDetails([
                item.oneSided ? `${volume} ${t('routines.perSide')}`.trim() : volume,
                formatWeightRange(compact(targets.map(({ weightKg }) => weightKg))),
            ]);
        },

        /** Appends the time taken when that is the result: a distance, or a for-time split. */
        describeLoggedSet: (set: SetAmount, blockKind?: BlockKind) => {
            const isRaced = !!set.distanceM || blockKind === 'forTime';
            if (!isRaced || !set.durationS) return describeAmount(set) || t('timer.done');
            return joinDetails([
                describeAmount({ ...set, durationS: null }),
                format.clock(set.durationS),
            ]);
        },

        formatMetric: (metric: RecordMetric, value: number) => {
            switch (metric) {
                case 'oneRepMaxKg':
                    return format.weight(value, 1);
                case 'topWeightKg':
                    return format.load(value);
                case 'topReps':
                    return format.number(value);
                case 'topDistanceM':
                    return format.distance(value);
                case 'topHoldS':
                    return format.exactDuration(Math.round(value));
            }
        },

        describeProgramme: (programme: Programme) =>
            joinDetails([
                t('routines.exerciseCount', { count: programme.items.length }),
                format.duration(planOf(programme).totalMs / SECOND_MS),
            ]),

        getSetTitle: ({ block, item }: PlannedSet, names: Record<string, string>) =>
            block?.kind === 'amrap'
                ? describeBlock(block)
                : getExerciseName(item.exerciseId, names[item.exerciseId]),

        /** "Set 2/3 · 60 kg × 8". Empty for an AMRAP, which has no single target. */
        describePlannedSet: (set: PlannedSet) => {
            const { block, target, item, setIdx, number, count } = set;
            if (block?.kind === 'amrap') return '';
            return joinDetails([
                block?.rounds !== 1 && t(`timer.${getSetNumberKey(set)}`, { number, total: count }),
                (target.kind === 'drop' || target.kind === 'failure') &&
                    t(`routines.setKind.${target.kind}`),
                describeAmount(getPlannedAmount(item, setIdx)),
            ]);
        },
    };
};

export const useTrainingText = () => {
    const { t } = useTranslation();
    const format = useFormat();
    return useMemo(() => createTrainingText(t, format), [t, format]);
};
