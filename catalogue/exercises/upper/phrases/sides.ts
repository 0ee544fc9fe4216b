import type { Translated } from '@src/core/language';

export const switchSides: Translated = [
    'Finish the set, then repeat on the other side.',
    'Termina la serie y repite del otro lado.',
    'Termine a série e repita do outro lado.',
];

export const alternateArms: Translated = [
    'Do the same with the other arm, and keep alternating.',
    'Haz lo mismo con el otro brazo y sigue alternando.',
    'Faça o mesmo com o outro braço e continue alternando.',
];
