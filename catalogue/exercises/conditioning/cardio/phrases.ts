import type { Translated } from '@src/core/language';

export const EASE_OFF: Translated = [
    'Hold your pace, then ease off gradually to finish.',
    'Mantén el ritmo y redúcelo poco a poco para terminar.',
    'Mantenha o ritmo e reduza aos poucos para terminar.',
];
