import type { Translated } from '@src/core/language';

/** Effort guidance stored in each routine item's note. */
export const NOTES = {
    reserve: [
        'Stop about 2 reps short of failure. Make it harder once you hit every rep.',
        'Para a unas 2 repeticiones del fallo. Sube la dificultad cuando las completes todas.',
        'Pare a cerca de 2 repetições da falha. Aumente a dificuldade quando completar todas.',
    ],
    failure: [
        '2 s up, 4 s down, until you can’t do another clean rep.',
        'Sube en 2 s y baja en 4 s, hasta que no salga otra repetición limpia.',
        'Suba em 2 s e desça em 4 s, até não sair outra repetição limpa.',
    ],
    nearFailure: [
        '2 s up, 4 s down. Stop 1 rep short of failure while you learn the movement.',
        'Sube en 2 s y baja en 4 s. Para a 1 repetición del fallo mientras aprendes el movimiento.',
        'Suba em 2 s e desça em 4 s. Pare a 1 repetição da falha enquanto aprende o movimento.',
    ],
    explosive: [
        'Every rep fast and crisp. End the set if you slow down.',
        'Cada repetición rápida y limpia. Termina la serie si pierdes velocidad.',
        'Cada repetição rápida e limpa. Encerre a série se perder velocidade.',
    ],
    easy: [
        'Easy enough to talk. Slow down or walk rather than stop.',
        'Tan suave que puedas hablar. Baja el ritmo o camina en vez de parar.',
        'Leve a ponto de conversar. Diminua o ritmo ou caminhe em vez de parar.',
    ],
    interval: [
        'Hard but even: the last one as fast as the first.',
        'Fuerte pero parejo: la última tan rápida como la primera.',
        'Forte, mas constante: o último tiro tão rápido quanto o primeiro.',
    ],
    racePace: [
        'The pace you could hold for a whole race.',
        'El ritmo que podrías mantener toda la carrera.',
        'O ritmo que você manteria na prova inteira.',
    ],
    metcon: [
        'Scale it so that the first round is unbroken.',
        'Adáptalo para hacer la primera ronda sin pausas.',
        'Adapte para fazer a primeira rodada sem pausas.',
    ],
} satisfies Record<string, Translated>;

export type NoteKey = keyof typeof NOTES;

export const formatIntensityNote = (percent: number): Translated => [
    `${percent}% of your max. No rep should be a grind.`,
    `${percent} % de tu máximo. Ninguna repetición debe ir al límite.`,
    `${percent}% da sua carga máxima. Nenhuma repetição deve ir ao limite.`,
];
