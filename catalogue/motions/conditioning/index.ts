import type { Motions } from '@catalogue/figure/motion';
import { cycleMotions } from './cardio/cycle';
import { ergometerMotions } from './cardio/ergometer';
import { runMotions } from './cardio/run';
import { sportMotions } from './cardio/sport';
import { stepperMotions } from './cardio/stepper';
import { swimMotions } from './cardio/swim';
import { bracingMotions } from './core/bracing';
import { crunchMotions } from './core/crunch';
import { kettlebellMotions } from './core/kettlebell';
import { legRaiseMotions } from './core/legRaise';
import { movingPlankMotions } from './core/movingPlank';
import { plankMotions } from './core/plank';
import { proneExtensionMotions } from './core/proneExtension';
import { resistedCrunchMotions } from './core/resistedCrunch';
import { rolloutMotions } from './core/rollout';
import { rotationMotions } from './core/rotation';
import { sideBendMotions } from './core/sideBend';
import { sidePlankMotions } from './core/sidePlank';
import { sitUpMotions } from './core/sitUp';
import { vUpMotions } from './core/vUp';
import { ballMotions } from './drills/ball';
import { battleRopeMotions } from './drills/battleRope';
import { boxingMotions } from './drills/boxing';
import { burpeeMotions } from './drills/burpee';
import { crawlMotions } from './drills/crawl';
import { footworkMotions } from './drills/footwork';
import { jumpingJackMotions } from './drills/jumpingJack';
import { handstandMotions } from './gymnastics/handstand';
import { leverMotions } from './gymnastics/lever';
import { ropeClimbMotions } from './gymnastics/ropeClimb';
import { floorHipMobilityMotions } from './mobility/floorHip';
import { lowerBodyMobilityMotions } from './mobility/lowerBody';
import { rollingMotions } from './mobility/rolling';
import { spineMobilityMotions } from './mobility/spine';
import { upperBodyMobilityMotions } from './mobility/upperBody';
import { pullUpMotions } from './pull/pullUp';
import { rowMotions } from './pull/row';
import { skillPullUpMotions } from './pull/skillPullUp';
import { advancedPushUpMotions } from './push/advancedPushUp';
import { dipMotions } from './push/dip';
import { handstandPushUpMotions } from './push/handstandPushUp';
import { pushUpMotions } from './push/pushUp';
import { suspendedPressMotions } from './push/suspendedPress';
import { frontThighStretchMotions } from './stretches/frontThigh';
import { hipStretchMotions } from './stretches/hip';
import { legStretchMotions } from './stretches/leg';
import { neckStretchMotions } from './stretches/neck';
import { upperBodyStretchMotions } from './stretches/upperBody';
import { floorPoseMotions } from './yoga/floorPose';
import { standingPoseMotions } from './yoga/standingPose';

export const conditioningMotions: Motions = {
    ...cycleMotions,
    ...ergometerMotions,
    ...runMotions,
    ...sportMotions,
    ...stepperMotions,
    ...swimMotions,
    ...bracingMotions,
    ...crunchMotions,
    ...kettlebellMotions,
    ...legRaiseMotions,
    ...movingPlankMotions,
    ...plankMotions,
    ...proneExtensionMotions,
    ...resistedCrunchMotions,
    ...rolloutMotions,
    ...rotationMotions,
    ...sideBendMotions,
    ...sidePlankMotions,
    ...sitUpMotions,
    ...vUpMotions,
    ...ballMotions,
    ...battleRopeMotions,
    ...boxingMotions,
    ...burpeeMotions,
    ...crawlMotions,
    ...footworkMotions,
    ...jumpingJackMotions,
    ...handstandMotions,
    ...leverMotions,
    ...ropeClimbMotions,
    ...floorHipMobilityMotions,
    ...lowerBodyMobilityMotions,
    ...rollingMotions,
    ...spineMobilityMotions,
    ...upperBodyMobilityMotions,
    ...pullUpMotions,
    ...rowMotions,
    ...skillPullUpMotions,
    ...advancedPushUpMotions,
    ...dipMotions,
    ...handstandPushUpMotions,
    ...pushUpMotions,
    ...suspendedPressMotions,
    ...frontThighStretchMotions,
    ...hipStretchMotions,
    ...legStretchMotions,
    ...neckStretchMotions,
    ...upperBodyStretchMotions,
    ...floorPoseMotions,
    ...standingPoseMotions,
};
