import type { Motions } from '@catalogue/figure/motion';
import { cableHandles, PULLEY_CM } from '@catalogue/figure/props/cables';
import { handLevers } from '@catalogue/figure/props/machines';
import { inHands, offset } from '@catalogue/figure/props/mounts';
import { beam, bothSides, disc, tube, type Prop } from '@catalogue/figure/props/shapes';
import { landmine } from '@catalogue/figure/props/stations';
import {
    barbell,
    kettlebell,
    loadedSleeve,
    PLATE_RADIUS_CM,
    sandbag,
} from '@catalogue/figure/props/weights';
import { placed, WORLD, yawed } from '@catalogue/figure/space/frame';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { drawBandsFromAbove, drawBandsToFloor, drawChains } from '../../shared/barResistance';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { drawBlocks, drawSafetyPins } from '../common/apparatus';
import {
    AT_SIDES,
    BETWEEN_LEGS,
    CLEAN_GRIP,
    KNEE_HEIGHT_CM,
    poseKneePull,
    posePull,
    poseStandingHang,
    SANDBAG_GRIP,
    SNATCH_GRIP,
    SUMO_GRIP,
} from '../common/hang';
import { addProps, createLoad, createMotion, createSmithLoad, type Load } from '../common/load';
import {
    BAND_IN_HANDS,
    BARBELL,
    DUMBBELLS,
    holdInRightHand,
    KETTLEBELLS,
    ONE_KETTLEBELL,
    TRAP_BAR,
} from '../common/loads';
import { createRoundTrip, translateKeys } from '../common/poses';

interface DeadliftStyle {
    /** Height of the hands above the floor at the start. */
    handHeightCm?: number;
    lean?: number;
    deficitCm?: number;
}

const createDeadlift = (
    load: Load,
    hang = CLEAN_GRIP,
    { handHeightCm = PLATE_RADIUS_CM, lean = 62, deficitCm = 0 }: DeadliftStyle = {},
) => {
    const start = posePull(hang, handHeightCm - deficitCm, lean);
    const atKnees = handHeightCm < 40 ? [poseKneePull(hang)] : [];
    const keys = createRoundTrip([start, ...atKnees, poseStandingHang(hang)], 1.3, 1.5);
    return createMotion(load, translateKeys(keys, [0, deficitCm, 0]), {
        view: hang.stance === 'wide' ? 'frontQuarter' : 'quarter',
    });
};

const PAUSE_DEADLIFT = createMotion(
    BARBELL,
    [
        stopAtPose(posePull(CLEAN_GRIP, PLATE_RADIUS_CM, 62), 0.7, 0.3),
        stopAtPose(posePull(CLEAN_GRIP, 41, 60), 0.6, 2),
        stopAtPose(poseStandingHang(CLEAN_GRIP), 0.9, 0.3),
        passThroughPose(poseKneePull(CLEAN_GRIP), 0.7),
    ],
    { posterKey: 1 },
);

const DEFICIT_CM = 7;
const drawFloorPlate = (z: number) =>
    disc([0, DEFICIT_CM / 2, z], [0, 1, 0], 22, DEFICIT_CM, 'rubber');

const AXLE: Prop = ({ hands }) => disc(hands, [0, 0, 1], 2.7, 124, 'steel');

/** The trap bar inverted, so that the hands are level with the sleeves. */
const LOW_HANDLE_TRAP_BAR: Prop = ({ hands }) =>
    bothSides((sign) => {
        const drawTube = (path: Vec[]) =>
            tube(path.map(([x, y, z]) => add(hands, [x, y, sign * z])));
        return [
            drawTube([
                [38, 0, 0],
                [38, 0, 20],
                [0, 0, 46],
                [-38, 0, 20],
                [-38, 0, 0],
            ]),
            drawTube([
                [23, 0, 30],
                [12, -9.5, 30],
                [-12, -9.5, 30],
                [-23, 0, 30],
                [23, 0, 30],
            ]),
            loadedSleeve(placed(WORLD, hands), sign * 46, PLATE_RADIUS_CM),
        ];
    });

const LEVER_MACHINE: Prop = [
    handLevers([-105, 55, 38]),
    ({ hands }) =>
        bothSides((sign) => [
            beam(add(hands, [0, 0, sign * 38]), add(hands, [32, 0, sign * 38]), 4),
            loadedSleeve(placed(WORLD, add(hands, [32, 0, 0])), sign * 38, 17),
        ]),
];

const SUITCASE_BARBELL = holdInRightHand(
    barbell(({ right }) => yawed(placed(WORLD, right.hand), 90)),
);

const FROM_BLOCKS = { handHeightCm: 42, lean: 58 };
const FROM_MID_SHIN = { handHeightCm: 30, lean: 52 };
const FROM_KETTLEBELL = { handHeightCm: 26, lean: 58 };
const BAR_ON_BLOCKS = addProps(BARBELL, drawBlocks(FROM_BLOCKS.handHeightCm));
const SUMO_BARBELL: Load = { ...BARBELL, view: [28, 10] };

export const deadliftMotions: Motions = {
    'barbell-deadlift': createDeadlift(BARBELL),
    'deficit-deadlift': createDeadlift(addProps(BARBELL, drawFloorPlate(0)), CLEAN_GRIP, {
        deficitCm: DEFICIT_CM,
        lean: 67,
    }),
    'snatch-grip-deadlift': createDeadlift(BARBELL, SNATCH_GRIP),
    'pause-deadlift': PAUSE_DEADLIFT,
    'rack-pull': createDeadlift(addProps(BARBELL, drawSafetyPins(KNEE_HEIGHT_CM)), CLEAN_GRIP, {
        handHeightCm: KNEE_HEIGHT_CM,
        lean: 53,
    }),
    'block-pull': createDeadlift(BAR_ON_BLOCKS, CLEAN_GRIP, FROM_BLOCKS),
    'deadlift-with-bands': createDeadlift(addProps(BARBELL, drawBandsToFloor(2))),
    'deadlift-with-chains': createDeadlift(addProps(BARBELL, drawChains(105))),
    'reverse-band-deadlift': createDeadlift(addProps(BARBELL, drawBandsFromAbove(1))),
    'axle-deadlift': createDeadlift(addProps(BARBELL, AXLE)),
    'smith-machine-deadlift': createDeadlift(createSmithLoad(8), CLEAN_GRIP, { handHeightCm: 28 }),
    'barbell-sumo-deadlift': createDeadlift(SUMO_BARBELL, SUMO_GRIP, { lean: 50 }),
    'deficit-sumo-deadlift': createDeadlift(
        addProps(SUMO_BARBELL, [-38, 38].map(drawFloorPlate)),
        SUMO_GRIP,
        { deficitCm: DEFICIT_CM, lean: 55 },
    ),
    'sumo-block-pull': createDeadlift({ ...SUMO_BARBELL, prop: BAR_ON_BLOCKS.prop }, SUMO_GRIP, {
        ...FROM_BLOCKS,
        lean: 48,
    }),
    'trap-bar-deadlift': createDeadlift(TRAP_BAR, AT_SIDES, { handHeightCm: 32, lean: 50 }),
    'low-handle-trap-bar-deadlift': createDeadlift(createLoad({}, LOW_HANDLE_TRAP_BAR), AT_SIDES, {
        lean: 54,
    }),
    'dumbbell-deadlift': createDeadlift(DUMBBELLS, AT_SIDES, FROM_MID_SHIN),
    'dumbbell-sumo-deadlift': createDeadlift(
        DUMBBELLS,
        { ...SUMO_GRIP, handOut: 9, grip: 'neutral', standingX: 20 },
        FROM_MID_SHIN,
    ),
    'barbell-suitcase-deadlift': createDeadlift(
        SUITCASE_BARBELL,
        { ...AT_SIDES, handOut: 33 },
        { lean: 54 },
    ),
    'band-deadlift': createDeadlift(BAND_IN_HANDS, AT_SIDES, FROM_MID_SHIN),
    'cable-deadlift': createDeadlift(
        createLoad({}, cableHandles([4, PULLEY_CM.low, 62]), { view: [30, 10] }),
        AT_SIDES,
        FROM_MID_SHIN,
    ),
    'machine-deadlift': createDeadlift(createLoad({}, LEVER_MACHINE), AT_SIDES, FROM_MID_SHIN),
    'landmine-deadlift': createDeadlift(
        createLoad({}, landmine([196, 0, 0]), { view: 'quarter' }),
        { ...BETWEEN_LEGS, stance: 'wide' },
        { handHeightCm: 20, lean: 56 },
    ),
    'sandbag-deadlift': createDeadlift(
        createLoad({}, sandbag(offset(inHands, [0, -12, 0]))),
        SANDBAG_GRIP,
        { handHeightCm: 24, lean: 68 },
    ),
    'kettlebell-deadlift': createDeadlift(
        createLoad({}, kettlebell()),
        BETWEEN_LEGS,
        FROM_KETTLEBELL,
    ),
    'kettlebell-sumo-deadlift': createDeadlift(
        createLoad({}, kettlebell()),
        { ...BETWEEN_LEGS, stance: 'wide' },
        { ...FROM_KETTLEBELL, lean: 50 },
    ),
    'double-kettlebell-deadlift': createDeadlift(KETTLEBELLS, AT_SIDES, FROM_KETTLEBELL),
    'kettlebell-suitcase-deadlift': createDeadlift(
        holdInRightHand(ONE_KETTLEBELL.prop),
        AT_SIDES,
        FROM_KETTLEBELL,
    ),
};
