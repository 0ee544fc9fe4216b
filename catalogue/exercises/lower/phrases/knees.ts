import type { Translated } from '@src/core/language';

export const RETURN_SLOWLY: Translated = [
    'Return slowly to the start.',
    'Vuelve despacio a la posición inicial.',
    'Volte devagar à posição inicial.',
];

export const PAUSE_AT_TOP: Translated = [
    'Pause for a second at the top.',
    'Haz una pausa de un segundo arriba.',
    'Segure um segundo no alto.',
];

export const HIPS_STILL: Translated = [
    'Keep your hips still.',
    'Mantén la cadera quieta.',
    'Mantenha o quadril parado.',
];

export const FACE_SUPPORT: Translated = [
    'Stand tall and rest your hands on a support.',
    'Ponte de pie y apoya las manos en un soporte.',
    'Fique em pé e apoie as mãos em um suporte.',
];
