import type { BodySide } from '../rig/body';
import { frameAlong, pointIn, type Frame } from '../space/frame';
import { along, between, smoothStep, squareTo, unit, type Vec } from '../space/vector';
import { inHand, inHands, loose, type Mount } from './mounts';
import {
    block,
    bothSides,
    disc,
    hoop,
    rod,
    sidesOf,
    sphere,
    tube,
    type Material,
    type Prop,
    type Sides,
} from './shapes';

/** Also the height of a loaded bar on the floor. */
export const PLATE_RADIUS_CM = 22.5;

const section = (frame: Frame, from: number, to: number, radius: number, material?: Material) =>
    rod(pointIn(frame, [0, 0, from]), pointIn(frame, [0, 0, to]), radius, material);

/** A sleeve that starts `startCm` along the frame's z axis, with its plate and collars. */
export const loadedSleeve = (frame: Frame, startCm: number, plateRadius: number): Prop => {
    const part = (from: number, to: number, radius: number, material?: Material) =>
        section(
            frame,
            startCm + Math.sign(startCm) * from,
            startCm + Math.sign(startCm) * to,
            radius,
            material,
        );
    return [
        part(0, 22, 2.4),
        part(0, 2, 3.8),
        plateRadius > 0
            ? [
                  part(2, 7.5, plateRadius, 'plate'),
                  part(1.7, 7.8, plateRadius * 0.3, 'frame'),
                  part(7.5, 10.5, 3.8),
              ]
            : [],
    ];
};

/** A `plateRadius` of 0 is an empty bar. */
export const barbell =
    (mount = inHands, plateRadius = PLATE_RADIUS_CM): Prop =>
    (body) => {
        const frame = mount(body);
        return [
            section(frame, -63, 63, 1.5),
            bothSides((sign) => loadedSleeve(frame, sign * 62, plateRadius)),
        ];
    };

export const ezBar =
    (mount = inHands): Prop =>
    (body) => {
        const frame = mount(body);
        const bends: Vec[] = [
            [0, -2, 0],
            [0, -2, 8],
            [0, 2, 20],
            [0, -1, 30],
            [0, 0, 34],
            [0, 0, 40],
        ];
        return bothSides((sign) => [
            tube(
                bends.map(([x, y, z]) => pointIn(frame, [x, y, sign * z])),
                1.4,
            ),
            loadedSleeve(frame, sign * 39, 13),
        ]);
    };

/** For neutral hands 30 cm out. On the floor the handles are 32 cm high. */
export const trapBar: Prop = (body) => {
    const frame = frameAlong(body.hands, [0, 1, 0], inHands(body).z);
    const axle = { ...frame, origin: pointIn(frame, [0, -9.5, 0]) };
    return bothSides((sign) => {
        const through = (points: Vec[]) =>
            tube(
                points.map(([x, y, z]) => pointIn(axle, [x, y, sign * z])),
                1.6,
            );
        return [
            through([
                [38, 0, 0],
                [38, 0, 20],
                [0, 0, 46],
                [-38, 0, 20],
                [-38, 0, 0],
            ]),
            through([
                [23, 0, 30],
                [12, 9.5, 30],
                [-12, 9.5, 30],
                [-23, 0, 30],
            ]),
            loadedSleeve(axle, sign * 46, PLATE_RADIUS_CM),
        ];
    });
};

export const stick =
    (mount = inHands, lengthCm = 140): Prop =>
    (body) =>
        section(mount(body), -lengthCm / 2, lengthCm / 2, 1.4, 'rope');

export const dumbbell =
    (mount: Mount): Prop =>
    (body) => {
        const frame = mount(body);
        return [
            section(frame, -15.4, 15.4, 1.6),
            bothSides((sign) => section(frame, sign * 7, sign * 15, 6.6, 'iron')),
        ];
    };

export const dumbbells = (sides: Sides = 'both'): Prop =>
    sidesOf(sides).map((side) => dumbbell(inHand(side)));

/** A plate whose face looks along the mount's x, y or z axis. Hold its rim with hands 17 cm out. */
export const plate =
    (mount = inHands, facing: 'x' | 'y' | 'z' = 'x', radius = 17): Prop =>
    (body) => {
        const { origin, [facing]: axis } = mount(body);
        return [
            disc(origin, axis, radius - 1, 2.4),
            disc(origin, axis, 3.6, 3.4, 'steel'),
            hoop(origin, axis, radius - 1, 1.9, 'iron'),
        ];
    };

const bell = (handle: Vec, toBell: Vec, across: Vec): Prop => {
    const frame = frameAlong(handle, toBell, across);
    const horn: Vec[] = [
        [0, 12, -6],
        [0, 4, -8],
        [0, 0, -5.5],
        [0, 0, 5.5],
        [0, 4, 8],
        [0, 12, 6],
    ];
    return [
        tube(
            horn.map((point) => pointIn(frame, point)),
            1.6,
            'iron',
        ),
        sphere(pointIn(frame, [0, 16, 0]), 9.5, 'iron'),
    ];
};

/**
 * `inLine` extends the forearm (swings, bottoms-up), `racked` lies on the back of the forearm, and
 * `turning` is in line until the forearm points up and then racked (cleans, snatches).
 */
type BellLie = 'hanging' | 'inLine' | 'racked' | 'turning';

const bellHeading = ({ grip }: BodySide, lie: BellLie): Vec => {
    if (lie === 'hanging') return [0, -1, 0];
    const inLine = along([0, 0, 0], grip.y, -1);
    const racked = unit(along(grip.z, grip.y, 0.62));
    if (lie === 'turning') return between(inLine, racked, smoothStep(0.1, 0.8, inLine[1]));
    return lie === 'racked' ? racked : inLine;
};

/** One in each of the given hands. On the floor the handle is 26 cm high. */
export const kettlebells =
    (sides: Sides = 'both', lie: BellLie = 'turning'): Prop =>
    (body) =>
        sidesOf(sides).map((side) =>
            bell(body[side].hand, bellHeading(body[side], lie), body[side].grip.x),
        );

/** One in both hands (4 cm out), or by the horns (8 cm out), or on another mount. */
export const kettlebell =
    (lie: 'hanging' | 'inLine' | 'byHorns' = 'hanging', mount = inHands): Prop =>
    (body) => {
        const { origin, y, z } = mount(body);
        if (lie === 'byHorns') {
            const down = squareTo(z, along([0, -1, 0], body.chest.y, -1));
            return bell(along(origin, down, -5), down, z);
        }
        return bell(origin, lie === 'hanging' ? [0, -1, 0] : along([0, 0, 0], y, -1), z);
    };

/** Hold it with neutral hands as far out as its radius. */
export const medicineBall =
    (mount = loose, radius = 14): Prop =>
    (body) =>
        sphere(mount(body).origin, radius);

export const sandbag =
    (mount = loose): Prop =>
    (body) => {
        const frame = mount(body);
        return [
            block(frame, [23, 23, 66], 'wood', 11),
            bothSides((sign) => section(frame, sign * 12, sign * 16, 12.3, 'iron')),
        ];
    };
