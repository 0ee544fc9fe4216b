import type { Translated } from '@src/core/language';

export const dumbbellsAtSides: Translated = [
    'Hold a dumbbell in each hand at your sides, palms facing in.',
    'Sostén una mancuerna en cada mano a los costados, con las palmas hacia dentro.',
    'Segure um halter em cada mão ao lado do corpo, com as palmas para dentro.',
];

export const dumbbellsPalmsForward: Translated = [
    'Let a dumbbell hang in each hand, palms facing forward.',
    'Sostén una mancuerna en cada mano con los brazos colgando y las palmas al frente.',
    'Segure um halter em cada mão com os braços soltos e as palmas para a frente.',
];

export const dumbbellsOverChest: Translated = [
    'Hold two dumbbells above your chest on straight arms, palms facing each other.',
    'Sostén dos mancuernas sobre el pecho con los brazos extendidos y las palmas enfrentadas.',
    'Segure dois halteres acima do peito com os braços estendidos e as palmas uma de frente para a outra.',
];

export const barAtThighs: Translated = [
    'Hold the bar in front of your thighs with an overhand, shoulder-width grip.',
    'Sostén la barra delante de los muslos con agarre prono al ancho de los hombros.',
    'Segure a barra à frente das coxas com pegada pronada na largura dos ombros.',
];

export const barUnderhand: Translated = [
    'Hold the bar in front of your thighs with an underhand, shoulder-width grip.',
    'Sostén la barra delante de los muslos con agarre supino al ancho de los hombros.',
    'Segure a barra à frente das coxas com pegada supinada na largura dos ombros.',
];
