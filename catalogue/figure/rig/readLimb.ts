import { clamp } from 'es-toolkit';
import { headingIn, localHeading, localPoint, WORLD } from '../space/frame';
import {
    add,
    along,
    asinDeg,
    atanDeg,
    cross,
    dot,
    scale,
    smoothStep,
    unit,
    type Vec,
} from '../space/vector';
import type { Limb } from './chain';
import {
    chainOf,
    isArm,
    plantedEnd,
    reachTarget,
    rootOf,
    type LimbGoal,
    type LimbName,
} from './limbGoal';
import type { Arm, HandShape, Heading, Leg, Surface, Swing } from './pose';
import { GRIP } from './proportions';
import type { Trunk } from './trunk';

const HEADINGS = {
    forward: [1, 0, 0],
    back: [-1, 0, 0],
    up: [0, 1, 0],
    down: [0, -1, 0],
    out: [0, 0, 1],
    in: [0, 0, -1],
} as const;

const MOST_WRIST_DEVIATION = 22;
const MOST_TOE_BEND = 80;

const vectorOf = (heading: Heading): Vec =>
    typeof heading === 'string' ? HEADINGS[heading] : unit(heading);

const swingOf = ({ isPlumb = false, out = 0, rotate = 0 }: Swing) =>
    ({ kind: 'angles', isPlumb, out, rotate }) as const;

const surfaceOf = ({ slides = false, turn = 0, slope = 0, edge = 0 }: Surface) =>
    ({ kind: 'plant', slides, turn, slope, edge, hinge: WORLD.z }) as const;

const girdleOf = ({ protract = 0, shrug = 0 }: Arm): Vec => [protract, shrug, 0];

/** A first reading, which `refineGoal` completes once the trunk is in place. */
export const readArm = (arm: Arm): LimbGoal => {
    const girdle = girdleOf(arm);
    if ('palm' in arm) return { ...surfaceOf(arm), girdle, digits: 0, target: arm.palm, heel: 0 };
    const pronation = typeof arm.grip === 'number' ? arm.grip : 0;
    const endAngles: Vec = [-pronation, arm.deviation ?? 0, arm.wrist ?? 0];
    const common = { girdle, digits: arm.isFist ? 1 : 0, endAngles };
    if ('hand' in arm) {
        const { hand: target, from: anchor = 'world', isFixed = false } = arm;
        return {
            ...common,
            kind: 'reach',
            anchor,
            isFixed,
            target,
            effector: GRIP,
            hinge: WORLD.z,
        };
    }
    const { raise, plane = 0, elbow: flexion = 0, handOut } = arm;
    return { ...common, ...swingOf(arm), raise, plane, flexion, handOut };
};

export const readLeg = (leg: Leg): LimbGoal => {
    const girdle = WORLD.origin;
    if ('foot' in leg) {
        const { foot: target, heel = 0 } = leg;
        return { ...surfaceOf(leg), girdle, digits: clamp(heel, 0, MOST_TOE_BEND), target, heel };
    }
    const endAngles: Vec = [0, -(leg.point ?? 0), leg.invert ?? 0];
    const common = { girdle, digits: 0, endAngles };
    if ('ankle' in leg) {
        const { ankle: target, from: anchor = 'world' } = leg;
        return {
            ...common,
            kind: 'reach',
            anchor,
            isFixed: false,
            target,
            effector: WORLD.origin,
            hinge: WORLD.z,
        };
    }
    return { ...common, ...swingOf(leg), raise: leg.hip, plane: 0, flexion: leg.knee ?? 0 };
};

/** Down and a little out for an arm reaching ahead, carried along as the arm swings elsewhere. */
const easyElbow = (reach: Vec): Vec => {
    const ahead: Vec = [0, -0.87, 0.5];
    return along(ahead, add(WORLD.x, reach), -dot(ahead, reach) / Math.max(0.05, 1 + reach[0]));
};

const hingeOf = (
    name: LimbName,
    trunk: Trunk,
    goal: Exclude<LimbGoal, { kind: 'angles' }>,
    pole?: Heading,
) => {
    const root = rootOf(name, trunk, goal.girdle);
    if (!pole && !isArm(name))
        return goal.kind === 'plant' ? localHeading(root, plantedEnd(name, goal).z) : WORLD.z;
    const target =
        goal.kind === 'plant' ? plantedEnd(name, goal).origin : reachTarget(name, trunk, goal);
    const reach = unit(localPoint(root, target));
    return scale(unit(cross(pole ? vectorOf(pole) : easyElbow(reach), reach)), chainOf(name).fold);
};

const handAngles = (name: LimbName, trunk: Trunk, limb: Limb, hand: HandShape): Vec | undefined => {
    const { grip, wrist = 0, palmTo = grip === 'neutral' ? 'in' : undefined } = hand;
    const onForearm = (heading: Heading) =>
        localHeading(limb.lower, headingIn(rootOf(name, trunk, WORLD.origin), vectorOf(heading)));
    if (palmTo) {
        const palm = onForearm(palmTo);
        // A palm cannot face along its own forearm, so there the hint fades out.
        const weight = smoothStep(0.1, 0.4, Math.hypot(palm[0], palm[2]));
        return [atanDeg(palm[0], -palm[2]) * weight, 0, wrist];
    }
    if (typeof grip !== 'string') return undefined;
    const thumb = onForearm(grip === 'overhand' ? 'in' : 'out');
    const deviation = clamp(asinDeg(thumb[1]), -MOST_WRIST_DEVIATION, MOST_WRIST_DEVIATION);
    const usual = grip === 'overhand' ? -90 : 90;
    return [nearestTurn(atanDeg(thumb[2], thumb[0]), usual), deviation, wrist];
};

/** The same direction as `degrees`, written within half a turn of `near`. */
export const nearestTurn = (degrees: number, near: number) =>
    degrees - 360 * Math.round((degrees - near) / 360);

/** The shoulder blade rides up and in as the arm goes overhead. */
const girdleRhythm = (trunk: Trunk, limb: Limb) =>
    scale([0, 4, -2], smoothStep(-0.3, 1, -dot(limb.upper.y, trunk.chest.y)));

const poleOf = (written: Arm | Leg) => {
    if ('elbowTo' in written) return written.elbowTo;
    return 'kneeTo' in written ? written.kneeTo : undefined;
};

const isWrittenArm = (written: Arm | Leg) =>
    'raise' in written || 'hand' in written || 'palm' in written;

/** Turns the hints that depend on where the limb ended up into numbers. */
export const refineGoal = (
    name: LimbName,
    written: Arm | Leg,
    goal: LimbGoal,
    trunk: Trunk,
    limb: Limb,
): LimbGoal => {
    const refined = { ...goal };
    if (refined.kind !== 'angles') refined.hinge = hingeOf(name, trunk, refined, poleOf(written));
    if (!isWrittenArm(written)) return refined;
    refined.girdle = add(girdleOf(written), girdleRhythm(trunk, limb));
    if (refined.kind !== 'plant' && !('palm' in written))
        refined.endAngles = handAngles(name, trunk, limb, written) ?? refined.endAngles;
    return refined;
};
