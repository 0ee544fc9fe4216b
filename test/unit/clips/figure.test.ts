import { findFaults } from '@catalogue/figure/checks/faults';
import type { Motion } from '@catalogue/figure/motion';
import { sphere } from '@catalogue/figure/props/shapes';
import { frameScene } from '@catalogue/figure/render/camera';
import { bodyIn } from '@catalogue/figure/rig/body';
import { SIDES } from '@catalogue/figure/rig/pose';
import { buildScene, sampleMoves } from '@catalogue/figure/scene';
import { displaceAbdomen } from '@catalogue/figure/skin/abdomen';
import { pointIn } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { stepUpMotions } from '@catalogue/motions/lower/lunges/stepUp';
import { standing } from '@catalogue/motions/shared/standing';

const measureZoom = (motion: Motion) => {
    const scene = buildScene(motion);
    return frameScene(scene, sampleMoves(scene).flat()).zoom;
};

/** The forward displacement of a skin vertex at `waistOffset` on a standing figure. */
const measureDisplacementCm = (waistOffset: Vec, abdomenCm: number) => {
    const body = bodyIn({ ...standing(), abdomenCm });
    const position = pointIn(body.waist, waistOffset);
    const surface = {
        positions: Float32Array.from(position),
        normals: Float32Array.of(1, 0, 0),
        triangles: new Uint32Array(),
    };
    displaceAbdomen(surface, body);
    return surface.positions[0]! - position[0];
};

test('a close-up of the neck at least doubles the zoom', () => {
    const keys = [standing()];
    expect(measureZoom({ keys, closeUp: 'neck' })).toBeGreaterThan(2 * measureZoom({ keys }));
});

test('abdomenCm moves the navel by that distance', () => {
    expect(measureDisplacementCm([10, 6, 0], -5)).toBeCloseTo(-5);
});

test('abdomenCm does not move the lower back', () => {
    expect(measureDisplacementCm([-9, 6, 0], -5)).toBeCloseTo(0);
});

test('an elbow inside a prop is a fault', () => {
    const ball = sphere(bodyIn(standing()).right.elbow, 10);
    expect(findFaults(buildScene({ keys: [standing()], props: [ball] }))).toEqual([
        'key 0: right elbow is inside a prop (10 cm deep)',
    ]);
});

test('the box step-over leads with each leg in turn', () => {
    const { spans, bodyAt } = buildScene(stepUpMotions['dumbbell-box-step-over']!).timeline;
    const firstSteps = [spans[1]!, spans[spans.length / 2 + 1]!];
    const raisedSides = firstSteps.map(({ arriveS }) =>
        SIDES.find((side) => bodyAt(arriveS)[side].ankle[1] > 40),
    );
    expect(raisedSides).toEqual(['right', 'left']);
});
