import type { Motion, Motions } from '@catalogue/figure/motion';
import { HANDS_BEHIND_HEAD } from '@catalogue/motions/shared/arms';
import { standing } from '@catalogue/motions/shared/standing';
import { mapValues } from 'es-toolkit';
import { buildStretch } from '../common/stretching';

const STANDING = standing();

const NECK_STRETCHES: Motions = {
    'side-neck-stretch': buildStretch(
        {
            ...STANDING,
            rightArm: { hand: [0, 11, -4], from: 'head', elbowTo: [0.2, 0.3, 1], palmTo: 'down' },
        },
        { headTilt: 40 },
        'front',
    ),
    'levator-scapulae-stretch': buildStretch(
        STANDING,
        {
            look: 42,
            nod: 38,
            headTilt: 24,
            rightArm: { hand: [-6, 10, 0], from: 'head', elbowTo: [1, 0, 0.7], palmTo: 'down' },
        },
        [10, 10],
    ),
    'back-of-neck-stretch': buildStretch(
        { ...STANDING, arms: HANDS_BEHIND_HEAD },
        {
            nod: 58,
            bend: 6,
            arms: { ...HANDS_BEHIND_HEAD, hand: [-9, 4, 5], elbowTo: [1, -0.2, 0.45] },
        },
        [72, 8],
    ),
    'front-of-neck-stretch': buildStretch(
        {
            ...STANDING,
            arms: { hand: [14, -6, 1], from: 'chest', elbowTo: [0, -1, 0.6], palmTo: 'back' },
        },
        { nod: -52, bend: -5 },
        [68, 8],
    ),
};

export const neckStretchMotions: Motions = mapValues(NECK_STRETCHES, (motion): Motion => ({
    ...motion,
    closeUp: 'neck',
}));
