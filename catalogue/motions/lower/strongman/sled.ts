import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { sled } from '@catalogue/figure/props/gear';
import { bothSides, hoop, rod, tube, type Prop } from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { SIDES, type Arm } from '@catalogue/figure/rig/pose';
import { add } from '@catalogue/figure/space/vector';
import { armsHanging } from '../../shared/arms';
import { gait, WALK, type Gait } from '../../shared/gait';
import { stopAtPose } from '../../shared/tempo';
import { addProps, createLoad, createMotion, type Arms } from '../common/load';
import { HANDS_CLASPED } from '../common/loads';
import { rotateKey } from '../common/poses';
import { poseQuarterSquat } from '../hips/bandWalk';
import { createWalk } from './carry';

const VIEW = [68, 12] as const;
const DRIVE: Gait = {
    ...WALK,
    strideCm: 96,
    strideS: 1.2,
    hipsCm: 78,
    bobCm: 1,
    liftCm: 10,
    heel: [18, 55],
    lean: 50,
    aheadCm: -28,
};

const createSledPush = (style: Gait, handX: number, handHeightCm: number): Motion => ({
    ...gait(style, (_, x) => ({ arms: { hand: [x + handX, handHeightCm, 24], grip: 'neutral' } })),
    props: [sled(handX)],
    view: VIEW,
});

const drawHandStraps =
    (sledX: number): Prop =>
    (body) =>
        SIDES.map((side) => rod(body[side].hand, forSide([sledX, 22, 24], side), 1.1, 'band'));

const SLED_ON_BELT: Prop = [
    sled(-105),
    ({ waist }) => [
        hoop(waist.origin, waist.y, 15, 2.2, 'band'),
        bothSides((sign) =>
            rod(add(waist.origin, [-13, 3, 0]), [-105, 22, sign * 24], 1.1, 'band'),
        ),
    ],
];

/** A half squat. `loose` carries the position of the sled, so that it travels with the floor. */
const poseBraced = (leftX: number, rightX: number, sledX: number, arms: Arms): Posture => ({
    at: [(leftX + rightX) / 2 - 24, 72, 0],
    lean: 18,
    leftLeg: { foot: [leftX, 0, 18], turn: 10 },
    rightLeg: { foot: [rightX, 0, 18], turn: 10 },
    loose: [sledX, 0, 0],
    ...arms,
});

const reachForward = (handOut: number): Arm => ({
    hand: [52, -34, handOut],
    from: 'shoulders',
    grip: 'neutral',
    elbowTo: [-0.3, -1, 0.4],
    isFist: true,
});
const pullToRibs = (handOut: number): Arm => ({
    hand: [8, -28, handOut],
    from: 'shoulders',
    grip: 'neutral',
    elbowTo: [-1, -0.3, 0.4],
    isFist: true,
});

const SLED_ROW: Motion = {
    keys: [
        stopAtPose(poseBraced(0, 0, 135, { arms: reachForward(18) }), 0.45, 0.2),
        stopAtPose({ ...poseBraced(0, 0, 85, { arms: pullToRibs(22) }), lean: 8 }, 0.7, 0.2),
        stopAtPose(
            poseBraced(0, -50, 85, { arms: { ...pullToRibs(20), hand: [30, -32, 20] } }),
            0.5,
        ),
    ],
    props: [({ loose: [x] }) => [sled(x), drawHandStraps(x)]],
    travel: [-50, 0, 0],
    view: VIEW,
    posterKey: 1,
};

const RIGHT_HAND_FORWARD = { rightArm: reachForward(3), leftArm: pullToRibs(8) };
const LEFT_HAND_FORWARD = { leftArm: reachForward(3), rightArm: pullToRibs(8) };

const SLED_ON_ROPE: Prop = ({ left, right, loose: [sledX] }) => {
    const [frontHand, rearHand] =
        right.hand[0] > left.hand[0] ? [right.hand, left.hand] : [left.hand, right.hand];
    return [
        sled(sledX),
        tube(
            [
                [sledX, 10, 0],
                frontHand,
                rearHand,
                [rearHand[0] + 6, 2, 0],
                [rearHand[0] - 45, 2, 0],
            ],
            1.6,
            'rope',
        ),
    ];
};

const SLED_PULL: Motion = {
    keys: [
        stopAtPose(poseBraced(0, 0, 185, RIGHT_HAND_FORWARD), 0.4),
        ...[160, 135, 110, 85].map((sledX, index) =>
            stopAtPose(
                poseBraced(0, 0, sledX, index % 2 === 0 ? LEFT_HAND_FORWARD : RIGHT_HAND_FORWARD),
                0.6,
            ),
        ),
        stopAtPose(poseBraced(0, -35, 85, RIGHT_HAND_FORWARD), 0.4),
        stopAtPose(poseBraced(-68, -35, 85, RIGHT_HAND_FORWARD), 0.4),
        stopAtPose(poseBraced(-68, -100, 85, RIGHT_HAND_FORWARD), 0.4),
    ],
    props: [SLED_ON_ROPE],
    travel: [-100, 0, 0],
    view: [52, 12],
    posterKey: 2,
};

const SIDE_STEP_KEYS = [
    poseQuarterSquat([0, -14], [0, 14]),
    poseQuarterSquat([0, -58], [0, 14]),
].map((key) => rotateKey({ ...key, tilt: -12, moveS: 0.55 }, 90));

export const sledMotions: Motions = {
    'sled-push': createSledPush({ ...DRIVE, lean: 54 }, 98, 98),
    'low-handle-sled-push': createSledPush({ ...DRIVE, lean: 80, hipsCm: 76 }, 106, 58),
    'sled-pull': SLED_PULL,
    'backward-sled-drag': createWalk(
        createLoad({ arms: armsHanging(18, 'neutral', 48) }, [sled(115), drawHandStraps(115)]),
        { ...WALK, strideCm: -76, hipsCm: 77, lean: -8, aheadCm: 24, heel: [-14, 24] },
    ),
    'forward-sled-drag': {
        ...gait({ ...DRIVE, lean: 30, hipsCm: 83, aheadCm: -18, armSwing: 30, elbow: 80 }),
        props: [SLED_ON_BELT],
        view: VIEW,
    },
    'lateral-sled-drag': createMotion(addProps(HANDS_CLASPED, SLED_ON_BELT), SIDE_STEP_KEYS, {
        travel: [44, 0, 0],
        view: VIEW,
    }),
    'sled-row': SLED_ROW,
};
