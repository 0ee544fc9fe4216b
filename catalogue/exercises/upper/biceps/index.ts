import type { Family } from '../../family';
import { barbellCurl } from './barbellCurl';
import { dumbbellCurl } from './dumbbellCurl';

export const bicepsFamilies: readonly Family[] = [dumbbellCurl, barbellCurl];
