import type { Motions, Posture } from '@catalogue/figure/motion';
import { monitor, rower, ROWER, skiErg } from '@catalogue/figure/props/cardio';
import { backrestBehind, post, seatUnder } from '@catalogue/figure/props/furniture';
import { handles } from '@catalogue/figure/props/machines';
import { beam, block, tube, type Prop } from '@catalogue/figure/props/shapes';
import { SIDES, type Arm } from '@catalogue/figure/rig/pose';
import { add, cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { hinged } from '@catalogue/motions/shared/standing';
import { cycle, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';

const createRowingPose = (
    seatX: number,
    lean: number,
    handleX: number,
    handleY: number,
): Posture => ({
    at: [seatX, ROWER.hipsCm, 0],
    lean,
    bend: 10,
    nod: -lean / 2 - 5,
    legs: ROWER.legs,
    arms: { hand: [handleX, handleY, 21], grip: 'overhand', elbowTo: [-0.6, -1, 0.6] },
});

const SKI_REACH: Posture = { ...hinged(8, 14), arms: { raise: 140, elbow: 40, isPlumb: true } };

const ARM_CRANK: Vec = [46, 98, 0];
const gripArmCrank = (degrees: number): Arm => ({
    hand: add(ARM_CRANK, [15 * sinDeg(degrees), 15 * cosDeg(degrees), 17]),
    grip: 'neutral',
});
const ERGOMETER_SEAT: Posture = { at: [0, 53, 0], legs: { foot: [44, 0, 22] } };
const ARM_ERGOMETER: Prop = [
    seatUnder(ERGOMETER_SEAT),
    backrestBehind(ERGOMETER_SEAT, 50),
    post([68, 98, 0]),
    beam([0, 3, 0], [68, 3, 0]),
    block([58, 98, 0], [40, 24, 12], 'plate', 8),
    monitor([68, 120, 0]),
    handles(),
    (body) =>
        SIDES.map((side) => {
            const [x, y, z] = body[side].hand;
            return tube([add(ARM_CRANK, [0, 0, z / 2]), [x, y, z / 2], [x, y, z]], 1.4);
        }),
];

export const ergometerMotions: Motions = {
    'rowing-machine': {
        keys: [
            stopAtPose(createRowingPose(-5, 20, 72, 68), 0.8),
            passThroughPose(createRowingPose(-36, 16, 38, 71), 0.45),
            passThroughPose(createRowingPose(-46, -18, 2, 75), 0.25),
            stopAtPose(createRowingPose(-46, -28, -40, 79), 0.3),
            passThroughPose(createRowingPose(-46, -18, 4, 75), 0.35),
            passThroughPose(createRowingPose(-44, 18, 33, 70), 0.35),
        ],
        props: [rower],
        view: 'side',
    },
    'ski-erg': {
        keys: [
            stopAtPose(SKI_REACH, 0.9),
            passThroughPose(
                { ...hinged(35, 42), bend: 14, arms: { raise: 40, elbow: 75, isPlumb: true } },
                0.35,
            ),
            stopAtPose(
                {
                    ...hinged(52, 58),
                    bend: 16,
                    arms: { raise: -28, out: 8, elbow: 14, isPlumb: true },
                },
                0.35,
            ),
        ],
        props: [skiErg],
        view: [96, 9],
    },
    'arm-ergometer': {
        keys: cycle(1.1, (phase) => ({
            ...ERGOMETER_SEAT,
            rightArm: gripArmCrank(360 * phase),
            leftArm: gripArmCrank(360 * phase + 180),
        })),
        props: [ARM_ERGOMETER],
        view: 'side',
    },
};
