import { defineStrings } from '../../defineStrings';

export const stats = defineStrings({
    emptyTitle: [
        'Nothing logged in this period',
        'Sin registros en este periodo',
        'Nada registrado neste período',
    ],
    emptyHint: [
        'Your workouts, meals, water and fasts add up here.',
        'Aquí se suman tus entrenamientos, comidas, agua y ayunos.',
        'Seus treinos, refeições, água e jejuns são somados aqui.',
    ],
    goToToday: [
        'Train or log a meal',
        'Entrenar o registrar comida',
        'Treinar ou registrar refeição',
    ],
    training: ['Training', 'Entrenamiento', 'Treino'],
    workouts: ['Workouts', 'Entrenos', 'Treinos'],
    muscleSets: ['Sets per muscle group', 'Series por grupo muscular', 'Séries por grupo muscular'],
    dailyAverage: ['Daily average', 'Promedio diario', 'Média diária'],
    target: ['Target', 'Objetivo', 'Meta'],
    total: ['Total', 'Total', 'Total'],
    fasts: ['Fasts', 'Ayunos', 'Jejuns'],
    averageFast: ['Average length', 'Duración promedio', 'Duração média'],
    daysOnTarget: [
        'Days on target: {{onTarget}} of {{logged}}.',
        'Días en el objetivo: {{onTarget}} de {{logged}}.',
        'Dias na meta: {{onTarget}} de {{logged}}.',
    ],
    averageRule: [
        'Averages leave out today and days with nothing logged.',
        'Los promedios no incluyen hoy ni los días sin registros.',
        'As médias não incluem hoje nem os dias sem registro.',
    ],
    previousPeriod: {
        day: ['the day before', 'el día anterior', 'o dia anterior'],
        week: ['the week before', 'la semana anterior', 'a semana anterior'],
        month: ['the month before', 'el mes anterior', 'o mês anterior'],
    },
    arrowsHint: [
        'Arrows compare with {{period}}.',
        'Las flechas comparan con {{period}}.',
        'As setas comparam com {{period}}.',
    ],
    same: ['Same', 'Igual', 'Igual'],
    change: {
        up: [
            '{{amount}} more than {{period}}',
            '{{amount}} más que {{period}}',
            '{{amount}} a mais que {{period}}',
        ],
        down: [
            '{{amount}} less than {{period}}',
            '{{amount}} menos que {{period}}',
            '{{amount}} a menos que {{period}}',
        ],
        same: ['The same as {{period}}', 'Igual que {{period}}', 'O mesmo que {{period}}'],
    },
});
