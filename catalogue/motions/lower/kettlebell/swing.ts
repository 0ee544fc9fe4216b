import type { Key, Motions } from '@catalogue/figure/motion';
import { inHands } from '@catalogue/figure/props/mounts';
import { dumbbell, kettlebell, kettlebells } from '@catalogue/figure/props/weights';
import { rolled, shifted } from '@catalogue/figure/space/frame';
import { armsHanging } from '../../shared/arms';
import { hinged } from '../../shared/standing';
import { mirror, passThroughPose, stopAtPose } from '../../shared/tempo';
import { BETWEEN_LEGS, type Hang } from '../common/hang';
import { BALANCING_ARM, createLoad, createMotion, type Load } from '../common/load';
import { BOTTOMS_UP, holdInRightHand } from '../common/loads';
import { createClean, createSnatch } from '../weightlifting/cleanAndSnatch';
import {
    KETTLEBELL_PAIR,
    SINGLE_DUMBBELL,
    SINGLE_KETTLEBELL,
    type Implement,
} from '../weightlifting/implements';
import {
    createLift,
    createLoweringKeys,
    createRerackKeys,
    createSnatchKeys,
    poseBackswing,
    poseStanding,
} from '../weightlifting/phases';

const poseFloat = ({ handOut, grip }: Hang, raise = 86) => armsHanging(handOut, grip, raise);

/** The hips finish extending before the arms leave the body, and hinge only when they return. */
const createSwingKeys = (hang: Hang, topKeys: readonly Key[]): Key[] => {
    const armsAtHips = { ...hinged(16, 18, hang.stance), arms: poseFloat(hang, 12) };
    return [
        stopAtPose(poseBackswing(hang), 0.32),
        passThroughPose(armsAtHips, 0.28),
        ...topKeys,
        passThroughPose(armsAtHips, 0.42),
    ];
};

const createSwing = (load: Load, hang = BETWEEN_LEGS, raise = 86) =>
    createMotion(
        load,
        createSwingKeys(hang, [
            stopAtPose(poseStanding(hang.stance, poseFloat(hang, raise)), 0.25 + raise / 450, 0.05),
        ]),
        { view: [66, 10], posterKey: 2 },
    );

const FLOATING = poseStanding('shoulder', poseFloat(BETWEEN_LEGS));

/** `dial` is 1 with the kettlebell in the right hand and 0 with it in the left. */
const createAlternatingSwing = () => {
    const armsAtHips = { ...hinged(16, 18, 'shoulder'), arms: poseFloat(BETWEEN_LEGS, 12) };
    const rightHandKeys = [
        { ...stopAtPose(FLOATING, 0.42, 0.08), dial: 0.5 },
        ...[
            passThroughPose(armsAtHips, 0.42),
            stopAtPose(poseBackswing(BETWEEN_LEGS), 0.32),
            passThroughPose(armsAtHips, 0.28),
        ].map((key) => ({ ...key, leftArm: BALANCING_ARM, dial: 1 })),
    ];
    const leftHandKeys = rightHandKeys.map((key) => ({ ...mirror(key), dial: 1 - key.dial }));
    return createMotion(
        createLoad({}, ({ dial }) => kettlebells(dial < 0.5 ? 'left' : 'right', 'inLine')),
        [...rightHandKeys, ...leftHandKeys],
        { view: [44, 10] },
    );
};

/** A hand target, so that the pull from here follows a straight line. */
const HIGH_PULL_FLOAT = poseStanding('shoulder', {
    hand: [56, -28, 8],
    from: 'shoulders',
    elbowTo: [-0.3, -0.4, 1],
    grip: 'overhand',
});

const HIGH_PULL_KEYS = [
    passThroughPose(HIGH_PULL_FLOAT, 0.2),
    stopAtPose(
        poseStanding('shoulder', {
            hand: [24, 4, 24],
            from: 'shoulders',
            elbowTo: [-0.6, 0.1, 1],
            grip: 'overhand',
        }),
        0.26,
    ),
    passThroughPose(HIGH_PULL_FLOAT, 0.26),
];

/** A snatch swings the kettlebell farther from the body than a clean does. */
const addSnatchArc = (implement: Implement): Implement => ({
    ...implement,
    highPull: { hand: [50, -24, 13], from: 'shoulders', elbowTo: [-0.3, 0, 1], grip: 'overhand' },
    turnover: { hand: [46, 8, 16], from: 'shoulders', elbowTo: [0, -0.2, 1], grip: 'overhand' },
    press: { hand: [28, 42, 20], from: 'shoulders', elbowTo: [0.3, -0.5, 1], grip: 'overhand' },
});

const createHalfSnatch = (implement: Implement) =>
    createLift(implement, 'swing', [
        ...createSnatchKeys(addSnatchArc(implement), 'standing'),
        ...createRerackKeys(implement),
        ...createLoweringKeys(implement, [implement.turnover, implement.highPull]),
    ]);

const TWO_HANDED = createLoad({}, kettlebell('inLine'));
const DUMBBELL_IN_LINE = createLoad(
    {},
    dumbbell((body) => rolled(shifted(inHands(body), [0, -7, 0]), 90)),
);

export const swingMotions: Motions = {
    'kettlebell-swing': createSwing(TWO_HANDED),
    'one-arm-kettlebell-swing': createSwing(SINGLE_KETTLEBELL.load),
    'alternating-kettlebell-swing': createAlternatingSwing(),
    'american-kettlebell-swing': createSwing(TWO_HANDED, BETWEEN_LEGS, 170),
    'double-kettlebell-swing': createSwing(KETTLEBELL_PAIR.load, KETTLEBELL_PAIR.hang),
    'dumbbell-swing': createSwing(DUMBBELL_IN_LINE, { ...BETWEEN_LEGS, grip: 'neutral' }),
    'kettlebell-high-pull': createMotion(
        holdInRightHand(kettlebells('right', 'inLine')),
        createSwingKeys(BETWEEN_LEGS, HIGH_PULL_KEYS),
        { posterKey: 3 },
    ),
    'kettlebell-clean': createClean(SINGLE_KETTLEBELL, 'swing', 'standing'),
    'double-kettlebell-clean': createClean(KETTLEBELL_PAIR, 'swing', 'standing'),
    'kettlebell-dead-clean': createClean(SINGLE_KETTLEBELL, 'floor', 'standing'),
    'kettlebell-hang-clean': createClean(SINGLE_KETTLEBELL, 'hang', 'standing'),
    'kettlebell-bottoms-up-clean': createClean(
        {
            ...SINGLE_KETTLEBELL,
            load: holdInRightHand(kettlebells('right', 'inLine')),
            rack: BOTTOMS_UP,
        },
        'swing',
        'standing',
    ),
    'kettlebell-snatch': createSnatch(addSnatchArc(SINGLE_KETTLEBELL), 'swing', 'standing'),
    'kettlebell-half-snatch': createHalfSnatch(SINGLE_KETTLEBELL),
    'kettlebell-dead-snatch': createSnatch(
        {
            ...SINGLE_KETTLEBELL,
            highPull: SINGLE_DUMBBELL.highPull,
            turnover: SINGLE_DUMBBELL.turnover,
        },
        'floor',
        'standing',
    ),
    'double-kettlebell-snatch': createHalfSnatch(KETTLEBELL_PAIR),
};
