import type { Key, Motion, Posture } from '@catalogue/figure/motion';
import type { Prop } from '@catalogue/figure/props/shapes';
import { bodyIn, type Body } from '@catalogue/figure/rig/body';
import type { Arm, Pose } from '@catalogue/figure/rig/pose';
import { HANDS_ON_HIPS } from '../../shared/arms';
import { alternate, rep } from '../../shared/tempo';

export interface Position extends Posture, Pick<Motion, 'view'> {
    /** The left arm in a one-arm exercise. On the hip by default. */
    freeArm?: Arm;
}

/** The working arm moves from `start` to `end` and back. */
export interface Rep<ArmPose extends Arm = Arm> extends Pick<Motion, 'view' | 'closeUp'> {
    start: ArmPose;
    end: ArmPose;
    via?: ArmPose;
    /** Overrides of the position at `start`, `end` and `via`. */
    startPose?: Partial<Pose>;
    endPose?: Partial<Pose>;
    viaPose?: Partial<Pose>;
    tempo?: Parameters<typeof rep>[2];
}

export interface ArmKey extends Partial<Key> {
    arm: Arm;
}

/** A movement with more phases than a `Rep` has. */
export interface Sequence extends Pick<Motion, 'view' | 'closeUp'> {
    keys: readonly ArmKey[];
}

export interface Setup extends Pick<Motion, 'view'> {
    prop?: Prop;
    /** Equipment whose geometry depends on the body at both ends of the movement. */
    fitProp?: (start: Body, end: Body) => Prop;
    /** Both arms work by default. `one` is the right arm. */
    side?: 'one' | 'alternating';
}

type Movement = Rep | Sequence;

const buildKeys = (position: Position, movement: Movement, side: Setup['side']): Key[] => {
    const { freeArm = HANDS_ON_HIPS, view, ...posture } = position;
    const startArm = 'keys' in movement ? movement.keys[0]?.arm : movement.start;
    const idleArm = side === 'one' ? freeArm : startArm;
    const buildKey = ({ arm, ...overrides }: ArmKey): Key => ({
        ...posture,
        rightArm: arm,
        leftArm: side ? idleArm : arm,
        ...overrides,
    });
    if ('keys' in movement) return movement.keys.map(buildKey);

    const { start, end, via, startPose, endPose, viaPose, tempo } = movement;
    return rep(buildKey({ arm: start, ...startPose }), buildKey({ arm: end, ...endPose }), {
        ...tempo,
        via: via && buildKey({ arm: via, ...viaPose }),
    });
};

/** Draws the props of all `setups`. `view` comes from the last setup, else `position`, else `movement`. */
export const buildMotion = (position: Position, movement: Movement, ...setups: Setup[]): Motion => {
    const side = setups.findLast((setup) => setup.side)?.side;
    const keys = buildKeys(position, movement, side);
    const startKey = keys[0] ?? position;
    const endKey = keys[Math.floor(keys.length / 2)] ?? position;
    return {
        keys: side === 'alternating' ? alternate(keys) : keys,
        props: setups.map(({ prop = [], fitProp }) => [
            prop,
            fitProp?.(bodyIn(startKey), bodyIn(endKey)) ?? [],
        ]),
        view: setups.findLast((setup) => setup.view)?.view ?? position.view ?? movement.view,
        closeUp: movement.closeUp,
    };
};
