import type { Family } from '../family';
import { ergometer } from './cardio/ergometer';
import { run } from './cardio/run';
import { crunch } from './core/crunch';
import { plank } from './core/plank';
import { sidePlank } from './core/sidePlank';
import { sitUp } from './core/sitUp';
import { burpee } from './drills/burpee';
import { jumpingJack } from './drills/jumpingJack';
import { mountainClimber } from './drills/mountainClimber';
import { spineMobility } from './mobility/spine';
import { chinUp } from './pull/chinUp';
import { pullUp } from './pull/pullUp';
import { dip } from './push/dip';
import { pushUp } from './push/pushUp';
import { floorPose } from './yoga/floorPose';

export const conditioningFamilies: readonly Family[] = [
    ergometer,
    run,
    crunch,
    plank,
    sidePlank,
    sitUp,
    burpee,
    jumpingJack,
    mountainClimber,
    spineMobility,
    chinUp,
    pullUp,
    dip,
    pushUp,
    floorPose,
];
