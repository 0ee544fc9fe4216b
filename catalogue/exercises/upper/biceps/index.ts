import type { Family } from '../../family';
import { barbellCurl } from './barbellCurl';
import { cableCurl } from './cableCurl';
import { concentrationCurl } from './concentrationCurl';
import { dumbbellCurl } from './dumbbellCurl';
import { hammerCurl } from './hammerCurl';
import { inclineCurl } from './inclineCurl';
import { preacherCurl } from './preacherCurl';
import { spiderCurl } from './spiderCurl';

export const bicepsFamilies: readonly Family[] = [
    dumbbellCurl,
    barbellCurl,
    hammerCurl,
    inclineCurl,
    preacherCurl,
    spiderCurl,
    concentrationCurl,
    cableCurl,
];
