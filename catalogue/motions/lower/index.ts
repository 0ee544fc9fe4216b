import type { Motions } from '@catalogue/figure/motion';
import { ankleMotions } from './ankles/ankle';
import { calfRaiseMotions } from './ankles/calfRaise';
import { backExtensionMotions } from './hinges/backExtension';
import { deadliftMotions } from './hinges/deadlift';
import { goodMorningMotions } from './hinges/goodMorning';
import { romanianDeadliftMotions } from './hinges/romanianDeadlift';
import { bandWalkMotions } from './hips/bandWalk';
import { bridgeMotions } from './hips/bridge';
import { hipThrustMotions } from './hips/hipThrust';
import { lyingHipMotions } from './hips/lying';
import { quadrupedMotions } from './hips/quadruped';
import { seatedHipMotions } from './hips/seated';
import { standingLegMotions } from './hips/standingLeg';
import { boxJumpMotions } from './jumps/boxJump';
import { depthJumpMotions } from './jumps/depthJump';
import { hopMotions } from './jumps/hop';
import { longJumpMotions } from './jumps/longJump';
import { verticalJumpMotions } from './jumps/verticalJump';
import { getUpMotions } from './kettlebell/getUp';
import { swingMotions } from './kettlebell/swing';
import { legCurlMotions } from './knees/legCurl';
import { legExtensionMotions } from './knees/legExtension';
import { lateralLungeMotions } from './lunges/lateral';
import { lungeMotions } from './lunges/lunge';
import { splitSquatMotions } from './lunges/splitSquat';
import { stepUpMotions } from './lunges/stepUp';
import { barbellSquatMotions } from './squats/barbell';
import { bodyweightSquatMotions } from './squats/bodyweight';
import { freeWeightSquatMotions } from './squats/freeWeight';
import { kneeDominantMotions } from './squats/kneeDominant';
import { legPressMotions } from './squats/legPress';
import { machineSquatMotions } from './squats/machine';
import { carryMotions } from './strongman/carry';
import { oddObjectMotions } from './strongman/oddObject';
import { sledMotions } from './strongman/sled';
import { tireFlipMotions } from './strongman/tireFlip';
import { cleanAndSnatchMotions } from './weightlifting/cleanAndSnatch';
import { groundToOverheadMotions } from './weightlifting/groundToOverhead';
import { jerkMotions } from './weightlifting/jerk';
import { thrusterMotions } from './weightlifting/thruster';

export const lowerMotions: Motions = {
    ...ankleMotions,
    ...calfRaiseMotions,
    ...backExtensionMotions,
    ...deadliftMotions,
    ...goodMorningMotions,
    ...romanianDeadliftMotions,
    ...bandWalkMotions,
    ...bridgeMotions,
    ...hipThrustMotions,
    ...lyingHipMotions,
    ...quadrupedMotions,
    ...seatedHipMotions,
    ...standingLegMotions,
    ...boxJumpMotions,
    ...depthJumpMotions,
    ...hopMotions,
    ...longJumpMotions,
    ...verticalJumpMotions,
    ...getUpMotions,
    ...swingMotions,
    ...legCurlMotions,
    ...legExtensionMotions,
    ...lateralLungeMotions,
    ...lungeMotions,
    ...splitSquatMotions,
    ...stepUpMotions,
    ...barbellSquatMotions,
    ...bodyweightSquatMotions,
    ...freeWeightSquatMotions,
    ...kneeDominantMotions,
    ...legPressMotions,
    ...machineSquatMotions,
    ...carryMotions,
    ...oddObjectMotions,
    ...sledMotions,
    ...tireFlipMotions,
    ...cleanAndSnatchMotions,
    ...groundToOverheadMotions,
    ...jerkMotions,
    ...thrusterMotions,
};
