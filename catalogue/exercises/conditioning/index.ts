import type { Family } from '../family';
import { ergometer } from './cardio/ergometer';
import { run } from './cardio/run';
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
import { burpee } from './drills/burpee';
import { jumpingJack } from './drills/jumpingJack';
import { mountainClimber } from './drills/mountainClimber';
import { handstand } from './gymnastics/handstand';
import { lever } from './gymnastics/lever';
import { lSit } from './gymnastics/lSit';
import { muscleUp } from './gymnastics/muscleUp';
import { planche } from './gymnastics/planche';
import { ropeClimb } from './gymnastics/ropeClimb';
import { spineMobility } from './mobility/spine';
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
import { floorPose } from './yoga/floorPose';

export const conditioningFamilies: readonly Family[] = [
    ergometer,
    run,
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
    burpee,
    jumpingJack,
    mountainClimber,
    handstand,
    lever,
    lSit,
    muscleUp,
    planche,
    ropeClimb,
    spineMobility,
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
    floorPose,
];
