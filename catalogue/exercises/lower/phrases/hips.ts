import type { Translated } from '@src/core/language';

export const SQUEEZE_AND_LOWER: Translated = [
    'Squeeze your glutes for a moment, then lower under control.',
    'Aprieta los glúteos un instante y baja con control.',
    'Contraia os glúteos por um instante e desça com controle.',
];

export const ARCHING_FOR_HEIGHT: Translated = [
    'Arching the lower back to get higher.',
    'Arquear la zona lumbar para subir más.',
    'Arquear a lombar para subir mais.',
];
