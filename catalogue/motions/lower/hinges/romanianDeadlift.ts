import type { Motions, Posture } from '@catalogue/figure/motion';
import { cableBar, cableHandles, PULLEY_CM } from '@catalogue/figure/props/cables';
import { box } from '@catalogue/figure/props/furniture';
import { landmine } from '@catalogue/figure/props/stations';
import { kettlebell } from '@catalogue/figure/props/weights';
import type { Leg } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { hinged } from '../../shared/standing';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { holdPostAndDumbbell } from '../common/apparatus';
import {
    AT_SIDES,
    BEFORE_THIGHS,
    BETWEEN_LEGS,
    CLEAN_GRIP,
    hangArms,
    poseStandingHang,
    SNATCH_GRIP,
    SUMO_GRIP,
} from '../common/hang';
import { addProps, createLoad, createMotion, createSmithLoad, type Load } from '../common/load';
import {
    BAND_IN_HANDS,
    BARBELL,
    DUMBBELLS,
    holdInRightHand,
    ONE_KETTLEBELL,
    TRAP_BAR,
    UNLOADED,
} from '../common/loads';
import { ON_LEFT_LEG, translateKeys } from '../common/poses';

interface HingeStyle {
    lean?: number;
    knee?: number;
    deficitCm?: number;
    leftLeg?: Leg;
}

const createRomanianDeadlift = (
    load: Load,
    hang = CLEAN_GRIP,
    { lean = 74, knee = 26, deficitCm = 0, leftLeg }: HingeStyle = {},
) => {
    const keys = rep(
        { ...poseStandingHang(hang), leftLeg },
        { ...hangArms(hinged(lean, knee, hang.stance), hang), leftLeg },
        { ...LOWER_FIRST, outS: 1.7 },
    );
    return createMotion(load, translateKeys(keys, [0, deficitCm, 0]), { view: [66, 10] });
};

const SINGLE_LEG_TOP: Posture = { ...ON_LEFT_LEG, rightLeg: { hip: -8, knee: 36, isPlumb: true } };
const SINGLE_LEG_BOTTOM: Posture = {
    at: [-17, 89, -5],
    lean: 78,
    nod: -14,
    leftLeg: ON_LEFT_LEG.leftLeg,
    rightLeg: { hip: -78, knee: 5, isPlumb: true },
};

const createSingleLegDeadlift = (load: Load, hang = BEFORE_THIGHS, loweredX = 20) =>
    createMotion(
        load,
        rep(
            hangArms(SINGLE_LEG_TOP, hang, hang.standingX),
            hangArms(SINGLE_LEG_BOTTOM, hang, loweredX),
            { outS: 1.7, backS: 1.3 },
        ),
        { view: [108, 10] },
    );

const STIFF_LEG = { lean: 90, knee: 8 };
const B_STANCE: HingeStyle = { lean: 68, leftLeg: { foot: [-32, 0, 14], heel: 42 } };
const LOW_PULLEY: Vec = [110, PULLEY_CM.low, 0];

export const romanianDeadliftMotions: Motions = {
    'barbell-romanian-deadlift': createRomanianDeadlift(BARBELL),
    'dumbbell-romanian-deadlift': createRomanianDeadlift(DUMBBELLS, BEFORE_THIGHS),
    'kettlebell-romanian-deadlift': createRomanianDeadlift(createLoad({}, kettlebell()), {
        ...BETWEEN_LEGS,
        stance: 'hip',
        loweredX: 12,
    }),
    'smith-machine-romanian-deadlift': createRomanianDeadlift(createSmithLoad(8)),
    'trap-bar-romanian-deadlift': createRomanianDeadlift(TRAP_BAR, { ...AT_SIDES, loweredX: 12 }),
    'cable-romanian-deadlift': createRomanianDeadlift(createLoad({}, cableBar(LOW_PULLEY)), {
        ...BEFORE_THIGHS,
        loweredX: 42,
    }),
    'band-romanian-deadlift': createRomanianDeadlift(BAND_IN_HANDS, BEFORE_THIGHS),
    'landmine-romanian-deadlift': createRomanianDeadlift(createLoad({}, landmine([196, 0, 0])), {
        ...BETWEEN_LEGS,
        stance: 'hip',
    }),
    'deficit-romanian-deadlift': createRomanianDeadlift(
        addProps(BARBELL, box([0, 12, 0], 44)),
        CLEAN_GRIP,
        { lean: 96, deficitCm: 12 },
    ),
    'snatch-grip-romanian-deadlift': createRomanianDeadlift(BARBELL, SNATCH_GRIP),
    'sumo-romanian-deadlift': createRomanianDeadlift(BARBELL, SUMO_GRIP),
    'dumbbell-b-stance-romanian-deadlift': createRomanianDeadlift(
        DUMBBELLS,
        BEFORE_THIGHS,
        B_STANCE,
    ),
    'barbell-b-stance-romanian-deadlift': createRomanianDeadlift(BARBELL, CLEAN_GRIP, B_STANCE),
    'barbell-stiff-leg-deadlift': createRomanianDeadlift(
        BARBELL,
        { ...CLEAN_GRIP, loweredX: 15 },
        STIFF_LEG,
    ),
    'dumbbell-stiff-leg-deadlift': createRomanianDeadlift(
        DUMBBELLS,
        { ...BEFORE_THIGHS, loweredX: 17 },
        STIFF_LEG,
    ),
    'smith-machine-stiff-leg-deadlift': createRomanianDeadlift(
        createSmithLoad(8),
        CLEAN_GRIP,
        STIFF_LEG,
    ),
    'single-leg-romanian-deadlift': createSingleLegDeadlift(
        UNLOADED,
        { ...AT_SIDES, handOut: 24 },
        32,
    ),
    'dumbbell-single-leg-romanian-deadlift': createSingleLegDeadlift(DUMBBELLS),
    'kettlebell-single-leg-deadlift': createSingleLegDeadlift(holdInRightHand(ONE_KETTLEBELL.prop)),
    'barbell-single-leg-romanian-deadlift': createSingleLegDeadlift(
        { ...BARBELL, view: [134, 10] },
        CLEAN_GRIP,
        14,
    ),
    'landmine-single-leg-romanian-deadlift': createSingleLegDeadlift(
        holdInRightHand(landmine([200, 0, 16], ({ right }) => right.hand)),
        BEFORE_THIGHS,
        8,
    ),
    'cable-single-leg-romanian-deadlift': createSingleLegDeadlift(
        holdInRightHand(cableHandles([120, PULLEY_CM.low, 14], 'right')),
        BEFORE_THIGHS,
        62,
    ),
    'supported-single-leg-romanian-deadlift': createSingleLegDeadlift(
        holdPostAndDumbbell([44, 104, 44]),
    ),
};
