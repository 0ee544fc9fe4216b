import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import { sphere, type Prop } from '@catalogue/figure/props/shapes';
import { sandbag } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { placed, WORLD, yawed } from '@catalogue/figure/space/frame';
import { subtract, type Vec } from '@catalogue/figure/space/vector';
import { standing, TALL_CM } from '../../shared/standing';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { poseSingleArm } from '../common/load';
import { createRoundTrip, createTurnKeys, rotateKey } from '../common/poses';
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
    stopAtPose(
        holdObject(
            { at: [-29, 44 + radiusCm / 2, 0], lean: 64, bend: 12, nod: -25 },
            [PICKUP_X, radiusCm, 0],
            radiusCm,
        ),
        0.7,
        0.3,
    ),
    passThroughPose(
        holdObject(
            { at: [-24, 74, 0], lean: 52, bend: 12, nod: -20 },
            [12 + radiusCm, 48 + radiusCm / 2, 0],
            radiusCm,
        ),
        0.65,
    ),
    stopAtPose(
        holdObject(
            { at: [-25, 52, 0], lean: 22, bend: 10, nod: -12 },
            [radiusCm - 3, 57 + radiusCm, 0],
            radiusCm,
        ),
        0.55,
        0.3,
    ),
    passThroughPose(
        holdObject({ at: [2, TALL_CM, 0], lean: -10 }, [7 + radiusCm, 128, 0], radiusCm),
        0.7,
    ),
];

const createPlatformLift = (prop: Prop, radiusCm: number): Motion => ({
    keys: createRoundTrip([
        ...createLapKeys(radiusCm),
        stopAtPose(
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

const HEAVING: Posture = {
    ...holdObject({ ...UPRIGHT, lean: -8 }, [30, 156, 0], SANDBAG_RADIUS_CM),
    loose: [28, 156, 18],
    dial: 0.85,
};

const createOverShoulderThrow = (): Motion => {
    const dropPosition: Vec = [-PICKUP_X, SANDBAG_RADIUS_CM, 0];
    const throwKeys = [
        ...SANDBAG_LAP_KEYS,
        passThroughPose(HEAVING, 0.22),
        passThroughPose({ ...SHOULDERED, lean: -10, loose: [-10, 162, 22] }, 0.22),
        passThroughPose({ ...UPRIGHT, loose: [-52, 140, 20], dial: 0.8 }, 0.25),
        stopAtPose({ ...UPRIGHT, loose: dropPosition }, 0.4, 0.2),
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
        posterKey: 5,
    };
};

export const oddObjectMotions: Motions = {
    'sandbag-to-shoulder': {
        keys: createRoundTrip([
            ...SANDBAG_LAP_KEYS,
            passThroughPose(HEAVING, 0.28),
            stopAtPose(SHOULDERED, 0.35, 0.6),
        ]),
        props: [TURNING_SANDBAG],
        posterKey: 5,
    },
    'sandbag-over-shoulder': createOverShoulderThrow(),
    'sandbag-load': createPlatformLift(TURNING_SANDBAG, SANDBAG_RADIUS_CM),
    'atlas-stone-lift': createPlatformLift(
        ({ loose }) => sphere(loose, STONE_RADIUS_CM, 'iron'),
        STONE_RADIUS_CM,
    ),
};
