import type { Translated } from '@src/core/language';

export const lowerSlowly: Translated = [
    'Pause briefly, then lower slowly to the start.',
    'Haz una pausa breve y baja despacio a la posición inicial.',
    'Faça uma pausa breve e desça devagar até a posição inicial.',
];

export const lowerToShoulder: Translated = [
    'Lower under control to shoulder height.',
    'Baja con control hasta la altura del hombro.',
    'Desça com controle até a altura do ombro.',
];

export const lowerToStraightArms: Translated = [
    'Lower slowly until your arms are straight.',
    'Baja despacio hasta extender los brazos.',
    'Desça devagar até estender os braços.',
];

export const straightenArmsSlowly: Translated = [
    'Pause, then let your arms straighten slowly.',
    'Haz una pausa y vuelve a extender los brazos despacio.',
    'Faça uma pausa e volte a estender os braços devagar.',
];

export const riseToStretch: Translated = [
    'Let your arms rise slowly until they are straight and your lats stretch.',
    'Deja subir los brazos despacio hasta extenderlos y estirar los dorsales.',
    'Deixe os braços subirem devagar até estendê-los e alongar os dorsais.',
];

export const raiseArmsSideways: Translated = [
    'With your elbows slightly bent, raise your arms out to the sides to shoulder height.',
    'Con los codos algo flexionados, eleva los brazos hacia los lados hasta la altura de los hombros.',
    'Com os cotovelos levemente flexionados, eleve os braços para os lados até a altura dos ombros.',
];

export const curlBar: Translated = [
    'Curl the bar to your upper chest, keeping your elbows by your sides.',
    'Flexiona los codos, pegados al cuerpo, para subir la barra hasta la parte alta del pecho.',
    'Flexione os cotovelos, junto ao corpo, para levar a barra até a parte alta do peito.',
];

export const returnSlowly: Translated = [
    'Pause briefly, then return slowly to the start.',
    'Haz una pausa breve y vuelve despacio a la posición inicial.',
    'Faça uma pausa breve e volte devagar à posição inicial.',
];

export const pressOneOverhead: Translated = [
    'Press up until your arm is straight beside your ear.',
    'Empuja hacia arriba hasta extender el brazo junto a la oreja.',
    'Empurre para cima até estender o braço ao lado da orelha.',
];

export const pressBothOverhead: Translated = [
    'Press up until your arms are straight overhead.',
    'Empuja hacia arriba hasta extender los brazos sobre la cabeza.',
    'Empurre para cima até estender os braços acima da cabeça.',
];

export const pressOneWhileOtherWaits: Translated = [
    'Press one arm straight overhead while the other waits at your shoulder.',
    'Extiende un brazo sobre la cabeza mientras el otro espera en el hombro.',
    'Estenda um braço acima da cabeça enquanto o outro espera no ombro.',
];

export const raiseArmSideways: Translated = [
    'With the elbow slightly bent, raise your arm out to the side to shoulder height.',
    'Con el codo algo flexionado, eleva el brazo hacia el lado hasta la altura del hombro.',
    'Com o cotovelo levemente flexionado, eleve o braço para o lado até a altura do ombro.',
];

export const lowerToStraightArm: Translated = [
    'Lower slowly until your arm is straight.',
    'Baja despacio hasta extender el brazo.',
    'Desça devagar até estender o braço.',
];

export const raiseArmsForward: Translated = [
    'With your elbows slightly bent, raise your arms in front of you to shoulder height.',
    'Eleva los brazos casi extendidos al frente hasta la altura de los hombros.',
    'Eleve os braços quase estendidos à frente até a altura dos ombros.',
];

export const raiseArmForward: Translated = [
    'With the elbow slightly bent, raise one arm in front of you to shoulder height.',
    'Eleva un brazo casi extendido al frente hasta la altura del hombro.',
    'Eleve um braço quase estendido à frente até a altura do ombro.',
];

export const openArmsToBodyLine: Translated = [
    'With your elbows slightly bent, open your arms out to the sides until they are in line with your shoulders.',
    'Con los codos algo flexionados, abre los brazos hacia los lados hasta alinearlos con los hombros.',
    'Com os cotovelos levemente flexionados, abra os braços para os lados até alinhá-los com os ombros.',
];

export const openArmToBodyLine: Translated = [
    'With the elbow slightly bent, open your arm out to the side until it is in line with your shoulders.',
    'Con el codo algo flexionado, abre el brazo hacia el lado hasta alinearlo con los hombros.',
    'Com o cotovelo levemente flexionado, abra o braço para o lado até alinhá-lo com os ombros.',
];

export const elbowAtSide: Translated = [
    'Bend that elbow to 90° and tuck it against your side.',
    'Flexiona ese codo a 90° y pégalo al costado.',
    'Flexione esse cotovelo a 90° e encoste-o na lateral do corpo.',
];

export const rowBothToRibs: Translated = [
    'Row the weights to the sides of your ribs, squeezing your shoulder blades together.',
    'Rema hasta llevar el peso a los lados de las costillas, juntando los omóplatos.',
    'Puxe até levar os pesos às laterais das costelas, aproximando as escápulas.',
];

export const rowOneToSide: Translated = [
    'Pull until your hand reaches your side and the elbow passes your ribs.',
    'Tira hasta que la mano llegue al costado y el codo pase las costillas.',
    'Puxe até a mão chegar à lateral do corpo e o cotovelo passar das costelas.',
];

export const reachOneForward: Translated = [
    'Let your arm straighten slowly and the shoulder blade slide forward.',
    'Extiende el brazo despacio y deja que el omóplato se deslice hacia delante.',
    'Estenda o braço devagar e deixe a escápula deslizar para a frente.',
];

export const riseOneToStretch: Translated = [
    'Let your arm rise slowly until it is straight and the lat stretches.',
    'Deja subir el brazo despacio hasta extenderlo y estirar el dorsal.',
    'Deixe o braço subir devagar até estendê-lo e alongar o dorsal.',
];

export const curlOne: Translated = [
    'Curl one hand up to your shoulder, keeping the elbow still.',
    'Flexiona un codo, sin moverlo de su sitio, hasta acercar la mano al hombro.',
    'Flexione um cotovelo, sem tirá-lo do lugar, até aproximar a mão do ombro.',
];

export const curlThatArm: Translated = [
    'Curl your hand up to your shoulder, keeping the elbow still.',
    'Flexiona el codo, sin moverlo de su sitio, hasta acercar la mano al hombro.',
    'Flexione o cotovelo, sem tirá-lo do lugar, até aproximar a mão do ombro.',
];

export const curlBoth: Translated = [
    'Curl your hands up to your shoulders, keeping your elbows still.',
    'Flexiona los codos, sin moverlos de su sitio, hasta acercar las manos a los hombros.',
    'Flexione os cotovelos, sem tirá-los do lugar, até aproximar as mãos dos ombros.',
];

export const lowerPalmsDown: Translated = [
    'Turn your palms down at the top, lower slowly, then turn them up again.',
    'Arriba, gira las palmas hacia abajo, baja despacio y vuelve a girarlas hacia arriba.',
    'No topo, gire as palmas para baixo, desça devagar e volte a girá-las para cima.',
];

export const extendElbows: Translated = [
    'Straighten your elbows fully, keeping your upper arms still.',
    'Extiende los codos por completo sin desplazarlos.',
    'Estenda totalmente os cotovelos, sem tirá-los do lugar.',
];

export const extendElbow: Translated = [
    'Straighten the elbow fully, keeping your upper arm still.',
    'Extiende el codo por completo sin desplazarlo.',
    'Estenda totalmente o cotovelo, sem tirá-lo do lugar.',
];
