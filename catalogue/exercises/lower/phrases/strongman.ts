import type { Translated } from '@src/core/language';

export const WALK_TALL: Translated = [
    'Walk tall, ribs over hips.',
    'Camina con el tronco erguido y las costillas sobre la cadera.',
    'Caminhe com o tronco ereto e as costelas sobre o quadril.',
];
