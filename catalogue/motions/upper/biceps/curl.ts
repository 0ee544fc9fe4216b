import { kettlebells } from '@catalogue/figure/props/weights';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import type { Rep, Sequence, Setup } from '../kit/buildMotion';
import { adjustRep, createJointRep, type Grip } from '../kit/reps';

/** Forearm pronation in degrees. */
export const SUPINATED = -85;
export const PRONATED = 85;

export const CURL = createJointRep(
    { raise: 3, out: 11, elbow: 9, grip: SUPINATED, isPlumb: true },
    { raise: 13, out: 6, elbow: 136 },
    [48, 10],
);
export const HAMMER_CURL = adjustRep(CURL, { grip: 0, out: 8 }, { elbow: 128 });

/** Both hands on one implement, `handOut` from the midline. */
export const createBarCurl = (handOut: number, grip: Grip = 'underhand') =>
    createJointRep(
        { raise: 7, elbow: 11, handOut, grip, isPlumb: true },
        { raise: 15, elbow: 132 },
        [46, 10],
    );

/** Lifts `curl` with the palms up and lowers it with the palms down. */
export const createZottmanCurl = ({ start, end, view }: Rep<ArmAngles>): Sequence => ({
    keys: [
        { arm: start, moveS: 0.5, holdS: 0.1 },
        { arm: end, moveS: 1, holdS: 0.1 },
        { arm: { ...end, grip: PRONATED }, moveS: 0.6, holdS: 0.1 },
        { arm: { ...start, grip: PRONATED }, moveS: 1.7 },
    ],
    view,
});

/** Hangs from the hand at the bottom and rests on the back of the forearm at the top. */
export const CURLED_KETTLEBELL: Setup = { prop: kettlebells('right', 'turning'), side: 'one' };
