import type { Commonness, ExerciseFacts } from '@src/core/exercises/exercise';
import type { Translated } from '@src/core/language';

type Position =
    | 'standing'
    | 'bentOver'
    | 'seated'
    | 'floorSeated'
    | 'kneeling'
    | 'halfKneeling'
    | 'quadruped'
    | 'plank'
    | 'supine'
    | 'prone'
    | 'sideLying'
    | 'flatBench'
    | 'inclineBench'
    | 'declineBench'
    | 'chestSupported'
    | 'onBall'
    | 'hanging'
    | 'support'
    | 'inverted';

type Grip = 'overhand' | 'underhand' | 'neutral' | 'mixed' | 'rotating' | 'close' | 'wide';
type Stance = 'narrow' | 'wide' | 'staggered' | 'split' | 'singleLeg';

/** `one` is done for a whole set on each side; `alternating` changes side at every rep. */
type Side = 'both' | 'one' | 'alternating';

/** A cue or mistake. `oneArm` applies when `side` is `one`; `bothArms` applies otherwise. */
export type Advice = Translated | { oneArm: Translated; bothArms: Translated };

/** Set by the family; any variant may override them. */
interface Traits extends Pick<
    ExerciseFacts,
    | 'muscleGroup'
    | 'mainMuscles'
    | 'secondaryMuscles'
    | 'strains'
    | 'level'
    | 'measure'
    | 'defaults'
> {
    pattern: NonNullable<ExerciseFacts['pattern']>;
    position: Position;
    grip?: Grip;
    stance?: Stance;
    side?: Side;
    cue: Advice;
    mistake: Advice;
}

export interface Variant<Step extends string = string> extends Partial<Traits> {
    /** Routines point at this for ever: never rename or remove one. */
    id: string;
    name: Translated;
    /** Other names in each language, separated by semicolons. */
    aka?: Translated;
    equipment: ExerciseFacts['equipment'];
    /** 3 unless given. */
    commonness?: Commonness;
    /** Replaces the family's step of the same name; `null` drops it. */
    steps?: Partial<Record<Step, Translated | null>>;
}

export interface Family<Step extends string = string> extends Traits {
    id: string;
    /** In order. A `null` step is a place that variants may fill. */
    steps: Record<Step, Translated | null>;
    variants: readonly Variant<NoInfer<Step>>[];
}

export const defineFamily = <Step extends string>(family: Family<Step>): Family => family;
