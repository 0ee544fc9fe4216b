import type { Translated } from '@src/core/language';
import type { Advice } from '../../family';

export const forearmVertical: Advice = {
    oneArm: [
        'Keep the forearm vertical under the weight.',
        'Mantén el antebrazo vertical bajo el peso.',
        'Mantenha o antebraço na vertical, embaixo da carga.',
    ],
    bothArms: [
        'Keep your forearms vertical under the weight.',
        'Mantén los antebrazos verticales bajo el peso.',
        'Mantenha os antebraços na vertical, embaixo da carga.',
    ],
};

export const leadWithElbow: Advice = {
    oneArm: [
        'Lead with the elbow, not the hand.',
        'Guía el movimiento con el codo, no con la mano.',
        'Conduza o movimento com o cotovelo, não com a mão.',
    ],
    bothArms: [
        'Lead with your elbows, not your hands.',
        'Guía el movimiento con los codos, no con las manos.',
        'Conduza o movimento com os cotovelos, não com as mãos.',
    ],
};

export const pullWithElbow: Advice = {
    oneArm: [
        'Pull with the elbow; the hand is only a hook.',
        'Tira con el codo; la mano es solo un gancho.',
        'Puxe com o cotovelo; a mão é só um gancho.',
    ],
    bothArms: [
        'Pull with your elbows; your hands are only hooks.',
        'Tira con los codos; las manos son solo ganchos.',
        'Puxe com os cotovelos; as mãos são só ganchos.',
    ],
};

export const shoulderDownFirst: Translated = [
    'Draw your shoulder blades down before your elbows bend.',
    'Baja los omóplatos antes de flexionar los codos.',
    'Abaixe as escápulas antes de dobrar os cotovelos.',
];

export const onlyForearmMoves: Advice = {
    oneArm: [
        'The elbow is a hinge: only the forearm moves.',
        'El codo es una bisagra: solo se mueve el antebrazo.',
        'O cotovelo é uma dobradiça: só o antebraço se move.',
    ],
    bothArms: [
        'Your elbows are hinges: only your forearms move.',
        'Los codos son bisagras: solo se mueven los antebrazos.',
        'Os cotovelos são dobradiças: só os antebraços se movem.',
    ],
};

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
    'Reach as far away as you can, and keep your torso still.',
    'Busca llegar lo más lejos posible y mantén el torso quieto.',
    'Tente chegar o mais longe possível e mantenha o tronco parado.',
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

export const turnAroundUpperArm: Advice = {
    oneArm: [
        'Go light: the upper arm turns on the spot, like an axle.',
        'Usa poca carga: el brazo gira sobre sí mismo, como un eje.',
        'Use pouca carga: o braço gira no lugar, como um eixo.',
    ],
    bothArms: [
        'Go light: your upper arms turn on the spot, like axles.',
        'Usa poca carga: los brazos giran sobre su propio eje.',
        'Use pouca carga: os braços giram no próprio eixo.',
    ],
};

export const movingElbow: Advice = {
    oneArm: [
        'Moving the elbow instead of rotating the shoulder.',
        'Desplazar el codo en lugar de rotar el hombro.',
        'Deslocar o cotovelo em vez de girar o ombro.',
    ],
    bothArms: [
        'Moving the elbows instead of rotating the shoulders.',
        'Desplazar los codos en lugar de rotar los hombros.',
        'Deslocar os cotovelos em vez de girar os ombros.',
    ],
};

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

export const elbowToCeiling: Advice = {
    oneArm: [
        'Keep the elbow pointing at the ceiling.',
        'Mantén el codo apuntando al techo.',
        'Mantenha o cotovelo apontando para o teto.',
    ],
    bothArms: [
        'Keep your elbows pointing at the ceiling.',
        'Mantén los codos apuntando al techo.',
        'Mantenha os cotovelos apontando para o teto.',
    ],
};

export const movingUpperArm: Advice = {
    oneArm: [
        'Swinging from the shoulder instead of hinging at the elbow.',
        'Mover el brazo desde el hombro en lugar de usar solo el codo.',
        'Mover o braço a partir do ombro em vez de usar só o cotovelo.',
    ],
    bothArms: [
        'Swinging from the shoulders instead of hinging at the elbows.',
        'Mover los brazos desde los hombros en lugar de usar solo los codos.',
        'Mover os braços a partir dos ombros em vez de usar só os cotovelos.',
    ],
};
