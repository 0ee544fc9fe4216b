import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bandLoop } from '@catalogue/figure/props/bands';
import { backrestBehind, seatUnder } from '@catalogue/figure/props/furniture';
import { bonePads, handles, solePlates } from '@catalogue/figure/props/machines';
import { tube, type Prop } from '@catalogue/figure/props/shapes';
import { SIDES } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { seated } from '../../shared/furnished';
import { rep } from '../../shared/tempo';
import { drawDialStack } from '../common/apparatus';
import { addProps, createMotion } from '../common/load';
import { HANDS_AT_HIPS } from '../common/loads';

const MACHINE_SEAT: Posture = {
    at: [0, 62, 0],
    lean: -12,
    arms: { hand: [2, 56, 29], grip: 'neutral' },
};

const poseKneesApart = (out: number, overrides?: Partial<Posture>): Posture => ({
    ...MACHINE_SEAT,
    legs: { hip: 88, knee: 84, out, isPlumb: true },
    ...overrides,
});

const LEG_LEVERS: Prop = (body) =>
    SIDES.map((side) =>
        tube(
            [
                [10, 44, 0],
                pointIn(body[side].shin, [-11, -12, 0]),
                pointIn(body[side].sole, [-14, -2, 0]),
            ],
            2.2,
            'frame',
        ),
    );

/** `padOutCm` is positive for pads outside the knees and negative for pads inside them. */
const createMachineRep = (start: Posture, end: Posture, padOutCm: number): Motion => ({
    keys: rep(start, { ...end, dial: 26 }),
    props: [
        seatUnder(MACHINE_SEAT),
        backrestBehind(MACHINE_SEAT, 70),
        handles(),
        bonePads('thigh', [-2, -38, padOutCm], [20, 22, 5]),
        solePlates(),
        LEG_LEVERS,
        drawDialStack([-20, 0, -66]),
    ],
    view: [26, 18],
});

const poseOnBench = (kneeOut: number): Posture => ({
    ...seated(),
    legs: { foot: [46, 0, 17], turn: 12, kneeTo: [1, 1, kneeOut] },
});

export const seatedHipMotions: Motions = {
    'machine-hip-abduction': createMachineRep(poseKneesApart(1), poseKneesApart(38), 9),
    'forward-leaning-machine-hip-abduction': {
        ...createMachineRep(
            poseKneesApart(1, { lean: 36, nod: -18 }),
            poseKneesApart(38, { lean: 36, nod: -18 }),
            9,
        ),
        view: [42, 16],
    },
    'machine-hip-adduction': createMachineRep(poseKneesApart(40), poseKneesApart(3), -8),
    'seated-band-hip-abduction': createMotion(
        addProps(HANDS_AT_HIPS, bandLoop('knees')),
        rep(poseOnBench(-0.1), poseOnBench(0.9)),
        { view: [24, 16] },
    ),
};
