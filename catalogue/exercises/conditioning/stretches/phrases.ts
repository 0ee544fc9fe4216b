import type { Translated } from '@src/core/language';

export const STRETCH_THEN_SWITCH: Translated = [
    'Hold a gentle stretch, breathing slowly, then change sides.',
    'Mantén una tensión suave, respira despacio y luego cambia de lado.',
    'Mantenha uma tensão leve, respire devagar e depois troque de lado.',
];

export const STRETCH_THEN_RELEASE: Translated = [
    'Hold a gentle stretch, breathing slowly, then ease out.',
    'Mantén una tensión suave, respira despacio y suelta poco a poco.',
    'Mantenha uma tensão leve, respire devagar e solte aos poucos.',
];

export const BOUNCING_IN_STRETCH: Translated = [
    'Bouncing to get further.',
    'Hacer rebotes para llegar más lejos.',
    'Dar trancos para ir mais longe.',
];

export const STAND_VERY_WIDE: Translated = [
    'Stand with your feet very wide and parallel.',
    'Ponte de pie con los pies muy separados y paralelos.',
    'Fique em pé com os pés bem afastados e paralelos.',
];

export const LEAN_WITH_LONG_BACK: Translated = [
    'Lean forward from the hips with a long back.',
    'Inclínate desde la cadera con la espalda recta.',
    'Incline-se a partir do quadril com a coluna alongada.',
];
