import type { Translated } from '@src/core/language';

export const WRISTS_STRAIGHT: Translated = [
    'Keep your wrists straight and firm.',
    'Mantén las muñecas rectas y firmes.',
    'Mantenha os punhos retos e firmes.',
];

export const SHOULDERS_LEVEL: Translated = [
    'Keep both shoulders at the same height.',
    'Mantén los dos hombros a la misma altura.',
    'Mantenha os dois ombros na mesma altura.',
];

export const HIPS_LEVEL: Translated = [
    'Keep your hips level and still.',
    'Mantén la cadera nivelada y quieta.',
    'Mantenha o quadril nivelado e parado.',
];

export const HIPS_SAG: Translated = [
    'Letting the hips sag.',
    'Dejar que la cadera se hunda.',
    'Deixar o quadril cair.',
];

export const SINKING_SHOULDERS: Translated = [
    'Sinking between the shoulders.',
    'Hundirse entre los hombros.',
    'Afundar entre os ombros.',
];

export const SHOULDERS_DOWN: Translated = [
    'Keep your shoulders away from your ears.',
    'Mantén los hombros lejos de las orejas.',
    'Mantenha os ombros longe das orelhas.',
];

export const BACK_LIKE_TABLE: Translated = [
    'Keep your back as flat as a table.',
    'Mantén la espalda plana como una mesa.',
    'Mantenha as costas retas como uma mesa.',
];

export const HIPS_TOO_HIGH: Translated = [
    'Lifting the hips too high.',
    'Subir demasiado la cadera.',
    'Subir demais o quadril.',
];

export const GLUTES_AND_RIBS: Translated = [
    'Squeeze your glutes and keep your ribs down.',
    'Aprieta los glúteos y no saques las costillas.',
    'Contraia os glúteos e mantenha as costelas fechadas.',
];

export const ROUNDING_BACK: Translated = [
    'Rounding the back.',
    'Encorvar la espalda.',
    'Curvar as costas.',
];

export const STEADY_PACE: Translated = [
    'Find a rhythm that you can keep to the end.',
    'Busca un ritmo que puedas mantener hasta el final.',
    'Encontre um ritmo que você consiga manter até o fim.',
];

export const LIGHT_FEET: Translated = [
    'Stay light on the balls of your feet.',
    'Apoya con suavidad la parte delantera del pie.',
    'Pise de leve, na parte da frente dos pés.',
];

export const HEAVY_LANDING: Translated = [
    'Landing heavily on the heels.',
    'Caer con fuerza sobre los talones.',
    'Cair pesado sobre os calcanhares.',
];

export const MOVE_WITH_BREATH: Translated = [
    'Move slowly, in time with your breath.',
    'Muévete despacio, al ritmo de la respiración.',
    'Mova-se devagar, no ritmo da respiração.',
];

export const FORCING_RANGE: Translated = [
    'Rushing or forcing the end of the range.',
    'Ir con prisa o forzar el final del recorrido.',
    'Ter pressa ou forçar o limite do movimento.',
];

export const KNEE_PAIN: Translated = [
    'Staying in the position when the knee hurts.',
    'Seguir en la postura aunque duela la rodilla.',
    'Continuar na posição mesmo com dor no joelho.',
];

export const SINK_ON_EXHALE: Translated = [
    'Let go a little more each time you breathe out.',
    'Suelta un poco más con cada exhalación.',
    'Relaxe um pouco mais a cada expiração.',
];

export const PUSHING_INTO_PAIN: Translated = [
    'Pushing past mild tension into pain.',
    'Pasar de una tensión suave al dolor.',
    'Passar da tensão leve para a dor.',
];

export const LEGS_TIGHT: Translated = [
    'Keep your legs together and your body tight.',
    'Mantén las piernas juntas y el cuerpo firme.',
    'Mantenha as pernas unidas e o corpo firme.',
];

export const SLACK_SHOULDERS: Translated = [
    'Dropping onto relaxed shoulders.',
    'Caer con los hombros relajados.',
    'Cair com os ombros relaxados.',
];

export const BENDING_ELBOWS: Translated = [
    'Bending the elbows.',
    'Flexionar los codos.',
    'Flexionar os cotovelos.',
];

export const PUSH_FLOOR_AWAY: Translated = [
    'Push the floor away the whole time.',
    'Empuja el suelo en todo momento.',
    'Empurre o chão o tempo todo.',
];

export const ARCHING_BACK: Translated = [
    'Arching the lower back.',
    'Arquear la zona lumbar.',
    'Arquear a lombar.',
];

export const CHEST_LIFTED: Translated = [
    'Keep your chest lifted.',
    'Mantén el pecho alto.',
    'Mantenha o peito aberto.',
];

export const NECK_RELAXED: Translated = [
    'Keep your neck and shoulders relaxed.',
    'Mantén el cuello y los hombros relajados.',
    'Mantenha o pescoço e os ombros relaxados.',
];

export const SHOULDERS_ON_FLOOR: Translated = [
    'Keep both shoulders on the floor.',
    'Mantén los dos hombros en el suelo.',
    'Mantenha os dois ombros no chão.',
];

export const STAY_IN_PLANE: Translated = [
    'Move straight to the side, as if between two walls.',
    'Muévete solo de lado, como entre dos paredes.',
    'Mova-se só para o lado, como entre duas paredes.',
];

export const TIPPING_FORWARD: Translated = [
    'Tipping forward or twisting.',
    'Inclinarse hacia delante o girar.',
    'Inclinar para a frente ou girar.',
];

export const EYES_DOWN: Translated = [
    'Look at the floor to keep your neck long.',
    'Mira al suelo para mantener el cuello alineado.',
    'Olhe para o chão para manter o pescoço alinhado.',
];

export const HANGING_ON_RAILS: Translated = [
    'Hanging your weight on the handrails.',
    'Descargar el peso en los pasamanos.',
    'Descarregar o peso nos corrimãos.',
];

export const TALKING_PACE: Translated = [
    'Aim for a pace at which you can still talk.',
    'Busca un ritmo que todavía te permita hablar.',
    'Busque um ritmo em que ainda consiga conversar.',
];
