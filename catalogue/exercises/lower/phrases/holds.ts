import type { Translated } from '@src/core/language';

export const BAR_ON_BACK: Translated = [
    'Set the bar on your upper back, lift it from the rack and step clear.',
    'Saca la barra del soporte sobre la parte alta de la espalda y sepárate un paso.',
    'Tire a barra do suporte apoiada no trapézio e afaste-se um passo.',
];

export const FRONT_RACK: Translated = [
    'Rest the bar on the front of your shoulders, fingers under it and elbows high.',
    'Apoya la barra en la parte delantera de los hombros, con los dedos debajo y los codos altos.',
    'Apoie a barra na frente dos ombros, com os dedos por baixo e os cotovelos altos.',
];

export const ZERCHER: Translated = [
    'Cradle the bar in the crooks of your elbows, tight to your body.',
    'Sostén la barra en el pliegue de los codos, pegada al cuerpo.',
    'Encaixe a barra na dobra dos cotovelos, junto ao corpo.',
];

export const BAR_OVERHEAD: Translated = [
    'Lock the bar out overhead with a wide grip.',
    'Sostén la barra sobre la cabeza con agarre ancho y los codos bloqueados.',
    'Sustente a barra acima da cabeça com pegada aberta e os cotovelos estendidos.',
];

export const SAFETY_BAR: Translated = [
    "Settle the safety bar's pad on your shoulders, hold its handles and step clear of the rack.",
    'Apoya el acolchado de la barra de seguridad en los hombros, sujeta sus asas y sal del soporte.',
    'Apoie a almofada da barra safety nos ombros, segure as alças e afaste-se do suporte.',
];

export const SMITH_ON_BACK: Translated = [
    'Set the Smith bar on your upper back and turn it to unhook it.',
    'Apoya la barra de la Smith en la parte alta de la espalda y gírala para liberarla.',
    'Apoie a barra do Smith no trapézio e gire-a para destravar.',
];

export const DUMBBELLS_AT_SIDES: Translated = [
    'Hold a dumbbell in each hand, arms hanging at your sides.',
    'Sujeta una mancuerna en cada mano, con los brazos a los costados.',
    'Segure um halter em cada mão, com os braços ao lado do corpo.',
];

export const KETTLEBELLS_AT_SIDES: Translated = [
    'Hold a kettlebell in each hand, arms hanging at your sides.',
    'Sujeta una pesa rusa en cada mano, con los brazos a los costados.',
    'Segure um kettlebell em cada mão, com os braços ao lado do corpo.',
];

export const DUMBBELL_AT_SIDE: Translated = [
    'Hold one dumbbell at your side and keep your shoulders level.',
    'Sujeta una sola mancuerna a un costado y mantén los hombros nivelados.',
    'Segure um só halter ao lado do corpo e mantenha os ombros nivelados.',
];

export const DUMBBELLS_RACKED: Translated = [
    'Hold two dumbbells on your shoulders, elbows pointing forward.',
    'Sostén dos mancuernas sobre los hombros, con los codos hacia delante.',
    'Apoie dois halteres nos ombros, com os cotovelos para a frente.',
];

export const DUMBBELL_RACKED: Translated = [
    'Hold one dumbbell on your shoulder, the other arm out for balance.',
    'Sostén una mancuerna sobre el hombro y abre el otro brazo para equilibrarte.',
    'Apoie um halter no ombro e abra o outro braço para se equilibrar.',
];

export const KETTLEBELLS_RACKED: Translated = [
    'Rack two kettlebells on your forearms, hands at your collarbones and elbows in.',
    'Apoya dos pesas rusas en los antebrazos, con las manos junto a las clavículas y los codos cerrados.',
    'Apoie dois kettlebells nos antebraços, com as mãos junto às clavículas e os cotovelos fechados.',
];

export const KETTLEBELL_RACKED: Translated = [
    'Rack one kettlebell on your forearm, hand at your collarbone and elbow in.',
    'Apoya una pesa rusa en el antebrazo, con la mano junto a la clavícula y el codo cerrado.',
    'Apoie um kettlebell no antebraço, com a mão junto à clavícula e o cotovelo fechado.',
];

export const DUMBBELL_GOBLET: Translated = [
    'Hold a dumbbell upright against your chest, both hands under its top end.',
    'Sostén una mancuerna en vertical contra el pecho, con las manos bajo el extremo superior.',
    'Segure um halter na vertical junto ao peito, com as mãos sob a ponta de cima.',
];

export const KETTLEBELL_GOBLET: Translated = [
    'Hold a kettlebell against your chest by the sides of its handle.',
    'Sostén una pesa rusa contra el pecho por los lados del asa.',
    'Segure um kettlebell junto ao peito pelas laterais da alça.',
];

export const DUMBBELL_OVERHEAD: Translated = [
    'Lock one dumbbell out overhead, arm beside your ear.',
    'Sostén una mancuerna sobre la cabeza, con el brazo estirado junto a la oreja.',
    'Sustente um halter acima da cabeça, com o braço estendido ao lado da orelha.',
];

export const KETTLEBELL_OVERHEAD: Translated = [
    'Lock one kettlebell out overhead, arm beside your ear.',
    'Sostén una pesa rusa sobre la cabeza, con el brazo estirado junto a la oreja.',
    'Sustente um kettlebell acima da cabeça, com o braço estendido ao lado da orelha.',
];

export const PLATE_OVERHEAD: Translated = [
    'Hold a plate overhead in both hands, arms straight.',
    'Sostén un disco sobre la cabeza con ambas manos y los brazos estirados.',
    'Sustente uma anilha acima da cabeça com as duas mãos e os braços estendidos.',
];

export const BALL_AT_CHEST: Translated = [
    'Hold a medicine ball at your chest, elbows under it.',
    'Sostén un balón medicinal frente al pecho, con los codos debajo.',
    'Segure uma medicine ball na altura do peito, com os cotovelos por baixo.',
];

export const LANDMINE_AT_CHEST: Translated = [
    'Face the landmine and cup the end of the bar at your chest.',
    'Ponte de frente al landmine y sostén el extremo de la barra junto al pecho.',
    'Fique de frente para o landmine e segure a ponta da barra junto ao peito.',
];

export const SANDBAG_ON_BACK: Translated = [
    'Lay the sandbag across your shoulders, behind your neck, and hold it in place.',
    'Colócate el saco sobre los hombros, detrás del cuello, y sujétalo bien.',
    'Apoie o sandbag nos ombros, atrás do pescoço, e segure-o firme.',
];

export const SANDBAG_HUGGED: Translated = [
    'Hug the sandbag upright against your chest.',
    'Abraza el saco en vertical contra el pecho.',
    'Abrace o sandbag na vertical contra o peito.',
];

export const HANDS_ON_HIPS: Translated = [
    'Stand tall with your hands on your hips.',
    'Ponte de pie con las manos en la cintura.',
    'Fique em pé com as mãos na cintura.',
];

export const HANDS_BEHIND_HEAD: Translated = [
    'Lace your fingers behind your head and open your elbows.',
    'Entrelaza los dedos detrás de la cabeza y abre los codos.',
    'Entrelace os dedos atrás da cabeça e abra os cotovelos.',
];

export const HOLD_STRAPS: Translated = [
    'Face the anchor and hold the handles with the straps taut.',
    'Ponte de frente al anclaje y sujeta las asas con las correas tensas.',
    'Fique de frente para a ancoragem e segure as alças com as fitas esticadas.',
];

export const BAND_ABOVE_KNEES: Translated = [
    'Put a mini band around your legs just above the knees.',
    'Colócate una minibanda justo por encima de las rodillas.',
    'Coloque uma miniband logo acima dos joelhos.',
];

export const BAND_AT_ANKLES: Translated = [
    'Put a mini band around your ankles.',
    'Colócate una minibanda alrededor de los tobillos.',
    'Coloque uma miniband ao redor dos tornozelos.',
];

export const BAND_AT_SHOULDERS: Translated = [
    'Stand on a long band and bring its other end up to the front of your shoulders.',
    'Pisa una banda larga y lleva el otro extremo delante de los hombros.',
    'Pise em um elástico longo e traga a outra ponta até a frente dos ombros.',
];

export const BAND_IN_HANDS: Translated = [
    'Stand on the middle of a band and take an end in each hand.',
    'Pisa el centro de una banda y sujeta un extremo con cada mano.',
    'Pise no meio de um elástico e segure uma ponta em cada mão.',
];
