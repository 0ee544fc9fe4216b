import type { Family } from '../../family';
import { arnoldPress } from './arnoldPress';
import { cableFrontRaise } from './cableFrontRaise';
import { cableLateralRaise } from './cableLateralRaise';
import { cableReverseFly } from './cableReverseFly';
import { cableShoulderPress } from './cableShoulderPress';
import { cubanPress } from './cubanPress';
import { dumbbellShoulderPress } from './dumbbellShoulderPress';
import { externalRotation } from './externalRotation';
import { facePull } from './facePull';
import { frontRaise } from './frontRaise';
import { halo } from './halo';
import { internalRotation } from './internalRotation';
import { kettlebellPress } from './kettlebellPress';
import { landminePress } from './landminePress';
import { lateralRaise } from './lateralRaise';
import { machineShoulderPress } from './machineShoulderPress';
import { overheadPress } from './overheadPress';
import { rearDeltRow } from './rearDeltRow';
import { reverseFly } from './reverseFly';
import { shrug } from './shrug';
import { uprightRow } from './uprightRow';
import { yRaise } from './yRaise';

export const shoulderFamilies: readonly Family[] = [
    overheadPress,
    dumbbellShoulderPress,
    lateralRaise,
    facePull,
    arnoldPress,
    kettlebellPress,
    machineShoulderPress,
    cableShoulderPress,
    landminePress,
    cableLateralRaise,
    frontRaise,
    cableFrontRaise,
    yRaise,
    uprightRow,
    reverseFly,
    cableReverseFly,
    rearDeltRow,
    externalRotation,
    internalRotation,
    cubanPress,
    halo,
    shrug,
];
