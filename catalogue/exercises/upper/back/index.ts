import type { Family } from '../../family';
import { barbellRow } from './barbellRow';
import { chestSupportedRow } from './chestSupportedRow';
import { dumbbellRow } from './dumbbellRow';
import { landmineRow } from './landmineRow';
import { latPulldown } from './latPulldown';
import { machineRow } from './machineRow';
import { oneArmPulldown } from './oneArmPulldown';
import { oneArmRow } from './oneArmRow';
import { scapularShrug } from './scapularShrug';
import { seatedCableRow } from './seatedCableRow';
import { standingCableRow } from './standingCableRow';
import { straightArmPulldown } from './straightArmPulldown';

export const backFamilies: readonly Family[] = [
    barbellRow,
    oneArmRow,
    seatedCableRow,
    latPulldown,
    scapularShrug,
    dumbbellRow,
    chestSupportedRow,
    landmineRow,
    standingCableRow,
    machineRow,
    oneArmPulldown,
    straightArmPulldown,
];
