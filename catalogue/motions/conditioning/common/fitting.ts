import { clamp } from 'es-toolkit';
import type { Posture } from '@catalogue/figure/motion';
import { spotOn, type Spot } from '@catalogue/figure/props/mounts';
import { forSide } from '@catalogue/figure/props/stations';
import { bodyIn, type Body } from '@catalogue/figure/rig/body';
import type { Arm, ArmReach, LegPlant, Side } from '@catalogue/figure/rig/pose';
import { BALL, MID_SOLE, SIZE } from '@catalogue/figure/rig/proportions';
import {
    add,
    along,
    atanDeg,
    direction,
    distance,
    subtract,
    type Vec,
} from '@catalogue/figure/space/vector';
import { TALL_CM } from '@catalogue/motions/shared/standing';

const LEG_CM = SIZE.thigh + SIZE.shin;

/** Solves for the `createPose` argument at which `measureErrorCm` is zero, by Newton's method. */
export const fitPose = (
    createPose: (value: number) => Posture,
    measureErrorCm: (body: Body) => number,
    initialValue: number,
) => {
    const measureErrorAt = (value: number) => measureErrorCm(bodyIn(createPose(value)));
    let value = initialValue;
    for (let iteration = 0; iteration < 6; iteration++) {
        const errorCm = measureErrorAt(value);
        if (Math.abs(errorCm) < 0.2) break;
        value -= clamp(errorCm / (measureErrorAt(value + 1) - errorCm), -12, 12);
    }
    return createPose(value);
};

/** Hips raised between straight legs and a point `reachCm` up the line of the trunk. */
export const placeHipsBetween = (ankle: Vec, ahead: Vec, reachCm: number = SIZE.trunk): Posture => {
    const from: Vec = [ankle[0], ankle[1], 0];
    const spanCm = distance(from, ahead);
    const [x, y] = direction(from, ahead);
    const alongCm = Math.min(LEG_CM, (LEG_CM ** 2 - reachCm ** 2 + spanCm ** 2) / (2 * spanCm));
    const hipPosition = along(
        along(from, [x, y, 0], alongCm),
        [-y, x, 0],
        Math.sqrt(LEG_CM ** 2 - alongCm ** 2),
    );
    return { at: hipPosition, lean: atanDeg(ahead[0] - hipPosition[0], ahead[1] - hipPosition[1]) };
};

/** As `placeHipsBetween`, from planted feet. */
export const createPikePose = (legs: LegPlant, ahead: Vec, reachCm?: number): Posture => {
    const { ankle } = bodyIn({ at: add(legs.foot, [0, TALL_CM, 0]), legs }).right;
    return { ...placeHipsBetween(ankle, ahead, reachCm), legs };
};

/** The same pose placed by its hips, with its toes planted, so that any limb is free to move. */
export const plantToes = (pose: Posture): Posture & { legs: LegPlant } => {
    const { hips, right } = bodyIn(pose);
    return {
        ...pose,
        pin: 'hips',
        at: hips.origin,
        level: undefined,
        lean: atanDeg(hips.y[0], hips.y[1]),
        legs: {
            foot: subtract(right.toes.origin, subtract(BALL, MID_SOLE)),
            heel: atanDeg(-right.foot.x[1], right.foot.x[0]),
        },
    };
};

type HandOptions = Omit<ArmReach, 'hand'>;

/** Targets one hand at `spot`, resolved against the posed body. */
export const placeHand = (
    pose: Posture,
    side: Side,
    spot: Spot,
    options?: HandOptions,
): Posture => ({
    ...pose,
    [`${side}Arm`]: { hand: forSide(spotOn(bodyIn(pose), spot), side), ...options },
});

/** Targets both hands, `apartCm` apart, at `spot`, resolved against the posed body. */
export const placeHands = (
    pose: Posture,
    spot: Spot,
    apartCm = 14,
    options?: HandOptions,
): Posture => {
    const [x, y, z] = spotOn(bodyIn(pose), spot);
    const createArm = (out: number): Arm => ({
        hand: [x, y, out + apartCm / 2],
        grip: 'neutral',
        ...options,
    });
    return { ...pose, rightArm: createArm(z), leftArm: createArm(-z) };
};
