import type { Family } from '../../family';
import { dumbbellShoulderPress } from './dumbbellShoulderPress';
import { facePull } from './facePull';
import { lateralRaise } from './lateralRaise';
import { overheadPress } from './overheadPress';

export const shoulderFamilies: readonly Family[] = [
    overheadPress,
    dumbbellShoulderPress,
    lateralRaise,
    facePull,
];
