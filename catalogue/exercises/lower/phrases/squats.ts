import type { Translated } from '@src/core/language';

export const SQUAT_DOWN: Translated = [
    'Bend your hips and knees together until your thighs are at least level with the floor.',
    'Flexiona cadera y rodillas a la vez hasta que los muslos queden al menos paralelos al suelo.',
    'Flexione quadril e joelhos juntos até as coxas ficarem pelo menos paralelas ao chão.',
];

export const STAND_UP: Translated = [
    'Push through your whole foot to stand tall.',
    'Empuja con toda la planta del pie hasta enderezarte.',
    'Empurre o chão com o pé inteiro até endireitar o corpo.',
];

export const KNEES_OVER_TOES: Translated = [
    'Knees follow your toes.',
    'Rodillas en línea con las puntas de los pies.',
    'Joelhos na direção das pontas dos pés.',
];

export const HEELS_LIFT: Translated = [
    'Letting the heels lift at the bottom.',
    'Despegar los talones al llegar abajo.',
    'Tirar os calcanhares do chão no fim da descida.',
];

export const ARMS_FORWARD: Translated = [
    'Reach your arms forward for balance.',
    'Estira los brazos al frente para equilibrarte.',
    'Estenda os braços à frente para se equilibrar.',
];

export const BRACE: Translated = [
    'Take a deep breath and brace your trunk.',
    'Toma aire y aprieta el abdomen.',
    'Puxe o ar e contraia o abdômen.',
];

export const DRIVE_UP: Translated = [
    'Drive back up, raising your hips and chest together.',
    'Sube con fuerza, elevando la cadera y el pecho a la vez.',
    'Suba com força, elevando o quadril e o peito juntos.',
];

export const KNEES_CAVE: Translated = [
    'Letting the knees cave in on the way up.',
    'Dejar que las rodillas se vayan hacia dentro al subir.',
    'Deixar os joelhos caírem para dentro na subida.',
];

export const SIT_BETWEEN_HEELS: Translated = [
    'Sit straight down between your heels, chest tall.',
    'Baja la cadera entre los talones con el pecho erguido.',
    'Desça o quadril entre os calcanhares com o peito aberto.',
];

export const CHEST_TALL: Translated = [
    'Chest tall all the way down.',
    'Pecho arriba durante toda la bajada.',
    'Peito aberto durante toda a descida.',
];

export const WHOLE_FOOT: Translated = [
    'Push through your whole foot.',
    'Empuja con toda la planta del pie.',
    'Empurre com o pé inteiro.',
];

export const HANDS_CLASPED: Translated = [
    'Clasp your hands in front of your chest.',
    'Junta las manos delante del pecho.',
    'Junte as mãos à frente do peito.',
];

export const SQUAT_HALFWAY: Translated = [
    'Squat halfway, until your knees are close to a right angle.',
    'Baja hasta la mitad, con las rodillas cerca de los 90 grados.',
    'Desça até a metade, com os joelhos perto dos 90 graus.',
];

export const PLOPPING_DOWN: Translated = [
    'Dropping onto the seat and rocking to get up.',
    'Dejarse caer al sentarse y balancearse para subir.',
    'Despencar ao sentar e balançar o corpo para subir.',
];

export const BOUNCING_AT_BOTTOM: Translated = [
    'Dropping fast and bouncing out of the bottom.',
    'Dejarse caer y rebotar abajo.',
    'Despencar e quicar no fim da descida.',
];

export const ARMS_DRIFT_FORWARD: Translated = [
    'Letting the arms drift in front of the head.',
    'Dejar que los brazos se vayan por delante de la cabeza.',
    'Deixar os braços caírem à frente da cabeça.',
];

export const SPREAD_THE_BAND: Translated = [
    'Press your knees out against the band.',
    'Empuja la banda hacia fuera con las rodillas.',
    'Empurre o elástico para fora com os joelhos.',
];

export const RUSHING_BALANCE: Translated = [
    'Rushing the rep before finding balance.',
    'Apresurar la repetición antes de lograr el equilibrio.',
    'Apressar a repetição antes de se equilibrar.',
];

export const HAULING_WITH_ARMS: Translated = [
    'Pulling up with the arms instead of pushing with the legs.',
    'Tirar con los brazos en vez de empujar con las piernas.',
    'Puxar com os braços em vez de empurrar com as pernas.',
];

export const FEET_FORWARD: Translated = [
    'Walk your feet a step forward, shoulder-width apart.',
    'Adelanta los pies un paso, separados al ancho de los hombros.',
    'Leve os pés um passo à frente, na largura dos ombros.',
];

export const HOLD_AND_BREATHE: Translated = [
    'Hold the position and breathe steadily.',
    'Mantén la posición y respira con calma.',
    'Mantenha a posição e respire com calma.',
];

export const FOLDING_AT_HIPS: Translated = [
    'Folding at the hips, which takes the work off the thighs.',
    'Doblarse por la cadera y quitar trabajo a los muslos.',
    'Dobrar o quadril e tirar o esforço das coxas.',
];

export const RELAXING_AT_BOTTOM: Translated = [
    'Relaxing the trunk at the bottom.',
    'Relajar el tronco en la posición baja.',
    'Relaxar o tronco na posição baixa.',
];

export const SIT_TO_BOX: Translated = [
    'Reach your hips back and sit lightly on the box without relaxing.',
    'Lleva la cadera atrás y siéntate con suavidad en el cajón sin relajarte.',
    'Leve o quadril para trás e sente-se de leve na caixa sem relaxar.',
];

export const SQUEEZE_GLUTES: Translated = [
    'Finish by squeezing your glutes.',
    'Termina apretando los glúteos.',
    'Termine contraindo os glúteos.',
];

export const LEANING_BACK_AT_TOP: Translated = [
    'Leaning back at the top.',
    'Echar el tronco hacia atrás al llegar arriba.',
    'Jogar o tronco para trás no fim da subida.',
];

export const ACCELERATE: Translated = [
    'Accelerate all the way to the top.',
    'Acelera hasta arriba.',
    'Acelere até o fim da subida.',
];

export const BANDS_TO_FLOOR: Translated = [
    'Run a band from each end of the bar to an anchor on the floor.',
    'Coloca una banda desde cada extremo de la barra hasta un anclaje en el suelo.',
    'Prenda um elástico de cada ponta da barra a um ponto fixo no chão.',
];

export const CHAINS_ON_BAR: Translated = [
    'Hang a chain from each end of the bar, with some links always on the floor.',
    'Cuelga una cadena de cada extremo de la barra, con algunos eslabones siempre en el suelo.',
    'Pendure uma corrente em cada ponta da barra, com alguns elos sempre no chão.',
];

export const BANDS_FROM_TOP: Translated = [
    'Hang a band from the top of the rack to each end of the bar.',
    'Cuelga una banda desde lo alto de la jaula hasta cada extremo de la barra.',
    'Pendure um elástico do alto da gaiola até cada ponta da barra.',
];

export const ELBOWS_UP: Translated = [
    'Lead with your elbows on the way up.',
    'Sube guiando con los codos.',
    'Suba guiando com os cotovelos.',
];

export const CHEST_DROPS: Translated = [
    'Letting the chest drop and the upper back round.',
    'Dejar caer el pecho y redondear la espalda alta.',
    'Deixar o peito cair e arredondar a parte alta das costas.',
];

export const REACH_FOR_CEILING: Translated = [
    'Keep pushing towards the ceiling.',
    'No dejes de empujar hacia el techo.',
    'Continue empurrando em direção ao teto.',
];

export const TIPPING_SIDEWAYS: Translated = [
    'Letting the weight tip the trunk to one side.',
    'Dejar que el peso incline el tronco hacia un lado.',
    'Deixar o peso inclinar o tronco para um lado.',
];

export const KICKSTAND: Translated = [
    'Slide one foot half a step back and rest only its toes on the floor.',
    'Retrasa un pie medio paso y apoya solo la punta.',
    'Recue um pé meio passo e apoie só a ponta.',
];

export const FRONT_FOOT_UP: Translated = [
    'Push through the front foot to come back up.',
    'Empuja con el pie delantero para volver a subir.',
    'Empurre com o pé da frente para voltar a subir.',
];

export const KETTLEBELL_IN_BOTH_HANDS: Translated = [
    'Hold a kettlebell in front of you in both hands, arms long.',
    'Sujeta una pesa rusa delante de ti con ambas manos y los brazos estirados.',
    'Segure um kettlebell à frente do corpo com as duas mãos e os braços estendidos.',
];

export const KETTLEBELL_AT_SIDE: Translated = [
    'Hold one kettlebell at your side and keep your shoulders level.',
    'Sujeta una sola pesa rusa a un costado y mantén los hombros nivelados.',
    'Segure um só kettlebell ao lado do corpo e mantenha os ombros nivelados.',
];

export const TRAP_BAR_HELD: Translated = [
    'Stand up inside the trap bar, holding the middle of its handles.',
    'Ponte de pie dentro de la barra hexagonal, sujetando las asas por el centro.',
    'Fique em pé dentro da barra hexagonal, segurando as alças pelo meio.',
];

export const SLACK_BAND: Translated = [
    'Leaving the band slack at the bottom.',
    'Dejar la banda floja en la parte baja.',
    'Deixar o elástico frouxo na parte baixa.',
];

export const BACK_OFF_FLOOR: Translated = [
    'Letting the lower back arch off the floor.',
    'Dejar que la zona lumbar se despegue del suelo.',
    'Deixar a lombar descolar do chão.',
];

export const KNEE_OVER_FOOT: Translated = [
    'Keep your knee in line with your foot.',
    'Mantén la rodilla alineada con el pie.',
    'Mantenha o joelho alinhado com o pé.',
];

export const KNEES_TO_SHOULDERS: Translated = [
    'One straight line from knees to shoulders.',
    'Una línea recta de las rodillas a los hombros.',
    'Uma linha reta dos joelhos aos ombros.',
];
