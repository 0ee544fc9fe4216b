import type { Equipment, Joint, Level, Measure, Muscle, MuscleGroup, Pattern } from './taxonomy';

export interface ExerciseDefaults {
    sets: number;
    /** Time for one set, or for one side of a one-sided exercise. */
    workS: number;
    restS: number;
    reps?: number;
    distanceM?: number;
}

/** 1: in nearly every programme. 2: seen in any gym. 3: a known variation. 4: niche. */
export type Commonness = 1 | 2 | 3 | 4;

/** What is true of an exercise in every language. */
export interface ExerciseFacts {
    id: string;
    familyId: string | null;
    pattern: Pattern | null;
    muscleGroup: MuscleGroup;
    mainMuscles: readonly Muscle[];
    secondaryMuscles: readonly Muscle[];
    /** Everything needed, the main implement first. */
    equipment: readonly Equipment[];
    strains: readonly Joint[];
    level: Level;
    oneSided: boolean;
    measure: Measure;
    defaults: ExerciseDefaults;
    commonness: Commonness;
    isCustom: boolean;
}

/** An exercise in one language, from the catalogue or made by the user. */
export interface Exercise extends ExerciseFacts {
    name: string;
    synonyms: readonly string[];
    /** The English name, then its synonyms: people use them in every language. */
    englishNames: readonly string[];
    steps: readonly string[];
    cue: string | null;
    mistake: string | null;
}
