import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { band, bandAnchor } from '@catalogue/figure/props/bands';
import { wall } from '@catalogue/figure/props/furniture';
import { onBone } from '@catalogue/figure/props/machines';
import { disc, sidesOf, sphere, type Prop } from '@catalogue/figure/props/shapes';
import { plate, stick } from '@catalogue/figure/props/weights';
import { placed, WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { squatting, STANCES, standing, TALL_CM } from '../../shared/standing';
import { alternate, hold, LOWER_FIRST, rep } from '../../shared/tempo';
import { drawChair } from '../common/apparatus';
import { addProps, createLoad, createMotion } from '../common/load';
import {
    ARMS_FORWARD,
    BAND_AT_KNEES,
    BAR_OVERHEAD,
    HANDS_AT_HEAD,
    HANDS_CLASPED,
    REACHING,
    STRAPS,
} from '../common/loads';
import { createBoxSquat, createHeelsElevatedSquat, createSquat } from './squat';

const createSquatWithFinish = (finish: Posture): Key[] => [
    { ...standing('shoulder'), moveS: 0.55 },
    { ...squatting(), moveS: 1.1 },
    { ...standing('shoulder'), moveS: 0.8 },
    { ...finish, moveS: 0.5, holdS: 0.2 },
];

const HINDU_SQUAT: Motion = {
    keys: [
        { ...standing(), arms: REACHING, moveS: 0.8 },
        { ...standing(), arms: { raise: -35, elbow: 80, isPlumb: true }, moveS: 0.45, flows: true },
        {
            at: [-4, 38, 0],
            lean: 10,
            legs: { ...STANCES.hip, heel: 42 },
            arms: { raise: -12, out: 12, isPlumb: true },
            moveS: 0.85,
        },
    ],
    view: [66, 10],
};

const poseSideStep = (pose: Posture) =>
    movePose({ ...pose, legs: { foot: [0, 0, 25], turn: 12 } }, [0, 0, 17]);

const DOME: Prop = [
    disc([0, 2, 0], [0, 1, 0], 33, 4, 'iron'),
    [
        [31, 7],
        [28, 12],
        [23, 16],
    ].map(([radius = 0, y = 0]) => disc([0, y, 0], [0, 1, 0], radius, 6, 'rubber')),
];

const AGAINST_WALL: Posture = { at: [-47, 51, 0], legs: STANCES.hip, furniture: wall(-59) };
const ARMS_ON_WALL = createLoad({ arms: { raise: -6, out: 12 } });

const createWallSit = (load = ARMS_ON_WALL) => createMotion(load, hold(AGAINST_WALL));

const SPANISH_ANCHOR: Vec = [85, 44, 0];
const BAND_BEHIND_KNEES = [
    bandAnchor(SPANISH_ANCHOR),
    sidesOf('both').map((side) =>
        band(
            SPANISH_ANCHOR,
            onBone('shin', [-4, -6, 6], side),
            onBone('shin', [-8, -6, 0], side),
            onBone('shin', [-4, -6, -6], side),
            SPANISH_ANCHOR,
        ),
    ),
];

export const bodyweightSquatMotions: Motions = {
    'bodyweight-squat': createSquat(ARMS_FORWARD),
    'prisoner-squat': createSquat(HANDS_AT_HEAD),
    'bodyweight-sumo-squat': createSquat(HANDS_CLASPED, { stance: 'wide', depth: 0.9 }),
    'narrow-squat': createSquat(ARMS_FORWARD, { stance: 'together', depth: 0.9 }),
    'half-squat': createSquat(ARMS_FORWARD, { depth: 0.5 }),
    'pulse-squat': createMotion(
        HANDS_CLASPED,
        [0.72, 0.92].map((depth) => ({ ...squatting(depth), moveS: 0.4 })),
    ),
    'hindu-squat': HINDU_SQUAT,
    'squat-to-calf-raise': createMotion(
        HANDS_CLASPED,
        createSquatWithFinish({ at: [4, TALL_CM, 0], legs: { ...STANCES.shoulder, heel: 40 } }),
    ),
    'squat-with-side-leg-raise': createMotion(
        HANDS_CLASPED,
        alternate(
            createSquatWithFinish({
                ...standing('shoulder'),
                at: [-2, TALL_CM, -12],
                tilt: -8,
                rightLeg: { hip: 0, out: 36 },
            }),
        ),
        { view: 'front' },
    ),
    'side-step-squat': createMotion(
        HANDS_CLASPED,
        alternate(
            rep(
                { ...standing(), legs: { foot: [0, 0, 8], turn: 12 } },
                poseSideStep(squatting(0.9)),
                { ...LOWER_FIRST, via: poseSideStep(squatting(0.15)) },
            ),
        ),
        { view: 'front' },
    ),
    'chair-squat': createBoxSquat(ARMS_FORWARD, drawChair(-46)),
    'heels-elevated-squat': createHeelsElevatedSquat(ARMS_FORWARD),
    'dowel-overhead-squat': createSquat({ ...BAR_OVERHEAD, prop: stick() }),
    'mini-band-squat': { ...createSquat(BAND_AT_KNEES), view: [30, 12] },
    'bosu-squat': createSquat(addProps(ARMS_FORWARD, DOME), {
        stance: 'hip',
        depth: 0.85,
        raisedCm: 19,
    }),
    'suspension-squat': createSquat(STRAPS, {
        top: { at: [-8, TALL_CM, 0], lean: -4 },
        bottom: { at: [-32, 43, 0] },
    }),
    'stability-ball-wall-squat': {
        ...createSquat(
            addProps(HANDS_CLASPED, wall(-95), ({ hips }) =>
                sphere([-68, 58 + hips.origin[1] / 2, 0], 27),
            ),
            {
                top: { at: [-31, TALL_CM, 0] },
                bottom: { at: [-33, 49, 0], lean: 4, nod: 0 },
            },
        ),
        view: 'side',
    },
    'wall-sit': createMotion(
        ARMS_ON_WALL,
        hold(AGAINST_WALL, { ...AGAINST_WALL, at: [-47, 78, 0] }),
    ),
    'weighted-wall-sit': createWallSit(
        createLoad(
            { arms: { hand: [-19, 63, 17], grip: 'neutral' } },
            plate(() => placed(WORLD, [-19, 61, 0]), 'y'),
        ),
    ),
    'single-leg-wall-sit': createMotion(
        ARMS_ON_WALL,
        hold(
            { ...AGAINST_WALL, leftLeg: { hip: 90, knee: 3 } },
            { ...AGAINST_WALL, leftLeg: { hip: 94, knee: 90 } },
        ),
    ),
    'wall-sit-march': createMotion(
        ARMS_ON_WALL,
        alternate(
            rep(
                AGAINST_WALL,
                { ...AGAINST_WALL, rightLeg: { hip: 116, knee: 105 } },
                { outS: 0.6, backS: 0.6 },
            ),
        ),
    ),
    'wall-sit-with-ball-squeeze': {
        ...createWallSit(addProps(ARMS_ON_WALL, sphere([-8, 52, 0], 10))),
        view: 'frontQuarter',
    },
    'squat-hold': createMotion(ARMS_FORWARD, hold(squatting(0.86), standing('shoulder'))),
    'horse-stance': createMotion(
        HANDS_CLASPED,
        hold(squatting(0.8, 'wide', 10), standing('wide')),
        { view: 'front' },
    ),
    'spanish-squat': {
        ...createSquat(addProps(ARMS_FORWARD, BAND_BEHIND_KNEES), {
            stance: 'hip',
            pauseS: 0.6,
            top: { at: [-10, TALL_CM, 0] },
            bottom: { at: [-46, 54, 0], lean: 10, nod: 0 },
        }),
        view: 'side',
    },
};
