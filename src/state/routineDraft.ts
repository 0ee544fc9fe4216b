import { xor } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Edit } from '@src/core/routines/edits';
import type { Routine } from '@src/core/routines/routine';

export type RoutineDraft = Pick<Routine, 'name' | 'weekdays' | 'items' | 'blocks'>;

interface RoutineDraftState {
    draft: RoutineDraft;
    setName: (name: string) => void;
    toggleWeekday: (weekday: number) => void;
    applyEdit: (edit: Edit) => void;
}

export const createRoutineDraftStore = (initialDraft: RoutineDraft) =>
    createStore<RoutineDraftState>()((set) => {
        const updateDraft = (getChanges: (draft: RoutineDraft) => Partial<RoutineDraft>) =>
            set(({ draft }) => ({ draft: { ...draft, ...getChanges(draft) } }));
        return {
            draft: initialDraft,
            setName: (name) => updateDraft(() => ({ name })),
            toggleWeekday: (weekday) =>
                updateDraft(({ weekdays }) => ({
                    weekdays: xor(weekdays, [weekday]).sort((a, b) => a - b),
                })),
            applyEdit: updateDraft,
        };
    });
