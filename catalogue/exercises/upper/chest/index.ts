import type { Family } from '../../family';
import { benchPress } from './benchPress';
import { dumbbellBenchPress } from './dumbbellBenchPress';
import { dumbbellFly } from './dumbbellFly';

export const chestFamilies: readonly Family[] = [benchPress, dumbbellBenchPress, dumbbellFly];
