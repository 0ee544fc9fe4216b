import type { Muscle } from '@src/core/exercises/taxonomy';
import type { CatalogueEntry } from './exercises/entries';
import type { MuscleSides } from './figure/render/tints';
import type { Side } from './figure/rig/pose';

const UPPER_BODY_MUSCLES: readonly Muscle[] = [
    'neck',
    'traps',
    'frontDelts',
    'sideDelts',
    'rearDelts',
    'rotatorCuff',
    'chest',
    'lats',
    'upperBack',
    'biceps',
    'triceps',
    'forearms',
];
const LEG_MUSCLES: readonly Muscle[] = [
    'hipFlexors',
    'glutes',
    'abductors',
    'adductors',
    'quads',
    'hamstrings',
    'calves',
    'shins',
];

const assignSide = (muscles: readonly Muscle[], side: Side): MuscleSides =>
    Object.fromEntries(muscles.map((muscle) => [muscle, side]));

const BOTH_SIDES: MuscleSides = {};
const RIGHT_UPPER_BODY = assignSide(UPPER_BODY_MUSCLES, 'right');
const LEFT_UPPER_BODY = assignSide(UPPER_BODY_MUSCLES, 'left');
const RIGHT_LEG = assignSide(LEG_MUSCLES, 'right');
const LEFT_LEG = assignSide(LEG_MUSCLES, 'left');

/** Replaces the result of `deriveMuscleSides` for the one-sided variants of a family. */
export const SIDES_BY_FAMILY_ID: Readonly<Record<string, MuscleSides>> = {
    'get-up': RIGHT_UPPER_BODY,
    'side-plank': { ...LEFT_UPPER_BODY, ...LEFT_LEG, obliques: 'left' },
    'single-leg-deadlift': LEFT_LEG,
};

/** Replaces both `SIDES_BY_FAMILY_ID` and the result of `deriveMuscleSides`. */
export const SIDES_BY_EXERCISE_ID: Readonly<Record<string, MuscleSides>> = {
    // Both sides work.
    'cross-body-carry': BOTH_SIDES,
    'cow-face-arm-stretch': BOTH_SIDES,
    'isometric-neck-rotation': BOTH_SIDES,
    'pendulum-lunge': BOTH_SIDES,
    'quadruped-thoracic-rotation': BOTH_SIDES,
    'single-leg-push-up': BOTH_SIDES,
    'staggered-push-up': BOTH_SIDES,
    'uneven-medicine-ball-push-up': BOTH_SIDES,
    'warrior-ii': BOTH_SIDES,
    'warrior-iii': BOTH_SIDES,
    'worlds-greatest-stretch': BOTH_SIDES,

    // The right arm holds the load while the legs or the trunk work.
    'kettlebell-bent-press': RIGHT_UPPER_BODY,
    'kettlebell-windmill': RIGHT_UPPER_BODY,
    'one-arm-front-rack-walking-lunge': RIGHT_UPPER_BODY,
    'one-arm-overhead-walking-lunge': RIGHT_UPPER_BODY,
    'suitcase-walking-lunge': RIGHT_UPPER_BODY,
    'one-arm-overhead-step-up': { ...RIGHT_UPPER_BODY, ...RIGHT_LEG },
    'one-arm-overhead-reverse-lunge': { ...RIGHT_UPPER_BODY, ...LEFT_LEG },
    'single-leg-dumbbell-row': { ...RIGHT_UPPER_BODY, ...LEFT_LEG },

    // The motion works the left side.
    'crossover-step-up': LEFT_LEG,
    'foam-roll-it-band': LEFT_LEG,
    'hip-hike': LEFT_LEG,
    'side-lunge-stretch': LEFT_LEG,
    'side-lying-hip-adduction': LEFT_LEG,
    'single-leg-balance': LEFT_LEG,
    'foam-roll-lats': LEFT_UPPER_BODY,
    'levator-scapulae-stretch': LEFT_UPPER_BODY,
    'side-neck-stretch': LEFT_UPPER_BODY,
    'sleeper-stretch': LEFT_UPPER_BODY,
    'side-plank-crunch': { ...LEFT_UPPER_BODY, ...LEFT_LEG },
    'side-plank-with-rotation': { ...LEFT_UPPER_BODY, ...LEFT_LEG },

    // A trunk stretch that moves only the right leg.
    'knee-to-chest-stretch': RIGHT_LEG,
    'supine-spinal-twist': RIGHT_LEG,

    // Each leg works different muscles.
    'knee-strike': { ...LEFT_LEG, hipFlexors: 'right' },
    'slider-lateral-lunge': { ...RIGHT_LEG, adductors: 'left' },
    'tree-pose': { ...LEFT_LEG, adductors: 'right' },
    'front-split': { ...RIGHT_LEG, hipFlexors: 'left' },
    'lizard-pose': { ...RIGHT_LEG, hipFlexors: 'left' },
    'pigeon-pose': { ...RIGHT_LEG, hipFlexors: 'left' },
    'runners-lunge-stretch': { ...RIGHT_LEG, hipFlexors: 'left' },
    'warrior-i': { ...RIGHT_LEG, hipFlexors: 'left' },

    // Lateral flexion works the obliques of one side.
    '45-degree-side-bend': { obliques: 'right' },
    'high-pulley-side-bend': { obliques: 'right' },
    'side-crunch': { obliques: 'right' },
    'side-jackknife': { obliques: 'right' },
    'stability-ball-side-crunch': { obliques: 'right' },
    'weighted-stability-ball-side-bend': { obliques: 'right' },
    'standing-side-stretch': { ...RIGHT_UPPER_BODY, obliques: 'right' },
    'standing-it-band-stretch': { ...RIGHT_LEG, obliques: 'right' },
    'band-side-bend': { ...RIGHT_UPPER_BODY, obliques: 'left' },
    'cable-side-bend': { ...RIGHT_UPPER_BODY, obliques: 'left' },
    'dumbbell-side-bend': { ...RIGHT_UPPER_BODY, obliques: 'left' },
    'copenhagen-adduction': { ...RIGHT_LEG, obliques: 'left' },
    'copenhagen-plank': { ...RIGHT_LEG, ...LEFT_UPPER_BODY, obliques: 'left' },
    'side-plank-clamshell': { obliques: 'left' },
    'side-plank-leg-raise': { ...LEFT_UPPER_BODY, obliques: 'left' },
};

/** Without a `stance`, these use both legs equally, so their one-sided variants load one arm. */
const TWO_LEG_PATTERNS: readonly CatalogueEntry['pattern'][] = [
    'squat',
    'hinge',
    'olympic',
    'carry',
];

/** A one-sided motion works the right arm or the right leg. The trunk braces on both sides. */
const deriveMuscleSides = ({
    pattern,
    stance,
    mainMuscles: [mainMuscle],
}: CatalogueEntry): MuscleSides => {
    if (TWO_LEG_PATTERNS.includes(pattern) && !stance) return RIGHT_UPPER_BODY;
    // The hip flexors belong to the free or rear leg.
    if (pattern === 'squat' || pattern === 'lunge') return { ...RIGHT_LEG, hipFlexors: 'left' };
    if (mainMuscle && LEG_MUSCLES.includes(mainMuscle)) return RIGHT_LEG;
    if (mainMuscle && UPPER_BODY_MUSCLES.includes(mainMuscle)) return RIGHT_UPPER_BODY;
    return BOTH_SIDES;
};

export const getMuscleSides = (entry: CatalogueEntry): MuscleSides => {
    if (entry.side !== 'one') return BOTH_SIDES;
    return (
        SIDES_BY_EXERCISE_ID[entry.id] ??
        SIDES_BY_FAMILY_ID[entry.familyId] ??
        deriveMuscleSides(entry)
    );
};
