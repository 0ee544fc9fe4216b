import type { Family } from '../family';
import { cycle } from './cardio/cycle';
import { ergometer } from './cardio/ergometer';
import { jumpRope } from './cardio/jumpRope';
import { run } from './cardio/run';
import { sport } from './cardio/sport';
import { stepper } from './cardio/stepper';
import { swim } from './cardio/swim';
import { bracing } from './core/bracing';
import { crunch } from './core/crunch';
import { birdDog, deadBug } from './core/deadBug';
import { hangingLegRaise } from './core/hangingLegRaise';
import { hollowBody } from './core/hollowBody';
import { kettlebellPass, windmill } from './core/kettlebellCore';
import { lyingLegRaise } from './core/lyingLegRaise';
import { movingPlank } from './core/movingPlank';
import { obliqueCrunch } from './core/obliqueCrunch';
import { pallofPress } from './core/pallofPress';
import { plank } from './core/plank';
import { plankTuck } from './core/plankTuck';
import { proneExtension } from './core/proneExtension';
import { resistedCrunch } from './core/resistedCrunch';
import { reverseCrunch } from './core/reverseCrunch';
import { rollout } from './core/rollout';
import { sideBend } from './core/sideBend';
import { sidePlank } from './core/sidePlank';
import { sitUp } from './core/sitUp';
import { russianTwist, torsoTwist, windshieldWiper } from './core/twist';
import { vUp } from './core/vUp';
import { woodChop } from './core/woodChop';
import { ballThrow } from './drills/ballThrow';
import { battleRope } from './drills/battleRope';
import { boxing } from './drills/boxing';
import { burpee } from './drills/burpee';
import { crawl } from './drills/crawl';
import { footwork } from './drills/footwork';
import { jumpingJack } from './drills/jumpingJack';
import { mountainClimber } from './drills/mountainClimber';
import { slam } from './drills/slam';
import { handstand } from './gymnastics/handstand';
import { lever } from './gymnastics/lever';
import { lSit } from './gymnastics/lSit';
import { muscleUp } from './gymnastics/muscleUp';
import { planche } from './gymnastics/planche';
import { ropeClimb } from './gymnastics/ropeClimb';
import { balance } from './mobility/balance';
import { floorHipMobility } from './mobility/floorHip';
import { legRolling } from './mobility/legRolling';
import { floorArmRaise, walk } from './mobility/proneRaise';
import { shoulderMobility } from './mobility/shoulder';
import { smallJointMobility } from './mobility/smallJoint';
import { spineMobility } from './mobility/spine';
import { standingHipMobility } from './mobility/standingHip';
import { torsoRolling } from './mobility/torsoRolling';
import { chinUp } from './pull/chinUp';
import { hang } from './pull/hang';
import { invertedRow } from './pull/invertedRow';
import { pullUp } from './pull/pullUp';
import { skillPullUp } from './pull/skillPullUp';
import { suspensionPull } from './pull/suspensionPull';
import { advancedPushUp } from './push/advancedPushUp';
import { benchDip } from './push/benchDip';
import { bodyweightTricepsExtension } from './push/bodyweightExtension';
import { dip } from './push/dip';
import { handstandPushUp } from './push/handstandPushUp';
import { pushUp } from './push/pushUp';
import { raisedPushUp } from './push/raisedPushUp';
import { suspendedPress } from './push/suspendedPress';
import { armStretch } from './stretches/arm';
import { backStretch } from './stretches/back';
import { chestStretch } from './stretches/chest';
import { frontThighStretch } from './stretches/frontThigh';
import { hamstringStretch } from './stretches/hamstring';
import { innerThighStretch } from './stretches/innerThigh';
import { lowerLegStretch } from './stretches/lowerLeg';
import { neckStretch } from './stretches/neck';
import { outerHipStretch } from './stretches/outerHip';
import { backbend } from './yoga/backbend';
import { floorPose } from './yoga/floorPose';
import { standingPose } from './yoga/standingPose';

export const conditioningFamilies: readonly Family[] = [
    cycle,
    ergometer,
    jumpRope,
    run,
    sport,
    stepper,
    swim,
    bracing,
    crunch,
    deadBug,
    birdDog,
    hangingLegRaise,
    hollowBody,
    windmill,
    kettlebellPass,
    lyingLegRaise,
    movingPlank,
    obliqueCrunch,
    pallofPress,
    plank,
    plankTuck,
    proneExtension,
    resistedCrunch,
    reverseCrunch,
    rollout,
    sideBend,
    sidePlank,
    sitUp,
    russianTwist,
    torsoTwist,
    windshieldWiper,
    vUp,
    woodChop,
    ballThrow,
    battleRope,
    boxing,
    burpee,
    crawl,
    footwork,
    jumpingJack,
    mountainClimber,
    slam,
    handstand,
    lever,
    lSit,
    muscleUp,
    planche,
    ropeClimb,
    balance,
    floorHipMobility,
    legRolling,
    floorArmRaise,
    walk,
    shoulderMobility,
    smallJointMobility,
    spineMobility,
    standingHipMobility,
    torsoRolling,
    chinUp,
    hang,
    invertedRow,
    pullUp,
    skillPullUp,
    suspensionPull,
    advancedPushUp,
    benchDip,
    bodyweightTricepsExtension,
    dip,
    handstandPushUp,
    pushUp,
    raisedPushUp,
    suspendedPress,
    armStretch,
    backStretch,
    chestStretch,
    frontThighStretch,
    hamstringStretch,
    innerThighStretch,
    lowerLegStretch,
    neckStretch,
    outerHipStretch,
    backbend,
    floorPose,
    standingPose,
];
