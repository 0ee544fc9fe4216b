import type { Translated } from '@src/core/language';

export const HANDS_BEHIND_HEAD: Translated = [
    'Rest your fingertips behind your head, elbows wide.',
    'Apoya los dedos detrás de la cabeza, con los codos abiertos.',
    'Apoie os dedos atrás da cabeça, com os cotovelos abertos.',
];

export const UNCURL_SLOWLY: Translated = [
    'Uncurl slowly to the start.',
    'Vuelve despacio a la posición inicial.',
    'Volte devagar à posição inicial.',
];

export const TABLETOP_LEGS: Translated = [
    'Lie on your back with your knees over your hips, bent to 90 degrees.',
    'Acuéstate boca arriba con las rodillas sobre la cadera, flexionadas a 90 grados.',
    'Deite-se de costas com os joelhos acima do quadril, flexionados a 90 graus.',
];

export const PLATE_ON_CHEST: Translated = [
    'Hug a plate against your chest.',
    'Abraza un disco contra el pecho.',
    'Abrace uma anilha contra o peito.',
];

export const DUMBBELL_OVER_CHEST: Translated = [
    'Hold a dumbbell above your chest with both arms straight.',
    'Sostén una mancuerna sobre el pecho con los dos brazos estirados.',
    'Segure um halter acima do peito com os dois braços estendidos.',
];

export const ON_DECLINE_BENCH: Translated = [
    'Hook your feet under the pads of a decline bench and lie back.',
    'Engancha los pies en los rodillos de un banco declinado y recuéstate.',
    'Prenda os pés nos apoios do banco declinado e deite-se.',
];

export const LEGS_TO_CEILING: Translated = [
    'Lie on your back with your legs pointing straight up.',
    'Acuéstate boca arriba con las piernas estiradas hacia el techo.',
    'Deite-se de costas com as pernas estendidas para o teto.',
];

export const RIBS_TO_PELVIS: Translated = [
    'Bring your ribs towards your pelvis.',
    'Acerca las costillas a la pelvis.',
    'Aproxime as costelas da pelve.',
];

export const LEADING_WITH_NECK: Translated = [
    'Yanking the head forward instead of using the abs.',
    'Tirar del cuello en vez de usar el abdomen.',
    'Forçar o pescoço em vez de usar o abdômen.',
];

export const REACH_OPPOSITES: Translated = [
    'Reach one arm forward and the opposite leg back, level with your torso.',
    'Estira un brazo al frente y la pierna contraria atrás, en línea con el torso.',
    'Estenda um braço à frente e a perna oposta para trás, na linha do tronco.',
];

export const SIDE_ON_BALL: Translated = [
    'Lie sideways over a stability ball with your feet apart and braced.',
    'Apóyate de lado sobre un fitball con los pies separados y firmes.',
    'Apoie-se de lado sobre a bola suíça com os pés afastados e firmes.',
];

export const LIE_LONG: Translated = [
    'Lie on your back with your legs straight and your arms overhead.',
    'Acuéstate boca arriba con las piernas estiradas y los brazos por detrás de la cabeza.',
    'Deite-se de costas com as pernas estendidas e os braços acima da cabeça.',
];

export const EXTEND_WITHOUT_TOUCHING: Translated = [
    'Straighten your legs again without touching the floor.',
    'Vuelve a estirar las piernas sin tocar el suelo.',
    'Estenda as pernas de novo sem tocar o chão.',
];

export const ARCHING_AS_LEGS_LOWER: Translated = [
    'Arching the lower back as the legs go down.',
    'Arquear la zona lumbar al bajar las piernas.',
    'Arquear a lombar ao descer as pernas.',
];

export const HEAD_AT_HIGH_END: Translated = [
    'Lie on a decline bench with your head at the high end and hold on behind it.',
    'Acuéstate en un banco declinado con la cabeza en la parte alta y sujétate por detrás.',
    'Deite-se no banco declinado com a cabeça na parte alta e segure-se atrás dela.',
];

export const LOWER_BACK_DOWN: Translated = [
    'Keep your lower back pressed down.',
    'Mantén la zona lumbar bien apoyada.',
    'Mantenha a lombar bem apoiada.',
];

export const SWINGING_LEGS: Translated = [
    'Swinging the legs for momentum.',
    'Tomar impulso balanceando las piernas.',
    'Pegar impulso balançando as pernas.',
];

export const SIT_LEANING_BACK: Translated = [
    'Sit with your knees bent and lean back with a long spine.',
    'Siéntate con las rodillas flexionadas e inclínate atrás con la espalda recta.',
    'Sente-se com os joelhos flexionados e incline-se para trás com a coluna reta.',
];

export const CHEST_FOLLOWS_HANDS: Translated = [
    'Let your chest and eyes follow your hands.',
    'Sigue las manos con el pecho y la mirada.',
    'Acompanhe as mãos com o peito e o olhar.',
];

export const ARMS_ONLY: Translated = [
    'Moving only the arms while the torso stays still.',
    'Mover solo los brazos, sin girar el torso.',
    'Mexer só os braços, sem girar o tronco.',
];

export const BESIDE_CHEST_PULLEY: Translated = [
    'Stand side-on to a chest-high pulley and hold the handle with both hands.',
    'Colócate de lado a una polea a la altura del pecho y toma el agarre con las dos manos.',
    'Fique de lado para uma polia na altura do peito e segure o puxador com as duas mãos.',
];

export const BESIDE_CHEST_BAND: Translated = [
    'Stand side-on to a band anchored at chest height and hold it with both hands.',
    'Colócate de lado a una banda anclada a la altura del pecho y sujétala con las dos manos.',
    'Fique de lado para um elástico preso na altura do peito e segure-o com as duas mãos.',
];
