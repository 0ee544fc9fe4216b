import type { Translated } from '@src/core/language';

export const DIP_ARMS_BACK: Translated = [
    'Dip at the hips and knees as you swing your arms back.',
    'Flexiona cadera y rodillas mientras llevas los brazos atrás.',
    'Flexione quadril e joelhos enquanto leva os braços para trás.',
];

export const LAND_QUIETLY: Translated = [
    'Land without a sound.',
    'Aterriza sin hacer ruido.',
    'Aterrisse sem fazer barulho.',
];

export const QUICK_DIP: Translated = [
    'Sink quickly into a quarter squat.',
    'Baja rápido a un cuarto de sentadilla.',
    'Desça rápido a um quarto de agachamento.',
];

export const JUMP_HIGH: Translated = [
    'Jump straight up as high as you can.',
    'Salta en vertical lo más alto que puedas.',
    'Salte na vertical o mais alto que conseguir.',
];

export const LAND_SOFTLY: Translated = [
    'Land on the balls of your feet and bend your knees to absorb it.',
    'Aterriza sobre la parte delantera de los pies y amortigua con las rodillas.',
    'Aterrisse na parte da frente dos pés e amorteça com os joelhos.',
];

export const STIFF_LANDING: Translated = [
    'Landing stiff or with the knees caving in.',
    'Aterrizar con las piernas rígidas o con las rodillas hacia dentro.',
    'Aterrissar com as pernas duras ou com os joelhos para dentro.',
];

export const LAND_ON_SAME_LEG: Translated = [
    'Land softly on the same leg and steady yourself.',
    'Aterriza con suavidad sobre la misma pierna y estabilízate.',
    'Aterrisse suavemente na mesma perna e estabilize-se.',
];

export const KNEE_CAVES_ON_LANDING: Translated = [
    'Letting the knee cave in on landing.',
    'Dejar que la rodilla se vaya hacia dentro al caer.',
    'Deixar o joelho cair para dentro na aterrissagem.',
];

export const STICK_LANDING: Translated = [
    'Freeze in the landing for two seconds.',
    'Quédate inmóvil dos segundos tras la caída.',
    'Fique imóvel por dois segundos após aterrissar.',
];

export const HOT_FLOOR: Translated = [
    'Get off the floor as if it were hot.',
    'Despega del suelo como si quemara.',
    'Saia do chão como se ele queimasse.',
];

export const SLOW_CONTACTS: Translated = [
    'Sinking deep and staying on the floor too long.',
    'Hundirse mucho y pasar demasiado tiempo en el suelo.',
    'Afundar muito e ficar tempo demais no chão.',
];
