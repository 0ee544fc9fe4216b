import type { Motion, Motions } from '@catalogue/figure/motion';
import { inHand, offset, upright } from '@catalogue/figure/props/mounts';
import { beam, disc, hoop, sphere, type Prop } from '@catalogue/figure/props/shapes';
import { rack } from '@catalogue/figure/props/stations';
import { barbell, dumbbell, dumbbells } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import { SIDES, type ArmAngles, type Pose } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { lerp } from '@catalogue/figure/space/vector';
import { armsHanging } from '../../shared/arms';
import { standing } from '../../shared/standing';
import { hold } from '../../shared/tempo';
import { buildMotion, type Rep } from '../kit/buildMotion';
import { SEATED } from '../kit/positions';
import { createJointRep, reverseRep, SHORT_RANGE } from '../kit/reps';

const buildGripHold = (
    arms: Partial<Pose>,
    prop: Prop,
    view: Motion['view'] = 'frontQuarter',
): Motion => ({ keys: hold({ ...standing(), ...arms }), props: [prop], view });

const drawPinchedPlates = ({ right: { grip } }: Body): Prop =>
    [-1.4, 1.4].map((z) => [
        disc(pointIn(grip, [0, -14, z - 1]), grip.z, 17, 2.4),
        disc(pointIn(grip, [0, -14, z - 1]), grip.z, 3.6, 3, 'steel'),
    ]);

const DUMBBELLS_BY_HEADS = SIDES.map((side) =>
    dumbbell(offset(upright(inHand(side)), [0, 0, -14])),
);

const PRESENTED_ARM: ArmAngles = { raise: 38, elbow: 70, grip: -15 };

/** `dial` runs from 0 with the hand open to 1 with it closed. */
const SQUEEZE: Rep = {
    ...createJointRep(PRESENTED_ARM, { isFist: true }, [-62, 16]),
    closeUp: 'rightHand',
    endPose: { dial: 1 },
    tempo: SHORT_RANGE,
};

const drawGripper = ({ right: { wrist }, dial }: Body): Prop => {
    const spring = pointIn(wrist, [10, -7, -3]);
    return [
        hoop(spring, wrist.z, 2, 0.6),
        beam(spring, pointIn(wrist, [-5, -4, -3]), 2, 'band'),
        beam(spring, pointIn(wrist, [-5, lerp(-15, -7, dial), -3]), 2, 'band'),
    ];
};

const drawSqueezedBall = ({ right: { wrist }, dial }: Body) =>
    sphere(pointIn(wrist, [0, -7.5, -5]), lerp(4.6, 3.8, dial), 'band');

const drawFingerBand = ({ right: { wrist }, dial }: Body) =>
    hoop(
        pointIn(wrist, [0.8, lerp(-14.5, -10.5, dial), -2.2]),
        wrist.y,
        lerp(6, 4.4, dial),
        0.6,
        'band',
    );

export const gripMotions: Motions = {
    'plate-pinch': buildGripHold({ rightArm: armsHanging(29) }, drawPinchedPlates, 'quarter'),
    'barbell-static-hold': buildGripHold({ arms: armsHanging(25, 'overhand', 10) }, [
        barbell(),
        rack(-28, 110, 66),
    ]),
    'farmers-hold': buildGripHold({ arms: armsHanging(29) }, dumbbells()),
    'hex-dumbbell-hold': buildGripHold({ arms: armsHanging(30) }, DUMBBELLS_BY_HEADS),
    'hand-gripper': buildMotion(SEATED, SQUEEZE, { prop: drawGripper, side: 'one' }),
    'ball-squeeze': buildMotion(SEATED, SQUEEZE, { prop: drawSqueezedBall, side: 'one' }),
    'band-finger-extension': buildMotion(SEATED, reverseRep(SQUEEZE), {
        prop: drawFingerBand,
        side: 'one',
    }),
};
