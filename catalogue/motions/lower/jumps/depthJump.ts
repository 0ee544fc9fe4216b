import type { Key, Motion, Motions } from '@catalogue/figure/motion';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { createTurnKeys, rotateKey, translateKeys } from '../common/poses';
import { BOX, BOX_DISTANCE_CM, BOX_HEIGHT_CM, CLIMB, plantFoot } from '../lunges/stepUp';
import { createJumpKeys, FLIGHT_LEG, poseCrouch, standAt, swingArms } from './jump';

const DROP_POSITION: Vec = [BOX_DISTANCE_CM, 0, 0];
const EDGE_POSITION: Vec = [8, BOX_HEIGHT_CM, 0];

/** Steps off the box, performs `landingKeys`, then turns and climbs back up. */
const createDepthDrop = (landingKeys: readonly Key[]): Motion => ({
    keys: [
        standAt(EDGE_POSITION),
        passThroughPose(
            {
                at: [18, BOX_HEIGHT_CM + 90, 0],
                lean: 5,
                leftLeg: plantFoot(8, BOX_HEIGHT_CM),
                rightLeg: { hip: 32, knee: 14, isPlumb: true },
                arms: swingArms(25),
            },
            0.6,
        ),
        passThroughPose(
            {
                at: [44, BOX_HEIGHT_CM + 80, 0],
                lean: 6,
                legs: { ...FLIGHT_LEG, hip: 18, knee: 26, point: 20 },
                leftLeg: { ...FLIGHT_LEG, hip: 25, knee: 75 },
                arms: swingArms(10),
            },
            0.25,
        ),
        passThroughPose(
            {
                at: [BOX_DISTANCE_CM - 5, 94, 0],
                lean: 12,
                legs: { ...plantFoot(BOX_DISTANCE_CM, 0), heel: 20 },
                arms: swingArms(-10),
            },
            0.16,
        ),
        ...landingKeys,
        standAt(DROP_POSITION),
        ...translateKeys(createTurnKeys(false), DROP_POSITION),
        ...[
            stopAtPose(standAt([-BOX_DISTANCE_CM, 0, 0]), 0.28),
            ...CLIMB.map((pose) => passThroughPose(pose, 0.38)),
            stopAtPose(standAt([-8, BOX_HEIGHT_CM, 0]), 0.3),
        ].map((key) => rotateKey(key, 180)),
        ...translateKeys(createTurnKeys(true), EDGE_POSITION),
    ],
    props: [BOX],
    view: [72, 10],
    posterKey: 1,
});

const poseDropLanding = (depth: number, armRaise: number) =>
    movePose(poseCrouch(depth, 'hip', swingArms(armRaise)), DROP_POSITION);

export const depthJumpMotions: Motions = {
    'depth-jump': createDepthDrop([
        stopAtPose(poseDropLanding(0.35, -50), 0.14),
        ...createJumpKeys({
            from: DROP_POSITION,
            riseCm: 40,
            apex: { arms: swingArms(168, 5) },
        }).slice(1),
    ]),
    'depth-drop': createDepthDrop([stopAtPose(poseDropLanding(0.55, 80), 0.25, 2)]),
};
