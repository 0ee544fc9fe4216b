import type { Translated } from '@src/core/language';

export const BODY_IN_LINE: Translated = [
    'Straighten your legs and brace so your body forms one line from head to heels.',
    'Estira las piernas y aprieta el abdomen para formar una línea de la cabeza a los talones.',
    'Estenda as pernas e contraia o abdômen, formando uma linha da cabeça aos calcanhares.',
];

export const HIPS_SAG: Translated = [
    'Letting the hips sag.',
    'Dejar que la cadera se hunda.',
    'Deixar o quadril cair.',
];
