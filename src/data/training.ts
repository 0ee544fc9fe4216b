import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { isAssistedExercise } from '@src/core/lifting/assistance';
import { proposeWeight } from '@src/core/lifting/progression';
import { groupsOf, targetsOf } from '@src/core/routines/groups';
import type { Programme } from '@src/core/routines/routine';
import type { LocalDate } from '@src/core/time/localDate';
import type { ServiceContext } from '@src/services/context';
import { createTrainingService } from '@src/services/training';
import { useService, useServiceContext } from './context';
import { useExerciseLibrary } from './exercises';
import { useProfile } from './profile';

const meta = { tables: ['sessions'] } as const;

export const createStreakQuery = ({ resolve }: ServiceContext, today: LocalDate) =>
    queryOptions({
        queryKey: ['currentStreak', today],
        queryFn: () => resolve(createTrainingService).getCurrentStreak(today),
        meta,
    });

export const useCurrentStreak = (today: LocalDate) =>
    useQuery(createStreakQuery(useServiceContext(), today));

export const createCompletedQuery = ({ resolve }: ServiceContext, date: LocalDate) =>
    queryOptions({
        queryKey: ['completedOn', date],
        queryFn: () => resolve(createTrainingService).completedOn(date),
        meta,
    });

export const useCompletedOn = (date: LocalDate) =>
    useQuery(createCompletedQuery(useServiceContext(), date));

export const useRecentSets = ({ items, blocks }: Programme) => {
    const { getRecentSets } = useService(createTrainingService);
    return useQuery({
        queryKey: [
            'recentSets',
            items.map(({ id, exerciseId, sets }) => [id, exerciseId, sets]),
            blocks,
        ],
        queryFn: () => getRecentSets({ items, blocks }),
        placeholderData: keepPreviousData,
        meta,
    });
};

/** The weights worth changing in a routine. Conditioning blocks are done at a set weight, so they get none. */
export const useProposals = (programme: Programme) => {
    const { units } = useProfile();
    const recent = useRecentSets(programme).data;
    const library = useExerciseLibrary().data;
    return groupsOf(programme)
        .filter(({ block }) => !block || block.kind === 'superset' || block.kind === 'circuit')
        .flatMap(({ block, items }) =>
            items.flatMap((item) => {
                const exercise = library?.byId.get(item.exerciseId);
                const proposal =
                    exercise &&
                    !isAssistedExercise(exercise.id) &&
                    proposeWeight(
                        targetsOf(item, block),
                        recent?.[item.id] ?? [],
                        units,
                        exercise.equipment[0],
                    );
                return proposal ? [{ ...proposal, itemId: item.id, name: exercise.name }] : [];
            }),
        );
};
