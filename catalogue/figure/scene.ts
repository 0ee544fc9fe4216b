import { maxBy, range, sumBy } from 'es-toolkit';
import type { Motion } from './motion';
import type { Blob } from './props/measure';
import type { Prop, Shape } from './props/shapes';
import { bodyIn, type Body } from './rig/body';
import { SIDES } from './rig/pose';
import { HEEL, PAD_RADIUS_CM, SIZE, TOE_CM } from './rig/proportions';
import { pointIn } from './space/frame';
import { distance, lerp, subtract, type Vec } from './space/vector';
import type { Instant } from './timeline/move';
import { buildTimeline, type Timeline } from './timeline/timeline';

/** Everything that moves, at one time. */
export interface Snapshot {
    timeS: number;
    instant: Instant;
    body: Body;
    shapes: Shape[];
}

export interface Scene {
    motion: Motion;
    timeline: Timeline;
    furniture: Shape[];
    snapshotAt: (timeS: number) => Snapshot;
}

type Drawing = (body: Body) => Prop;

const unpack = (prop: Prop, shapes: Shape[], onDrawing: (drawing: Drawing) => void) => {
    if (typeof prop === 'function') onDrawing(prop);
    else if ('kind' in prop) shapes.push(prop);
    else for (const part of prop) unpack(part, shapes, onDrawing);
};

export const buildScene = (motion: Motion): Scene => {
    const timeline = buildTimeline(motion);
    const furniture: Shape[] = [];
    const drawings: Drawing[] = [];
    unpack([motion.keys[0]?.furniture ?? [], motion.props ?? []], furniture, (drawing) =>
        drawings.push(drawing),
    );

    const snapshotAt = (timeS: number) => {
        const instant = timeline.instantAt(timeS);
        const body = timeline.bodyAt(timeS, instant);
        const shapes: Shape[] = [];
        const draw = (drawing: Drawing) => unpack(drawing(body), shapes, draw);
        drawings.forEach(draw);
        return { timeS, instant, body, shapes };
    };
    return { motion, timeline, furniture, snapshotAt };
};

const SAMPLE_EVERY_S = 0.25;

/** For each move, snapshots from its first key up to, but without, the next key. */
export const sampleMoves = ({ timeline, snapshotAt }: Scene): Snapshot[][] =>
    timeline.spans.map(({ leaveS, endS }) => {
        const count = Math.min(4, Math.ceil((endS - leaveS) / SAMPLE_EVERY_S - 0.3) + 1);
        return range(count).map((step) => snapshotAt(lerp(leaveS, endS, step / count)));
    });

export interface BodyPart extends Blob {
    name: string;
}

const part = (name: string, centre: Vec, radius: number): BodyPart => ({ name, centre, radius });

/** Spheres at the body's extremes, for framing it and keeping it out of the floor. */
export const partsOf = (body: Body): BodyPart[] => [
    part('head', body.head.origin, 10),
    part('chest', pointIn(body.chest, [0, -6, 0]), 10),
    part('waist', body.ribs.origin, 9),
    part('pelvis', body.hips.origin, 10),
    ...SIDES.flatMap((side) => {
        const { shoulder, elbow, wrist, knee, foot, toes } = body[side];
        return [
            part(`${side} shoulder`, shoulder, 5.5),
            part(`${side} elbow`, elbow, 4),
            part(`${side} hand`, pointIn(wrist, [0, -9, 0]), 2),
            part(`${side} knee`, knee, 5.5),
            part(`${side} heel`, pointIn(foot, HEEL), PAD_RADIUS_CM),
            part(`${side} toes`, pointIn(toes, [TOE_CM, 0, 0]), 1.5),
        ];
    }),
];

const offsetsFromHips = (body: Body) =>
    partsOf(body).map(({ centre }) => subtract(centre, body.hips.origin));
const STANDING = offsetsFromHips(bodyIn({ at: [0, SIZE.hipHeight, 0] }));

/** The time of the key that says most about the exercise. */
export const posterTimeOf = ({ motion, timeline }: Scene) => {
    const unlikeStanding = (timeS: number) =>
        sumBy(offsetsFromHips(timeline.bodyAt(timeS)), (offset, index) =>
            distance(offset, STANDING[index] ?? offset),
        );
    const times = timeline.spans.map(({ arriveS }) => arriveS);
    return (
        (motion.posterKey === undefined ? maxBy(times, unlikeStanding) : times[motion.posterKey]) ??
        0
    );
};
