import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import { hoop, sphere, type Prop } from '@catalogue/figure/props/shapes';
import { sandbag } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, WORLD, yawed } from '@catalogue/figure/space/frame';
import { subtract, type Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { standing, TALL_CM } from '../../shared/standing';
import { poseSingleArm } from '../common/load';
import { createRoundTrip, createTurnKeys, passThrough, rotateKey, stopAt } from '../common/poses';
import { STEADYING_SHOULDER_LOAD } from './carry';

const FEET: LegPlant = { foot: [0, 0, 30], turn: 24 };
const SANDBAG_RADIUS_CM = 12;
const STONE_RADIUS_CM = 20;
const PICKUP_X = 26;
const PLATFORM_HEIGHT_CM = 100;

/** Wraps both arms around an object at `centre`. */
const holdObject = (pose: Posture, centre: Vec, radiusCm: number): Posture => {
    const planted = { legs: FEET, ...pose };
    const [x, y] = subtract(centre, bodyIn(planted).chest.origin);
    return {
        ...planted,
        loose: centre,
        arms: {
            hand: [x + 6, y - 0.5 * radiusCm, 19],
            from: 'shoulders',
            elbowTo: [-0.3, -0.3, 1],
            grip: 'neutral',
        },
    };
};

/** Floor, knees, lap and standing. */
const createLapKeys = (radiusCm: number): Key[] => [
    stopAt(
        holdObject(
            { at: [-29, 44 + radiusCm / 2, 0], lean: 64, bend: 12, nod: -25 },
            [PICKUP_X, radiusCm, 0],
            radiusCm,
        ),
        0.7,
        0.3,
    ),
    passThrough(
        holdObject(
            { at: [-24, 74, 0], lean: 52, bend: 12, nod: -20 },
            [12 + radiusCm, 48 + radiusCm / 2, 0],
            radiusCm,
        ),
        0.65,
    ),
    stopAt(
        holdObject(
            { at: [-25, 52, 0], lean: 22, bend: 10, nod: -12 },
            [radiusCm - 3, 57 + radiusCm, 0],
            radiusCm,
        ),
        0.55,
        0.3,
    ),
    passThrough(
        holdObject({ at: [2, TALL_CM, 0], lean: -10 }, [7 + radiusCm, 128, 0], radiusCm),
        0.7,
    ),
];

const createPlatformLift = (prop: Prop, radiusCm: number): Motion => ({
    keys: createRoundTrip([
        ...createLapKeys(radiusCm),
        stopAt(
            holdObject(
                { at: [10, TALL_CM, 0], lean: 18, legs: { ...FEET, heel: 18 } },
                [70, PLATFORM_HEIGHT_CM + radiusCm, 0],
                radiusCm,
            ),
            0.6,
            0.5,
        ),
    ]),
    props: [prop, box([86, PLATFORM_HEIGHT_CM, 0], 44, 70)],
    view: [104, 12],
    posterKey: 2,
});

/** `dial` turns the bag from across the body (0) to front-to-back (1). */
const TURNING_SANDBAG = sandbag(({ loose, dial }) => yawed(placed(WORLD, loose), 90 * dial));
const SANDBAG_LAP_KEYS = createLapKeys(SANDBAG_RADIUS_CM);
const UPRIGHT: Posture = { ...standing(), legs: FEET };
const SHOULDERED: Posture = {
    ...UPRIGHT,
    loose: [-2, 158, 22],
    dial: 1,
    ...poseSingleArm(STEADYING_SHOULDER_LOAD),
};

const createOverShoulderThrow = (): Motion => {
    const dropPosition: Vec = [-PICKUP_X, SANDBAG_RADIUS_CM, 0];
    const throwKeys = [
        ...SANDBAG_LAP_KEYS,
        passThrough({ ...SHOULDERED, lean: -10, loose: [-10, 162, 22] }, 0.28),
        passThrough({ ...UPRIGHT, loose: [-42, 132, 14], dial: 0.5 }, 0.25),
        stopAt({ ...UPRIGHT, loose: dropPosition }, 0.4, 0.2),
    ];
    const createTurn = (isReturning: boolean, loose: Vec) =>
        createTurnKeys(isReturning).map((key) => ({ ...key, loose }));
    return {
        keys: [
            ...throwKeys,
            ...createTurn(false, dropPosition),
            ...throwKeys.map((key) => rotateKey(key, 180)),
            ...createTurn(true, [PICKUP_X, SANDBAG_RADIUS_CM, 0]),
        ],
        props: [TURNING_SANDBAG],
        view: [70, 10],
        posterKey: 4,
    };
};

const TIRE_RADIUS_CM = 48;
const TREAD_RADIUS_CM = 17;
const TIRE_PIVOT_X = 141;
const FLIP_TRAVEL: Vec = [2 * TIRE_RADIUS_CM, 0, 0];

/** At the far edge of the tire, which stays on the floor, after a rotation of `degrees`. */
const getTireFrame = (degrees: number, pivotX = TIRE_PIVOT_X) =>
    pitched(placed(WORLD, [pivotX, TREAD_RADIUS_CM, 0]), -degrees);

const TIRE: Prop = ({ dial, phase }) => {
    const frame = getTireFrame(dial, TIRE_PIVOT_X - FLIP_TRAVEL[0] * phase);
    return hoop(
        pointIn(frame, [-TIRE_RADIUS_CM, 0, 0]),
        frame.y,
        TIRE_RADIUS_CM,
        TREAD_RADIUS_CM,
        'iron',
    );
};

const gripTire = (degrees: number): Partial<Posture> => ({
    dial: degrees,
    arms: {
        hand: pointIn(getTireFrame(degrees), [-108, -9, 20]),
        palmTo: 'forward',
        elbowTo: [-0.4, -1, 0.4],
    },
});
const plantFootAt = (x: number, heel = 0): LegPlant => ({ foot: [x, 0, 24], turn: 14, heel });

const TIRE_SETUP: Posture = {
    at: [-34, 44, 0],
    lean: 62,
    nod: -30,
    legs: plantFootAt(-20, 10),
    ...gripTire(0),
};

const TIRE_FLIP: Motion = {
    keys: [
        // A flat tire is identical at 180° and 0°, so `dial` resets between two video frames.
        stopAt(TIRE_SETUP, 0.001, 0.3),
        passThrough(
            { at: [-10, 80, 0], lean: 42, nod: -20, legs: plantFootAt(-20, 28), ...gripTire(28) },
            0.8,
        ),
        passThrough(
            {
                at: [20, 84, 0],
                lean: 20,
                leftLeg: plantFootAt(-20, 45),
                rightLeg: plantFootAt(42),
                ...gripTire(56),
            },
            0.5,
        ),
        passThrough(
            {
                at: [56, 85, 0],
                lean: 24,
                leftLeg: plantFootAt(76),
                rightLeg: plantFootAt(42, 25),
                ...gripTire(90),
            },
            0.55,
        ),
        stopAt({ at: [72, 91, 0], lean: 6, legs: plantFootAt(76), dial: 180 }, 0.65, 0.2),
        stopAt({ ...movePose(TIRE_SETUP, FLIP_TRAVEL), dial: 180 }, 0.9),
    ],
    props: [TIRE],
    travel: FLIP_TRAVEL,
    view: [112, 14],
    posterKey: 1,
};

export const oddObjectMotions: Motions = {
    'sandbag-to-shoulder': {
        keys: createRoundTrip([...SANDBAG_LAP_KEYS, stopAt(SHOULDERED, 0.45, 0.6)]),
        props: [TURNING_SANDBAG],
        posterKey: 4,
    },
    'sandbag-over-shoulder': createOverShoulderThrow(),
    'sandbag-load': createPlatformLift(TURNING_SANDBAG, SANDBAG_RADIUS_CM),
    'atlas-stone-lift': createPlatformLift(
        ({ loose }) => sphere(loose, STONE_RADIUS_CM, 'iron'),
        STONE_RADIUS_CM,
    ),
    'tire-flip': TIRE_FLIP,
};
