import type { Translated } from '@src/core/language';

export const LIE_KNEES_BENT: Translated = [
    'Lie on your back with your knees bent and your feet flat on the floor.',
    'Acuéstate boca arriba con las rodillas flexionadas y los pies en el suelo.',
    'Deite-se de costas com os joelhos flexionados e os pés no chão.',
];
