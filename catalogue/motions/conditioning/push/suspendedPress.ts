import type { Motion, Motions } from '@catalogue/figure/motion';
import { rings, smithMachine, straps } from '@catalogue/figure/props/stations';
import type { Arm, ArmReach, Heading } from '@catalogue/figure/rig/pose';
import { placed, WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { plank } from '@catalogue/motions/shared/floor';
import {
    alternate,
    LOWER_FIRST,
    passThroughPose,
    rep,
    stopAtPose,
} from '@catalogue/motions/shared/tempo';
import { createRaisedPlank, createSlantedPose, FLOOR_VIEW } from '../common/postures';
import { FOOT_STRAP_CM, FOOT_STRAPS } from '../common/props';
import { buildStrapRep, createKneeTuck } from '../common/suspension';
import { type PoseOverrides, type SceneOptions } from '../common/timing';

const ANCHOR: Vec = [-70, 250, 0];
const PRESSED: ArmReach = {
    hand: [70, -6, 22],
    from: 'chest',
    grip: 'overhand',
    elbowTo: [-0.3, -1, 0.8],
};

const buildStrapPress = (startArms: Arm, endArms: Arm): Motion => ({
    keys: buildStrapRep(
        { ...createSlantedPose(33), arms: startArms },
        { arms: endArms },
        ANCHOR,
        LOWER_FIRST,
    ),
    props: [straps(ANCHOR)],
});

const gripRing = (out: number, elbowTo: Heading = [-0.6, -1, 0.3]): Arm => ({
    hand: [-10, 20 + (out - 24) / 9, out],
    grip: 'neutral',
    elbowTo,
});

const buildRingRep = (depth: number, overrides: PoseOverrides) =>
    rep(
        { ...plank(0, { handsCm: 27 }), arms: gripRing(24) },
        { ...plank(depth, { handsCm: 27 }), ...overrides },
        LOWER_FIRST,
    );

const LOW_RINGS: SceneOptions = { props: [rings([-10, 240, 30])], view: [32, 16] };
const FEET_HUNG: SceneOptions = { props: [FOOT_STRAPS], view: FLOOR_VIEW };
const HUNG_PUSH_UP = rep(
    createRaisedPlank(FOOT_STRAP_CM),
    createRaisedPlank(FOOT_STRAP_CM, 1),
    LOWER_FIRST,
);

const ON_BAR: Arm = {
    hand: [146, 98, 17],
    grip: 'overhand',
    isFixed: true,
    elbowTo: [0.5, -1, 0.15],
};
const ON_PALMS: Arm = { palm: [28, 0, 19], elbowTo: [0.6, -1, 0.05] };

export const suspendedPressMotions: Motions = {
    'suspension-chest-press': buildStrapPress(PRESSED, {
        ...PRESSED,
        hand: [16, -10, 35],
        elbowTo: [-1, -0.5, 0.6],
    }),
    'suspension-chest-fly': {
        ...buildStrapPress(
            { raise: 85, plane: 0, rotate: -80, elbow: 15 },
            { raise: 85, plane: 78, elbow: 28 },
        ),
        view: 'frontQuarter',
    },
    'ring-push-up': {
        keys: buildRingRep(1.15, { arms: gripRing(29) }),
        ...LOW_RINGS,
        view: FLOOR_VIEW,
    },
    'ring-fly': { keys: buildRingRep(1.1, { arms: gripRing(76, [-1, -0.4, 0.3]) }), ...LOW_RINGS },
    'ring-archer-push-up': {
        keys: alternate(buildRingRep(1.1, { rightArm: gripRing(27), leftArm: gripRing(80) })),
        ...LOW_RINGS,
    },
    'feet-suspended-push-up': { keys: HUNG_PUSH_UP, ...FEET_HUNG },
    'atomic-push-up': {
        keys: [
            ...HUNG_PUSH_UP,
            passThroughPose(createRaisedPlank(FOOT_STRAP_CM), 0.8),
            stopAtPose(createKneeTuck(FOOT_STRAP_CM + 5), 0.8, 0.2),
        ],
        ...FEET_HUNG,
    },
    'bodyweight-triceps-extension': {
        keys: rep(
            { ...createSlantedPose(43), arms: ON_BAR },
            { ...createSlantedPose(59), nod: 8, arms: ON_BAR },
            LOWER_FIRST,
        ),
        props: [smithMachine(146, () => placed(WORLD, [146, 98, 0]))],
        view: [118, 14],
    },
    'suspension-triceps-extension': {
        ...buildStrapPress(
            { raise: 105, elbow: 3, handOut: 17, grip: 'overhand' },
            { raise: 118, elbow: 112, handOut: 17, grip: 'overhand' },
        ),
        view: 'side',
    },
    'sphinx-push-up': {
        keys: rep({ ...plank(0.64), arms: ON_PALMS }, { ...plank(0.16), arms: ON_PALMS }),
        view: FLOOR_VIEW,
    },
};
