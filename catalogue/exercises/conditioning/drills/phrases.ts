import type { Translated } from '@src/core/language';

export const SHOULDERS_OVER_HANDS: Translated = [
    'Keep your shoulders over your hands.',
    'Mantén los hombros sobre las manos.',
    'Mantenha os ombros na linha das mãos.',
];

export const ATHLETIC_STANCE: Translated = [
    'Stand with your feet wide, knees bent and hips back.',
    'Separa los pies, flexiona las rodillas y lleva la cadera atrás.',
    'Afaste os pés, flexione os joelhos e leve o quadril para trás.',
];

export const COME_BACK: Translated = [
    'Stop and come back the other way.',
    'Frena y regresa hacia el otro lado.',
    'Freie e volte para o outro lado.',
];
