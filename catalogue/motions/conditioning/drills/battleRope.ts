import type { Key, Motion, Motions, Posture, ViewAngles } from '@catalogue/figure/motion';
import { battleRopes } from '@catalogue/figure/props/gear';
import type { Prop } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { kneeling } from '@catalogue/motions/shared/floor';
import { squatting, TALL_CM } from '@catalogue/motions/shared/standing';
import { alternate, cycle, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';

const STANCE: Posture = {
    ...squatting(0.36, 'shoulder', 28),
    legs: { foot: [0, 0, 27], turn: 16 },
};

const gripRopeEnd = (aboveCm: number, outCm = 19): Arm => ({
    hand: [40, aboveCm, outCm],
    from: 'shoulders',
    grip: 'neutral',
});

const buildRopeMotion = (keys: Key[], ropes: Prop, view: ViewAngles = [58, 12]): Motion => ({
    keys,
    props: [ropes],
    view,
});

const buildWaves = (base: Posture, leftLag: number) =>
    buildRopeMotion(
        cycle(0.55, (phase) => ({
            ...base,
            rightArm: gripRopeEnd(-22 - 20 * sinDeg(360 * phase)),
            leftArm: gripRopeEnd(-22 - 20 * sinDeg(360 * (phase - leftLag))),
        })),
        battleRopes(1, leftLag),
    );

const RAISED: Posture = {
    ...STANCE,
    at: [-2, TALL_CM, 0],
    lean: 0,
    nod: 0,
    arms: gripRopeEnd(46, 12),
};
const SLAMMED: Posture = { ...STANCE, at: [-22, 60, 0], lean: 45, arms: gripRopeEnd(-46) };

export const battleRopeMotions: Motions = {
    'battle-rope-waves': buildWaves(STANCE, 0),
    'alternating-battle-rope-waves': buildWaves(STANCE, 0.5),
    'kneeling-battle-rope-waves': buildWaves({ ...kneeling(), lean: 4 }, 0.5),
    'battle-rope-slam': buildRopeMotion(
        [stopAtPose(RAISED, 0.7), stopAtPose(SLAMMED, 0.4)],
        battleRopes(1),
    ),
    'battle-rope-side-slam': buildRopeMotion(
        alternate([
            passThroughPose(RAISED, 0.6),
            stopAtPose(
                {
                    ...STANCE,
                    twist: 45,
                    rightArm: { hand: [14, 70, 50] },
                    leftArm: { hand: [26, 74, -38] },
                },
                0.4,
            ),
        ]),
        battleRopes(2),
        [35, 14],
    ),
    'battle-rope-in-and-out-waves': buildRopeMotion(
        cycle(0.7, (phase) => ({
            ...STANCE,
            arms: gripRopeEnd(-32, 27 + 21 * sinDeg(360 * phase)),
        })),
        battleRopes(1, 0.5, [0, 0, 0.7]),
        [40, 26],
    ),
    'battle-rope-circles': buildRopeMotion(
        cycle(0.9, (phase) => ({
            ...STANCE,
            arms: gripRopeEnd(-14 + 24 * cosDeg(360 * phase), 30 + 21 * sinDeg(360 * phase)),
        })),
        battleRopes(1, 0, [0, 0.8, 0.4]),
        [35, 14],
    ),
};
