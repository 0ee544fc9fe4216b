import type { Motions, Posture } from '@catalogue/figure/motion';
import { inHands } from '@catalogue/figure/props/mounts';
import { sphere } from '@catalogue/figure/props/shapes';
import { dumbbell } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { ARMS_CROSSED, HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { supine } from '@catalogue/motions/shared/floor';
import { standing } from '@catalogue/motions/shared/standing';
import { buildFloorMotion, curlPelvis, TABLETOP, TABLETOP_LEGS } from '../common/lying';
import { extendLegs } from '../common/postures';
import { buildAlternatingReps, buildHold, buildRep, type PoseOverrides } from '../common/timing';

const DEAD_BUG: Posture = { ...TABLETOP, arms: { raise: 90 } };
const DEAD_BUG_REACH: PoseOverrides = { leftArm: { raise: 174 }, rightLeg: extendLegs(8) };
const SLOW = { outS: 1.3, backS: 1.1, holdS: 0.3 };

const ON_BELLY: Arm = { hand: [11, 16, 3], from: 'hips', elbowTo: [-0.4, 0, 1], palmTo: 'back' };

export const bracingMotions: Motions = {
    'dead-bug': buildFloorMotion(buildAlternatingReps(DEAD_BUG, DEAD_BUG_REACH, SLOW)),
    'weighted-dead-bug': buildFloorMotion(
        buildAlternatingReps(
            { ...TABLETOP, arms: { raise: 90, handOut: 5, grip: 'overhand' } },
            { arms: { raise: 165, handOut: 5, grip: 'overhand' }, rightLeg: extendLegs(8) },
            SLOW,
        ),
        dumbbell(inHands),
    ),
    'stability-ball-dead-bug': buildFloorMotion(
        buildAlternatingReps(
            {
                ...DEAD_BUG,
                arms: { raise: 92, out: -4, grip: 80 },
                legs: { ...TABLETOP_LEGS, hip: 82 },
            },
            DEAD_BUG_REACH,
            SLOW,
        ),
        sphere([-26, 58, 0], 27),
    ),
    'pelvic-tilt': {
        keys: buildRep(
            { ...curlPelvis(supine('bent'), 0), lean: -72, bend: -26, nod: 2, ...ARMS_CROSSED },
            { lean: -102, bend: 15, nod: -10 },
            SLOW,
        ),
        view: [88, 2],
        closeUp: 'upperBody',
    },
    'double-leg-abdominal-press': buildFloorMotion(
        buildHold(TABLETOP, {
            bend: 14,
            nod: 10,
            legs: { hip: 96, knee: 96 },
            arms: { hand: [-13, 50, 10], elbowTo: 'out', grip: 90, wrist: -50 },
        }),
    ),
    'diaphragmatic-breathing': {
        keys: buildRep(
            {
                ...supine('bent'),
                abdomenCm: -2,
                rightArm: ON_BELLY,
                leftArm: {
                    hand: [14, -8, 2],
                    from: 'chest',
                    elbowTo: [-0.2, -0.6, 1],
                    palmTo: 'back',
                },
            },
            { abdomenCm: 5, rightArm: { ...ON_BELLY, hand: [17, 16, 3] } },
            { outS: 2.5, backS: 3.5 },
        ),
        view: [-84, 12],
        closeUp: 'upperBody',
        posterKey: 1,
    },
    'stomach-vacuum': {
        keys: buildHold(
            { ...standing(), abdomenCm: 2.5, bend: 8, arms: HANDS_ON_HIPS },
            { abdomenCm: -5.5, bend: -3, arms: { ...HANDS_ON_HIPS, shrug: 1.5 } },
        ),
        view: [52, 6],
        closeUp: 'upperBody',
        posterKey: 1,
    },
};
