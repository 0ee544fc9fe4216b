import { z } from 'zod';
import { idSchema, instantSchema, integerIn, nameSchema, noteSchema, numberIn } from '../fields';

/** Limits on what is planned. History may hold more. */
export const PLAN_LIMITS = {
    sets: { min: 1, max: 20 },
    reps: { min: 1, max: 100 },
    seconds: { min: 5, max: 900 },
    weightKg: { min: 0, max: 1000 },
    distanceM: { min: 1, max: 100_000 },
    rounds: { min: 1, max: 60 },
    capS: { min: 60, max: 7200 },
    items: { min: 1, max: 100 },
};

export const SET_KINDS = ['work', 'warmup', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

/** A timed set ends by the clock; the other two count up until the user taps Done. */
export const PACES = ['timed', 'selfPaced', 'distance'] as const;

export const BLOCK_KINDS = ['superset', 'circuit', 'tabata', 'emom', 'amrap', 'forTime'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

const seconds = integerIn(PLAN_LIMITS.seconds);
/** `null` is the explicit choice of no rest. */
const rest = seconds.nullable();

const load = {
    /** `null` where reps are not counted, as in a plank or a run. */
    reps: integerIn(PLAN_LIMITS.reps).nullable(),
    weightKg: numberIn(PLAN_LIMITS.weightKg).nullable(),
};

const setTargetSchema = z.object({ kind: z.enum(SET_KINDS), ...load });

const routineItemSchema = z
    .object({
        id: idSchema,
        exerciseId: idSchema,
        sets: integerIn(PLAN_LIMITS.sets),
        ...load,
        /** The length of a timed set, and the estimate for any other. */
        workS: seconds,
        shortRestS: rest,
        longRestS: rest,
        oneSided: z.boolean(),
        perSideS: seconds.nullable(),
        /** `null` follows `perSideS`. */
        rightSideS: seconds.nullable(),
        pace: z.enum(PACES),
        distanceM: integerIn(PLAN_LIMITS.distanceM).nullable(),
        /** One per set where they differ; `null` for straight sets. */
        setTargets: z.array(setTargetSchema).max(PLAN_LIMITS.sets.max).nullable(),
        blockId: idSchema.nullable(),
        note: noteSchema,
    })
    .refine((item) => !item.setTargets || item.setTargets.length === item.sets, {
        path: ['setTargets'],
    });

/**
 * Neighbouring items that share a block take turns, one set each per round. An item's short rest
 * leads to the next station, and the last item's long rest follows the block.
 */
const blockSchema = z.object({
    id: idSchema,
    kind: z.enum(BLOCK_KINDS),
    rounds: integerIn(PLAN_LIMITS.rounds),
    roundRestS: rest,
    /** EMOM: the window for each station. */
    intervalS: seconds,
    /** AMRAP: how long it lasts. */
    capS: integerIn(PLAN_LIMITS.capS),
});

const hasUniqueIds = (list: { id: string }[]) =>
    new Set(list.map(({ id }) => id)).size === list.length;

/** What is trained, in order. */
export const programmeSchema = z.object({
    items: z.array(routineItemSchema).max(PLAN_LIMITS.items.max).refine(hasUniqueIds),
    blocks: z.array(blockSchema).max(PLAN_LIMITS.items.max).refine(hasUniqueIds),
});

export const routineSchema = programmeSchema.extend({
    id: idSchema,
    name: nameSchema,
    weekdays: z.array(integerIn({ min: 0, max: 6 })).max(7),
    items: programmeSchema.shape.items.min(PLAN_LIMITS.items.min),
    source: z.enum(['user', 'coach', 'import']),
    /** Came from a password-protected package, so it cannot be shared again. */
    locked: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
});

export type SetTarget = z.infer<typeof setTargetSchema>;
export type RoutineItem = z.infer<typeof routineItemSchema>;
export type Block = z.infer<typeof blockSchema>;
export type Programme = z.infer<typeof programmeSchema>;
export type Routine = z.infer<typeof routineSchema>;
