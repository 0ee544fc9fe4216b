import type { Translated } from '@src/core/language';

export const forearmVertical: Translated = [
    'Keep the forearm vertical under the weight.',
    'Mantén el antebrazo vertical bajo el peso.',
    'Mantenha o antebraço na vertical, embaixo da carga.',
];

export const leadWithElbow: Translated = [
    'Lead with the elbow, not the hand.',
    'Guía el movimiento con el codo, no con la mano.',
    'Conduza o movimento com o cotovelo, não com a mão.',
];

export const pullWithElbow: Translated = [
    'Pull with the elbow; the hand is only a hook.',
    'Tira con el codo; la mano es solo un gancho.',
    'Puxe com o cotovelo; a mão é só um gancho.',
];

export const shoulderDownFirst: Translated = [
    'Draw the shoulder blade down before the elbow bends.',
    'Baja el omóplato antes de flexionar el codo.',
    'Abaixe a escápula antes de dobrar o cotovelo.',
];

export const onlyForearmMoves: Translated = [
    'The elbow is a hinge: only the forearm moves.',
    'El codo es una bisagra: solo se mueve el antebrazo.',
    'O cotovelo é uma dobradiça: só o antebraço se move.',
];

export const archingBack: Translated = [
    'Arching the lower back to finish the rep.',
    'Arquear la zona lumbar para terminar la repetición.',
    'Arquear a lombar para terminar a repetição.',
];

export const shruggingUp: Translated = [
    'Shrugging so that the upper traps take over.',
    'Encoger los hombros y dejar que el trapecio haga el trabajo.',
    'Encolher os ombros e deixar o trapézio fazer o trabalho.',
];

export const twistingTorso: Translated = [
    'Twisting the torso to move the weight.',
    'Girar el torso para mover el peso.',
    'Girar o tronco para mover a carga.',
];

export const rockingTorso: Translated = [
    'Rocking the torso back and forth for momentum.',
    'Balancear el torso adelante y atrás para tomar impulso.',
    'Balançar o tronco para a frente e para trás para pegar impulso.',
];

export const leaningBackToPull: Translated = [
    'Throwing the torso back to get the pull started.',
    'Echar el torso hacia atrás para iniciar el tirón.',
    'Jogar o tronco para trás para iniciar a puxada.',
];

export const swingingWeight: Translated = [
    'Swinging the body to get the weight moving.',
    'Balancear el cuerpo para impulsar el peso.',
    'Balançar o corpo para dar impulso à carga.',
];

export const bandSnapsBack: Translated = [
    'Letting the band snap back instead of resisting it.',
    'Dejar que la banda vuelva de golpe en lugar de frenarla.',
    'Deixar o elástico voltar de uma vez em vez de freá-lo.',
];

export const stayingSquare: Translated = [
    'Keep your hips and shoulders square.',
    'Mantén la cadera y los hombros alineados, sin girar.',
    'Mantenha o quadril e os ombros alinhados, sem girar.',
];

export const saggingHips: Translated = [
    'Letting the hips sag as the set goes on.',
    'Dejar caer la cadera a medida que avanza la serie.',
    'Deixar o quadril cair ao longo da série.',
];

export const flaringElbows: Translated = [
    'Letting the elbows flare out to the sides.',
    'Dejar que los codos se abran hacia los lados.',
    'Deixar os cotovelos abrirem para os lados.',
];

export const droppingStack: Translated = [
    'Letting the weight slam down between reps.',
    'Dejar caer el peso de golpe entre repeticiones.',
    'Deixar a carga despencar entre as repetições.',
];

export const slumping: Translated = [
    'Rounding the lower back or leaning backwards.',
    'Redondear la zona lumbar o echarse hacia atrás.',
    'Arredondar a lombar ou jogar o tronco para trás.',
];

export const leaningSideways: Translated = [
    'Leaning to one side to get the weight up.',
    'Inclinarse hacia un lado para subir el peso.',
    'Inclinar o tronco para o lado para subir a carga.',
];

export const chestOffPad: Translated = [
    'Lifting the chest off the pad for momentum.',
    'Despegar el pecho del apoyo para tomar impulso.',
    'Tirar o peito do apoio para pegar impulso.',
];

export const reachForward: Translated = [
    'Reach forward rather than up, and keep your torso still.',
    'Piensa en alargar el movimiento hacia delante y mantén el torso quieto.',
    'Pense em alongar o movimento para a frente e mantenha o tronco parado.',
];

export const reachWide: Translated = [
    'Think of reaching wide, not of pulling back.',
    'Piensa en abrir bien los brazos, no en tirar hacia atrás.',
    'Pense em abrir bem os braços, não em puxar para trás.',
];

export const turningIntoRow: Translated = [
    'Bending the elbows and turning it into a row.',
    'Flexionar los codos y convertirlo en un remo.',
    'Dobrar os cotovelos e transformar o movimento em remada.',
];

export const turnAroundUpperArm: Translated = [
    'Go light: the upper arm turns on the spot, like an axle.',
    'Usa poca carga: el brazo gira sobre sí mismo, como un eje.',
    'Use pouca carga: o braço gira no lugar, como um eixo.',
];

export const wanderingElbow: Translated = [
    'Moving the elbow instead of rotating the shoulder.',
    'Desplazar el codo en lugar de rotar el hombro.',
    'Deslocar o cotovelo em vez de girar o ombro.',
];

export const roundingBack: Translated = [
    'Letting the lower back round.',
    'Dejar que la zona lumbar se redondee.',
    'Deixar a lombar arredondar.',
];

export const elbowsBackShouldersDown: Translated = [
    'Elbows go back, shoulders stay down.',
    'Los codos van atrás y los hombros se quedan abajo.',
    'Os cotovelos vão para trás e os ombros ficam baixos.',
];

export const elbowToCeiling: Translated = [
    'Keep the elbow pointing at the ceiling.',
    'Mantén el codo apuntando al techo.',
    'Mantenha o cotovelo apontando para o teto.',
];

export const movingUpperArm: Translated = [
    'Swinging from the shoulder instead of hinging at the elbow.',
    'Mover el brazo desde el hombro en lugar de usar solo el codo.',
    'Mover o braço a partir do ombro em vez de usar só o cotovelo.',
];
