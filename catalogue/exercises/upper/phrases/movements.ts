import type { Translated } from '@src/core/language';

export const lowerSlowly: Translated = [
    'Pause briefly, then lower slowly to the start.',
    'Haz una pausa breve y baja despacio a la posición inicial.',
    'Faça uma pausa breve e desça devagar até a posição inicial.',
];

export const lowerToShoulder: Translated = [
    'Lower under control to shoulder height.',
    'Baja con control hasta la altura del hombro.',
    'Desça com controle até a altura do ombro.',
];

export const lowerToStraightArms: Translated = [
    'Lower slowly until your arms are straight.',
    'Baja despacio hasta extender los brazos.',
    'Desça devagar até estender os braços.',
];

export const straightenArmsSlowly: Translated = [
    'Pause, then let your arms straighten slowly.',
    'Haz una pausa y vuelve a extender los brazos despacio.',
    'Faça uma pausa e volte a estender os braços devagar.',
];

export const riseToStretch: Translated = [
    'Let your arms rise slowly until they are straight and your lats stretch.',
    'Deja subir los brazos despacio hasta extenderlos y estirar los dorsales.',
    'Deixe os braços subirem devagar até estendê-los e alongar os dorsais.',
];

export const raiseArmsSideways: Translated = [
    'With your elbows slightly bent, raise your arms out to the sides to shoulder height.',
    'Con los codos algo flexionados, eleva los brazos hacia los lados hasta la altura de los hombros.',
    'Com os cotovelos levemente flexionados, eleve os braços para os lados até a altura dos ombros.',
];

export const curlBar: Translated = [
    'Curl the bar to your upper chest, keeping your elbows by your sides.',
    'Flexiona los codos, pegados al cuerpo, para subir la barra hasta la parte alta del pecho.',
    'Flexione os cotovelos, junto ao corpo, para levar a barra até a parte alta do peito.',
];
