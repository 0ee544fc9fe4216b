import type { Family } from '../../family';
import { barbellRow } from './barbellRow';
import { latPulldown } from './latPulldown';
import { oneArmRow } from './oneArmRow';
import { seatedCableRow } from './seatedCableRow';

export const backFamilies: readonly Family[] = [barbellRow, oneArmRow, seatedCableRow, latPulldown];
