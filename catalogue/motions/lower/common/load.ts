import type { Key, Motion } from '@catalogue/figure/motion';
import { inHands } from '@catalogue/figure/props/mounts';
import type { Prop } from '@catalogue/figure/props/shapes';
import { landmine, smithMachine } from '@catalogue/figure/props/stations';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm, Pose } from '@catalogue/figure/rig/pose';
import { add } from '@catalogue/figure/space/vector';

export type Arms = Pick<Pose, 'arms' | 'leftArm' | 'rightArm'>;

/** The arm pose and equipment that a variant adds to the leg movement of its family. */
export interface Load {
    applyTo: (key: Key) => Key;
    prop: Prop;
    /** Overrides the view of the family. */
    view?: Motion['view'];
    /** Trunk lean in degrees at the bottom of a squat under this load. */
    squatLean?: number;
}

/** Arm fields that `key` defines take precedence over `defaults`. */
const applyArms = (key: Key, defaults: Arms): Key => ({
    ...key,
    arms: key.arms ?? defaults.arms,
    leftArm: key.leftArm ?? defaults.leftArm,
    rightArm: key.rightArm ?? defaults.rightArm,
});

export const createLoad = (arms: Arms, prop: Prop = [], options: Partial<Load> = {}): Load => ({
    applyTo: (key) => applyArms(key, arms),
    prop,
    ...options,
});

export const addProps = (load: Load, ...props: Prop[]): Load => ({
    ...load,
    prop: [load.prop, props],
});

export const createMotion = (
    load: Load,
    keys: readonly Key[],
    { props = [], view, ...options }: Omit<Motion, 'keys'> = {},
): Motion => ({
    ...options,
    keys: keys.map(load.applyTo),
    props: [load.prop, ...props],
    view: load.view ?? view,
});

export const BALANCING_ARM: Arm = { raise: 35, plane: 80, elbow: 12, isPlumb: true };

export const poseSingleArm = (rightArm: Arm): Arms => ({ rightArm, leftArm: BALANCING_ARM });

/** At this angle the near plate of a barbell does not occlude the head. */
export const BARBELL_VIEW = [46, 10] as const;

/** Translates each key so that the bar stays on rails at `x`. */
export const createSmithLoad = (x: number, arms: Arms = {}, mount = inHands): Load => ({
    applyTo: (key) => {
        const loadedKey = applyArms(key, arms);
        return { ...loadedKey, at: add(key.at, [x - mount(bodyIn(loadedKey)).origin[0], 0, 0]) };
    },
    prop: smithMachine(x, mount),
    view: BARBELL_VIEW,
    squatLean: 32,
});

const LANDMINE_LENGTH_CM = 195;

/** Leans each key so that the hands follow the arc of a bar that pivots at `x`. */
export const createLandmineLoad = (x: number, arms: Arms): Load => ({
    applyTo: (key) => {
        const loadedKey = applyArms(key, arms);
        const [handX, handY] = bodyIn(loadedKey).hands;
        const errorCm = x - Math.sqrt(LANDMINE_LENGTH_CM ** 2 - handY ** 2) - handX;
        return {
            ...loadedKey,
            at: add(key.at, [0.5 * errorCm, 0, 0]),
            lean: (key.lean ?? 0) + 0.45 * errorCm,
        };
    },
    prop: landmine([x, 0, 0]),
    view: [62, 10],
    squatLean: 24,
});
