import type { Family } from '../family';
import { backFamilies } from './back';
import { bicepsFamilies } from './biceps';
import { chestFamilies } from './chest';
import { forearmFamilies } from './forearms';
import { neckFamilies } from './neck';
import { shoulderFamilies } from './shoulders';
import { tricepsFamilies } from './triceps';

export const upperFamilies: readonly Family[] = [
    ...chestFamilies,
    ...shoulderFamilies,
    ...backFamilies,
    ...bicepsFamilies,
    ...tricepsFamilies,
    ...forearmFamilies,
    ...neckFamilies,
];
