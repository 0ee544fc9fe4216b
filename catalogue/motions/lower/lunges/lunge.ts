import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import { sliders } from '@catalogue/figure/props/gear';
import { kettlebell } from '@catalogue/figure/props/weights';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { placed, WORLD, yawed } from '@catalogue/figure/space/frame';
import { between } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { armsHanging } from '../../shared/arms';
import { splitStance, standing, TALL_CM } from '../../shared/standing';
import { alternate, mirror } from '../../shared/tempo';
import { addProps, createMotion, type Load } from '../common/load';
import {
    BAR_IN_ELBOWS,
    BAR_ON_BACK,
    BAR_OVERHEAD,
    BAR_RACKED,
    DUMBBELL_GOBLET,
    DUMBBELL_OVERHEAD,
    DUMBBELLS,
    HANDS_AT_HIPS,
    HANDS_CLASPED,
    holdLandmineAtChest,
    holdSmithBarOnBack,
    KETTLEBELL_GOBLET,
    KETTLEBELLS,
    KETTLEBELLS_RACKED,
    MEDICINE_BALL,
    ONE_DUMBBELL,
    ONE_DUMBBELL_RACKED,
    PLATE_OVERHEAD,
    SANDBAG_ON_BACK,
    STRAPS,
} from '../common/loads';
import { createRoundTrip, liftFoot, translateKeys } from '../common/poses';

const STRIDE_CM = 96;
const FLAT: LegPlant = { foot: [0, 0, 11] };
const AT_FRONT: Posture = { ...standing(), legs: FLAT };
const AT_BACK = movePose(AT_FRONT, [-STRIDE_CM, 0, 0]);
const STRIDING = splitStance(0.15);
const BOTTOM = splitStance(1);
const LEANING: Posture = { ...BOTTOM, at: [-38, 51, 0], lean: 12 };
const STAGING = { view: [68, 10] } as const;

const STEP_BACK = createRoundTrip(
    [AT_FRONT, { ...STRIDING, at: [-30, 82, 0], lean: 9 }, LEANING],
    1.3,
    1.1,
);
const STEP_FORWARD = createRoundTrip([AT_BACK, STRIDING, BOTTOM], 1.3, 1);

const createReverseLunge = (load: Load) => createMotion(load, alternate(STEP_BACK), STAGING);
const createForwardLunge = (load: Load) => createMotion(load, alternate(STEP_FORWARD), STAGING);

const createLungeWithAction = (load: Load, action: Partial<Posture>) =>
    createMotion(
        load,
        alternate(
            createRoundTrip(
                [AT_BACK, STRIDING, { ...BOTTOM, flows: false }, { ...BOTTOM, ...action }],
                1.9,
                1.8,
            ),
        ),
        { posterKey: 3 },
    );

const createMidStepKey = (key: Partial<Key> = {}): Key => ({
    at: [-3, 92, 0],
    rightLeg: FLAT,
    leftLeg: liftFoot([-8, 12, 11]),
    moveS: 0.45,
    flows: true,
    ...key,
});

const createWalkingLunge = (load: Load) => {
    const step: Key[] = [
        { ...STRIDING, moveS: 0.5, flows: true },
        { ...BOTTOM, moveS: 0.6, holdS: 0.1 },
        { ...splitStance(0.4), at: [-28, 76, 0], lean: 11, moveS: 0.55, flows: true },
        createMidStepKey(),
    ];
    return createMotion(load, [...step, ...translateKeys(step.map(mirror), [STRIDE_CM, 0, 0])], {
        ...STAGING,
        travel: [2 * STRIDE_CM, 0, 0],
    });
};

const createDipKeys = (transform: (pose: Posture) => Key): Key[] => [
    createMidStepKey(),
    { ...transform(STRIDING), moveS: 0.45, flows: true },
    { ...transform(BOTTOM), moveS: 0.6 },
    { ...transform(STRIDING), moveS: 0.5, flows: true },
];

/** `dial` is 0 with the bell in the left hand and 1 with it in the right. */
const createPassThroughLunge = () => {
    const handoverKey: Key = {
        ...BOTTOM,
        lean: 38,
        bend: 14,
        leftArm: { hand: [-20, 31, -9] },
        rightArm: { hand: [-20, 31, 13], elbowTo: 'out' },
    };
    const side = createRoundTrip([AT_BACK, STRIDING, handoverKey], 1.4, 1.2).map((key, index) => ({
        ...key,
        dial: [0, 0, 0.5, 1][index] ?? 0,
    }));
    const bell = kettlebell('hanging', ({ left, right, dial }) =>
        yawed(placed(WORLD, between(left.hand, right.hand, Math.round(dial))), 90),
    );
    return createMotion({ ...KETTLEBELLS, prop: bell }, [
        ...side,
        ...side.map((key) => ({ ...mirror(key), dial: 1 - key.dial })),
    ]);
};

const STEP_CM = 14;
const raiseFrontFoot = (pose: Posture): Posture => ({
    ...pose,
    lean: 16,
    rightLeg: { foot: [0, STEP_CM, 11] },
});
const slideRearFoot = (pose: Posture, x: number, heel: number): Posture => ({
    ...pose,
    leftLeg: { foot: [x, 0, 11], heel, slides: true },
});

const createCurtsyLunge = (load: Load) => {
    const poseCrossed = (y: number, heel: number): Posture => ({
        at: [-24, y, 9],
        lean: 16,
        rightLeg: FLAT,
        leftLeg: { foot: [-62, 0, -42], heel, turn: 22 },
    });
    return createMotion(
        load,
        alternate(createRoundTrip([AT_FRONT, poseCrossed(80, 48), poseCrossed(54, 70)], 1.3, 1.1)),
        { view: [24, 12] },
    );
};

export const lungeMotions: Motions = {
    'reverse-lunge': createReverseLunge(HANDS_AT_HIPS),
    'dumbbell-reverse-lunge': createReverseLunge(DUMBBELLS),
    'barbell-reverse-lunge': createReverseLunge(BAR_ON_BACK),
    'goblet-reverse-lunge': createReverseLunge(KETTLEBELL_GOBLET),
    'kettlebell-front-rack-reverse-lunge': createReverseLunge(KETTLEBELLS_RACKED),
    'barbell-front-rack-reverse-lunge': createReverseLunge(BAR_RACKED),
    'zercher-reverse-lunge': createReverseLunge(BAR_IN_ELBOWS),
    'smith-machine-reverse-lunge': createReverseLunge(holdSmithBarOnBack(-29)),
    'deficit-reverse-lunge': createMotion(
        addProps(DUMBBELLS, box([2, STEP_CM, 0], 38, 70)),
        alternate(
            createRoundTrip(
                [
                    movePose(AT_FRONT, [0, STEP_CM, 0]),
                    raiseFrontFoot(splitStance(0)),
                    raiseFrontFoot(LEANING),
                ],
                1.4,
                1.1,
            ),
        ),
        STAGING,
    ),
    'landmine-reverse-lunge': createReverseLunge(holdLandmineAtChest(170)),
    'sandbag-reverse-lunge': createReverseLunge(SANDBAG_ON_BACK),
    'suspension-reverse-lunge': createReverseLunge(STRAPS),
    'one-arm-overhead-reverse-lunge': createMotion(
        DUMBBELL_OVERHEAD,
        STEP_BACK.map(mirror),
        STAGING,
    ),
    'slider-reverse-lunge': createMotion(
        addProps(HANDS_AT_HIPS, sliders('feet', 'left')),
        createRoundTrip(
            [slideRearFoot(AT_FRONT, -10, 25), slideRearFoot(LEANING, -STRIDE_CM, 76)],
            1.5,
            1.1,
        ),
        STAGING,
    ),
    'reverse-lunge-to-knee-drive': createMotion(
        HANDS_AT_HIPS,
        createRoundTrip(
            [
                { at: [-3, TALL_CM, 3], rightLeg: FLAT, leftLeg: liftFoot([32, 40, 10]) },
                createMidStepKey({
                    at: [-12, 89, 2],
                    lean: 8,
                    leftLeg: liftFoot([-30, 16, 11], 50),
                    moveS: 0.35,
                }),
                STRIDING,
                LEANING,
            ],
            1.3,
            1,
        ),
        STAGING,
    ),
    'forward-lunge': createForwardLunge(HANDS_AT_HIPS),
    'dumbbell-lunge': createForwardLunge(DUMBBELLS),
    'barbell-lunge': createForwardLunge(BAR_ON_BACK),
    'goblet-lunge': createForwardLunge(DUMBBELL_GOBLET),
    'kettlebell-lunge': createForwardLunge(KETTLEBELLS),
    'barbell-front-rack-lunge': createForwardLunge(BAR_RACKED),
    'plate-overhead-lunge': createForwardLunge(PLATE_OVERHEAD),
    'lunge-with-twist': createLungeWithAction(HANDS_CLASPED, { twist: 55, look: 15 }),
    'medicine-ball-lunge-with-twist': createLungeWithAction(MEDICINE_BALL, { twist: 55, look: 15 }),
    'dumbbell-lunge-with-biceps-curl': createLungeWithAction(DUMBBELLS, {
        arms: { ...armsHanging(24, 'underhand', 10), elbow: 135 },
    }),
    'kettlebell-lunge-pass-through': createPassThroughLunge(),
    'pendulum-lunge': createMotion(
        HANDS_AT_HIPS,
        [
            ...createDipKeys((pose) => movePose(mirror(pose), [STRIDE_CM, 0, 0])),
            ...createDipKeys((pose) => pose),
        ],
        STAGING,
    ),
    'walking-lunge': createWalkingLunge(HANDS_AT_HIPS),
    'dumbbell-walking-lunge': createWalkingLunge(DUMBBELLS),
    'barbell-walking-lunge': createWalkingLunge(BAR_ON_BACK),
    'sandbag-walking-lunge': createWalkingLunge(SANDBAG_ON_BACK),
    'goblet-walking-lunge': createWalkingLunge(KETTLEBELL_GOBLET),
    'barbell-front-rack-walking-lunge': createWalkingLunge(BAR_RACKED),
    'kettlebell-front-rack-walking-lunge': createWalkingLunge(KETTLEBELLS_RACKED),
    'one-arm-front-rack-walking-lunge': createWalkingLunge(ONE_DUMBBELL_RACKED),
    'suitcase-walking-lunge': createWalkingLunge(ONE_DUMBBELL),
    'plate-overhead-walking-lunge': createWalkingLunge(PLATE_OVERHEAD),
    'barbell-overhead-walking-lunge': createWalkingLunge(BAR_OVERHEAD),
    'one-arm-overhead-walking-lunge': createWalkingLunge(DUMBBELL_OVERHEAD),
    'curtsy-lunge': createCurtsyLunge(HANDS_CLASPED),
    'dumbbell-curtsy-lunge': createCurtsyLunge(DUMBBELLS),
    'goblet-curtsy-lunge': createCurtsyLunge(KETTLEBELL_GOBLET),
    'barbell-curtsy-lunge': { ...createCurtsyLunge(BAR_ON_BACK), view: [24, 12] },
};
