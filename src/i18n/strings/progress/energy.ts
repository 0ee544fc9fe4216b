import { defineStrings } from '../../defineStrings';

export const energy = defineStrings({
    balanceTitle: ['Calorie balance', 'Balance de calorías', 'Balanço de calorias'],
    intake: ['Average intake', 'Consumo promedio', 'Consumo médio'],
    balance: {
        deficit: [
            'You eat {{kcal}} a day less than your estimated maintenance, enough to lose about {{weight}} a week.',
            'Comes {{kcal}} al día menos que tu mantenimiento estimado, suficiente para bajar cerca de {{weight}} por semana.',
            'Você come {{kcal}} por dia a menos que sua manutenção estimada, o bastante para perder cerca de {{weight}} por semana.',
        ],
        surplus: [
            'You eat {{kcal}} a day more than your estimated maintenance, enough to gain about {{weight}} a week.',
            'Comes {{kcal}} al día más que tu mantenimiento estimado, suficiente para subir cerca de {{weight}} por semana.',
            'Você come {{kcal}} por dia a mais que sua manutenção estimada, o bastante para ganhar cerca de {{weight}} por semana.',
        ],
        even: [
            'You eat about as much as your estimated maintenance, so your weight should hold.',
            'Comes casi lo mismo que tu mantenimiento estimado, así que tu peso debería mantenerse.',
            'Você come quase o mesmo que sua manutenção estimada, então seu peso deve se manter.',
        ],
    },
    noIntake: [
        'Log a day of meals, and from the next day you will see your balance here.',
        'Registra las comidas de un día y desde el siguiente verás aquí tu balance.',
        'Registre as refeições de um dia e, a partir do seguinte, veja aqui seu balanço.',
    ],
    missingFacts: [
        'To estimate your maintenance, fill in: {{facts}}.',
        'Para estimar tu mantenimiento, completa: {{facts}}.',
        'Para estimar sua manutenção, informe: {{facts}}.',
    ],
    fact: {
        sex: ['sex', 'sexo', 'sexo'],
        birthYear: ['birth year', 'año de nacimiento', 'ano de nascimento'],
        heightCm: ['height', 'estatura', 'altura'],
    },
    completeProfile: ['Complete my profile', 'Completar mi perfil', 'Completar meu perfil'],
    expenditureTitle: ['What you really burn', 'Tu gasto real', 'Seu gasto real'],
    measured: ['Measured', 'Medido', 'Medido'],
    formula: ['By the formula', 'Según la fórmula', 'Pela fórmula'],
    needsData: [
        'Log your meals for {{needed}} days and weigh in a few times a week, and Repique measures it. Days so far: {{logged}}.',
        'Registra tus comidas {{needed}} días y pésate varias veces por semana, y Repique lo medirá. Días hasta ahora: {{logged}}.',
        'Registre suas refeições por {{needed}} dias e pese-se algumas vezes por semana, e o Repique faz o cálculo. Dias até agora: {{logged}}.',
    ],
    source: [
        'Per day, from {{logged}} days of meals and how your weight changed.',
        'Por día, según {{logged}} días de comidas y el cambio de tu peso.',
        'Por dia, com base em {{logged}} dias de refeições e na variação do seu peso.',
    ],
    implausible: [
        'This is too far from the formula to set targets by. Check for missing meals or a mistyped weight.',
        'Se aleja demasiado de la fórmula para fijar objetivos. Revisa si faltan comidas o hay un peso mal escrito.',
        'Está longe demais da fórmula para definir metas. Veja se faltam refeições ou há um peso digitado errado.',
    ],
    upToDate: [
        'Your calorie target fits what you burn.',
        'Tu objetivo de calorías se ajusta a tu gasto.',
        'Sua meta de calorias combina com seu gasto.',
    ],
    offer: {
        lose: [
            'To lose {{pace}} a week, aim for {{proposed}} a day instead of {{current}}.',
            'Para bajar {{pace}} por semana, come {{proposed}} al día en vez de {{current}}.',
            'Para perder {{pace}} por semana, coma {{proposed}} por dia em vez de {{current}}.',
        ],
        gain: [
            'To gain {{pace}} a week, aim for {{proposed}} a day instead of {{current}}.',
            'Para subir {{pace}} por semana, come {{proposed}} al día en vez de {{current}}.',
            'Para ganhar {{pace}} por semana, coma {{proposed}} por dia em vez de {{current}}.',
        ],
        keep: [
            'To keep your weight, aim for {{proposed}} a day instead of {{current}}.',
            'Para mantener tu peso, come {{proposed}} al día en vez de {{current}}.',
            'Para manter seu peso, coma {{proposed}} por dia em vez de {{current}}.',
        ],
        minimum: [
            'Aim for {{proposed}} a day instead of {{current}}. Repique proposes nothing lower for you.',
            'Come {{proposed}} al día en vez de {{current}}. Es lo mínimo que Repique te propone.',
            'Coma {{proposed}} por dia em vez de {{current}}. É o mínimo que o Repique propõe para você.',
        ],
    },
    updateTargets: ['Update my targets', 'Actualizar mis objetivos', 'Atualizar minhas metas'],
});
