import { z } from 'zod';
import { idSchema, nameSchema, noteSchema } from '../fields';
import type { Exercise, ExerciseDefaults } from './exercise';
import { EQUIPMENT, MEASURES, MUSCLE_GROUPS, type Measure } from './taxonomy';

export const customExerciseSchema = z.object({
    id: idSchema,
    name: nameSchema,
    instructions: noteSchema,
    muscleGroup: z.enum(MUSCLE_GROUPS),
    equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length),
    measure: z.enum(MEASURES),
    oneSided: z.boolean(),
    /** Deleted by the user, but kept so that routines and history still have its name. */
    isArchived: z.boolean(),
    locked: z.boolean(),
});

export type CustomExercise = z.infer<typeof customExerciseSchema>;

/** The fields that the user edits. */
export type CustomExerciseDraft = Omit<CustomExercise, 'id' | 'isArchived' | 'locked'>;

const DEFAULTS: Record<Measure, ExerciseDefaults> = {
    reps: { sets: 3, reps: 10, workS: 40, restS: 60 },
    time: { sets: 3, workS: 30, restS: 30 },
    distance: { sets: 1, distanceM: 1000, workS: 300, restS: 60 },
};

export const exerciseFromCustom = (custom: CustomExercise): Exercise => ({
    id: custom.id,
    name: custom.name,
    muscleGroup: custom.muscleGroup,
    equipment: custom.equipment,
    measure: custom.measure,
    oneSided: custom.oneSided,
    steps: custom.instructions
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean),
    defaults: DEFAULTS[custom.measure],
    isCustom: true,
    familyId: null,
    pattern: null,
    mainMuscles: [],
    secondaryMuscles: [],
    strains: [],
    level: 'beginner',
    commonness: 1,
    synonyms: [],
    englishNames: [],
    cue: null,
    mistake: null,
});
