import type { Translated } from '@src/core/language';

export const STAND_BRACED: Translated = [
    'Stand tall and brace your trunk.',
    'Endereza el cuerpo y aprieta el abdomen.',
    'Endireite o corpo e contraia o abdômen.',
];

export const WALK_STEADILY: Translated = [
    'Walk the distance with short, steady steps.',
    'Recorre la distancia con pasos cortos y firmes.',
    'Percorra a distância com passos curtos e firmes.',
];

export const SET_LOAD_DOWN: Translated = [
    'Stop, then set the load down under control.',
    'Detente y deja la carga con control.',
    'Pare e apoie a carga com controle.',
];

export const WALK_TALL: Translated = [
    'Walk tall, ribs over hips.',
    'Camina con el tronco erguido y las costillas sobre la cadera.',
    'Caminhe com o tronco ereto e as costelas sobre o quadril.',
];

export const SHOULDERS_SLUMP: Translated = [
    'Letting the shoulders slump and the load swing.',
    'Dejar que los hombros se hundan y la carga se balancee.',
    'Deixar os ombros caírem e a carga balançar.',
];

export const LEANING_BACK_UNDER_LOAD: Translated = [
    'Leaning back to balance the load.',
    'Echarse hacia atrás para compensar la carga.',
    'Inclinar-se para trás para compensar a carga.',
];
