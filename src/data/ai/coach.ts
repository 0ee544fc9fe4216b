import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { CoachPlan } from '@src/core/coach/plan';
import type { Goal } from '@src/core/coach/questionnaire';
import { suggestAnswers } from '@src/core/coach/suggestAnswers';
import { getGoalPace, suggestIntake } from '@src/core/coach/targets';
import { bodyOf } from '@src/core/nutrition/maintenance';
import { targetsOn } from '@src/core/nutrition/targets';
import { createCoachService, type CoachDraft } from '@src/services/ai/coach';
import { useService } from '../context';
import { useIsOnline, useToday } from '../device';
import { useTargetsHistory } from '../nutrition/foodLog';
import { useLatestWeight, useProfile } from '../profile';
import { useRoutines } from '../routines';

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;

export const useCoach = () => {
    const { store, requestPlan } = useService(createCoachService);
    return {
        ...useStore(store),
        requestPlan,
        updatePlan: (plan: CoachPlan) => void store.setState({ plan }),
        setIsPlanOpen: (isPlanOpen: boolean) => void store.setState({ isPlanOpen, failure: null }),
    };
};

/** Whether a plan is being generated, or has arrived and is not adopted yet. */
export const useHasPendingPlan = () =>
    useStore(
        useService(createCoachService).store,
        ({ request, plan, adoption }) => request !== null || (plan !== null && adoption === null),
    );

export const useCoachDraft = () => {
    const { draftStore } = useService(createCoachService);
    const draft = useStore(draftStore);
    const { goalWeightKg } = useProfile();
    const weightKg = useLatestWeight().data?.kg ?? null;
    const { data: routines = [] } = useRoutines();
    return {
        ...draft,
        answers: draft.answers ?? suggestAnswers({ routines, weightKg, goalWeightKg }),
        updateDraft: (changes: Partial<CoachDraft>) => void draftStore.setState(changes),
    };
};

/** Polls the pending request while the caller is focused. `null` means that the server did not answer. */
export const usePlanProgress = (): number | null => {
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();
    const { data: progress = 0 } = useQuery({
        queryKey: ['coachProgress'],
        queryFn: useService(createCoachService).pollPlan,
        enabled: isOnline && isFocused,
        refetchInterval: ({ state }) =>
            state.data === null ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS,
        staleTime: 0,
        gcTime: 0,
    });
    return isOnline ? progress : null;
};

export const useAdoptPlan = () =>
    useMutation({ mutationFn: useService(createCoachService).adoptPlan });

export const useUndoAdoption = () =>
    useMutation({ mutationFn: useService(createCoachService).undoAdoption });

/** The suggested calories and protein for `goal`, and the body data they are derived from. */
export const useSuggestedIntake = (goal: Goal) => {
    const { sex, birthYear, heightCm, units } = useProfile();
    const today = useToday();
    const bodyFacts = { sex, birthYear, heightCm, weightKg: useLatestWeight().data?.kg ?? null };
    const currentTargets = targetsOn(useTargetsHistory().data ?? [], today);
    const result = bodyOf(bodyFacts, today);
    const body = result.kind === 'known' ? result.body : null;
    return {
        ...suggestIntake(getGoalPace(goal, units), body, currentTargets),
        bodyFacts,
        isBodyKnown: body !== null,
    };
};
