import type { Motions, Posture } from '@catalogue/figure/motion';
import { box, post } from '@catalogue/figure/props/furniture';
import { lever } from '@catalogue/figure/props/machines';
import { bothSides, disc, hoop, rod, type Prop } from '@catalogue/figure/props/shapes';
import { landmine } from '@catalogue/figure/props/stations';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, WORLD } from '@catalogue/figure/space/frame';
import { subtract, type Vec } from '@catalogue/figure/space/vector';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { drawFootPlate, holdRail } from '../common/apparatus';
import { addProps, createLoad, createMotion } from '../common/load';
import { createCarriageLoad, drawTrunkPad, UNDER_SHOULDER_PADS } from './carriage';
import { createSquat } from './squat';

type PlatePosture = Posture & { lean: number; legs: LegPlant };

const drawPlateUnder = ({ legs: { foot, slope = 0 } }: PlatePosture) =>
    drawFootPlate([foot[0], foot[1], 0], slope);

const createRailSquat = (top: PlatePosture, side: 1 | -1 = -1) =>
    createMotion(
        createCarriageLoad(top, side, side > 0 ? 25 : 70),
        rep(
            top,
            { ...top, at: pointIn(bodyIn(top).hips, [0, side > 0 ? -50 : -40, 0]) },
            LOWER_FIRST,
        ),
        { props: [drawPlateUnder(top)] },
    );

const createHackSquat = (footOut: number) =>
    createRailSquat({
        at: [-22, 86, 0],
        lean: -35,
        legs: { foot: [38, 16, footOut], slope: 20, turn: footOut * 0.7 },
    });

const createLeverSquat = (top: PlatePosture, pivot: Vec, degrees: number) => {
    const at = pointIn(pitched(placed(WORLD, pivot), -degrees), subtract(top.at, pivot));
    const arms = bothSides((sign) => {
        const sidePivot: Vec = [pivot[0], pivot[1], sign * 22];
        return [
            post(sidePivot, 20),
            [5, 58].map((upCm) => lever(sidePivot, ({ hips }) => pointIn(hips, [-19, upCm, 0]))),
        ];
    });
    return createMotion(
        UNDER_SHOULDER_PADS,
        rep(top, { ...top, at, lean: top.lean + degrees }, LOWER_FIRST),
        {
            props: [drawTrunkPad(-1), arms, drawPlateUnder(top)],
        },
    );
};

const BELT_PLATFORM_CM = 40;
const BELT: Prop = [
    bothSides((sign) => box([0, BELT_PLATFORM_CM, sign * 33], 60, 38)),
    ({ hips }) => {
        const weight: Vec = [6, hips.origin[1] - 62, 0];
        return [
            hoop(pointIn(hips, [0, 7, 0]), hips.y, 15.5, 3, 'iron'),
            rod(pointIn(hips, [15, 5, 0]), weight, 1),
            disc(weight, [0, 0, 1], 19, 12),
            lever([75, 10, 0], weight),
        ];
    },
];

const LANDMINE_ON_SHOULDER = createLoad(
    {
        rightArm: { hand: [14, 14, 14], from: 'chest', elbowTo: [0.5, -1, 0.2], grip: 'neutral' },
        leftArm: { hand: [17, 12, -11], from: 'chest', elbowTo: [0.5, -1, 0.2], grip: 'neutral' },
    },
    landmine([-215, 0, 14], ({ chest }) => pointIn(chest, [14, 15, 14])),
    { view: 'side' },
);

export const machineSquatMotions: Motions = {
    'hack-squat': createHackSquat(19),
    'narrow-stance-hack-squat': { ...createHackSquat(8), view: 'frontQuarter' },
    'reverse-hack-squat': createRailSquat(
        { at: [0, 101, 0], lean: 35, nod: -15, legs: { foot: [0, 10, 19], slope: -10, turn: 14 } },
        1,
    ),
    'lying-machine-squat': createRailSquat({
        at: [0, 62, 0],
        lean: -88,
        legs: { foot: [90, 80, 17], slope: 90, turn: 10 },
    }),
    'pendulum-squat': createLeverSquat(
        { at: [-14, 97, 0], lean: -32, legs: { foot: [33, 20, 17], slope: 18, turn: 12 } },
        [-125, 78, 0],
        26,
    ),
    'machine-squat': createLeverSquat(
        { at: [-22, 94, 0], lean: -8, legs: { foot: [10, 7, 19], turn: 16 } },
        [-125, 55, 0],
        22,
    ),
    'belt-squat': createSquat(
        { ...addProps(holdRail(44, 145), BELT), squatLean: 26 },
        { depth: 0.92, raisedCm: BELT_PLATFORM_CM },
    ),
    'landmine-hack-squat': createSquat(LANDMINE_ON_SHOULDER, {
        top: { at: [-42, 90, 0], lean: -26 },
        bottom: { at: [-34, 46, 0], lean: -8, nod: 0 },
    }),
};
