import { band, bandLoop, bandUnderFeet } from '@catalogue/figure/props/bands';
import {
    inElbows,
    inHands,
    offset,
    onBack,
    onShoulders,
    onTrunk,
    upright,
} from '@catalogue/figure/props/mounts';
import { bothSides, rod, sidesOf, tube, type Prop } from '@catalogue/figure/props/shapes';
import { straps } from '@catalogue/figure/props/stations';
import {
    barbell,
    dumbbell,
    dumbbells,
    kettlebell,
    kettlebells,
    medicineBall,
    plate,
    sandbag,
    trapBar,
} from '@catalogue/figure/props/weights';
import type { ArmAngles, ArmReach } from '@catalogue/figure/rig/pose';
import { pointIn, rolled } from '@catalogue/figure/space/frame';
import {
    armsHanging,
    atChest,
    backRack,
    frontRack,
    HANDS_BEHIND_HEAD,
    HANDS_ON_HIPS,
    KETTLEBELL_RACK,
    pressRack,
} from '../../shared/arms';
import {
    addProps,
    BALANCING_ARM,
    BARBELL_VIEW,
    createLandmineLoad,
    createLoad,
    createSmithLoad,
    poseSingleArm,
    type Arms,
} from './load';

export const SNATCH_GRIP_CM = 47;

export const poseLockout = (handOut = 21, grip: ArmReach['grip'] = 'neutral'): ArmReach => ({
    hand: [-3, 80, handOut],
    from: 'shoulders',
    grip,
    elbowTo: [0.4, -0.2, 1],
});

export const REACHING: ArmAngles = { raise: 86, elbow: 6, isPlumb: true, grip: 'overhand' };
export const DUMBBELL_RACK: ArmReach = {
    hand: [15, 9, 22],
    from: 'chest',
    elbowTo: [0.6, -1, 0.1],
    grip: 'neutral',
};
export const BOTTOMS_UP: ArmAngles = { raise: 50, elbow: 128, isPlumb: true, grip: 'neutral' };
export const ON_BALL: ArmReach = { ...atChest(15), hand: [27, -4, 15] };
export const CRADLING: ArmReach = {
    hand: [31, 6, 15],
    from: 'chest',
    elbowTo: [0.4, -1, 0],
    grip: 'underhand',
    isFist: true,
};
export const CROSSED_ON_BAR: Arms = {
    leftArm: { hand: [10, 9, -9], from: 'chest', elbowTo: [1, 0, 0.3], palmTo: 'down' },
    rightArm: { hand: [13, 11, -9], from: 'chest', elbowTo: [1, 0.2, 0.3], palmTo: 'down' },
};

const IN_FRONT = { squatLean: 25 };
const BAR_IN_FRONT = { ...IN_FRONT, view: BARBELL_VIEW };

export const HANDS_AT_HIPS = createLoad({ arms: HANDS_ON_HIPS });
export const HANDS_CLASPED = createLoad({ arms: { ...atChest(3), isFist: true } });
export const HANDS_AT_HEAD = createLoad({ arms: HANDS_BEHIND_HEAD }, [], { squatLean: 32 });
export const ARMS_FORWARD = createLoad({ arms: REACHING });
export const BAND_AT_KNEES = addProps(HANDS_CLASPED, bandLoop('knees'));

export const BAR_ON_BACK = createLoad({ arms: backRack() }, barbell(), { view: BARBELL_VIEW });
export const BAR_RACKED = createLoad({ arms: frontRack() }, barbell(), BAR_IN_FRONT);
export const BAR_IN_ELBOWS = createLoad(
    { arms: { raise: 28, elbow: 118, rotate: -22, grip: 'underhand', isFist: true } },
    barbell(inElbows),
    BAR_IN_FRONT,
);
export const BAR_OVERHEAD = createLoad(
    { arms: poseLockout(SNATCH_GRIP_CM, 'overhand') },
    barbell(),
    BAR_IN_FRONT,
);
export const holdBarOnShoulders = (arms: Arms) =>
    createLoad(arms, barbell(onShoulders), BAR_IN_FRONT);

const drawSafetyBarYoke: Prop = ({ chest }) => [
    rod(pointIn(chest, [-9, 5, -17]), pointIn(chest, [-9, 5, 17]), 5, 'pad'),
    bothSides((sign) => [
        tube([pointIn(chest, [-8, 7, sign * 13]), pointIn(chest, [10, 6, sign * 13])], 4, 'pad'),
        tube([pointIn(chest, [10, 6, sign * 13]), pointIn(chest, [27, -9, sign * 13])]),
    ]),
];
export const SAFETY_BAR = createLoad({ arms: atChest(13) }, [barbell(onBack), drawSafetyBarYoke], {
    view: BARBELL_VIEW,
    squatLean: 31,
});

export const DUMBBELLS = createLoad({ arms: armsHanging(29) }, dumbbells());
export const ONE_DUMBBELL = createLoad(poseSingleArm(armsHanging(29)), dumbbells('right'));
export const DUMBBELLS_RACKED = createLoad({ arms: DUMBBELL_RACK }, dumbbells(), IN_FRONT);
export const ONE_DUMBBELL_RACKED = createLoad(
    poseSingleArm(DUMBBELL_RACK),
    dumbbells('right'),
    IN_FRONT,
);
export const DUMBBELL_OVERHEAD = createLoad(
    poseSingleArm(poseLockout()),
    dumbbells('right'),
    IN_FRONT,
);
export const DUMBBELL_ON_END = dumbbell(offset(upright(inHands), [0, 0, -5]));
export const DUMBBELL_GOBLET = createLoad({ arms: atChest(6) }, DUMBBELL_ON_END, IN_FRONT);

export const KETTLEBELLS = createLoad({ arms: armsHanging(30) }, kettlebells('both', 'hanging'));
export const ONE_KETTLEBELL = createLoad(
    poseSingleArm(armsHanging(30)),
    kettlebells('right', 'hanging'),
);
export const KETTLEBELLS_RACKED = createLoad(
    { arms: KETTLEBELL_RACK },
    kettlebells('both', 'racked'),
    IN_FRONT,
);
export const ONE_KETTLEBELL_RACKED = createLoad(
    poseSingleArm(KETTLEBELL_RACK),
    kettlebells('right', 'racked'),
    IN_FRONT,
);
export const KETTLEBELL_OVERHEAD = createLoad(
    poseSingleArm(poseLockout(21, 'overhand')),
    kettlebells('right', 'racked'),
    IN_FRONT,
);
export const KETTLEBELL_GOBLET = createLoad({ arms: atChest() }, kettlebell('byHorns'), IN_FRONT);

export const TRAP_BAR = createLoad({ arms: armsHanging(30) }, trapBar);
export const PLATE_OVERHEAD = createLoad({ arms: poseLockout(17) }, plate(), {
    view: 'frontQuarter',
});
export const MEDICINE_BALL = createLoad({ arms: ON_BALL }, medicineBall(), IN_FRONT);
export const PLATE_ON_CHEST = plate(onTrunk('chest', [15, -12, 0]));

export const SANDBAG_ON_BACK = createLoad(
    { arms: { hand: [-4, 18, 27], from: 'chest', elbowTo: [0.6, -1, 0.5], isFist: true } },
    sandbag(onTrunk('chest', [-15, 10, 0])),
);
export const SANDBAG_RACKED = createLoad(
    { arms: CRADLING },
    sandbag(onTrunk('chest', [21, -1, 0])),
    IN_FRONT,
);
export const SANDBAG_HUGGED = createLoad(
    { arms: { hand: [36, -16, 4], from: 'chest', elbowTo: 'out', palmTo: 'back' } },
    sandbag((body) => rolled(onTrunk('chest', [23, -20, 0])(body), 90)),
    { squatLean: 20 },
);

export const BAND_IN_HANDS = createLoad({ arms: armsHanging(29) }, bandUnderFeet());
export const BAND_AT_SHOULDERS = createLoad({ arms: pressRack() }, bandUnderFeet(), IN_FRONT);
export const BAND_UNDER_FRONT_FOOT = createLoad(
    { arms: armsHanging(26, 'neutral', 6) },
    sidesOf('both').map((side) =>
        band(
            (body) => pointIn(body.right.sole, [0, 1, side === 'left' ? -5 : 5]),
            (body) => body[side].hand,
        ),
    ),
);

export const STRAPS = createLoad(
    { arms: { hand: [34, 118, 17], grip: 'neutral', elbowTo: [-0.3, -1, 0.2] } },
    straps([125, 225, 0]),
    { view: 'side', squatLean: 16 },
);

export const holdSmithBarOnBack = (x = -4) => createSmithLoad(x, { arms: backRack() });
export const holdLandmineAtChest = (x = 198) => createLandmineLoad(x, { arms: atChest(4) });

export const UNLOADED = createLoad({});

/** For keys that pose the arms themselves. */
export const BARBELL = createLoad({}, barbell(), { view: BARBELL_VIEW });
export const holdInRightHand = (prop: Prop) => createLoad({ leftArm: BALANCING_ARM }, prop);
