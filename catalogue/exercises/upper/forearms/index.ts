import type { Family } from '../../family';
import { gripHold } from './gripHold';
import { reverseCurl } from './reverseCurl';
import { wristCurl } from './wristCurl';
import { wristRotation } from './wristRotation';

export const forearmFamilies: readonly Family[] = [reverseCurl, wristCurl, wristRotation, gripHold];
