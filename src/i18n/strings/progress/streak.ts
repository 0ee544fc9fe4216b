import { defineStrings } from '../../defineStrings';

export const streak = defineStrings({
    title: ['Streak', 'Racha', 'Sequência'],
    current: ['Current', 'Actual', 'Atual'],
    best: ['Best', 'Mejor', 'Melhor'],
    onPlan: ['On plan', 'Según el plan', 'No plano'],
    weeks_one: ['{{count}} week', '{{count}} semana', '{{count}} semana'],
    weeks_other: ['{{count}} weeks', '{{count}} semanas', '{{count}} semanas'],
    weekProgress_one: [
        'This week: {{trained}} of {{count}} training day',
        'Esta semana: {{trained}} de {{count}} día de entrenamiento',
        'Esta semana: {{trained}} de {{count}} dia de treino',
    ],
    weekProgress_other: [
        'This week: {{trained}} of {{count}} training days',
        'Esta semana: {{trained}} de {{count}} días de entrenamiento',
        'Esta semana: {{trained}} de {{count}} dias de treino',
    ],
    weekComplete: [
        'This week is on plan',
        'Esta semana ya cumpliste el plan',
        'Plano desta semana cumprido',
    ],
    rule: [
        "A week is on plan when you train on as many days as your routines have assigned, so rest days don't break it.",
        'Cumples la semana si entrenas tantos días como tienen asignados tus rutinas, así que descansar no rompe la racha.',
        'Você cumpre a semana se treinar tantos dias quanto suas rotinas preveem, então descansar não quebra a sequência.',
    ],
});

export const milestones = defineStrings({
    title: ['Milestones', 'Logros', 'Conquistas'],
    reached: ['Well done!', '¡Bien hecho!', 'Parabéns!'],
    notReached: [
        '{{name}}: not reached yet',
        '{{name}}: aún sin lograr',
        '{{name}}: ainda não conquistada',
    ],
    unit: {
        days: ['Days in a row', 'Días seguidos', 'Dias seguidos'],
        weeks: ['Weeks on plan', 'Semanas según el plan', 'Semanas no plano'],
    },
    headline: {
        days: ['{{total}} days in a row', '{{total}} días seguidos', '{{total}} dias seguidos'],
        weeks: [
            '{{total}} weeks on plan',
            '{{total}} semanas según el plan',
            '{{total}} semanas no plano',
        ],
    },
    tagline: {
        days: [
            'I trained every single day.',
            'Entrené sin faltar un solo día.',
            'Treinei sem faltar um único dia.',
        ],
        weeks: [
            'I made a plan and stuck to it.',
            'Hice un plan y lo cumplí.',
            'Fiz um plano e cumpri.',
        ],
    },
});

export const poster = defineStrings({
    share: ['Share image', 'Compartir imagen', 'Compartilhar imagem'],
    shareWorkout: ['Share workout', 'Compartir entreno', 'Compartilhar treino'],
    failed: [
        "Couldn't share the image. Try again.",
        'No se pudo compartir la imagen. Vuelve a intentarlo.',
        'Não foi possível compartilhar a imagem. Tente de novo.',
    ],
});
