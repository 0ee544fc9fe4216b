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

export const LIE_KNEES_BENT: Translated = [
    'Lie on your back with your knees bent and your feet flat.',
    'Acuéstate boca arriba con las rodillas flexionadas y los pies apoyados.',
    'Deite-se de costas com os joelhos flexionados e os pés no chão.',
];

export const BRIDGE_UP: Translated = [
    'Press through your heels and lift your hips in line with your knees and shoulders.',
    'Empuja con los talones y sube la cadera hasta alinearla con rodillas y hombros.',
    'Empurre com os calcanhares e eleve o quadril até alinhá-lo com joelhos e ombros.',
];

export const FLATTEN_BACK: Translated = [
    'Flatten your lower back before you lift.',
    'Pega la zona lumbar al suelo antes de subir.',
    'Cole a lombar no chão antes de subir.',
];

export const DUMBBELL_ON_HIPS: Translated = [
    'Rest a dumbbell across your hips and hold its ends.',
    'Apoya una mancuerna sobre la cadera y sujétala por los extremos.',
    'Apoie um halter sobre o quadril e segure-o pelas pontas.',
];

export const HIP_DROPS: Translated = [
    'Letting one side of the pelvis drop.',
    'Dejar caer un lado de la pelvis.',
    'Deixar um lado do quadril cair.',
];

export const BAR_OVER_HIPS: Translated = [
    'Set a padded bar over your hips and hold it in both hands.',
    'Coloca una barra con almohadilla sobre la cadera y sujétala con ambas manos.',
    'Coloque uma barra com protetor sobre o quadril e segure-a com as duas mãos.',
];

export const BRIDGE_ON_ONE_HEEL: Translated = [
    'Press through the supporting heel and lift your hips level.',
    'Empuja con el talón de apoyo y sube la cadera nivelada.',
    'Empurre com o calcanhar de apoio e eleve o quadril nivelado.',
];

export const RAISE_ONE_LEG: Translated = [
    'Raise one leg and keep it in the air.',
    'Levanta una pierna y mantenla en el aire.',
    'Eleve uma perna e mantenha-a no ar.',
];

export const HIPS_SAG: Translated = [
    'Letting the hips sag towards the floor.',
    'Dejar que la cadera se hunda hacia el suelo.',
    'Deixar o quadril afundar em direção ao chão.',
];

export const HEELS_ON_BALL: Translated = [
    'Lie on your back with your legs straight and your heels on the ball.',
    'Acuéstate boca arriba con las piernas estiradas y los talones sobre el fitball.',
    'Deite-se de costas com as pernas estendidas e os calcanhares sobre a bola.',
];

export const LEG_BACK_SLOWLY: Translated = [
    'Squeeze the glute, then bring the leg back slowly.',
    'Aprieta el glúteo y vuelve despacio a la posición inicial.',
    'Contraia o glúteo e traga a perna de volta devagar.',
];

export const ANKLE_CUFF: Translated = [
    'Strap a cuff to one ankle and clip it to a low pulley.',
    'Ponte una tobillera y engánchala a una polea baja.',
    'Prenda uma tornozeleira em uma perna e conecte-a à polia baixa.',
];

export const ALL_FOURS: Translated = [
    'Get on all fours, hands under your shoulders and knees under your hips.',
    'Ponte en cuatro apoyos, con las manos bajo los hombros y las rodillas bajo la cadera.',
    'Fique em quatro apoios, com as mãos sob os ombros e os joelhos sob o quadril.',
];

export const ANKLE_WEIGHTS: Translated = [
    'Strap a weight around each ankle.',
    'Ponte una tobillera lastrada en cada pierna.',
    'Prenda uma caneleira em cada tornozelo.',
];

export const LEANING_FOR_RANGE: Translated = [
    'Leaning the trunk to move the leg further.',
    'Inclinar el tronco para llevar la pierna más lejos.',
    'Inclinar o tronco para levar a perna mais longe.',
];

export const PAUSE_OPEN: Translated = [
    'Pause for a second at the widest point.',
    'Aguanta un segundo en la máxima apertura.',
    'Segure um segundo na abertura máxima.',
];

export const STACK_SLAMS: Translated = [
    'Letting the weight stack slam between reps.',
    'Dejar que las placas choquen entre repeticiones.',
    'Deixar as placas baterem entre as repetições.',
];

export const PELVIS_ROLLS_BACK: Translated = [
    'Letting the pelvis roll backwards.',
    'Dejar que la pelvis gire hacia atrás.',
    'Deixar o quadril girar para trás.',
];

export const BAND_SNAPS_BACK: Translated = [
    'Letting the band snap back.',
    'Dejar que la banda vuelva de golpe.',
    'Deixar o elástico voltar de uma vez.',
];

export const BAND_ON_ONE_ANKLE: Translated = [
    'Anchor a band low and loop it around one ankle.',
    'Ancla una banda cerca del suelo y pásala por un tobillo.',
    'Prenda um elástico perto do chão e passe-o em um tornozelo.',
];
