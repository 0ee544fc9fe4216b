import type { Family } from '../family';
import { ankleWork } from './ankles/ankleWork';
import { singleLegCalfRaise } from './ankles/singleLegCalfRaise';
import { standingCalfRaise } from './ankles/standingCalfRaise';
import { supportedCalfRaise } from './ankles/supportedCalfRaise';
import { backExtension } from './hinges/backExtension';
import { deadlift } from './hinges/deadlift';
import { goodMorning } from './hinges/goodMorning';
import { implementDeadlift } from './hinges/implementDeadlift';
import { kettlebellDeadlift } from './hinges/kettlebellDeadlift';
import { reverseHyperextension } from './hinges/reverseHyperextension';
import { romanianDeadlift } from './hinges/romanianDeadlift';
import { singleLegDeadlift } from './hinges/singleLegDeadlift';
import { stiffLegDeadlift } from './hinges/stiffLegDeadlift';
import { sumoDeadlift } from './hinges/sumoDeadlift';
import { bandWalk } from './hips/bandWalk';
import { clamshell } from './hips/clamshell';
import { donkeyKick } from './hips/donkeyKick';
import { gluteBridge } from './hips/gluteBridge';
import { hamstringBridge } from './hips/hamstringBridge';
import { hipAbduction } from './hips/hipAbduction';
import { hipAdduction } from './hips/hipAdduction';
import { hipFlexion } from './hips/hipFlexion';
import { hipThrust } from './hips/hipThrust';
import { kickback } from './hips/kickback';
import { twoLegAbduction } from './hips/twoLegAbduction';
import { boxJump } from './jumps/boxJump';
import { hop } from './jumps/hop';
import { jumpSquat } from './jumps/jumpSquat';
import { longJump } from './jumps/longJump';
import { verticalJump } from './jumps/verticalJump';
import { bentPress } from './kettlebell/bentPress';
import { getUp } from './kettlebell/getUp';
import { kettlebellClean } from './kettlebell/kettlebellClean';
import { swing } from './kettlebell/swing';
import { bridgeLegCurl } from './knees/bridgeLegCurl';
import { legCurl } from './knees/legCurl';
import { legExtension } from './knees/legExtension';
import { nordicCurl } from './knees/nordicCurl';
import { bulgarianSplitSquat } from './lunges/bulgarianSplitSquat';
import { curtsyLunge } from './lunges/curtsyLunge';
import { forwardLunge } from './lunges/forwardLunge';
import { lateralLunge } from './lunges/lateralLunge';
import { oneSidedReverseLunge } from './lunges/oneSidedReverseLunge';
import { reverseLunge } from './lunges/reverseLunge';
import { splitSquat } from './lunges/splitSquat';
import { stepUp } from './lunges/stepUp';
import { walkingLunge } from './lunges/walkingLunge';
import { assistedSquat } from './squats/assistedSquat';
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
import { loadedMarch } from './strongman/loadedMarch';
import { oddObjectLift } from './strongman/oddObjectLift';
import { overheadCarry } from './strongman/overheadCarry';
import { sled } from './strongman/sled';
import { bellToOverhead } from './weightlifting/bellToOverhead';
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
    assistedSquat,
    reverseLunge,
    forwardLunge,
    walkingLunge,
    lateralLunge,
    curtsyLunge,
    splitSquat,
    bulgarianSplitSquat,
    stepUp,
    oneSidedReverseLunge,
    deadlift,
    romanianDeadlift,
    implementDeadlift,
    singleLegDeadlift,
    goodMorning,
    backExtension,
    reverseHyperextension,
    sumoDeadlift,
    stiffLegDeadlift,
    kettlebellDeadlift,
    hipThrust,
    gluteBridge,
    kickback,
    hipAbduction,
    clamshell,
    bandWalk,
    hipAdduction,
    hipFlexion,
    twoLegAbduction,
    donkeyKick,
    hamstringBridge,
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
    bellToOverhead,
    swing,
    kettlebellClean,
    getUp,
    bentPress,
    boxJump,
    verticalJump,
    hop,
    jumpSquat,
    longJump,
    carry,
    sled,
    oddObjectLift,
    overheadCarry,
    loadedMarch,
    standingCalfRaise,
    supportedCalfRaise,
    ankleWork,
    singleLegCalfRaise,
];
