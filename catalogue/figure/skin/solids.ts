import { SIDES, type Side } from '../rig/pose';
import { frameAlong, pointIn } from '../space/frame';
import { between, distance, subtract, type Vec } from '../space/vector';
import { ANATOMY, type Form, type Region } from './anatomy';
import { boneFrame, boneIndex, isOnSpine, MODELLING_POSE, type BoneName } from './bones';

/** A form of the anatomy, placed in the modelling pose. */
export interface Solid {
    bone: number;
    region: Region;
    least: Vec;
    most: Vec;
    /** To the surface; negative inside. */
    distanceAt: (x: number, y: number, z: number) => number;
}

const { max, min, sqrt } = Math;

const place = ({ kind, region, radii, ...ends }: Form, name: BoneName, side: Side): Solid => {
    const bone = boneFrame(MODELLING_POSE, name, side);
    const from = pointIn(bone, ends.from);
    const to = pointIn(bone, ends.to);
    const axes = frameAlong(between(from, to), subtract(to, from), bone.z);
    const [[ox, oy, oz], [ax, ay, az], [bx, by, bz], [cx, cy, cz]] = [
        axes.origin,
        axes.x,
        axes.y,
        axes.z,
    ];
    const half = distance(from, to) / 2;
    const [first, second] = radii;

    const distanceAt = (x: number, y: number, z: number) => {
        const deep = (x - ox) * ax + (y - oy) * ay + (z - oz) * az;
        const long = (x - ox) * bx + (y - oy) * by + (z - oz) * bz;
        const wide = (x - ox) * cx + (y - oy) * cy + (z - oz) * cz;
        if (kind === 'taper') {
            const nearest = max(-half, min(half, long));
            const radius = first + ((second - first) * (nearest + half)) / (2 * half);
            return sqrt(deep * deep + (long - nearest) ** 2 + wide * wide) - radius;
        }
        const a = deep / first;
        const b = long / half;
        const c = wide / second;
        const level = sqrt(a * a + b * b + c * c);
        return (
            (level * (level - 1)) /
            (sqrt((a / first) ** 2 + (b / half) ** 2 + (c / second) ** 2) + 1e-9)
        );
    };

    const corner = (pick: typeof min, margin: number): Vec => [
        pick(from[0], to[0]) + margin,
        pick(from[1], to[1]) + margin,
        pick(from[2], to[2]) + margin,
    ];
    const girth = max(first, second);
    return {
        bone: boneIndex(name, side),
        region,
        distanceAt,
        least: corner(min, -girth),
        most: corner(max, girth),
    };
};

export const placeSolids = (): Solid[] =>
    (Object.entries(ANATOMY) as [BoneName, readonly Form[]][]).flatMap(([name, forms]) =>
        forms.flatMap((form) => {
            const isCentral = isOnSpine(name) && form.from[2] === 0 && form.to[2] === 0;
            return (isCentral ? (['right'] as const) : SIDES).map((side) =>
                place(form, name, side),
            );
        }),
    );
