import {
    headingIn,
    localHeading,
    localPoint,
    pitched,
    placed,
    pointIn,
    reflected,
    rolled,
    shifted,
    WORLD,
    yawed,
    type Frame,
} from '../space/frame';
import { add, atanDeg, distance, dot, scale, subtract, type Vec } from '../space/vector';
import { aimChain, ARM, foldChain, LEG, type Limb } from './chain';
import type { Anchor } from './pose';
import { BALL, GRIP, HEEL, MID_SOLE, PALM, SIZE } from './proportions';
import { anchorFrame, type Trunk } from './trunk';

export const LIMBS = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;
export type LimbName = (typeof LIMBS)[number];

export const forLimbs = <Value>(make: (name: LimbName) => Value): Record<LimbName, Value> => ({
    leftArm: make('leftArm'),
    rightArm: make('rightArm'),
    leftLeg: make('leftLeg'),
    rightLeg: make('rightLeg'),
});

interface Common {
    /** How far the shoulder has moved on the chest. */
    girdle: Vec;
    /** How closed the fist is (0 to 1), or the degrees that the toes are bent. */
    digits: number;
}

export interface AnglesGoal extends Common {
    kind: 'angles';
    isPlumb: boolean;
    plane: number;
    raise: number;
    out: number;
    rotate: number;
    flexion: number;
    handOut?: number;
    endAngles: Vec;
}

export interface ReachGoal extends Common {
    kind: 'reach';
    anchor: Anchor;
    isFixed: boolean;
    target: Vec;
    effector: Vec;
    /** In the axes of the chest or pelvis. */
    hinge: Vec;
    endAngles: Vec;
}

export interface PlantGoal extends Common {
    kind: 'plant';
    slides: boolean;
    target: Vec;
    hinge: Vec;
    turn: number;
    slope: number;
    edge: number;
    heel: number;
}

/** A limb's part of a pose with every hint worked out to numbers that can be interpolated. */
export type LimbGoal = AnglesGoal | ReachGoal | PlantGoal;

const { hypot, max, min, sqrt } = Math;
const MOST_ANKLE_BEND = 45;

export const isArm = (name: LimbName) => name === 'leftArm' || name === 'rightArm';
export const chainOf = (name: LimbName) => (isArm(name) ? ARM : LEG);

export const sided = (name: LimbName, frame: Frame) =>
    name === 'leftArm' || name === 'leftLeg' ? reflected(frame) : frame;

export const rootOf = (name: LimbName, trunk: Trunk, girdle: Vec) =>
    isArm(name)
        ? shifted(sided(name, trunk.chest), add(girdle, [0, 0, SIZE.shoulderOut]))
        : shifted(sided(name, trunk.hips), [0, 0, SIZE.hipOut]);

export const swingBase = (
    name: LimbName,
    trunk: Trunk,
    goal: Pick<AnglesGoal, 'girdle' | 'isPlumb'>,
) => {
    const root = rootOf(name, trunk, goal.girdle);
    return goal.isPlumb ? placed(sided(name, trunk.plumb), root.origin) : root;
};

/** The frame of the wrist or ankle whose palm or sole lies on the goal's surface. */
export const plantedEnd = (name: LimbName, goal: PlantGoal): Frame => {
    const spot = shifted(sided(name, WORLD), goal.target);
    const surface = rolled(yawed(pitched(spot, goal.slope), goal.turn), goal.edge);
    if (isArm(name)) {
        const { origin, x, y, z } = surface;
        return shifted({ origin, x: scale(z, -1), y: scale(x, -1), z: y }, scale(PALM, -1));
    }
    const pivot = goal.heel > 0 ? BALL : HEEL;
    const rocked = pitched(shifted(surface, subtract(pivot, MID_SOLE)), -goal.heel);
    return shifted(rocked, scale(pivot, -1));
};

/** The point `reachCm` from the frame's origin and `out` to its side, in line with `toward`. */
const atWidth = (frame: Frame, toward: Vec, out: number, reachCm: number) => {
    const [forward, up] = localPoint(frame, toward);
    const stretch = sqrt(max(1, reachCm ** 2 - out ** 2)) / max(1e-6, hypot(forward, up));
    return pointIn(frame, [forward * stretch, up * stretch, out]);
};

const solveAngles = (name: LimbName, trunk: Trunk, goal: AnglesGoal) => {
    const { plane, endAngles } = goal;
    const root = swingBase(name, trunk, goal);
    const swung = rolled(pitched(yawed(root, plane), goal.raise), -goal.out);
    const limb = foldChain(
        chainOf(name),
        yawed(swung, goal.rotate - plane),
        goal.flexion,
        endAngles,
    );
    if (goal.handOut === undefined) return limb;

    const grip = pointIn(limb.end, GRIP);
    const out = goal.handOut - dot(subtract(root.origin, trunk.chest.origin), root.z);
    const target = atWidth(root, grip, out, distance(grip, root.origin));
    return aimChain(ARM, { root, target, effector: GRIP, hinge: limb.upper.z, endAngles });
};

export const reachTarget = (name: LimbName, trunk: Trunk, goal: ReachGoal) =>
    pointIn(sided(name, anchorFrame(trunk, goal.anchor)), goal.target);

const solveReach = (name: LimbName, trunk: Trunk, goal: ReachGoal) => {
    const root = rootOf(name, trunk, goal.girdle);
    let target = reachTarget(name, trunk, goal);
    if (isArm(name) && distance(target, root.origin) > SIZE.reach) {
        // An arm that falls short keeps its width, so that hands do not creep along a bar.
        const axes = placed(sided(name, anchorFrame(trunk, goal.anchor)), root.origin);
        const out = localHeading(axes, subtract(target, root.origin))[2];
        target = atWidth(axes, target, min(out, SIZE.reach), SIZE.reach);
    }
    const { effector, endAngles } = goal;
    const hinge = headingIn(root, goal.hinge);
    return aimChain(chainOf(name), { root, target, effector, hinge, endAngles });
};

/** Brings the wrist or ankle to `end` and gives the hand or foot its direction. */
export const aimEnd = (name: LimbName, root: Frame, end: Frame, hinge: Vec): Limb => {
    const none = WORLD.origin;
    const aim = { root, target: end.origin, effector: none, hinge, endAngles: none };
    const limb = aimChain(chainOf(name), aim);
    return { ...limb, end: placed(end, limb.end.origin) };
};

/** The heel rises by itself when the ankle has bent as far as it goes. */
const solvePlant = (name: LimbName, trunk: Trunk, goal: PlantGoal) => {
    const root = rootOf(name, trunk, goal.girdle);
    const hinge = headingIn(root, goal.hinge);
    let limb = aimEnd(name, root, plantedEnd(name, goal), hinge);
    for (let round = 0, { heel } = goal; round < 3 && !isArm(name); round++) {
        const [ahead, up] = localHeading(limb.lower, limb.end.x);
        const excess = atanDeg(up, ahead) - MOST_ANKLE_BEND;
        if (excess <= 0 || up < 0.5) break;
        heel += excess;
        limb = aimEnd(name, root, plantedEnd(name, { ...goal, heel }), hinge);
    }
    return limb;
};

export const solveLimb = (name: LimbName, trunk: Trunk, goal: LimbGoal): Limb => {
    if (goal.kind === 'angles') return solveAngles(name, trunk, goal);
    if (goal.kind === 'reach') return solveReach(name, trunk, goal);
    return solvePlant(name, trunk, goal);
};
