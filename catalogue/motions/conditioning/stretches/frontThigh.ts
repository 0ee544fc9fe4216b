import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import type { LegAngles } from '@catalogue/figure/rig/pose';
import { HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { kneelingLeg, sideLying } from '@catalogue/motions/shared/floor';
import { PRONE_REACH } from '../common/lying';
import { ARMS_UP, RUNNERS_LUNGE } from '../common/postures';
import {
    buildStretch,
    holdAnkle,
    HOLDING_POST,
    KNEELING_LUNGE,
    ON_LEFT_LEG,
    restHandsOnThigh,
} from '../common/stretching';

const HEEL_TO_GLUTE: LegAngles = { hip: -12, knee: 148, point: 40 };
const KNEE_FOLDED: LegAngles = { hip: 14, knee: 138, point: 30 };

const buildQuadStretch = (base: Posture, view: Motion['view'], startLeg = KNEE_FOLDED) =>
    buildStretch(
        holdAnkle({ ...base, rightLeg: startLeg }),
        holdAnkle({ ...base, rightLeg: HEEL_TO_GLUTE }),
        view,
    );

const createCouchStretch = (lean: number) =>
    restHandsOnThigh(
        {
            ...KNEELING_LUNGE,
            lean,
            rightLeg: { hip: -28, knee: 146, point: 70, isPlumb: true },
            leftLeg: { foot: [66, 0, 13] },
        },
        'left',
    );

export const frontThighStretchMotions: Motions = {
    'standing-quad-stretch': buildQuadStretch({ ...ON_LEFT_LEG, ...HOLDING_POST }, 'side'),
    'side-lying-quad-stretch': buildQuadStretch(sideLying(), [110, 48]),
    'prone-quad-stretch': buildQuadStretch(
        { ...PRONE_REACH, bend: -12, leftArm: { hand: [72, 4, 0], elbowTo: 'out' } },
        [76, 16],
        { ...KNEE_FOLDED, hip: 4 },
    ),
    'couch-stretch': buildStretch(
        createCouchStretch(48),
        createCouchStretch(6),
        [80, 8],
        wall(-10, 'x', 150),
    ),
    'kneeling-hip-flexor-stretch': buildStretch(
        { ...KNEELING_LUNGE, arms: HANDS_ON_HIPS },
        { lean: -4, rightLeg: kneelingLeg(-26) },
        'side',
    ),
    'standing-hip-flexor-stretch': buildStretch(
        {
            at: [-6, 86, 0],
            arms: HANDS_ON_HIPS,
            leftLeg: { foot: [34, 0, 11] },
            rightLeg: { foot: [-52, 0, 11], heel: 38 },
        },
        { at: [6, 77, 0], lean: -4, rightLeg: { foot: [-52, 0, 11], heel: 52 } },
        'side',
    ),
    'low-lunge': buildStretch(
        { ...KNEELING_LUNGE, leftLeg: { foot: [70, 0, 12] } },
        { lean: 6, bend: -20, nod: -12, arms: ARMS_UP, rightLeg: kneelingLeg(-44) },
        'side',
    ),
    'runners-lunge-stretch': buildStretch(
        { ...RUNNERS_LUNGE, at: [-56, 48, 0], lean: 76 },
        { at: [-51, 31, 0], lean: 58, nod: -18 },
        [72, 12],
    ),
};
