import { band, bandAnchor } from '@catalogue/figure/props/bands';
import { cable } from '@catalogue/figure/props/cables';
import { handles } from '@catalogue/figure/props/machines';
import { onTrunk } from '@catalogue/figure/props/mounts';
import type { Prop } from '@catalogue/figure/props/shapes';
import { plate } from '@catalogue/figure/props/weights';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { HANDS_BEHIND_HEAD } from '@catalogue/motions/shared/arms';
import type { PoseOverrides } from './timing';

/** An implement and the arm pose that holds it. */
export interface Load {
    pose: PoseOverrides;
    props?: Prop[];
}

export const UNLOADED_BEHIND_HEAD: Load = { pose: { arms: HANDS_BEHIND_HEAD } };

export const PLATE_ON_CHEST: Load = {
    pose: { arms: { hand: [17, -10, 13], from: 'chest', elbowTo: [0, -1, 0.7], palmTo: 'back' } },
    props: [plate(onTrunk('chest', [14, -12, 0]))],
};

/** Both hands on one implement, at an offset from the chest. */
export const holdInFront = (aheadCm: number, aboveCm: number, outCm = 3): ArmReach => ({
    hand: [aheadCm, aboveCm, outCm],
    from: 'chest',
    grip: 'neutral',
    elbowTo: [-0.1, -1, 0.7],
});

export type Resistance = (anchor: Vec) => Prop;

export const drawCableToHands: Resistance = (pulley) => [
    cable(pulley, (body) => body.hands),
    handles(),
];
export const drawBandToHands: Resistance = (anchor) => [
    bandAnchor(anchor),
    band(
        anchor,
        (body) => body.left.hand,
        (body) => body.right.hand,
    ),
];
