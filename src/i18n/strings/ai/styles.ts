import { defineStrings } from '../../defineStrings';

export const styles = defineStrings({
    bodybuilding: {
        name: ['Classic bodybuilding', 'Culturismo clásico', 'Musculação clássica'],
        detail: [
            'A split by muscle group, with several sets per exercise.',
            'Días por grupo muscular, con varias series por ejercicio.',
            'Divisão por grupo muscular, com várias séries por exercício.',
        ],
    },
    highIntensity: {
        name: ['High intensity', 'Alta intensidad', 'Alta intensidade'],
        detail: [
            'One slow set to failure per exercise. Short workouts, three a week at most.',
            'Una serie lenta al fallo por ejercicio. Entrenamientos cortos, hasta tres por semana.',
            'Uma série lenta até a falha por exercício. Treinos curtos, até três por semana.',
        ],
    },
    powerlifting: {
        name: ['Powerlifting', 'Powerlifting', 'Powerlifting'],
        detail: [
            'Heavy squat, bench and deadlift, loaded from your own maxes.',
            'Sentadilla, banca y peso muerto pesados, según tus máximos.',
            'Agachamento, supino e terra pesados, com base nas suas cargas máximas.',
        ],
    },
    hyrox: {
        name: ['Hyrox', 'Hyrox', 'Hyrox'],
        detail: [
            'Running and the eight race stations, with a weekly simulation.',
            'Carrera y las ocho estaciones, con un simulacro semanal.',
            'Corrida e as oito estações da prova, com um simulado semanal.',
        ],
    },
    crossfit: {
        name: ['CrossFit', 'CrossFit', 'CrossFit'],
        detail: [
            'A lift, then a fast circuit against the clock: AMRAP, EMOM or for time.',
            'Un levantamiento y un circuito contra el reloj: AMRAP, EMOM o por tiempo.',
            'Um levantamento e um circuito contra o relógio: AMRAP, EMOM ou por tempo.',
        ],
    },
    hybrid: {
        name: ['Custom hybrid', 'Híbrido a tu medida', 'Híbrido personalizado'],
        detail: [
            'Mix two or three of these, spread across your week.',
            'Combina dos o tres de estos estilos. Se reparten en tu semana.',
            'Combine dois ou três destes estilos. Eles se dividem pela semana.',
        ],
    },
    mix: ['Styles to mix', 'Estilos para combinar', 'Estilos para combinar'],
    invalidMix: ['Choose two or three', 'Elige dos o tres', 'Escolha dois ou três'],
    maxes: [
        "The most you can lift once. Leave it blank if you don't know, and choose that weight by feel.",
        'Lo máximo que levantas una vez. Si no lo sabes, déjalo en blanco y ajusta el peso al entrenar.',
        'O máximo que você levanta uma vez. Se não souber, deixe em branco e ajuste a carga no treino.',
    ],
    lifts: {
        squat: ['Squat', 'Sentadilla', 'Agach.'],
        bench: ['Bench', 'Banca', 'Supino'],
        deadlift: ['Deadlift', 'P. muerto', 'Terra'],
    },
});
