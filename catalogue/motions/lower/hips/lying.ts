import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { band, bandLoop } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { hoop, sphere, type Prop } from '@catalogue/figure/props/shapes';
import type { Leg } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { pointIn } from '@catalogue/figure/space/frame';
import { between } from '@catalogue/figure/space/vector';
import { HANDS_ON_HIPS } from '../../shared/arms';
import { ELBOW_CM, prone, sideLying, supine } from '../../shared/floor';
import { alternate, rep } from '../../shared/tempo';
import { ANKLE_WEIGHTS } from '../common/apparatus';
import { FLOOR_VIEW } from '../common/poses';

const SIDE_LYING: Posture = { ...sideLying(), leftArm: { raise: 150, out: -2, elbow: 125 } };

const createFloorRep = (start: Posture, end: Partial<Posture>, prop: Prop = []): Motion => ({
    keys: rep(start, { ...start, ...end }),
    props: [prop],
    view: [84, 20],
    posterKey: 1,
});

const createSideLyingAbduction = (prop?: Prop) =>
    createFloorRep(SIDE_LYING, { rightLeg: { hip: -4, out: 42 } }, prop);

const poseTopKnee = (kneeOut: number): Leg => ({
    ankle: [0, -60, 5],
    from: 'hips',
    kneeTo: [1, 0, kneeOut],
});
const CLAMSHELL: Posture = {
    ...SIDE_LYING,
    leftLeg: { ankle: [0, -60, 4], from: 'hips', kneeTo: 'forward' },
    rightLeg: poseTopKnee(-0.05),
};
const CLAMSHELL_VIEW = [128, 14] as const;

const createClamshell = (prop?: Prop): Motion => ({
    ...createFloorRep(CLAMSHELL, { rightLeg: poseTopKnee(1.8) }, prop),
    view: CLAMSHELL_VIEW,
});

/** Side-lying on the left forearm. `lean` sets the height of the hips. */
const poseOnForearm = (lean: number): Posture => ({
    pin: 'leftShoulder',
    at: [50, ELBOW_CM + SIZE.upperArm, 0],
    lean,
    roll: 90,
    leftArm: { hand: [50, ELBOW_CM, -34], elbowTo: [-0.6, 0, 1], isFist: true },
    rightArm: HANDS_ON_HIPS,
});

const SIDE_PLANK_CLAMSHELL = createFloorRep(
    {
        ...poseOnForearm(66),
        sideBend: 26,
        leftLeg: { ankle: [-56, 6, 14], kneeTo: 'forward' },
        rightLeg: { ankle: [-56, 15, -14], kneeTo: [1, 0, -0.1] },
    },
    {
        lean: 69,
        sideBend: 0,
        leftLeg: { ankle: [-56, 6, 14], kneeTo: [1, 0, 0.33] },
        rightLeg: { ankle: [-56, 15, -14], kneeTo: [1, 0, 1.4] },
    },
);

const COPENHAGEN = createFloorRep(
    { ...poseOnForearm(70), leftLeg: { hip: 0, out: -7 }, rightLeg: { ankle: [-86, 48, 0] } },
    { lean: 86, leftLeg: { hip: 0, out: 2 } },
    bench([-90, BENCH_HEIGHT_CM, 0], 'z', 100),
);

const poseBallSqueeze = (kneeOut: number): Posture => ({
    ...supine('bent'),
    legs: { foot: [52, 0, 13], kneeTo: [1, 0, kneeOut] },
});
const BALL_BETWEEN_KNEES: Prop = ({ left, right }) => sphere(between(left.knee, right.knee), 12);

const TABLETOP: Posture = { ...supine(), legs: { hip: 95, knee: 92 } };
const BAND_AROUND_FEET: Prop = ({ left, right }) => [
    [left, right].map(({ foot }) => hoop(pointIn(foot, [7, -4, 0]), foot.x, 5, 1.3, 'band')),
    band(pointIn(left.foot, [7, 0, 0]), pointIn(right.foot, [7, 0, 0])),
    band(left.sole.origin, right.sole.origin),
];

export const PRONE_ON_HANDS: Posture = {
    ...prone(),
    bend: -8,
    nod: 0,
    arms: { hand: [72, 4, 4], elbowTo: [0.05, 0, 1], palmTo: 'forward' },
};

export const lyingHipMotions: Motions = {
    'side-lying-hip-abduction': createSideLyingAbduction(),
    'band-side-lying-hip-abduction': createSideLyingAbduction(bandLoop('knees')),
    'ankle-weight-side-lying-hip-abduction': createSideLyingAbduction(ANKLE_WEIGHTS),
    clamshell: createClamshell(),
    'band-clamshell': createClamshell(bandLoop('knees')),
    'reverse-clamshell': {
        ...createFloorRep(
            { ...CLAMSHELL, rightLeg: { hip: 45, knee: 90, out: -4 } },
            { rightLeg: { hip: 45, knee: 90, out: -4, rotate: -45 } },
        ),
        view: CLAMSHELL_VIEW,
    },
    'side-plank-clamshell': SIDE_PLANK_CLAMSHELL,
    'side-lying-hip-adduction': createFloorRep(
        { ...SIDE_LYING, rightLeg: { foot: [-42, 0, 26], turn: 130, kneeTo: [0.3, 0, 1] } },
        { leftLeg: { hip: 0, out: -24 } },
    ),
    'copenhagen-adduction': COPENHAGEN,
    'adductor-ball-squeeze': {
        keys: rep(poseBallSqueeze(0.2), poseBallSqueeze(0.06), { outS: 0.6, holdS: 3, backS: 0.7 }),
        props: [BALL_BETWEEN_KNEES],
        view: [32, 28],
    },
    'psoas-march': {
        keys: alternate(
            rep(TABLETOP, { ...TABLETOP, rightLeg: { hip: 12, knee: 4 } }, { backS: 1 }),
        ),
        props: [BAND_AROUND_FEET],
        view: FLOOR_VIEW,
        posterKey: 1,
    },
    'supine-straight-leg-raise': createFloorRep(
        { ...supine('bent'), rightLeg: { hip: -1, knee: 1 } },
        { rightLeg: { hip: 50, knee: 1 } },
    ),
    'prone-hip-extension': createFloorRep(PRONE_ON_HANDS, {
        rightLeg: { hip: -18, knee: 3, point: 55 },
    }),
};
