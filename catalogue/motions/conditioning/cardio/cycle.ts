import { range } from 'es-toolkit';
import type { Motions, Posture } from '@catalogue/figure/motion';
import { bike, BIKE, bikeHandlebar, monitor, pedalAt } from '@catalogue/figure/props/cardio';
import { backrestBehind, post, seatUnder } from '@catalogue/figure/props/furniture';
import { handles } from '@catalogue/figure/props/machines';
import {
    beam,
    block,
    bothSides,
    disc,
    hoop,
    rod,
    tube,
    type Prop,
} from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { SIDES, type Arm, type Leg } from '@catalogue/figure/rig/pose';
import { placed, pointIn, WORLD } from '@catalogue/figure/space/frame';
import { add, cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { cycle } from '@catalogue/motions/shared/tempo';
import { addTravel } from '../common/locomotion';
import { drawHelmet } from '../common/props';
import type { PoseOverrides } from '../common/timing';

const CRANK_CENTRE: Vec = [0, 30, 0];
const RECUMBENT_OFFSET: Vec = [52, 12, 0];

const buildPedalling = (durationS: number, createUpperBody: (degrees: number) => PoseOverrides) =>
    cycle(durationS, (phase) => ({
        at: BIKE.hips,
        rightLeg: { foot: pedalAt(360 * phase), heel: 12, slides: true },
        leftLeg: { foot: pedalAt(360 * phase + 180), heel: 12, slides: true },
        ...createUpperBody(360 * phase),
    }));

const leanToHandlebar = (lean: number, hand: Vec): PoseOverrides => ({
    lean,
    bend: 10,
    nod: -0.6 * lean,
    arms: { hand, grip: 'overhand' },
});

const drawCranks = (centre: Vec): Prop => [
    disc(centre, WORLD.z, 9, 8, 'iron'),
    (body) =>
        SIDES.map((side) => {
            const [x, y, z] = pointIn(body[side].sole, [6, -1, 0]);
            return [
                tube([add(centre, [0, 0, z / 2]), [x, y, z / 2]], 1.4),
                block(placed(body[side].sole, [x, y, z]), [9, 2, 12], 'iron'),
            ];
        }),
];

const drawSpokedWheel = (hub: Vec, spokeRadius: number): Prop => [
    hoop(hub, WORLD.z, 32, 2, 'iron'),
    ({ phase }) =>
        range(0, 360, 45).map((degrees) =>
            rod(
                hub,
                add(hub, [
                    31 * sinDeg(degrees + 360 * phase),
                    31 * cosDeg(degrees + 360 * phase),
                    0,
                ]),
                spokeRadius,
            ),
        ),
];

const REAR_HUB: Vec = [-43, 34, 0];
const FRONT_HUB: Vec = [64, 34, 0];
const BICYCLE: Prop = [
    drawSpokedWheel(REAR_HUB, 0.3),
    drawSpokedWheel(FRONT_HUB, 0.3),
    drawCranks(CRANK_CENTRE),
    tube(
        [[-16, 78, 0], REAR_HUB, CRANK_CENTRE, [46, 80, 0], [44, 86, 0], [-16, 78, 0]],
        1.8,
        'band',
    ),
    tube([CRANK_CENTRE, [-19, 87, 0]], 1.8, 'band'),
    tube([FRONT_HUB, [41, 98, 0], [50, 102, 0]], 1.6),
    disc([50, 102, 0], WORLD.z, 1.5, 52, 'steel'),
    block([-19, 88, 0], [26, 5, 14], 'pad'),
];

const pushRecumbentPedal = (degrees: number): Leg => ({
    foot: add(pedalAt(degrees), add(RECUMBENT_OFFSET, [3, -6, 0])),
    slope: 62,
    slides: true,
});
const RECLINED: Posture = {
    at: [-20, 54, 0],
    lean: -22,
    nod: 16,
    arms: { hand: [-4, 52, 29], grip: 'neutral' },
};
const RECUMBENT_BIKE: Prop = [
    seatUnder(RECLINED),
    backrestBehind(RECLINED, 62),
    drawCranks(add(CRANK_CENTRE, RECUMBENT_OFFSET)),
    beam([-40, 3, 0], [85, 3, 0], 6),
    disc([62, 30, 0], WORLD.z, 26, 7),
    post([84, 98, 0]),
    monitor([80, 104, 0]),
    bothSides((sign) =>
        tube(
            [
                [-14, 38, sign * 14],
                [-14, 50, sign * 29],
                [6, 54, sign * 29],
            ],
            1.6,
        ),
    ),
];

const gripAirBikeHandle = (degrees: number): Arm => ({
    hand: [36 - 15 * sinDeg(degrees), 128, 27],
    grip: 'neutral',
});

export const cycleMotions: Motions = {
    'stationary-bike': {
        keys: buildPedalling(0.9, () => leanToHandlebar(18, BIKE.hand)),
        props: [bike, bikeHandlebar],
        view: [68, 10],
    },
    'spin-bike': {
        keys: buildPedalling(0.66, () => leanToHandlebar(44, [66, 111, 20])),
        props: [
            bike,
            bikeHandlebar,
            bothSides((sign) =>
                tube(
                    [
                        [48, 108, sign * 20],
                        [64, 110, sign * 20],
                        [74, 118, sign * 20],
                    ],
                    1.6,
                ),
            ),
        ],
        view: [68, 10],
    },
    'air-bike': {
        keys: buildPedalling(0.9, (degrees) => ({
            lean: 14,
            twist: 8 * sinDeg(degrees),
            rightArm: gripAirBikeHandle(degrees),
            leftArm: gripAirBikeHandle(degrees + 180),
        })),
        props: [
            bike,
            bothSides((sign) => drawSpokedWheel([54, 35, sign * 9], 1.2)),
            post([46, 70, 0], 20),
            rod([46, 68, -27], [46, 68, 27]),
            handles(),
            (body) =>
                SIDES.map((side) => tube([forSide([46, 68, 27], side), body[side].hand], 1.7)),
        ],
        view: [68, 10],
    },
    'recumbent-bike': {
        keys: buildPedalling(1, (degrees) => ({
            ...RECLINED,
            rightLeg: pushRecumbentPedal(degrees),
            leftLeg: pushRecumbentPedal(degrees + 180),
        })),
        props: [RECUMBENT_BIKE],
        view: [72, 10],
    },
    cycling: {
        ...addTravel(
            buildPedalling(0.8, () => leanToHandlebar(34, [50, 102, 20])),
            210,
        ),
        props: [BICYCLE, drawHelmet],
        view: [68, 10],
    },
};
