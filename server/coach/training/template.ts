import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { Translated } from '@src/core/language';
import type { Block } from '@src/core/routines/routine';
import type { Movement } from './movements';
import type { NoteKey } from './notes';

export interface LiftPrescription {
    kind: 'lift';
    setCount: number;
    warmupSetCount: number;
    reps: number;
    restS: number;
    effort: 'reserve' | 'failure' | 'explosive';
    /** The load as a fraction of the one-rep max, used where that max is known. */
    intensity?: number;
}

export interface ConditioningPrescription {
    kind: 'conditioning';
    setCount: number;
    workS: number;
    restS: number | null;
    /** `false` converts `workS` to reps or distance at the exercise's typical pace. */
    isTimed: boolean;
    /** Reps or metres, used instead of that conversion for the competition exercise. */
    competitionAmount?: number;
    note?: NoteKey;
}

export interface Slot {
    movement: Movement;
    prescription: LiftPrescription | ConditioningPrescription;
}

/** One exercise, or one block with its stations. */
export interface Segment {
    block: (Pick<Block, 'kind'> & Partial<Block>) | null;
    slots: Slot[];
    restAfterS: number;
}

export interface SessionPart {
    /** The same movements at increasing volume. The session's time limit selects one. */
    sizes: Segment[];
    /** Optional parts are added only after the required ones fit the time limit. */
    isOptional: boolean;
}

export interface SessionTemplate {
    name: Translated;
    warmup: Segment | null;
    parts: SessionPart[];
}

/** Lists the weekly splits for 1, 2, … sessions, up to the most that allow enough recovery. */
export type ListSplits = (questionnaire: Questionnaire) => SessionTemplate[][];

export const listSlots = (parts: SessionPart[]): Slot[] =>
    parts.flatMap(({ sizes }) => sizes[0]?.slots ?? []);
