import { demonstrations } from '@catalogue/demonstrations';
import { catalogueEntries } from '@catalogue/exercises/entries';
import { findFaults } from '@catalogue/figure/checks/faults';
import { fingerprintScene } from '@catalogue/figure/fingerprint';
import { boundsOf, frameScene } from '@catalogue/figure/render/camera';
import { getFramedParts } from '@catalogue/figure/render/closeUps';
import type { Body } from '@catalogue/figure/rig/body';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { buildScene, sampleMoves } from '@catalogue/figure/scene';
import { distance } from '@catalogue/figure/space/vector';
import { groupBy } from 'es-toolkit';

/** Fractions of the loop that the camera was not fitted to. */
const EXTRA_SAMPLE_PHASES = [0.13, 0.37, 0.61, 0.87];

const measureBoneErrorCm = ({ left, right }: Body) =>
    Math.max(
        ...[left, right].flatMap((side) => [
            Math.abs(distance(side.shoulder, side.elbow) - SIZE.upperArm),
            Math.abs(distance(side.elbow, side.wrist.origin) - SIZE.forearm),
            Math.abs(distance(side.hip, side.knee) - SIZE.thigh),
            Math.abs(distance(side.knee, side.ankle) - SIZE.shin),
        ]),
    );

// Solving the poses is the slow part, so one pass measures everything.
const measurements = [...demonstrations.values()].map(({ id, motion }) => {
    const scene = buildScene(motion);
    const moves = sampleMoves(scene);
    const bodies = [
        ...moves.flat().map(({ body }) => body),
        ...EXTRA_SAMPLE_PHASES.map((phase) =>
            scene.timeline.bodyAt(phase * scene.timeline.durationS),
        ),
    ];
    return {
        id,
        faults: findFaults(scene, moves),
        fingerprint: fingerprintScene(scene, moves),
        boneErrorCm: Math.max(...bodies.map(measureBoneErrorCm)),
        bounds: boundsOf(
            frameScene(scene, moves.flat()),
            bodies.flatMap((body) => getFramedParts(motion, body)),
        ),
    };
});

test('every catalogue exercise has a motion', () => {
    expect(catalogueEntries.map(({ id }) => id).filter((id) => !demonstrations.has(id))).toEqual(
        [],
    );
});

test('bone lengths are constant', () => {
    const failures = measurements.filter(({ boneErrorCm }) => !(boneErrorCm < 0.01));
    expect(failures.map(({ id }) => id)).toEqual([]);
});

test('no motion has a joint range, floor, foot or grip fault', () => {
    expect(
        measurements.flatMap(({ id, faults }) => faults.map((fault) => `${id}: ${fault}`)),
    ).toEqual([]);
});

test('the whole figure, or the part in a close-up, stays in frame', () => {
    const failures = measurements.filter(
        ({ bounds }) => !Object.values(bounds).every((edge) => edge >= 0 && edge <= 1),
    );
    expect(failures.map(({ id }) => id)).toEqual([]);
});

test('no two exercises have the same scene and motion', () => {
    const groups = Object.values(groupBy(measurements, ({ fingerprint }) => fingerprint));
    const duplicateIds = groups
        .filter((group) => group.length > 1)
        .map((group) => group.map(({ id }) => id));
    expect(duplicateIds).toEqual([]);
});
