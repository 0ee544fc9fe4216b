import type { Translated } from '@src/core/language';

export const PRESS_TO_STRAIGHT: Translated = [
    'Press back up until your arms are straight.',
    'Empuja hasta volver a estirar los brazos.',
    'Empurre até estender os braços de novo.',
];
