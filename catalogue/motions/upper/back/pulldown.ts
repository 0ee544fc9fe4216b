import type { Motions, ViewAngles } from '@catalogue/figure/motion';
import { cableVHandle, PULLEY_CM } from '@catalogue/figure/props/cables';
import { post, seatUnder } from '@catalogue/figure/props/furniture';
import { roller } from '@catalogue/figure/props/machines';
import { beam } from '@catalogue/figure/props/shapes';
import type { Vec } from '@catalogue/figure/space/vector';
import { reachFromChest } from '../../shared/arms';
import { hinged } from '../../shared/standing';
import { buildMotion, type Position, type Rep } from '../kit/buildMotion';
import {
    createAnchoredBand,
    createCableBar,
    createCableRope,
    createDualCables,
    createNeutralCableBar,
    createSingleBand,
    createSingleCable,
} from '../kit/cables';
import { createLeverMachine } from '../kit/machines';
import { HALF_KNEELING, KNEELING, SEATED, STANDING } from '../kit/positions';
import { adjustRep, createJointRep, type Grip } from '../kit/reps';
import { reachOverhead } from '../shoulders/overheadPress';

export const PULLDOWN_PULLEY: Vec = [16, PULLEY_CM.high, 0];

export const PULLDOWN_SEAT: Position = {
    ...SEATED,
    lean: -6,
    legs: { foot: [42, 0, 17], turn: 8 },
    furniture: [
        seatUnder(SEATED),
        roller([30, 65, 0], 50),
        post([30, 65, 0], 12),
        beam([6, 2.5, 0], [78, 2.5, 0]),
    ],
};

const PULLDOWN_VIEW: ViewAngles = [126, 10];

/** Pulls a shared handle in front of the face to the upper chest. */
const createBarPulldown = (grip: Grip, handOut: number, startOut = handOut): Rep => ({
    start: reachOverhead(startOut, grip, 165),
    end: {
        ...reachFromChest([16, -2, handOut], [-0.2, -1, grip === 'overhand' ? 0.5 : 0.3], grip),
        shrug: -2,
    },
    endPose: { lean: -13, bend: -8, nod: -6 },
    view: grip === 'overhand' ? PULLDOWN_VIEW : [62, 10],
});

/** Pulls separate handles to beside the shoulders. */
const createHandlePulldown = (grip: Grip, startOut: number, endOut: number, raise = 165): Rep => ({
    start: reachOverhead(startOut, grip, raise),
    end: { ...reachFromChest([14, -3, endOut], [-0.2, -1, 0.25], grip), shrug: -2 },
    view: [112, 10],
});

const BEHIND_NECK_PULLDOWN: Rep = {
    start: reachOverhead(44, 'overhand', 182),
    end: reachFromChest([-10, 17, 44], [-0.1, -1, 0.6], 'overhand'),
    endPose: { nod: 20 },
    view: [138, 10],
};

const HALF_KNEELING_PULLDOWN: Rep = {
    ...createHandlePulldown('neutral', 18, 25, 150),
    view: [72, 10],
};

const HIP_HINGE = hinged(30, 22);
const STRAIGHT_ARM_PULLDOWN = createJointRep(
    { raise: 118, elbow: 10, handOut: 21, grip: 'overhand', isPlumb: true },
    { raise: -8 },
    [70, 10],
);
const FAR_PULLEY: Vec = [118, PULLEY_CM.high, 0];
const OVERHEAD_LEVERS = { leverCm: 70, mastX: 90 };

export const pulldownMotions: Motions = {
    'lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createBarPulldown('overhand', 34),
        createCableBar(PULLDOWN_PULLEY),
    ),
    'wide-grip-lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createBarPulldown('overhand', 46),
        createCableBar(PULLDOWN_PULLEY),
    ),
    'close-grip-lat-pulldown': buildMotion(PULLDOWN_SEAT, createBarPulldown('neutral', 7), {
        prop: cableVHandle(PULLDOWN_PULLEY),
    }),
    'underhand-lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createBarPulldown('underhand', 21),
        createCableBar(PULLDOWN_PULLEY),
    ),
    'neutral-grip-lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createBarPulldown('neutral', 25),
        createNeutralCableBar(PULLDOWN_PULLEY),
    ),
    'behind-the-neck-lat-pulldown': buildMotion(
        { ...PULLDOWN_SEAT, lean: 6 },
        BEHIND_NECK_PULLDOWN,
        createCableBar([0, PULLEY_CM.high, 0]),
    ),
    'rope-lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createBarPulldown('neutral', 23, 6),
        createCableRope([24, 222, 0]),
    ),
    'kneeling-dual-cable-pulldown': buildMotion(
        KNEELING,
        createJointRep(
            { raise: 146, plane: 82, rotate: 82, elbow: 6, grip: -60 },
            { raise: 22, elbow: 130 },
            [152, 10],
        ),
        createDualCables([8, PULLEY_CM.high, 84]),
    ),
    'machine-lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createHandlePulldown('overhand', 36, 36),
        createLeverMachine({ ...OVERHEAD_LEVERS, load: 'stack' }),
        { view: PULLDOWN_VIEW },
    ),
    'iso-lateral-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createHandlePulldown('underhand', 27, 27),
        createLeverMachine({ ...OVERHEAD_LEVERS, load: 'plates' }),
    ),
    'band-lat-pulldown': buildMotion(
        KNEELING,
        createHandlePulldown('overhand', 22, 33, 154),
        createAnchoredBand([62, 210, 0]),
    ),

    'one-arm-lat-pulldown': buildMotion(
        PULLDOWN_SEAT,
        createHandlePulldown('neutral', 12, 26),
        createSingleCable([16, PULLEY_CM.high, 6]),
    ),
    'half-kneeling-one-arm-lat-pulldown': buildMotion(
        HALF_KNEELING,
        HALF_KNEELING_PULLDOWN,
        createSingleCable([74, PULLEY_CM.high, 16]),
    ),
    'cross-body-lat-pulldown': buildMotion(
        SEATED,
        createHandlePulldown('neutral', -8, 25, 146),
        createSingleCable([72, PULLEY_CM.high, -48]),
        { view: [64, 10] },
    ),
    'one-arm-band-lat-pulldown': buildMotion(
        HALF_KNEELING,
        HALF_KNEELING_PULLDOWN,
        createSingleBand([82, 210, 16]),
    ),

    'straight-arm-pulldown': buildMotion(
        HIP_HINGE,
        STRAIGHT_ARM_PULLDOWN,
        createCableBar(FAR_PULLEY),
    ),
    'rope-straight-arm-pulldown': buildMotion(
        HIP_HINGE,
        adjustRep(STRAIGHT_ARM_PULLDOWN, { grip: 0, handOut: 7 }, { handOut: 21, raise: -14 }),
        createCableRope(FAR_PULLEY),
    ),
    'one-arm-straight-arm-pulldown': buildMotion(
        HIP_HINGE,
        adjustRep(STRAIGHT_ARM_PULLDOWN, {}, { handOut: 26, raise: -24 }),
        createSingleCable([118, PULLEY_CM.high, 20]),
    ),
    'cable-shoulder-adduction': buildMotion(
        STANDING,
        createJointRep({ raise: 104, plane: 85, elbow: 8 }, { raise: 8 }, 'front'),
        createSingleCable([5, PULLEY_CM.high, 112]),
    ),
    'band-straight-arm-pulldown': buildMotion(
        HIP_HINGE,
        adjustRep(STRAIGHT_ARM_PULLDOWN, {}, { handOut: 24, raise: -16 }),
        createAnchoredBand([122, 205, 0]),
    ),
};
