import type { Translated } from '@src/core/language';

export const standOnBand: Translated = [
    'Stand on the middle of a band and take one end in each hand.',
    'Pisa el centro de una banda y toma un extremo con cada mano.',
    'Pise no meio de um elástico e segure uma ponta em cada mão.',
];

export const bandBehindChest: Translated = [
    'Anchor a band behind you at chest height, take an end in each hand and step forward until it is taut.',
    'Ancla una banda detrás de ti a la altura del pecho, toma un extremo con cada mano y avanza hasta tensarla.',
    'Prenda um elástico atrás de você na altura do peito, segure uma ponta em cada mão e avance até esticá-lo.',
];

export const bandInFront: Translated = [
    'Anchor a band at chest height, face it with an end in each hand and step back until it is taut.',
    'Ancla una banda frente a ti a la altura del pecho, toma un extremo con cada mano y retrocede hasta tensarla.',
    'Prenda um elástico à sua frente na altura do peito, segure uma ponta em cada mão e recue até esticá-lo.',
];

export const bandOverhead: Translated = [
    'Anchor a band above head height and face it, holding an end in each hand.',
    'Ancla una banda por encima de la cabeza y colócate frente a ella con un extremo en cada mano.',
    'Prenda um elástico acima da cabeça e fique de frente para ele, com uma ponta em cada mão.',
];

export const bandLowBehind: Translated = [
    'Anchor a band low behind you, take an end in each hand and step forward until it is taut.',
    'Ancla una banda cerca del suelo detrás de ti, toma un extremo con cada mano y avanza hasta tensarla.',
    'Prenda um elástico embaixo, atrás de você, segure uma ponta em cada mão e avance até esticá-lo.',
];

export const standOnBandEnd: Translated = [
    'Stand on one end of a band and take the other end in one hand.',
    'Pisa un extremo de la banda y toma el otro con una mano.',
    'Pise em uma ponta do elástico e segure a outra com uma mão.',
];
