import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import type { Sides } from '@catalogue/figure/props/shapes';
import { rack, rings, straps } from '@catalogue/figure/props/stations';
import { barbell } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm, ArmReach, HandShape, Heading } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { placed, pointIn, WORLD } from '@catalogue/figure/space/frame';
import { distance, type Vec } from '@catalogue/figure/space/vector';
import { HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { rep } from '@catalogue/motions/shared/tempo';
import { fitPose } from '../common/fitting';
import { createSlantedPose } from '../common/postures';
import { buildStrapRep } from '../common/suspension';

type PoseFactory = (lean: number) => Posture;

const BOX_CM = 45;

const createBentKneePose: PoseFactory = (lean) => ({
    pin: 'feet',
    at: [0, 0, 0],
    lean,
    legs: { hip: 0, knee: -lean - 6, out: 2, point: 6 },
});
const createElevatedPose: PoseFactory = (lean) => ({
    ...createSlantedPose(lean),
    at: [0, BOX_CM, 0],
    furniture: box([6, BOX_CM, 0]),
});

/** The handles go where the chest ends up, and the body hangs from there on straight arms. */
const buildInvertedRow = (
    createPose: PoseFactory,
    topLean: number,
    grip: 'overhand' | 'underhand' | 'neutral',
): Motion => {
    const [x, y] = pointIn(bodyIn(createPose(topLean)).chest, [15, -13, 0]);
    const hand: Vec = [x, y, grip === 'overhand' ? 32 : 25];
    const arms: Arm = { hand, grip, elbowTo: [-0.6, -1, grip === 'overhand' ? 0.9 : 0.3] };
    const bottom = fitPose(
        createPose,
        (body) => distance(body.right.shoulder, hand) - SIZE.reach + 0.3,
        topLean - 20,
    );
    return {
        keys: rep({ ...bottom, arms }, { ...createPose(topLean), arms }),
        props:
            grip === 'neutral'
                ? [rings([x, 250, 25])]
                : [barbell(() => placed(WORLD, [x, y, 0]), 0), rack(x - 6, y)],
        view: [62, 14],
    };
};

const ANCHOR: Vec = [130, 240, 0];

const extendArms = (grip: HandShape['grip']): ArmReach => ({
    hand: [70, -6, 14],
    from: 'chest',
    grip,
    elbowTo: [0, -1, 0.6],
});
const AT_RIBS: Arm = { ...extendArms('neutral'), hand: [15, -18, 23], elbowTo: [-1, -0.6, 0.2] };
const pullArmsWide = (hand: Vec, elbowTo: Heading): Arm => ({
    hand,
    from: 'chest',
    grip: 70,
    elbowTo,
});
const curlArms = (elbow: number): Arm => ({ raise: 86 + elbow / 10, elbow, grip: 'underhand' });

const buildStrapPull = (
    from: Arm,
    to: Arm,
    view: Motion['view'] = 'backQuarter',
    sides: Sides = 'both',
): Motion => ({
    keys: buildStrapRep(
        {
            ...createSlantedPose(-38),
            arms: from,
            ...(sides === 'right' && { leftArm: HANDS_ON_HIPS }),
        },
        { arms: to },
        ANCHOR,
    ),
    props: [straps(ANCHOR, 'hands', sides)],
    view,
});

export const rowMotions: Motions = {
    'inverted-row': buildInvertedRow(createSlantedPose, -53, 'overhand'),
    'underhand-inverted-row': buildInvertedRow(createSlantedPose, -53, 'underhand'),
    'bent-knee-inverted-row': buildInvertedRow(createBentKneePose, -68, 'overhand'),
    'feet-elevated-inverted-row': buildInvertedRow(createElevatedPose, -74, 'overhand'),
    'ring-row': buildInvertedRow(createSlantedPose, -46, 'neutral'),
    'feet-elevated-ring-row': buildInvertedRow(createElevatedPose, -74, 'neutral'),
    'suspension-row': buildStrapPull(extendArms('neutral'), AT_RIBS, [105, 12]),
    'suspension-high-row': buildStrapPull(extendArms(70), pullArmsWide([24, -2, 40], [-0.6, 0, 1])),
    'one-arm-suspension-row': buildStrapPull(extendArms('neutral'), AT_RIBS, [105, 12], 'right'),
    'suspension-face-pull': buildStrapPull(
        extendArms(70),
        pullArmsWide([12, 26, 32], [-0.2, 0, 1]),
    ),
    'suspension-reverse-fly': buildStrapPull(
        { raise: 86, plane: -4, rotate: -80, elbow: 8 },
        { raise: 88, plane: 88, elbow: 10 },
    ),
    'suspension-y-raise': buildStrapPull(
        { raise: 86, out: -4, elbow: 4, grip: 80 },
        { raise: 170, out: 32, elbow: 4, grip: 80 },
    ),
    'suspension-biceps-curl': buildStrapPull(curlArms(3), curlArms(128), 'side'),
    'one-arm-suspension-curl': buildStrapPull(curlArms(3), curlArms(128), 'side', 'right'),
};
