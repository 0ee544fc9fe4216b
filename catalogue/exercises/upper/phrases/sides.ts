import type { Translated } from '@src/core/language';

export const switchSides: Translated = [
    'Finish the set, then repeat on the other side.',
    'Termina la serie y repite del otro lado.',
    'Termine a série e repita do outro lado.',
];
