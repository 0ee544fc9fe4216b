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
