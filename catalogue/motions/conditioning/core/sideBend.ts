import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bandUnderFeet } from '@catalogue/figure/props/bands';
import { cableHandles, PULLEY_CM } from '@catalogue/figure/props/cables';
import { post } from '@catalogue/figure/props/furniture';
import { roller } from '@catalogue/figure/props/machines';
import { onBack } from '@catalogue/figure/props/mounts';
import { beam, pad, type Prop } from '@catalogue/figure/props/shapes';
import { barbell, dumbbells } from '@catalogue/figure/props/weights';
import { ARMS_CROSSED, backRack, HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { standing } from '@catalogue/motions/shared/standing';
import { LOWER_FIRST } from '@catalogue/motions/shared/tempo';
import { PLATE_ON_CHEST } from '../common/loads';
import { SIDEWAYS_ON_BALL } from '../common/lying';
import { buildRep, buildSideToSide, type PoseOverrides } from '../common/timing';

const buildSideBend = (overrides: PoseOverrides, prop: Prop): Motion => ({
    keys: buildRep(
        {
            ...standing(),
            sideBend: -6,
            leftArm: HANDS_ON_HIPS,
            rightArm: { raise: 0, out: 7, isPlumb: true },
            ...overrides,
        },
        { sideBend: 36 },
        LOWER_FIRST,
    ),
    props: [prop],
    view: 'front',
});

const ON_EXTENSION_BENCH: Posture = {
    at: [0, 88, 0],
    lean: 45,
    roll: 90,
    sideBend: 12,
    legs: { hip: 0, out: -2 },
    ...ARMS_CROSSED,
};
const EXTENSION_BENCH: Prop = [
    pad([-4, 56, 0], [16, 76, 0], 40),
    post([8, 62, 0]),
    beam([-70, 3, 0], [8, 3, 0]),
    pad([-80, 32, 0], [-56, 8, 0], 40, 4),
    post([-70, 18, 0]),
    roller([-66, 48, 0], 30),
];

export const sideBendMotions: Motions = {
    'dumbbell-side-bend': buildSideBend({}, dumbbells('right')),
    'cable-side-bend': buildSideBend(
        { rightArm: { raise: 0, out: 14, isPlumb: true } },
        cableHandles([0, PULLEY_CM.low, 80], 'right'),
    ),
    'band-side-bend': buildSideBend({}, bandUnderFeet('right')),
    'high-pulley-side-bend': buildSideBend(
        { rightArm: { hand: [4, 2, 17], from: 'head', elbowTo: [0.3, -1, 0.8], grip: 'neutral' } },
        cableHandles([0, PULLEY_CM.high, 70], 'right'),
    ),
    'barbell-side-bend': {
        keys: buildSideToSide({ ...standing('shoulder'), sideBend: 32, arms: backRack() }, 1.8),
        props: [barbell(onBack, 14)],
        view: 'front',
    },
    '45-degree-side-bend': {
        keys: buildRep(ON_EXTENSION_BENCH, { sideBend: -44 }, LOWER_FIRST),
        props: [EXTENSION_BENCH],
        view: [84, 10],
    },
    'weighted-stability-ball-side-bend': {
        keys: buildRep(
            {
                ...SIDEWAYS_ON_BALL,
                ...PLATE_ON_CHEST.pose,
                leftArm: {
                    hand: [18, -5, -8],
                    from: 'chest',
                    elbowTo: [1, -0.7, 0],
                    palmTo: 'back',
                },
            },
            { sideBend: 20 },
        ),
        props: PLATE_ON_CHEST.props,
        view: [85, 10],
    },
};
