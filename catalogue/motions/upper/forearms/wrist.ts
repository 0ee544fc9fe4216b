import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { inHands, offset } from '@catalogue/figure/props/mounts';
import { disc, rod, type Prop } from '@catalogue/figure/props/shapes';
import { barbell, plate } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { placed, pointIn, shifted, WORLD } from '@catalogue/figure/space/frame';
import { add, lerp } from '@catalogue/figure/space/vector';
import { range } from 'es-toolkit';
import { reachFromChest } from '../../shared/arms';
import { seated } from '../../shared/furnished';
import { createBarCurl, PRONATED, SUPINATED } from '../biceps/curl';
import { PREACHER_BENCH, PREACHER_CURL } from '../biceps/supportedCurl';
import {
    buildMotion,
    type ArmKey,
    type Position,
    type Rep,
    type Sequence,
    type Setup,
} from '../kit/buildMotion';
import {
    BAND_UNDER_FEET,
    BAND_UNDER_ONE_FOOT,
    createCableBar,
    LOW_FRONT_PULLEY,
} from '../kit/cables';
import { DUMBBELLS, EZ_BAR, LIGHT_BARBELL, ONE_DUMBBELL } from '../kit/freeWeights';
import { STANDING } from '../kit/positions';
import { adjustRep, createJointRep } from '../kit/reps';

const FOREARM_ON_KNEE: ArmAngles = { raise: -20, out: -5, elbow: 107, isPlumb: true };
const FOREARMS_ON_THIGHS: Position = {
    ...seated(16),
    lean: 43,
    nod: -8,
    freeArm: { ...FOREARM_ON_KNEE, rotate: -20, grip: 30 },
};

const WRIST_TEMPO = { outS: 0.8, backS: 1.1, holdS: 0.3 };

const createWristRep = (start: Partial<ArmAngles>, change: Partial<ArmAngles>): Rep => ({
    ...createJointRep({ ...FOREARM_ON_KNEE, ...start }, change, [66, 12]),
    closeUp: 'forearms',
    tempo: WRIST_TEMPO,
});

const WRIST_CURL = createWristRep({ grip: SUPINATED, wrist: -55 }, { wrist: 55 });
const REVERSE_WRIST_CURL = createWristRep({ grip: PRONATED, wrist: 55 }, { wrist: -50 });
const BAR_VIEW: Setup = { view: [46, 16] };
/** From the side, a dumbbell's head hides the wrist. */
const DUMBBELL_VIEW: Setup = { view: [32, 18] };
const CABLE_BAR = createCableBar([112, PULLEY_CM.low, 0]);

const FINGER_ROLL_CM = 5;

/** `dial` runs from 0 with the bar in the palms to 1 with it at the fingertips. */
const ROLLING_BARBELL: Setup = {
    prop: barbell((body) => shifted(inHands(body), [0, -FINGER_ROLL_CM * body.dial, 0]), 14),
};
const FINGER_CURL: Rep = {
    ...createWristRep({ grip: SUPINATED, wrist: -60 }, { wrist: 35 }),
    startPose: { dial: 1 },
};
const REAR_WRIST_CURL: Rep = {
    ...createJointRep({ raise: -17, out: 4, elbow: 4, grip: PRONATED }, { wrist: 65 }, [132, 10]),
    closeUp: 'forearms',
    startPose: { dial: 1 },
    tempo: WRIST_TEMPO,
};

/** Held near one end; a positive `offsetCm` puts the weight on the thumb's side. */
const createOffsetDumbbell = (offsetCm: number): Setup => ({
    side: 'one',
    prop: ({ right: { grip } }) => [
        rod(pointIn(grip, [-0.3 * offsetCm, 0, 0]), pointIn(grip, [1.25 * offsetCm, 0, 0]), 1.6),
        disc(pointIn(grip, [offsetCm, 0, 0]), grip.x, 6.6, 8, 'iron'),
    ],
});

const createDeviation = (from: number, to: number): Rep => ({
    ...createJointRep({ raise: 0, out: 9, elbow: 5, deviation: from }, { deviation: to }, [94, 9]),
    closeUp: 'forearms',
    tempo: WRIST_TEMPO,
});

const ROLLER_TURN_COUNT = 6;

/** `dial` is the fraction of the cord that is wound up. */
const createRollerKey = (turnIndex: number): ArmKey => {
    const wrist = turnIndex % 2 === 0 ? 35 : -35;
    const arm = reachFromChest([56, -8, 12], [0, -1, 0.5], 'overhand');
    return {
        arm: { ...arm, wrist },
        leftArm: { ...arm, wrist: -wrist },
        dial: turnIndex / ROLLER_TURN_COUNT,
        moveS: 0.55,
    };
};

const WRIST_ROLL: Sequence = {
    keys: [...range(ROLLER_TURN_COUNT), ...range(ROLLER_TURN_COUNT, 0, -1)].map(createRollerKey),
    view: [50, 10],
};

const drawWristRoller = ({ hands, dial }: Body): Prop => {
    const load = add(hands, [0, -lerp(105, 24, dial), 0]);
    return [
        disc(hands, WORLD.z, 2.2, 44, 'wood'),
        rod(hands, load, 0.6, 'rope'),
        plate(() => placed(WORLD, load), 'z', 12),
    ];
};

const REVERSE_BAR_CURL = createBarCurl(21, 'overhand');

export const wristMotions: Motions = {
    'barbell-reverse-curl': buildMotion(STANDING, REVERSE_BAR_CURL, LIGHT_BARBELL),
    'ez-bar-reverse-curl': buildMotion(STANDING, createBarCurl(16, 'overhand'), EZ_BAR),
    'dumbbell-reverse-curl': buildMotion(STANDING, REVERSE_BAR_CURL, DUMBBELLS),
    'cable-reverse-curl': buildMotion(
        STANDING,
        REVERSE_BAR_CURL,
        createCableBar(LOW_FRONT_PULLEY),
        { view: [64, 10] },
    ),
    'band-reverse-curl': buildMotion(STANDING, REVERSE_BAR_CURL, BAND_UNDER_FEET),
    'plate-reverse-curl': buildMotion(
        STANDING,
        adjustRep(createBarCurl(10, 'overhand'), {}, { elbow: 118 }),
        { prop: plate(offset(inHands, [0, -12.5, 0])) },
    ),
    'reverse-preacher-curl': buildMotion(
        PREACHER_BENCH,
        adjustRep(PREACHER_CURL, { grip: PRONATED, handOut: 17 }),
        EZ_BAR,
        { view: [50, 12] },
    ),

    'barbell-wrist-curl': buildMotion(FOREARMS_ON_THIGHS, WRIST_CURL, LIGHT_BARBELL, BAR_VIEW),
    'dumbbell-wrist-curl': buildMotion(FOREARMS_ON_THIGHS, WRIST_CURL, DUMBBELLS, DUMBBELL_VIEW),
    'one-arm-dumbbell-wrist-curl': buildMotion(
        FOREARMS_ON_THIGHS,
        WRIST_CURL,
        ONE_DUMBBELL,
        DUMBBELL_VIEW,
    ),
    'cable-wrist-curl': buildMotion(FOREARMS_ON_THIGHS, WRIST_CURL, CABLE_BAR),
    'band-wrist-curl': buildMotion(FOREARMS_ON_THIGHS, WRIST_CURL, BAND_UNDER_ONE_FOOT),
    'behind-the-back-barbell-wrist-curl': buildMotion(STANDING, REAR_WRIST_CURL, ROLLING_BARBELL),
    'barbell-finger-curl': buildMotion(FOREARMS_ON_THIGHS, FINGER_CURL, ROLLING_BARBELL, BAR_VIEW),
    'barbell-reverse-wrist-curl': buildMotion(
        FOREARMS_ON_THIGHS,
        REVERSE_WRIST_CURL,
        LIGHT_BARBELL,
        BAR_VIEW,
    ),
    'dumbbell-reverse-wrist-curl': buildMotion(
        FOREARMS_ON_THIGHS,
        REVERSE_WRIST_CURL,
        DUMBBELLS,
        DUMBBELL_VIEW,
    ),
    'one-arm-dumbbell-reverse-wrist-curl': buildMotion(
        FOREARMS_ON_THIGHS,
        REVERSE_WRIST_CURL,
        ONE_DUMBBELL,
        DUMBBELL_VIEW,
    ),
    'cable-reverse-wrist-curl': buildMotion(FOREARMS_ON_THIGHS, REVERSE_WRIST_CURL, CABLE_BAR),
    'band-reverse-wrist-curl': buildMotion(
        FOREARMS_ON_THIGHS,
        REVERSE_WRIST_CURL,
        BAND_UNDER_ONE_FOOT,
    ),

    'dumbbell-pronation-and-supination': buildMotion(
        FOREARMS_ON_THIGHS,
        {
            ...createWristRep({ grip: 80 }, { grip: -80 }),
            tempo: { outS: 1.6, backS: 1.6 },
            view: [26, 14],
        },
        createOffsetDumbbell(19),
    ),
    'dumbbell-radial-deviation': buildMotion(
        STANDING,
        createDeviation(-30, 22),
        createOffsetDumbbell(22),
    ),
    'dumbbell-ulnar-deviation': buildMotion(
        STANDING,
        createDeviation(18, -36),
        createOffsetDumbbell(-22),
    ),
    'wrist-roller': buildMotion(STANDING, WRIST_ROLL, { prop: drawWristRoller }),
};
