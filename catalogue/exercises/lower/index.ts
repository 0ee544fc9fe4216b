import type { Family } from '../family';
import { deadlift } from './hinges/deadlift';
import { romanianDeadlift } from './hinges/romanianDeadlift';
import { gluteBridge } from './hips/gluteBridge';
import { hipThrust } from './hips/hipThrust';
import { boxJump } from './jumps/boxJump';
import { swing } from './kettlebell/swing';
import { legCurl } from './knees/legCurl';
import { legExtension } from './knees/legExtension';
import { reverseLunge } from './lunges/reverseLunge';
import { backSquat } from './squats/backSquat';
import { bodyweightSquat } from './squats/bodyweightSquat';
import { gobletSquat } from './squats/gobletSquat';
import { legPress } from './squats/legPress';
import { carry } from './strongman/carry';
import { sled } from './strongman/sled';
import { thruster } from './weightlifting/thruster';

export const lowerFamilies: readonly Family[] = [
    bodyweightSquat,
    backSquat,
    gobletSquat,
    legPress,
    reverseLunge,
    deadlift,
    romanianDeadlift,
    hipThrust,
    gluteBridge,
    legExtension,
    legCurl,
    thruster,
    swing,
    boxJump,
    carry,
    sled,
];
