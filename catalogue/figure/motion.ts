import type { Prop } from './props/shapes';
import type { Pose } from './rig/pose';
import type { Vec } from './space/vector';

export interface Posture extends Pose {
    /** What the figure sits, lies or hangs on. A motion shows that of its first key. */
    furniture?: Prop;
}

export interface Key extends Posture {
    /** Seconds to get here from the key before; for the first key, from the last. 1 unless given. */
    moveS?: number;
    /** Seconds spent still here. */
    holdS?: number;
    /** The movement passes through this key without slowing to a stop. */
    flows?: boolean;
}

/** Degrees round from the figure's front toward its right side, and above the horizon. */
export type ViewAngles = readonly [around: number, above: number];

export const VIEWS = {
    front: [14, 8],
    frontQuarter: [38, 10],
    quarter: [55, 12],
    side: [78, 9],
    backQuarter: [128, 12],
    back: [162, 10],
    high: [58, 30],
    highBack: [122, 30],
} as const satisfies Record<string, ViewAngles>;

export type CloseUp = 'neck' | 'upperBody' | 'forearms' | 'rightHand' | 'lowerLegs';

export interface Motion {
    /** A loop: the last key leads back to the first. */
    keys: readonly Key[];
    props?: readonly Prop[];
    /** `quarter` unless given. */
    view?: keyof typeof VIEWS | ViewAngles;
    /** Frames only this part of the figure, for a movement too small to see on the whole body. */
    closeUp?: CloseUp;
    /** The loop ends on the first key moved this far. The camera and fixed props keep pace. */
    travel?: Vec;
    /** Which key the poster shows. The one least like plain standing unless given. */
    posterKey?: number;
}

/** By exercise id. */
export type Motions = Readonly<Record<string, Motion>>;
