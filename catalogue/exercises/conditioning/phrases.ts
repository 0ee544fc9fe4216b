import type { Translated } from '@src/core/language';

export const BODY_IN_LINE: Translated = [
    'Straighten your legs and brace so your body forms one line from head to heels.',
    'Estira las piernas y aprieta el abdomen para formar una línea de la cabeza a los talones.',
    'Estenda as pernas e contraia o abdômen, formando uma linha da cabeça aos calcanhares.',
];

export const FROM_THE_KNEES: Translated = [
    'Rest your knees on the floor and make one line from head to knees.',
    'Apoya las rodillas en el suelo y forma una línea de la cabeza a las rodillas.',
    'Apoie os joelhos no chão e forme uma linha da cabeça aos joelhos.',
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

export const HANG_OVERHAND: Translated = [
    'Hang from the bar with your palms facing away, hands just wider than your shoulders.',
    'Cuélgate de la barra con las palmas al frente y las manos algo más separadas que los hombros.',
    'Pendure-se na barra com as palmas para a frente e as mãos um pouco além da largura dos ombros.',
];

export const BELT_ON: Translated = [
    'Hang a plate from a dip belt around your hips.',
    'Cuelga un disco de un cinturón de lastre.',
    'Prenda uma anilha em um cinto de carga.',
];

export const KNEEL_ON_PAD: Translated = [
    'Choose the counterweight and kneel on the pad: more weight means more help.',
    'Elige el contrapeso y arrodíllate en la plataforma: a más peso, más ayuda.',
    'Escolha o contrapeso e ajoelhe-se no apoio: quanto mais peso, mais ajuda.',
];

export const HANG_FROM_RINGS: Translated = [
    'Hang from the rings with your arms straight.',
    'Cuélgate de las anillas con los brazos estirados.',
    'Pendure-se nas argolas com os braços estendidos.',
];

export const SUPPORT_ON_BARS: Translated = [
    'Grip the parallel bars and hold yourself up on straight arms.',
    'Agarra las paralelas y sostente con los brazos estirados.',
    'Segure as paralelas e sustente o corpo com os braços estendidos.',
];

export const SUPPORT_ON_RINGS: Translated = [
    'Hold yourself up on the rings with your arms straight by your sides.',
    'Sostente sobre las anillas con los brazos estirados junto al cuerpo.',
    'Sustente-se nas argolas com os braços estendidos junto ao corpo.',
];

export const HOLD_AND_BREATHE: Translated = [
    'Hold the position, breathing steadily.',
    'Mantén la posición sin dejar de respirar.',
    'Sustente a posição sem prender a respiração.',
];

export const SHOULDERS_DOWN: Translated = [
    'Keep your shoulders away from your ears.',
    'Mantén los hombros lejos de las orejas.',
    'Mantenha os ombros longe das orelhas.',
];

export const HIGH_PLANK: Translated = [
    'Start in a high plank with your hands under your shoulders.',
    'Colócate en plancha alta con las manos bajo los hombros.',
    'Fique em prancha alta com as mãos sob os ombros.',
];

export const HOLD_THEN_SWITCH: Translated = [
    'Hold, breathing steadily, then change sides.',
    'Aguanta sin dejar de respirar y luego cambia de lado.',
    'Sustente sem prender a respiração e depois troque de lado.',
];

export const ALL_FOURS: Translated = [
    'Get on all fours, hands under your shoulders and knees under your hips.',
    'Ponte en cuatro apoyos, con las manos bajo los hombros y las rodillas bajo la cadera.',
    'Fique em quatro apoios, com as mãos sob os ombros e os joelhos sob o quadril.',
];

export const GLUTES_AND_RIBS: Translated = [
    'Squeeze your glutes and keep your ribs down.',
    'Aprieta los glúteos y no saques las costillas.',
    'Contraia os glúteos e mantenha as costelas fechadas.',
];

export const STAY_IN_POSE: Translated = [
    'Stay for several slow breaths, then come out gently.',
    'Quédate varias respiraciones lentas y sal de la postura con suavidad.',
    'Permaneça por várias respirações lentas e saia da postura com calma.',
];

export const SHINS_ON_BALL: Translated = [
    'Rest your shins on a stability ball with your hands on the floor under your shoulders.',
    'Apoya las espinillas en un fitball y las manos en el suelo, bajo los hombros.',
    'Apoie as canelas na bola suíça e as mãos no chão, sob os ombros.',
];

export const FEET_IN_STRAPS: Translated = [
    'Put your feet in the straps and hold a high plank.',
    'Mete los pies en las correas y colócate en plancha alta.',
    'Encaixe os pés nas alças e fique em prancha alta.',
];

export const KICK_UP_TO_WALL: Translated = [
    'Place your hands a palm’s length from a wall and kick up to a handstand.',
    'Apoya las manos a un palmo de la pared y sube a la parada de manos.',
    'Apoie as mãos a um palmo da parede e suba para a parada de mãos.',
];

export const KIP_SWING: Translated = [
    'Swing from the shoulders between an arched and a hollow body.',
    'Balancéate desde los hombros, alternando el cuerpo arqueado y en hollow.',
    'Balance a partir dos ombros, alternando o corpo em arco e em canoa.',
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

export const RETURN_SLOWLY: Translated = [
    'Return to the start under control.',
    'Vuelve con control a la posición inicial.',
    'Volte com controle à posição inicial.',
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

export const LEGS_TO_LEVEL: Translated = [
    'Raise your straight legs until they are level with your hips.',
    'Eleva las piernas estiradas hasta la altura de la cadera.',
    'Eleve as pernas estendidas até a altura do quadril.',
];

export const KNEES_TO_CHEST: Translated = [
    'Draw your knees up towards your chest.',
    'Sube las rodillas hacia el pecho.',
    'Suba os joelhos em direção ao peito.',
];
