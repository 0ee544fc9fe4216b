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
