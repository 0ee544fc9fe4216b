import { range } from 'es-toolkit';
import { frameAlong, pointIn } from '../space/frame';
import {
    add,
    along,
    between,
    cosDeg,
    direction,
    sinDeg,
    squareTo,
    type Vec,
} from '../space/vector';
import { post } from './furniture';
import { spotOn, type Spot } from './mounts';
import { sidesOf, sphere, tube, type Prop, type Sides } from './shapes';

/** An elastic band through any points. */
export const band =
    (...through: Spot[]): Prop =>
    (body) =>
        tube(
            through.map((spot) => spotOn(body, spot)),
            1,
            'band',
        );

/** A post with a band's knot at the given point. */
export const bandAnchor = (at: Vec): Prop => [
    post([at[0], Math.max(60, at[1] + 12), at[2]], 30),
    sphere(at, 4.2, 'band'),
];

export const bandFromAnchor = (anchor: Vec, sides: Sides = 'both'): Prop => [
    bandAnchor(anchor),
    sidesOf(sides).map((side) => band(anchor, (body) => body[side].hand)),
];

/** From under each foot to the hand of the same side. */
export const bandUnderFeet = (sides: Sides = 'both'): Prop =>
    sidesOf(sides).map((side) =>
        band(
            (body) => pointIn(body[side].sole, [2, 1, -6]),
            (body) => pointIn(body[side].sole, [2, 1, 6]),
            (body) => body[side].hand,
        ),
    );

export const bandBetweenHands = band(
    (body) => body.left.hand,
    (body) => body.right.hand,
);

export const bandBehindBack: Prop = ({ left, right, chest }) => {
    const around: Vec[] = [
        [-5, -11, -19],
        [-12, -10, -8],
        [-12, -10, 8],
        [-5, -11, 19],
    ];
    return band(left.hand, ...around.map((point) => pointIn(chest, point)), right.hand);
};

const LOOPS = {
    knees: { bone: 'thigh', downCm: 35, radius: 7 },
    ankles: { bone: 'shin', downCm: 35, radius: 4.2 },
    wrists: { bone: 'forearm', downCm: 22, radius: 3.4 },
} as const;

/** A small closed band round both limbs. */
export const bandLoop =
    (around: keyof typeof LOOPS): Prop =>
    (body) => {
        const { bone, downCm, radius } = LOOPS[around];
        const left = pointIn(body.left[bone], [0, -downCm, 0]);
        const right = pointIn(body.right[bone], [0, -downCm, 0]);
        const across = direction(left, right);
        const { x } = frameAlong(
            between(left, right),
            squareTo(across, add(body.left[bone].y, body.right[bone].y)),
            across,
        );
        const turn = (centre: Vec, start: number) =>
            range(start, start + 181, 30).map((angle) =>
                along(along(centre, x, radius * cosDeg(angle)), across, radius * sinDeg(angle)),
            );
        return tube([...turn(right, 0), ...turn(left, 180), along(right, x, radius)], 1.4, 'band');
    };
