import type { Translated } from '@src/core/language';

export const CHIN_OVER_BAR: Translated = [
    'Pull your elbows down until your chin clears the bar.',
    'Lleva los codos hacia abajo hasta pasar la barbilla por encima de la barra.',
    'Puxe os cotovelos para baixo até o queixo passar da barra.',
];

export const LOWER_TO_STRAIGHT: Translated = [
    'Lower under control until your arms are straight.',
    'Baja con control hasta estirar los brazos.',
    'Desça com controle até estender os braços.',
];
