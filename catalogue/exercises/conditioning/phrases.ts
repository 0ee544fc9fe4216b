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

export const HOVER_KNEES: Translated = [
    'Tuck your toes and lift your knees just off the floor.',
    'Apoya las puntas de los pies y despega un poco las rodillas.',
    'Apoie as pontas dos pés e tire um pouco os joelhos do chão.',
];

export const LIE_KNEES_BENT: Translated = [
    'Lie on your back with your knees bent and your feet flat on the floor.',
    'Acuéstate boca arriba con las rodillas flexionadas y los pies en el suelo.',
    'Deite-se de costas com os joelhos flexionados e os pés no chão.',
];

export const LIE_SOLES_TOGETHER: Translated = [
    'Lie on your back with the soles of your feet together and your knees open.',
    'Acuéstate boca arriba con las plantas de los pies juntas y las rodillas abiertas.',
    'Deite-se de costas com as solas dos pés unidas e os joelhos abertos.',
];

export const LIE_LEGS_STRAIGHT: Translated = [
    'Lie on your back with your legs straight and together.',
    'Acuéstate boca arriba con las piernas estiradas y juntas.',
    'Deite-se de costas com as pernas estendidas e unidas.',
];

export const RETURN_AND_SWITCH: Translated = [
    'Return to the start and repeat on the other side.',
    'Vuelve a la posición inicial y repite con el otro lado.',
    'Volte à posição inicial e repita do outro lado.',
];

export const PLANK_ON_SLIDERS: Translated = [
    'Hold a high plank with a slider under each foot.',
    'Colócate en plancha alta con un deslizador bajo cada pie.',
    'Fique em prancha alta com um disco deslizante sob cada pé.',
];

export const STAND_FEET_TOGETHER: Translated = [
    'Stand with your feet together and your arms by your sides.',
    'Ponte de pie con los pies juntos y los brazos a los lados.',
    'Fique em pé com os pés juntos e os braços ao lado do corpo.',
];

export const STAND_HIP_WIDTH: Translated = [
    'Stand tall with your feet hip-width apart.',
    'Ponte de pie con los pies al ancho de la cadera.',
    'Fique em pé com os pés na largura do quadril.',
];

export const SWING_ARMS: Translated = [
    'Swing your arms in time with your legs.',
    'Acompaña el movimiento con los brazos.',
    'Acompanhe o movimento com os braços.',
];

export const RETURN_SLOWLY: Translated = [
    'Return to the start under control.',
    'Vuelve con control a la posición inicial.',
    'Volte com controle à posição inicial.',
];

export const TURN_BOTH_WAYS: Translated = [
    'Turn your torso to one side and then to the other.',
    'Gira el torso hacia un lado y luego hacia el otro.',
    'Gire o tronco para um lado e depois para o outro.',
];

export const STAY_IN_POSE: Translated = [
    'Stay for several slow breaths, then come out gently.',
    'Mantén la postura durante varias respiraciones lentas y sal de ella con suavidad.',
    'Permaneça por várias respirações lentas e saia da postura com calma.',
];

export const FOOT_BESIDE_HAND: Translated = [
    'From a high plank, step one foot to the outside of the same hand.',
    'Desde la plancha alta, lleva un pie por fuera de la mano del mismo lado.',
    'Da prancha alta, leve um pé para fora da mão do mesmo lado.',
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

export const SIT_HANDS_BEHIND: Translated = [
    'Sit with your knees bent, feet flat and hands on the floor behind you.',
    'Siéntate con las rodillas flexionadas, los pies apoyados y las manos en el suelo detrás de ti.',
    'Sente-se com os joelhos flexionados, os pés apoiados e as mãos no chão atrás de você.',
];

export const LIFT_HIPS_OFF_FLOOR: Translated = [
    'Lift your hips off the floor.',
    'Despega la cadera del suelo.',
    'Tire o quadril do chão.',
];

export const KICK_UP_TO_WALL: Translated = [
    "Place your hands a palm's length from a wall and kick up to a handstand.",
    'Apoya las manos a un palmo de la pared y sube a la parada de manos.',
    'Apoie as mãos a um palmo da parede e suba para a parada de mãos.',
];

export const KIP_SWING: Translated = [
    'Swing from the shoulders between an arched and a hollow body.',
    'Balancéate desde los hombros, alternando el cuerpo arqueado y en hollow.',
    'Balance a partir dos ombros, alternando o corpo em arco e em canoa.',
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

export const REVERSE_HALFWAY: Translated = [
    'Change direction halfway through.',
    'Cambia de sentido a la mitad.',
    'Inverta o sentido na metade.',
];

export const LIE_FACE_DOWN_LONG: Translated = [
    'Lie face down with your arms stretched out in front.',
    'Acuéstate boca abajo con los brazos estirados al frente.',
    'Deite-se de bruços com os braços estendidos à frente.',
];

export const LIE_FACE_DOWN: Translated = [
    'Lie face down with your arms by your sides.',
    'Acuéstate boca abajo con los brazos a los lados.',
    'Deite-se de bruços com os braços ao lado do corpo.',
];

export const STAND_RELAXED: Translated = [
    'Stand tall with your shoulders relaxed.',
    'Ponte de pie con la espalda recta y los hombros relajados.',
    'Fique em pé com a coluna reta e os ombros relaxados.',
];

export const ON_ONE_LEG: Translated = [
    'Stand on one leg, holding on to something if you need to.',
    'Apóyate en una pierna y sujétate a algo si lo necesitas.',
    'Fique em uma perna só, segurando em algo se precisar.',
];
