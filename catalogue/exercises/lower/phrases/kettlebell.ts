import type { Translated } from '@src/core/language';

export const HIPS_DO_THE_WORK: Translated = [
    'The hips do the work and the arms only guide.',
    'La cadera hace el trabajo y los brazos solo guían.',
    'O quadril faz a força e os braços só guiam.',
];

export const BELLS_FALL: Translated = [
    'Let them swing down between your legs into the next rep.',
    'Déjalas bajar entre las piernas para enlazar la siguiente repetición.',
    'Deixe-os descer entre as pernas para emendar a próxima repetição.',
];

export const BELL_FALLS: Translated = [
    'Let the kettlebell swing down between your legs into the next rep.',
    'Deja bajar la pesa entre las piernas para enlazar la siguiente repetición.',
    'Deixe o kettlebell descer entre as pernas para emendar a próxima repetição.',
];

export const CRUSH_HANDLE: Translated = [
    'Crush the handle.',
    'Aprieta el asa con fuerza.',
    'Aperte a alça com força.',
];
