import type { Translated } from '@src/core/language';

export const STEP_BACK: Translated = [
    'Take a long step back and land on the ball of that foot.',
    'Da un paso largo hacia atrás y apoya la punta de ese pie.',
    'Dê um passo largo para trás e apoie a ponta desse pé.',
];

export const LOWER_BACK_KNEE: Translated = [
    'Bend both knees until the back one almost touches the floor.',
    'Flexiona ambas rodillas hasta que la de atrás casi toque el suelo.',
    'Flexione os dois joelhos até o de trás quase tocar o chão.',
];

export const WEIGHT_ON_FRONT_LEG: Translated = [
    'Keep your weight on the front leg.',
    'Mantén el peso en la pierna delantera.',
    'Mantenha o peso na perna da frente.',
];

export const FEET_IN_LINE: Translated = [
    'Stepping straight behind the front foot and losing balance.',
    'Poner un pie justo detrás del otro y perder el equilibrio.',
    'Colocar um pé bem atrás do outro e perder o equilíbrio.',
];

export const STEP_FORWARD: Translated = [
    'Take a long step forward, landing heel first.',
    'Da un paso largo al frente y apoya primero el talón.',
    'Dê um passo largo à frente, apoiando primeiro o calcanhar.',
];

export const DROP_STRAIGHT_DOWN: Translated = [
    'Sink straight down, trunk tall.',
    'Baja en vertical, con el tronco erguido.',
    'Desça na vertical, com o tronco ereto.',
];

export const SHORT_STEP: Translated = [
    'Keeping the feet so close that the front heel lifts.',
    'Dejar los pies tan cerca que se levante el talón delantero.',
    'Deixar os pés tão próximos que o calcanhar da frente levante.',
];

export const FOOT_ON_SLIDER: Translated = [
    'Stand with the ball of one foot on a slider.',
    'Ponte de pie con la punta de un pie sobre un deslizador.',
    'Fique em pé com a ponta de um pé sobre um disco deslizante.',
];

export const SLIDE_BACK_IN: Translated = [
    'Push through the planted foot to stand as the other slides back in.',
    'Empuja con el pie fijo para subir mientras recoges el otro.',
    'Empurre com o pé fixo para subir enquanto recolhe o outro.',
];

export const WEIGHT_ON_SLIDER: Translated = [
    'Shifting weight onto the sliding foot.',
    'Cargar el peso en el pie que se desliza.',
    'Jogar o peso no pé que desliza.',
];

export const HIPS_SQUARE: Translated = [
    'Keep your hips facing forward.',
    'Mantén la cadera mirando al frente.',
    'Mantenha o quadril voltado para a frente.',
];

export const BAND_UNDER_FRONT_FOOT: Translated = [
    'Trap a band under your front foot and hold an end in each hand.',
    'Pisa una banda con el pie delantero y sujeta un extremo con cada mano.',
    'Pise em um elástico com o pé da frente e segure uma ponta em cada mão.',
];

export const PUSHING_OFF_BACK_LEG: Translated = [
    'Pushing off with the back leg.',
    'Impulsarse con la pierna de atrás.',
    'Pegar impulso com a perna de trás.',
];

export const DUMBBELL_AND_SUPPORT: Translated = [
    'Hold a dumbbell in one hand and a firm support with the other.',
    'Sujeta una mancuerna con una mano y un apoyo firme con la otra.',
    'Segure um halter com uma mão e um apoio firme com a outra.',
];

export const ON_STEP_EDGE: Translated = [
    'Stand on one leg on a low step, the other foot hanging off the side.',
    'Apóyate en una pierna sobre un step bajo y deja el otro pie colgando por el lado.',
    'Apoie-se em uma perna sobre um step baixo e deixe o outro pé suspenso ao lado.',
];
