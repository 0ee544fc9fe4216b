import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { sliders } from '@catalogue/figure/props/gear';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { armsHanging } from '../../shared/arms';
import { standing } from '../../shared/standing';
import { alternate } from '../../shared/tempo';
import { addProps, createMotion, type Arms, type Load } from '../common/load';
import {
    ARMS_FORWARD,
    BAR_ON_BACK,
    DUMBBELL_GOBLET,
    DUMBBELLS,
    HANDS_CLASPED,
    KETTLEBELL_GOBLET,
} from '../common/loads';
import { createRoundTrip } from '../common/poses';

const plantFootOut = (cm: number, turn = 10): LegPlant => ({ foot: [0, 0, cm], turn });
const poseLateralBottom = (z: number): Posture => ({ at: [-27, 60, z], lean: 36, nod: -18 });
const createFrontViewMotion = (load: Load, keys: Key[]): Motion => ({
    ...createMotion(load, keys),
    view: [20, 10],
});

const createLateralLunge = (load: Load, lowArms: Arms = {}) => {
    const feet = { leftLeg: plantFootOut(11), rightLeg: plantFootOut(82) };
    return createFrontViewMotion(
        load,
        alternate(
            createRoundTrip(
                [
                    { ...standing(), legs: plantFootOut(11) },
                    { at: [-10, 82, 36], lean: 14, ...feet, ...lowArms },
                    { ...poseLateralBottom(62), ...feet, ...lowArms },
                ],
                1.3,
                1.1,
            ),
        ),
    );
};

const createSideToSideSquat = (load: Load, legs: LegPlant, bottom: Posture) =>
    createFrontViewMotion(
        load,
        alternate(
            createRoundTrip(
                [
                    { ...standing(), legs },
                    { legs, ...bottom },
                ],
                1.4,
                1.1,
            ),
        ),
    );

const createLateralSquat = (load: Load) =>
    createSideToSideSquat(load, plantFootOut(47), poseLateralBottom(26));

const createCossackSquat = (load: Load) =>
    createSideToSideSquat(load, plantFootOut(52, 30), {
        at: [-20, 33, 39],
        lean: 30,
        bend: 10,
        nod: -20,
        leftLeg: { ...plantFootOut(52, 30), heel: -55 },
    });

const poseSliderLegs = (cm: number) => ({
    rightLeg: plantFootOut(11),
    leftLeg: { ...plantFootOut(cm), heel: 10, slides: true },
});

export const lateralLungeMotions: Motions = {
    'lateral-lunge': createLateralLunge(HANDS_CLASPED),
    'dumbbell-lateral-lunge': createLateralLunge(DUMBBELLS, {
        rightArm: armsHanging(44, 'neutral', 10),
        leftArm: armsHanging(6, 'neutral', 20),
    }),
    'barbell-lateral-lunge': createLateralLunge(BAR_ON_BACK),
    'goblet-lateral-lunge': createLateralLunge(KETTLEBELL_GOBLET),
    'slider-lateral-lunge': createFrontViewMotion(
        addProps(HANDS_CLASPED, sliders('feet', 'left')),
        createRoundTrip(
            [
                { ...standing(), ...poseSliderLegs(14) },
                { ...poseLateralBottom(-4), ...poseSliderLegs(78) },
            ],
            1.5,
            1.1,
        ),
    ),
    'lateral-squat': createLateralSquat(HANDS_CLASPED),
    'barbell-lateral-squat': createLateralSquat(BAR_ON_BACK),
    'dumbbell-lateral-squat': createLateralSquat(DUMBBELL_GOBLET),
    'cossack-squat': createCossackSquat(ARMS_FORWARD),
    'kettlebell-cossack-squat': createCossackSquat(KETTLEBELL_GOBLET),
};
