import type { Posture } from '@catalogue/figure/motion';
import { bodyIn } from '@catalogue/figure/rig/body';
import { distance, type Vec } from '@catalogue/figure/space/vector';
import { ON_HANDS_CM } from '@catalogue/motions/shared/floor';
import { rep } from '@catalogue/motions/shared/tempo';
import { fitPose } from './fitting';
import { createSlantedPose, plantPalms } from './postures';
import type { PoseOverrides } from './timing';

/** A rep on handles whose straps keep their length: the body leans by as much as the arms take up. */
export const buildStrapRep = (
    start: Posture,
    overrides: PoseOverrides,
    anchor: Vec,
    tempo?: Parameters<typeof rep>[2],
) => {
    const strapCm = distance(bodyIn(start).right.hand, anchor);
    const end = fitPose(
        (lean) => ({ ...start, ...createSlantedPose(lean), ...overrides }),
        (body) => distance(body.right.hand, anchor) - strapCm,
        start.lean ?? 0,
    );
    return rep(start, end, tempo);
};

/** The end of a knee tuck from a plank, with the ankles at this height. */
export const createKneeTuck = (anklesCm: number): Posture => ({
    pin: 'shoulders',
    at: [-5, ON_HANDS_CM, 0],
    lean: 66 + anklesCm * 0.75,
    bend: 24,
    nod: -20,
    arms: plantPalms(0, 23),
    legs: { ankle: [-76, anklesCm, 7], point: 45, slides: true },
});
