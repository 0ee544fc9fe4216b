import { distanceToShape, outlineOf } from '../props/measure';
import type { Shape } from '../props/shapes';
import { POINT_OF } from '../rig/landmarks';
import { LIMBS, plantedEnd, reachTarget } from '../rig/limbGoal';
import { SIDES, type Side } from '../rig/pose';
import { partsOf, type Snapshot } from '../scene';
import { isHandle } from '../skin/hands';
import { BALL } from '../rig/proportions';
import { pointIn } from '../space/frame';
import { between, distance, onFloor } from '../space/vector';
import type { Span } from '../timeline/timeline';
import type { Fault } from './ranges';

/** Flesh and padding give this much. */
const GIVE_CM = 3;
const TOUCHING_CM = 1;
const MOST_DRIFT_CM = 4;

const beyond = (cm: number, limitCm: number, kind: string): Fault[] =>
    cm <= limitCm ? [] : [{ kind, detail: `by ${cm.toFixed(0)} cm` }];

export const propFloorFaults = (shapes: readonly Shape[]) =>
    shapes.flatMap((shape) =>
        beyond(
            Math.max(...outlineOf(shape).map(({ centre, radius }) => radius - centre[1])),
            GIVE_CM + 1,
            `a ${shape.material} ${shape.kind} goes through the floor`,
        ),
    );

export const bodyFloorFaults = ({ body }: Snapshot) =>
    partsOf(body).flatMap(({ name, centre, radius }) =>
        beyond(radius - centre[1], GIVE_CM, `the ${name} goes through the floor`),
    );

export const reachFaults = ({ instant: { goals, skeleton } }: Snapshot) =>
    LIMBS.flatMap((name) => {
        const goal = goals[name];
        const limb = skeleton[name];
        if (goal.kind === 'plant')
            return beyond(
                distance(pointIn(plantedEnd(name, goal), BALL), pointIn(limb.end, BALL)),
                2.5,
                `${name} cannot reach its surface`,
            );
        if (goal.kind === 'angles' || !goal.isFixed) return [];
        return beyond(
            distance(reachTarget(name, skeleton, goal), POINT_OF.Hand(limb)),
            2,
            `${name} cannot reach its fixed handle`,
        );
    });

const barInBothHands = ({ body, shapes }: Snapshot) =>
    shapes.find(
        (shape) =>
            shape.kind === 'rod' &&
            isHandle(shape) &&
            SIDES.every((side) => distanceToShape(body[side].hand, shape) < TOUCHING_CM),
    );

export const barThroughBodyFaults = (snapshot: Snapshot) => {
    const bar = barInBothHands(snapshot);
    if (!bar) return [];
    const { body } = snapshot;
    const thighs = SIDES.map((side) => ({
        name: `${side} thigh`,
        centre: between(body[side].hip, body[side].knee),
        radius: 7.5,
    }));
    return [...partsOf(body), ...thighs]
        .filter(({ name }) => !/hand|elbow|shoulder/.test(name))
        .flatMap(({ name, centre, radius }) =>
            beyond(
                radius - distanceToShape(centre, bar),
                GIVE_CM + 1,
                `the bar goes through the ${name}`,
            ),
        );
};

const isMeantToSlide = ({ from, to }: Span, side: Side, limb: 'Arm' | 'Leg') =>
    [from.key, to.key].some(
        (key) => (key[`${side}${limb}`] ?? key[limb === 'Arm' ? 'arms' : 'legs'])?.slides,
    );

/** How far the stiller of heel and toes is dragged along the floor during one move. */
const dragCm = (move: readonly Snapshot[], side: Side) =>
    move.slice(1).reduce((total, snapshot, index) => {
        const legs = [move[index] ?? snapshot, snapshot].map(
            ({ instant }) => instant.skeleton[`${side}Leg`],
        );
        const drags = [POINT_OF.Heel, POINT_OF.Toes].flatMap((pointOf) => {
            const [from, to] = legs.map(pointOf);
            return from && to && Math.max(from[1], to[1]) < TOUCHING_CM
                ? [distance(onFloor(from), onFloor(to))]
                : [];
        });
        return total + (drags.length > 0 ? Math.min(...drags) : 0);
    }, 0);

/** `move` runs from one key to the next, both included. */
export const slideFaults = (span: Span, move: readonly Snapshot[]) =>
    SIDES.filter((side) => !isMeantToSlide(span, side, 'Leg')).flatMap((side) =>
        beyond(dragCm(move, side), MOST_DRIFT_CM, `the ${side} foot slides on the floor`),
    );

export const gripFaults = (span: Span, move: readonly Snapshot[], furniture: readonly Shape[]) => {
    const [first, last] = [move[0], move.at(-1)];
    if (!first || !last || SIDES.some((side) => isMeantToSlide(span, side, 'Arm'))) return [];
    if (barInBothHands(first) && barInBothHands(last)) {
        const widths = move.map(({ body }) => distance(body.left.hand, body.right.hand) / 2);
        return beyond(
            Math.max(...widths) - Math.min(...widths),
            GIVE_CM,
            'the hands slide along the bar',
        );
    }
    return SIDES.flatMap((side) => {
        const start = first.body[side].hand;
        const isHolding =
            distance(start, last.body[side].hand) < GIVE_CM &&
            furniture.some(
                (shape) => isHandle(shape) && distanceToShape(start, shape) < TOUCHING_CM,
            );
        const strayCm = isHolding
            ? Math.max(...move.map(({ body }) => distance(start, body[side].hand)))
            : 0;
        return beyond(strayCm, MOST_DRIFT_CM, `the ${side} hand leaves its handle`);
    });
};
