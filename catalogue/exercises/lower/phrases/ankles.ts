import type { Translated } from '@src/core/language';

export const HEELS_UP: Translated = [
    'Raise your heels as high as you can and pause.',
    'Sube los talones todo lo que puedas y haz una pausa.',
    'Eleve os calcanhares o máximo que conseguir e faça uma pausa.',
];

export const HEELS_DOWN: Translated = [
    'Lower them slowly, all the way down.',
    'Bájalos despacio hasta el final del recorrido.',
    'Desça-os devagar até o fim do movimento.',
];

export const BIG_TOE: Translated = [
    'Press through the base of your big toe.',
    'Empuja con la base del dedo gordo.',
    'Empurre com a base do dedão.',
];

export const SHORT_BOUNCES: Translated = [
    'Bouncing through short, fast reps.',
    'Rebotar con repeticiones cortas y rápidas.',
    'Fazer repetições curtas e rápidas, no embalo.',
];

export const BALLS_ON_EDGE: Translated = [
    'Set the balls of your feet on the edge of a step or footplate, heels hanging off.',
    'Apoya la parte delantera de los pies en el borde de un escalón o plataforma, con los talones por fuera.',
    'Apoie a parte da frente dos pés na beirada de um degrau ou plataforma, com os calcanhares para fora.',
];

export const HEEL_UP: Translated = [
    'Raise the working heel as high as you can and pause.',
    'Sube el talón que trabaja todo lo que puedas y haz una pausa.',
    'Eleve o calcanhar que trabalha o máximo que conseguir e faça uma pausa.',
];

export const HEEL_DOWN: Translated = [
    'Lower it slowly, all the way down.',
    'Bájalo despacio hasta el final del recorrido.',
    'Desça-o devagar até o fim do movimento.',
];

export const POINT_FOOT: Translated = [
    'Point that foot as far as you can and pause.',
    'Empuja con la punta de ese pie todo lo que puedas y haz una pausa.',
    'Empurre com a ponta desse pé o máximo que conseguir e faça uma pausa.',
];
