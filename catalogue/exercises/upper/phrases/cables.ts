import type { Translated } from '@src/core/language';

export const faceHighPulley: Translated = [
    'Stand facing a high pulley with your knees soft.',
    'Colócate de pie frente a una polea alta, con las rodillas algo flexionadas.',
    'Fique de frente para a polia alta, com os joelhos levemente flexionados.',
];

export const sitAtLowRow: Translated = [
    'Sit at the low row with your feet on the platform and your knees slightly bent.',
    'Siéntate frente a la polea baja con los pies en la plataforma y las rodillas algo flexionadas.',
    'Sente-se na remada baixa com os pés na plataforma e os joelhos levemente flexionados.',
];

export const faceLowPulley: Translated = [
    'Stand facing a low pulley, about half a step away.',
    'Colócate de pie frente a una polea baja, a medio paso de distancia.',
    'Fique de frente para a polia baixa, a meio passo de distância.',
];

export const backToLowPulley: Translated = [
    'Stand with your back to a low pulley, one step away from it.',
    'Colócate de espaldas a una polea baja, a un paso de distancia.',
    'Fique de costas para a polia baixa, a um passo de distância.',
];

export const betweenMidPulleys: Translated = [
    'Set two pulleys at chest height, take a handle in each hand and step forward into a staggered stance.',
    'Ajusta dos poleas a la altura del pecho, toma un agarre en cada mano y da un paso al frente.',
    'Ajuste duas polias na altura do peito, segure um puxador em cada mão e dê um passo à frente.',
];

export const betweenHighPulleys: Translated = [
    'Set two pulleys high, take a handle in each hand and step forward, leaning in slightly.',
    'Coloca dos poleas en la posición más alta, toma un agarre en cada mano y da un paso al frente inclinando un poco el torso.',
    'Ajuste duas polias na posição mais alta, segure um puxador em cada mão e dê um passo à frente, inclinando um pouco o tronco.',
];

export const betweenLowPulleys: Translated = [
    'Set two pulleys low, take a handle in each hand and step forward into a staggered stance.',
    'Coloca dos poleas en la posición más baja, toma un agarre en cada mano y da un paso al frente.',
    'Ajuste duas polias na posição mais baixa, segure um puxador em cada mão e dê um passo à frente.',
];

export const benchBetweenLowPulleys: Translated = [
    'Set up midway between two low pulleys and take a handle in each hand.',
    'Sitúate en medio de dos poleas bajas y toma un agarre en cada mano.',
    'Posicione-se no meio de duas polias baixas e segure um puxador em cada mão.',
];

export const sitBetweenPulleys: Translated = [
    'Sit on an upright bench between two chest-high pulleys and take a handle in each hand.',
    'Siéntate en un banco con respaldo entre dos poleas a la altura del pecho y toma un agarre en cada mano.',
    'Sente-se em um banco com encosto entre duas polias na altura do peito e segure um puxador em cada mão.',
];

export const crossLowCables: Translated = [
    'Stand between two low pulleys and take each handle in the opposite hand, so that the cables cross.',
    'Colócate entre dos poleas bajas y toma cada agarre con la mano contraria, con los cables cruzados.',
    'Fique entre duas polias baixas e segure cada puxador com a mão oposta, cruzando os cabos.',
];
