import type { Motions, Posture } from '@catalogue/figure/motion';
import { bandFromAnchor } from '@catalogue/figure/props/bands';
import { cableRope, PULLEY_CM } from '@catalogue/figure/props/cables';
import { backrestBehind, post, seatUnder } from '@catalogue/figure/props/furniture';
import { handLevers, roller, weightStack } from '@catalogue/figure/props/machines';
import { beam, block, disc, type Prop } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
import { shifted, WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { kneeling } from '@catalogue/motions/shared/floor';
import { seated } from '@catalogue/motions/shared/furnished';
import { hinged } from '@catalogue/motions/shared/standing';
import { alternate, LOWER_FIRST } from '@catalogue/motions/shared/tempo';
import { buildRep, type PoseOverrides } from '../common/timing';

const BESIDE_HEAD: Arm = {
    hand: [8, -2, 13],
    from: 'head',
    elbowTo: [0.6, -1, 0.1],
    grip: 'neutral',
};
const OVER_SHOULDERS: Arm = {
    hand: [11, 5, 13],
    from: 'chest',
    elbowTo: [0.6, -1, 0.1],
    grip: 'neutral',
};
const KNEELING: Posture = { ...kneeling(0.3), lean: 28, arms: BESIDE_HEAD };
const CURLED: PoseOverrides = { lean: 48, bend: 66, nod: 15 };
const PULLEY_AHEAD: Vec = [72, PULLEY_CM.high, 0];

const IN_MACHINE: Posture = {
    at: [0, 60, 0],
    lean: -8,
    arms: { hand: [12, 16, 22], from: 'chest', elbowTo: [1, -0.8, 0.1], grip: 'neutral' },
    legs: { hip: 86, knee: 88, out: 3, isPlumb: true },
};
const CRUNCH_MACHINE: Prop = [
    seatUnder(IN_MACHINE),
    backrestBehind(IN_MACHINE, 24),
    handLevers([-12, 80, 34]),
    roller([51, 21, 0]),
    beam([6, 21, 0], [51, 21, 0], 4),
    (body) => block(shifted(body.chest, [-14, -4, 0]), [6, 30, 30], 'pad'),
    weightStack([-52, 0, 0], (body) => body.chest.origin[0] + 8),
];

const ON_GHD: Posture = {
    at: [0, 108, 0],
    lean: 5,
    bend: 35,
    arms: { raise: 108 },
    legs: { ankle: [84.5, 104, 9] },
};
const GHD: Prop = [
    disc([14, 86, 0], WORLD.z, 13, 48, 'pad'),
    post([14, 76, 0], 60),
    post([95, 100, 0], 60),
    beam([14, 3, 0], [95, 3, 0]),
    block([94, 108, 0], [3, 36, 44]),
    roller([79, 114, 0]),
    roller([79, 94, 0]),
];

export const resistedCrunchMotions: Motions = {
    'cable-crunch': {
        keys: buildRep(KNEELING, CURLED),
        props: [cableRope(PULLEY_AHEAD)],
        view: 'side',
    },
    'cable-oblique-crunch': {
        keys: alternate(buildRep(KNEELING, { ...CURLED, twist: -38 })),
        props: [cableRope(PULLEY_AHEAD)],
        view: [66, 12],
    },
    'kneeling-band-crunch': {
        keys: buildRep(KNEELING, CURLED),
        props: [bandFromAnchor([85, 185, 0])],
        view: 'side',
    },
    'standing-cable-crunch': {
        keys: buildRep({ ...hinged(8), arms: OVER_SHOULDERS }, { lean: 16, bend: 62, nod: 15 }),
        props: [cableRope([-60, PULLEY_CM.high, 0])],
        view: 'side',
    },
    'seated-cable-crunch': {
        keys: buildRep({ ...seated(), arms: OVER_SHOULDERS }, { lean: 6, bend: 62, nod: 15 }),
        props: [cableRope([-80, 190, 0])],
        view: 'side',
    },
    'machine-crunch': {
        keys: buildRep(IN_MACHINE, { bend: 62, nod: 10 }),
        props: [CRUNCH_MACHINE],
    },
    'ghd-sit-up': {
        keys: buildRep(
            ON_GHD,
            { at: [2, 108, 0], lean: -95, bend: -18, arms: { raise: 160 } },
            LOWER_FIRST,
        ),
        props: [GHD],
        view: 'side',
    },
};
