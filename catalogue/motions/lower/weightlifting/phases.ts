import type { Key, Posture } from '@catalogue/figure/motion';
import type { Arm, LegPlant } from '@catalogue/figure/rig/pose';
import { add } from '@catalogue/figure/space/vector';
import { armsHanging } from '../../shared/arms';
import { hinged, squatting, STANCES, standing, TALL_CM, type Stance } from '../../shared/standing';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { drawBlocks } from '../common/apparatus';
import {
    hangArms,
    KNEE_HEIGHT_CM,
    poseKneePull,
    posePull,
    reachDown,
    type Hang,
} from '../common/hang';
import { createMotion } from '../common/load';
import type { Implement } from './implements';

export type Start = 'floor' | 'blocks' | 'hang' | 'lowHang' | 'dip' | 'swing';
export type Catch = 'squat' | 'power' | 'standing' | 'split';

const DIP_HIP_HEIGHT_CM = 79;

export const poseDip = (stance: Stance, arms?: Arm): Posture => ({
    at: [-7, DIP_HIP_HEIGHT_CM, 0],
    lean: 3,
    legs: STANCES[stance],
    arms,
});

/** Hips, knees and ankles fully extended. */
export const poseExtension = (stance: Stance, arms?: Arm): Posture => ({
    at: [1, TALL_CM, 0],
    lean: -5,
    legs: { ...STANCES[stance], heel: 26 },
    arms,
});

export const poseStanding = (stance: Stance, arms?: Arm): Posture => ({
    ...standing(stance),
    arms,
});

export const poseBackswing = ({ stance, handOut, grip }: Hang): Posture => ({
    ...hinged(66, 48, stance),
    arms: armsHanging(handOut, grip, -42),
});

/** The feet move out from hip width to receive the load. */
const getCatchStance = ({ hang }: Implement): Stance =>
    hang.stance === 'hip' ? 'shoulder' : hang.stance;

/** The keys before the extension, and those that return to the first of them. */
const createStartKeys = (
    { hang, floorHeightCm }: Implement,
    start: Start,
): { ascent: Key[]; descent: Key[] } => {
    const upright = stopAtPose(
        poseStanding(hang.stance, reachDown(hang, hang.standingX + 2)),
        0.35,
        0.25,
    );
    const atKnees = poseKneePull(hang);
    switch (start) {
        case 'floor':
            return {
                ascent: [
                    stopAtPose(
                        posePull(hang, floorHeightCm, 62 - floorHeightCm / 2 + hang.loweredX / 2),
                        0.5,
                        0.4,
                    ),
                    passThroughPose(atKnees, 0.5),
                ],
                descent: [upright, passThroughPose(atKnees, 0.5)],
            };
        case 'blocks':
            return { ascent: [stopAtPose(atKnees, 0.8, 0.6)], descent: [upright] };
        case 'hang':
            return { ascent: [stopAtPose(posePull(hang, 57, 44), 0.8, 0.1)], descent: [upright] };
        case 'lowHang':
            return {
                ascent: [
                    stopAtPose(posePull(hang, 40, 60), 1, 0.1),
                    passThroughPose(posePull(hang, 57, 48), 0.3),
                ],
                descent: [upright],
            };
        case 'dip':
            return {
                ascent: [
                    stopAtPose(
                        hangArms({ ...poseDip(hang.stance), at: [-8, 85, 0] }, hang, 10),
                        0.6,
                    ),
                ],
                descent: [upright],
            };
        case 'swing':
            return {
                ascent: [stopAtPose(poseBackswing(hang), 0.35)],
                descent: [passThroughPose(hangArms(hinged(14, 16, hang.stance), hang, 20), 0.18)],
            };
    }
};

/** A whole loop: the pull from `start`, then `finishKeys`, then the return to `start`. */
export const createLift = (implement: Implement, start: Start, finishKeys: readonly Key[]) => {
    const { load, hang } = implement;
    const { ascent, descent } = createStartKeys(implement, start);
    const arms = { ...reachDown(hang, hang.standingX + 7), shrug: 4 };
    const extension =
        start === 'swing' ? poseStanding(hang.stance, arms) : poseExtension(hang.stance, arms);
    const extensionKey =
        finishKeys.length > 0
            ? passThroughPose(extension, 0.28)
            : stopAtPose(extension, 0.35, 0.15);
    const keys = [...ascent, extensionKey, ...finishKeys, ...descent];
    return createMotion(load, keys, {
        props: start === 'blocks' ? [drawBlocks(KNEE_HEIGHT_CM)] : [],
        posterKey: keys.findIndex((key, index) => index >= ascent.length && !key.flows),
    });
};

const FRONT_FOOT: LegPlant = { foot: [38, 0, 14] };
const REAR_FOOT: LegPlant = { foot: [-58, 0, 14], heel: 50 };

/** Receives the load with `arms` and recovers to standing. */
const createCatchKeys = (implement: Implement, style: Catch, arms: Arm): Key[] => {
    const { stance } = implement.hang;
    const upright = poseStanding(stance, arms);
    if (style === 'standing') return [stopAtPose(upright, 0.25, 0.45)];
    if (style === 'split')
        return [
            stopAtPose(
                { at: [-5, 72, 0], lean: 2, leftLeg: FRONT_FOOT, rightLeg: REAR_FOOT, arms },
                0.25,
                0.45,
            ),
            stopAtPose(
                { at: [-18, 87, 0], lean: 2, leftLeg: STANCES[stance], rightLeg: REAR_FOOT, arms },
                0.55,
            ),
            stopAtPose(upright, 0.5, 0.3),
        ];
    const catchStance = getCatchStance(implement);
    const isSquat = style === 'squat';
    const recovered = poseStanding(catchStance, arms);
    const stepsIn =
        catchStance === stance
            ? []
            : [
                  stopAtPose({ ...recovered, rightLeg: STANCES[stance] }, 0.22),
                  stopAtPose(upright, 0.22),
              ];
    return [
        stopAtPose(
            { ...squatting(isSquat ? 1 : 0.34, catchStance, isSquat ? 23 : 15), arms },
            isSquat ? 0.38 : 0.2,
            0.15,
        ),
        stopAtPose(recovered, isSquat ? 0.95 : 0.5, 0.2),
        ...stepsIn,
    ];
};

/** The body on its way under the load. It stays tall for a standing catch. */
const poseTransition = ({ hang }: Implement, style: Catch, arms: Arm): Posture =>
    style === 'standing'
        ? poseStanding(hang.stance, arms)
        : { at: [-7, 87, 0], lean: 3, legs: { ...STANCES[hang.stance], heel: 12 }, arms };

const createTurnoverKeys = (implement: Implement, style: Catch): Key[] => {
    const poseTop = style === 'standing' ? poseStanding : poseExtension;
    return [
        passThroughPose(poseTop(implement.hang.stance, implement.highPull), 0.2),
        passThroughPose(poseTransition(implement, style, implement.turnover), 0.12),
    ];
};

export const createCleanKeys = (implement: Implement, style: Catch): Key[] => [
    ...createTurnoverKeys(implement, style),
    ...createCatchKeys(implement, style, implement.rack),
];

export const createSnatchKeys = (implement: Implement, style: Catch): Key[] => {
    const transition = poseTransition(implement, style, implement.press);
    return [
        ...createTurnoverKeys(implement, style),
        passThroughPose({ ...transition, at: add(transition.at, [0, -6, 0]) }, 0.1),
        ...createCatchKeys(implement, style, implement.lockout),
    ];
};

/** Lowers the load through each of `armPoses` without stopping. */
export const createLoweringKeys = ({ hang }: Implement, armPoses: readonly Arm[]): Key[] =>
    armPoses.map((arms, index) =>
        passThroughPose(poseStanding(hang.stance, arms), index === 0 ? 0.4 : 0.2),
    );

/** From the lockout back to the rack. */
export const createRerackKeys = (implement: Implement): Key[] => [
    ...createLoweringKeys(implement, [implement.press]),
    stopAtPose(poseStanding(implement.hang.stance, implement.rack), 0.4, 0.25),
];

/** From the rack to the lockout and back. A `standing` catch is a push press. */
export const createJerkKeys = (implement: Implement, style: Catch): Key[] => [
    stopAtPose(poseDip(implement.hang.stance, implement.rack), 0.5),
    passThroughPose({ ...poseStanding(implement.hang.stance, implement.rack), nod: -10 }, 0.2),
    passThroughPose({ ...poseExtension(implement.hang.stance, implement.press), lean: -2 }, 0.16),
    ...createCatchKeys(implement, style, implement.lockout),
    ...createRerackKeys(implement),
];

export const createStrictPressKeys = (implement: Implement): Key[] => [
    passThroughPose({ ...poseStanding(implement.hang.stance, implement.press), nod: -10 }, 0.55),
    stopAtPose(poseStanding(implement.hang.stance, implement.lockout), 0.55, 0.3),
    ...createRerackKeys(implement),
];
