import type { Vec } from '../space/vector';

/** Lengths between joint centres of a figure 178 cm tall. */
export const SIZE = {
    thigh: 43,
    shin: 42,
    ankleHeight: 8,
    hipHeight: 93,
    hipOut: 9,
    trunk: 51,
    shoulderOut: 19,
    upperArm: 30,
    forearm: 26,
    /** From the shoulder to the middle of the fist. */
    reach: 64,
} as const;

/** In the hand's frame: the thumb is along x, the fingers along -y and the palm faces -z. */
export const GRIP: Vec = [0, -8, -2.4];
export const PALM: Vec = [0, -5, -2.5];

/** In the foot's frame, from the ankle. The ball and the heel are centres of rounded pads. */
export const MID_SOLE: Vec = [5, -8, 0];
export const BALL: Vec = [13, -5.5, 0];
export const HEEL: Vec = [-3.5, -5.5, 0];
export const PAD_RADIUS_CM = 2.5;
export const TOE_CM = 5;
