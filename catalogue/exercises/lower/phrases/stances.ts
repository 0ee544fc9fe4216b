import type { Translated } from '@src/core/language';

export const SHOULDER_WIDTH: Translated = [
    'Set your feet shoulder-width apart, toes turned out a little.',
    'Separa los pies al ancho de los hombros, con las puntas un poco hacia fuera.',
    'Afaste os pés na largura dos ombros, com as pontas um pouco para fora.',
];
