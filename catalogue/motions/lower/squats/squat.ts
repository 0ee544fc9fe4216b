import type { Motion, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import { block } from '@catalogue/figure/props/shapes';
import type { Pose } from '@catalogue/figure/rig/pose';
import { pitched, placed, WORLD } from '@catalogue/figure/space/frame';
import { squatting, STANCES, standing, type Stance } from '../../shared/standing';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { addProps, createMotion, type Load } from '../common/load';
import { translateKeys } from '../common/poses';

interface SquatStyle {
    stance?: Stance;
    depth?: number;
    pauseS?: number;
    /** The height of what the feet stand on. */
    raisedCm?: number;
    feet?: Pick<Pose, 'legs' | 'leftLeg' | 'rightLeg'>;
    top?: Partial<Posture>;
    bottom?: Partial<Posture>;
}

export const poseSquatBottom = ({ squatLean = 38 }: Load, stance: Stance = 'shoulder', depth = 1) =>
    squatting(depth, stance, squatLean * Math.min(1, 0.35 + depth) * (stance === 'wide' ? 0.7 : 1));

export const createSquat = (
    load: Load,
    {
        stance = 'shoulder',
        depth = 1,
        pauseS = 0.1,
        raisedCm = 0,
        feet,
        top,
        bottom,
    }: SquatStyle = {},
): Motion =>
    createMotion(
        load,
        translateKeys(
            rep(
                { ...standing(stance), lean: 3, ...feet, ...top },
                { ...poseSquatBottom(load, stance, depth), ...feet, ...bottom },
                { ...LOWER_FIRST, holdS: pauseS },
            ),
            [0, raisedCm, 0],
        ),
        { view: stance === 'wide' || stance === 'together' ? [32, 10] : 'quarter' },
    );

export const createBoxSquat = (load: Load, seat = box([-46, 41, 0], 38, 46), stance?: Stance) =>
    createSquat(addProps(load, seat), {
        stance,
        pauseS: 0.5,
        bottom: { at: [-33, 52, 0], lean: (load.squatLean ?? 38) + 4 },
    });

const WEDGE = block(pitched(placed(WORLD, [-3, 1.5, 0]), -16), [20, 3.5, 52], 'wood');

export const createHeelsElevatedSquat = (load: Load) =>
    createSquat(addProps(load, WEDGE), {
        feet: { legs: { ...STANCES.hip, heel: 18 } },
        bottom: { at: [-12, 39, 0], lean: (load.squatLean ?? 38) - 12, nod: -8 },
    });
