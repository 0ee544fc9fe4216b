import type { Translated } from '@src/core/language';

export const COMFORTABLE_RANGE: Translated = [
    'Move smoothly, within a range that feels comfortable.',
    'Muévete con suavidad, dentro de un recorrido cómodo.',
    'Mova-se com suavidade, dentro de uma amplitude confortável.',
];

export const PAUSE_ON_SPOT: Translated = [
    'Pause on any tender spot for a few breaths.',
    'Detente durante unas respiraciones en los puntos más sensibles.',
    'Pare por algumas respirações nos pontos mais sensíveis.',
];

export const BEARABLE_PRESSURE: Translated = [
    'Use only as much pressure as lets you stay relaxed.',
    'Usa solo la presión que te permita seguir sin tensarte.',
    'Use só a pressão que permita manter o corpo relaxado.',
];

export const ROLLING_ON_BONE: Translated = [
    'Rolling fast, or over joints and bone.',
    'Rodar deprisa o sobre articulaciones y huesos.',
    'Rolar depressa ou sobre articulações e ossos.',
];
