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

export const HANG_WIDE: Translated = [
    'Hang from the bar with your palms facing away, hands well outside your shoulders.',
    'Cuélgate de la barra con las palmas al frente y las manos bien separadas.',
    'Pendure-se na barra com as palmas para a frente e as mãos bem afastadas.',
];

export const BOUNCING_AT_BOTTOM: Translated = [
    'Dropping fast and bouncing out of the bottom.',
    'Dejarse caer y aprovechar el rebote.',
    'Despencar e aproveitar o rebote.',
];

export const STEP_INTO_BAND: Translated = [
    'Loop a band over the bar and put your feet in it.',
    'Ata una banda a la barra y mete los pies en ella.',
    'Prenda um elástico na barra e encaixe os pés nele.',
];

export const START_AT_TOP: Translated = [
    'Grip the bar with your palms facing away and jump or step up until your chin is over it.',
    'Agarra la barra con las palmas al frente y sube de un salto hasta pasar la barbilla.',
    'Segure a barra com as palmas para a frente e suba com um salto até o queixo passar dela.',
];

export const HANG_FROM_TOWELS: Translated = [
    'Drape two strong towels over the bar and hang with one in each hand.',
    'Pasa dos toallas resistentes por la barra y cuélgate con una en cada mano.',
    'Passe duas toalhas resistentes pela barra e pendure-se com uma em cada mão.',
];

export const KICKING_UP: Translated = [
    'Kicking or swinging to get up.',
    'Patalear o balancearse para subir.',
    'Chutar ou balançar o corpo para subir.',
];

export const HANG_BY_ONE_HAND: Translated = [
    'Hang from the bar by one hand, with that shoulder pulled down.',
    'Cuélgate de la barra con una mano, con ese hombro activo.',
    'Pendure-se na barra com uma mão, mantendo esse ombro ativo.',
];

export const CRANING_NECK: Translated = [
    'Craning the neck to finish the rep.',
    'Estirar el cuello para completar la repetición.',
    'Esticar o pescoço para completar a repetição.',
];

export const HANDS_TO_RIBS: Translated = [
    'Pull until your hands are beside your ribs.',
    'Tira hasta tener las manos junto a las costillas.',
    'Puxe até as mãos chegarem ao lado das costelas.',
];
