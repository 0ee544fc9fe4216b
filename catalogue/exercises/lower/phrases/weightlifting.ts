import type { Translated } from '@src/core/language';

export const BAR_ON_SHOULDERS: Translated = [
    'Rest the bar on the front of your shoulders with a full grip, elbows just ahead of it.',
    'Apoya la barra en la parte delantera de los hombros, con las manos cerradas y los codos algo adelantados.',
    'Apoie a barra na frente dos ombros, com as mãos fechadas e os cotovelos um pouco à frente.',
];

export const LEGS_THEN_ARMS: Translated = [
    'Legs first, then arms.',
    'Primero las piernas, luego los brazos.',
    'Primeiro as pernas, depois os braços.',
];

export const PRESSING_EARLY: Translated = [
    'Pressing before the hips have extended.',
    'Empujar con los brazos antes de extender la cadera.',
    'Empurrar com os braços antes de estender o quadril.',
];

export const CLEAN_START: Translated = [
    'Grip the bar on the floor just outside your legs, hips low and back flat.',
    'Agarra la barra en el suelo por fuera de las piernas, con la cadera baja y la espalda recta.',
    'Segure a barra no chão por fora das pernas, com o quadril baixo e a coluna reta.',
];

export const FIRST_PULL: Translated = [
    'Push with your legs to bring the bar past your knees.',
    'Empuja con las piernas hasta que la barra pase las rodillas.',
    'Empurre com as pernas até a barra passar dos joelhos.',
];

export const EXPLODE: Translated = [
    'Extend your hips, knees and ankles explosively and shrug.',
    'Extiende cadera, rodillas y tobillos de forma explosiva y encoge los hombros.',
    'Estenda quadril, joelhos e tornozelos com explosão e encolha os ombros.',
];

export const STAND_AND_LOWER_BAR: Translated = [
    'Stand tall, then bring the bar down under control.',
    'Ponte de pie y baja la barra con control.',
    'Fique em pé e desça a barra com controle.',
];

export const BAR_CLOSE: Translated = [
    'Keep the bar close to your body.',
    'Lleva la barra pegada al cuerpo.',
    'Mantenha a barra rente ao corpo.',
];

export const EARLY_ARM_BEND: Translated = [
    'Pulling with the arms before the hips have extended.',
    'Tirar con los brazos antes de extender la cadera.',
    'Puxar com os braços antes de estender o quadril.',
];

export const HANG_ABOVE_KNEES: Translated = [
    'Push your hips back until the bar is just above your knees.',
    'Lleva la cadera atrás hasta que la barra quede justo encima de las rodillas.',
    'Leve o quadril para trás até a barra ficar logo acima dos joelhos.',
];

export const HANG_BELOW_KNEES: Translated = [
    'Lower the bar to just below your knees, shoulders over it.',
    'Baja la barra hasta justo debajo de las rodillas, con los hombros sobre ella.',
    'Desça a barra até logo abaixo dos joelhos, com os ombros sobre ela.',
];

export const BAR_ON_BLOCKS: Translated = [
    'Rest the plates on blocks, with the bar at knee height.',
    'Apoya los discos sobre bloques, con la barra a la altura de las rodillas.',
    'Apoie as anilhas sobre blocos, com a barra na altura dos joelhos.',
];

export const LOWER_AND_RESET: Translated = [
    'Bring the bar down under control and reset.',
    'Baja la barra con control y vuelve a colocarte.',
    'Desça a barra com controle e reposicione-se.',
];

export const RECOVER_FROM_SPLIT: Translated = [
    'Bring your feet together, front foot first, then lower the bar.',
    'Junta los pies, primero el delantero, y baja la barra.',
    'Junte os pés, primeiro o da frente, e desça a barra.',
];

export const SNATCH_START: Translated = [
    'Take a very wide grip on the bar on the floor, hips low and chest up.',
    'Toma la barra del suelo con un agarre muy ancho, la cadera baja y el pecho arriba.',
    'Segure a barra no chão com pegada bem aberta, o quadril baixo e o peito aberto.',
];

export const SPLIT_OVERHEAD: Translated = [
    'Jump your feet into a lunge and catch the bar overhead on locked arms.',
    'Abre las piernas en tijera de un salto y recibe la barra arriba con los codos bloqueados.',
    'Salte abrindo as pernas em tesoura e receba a barra no alto com os cotovelos estendidos.',
];

export const WIDE_BAR_ON_BACK: Translated = [
    'Hold the bar on your upper back with a very wide grip.',
    'Sostén la barra en la parte alta de la espalda con un agarre muy ancho.',
    'Apoie a barra no trapézio com pegada bem aberta.',
];

export const DIP: Translated = [
    'Dip slightly at the knees, trunk upright.',
    'Flexiona un poco las rodillas con el tronco vertical.',
    'Flexione um pouco os joelhos com o tronco na vertical.',
];

export const PUNCH_UNDER: Translated = [
    'Push yourself under the weight.',
    'Empuja para meter el cuerpo bajo el peso.',
    'Empurre o corpo para baixo do peso.',
];

export const SOFT_ELBOWS: Translated = [
    'Catching the weight short of lockout and pressing it out.',
    'Recibir el peso sin llegar al bloqueo y terminar a fuerza de brazo.',
    'Receber o peso sem a extensão completa e terminar na força do braço.',
];

export const DUMBBELLS_AT_FEET: Translated = [
    'Squat down with a flat back, holding a dumbbell outside each foot.',
    'Agáchate con la espalda recta y sujeta una mancuerna por fuera de cada pie.',
    'Agache com a coluna reta e segure um halter ao lado de cada pé.',
];

export const DUMBBELL_BETWEEN_KNEES: Translated = [
    'Hold a dumbbell in one hand and hinge until it hangs between your knees.',
    'Sujeta una mancuerna con una mano y lleva la cadera atrás hasta que cuelgue entre las rodillas.',
    'Segure um halter com uma mão e leve o quadril para trás até ele ficar entre os joelhos.',
];

export const SANDBAG_HANDLES: Translated = [
    'Squat behind the sandbag with a flat back and take its handles.',
    'Agáchate detrás del saco con la espalda recta y toma sus asas.',
    'Agache atrás do sandbag com a coluna reta e segure as alças.',
];

export const LEG_DRIVE: Translated = [
    'Drive up hard with your legs to launch the weight.',
    'Extiende las piernas con fuerza para impulsar el peso.',
    'Estenda as pernas com força para impulsionar o peso.',
];

export const STRAIGHT_DOWN_STRAIGHT_UP: Translated = [
    'Straight down, straight up.',
    'Baja recto y sube recto.',
    'Desça reto e suba reto.',
];

export const DIPPING_FORWARD: Translated = [
    'Tipping the chest forward in the dip.',
    'Inclinar el pecho hacia delante al flexionar.',
    'Inclinar o peito para a frente ao flexionar.',
];

export const LANDMINE_AT_SHOULDER: Translated = [
    'Face the landmine and hold the end of the bar at one shoulder.',
    'Ponte de frente al landmine y sostén el extremo de la barra junto a un hombro.',
    'Fique de frente para o landmine e segure a ponta da barra junto a um ombro.',
];

export const STRICT_PRESS: Translated = [
    'From a tall stance, brace and press overhead without using your legs.',
    'Ya de pie, aprieta el abdomen y empuja sobre la cabeza sin usar las piernas.',
    'Já em pé, contraia o abdômen e empurre acima da cabeça sem usar as pernas.',
];

export const DOWN_IN_STAGES: Translated = [
    'Bring the weight back down in two stages, under control.',
    'Baja el peso en dos tiempos, con control.',
    'Desça o peso em duas etapas, com controle.',
];

export const RESET_BREATH: Translated = [
    'Take a fresh breath before going overhead.',
    'Vuelve a tomar aire antes de llevar el peso arriba.',
    'Respire de novo antes de levar o peso ao alto.',
];

export const ARCHING_OVERHEAD: Translated = [
    'Arching the lower back to finish overhead.',
    'Arquear la zona lumbar para terminar arriba.',
    'Arquear a lombar para terminar no alto.',
];

export const DIP_DRIVE_DIP: Translated = [
    'From a tall stance, dip and drive the weight up, then dip again to lock it out overhead.',
    'Ya de pie, impulsa el peso con las piernas y métete debajo para fijarlo sobre la cabeza.',
    'Já em pé, impulsione o peso com as pernas e entre embaixo dele para travá-lo acima da cabeça.',
];

export const HIKE_ONE_BELL: Translated = [
    'Hinge, take a kettlebell in one hand and swing it back between your legs.',
    'Lleva la cadera atrás, toma una pesa rusa con una mano y balancéala hacia atrás entre las piernas.',
    'Leve o quadril para trás, pegue um kettlebell com uma mão e balance-o para trás entre as pernas.',
];

export const CLEAN_ONE_BELL: Translated = [
    'Snap your hips and guide the kettlebell, elbow close, onto your forearm at the shoulder.',
    'Extiende la cadera de golpe y guía la pesa, con el codo pegado, hasta apoyarla en el antebrazo junto al hombro.',
    'Estenda o quadril com explosão e guie o kettlebell, com o cotovelo junto ao corpo, até o antebraço, perto do ombro.',
];

export const HIKE_TWO_BELLS: Translated = [
    'Stand wide, take a kettlebell in each hand and swing them back between your legs.',
    'Separa bien los pies, toma una pesa rusa con cada mano y balancéalas hacia atrás entre las piernas.',
    'Afaste bem os pés, pegue um kettlebell em cada mão e balance-os para trás entre as pernas.',
];

export const CLEAN_TWO_BELLS: Translated = [
    'Snap your hips and guide the kettlebells, elbows close, onto your forearms at the shoulders.',
    'Extiende la cadera de golpe y guía las pesas, con los codos pegados, hasta apoyarlas en los antebrazos.',
    'Estenda o quadril com explosão e guie os pesos, com os cotovelos junto ao corpo, até os antebraços.',
];
