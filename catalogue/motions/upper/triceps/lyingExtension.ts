import type { Motions } from '@catalogue/figure/motion';
import type { ArmAngles, ArmReach } from '@catalogue/figure/rig/pose';
import { reachFromChest } from '../../shared/arms';
import { LOWER_FIRST } from '../../shared/tempo';
import { buildSmithPress, createFloorPress, createLyingPress } from '../chest/lyingPress';
import { buildMotion, type ArmKey, type Rep, type Sequence } from '../kit/buildMotion';
import {
    createAnchoredBand,
    createCableBar,
    createCableRope,
    LOW_HEAD_END_PULLEY,
} from '../kit/cables';
import {
    BARBELL,
    DUMBBELLS,
    EZ_BAR,
    KETTLEBELL_BY_HORNS,
    LIGHT_BARBELL,
    ONE_DUMBBELL,
    RACK,
} from '../kit/freeWeights';
import { BENCH_END, DECLINE_BENCH, FLAT_BENCH, INCLINE_BENCH, SUPINE } from '../kit/positions';
import { adjustRep, createJointRep, type Grip } from '../kit/reps';

const createSkullCrusher = (handOut: number, grip: Grip, elbow = 116): Rep<ArmAngles> => ({
    ...createJointRep({ raise: 184, elbow: 4, handOut, grip, isPlumb: true }, { elbow }, [60, 20]),
    tempo: LOWER_FIRST,
});

const EZ_CRUSHER = createSkullCrusher(14, 'overhand');
const BAR_CRUSHER = createSkullCrusher(17, 'overhand');
const INCLINE_CRUSHER = createSkullCrusher(14, 'overhand', 102);
const DUMBBELL_CRUSHER = createSkullCrusher(19, 0, 124);
const ROPE_CRUSHER = createSkullCrusher(12, 0, 118);

const createCloseGripPress = (touchCm: number, handOut = 20) =>
    createLyingPress({ handOut, touchCm, flare: 0.3 });

const CLOSE_GRIP_PRESS = createCloseGripPress(18);

/** The elbows travel toward the feet while the bar descends to the chin. */
const createChinPress = (handOut: number): Rep<ArmReach> => ({
    ...createCloseGripPress(0, handOut),
    end: reachFromChest([18, 8, handOut], [0.3, -1, 0.35], 'overhand'),
    view: [54, 26],
});

const CLOSE_GRIP_LOCKOUT: ArmKey = { arm: CLOSE_GRIP_PRESS.start, holdS: 0.2 };
const PRESS_TO_SKULL_CRUSHER: Sequence = {
    keys: [
        CLOSE_GRIP_LOCKOUT,
        { arm: CLOSE_GRIP_PRESS.end, moveS: 1.3 },
        CLOSE_GRIP_LOCKOUT,
        { arm: createSkullCrusher(20, 'overhand', 124).end, moveS: 1.3 },
    ],
    view: [54, 26],
};

/** The elbow points out, so the forearm folds across the chest. */
const CROSS_BODY_EXTENSION: Rep<ArmAngles> = {
    ...createJointRep({ raise: 88, rotate: -90, elbow: 5 }, { elbow: 102 }, [24, 28]),
    tempo: LOWER_FIRST,
};
const TATE_PRESS: Rep = {
    ...adjustRep(CROSS_BODY_EXTENSION, { raise: 80, out: 3 }, { raise: 72, out: 49, elbow: 122 }),
    via: { ...CROSS_BODY_EXTENSION.start, raise: 76, out: 35, elbow: 70 },
};

const ROLLING_EXTENSION: Sequence = {
    keys: [
        { arm: DUMBBELL_CRUSHER.start, moveS: 0.45, holdS: 0.3 },
        { arm: { ...DUMBBELL_CRUSHER.end, raise: 150, elbow: 132 }, moveS: 1.2 },
        { arm: { ...DUMBBELL_CRUSHER.end, raise: 212, elbow: 128 }, moveS: 0.7 },
        { arm: { ...DUMBBELL_CRUSHER.end, raise: 172, elbow: 95 }, moveS: 0.35, flows: true },
    ],
    view: [70, 18],
};

export const lyingExtensionMotions: Motions = {
    'ez-bar-skull-crusher': buildMotion(FLAT_BENCH, EZ_CRUSHER, EZ_BAR),
    'barbell-skull-crusher': buildMotion(FLAT_BENCH, BAR_CRUSHER, LIGHT_BARBELL),
    'incline-ez-bar-skull-crusher': buildMotion(INCLINE_BENCH, INCLINE_CRUSHER, EZ_BAR),
    'decline-ez-bar-skull-crusher': buildMotion(
        DECLINE_BENCH,
        createSkullCrusher(14, 'overhand', 126),
        EZ_BAR,
    ),
    'floor-skull-crusher': buildMotion(SUPINE, EZ_CRUSHER, EZ_BAR),
    'behind-the-head-skull-crusher': buildMotion(
        BENCH_END,
        adjustRep(BAR_CRUSHER, { raise: 202 }, { raise: 220, elbow: 104 }),
        LIGHT_BARBELL,
    ),
    'lying-triceps-press-to-chin': buildMotion(FLAT_BENCH, createChinPress(14), EZ_BAR),
    'decline-close-grip-press-to-skull-crusher': buildMotion(
        DECLINE_BENCH,
        PRESS_TO_SKULL_CRUSHER,
        LIGHT_BARBELL,
    ),
    'lying-cable-triceps-extension': buildMotion(
        BENCH_END,
        EZ_CRUSHER,
        createCableBar(LOW_HEAD_END_PULLEY),
    ),
    'rope-skull-crusher': buildMotion(
        BENCH_END,
        ROPE_CRUSHER,
        createCableRope(LOW_HEAD_END_PULLEY),
    ),
    'incline-cable-triceps-extension': buildMotion(
        INCLINE_BENCH,
        adjustRep(INCLINE_CRUSHER, { raise: 196 }, { elbow: 96 }),
        createCableBar(LOW_HEAD_END_PULLEY),
    ),
    'band-skull-crusher': buildMotion(
        SUPINE,
        ROPE_CRUSHER,
        createAnchoredBand(LOW_HEAD_END_PULLEY),
    ),

    'dumbbell-skull-crusher': buildMotion(FLAT_BENCH, DUMBBELL_CRUSHER, DUMBBELLS),
    'incline-dumbbell-triceps-extension': buildMotion(
        INCLINE_BENCH,
        createSkullCrusher(21, 0, 118),
        DUMBBELLS,
    ),
    'decline-dumbbell-triceps-extension': buildMotion(DECLINE_BENCH, DUMBBELL_CRUSHER, DUMBBELLS),
    'dumbbell-floor-skull-crusher': buildMotion(SUPINE, DUMBBELL_CRUSHER, DUMBBELLS),
    'one-arm-pronated-dumbbell-triceps-extension': buildMotion(
        FLAT_BENCH,
        createSkullCrusher(22, 85),
        ONE_DUMBBELL,
    ),
    'one-arm-supinated-dumbbell-triceps-extension': buildMotion(
        FLAT_BENCH,
        createSkullCrusher(22, -85),
        ONE_DUMBBELL,
    ),
    'cross-body-dumbbell-triceps-extension': buildMotion(
        FLAT_BENCH,
        CROSS_BODY_EXTENSION,
        ONE_DUMBBELL,
    ),
    'tate-press': buildMotion(FLAT_BENCH, TATE_PRESS, DUMBBELLS),
    'rolling-dumbbell-triceps-extension': buildMotion(BENCH_END, ROLLING_EXTENSION, DUMBBELLS),
    'kettlebell-skull-crusher': buildMotion(
        SUPINE,
        createSkullCrusher(8, 0, 112),
        KETTLEBELL_BY_HORNS,
    ),

    'close-grip-bench-press': buildMotion(FLAT_BENCH, CLOSE_GRIP_PRESS, BARBELL, RACK),
    'close-grip-incline-bench-press': buildMotion(
        INCLINE_BENCH,
        createCloseGripPress(10),
        BARBELL,
        RACK,
    ),
    'close-grip-decline-bench-press': buildMotion(
        DECLINE_BENCH,
        createCloseGripPress(20),
        BARBELL,
        RACK,
    ),
    'close-grip-smith-machine-bench-press': buildSmithPress(FLAT_BENCH, CLOSE_GRIP_PRESS),
    'close-grip-ez-bar-press': buildMotion(
        FLAT_BENCH,
        createLyingPress({ handOut: 14, touchCm: 17, flare: 0.6 }),
        EZ_BAR,
    ),
    'close-grip-floor-press': buildMotion(
        SUPINE,
        createFloorPress({ handOut: 20, touchCm: 22, gapCm: 12, flare: 0.3 }),
        BARBELL,
        RACK,
    ),
    'jm-press': buildMotion(FLAT_BENCH, createChinPress(20), LIGHT_BARBELL, RACK),
    'smith-machine-jm-press': buildSmithPress(FLAT_BENCH, createChinPress(20)),
};
