import type { ArmReach } from '@catalogue/figure/rig/pose';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { reachFromChest } from '@catalogue/motions/shared/arms';
import type { Rep } from '../kit/buildMotion';
import { getLockout, type Grip } from '../kit/reps';

interface Row {
    /** Angle between the trunk and the straight arm at the start. */
    raise: number;
    grip?: Grip;
    /** Distance of each fist from the midline at the end and at the start. */
    handOut?: number;
    startOut?: number;
    /** Where the fist ends: ahead of the spine, and from the shoulder line toward the hips. */
    depthCm?: number;
    touchCm?: number;
    /** 0 keeps the elbows against the ribs and 1 points them out. */
    flare?: number;
}

const PROTRACTION_CM = 3;

export const createRow = ({
    raise,
    grip = 'neutral',
    handOut = 25,
    startOut = handOut,
    depthCm = 10,
    touchCm = 27,
    flare = 0.2,
}: Row): Rep<ArmReach> => ({
    start: {
        ...reachFromChest(
            add(getLockout(raise, startOut), [PROTRACTION_CM, 0, 0]),
            [-0.4, flare - 1, 0.15 + flare],
            grip,
        ),
        protract: PROTRACTION_CM,
    },
    end: {
        ...reachFromChest([depthCm, -touchCm, handOut], [-1, 0, 1.3 * flare], grip),
        protract: -PROTRACTION_CM,
    },
    view: [64, 14],
});

/** Starts `row` with the fist at a fixed point in the world. */
export const startRowAt = (row: Rep<ArmReach>, hand: Vec): Rep<ArmReach> => ({
    ...row,
    start: { ...row.start, hand, from: 'world' },
});

/** Puts both ends of a bent-over `row` on a vertical line `x` ahead of the shoulders. */
export const alignRowToRails = (row: Rep<ArmReach>, x: number, endY: number): Rep<ArmReach> => {
    const handOut = row.end.hand[2];
    const startY = -Math.sqrt((getLockout(180, handOut)[1] + PROTRACTION_CM) ** 2 - x ** 2);
    return {
        start: { ...row.start, from: 'shoulders', hand: [x, startY, handOut] },
        end: { ...row.end, from: 'shoulders', hand: [x, endY, handOut] },
        view: [44, 14],
    };
};
