import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { box, wall } from '@catalogue/figure/props/furniture';
import type { Prop } from '@catalogue/figure/props/shapes';
import type { Arm, LegPlant } from '@catalogue/figure/rig/pose';
import { LOWER_FIRST, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { createPikePose } from '../common/fitting';
import { extendLegs } from '../common/postures';
import { drawPlateStacks } from '../common/props';
import { type SceneOptions } from '../common/timing';

const plantPressingPalms = (heightCm = 0): Arm => ({
    palm: [0, heightCm, 28],
    elbowTo: [1, -0.3, 0.45],
});

const createLockout = (handsCm = 0): Posture => ({
    pin: 'shoulders',
    at: [0, handsCm + 63, 0],
    lean: 192,
    arms: plantPressingPalms(handsCm),
    legs: extendLegs(),
});
const createBottomPose = (handsCm = 0): Posture => ({
    ...createLockout(handsCm),
    at: [13, 33, 0],
    lean: 187,
});

const AT_WALL: SceneOptions = { props: [wall(36, 'x', 235)], view: [118, 10] };

/** From the palms to the shoulders on straight arms. */
const LOCKOUT_CM = 62;

const buildPikePushUp = (legs: LegPlant, topX: number, ...props: Prop[]): Motion => ({
    keys: rep(
        {
            ...createPikePose(legs, [topX, Math.sqrt(LOCKOUT_CM ** 2 - topX ** 2), 0]),
            arms: plantPressingPalms(),
        },
        {
            ...createPikePose({ ...legs, heel: (legs.heel ?? 0) + 18 }, [6, 30, 0]),
            arms: plantPressingPalms(),
        },
        {
            ...LOWER_FIRST,
            via: {
                ...createPikePose({ ...legs, heel: (legs.heel ?? 0) + 9 }, [topX / 2 + 3, 46, 0]),
                arms: plantPressingPalms(),
            },
        },
    ),
    props,
    view: 'side',
});

export const handstandPushUpMotions: Motions = {
    'handstand-push-up': {
        keys: rep(createLockout(), createBottomPose(), LOWER_FIRST),
        ...AT_WALL,
    },
    'kipping-handstand-push-up': {
        keys: [
            stopAtPose(createLockout(), 0.45, 0.4),
            stopAtPose(createBottomPose(), 1.1),
            stopAtPose(
                {
                    ...createBottomPose(),
                    lean: 178,
                    bend: 18,
                    legs: { hip: 115, knee: 125, out: 14 },
                },
                0.6,
                0.1,
            ),
        ],
        ...AT_WALL,
        posterKey: 2,
    },
    'deficit-handstand-push-up': {
        keys: rep(createLockout(10), createBottomPose(10), LOWER_FIRST),
        ...AT_WALL,
        props: [wall(36, 'x', 235), drawPlateStacks(30)],
    },
    'pike-push-up': buildPikePushUp({ foot: [-98, 0, 10], heel: 38 }, -24),
    'feet-elevated-pike-push-up': buildPikePushUp(
        { foot: [-108, 60, 10], heel: 70 },
        -10,
        box([-112, 60, 0]),
    ),
};
