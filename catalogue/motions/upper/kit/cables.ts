import {
    band,
    bandAnchor,
    bandBetweenHands,
    bandFromAnchor,
    bandUnderFeet,
} from '@catalogue/figure/props/bands';
import {
    cable,
    cableBar,
    cableHandles,
    cableRope,
    PULLEY_CM,
} from '@catalogue/figure/props/cables';
import { handles } from '@catalogue/figure/props/machines';
import { tube } from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import type { Body } from '@catalogue/figure/rig/body';
import { SIDES, type Side } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { between, type Vec } from '@catalogue/figure/space/vector';
import type { Setup } from './buildMotion';

export const LOW_FRONT_PULLEY: Vec = [72, PULLEY_CM.low, 0];
export const LOW_REAR_PULLEY: Vec = [-78, PULLEY_CM.low, 0];
/** Beyond the head of a figure that lies on its back. */
export const LOW_HEAD_END_PULLEY: Vec = [-150, PULLEY_CM.low, 0];

/** Two towers. The z of `pulley` is out to each hand's side; a negative z crosses the cables. */
export const createDualCables = (pulley: Vec): Setup => ({ prop: cableHandles(pulley) });
export const createSingleCable = (pulley: Vec): Setup => ({
    prop: cableHandles(pulley, 'right'),
    side: 'one',
});
export const createCableBar = (pulley: Vec): Setup => ({ prop: cableBar(pulley) });
export const createCableRope = (pulley: Vec): Setup => ({ prop: cableRope(pulley) });

/** A bar with a parallel handle at each end. */
export const createNeutralCableBar = (pulley: Vec): Setup => ({
    prop: [
        cable(pulley, (body) => body.hands),
        handles(),
        (body) =>
            SIDES.map((side) => {
                const { hand, grip } = body[side];
                const junction = between(hand, body.hands, 0.4);
                return tube(
                    [
                        body.hands,
                        junction,
                        pointIn(grip, [7, 0, 0]),
                        pointIn(grip, [-7, 0, 0]),
                        junction,
                    ],
                    1.3,
                );
            }),
    ],
});

export const BAND_UNDER_FEET: Setup = { prop: bandUnderFeet() };
export const BAND_UNDER_ONE_FOOT: Setup = { prop: bandUnderFeet('right'), side: 'one' };
export const BAND_BETWEEN_HANDS: Setup = { prop: bandBetweenHands };

export const createAnchoredBand = (anchor: Vec): Setup => ({ prop: bandFromAnchor(anchor) });
export const createSingleBand = (anchor: Vec): Setup => ({
    prop: bandFromAnchor(anchor, 'right'),
    side: 'one',
});

const TRUNK_CLEARANCE_CM = 23;

/** Anchored behind the figure at `heightCm`; each end passes outside the trunk. */
export const createRearBand = (heightCm: number): Setup => {
    const anchor: Vec = [-105, heightCm, 0];
    const getWaypoint = (body: Body, side: Side): Vec => {
        const { hand, shoulder } = body[side];
        const fraction = Math.min(0.95, (shoulder[0] - anchor[0]) / (hand[0] - anchor[0]));
        const [x, y, z] = between(anchor, hand, fraction);
        return forSide([x, y, Math.max(TRUNK_CLEARANCE_CM, Math.abs(z))], side);
    };
    return {
        prop: [
            bandAnchor(anchor),
            SIDES.map((side) =>
                band(
                    anchor,
                    (body) => getWaypoint(body, side),
                    (body) => body[side].hand,
                ),
            ),
        ],
    };
};
