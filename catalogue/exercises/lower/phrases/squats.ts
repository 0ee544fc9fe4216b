import type { Translated } from '@src/core/language';

export const SQUAT_DOWN: Translated = [
    'Bend your hips and knees together until your thighs are at least level with the floor.',
    'Flexiona cadera y rodillas a la vez hasta que los muslos queden al menos paralelos al suelo.',
    'Flexione quadril e joelhos juntos até as coxas ficarem pelo menos paralelas ao chão.',
];

export const STAND_UP: Translated = [
    'Push through your whole foot to stand tall.',
    'Empuja con toda la planta del pie hasta quedar de pie.',
    'Empurre o chão com o pé inteiro até ficar em pé.',
];

export const SIT_BETWEEN_HEELS: Translated = [
    'Sit straight down between your heels, chest tall.',
    'Baja la cadera entre los talones con el pecho erguido.',
    'Desça o quadril entre os calcanhares com o peito aberto.',
];
