import type { Translated } from '@src/core/language';

export const EASE_OFF: Translated = [
    'Ease off gradually to finish.',
    'Baja el ritmo poco a poco para terminar.',
    'Reduza o ritmo aos poucos para terminar.',
];
