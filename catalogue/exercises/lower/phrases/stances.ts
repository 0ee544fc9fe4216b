import type { Translated } from '@src/core/language';

export const SHOULDER_WIDTH: Translated = [
    'Set your feet shoulder-width apart, toes turned out a little.',
    'Separa los pies al ancho de los hombros, con las puntas un poco hacia fuera.',
    'Afaste os pés na largura dos ombros, com as pontas um pouco para fora.',
];

export const HIP_WIDTH: Translated = [
    'Stand with your feet hip-width apart and your knees soft.',
    'Separa los pies al ancho de la cadera, con las rodillas algo flexionadas.',
    'Afaste os pés na largura do quadril, com os joelhos levemente flexionados.',
];

export const WIDE_STANCE: Translated = [
    'Set your feet well outside your shoulders, toes turned out.',
    'Separa los pies bastante más que los hombros, con las puntas hacia fuera.',
    'Afaste os pés bem além da largura dos ombros, com as pontas para fora.',
];

export const NARROW_STANCE: Translated = [
    "Set your feet a hand's width apart, toes forward.",
    'Coloca los pies casi juntos, con las puntas al frente.',
    'Deixe os pés quase juntos, com as pontas para a frente.',
];

export const HEELS_RAISED: Translated = [
    'Put your heels on a wedge or low block, feet hip-width apart.',
    'Apoya los talones en una cuña o un alza baja, con los pies al ancho de la cadera.',
    'Apoie os calcanhares em uma rampa ou calço baixo, com os pés na largura do quadril.',
];

export const BEFORE_BOX: Translated = [
    'Stand just in front of a box, feet a little wider than your shoulders.',
    'Colócate de espaldas a un cajón, con los pies algo más abiertos que los hombros.',
    'Fique de costas para uma caixa, com os pés um pouco além da largura dos ombros.',
];
