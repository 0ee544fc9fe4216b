import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import type { Prop } from '@catalogue/figure/props/shapes';
import { dumbbells } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import { HANDS_BEHIND_HEAD, HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { KNEE_CM, sidePlank } from '@catalogue/motions/shared/floor';
import { hold } from '@catalogue/motions/shared/tempo';
import { buildRep, type PoseOverrides } from '../common/timing';

const ON_FOREARM = sidePlank();
const HAND_ON_HIP: Posture = { ...ON_FOREARM, rightArm: HANDS_ON_HIPS };
const [SHOULDER_X, , SHOULDER_Z] = bodyIn(ON_FOREARM).left.shoulder;
const HIPS_LOW: PoseOverrides = {
    sideBend: 18,
    leftLeg: { hip: 0, out: -9 },
    rightLeg: { hip: 0, out: 4 },
};

const buildSidePlank = (keys: Key[], ...props: Prop[]): Motion => ({ keys, props, view: [76, 12] });

export const sidePlankMotions: Motions = {
    'side-plank': buildSidePlank(hold(HAND_ON_HIP)),
    'kneeling-side-plank': {
        keys: hold({
            ...HAND_ON_HIP,
            pin: 'leftKnee',
            at: [SHOULDER_X - 90, KNEE_CM, SHOULDER_Z],
            legs: { hip: 0, knee: 90, out: -3 },
        }),
        view: [104, 14],
    },
    'high-side-plank': buildSidePlank(hold(sidePlank('hand'))),
    'side-plank-hip-dip': buildSidePlank(
        buildRep({ ...HAND_ON_HIP, sideBend: -8 }, HIPS_LOW, { backS: 0.9, holdS: 0 }),
    ),
    'side-plank-with-rotation': buildSidePlank(
        buildRep(
            ON_FOREARM,
            {
                roll: 75,
                twist: -50,
                rightArm: { hand: [16, -24, -26], from: 'chest', elbowTo: [1, -0.2, 0.4] },
            },
            {
                outS: 1.4,
                via: {
                    ...ON_FOREARM,
                    twist: -15,
                    rightArm: { hand: [54, -8, 14], from: 'chest', elbowTo: 'out' },
                },
            },
        ),
    ),
    'side-plank-leg-raise': buildSidePlank(
        buildRep(HAND_ON_HIP, { rightLeg: { hip: 0, out: 38 } }),
    ),
    'side-plank-crunch': buildSidePlank(
        buildRep(
            { ...ON_FOREARM, rightArm: HANDS_BEHIND_HEAD },
            {
                sideBend: 8,
                rightArm: { hand: [6, 0, 13], from: 'head', elbowTo: [0.4, -1, 0.6] },
                rightLeg: { hip: 130, knee: 115, out: 38, rotate: -20, point: 25 },
            },
        ),
    ),
    'weighted-side-plank': buildSidePlank(
        hold({
            ...ON_FOREARM,
            rightArm: { hand: [2, 2, 23], from: 'hips', elbowTo: 'out', grip: 'neutral' },
        }),
        dumbbells('right'),
    ),
    'copenhagen-plank': buildSidePlank(
        hold({
            ...HAND_ON_HIP,
            pin: 'rightFoot',
            at: [SHOULDER_X - 146, BENCH_HEIGHT_CM + 5, 0],
            leftLeg: { hip: 0, out: 4 },
        }),
        bench([SHOULDER_X - 135, BENCH_HEIGHT_CM, 0], 'z'),
    ),
};
