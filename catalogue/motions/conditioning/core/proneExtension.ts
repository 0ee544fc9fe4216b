import type { Motions, Posture } from '@catalogue/figure/motion';
import { stabilityBall } from '@catalogue/figure/props/furniture';
import { HANDS_BEHIND_HEAD } from '@catalogue/motions/shared/arms';
import { prone } from '@catalogue/motions/shared/floor';
import { hold } from '@catalogue/motions/shared/tempo';
import { PRONE_REACH } from '../common/lying';
import { ARMS_UP, extendLegs, FLOOR_VIEW } from '../common/postures';
import { buildAlternatingReps, buildRep, type PoseOverrides } from '../common/timing';

const LIFTED: PoseOverrides = {
    bend: -28,
    nod: -8,
    arms: { ...ARMS_UP, raise: 174, out: 10, grip: 80 },
    legs: extendLegs(-15, 2),
};
const OVER_BALL: Posture = {
    at: [0, 62, 0],
    lean: 66,
    bend: 58,
    arms: HANDS_BEHIND_HEAD,
    legs: { foot: [-78, 0, 22], heel: 60 },
    furniture: stabilityBall(22),
};

export const proneExtensionMotions: Motions = {
    superman: { keys: buildRep(PRONE_REACH, LIFTED, { holdS: 0.7 }), view: 'side' },
    'superman-hold': { keys: hold({ ...PRONE_REACH, ...LIFTED }), view: 'side' },
    'alternating-superman': {
        keys: buildAlternatingReps(
            PRONE_REACH,
            {
                bend: -14,
                nod: -10,
                leftArm: { raise: 186, out: 10, grip: 80 },
                rightArm: { raise: 150, out: 10, grip: 80 },
                rightLeg: extendLegs(-18, 2),
            },
            { outS: 0.9, backS: 0.9, holdS: 0.3 },
        ),
        view: [70, 14],
    },
    'superman-pull': {
        keys: buildRep(
            {
                ...PRONE_REACH,
                ...LIFTED,
                arms: { raise: 168, plane: 90, rotate: 90, palmTo: 'forward' },
            },
            {
                bend: -34,
                arms: { raise: 40, plane: 98, rotate: 90, elbow: 125, palmTo: 'forward' },
            },
        ),
        view: FLOOR_VIEW,
    },
    'floor-back-extension': {
        keys: buildRep(
            { ...prone(), arms: { hand: [2, 0, 11], from: 'head', elbowTo: 'out', palmTo: 'in' } },
            { bend: -36, nod: -8 },
        ),
        view: [70, 14],
    },
    'stability-ball-back-extension': {
        keys: buildRep(OVER_BALL, { lean: 58, bend: -6 }),
        view: 'side',
    },
};
