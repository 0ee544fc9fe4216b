import type { Family } from '../../family';
import { benchPress } from './benchPress';
import { cableChestPress } from './cableChestPress';
import { cableFly } from './cableFly';
import { dumbbellBenchPress } from './dumbbellBenchPress';
import { dumbbellFly } from './dumbbellFly';
import { floorPress } from './floorPress';
import { machineChestPress } from './machineChestPress';
import { machineFly } from './machineFly';
import { overloadBenchPress } from './overloadBenchPress';
import { pullover } from './pullover';
import { smithBenchPress } from './smithBenchPress';
import { squeezePress } from './squeezePress';

export const chestFamilies: readonly Family[] = [
    benchPress,
    dumbbellBenchPress,
    dumbbellFly,
    overloadBenchPress,
    smithBenchPress,
    machineChestPress,
    cableChestPress,
    floorPress,
    squeezePress,
    cableFly,
    machineFly,
    pullover,
];
