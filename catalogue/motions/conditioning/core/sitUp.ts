import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { inHands } from '@catalogue/figure/props/mounts';
import type { Prop } from '@catalogue/figure/props/shapes';
import { barbell, dumbbell } from '@catalogue/figure/props/weights';
import type { Leg } from '@catalogue/figure/rig/pose';
import { ARMS_CROSSED, armsOverhead } from '@catalogue/motions/shared/arms';
import { supine } from '@catalogue/motions/shared/floor';
import { onBench } from '@catalogue/motions/shared/furnished';
import { PLATE_ON_CHEST, UNLOADED_BEHIND_HEAD, type Load } from '../common/loads';
import { alternateSides, BUTTERFLY_LEGS, SUPINE_REACH } from '../common/lying';
import { extendLegs, FLOOR_VIEW } from '../common/postures';
import {
    buildAlternatingReps,
    buildRep,
    buildRoundTrip,
    type PoseOverrides,
} from '../common/timing';

const KNEES_BENT = supine('bent');
const DECLINED = onBench(-20);
const SAT_UP: PoseOverrides = { lean: -28, bend: 42, nod: 5 };
const UNLOADED_CROSSED: Load = { pose: ARMS_CROSSED };

const buildSitUp = (
    base: Posture,
    { pose, props }: Load,
    top = SAT_UP,
    middle: PoseOverrides = {},
): Motion => {
    const start = { ...base, nod: 2, ...pose };
    const via = { ...start, lean: (base.lean ?? 0) + 20, bend: 40, nod: 14, ...middle };
    return {
        keys: buildRep(start, top, { outS: 1.2, via }),
        props,
        view: FLOOR_VIEW,
        posterKey: 2,
    };
};

const buildOverheadSitUp = (handOut: number, weight: Prop) =>
    buildSitUp(
        KNEES_BENT,
        { pose: { arms: armsOverhead(handOut) }, props: [weight] },
        { lean: -18, bend: 14 },
        { bend: 28 },
    );

const LEGS_ON_FLOOR: Leg = { ankle: [85, 7, 7], point: 30, slides: true };

export const sitUpMotions: Motions = {
    'sit-up': buildSitUp(KNEES_BENT, UNLOADED_CROSSED),
    'weighted-sit-up': buildSitUp(KNEES_BENT, PLATE_ON_CHEST),
    'butterfly-sit-up': {
        ...buildSitUp(
            { ...SUPINE_REACH, legs: BUTTERFLY_LEGS },
            { pose: {} },
            {
                lean: -2,
                bend: 38,
                arms: { raise: 68, out: -10 },
                legs: { ...BUTTERFLY_LEGS, kneeTo: [0, 0.45, 1] },
            },
            { arms: { raise: 95 } },
        ),
        view: [52, 22],
    },
    'decline-sit-up': buildSitUp(
        { ...DECLINED, legs: { hip: 118, knee: 85, out: 3, isPlumb: true } },
        UNLOADED_CROSSED,
    ),
    'twisting-sit-up': alternateSides(
        buildSitUp(KNEES_BENT, UNLOADED_BEHIND_HEAD, { ...SAT_UP, twist: -48 }),
    ),
    'dumbbell-overhead-sit-up': buildOverheadSitUp(5, dumbbell(inHands)),
    'barbell-press-sit-up': { ...buildOverheadSitUp(28, barbell(inHands, 16)), view: [48, 16] },
    'sprinter-sit-up': {
        keys: buildAlternatingReps(
            { ...supine(), legs: extendLegs(2) },
            {
                lean: -52,
                bend: 30,
                twist: 18,
                nod: 8,
                rightLeg: { hip: 105, knee: 110, point: 20 },
                leftLeg: extendLegs(42),
                leftArm: { raise: 65, elbow: 90, isFist: true },
                rightArm: { raise: -30, out: 12, elbow: 90, isFist: true },
            },
            { backS: 0.9 },
        ),
        view: FLOOR_VIEW,
    },
    'pilates-roll-up': {
        keys: buildRoundTrip(
            [
                SUPINE_REACH,
                { ...supine(), bend: 35, nod: 25, arms: { raise: 90 } },
                { ...supine(), lean: -45, bend: 60, nod: 20, arms: { raise: 100 } },
                { ...supine(), lean: 5, bend: 62, nod: 15, arms: { raise: 150 } },
            ].map((pose) => ({ ...pose, legs: LEGS_ON_FLOOR })),
            0.9,
        ),
        view: FLOOR_VIEW,
        posterKey: 2,
    },
};
