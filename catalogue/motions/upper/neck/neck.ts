import type { Motion, Motions } from '@catalogue/figure/motion';
import { band, bandAnchor } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { lever, weightStack } from '@catalogue/figure/props/machines';
import { onTrunk } from '@catalogue/figure/props/mounts';
import {
    block,
    bothSides,
    hoop,
    rod,
    tube,
    type Material,
    type Prop,
} from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { plate } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import {
    SIDES,
    type Arm,
    type ArmReach,
    type Heading,
    type Pose,
} from '@catalogue/figure/rig/pose';
import { placed, pointIn, WORLD } from '@catalogue/figure/space/frame';
import { add, along, distance, onFloor, type Vec } from '@catalogue/figure/space/vector';
import { HANDS_BEHIND_HEAD, HANDS_ON_HIPS } from '../../shared/arms';
import { seated } from '../../shared/furnished';
import { staggered } from '../../shared/standing';
import { buildMotion, type Position, type Rep, type Setup } from '../kit/buildMotion';
import {
    createProneBench,
    FLAT_BENCH,
    MACHINE_SEAT,
    SIDE_LYING,
    STANDING,
    WIDE_STANDING,
} from '../kit/positions';
import { STATIC_HOLD } from '../kit/reps';

const NECK_TEMPO = { outS: 1.3, backS: 1.6, holdS: 0.4 };

const createNeckRep = (
    arm: Arm,
    startPose: Partial<Pose>,
    endPose: Partial<Pose>,
    view: Motion['view'] = 'side',
): Rep => ({
    start: arm,
    end: arm,
    startPose,
    endPose,
    view,
    closeUp: 'upperBody',
    tempo: NECK_TEMPO,
});

const reachToHead = (hand: Vec, elbowTo: Heading, palmTo: Heading): ArmReach => ({
    hand,
    from: 'head',
    elbowTo,
    palmTo,
});

const createHeadPlate = (centre: Vec, facing: 'x' | 'z'): Setup => ({
    prop: plate(onTrunk('head', centre), facing, 12),
});

const drawHeadStrap = ({ head }: Body, material: Material) =>
    hoop(pointIn(head, [0, 4, 0]), head.y, 9, 1.3, material);

const createHeadBand = (anchor: Vec): Setup => ({
    prop: [
        bandAnchor(anchor),
        band(anchor, ({ head }) => pointIn(head, [0, 4, 0])),
        (body) => drawHeadStrap(body, 'band'),
    ],
});

const drawHarness = (body: Body): Prop => {
    const load = add(body.head.origin, [0, -52, 0]);
    return [
        drawHeadStrap(body, 'iron'),
        bothSides((sign) => rod(pointIn(body.head, [0, 4, sign * 10]), load, 0.7)),
        plate(() => placed(WORLD, load), 'z', 13),
    ];
};

/** `padX` is positive for a pad on the forehead and negative for one behind the head. */
const createNeckMachine = (padX: number): Setup => ({
    fitProp: ({ neck, head, right }) => {
        const pivot: Vec = [neck.origin[0], neck.origin[1], -36];
        const getPadFrame = onTrunk('head', [padX, 3, 0]);
        return [
            (body) => block(getPadFrame(body), [6, 14, 20], 'pad'),
            lever(pivot, (body) => getPadFrame(body).origin),
            weightStack(
                [pivot[0], 0, -58],
                (body) => 1.5 * distance(head.origin, body.head.origin),
            ),
            SIDES.map((side) =>
                tube(
                    [forSide(onFloor(right.hand), side), forSide(add(right.hand, [0, 8, 0]), side)],
                    1.7,
                    'frame',
                ),
            ),
        ];
    },
});

const ON_MACHINE_HANDLES: Arm = { hand: [30, 70, 32], elbowTo: [-0.5, -1, 0.2], grip: 'neutral' };
const ON_KNEES: Arm = { hand: [40, 61, 24], elbowTo: [-0.5, -0.3, 1], grip: 40 };

const SIDE_ON_BENCH: Position = {
    ...SIDE_LYING,
    at: [0, BENCH_HEIGHT_CM + 16, 0],
    freeArm: { raise: 70, out: 25, elbow: 30, rotate: 60 },
    furniture: bench([-24, BENCH_HEIGHT_CM, 2], 'x', 120),
};

/** The hands move into position and the head then stays still against them. */
const createIsometricRep = (arm: ArmReach, releasedHand: Vec, view: Motion['view']): Rep => ({
    start: { ...arm, hand: releasedHand },
    end: arm,
    endPose: { dial: 1 },
    tempo: STATIC_HOLD,
    view,
    closeUp: 'neck',
});

const ARROW_LENGTH_CM = 18;

/** An arrow above the head along `heading`, in which the head pushes. It grows with `dial`. */
const createEffortArrow = (heading: Vec): Setup => ({
    prop: ({ head, dial }) => {
        if (dial === 0) return [];
        const lengthCm = ARROW_LENGTH_CM * dial;
        const centre = pointIn(head, [0, 18, 0]);
        const tip = along(centre, heading, lengthCm / 2);
        const barbBase = along(tip, heading, -0.25 * lengthCm);
        const lineEnds = [
            along(tip, heading, -lengthCm),
            along(barbBase, WORLD.y, 0.2 * lengthCm),
            along(barbBase, WORLD.y, -0.2 * lengthCm),
        ];
        return lineEnds.map((end) => tube([tip, end], 0.9 * dial, 'marker'));
    },
});

export const neckMotions: Motions = {
    'plate-neck-curl': buildMotion(
        { ...FLAT_BENCH, furniture: bench([-14, BENCH_HEIGHT_CM, 0], 'x', 80) },
        createNeckRep(
            reachToHead([12, 3, 11], [0.5, -1, 0.6], 'in'),
            { nod: -32 },
            { nod: 38 },
            [100, 14],
        ),
        createHeadPlate([11, 3, 0], 'x'),
    ),
    'plate-neck-extension': buildMotion(
        createProneBench(BENCH_HEIGHT_CM, 48),
        createNeckRep(
            reachToHead([-11, 3, 11], [0.8, 0, 1], 'in'),
            { nod: 42 },
            { nod: -28 },
            [66, 16],
        ),
        createHeadPlate([-11, 3, 0], 'x'),
    ),
    'plate-lateral-neck-flexion': buildMotion(
        SIDE_ON_BENCH,
        createNeckRep(
            reachToHead([0, 4, 13], [0.4, -0.3, 1], 'in'),
            { headTilt: -28 },
            { headTilt: 30 },
        ),
        createHeadPlate([0, 3, 9.5], 'z'),
        { side: 'one' },
    ),
    'neck-harness-extension': buildMotion(
        { ...seated(28), lean: 38 },
        createNeckRep(ON_KNEES, { nod: 40 }, { nod: -30 }, [62, 10]),
        { prop: drawHarness },
    ),
    'band-neck-flexion': buildMotion(
        staggered(3),
        createNeckRep(HANDS_ON_HIPS, { nod: -14 }, { nod: 42 }),
        createHeadBand([-85, 165, 0]),
    ),
    'band-neck-extension': buildMotion(
        staggered(0),
        createNeckRep(HANDS_ON_HIPS, { nod: 42 }, { nod: -20 }),
        createHeadBand([85, 165, 0]),
    ),
    'band-lateral-neck-flexion': buildMotion(
        WIDE_STANDING,
        createNeckRep(HANDS_ON_HIPS, { headTilt: -10 }, { headTilt: 36 }, 'front'),
        createHeadBand([0, 167, -85]),
    ),
    'machine-neck-flexion': buildMotion(
        MACHINE_SEAT,
        createNeckRep(ON_MACHINE_HANDLES, { nod: -20 }, { nod: 42 }, [62, 10]),
        createNeckMachine(12.5),
    ),
    'machine-neck-extension': buildMotion(
        MACHINE_SEAT,
        createNeckRep(ON_MACHINE_HANDLES, { nod: 40 }, { nod: -26 }, [62, 10]),
        createNeckMachine(-12.5),
    ),

    'isometric-neck-flexion': buildMotion(
        STANDING,
        createIsometricRep(reachToHead([10, 5, 4], [0.6, -1, 0.5], 'back'), [24, -8, 9], [62, 8]),
        createEffortArrow([1, 0, 0]),
    ),
    'isometric-neck-extension': buildMotion(
        STANDING,
        createIsometricRep(HANDS_BEHIND_HEAD, [-15, 2, 7], 'backQuarter'),
        createEffortArrow([-1, 0, 0]),
    ),
    'isometric-lateral-neck-flexion': buildMotion(
        STANDING,
        createIsometricRep(
            { ...reachToHead([0, 5, 8.5], [0.7, -1, 0.7], 'in'), wrist: -45 },
            [4, 0, 26],
            'front',
        ),
        createEffortArrow([0, 0, 1]),
        { side: 'one' },
    ),
    'isometric-neck-rotation': buildMotion(
        STANDING,
        createIsometricRep(reachToHead([6, 0, 7.5], [0.7, -1, 0.4], 'in'), [16, -8, 20], [26, 8]),
        createEffortArrow([-0.6, 0, 0.8]),
        { side: 'one' },
    ),
};
