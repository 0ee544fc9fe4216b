import type { Family } from '../family';
import { ankleWork } from './ankles/ankleWork';
import { standingCalfRaise } from './ankles/standingCalfRaise';
import { supportedCalfRaise } from './ankles/supportedCalfRaise';
import { backExtension } from './hinges/backExtension';
import { deadlift } from './hinges/deadlift';
import { goodMorning } from './hinges/goodMorning';
import { implementDeadlift } from './hinges/implementDeadlift';
import { reverseHyperextension } from './hinges/reverseHyperextension';
import { romanianDeadlift } from './hinges/romanianDeadlift';
import { singleLegDeadlift } from './hinges/singleLegDeadlift';
import { bandWalk } from './hips/bandWalk';
import { clamshell } from './hips/clamshell';
import { gluteBridge } from './hips/gluteBridge';
import { hipAbduction } from './hips/hipAbduction';
import { hipAdduction } from './hips/hipAdduction';
import { hipFlexion } from './hips/hipFlexion';
import { hipThrust } from './hips/hipThrust';
import { kickback } from './hips/kickback';
import { boxJump } from './jumps/boxJump';
import { hop } from './jumps/hop';
import { verticalJump } from './jumps/verticalJump';
import { getUp } from './kettlebell/getUp';
import { kettlebellClean } from './kettlebell/kettlebellClean';
import { kettlebellPass } from './kettlebell/kettlebellPass';
import { swing } from './kettlebell/swing';
import { windmill } from './kettlebell/windmill';
import { bridgeLegCurl } from './knees/bridgeLegCurl';
import { legCurl } from './knees/legCurl';
import { legExtension } from './knees/legExtension';
import { nordicCurl } from './knees/nordicCurl';
import { bulgarianSplitSquat } from './lunges/bulgarianSplitSquat';
import { curtsyLunge } from './lunges/curtsyLunge';
import { forwardLunge } from './lunges/forwardLunge';
import { lateralLunge } from './lunges/lateralLunge';
import { reverseLunge } from './lunges/reverseLunge';
import { splitSquat } from './lunges/splitSquat';
import { stepUp } from './lunges/stepUp';
import { walkingLunge } from './lunges/walkingLunge';
import { backSquat } from './squats/backSquat';
import { bodyweightSquat } from './squats/bodyweightSquat';
import { frontSquat } from './squats/frontSquat';
import { gobletSquat } from './squats/gobletSquat';
import { hangingLoadSquat } from './squats/hangingLoadSquat';
import { legPress } from './squats/legPress';
import { machineSquat } from './squats/machineSquat';
import { powerliftingSquat } from './squats/powerliftingSquat';
import { singleLegSquat } from './squats/singleLegSquat';
import { sissySquat } from './squats/sissySquat';
import { squatHold } from './squats/squatHold';
import { carry } from './strongman/carry';
import { oddObjectLift } from './strongman/oddObjectLift';
import { sled } from './strongman/sled';
import { clean } from './weightlifting/clean';
import { groundToOverhead } from './weightlifting/groundToOverhead';
import { implementClean } from './weightlifting/implementClean';
import { jerk } from './weightlifting/jerk';
import { olympicPull } from './weightlifting/olympicPull';
import { pushPress } from './weightlifting/pushPress';
import { snatch } from './weightlifting/snatch';
import { thruster } from './weightlifting/thruster';

export const lowerFamilies: readonly Family[] = [
    bodyweightSquat,
    backSquat,
    gobletSquat,
    legPress,
    squatHold,
    powerliftingSquat,
    frontSquat,
    hangingLoadSquat,
    machineSquat,
    singleLegSquat,
    sissySquat,
    reverseLunge,
    forwardLunge,
    walkingLunge,
    lateralLunge,
    curtsyLunge,
    splitSquat,
    bulgarianSplitSquat,
    stepUp,
    deadlift,
    romanianDeadlift,
    implementDeadlift,
    singleLegDeadlift,
    goodMorning,
    backExtension,
    reverseHyperextension,
    hipThrust,
    gluteBridge,
    kickback,
    hipAbduction,
    clamshell,
    bandWalk,
    hipAdduction,
    hipFlexion,
    legExtension,
    legCurl,
    bridgeLegCurl,
    nordicCurl,
    thruster,
    clean,
    snatch,
    olympicPull,
    implementClean,
    jerk,
    pushPress,
    groundToOverhead,
    swing,
    kettlebellClean,
    getUp,
    windmill,
    kettlebellPass,
    boxJump,
    verticalJump,
    hop,
    carry,
    sled,
    oddObjectLift,
    standingCalfRaise,
    supportedCalfRaise,
    ankleWork,
];
