import { demonstrations } from '@catalogue/demonstrations';
import { catalogueEntries } from '@catalogue/exercises/entries';
import { calculateTints, type MuscleSides } from '@catalogue/figure/render/tints';
import type { Body } from '@catalogue/figure/rig/body';
import { SIDES, type Side } from '@catalogue/figure/rig/pose';
import { buildScene } from '@catalogue/figure/scene';
import { skinOf } from '@catalogue/figure/skin/skin';
import { localPoint } from '@catalogue/figure/space/frame';
import { distance } from '@catalogue/figure/space/vector';
import { SIDES_BY_EXERCISE_ID, SIDES_BY_FAMILY_ID } from '@catalogue/muscleSides';
import { difference, maxBy, minBy, range, sumBy, uniq } from 'es-toolkit';

const SKIN_CELL_CM = 3;

const oneSidedEntries = catalogueEntries.filter(({ side }) => side === 'one');
const getSides = (exerciseId: string) => demonstrations.get(exerciseId)!.muscleSides;

const solveKeyPoses = (exerciseId: string) => {
    const { spans, bodyAt } = buildScene(demonstrations.get(exerciseId)!.motion).timeline;
    return spans.map(({ arriveS }) => bodyAt(arriveS));
};

const findMovingArm = (exerciseId: string) => {
    const bodies = solveKeyPoses(exerciseId);
    const locateHand = (body: Body, side: Side) => localPoint(body.chest, body[side].hand);
    return maxBy(SIDES, (side) =>
        sumBy(bodies, (body) => distance(locateHand(body, side), locateHand(bodies[0]!, side))),
    );
};

const findSupportingLeg = (exerciseId: string) => {
    const bodies = solveKeyPoses(exerciseId);
    return minBy(SIDES, (side) =>
        sumBy(bodies, (body) => distance(body[side].ankle, bodies[0]![side].ankle)),
    );
};

const listTintedSides = (muscleSides: MuscleSides) => {
    const skin = skinOf(SKIN_CELL_CM);
    const tints = calculateTints(skin, {
        mainMuscles: ['biceps'],
        secondaryMuscles: [],
        muscleSides,
    });
    // Only a muscle's tint has more red than blue.
    const offsets = range(0, tints.length, 3).filter(
        (offset) => tints[offset]! > tints[offset + 2]!,
    );
    return uniq(
        offsets.map((offset) => (skin.positions[offset + 2]! > 0 ? 'right' : 'left')),
    ).sort();
};

describe('the tint of a muscle', () => {
    test.each(SIDES)('with side %s covers only that side', (side) => {
        expect(listTintedSides({ biceps: side })).toEqual([side]);
    });

    test('without a side covers both sides', () => {
        expect(listTintedSides({})).toEqual(['left', 'right']);
    });
});

test.each([
    ['one-arm-dumbbell-row', 'lats', 'right'],
    ['single-leg-lying-leg-curl', 'hamstrings', 'right'],
    ['one-arm-kettlebell-swing', 'forearms', 'right'],
    ['pistol-squat', 'hipFlexors', 'left'],
    ['side-plank', 'obliques', 'left'],
    ['side-neck-stretch', 'neck', 'left'],
] as const)('%s works the %s on the %s', (exerciseId, muscle, expectedSide) => {
    expect(getSides(exerciseId)[muscle]).toBe(expectedSide);
});

test.each([
    ['barbell-curl', 'biceps'],
    ['walking-lunge', 'quads'],
    ['one-arm-kettlebell-swing', 'glutes'],
    ['single-leg-push-up', 'chest'],
    ['pallof-press', 'obliques'],
] as const)('%s works the %s on both sides', (exerciseId, muscle) => {
    expect(getSides(exerciseId)[muscle]).toBeUndefined();
});

test('every one-arm press, pull, raise and curl highlights the arm that moves', () => {
    const mismatches = oneSidedEntries
        .filter(({ pattern }) => /Push|Pull|Fly|Delt|shoulder|elbow/.test(pattern))
        .filter(({ id }) => getSides(id).biceps && getSides(id).biceps !== findMovingArm(id));
    expect(mismatches.map(({ id }) => id)).toEqual([]);
});

test('every standing single-leg squat and hinge highlights the supporting leg', () => {
    const mismatches = oneSidedEntries
        .filter(({ pattern }) => pattern === 'squat' || pattern === 'hinge')
        .filter(({ position, stance }) => position === 'standing' && stance === 'singleLeg')
        .filter(({ id }) => getSides(id).glutes !== findSupportingLeg(id));
    expect(mismatches.map(({ id }) => id)).toEqual([]);
});

test('every exercise override names a one-sided exercise', () => {
    const exerciseIds = oneSidedEntries.map(({ id }) => id);
    expect(difference(Object.keys(SIDES_BY_EXERCISE_ID), exerciseIds)).toEqual([]);
});

test('every family override names a family with a one-sided exercise', () => {
    const familyIds = oneSidedEntries.map(({ familyId }) => familyId);
    expect(difference(Object.keys(SIDES_BY_FAMILY_ID), familyIds)).toEqual([]);
});
