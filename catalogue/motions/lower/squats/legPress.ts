import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bandUnderFeet } from '@catalogue/figure/props/bands';
import { backrestBehind, post, seatUnder } from '@catalogue/figure/props/furniture';
import { handles, weightStack } from '@catalogue/figure/props/machines';
import { beam, block, bothSides, disc, type Prop } from '@catalogue/figure/props/shapes';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, shifted, WORLD } from '@catalogue/figure/space/frame';
import { sinDeg } from '@catalogue/figure/space/vector';
import { supine } from '../../shared/floor';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { createRoundTrip, FLOOR_VIEW, pivotOnForefoot } from '../common/poses';

/** `track` has its origin at the hips, x along the push and y toward the top of the platform. */
const createPressMachine = (angle: number, hipsCm: number, lean: number) => {
    const seat: Posture = {
        at: [0, hipsCm, 0],
        lean,
        nod: 8,
        arms: { hand: [2, -4, 28], from: 'hips', grip: 'neutral' },
    };
    const track = pitched(placed(WORLD, seat.at), angle);
    const rails = bothSides((sign) => {
        const near = pointIn(track, [40, -26, sign * 34]);
        const far = pointIn(track, [135, -26, sign * 34]);
        return [beam(near, far), post(near, 14), post(far, 14)];
    });
    const drawPlatform: Prop = ({ dial }) => [
        block(shifted(track, [dial + 1.5, 16, 0]), [3, 52, 76], 'plate'),
        bothSides((sign) => [
            beam(
                pointIn(track, [dial + 4, 16, sign * 34]),
                pointIn(track, [dial + 30, -26, sign * 34]),
            ),
            angle > 0 ? disc(pointIn(track, [dial + 28, -4, sign * 44]), track.z, 21, 8) : [],
        ]),
    ];
    const stack = angle > 0 ? [] : weightStack([70, 0, -62], ({ dial }) => dial - 55);
    return {
        seat,
        track,
        slope: 90 + angle,
        props: [seatUnder(seat), backrestBehind(seat), handles(), rails, drawPlatform, stack],
    };
};

type PressMachine = ReturnType<typeof createPressMachine>;

const INCLINED = createPressMachine(42, 44, -58);
const HORIZONTAL = createPressMachine(0, 60, -24);
const VERTICAL = createPressMachine(84, 30, -86);

const posePress = (
    { seat }: PressMachine,
    leg: LegPlant,
    distanceCm: number,
    isOneLeg: boolean,
): Posture => ({
    ...seat,
    dial: distanceCm,
    rightLeg: leg,
    leftLeg: isOneLeg ? { foot: [44, 0, 18] } : leg,
});

const createLegPress = (
    machine: PressMachine,
    { upCm = 14, outCm = 17, isOneLeg = false } = {},
): Motion => {
    const { track, slope, props } = machine;
    const getPose = (distanceCm: number) =>
        posePress(
            machine,
            {
                foot: pointIn(track, [distanceCm, upCm, outCm]),
                slope,
                turn: outCm - 5,
                slides: true,
            },
            distanceCm,
            isOneLeg,
        );
    const straight = getPose(8 + Math.sqrt(83.5 ** 2 - (upCm - 5) ** 2 - (outCm - 9) ** 2));
    return {
        keys:
            machine === HORIZONTAL
                ? rep(getPose(62), straight)
                : rep(straight, getPose(61), LOWER_FIRST),
        props,
        view: outCm === 17 || isOneLeg ? [110, 16] : [140, 30],
    };
};

const createCalfPress = (machine: PressMachine, isOneLeg = false): Motion => {
    const { track, slope, props } = machine;
    const getPose = (heel: number) => {
        const distanceCm = 90 + 12 * sinDeg(heel);
        const flat: LegPlant = { foot: pointIn(track, [distanceCm, -13, 11]), slope, slides: true };
        return posePress(machine, pivotOnForefoot(flat, heel), distanceCm, isOneLeg);
    };
    return { keys: createRoundTrip([-14, 0, 42].map(getPose), 0.9, 1.3), props, view: [118, 22] };
};

const poseBandPress = (hip: number, knee: number): Posture => ({
    ...supine(),
    arms: { raise: -5, out: 12, elbow: 95, isFist: true },
    legs: { hip, knee, out: 3 },
});

export const legPressMotions: Motions = {
    'leg-press': createLegPress(INCLINED),
    'narrow-stance-leg-press': createLegPress(INCLINED, { outCm: 8 }),
    'wide-stance-leg-press': createLegPress(INCLINED, { outCm: 30 }),
    'feet-high-leg-press': createLegPress(INCLINED, { upCm: 28 }),
    'feet-low-leg-press': createLegPress(INCLINED, { upCm: 3 }),
    'single-leg-press': createLegPress(INCLINED, { outCm: 11, isOneLeg: true }),
    'seated-leg-press': createLegPress(HORIZONTAL),
    'single-leg-seated-leg-press': createLegPress(HORIZONTAL, { outCm: 11, isOneLeg: true }),
    'vertical-leg-press': createLegPress(VERTICAL, { upCm: 8 }),
    'band-leg-press': {
        keys: rep(poseBandPress(115, 110), poseBandPress(42, 5)),
        props: [bandUnderFeet()],
        view: FLOOR_VIEW,
    },
    'leg-press-calf-raise': createCalfPress(INCLINED),
    'single-leg-leg-press-calf-raise': createCalfPress(INCLINED, true),
    'machine-calf-extension': createCalfPress(HORIZONTAL),
};
