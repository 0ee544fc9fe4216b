import { defineStrings } from '../../defineStrings';

export const targets = defineStrings({
    title: ['Targets', 'Objetivos', 'Metas'],
    hint: ['Calories, macros and water', 'Calorías, macros y agua', 'Calorias, macros e água'],
    aboutYou: ['About you', 'Sobre ti', 'Sobre você'],
    needsBody: [
        'Fill these in to get a proposal, or type your own targets below.',
        'Completa estos datos para recibir una propuesta o escribe tus objetivos abajo.',
        'Preencha estes dados para receber uma proposta ou digite suas metas abaixo.',
    ],
    goal: ['Weight goal', 'Meta de peso', 'Objetivo de peso'],
    goals: {
        lose: ['Lose', 'Bajar', 'Perder'],
        keep: ['Keep', 'Mantener', 'Manter'],
        gain: ['Gain', 'Subir', 'Ganhar'],
    },
    pace: ['Pace ({{unit}} a week)', 'Ritmo ({{unit}} por semana)', 'Ritmo ({{unit}} por semana)'],
    maintenance: ['Maintenance', 'Mantenimiento', 'Manutenção'],
    proposed: ['Proposed', 'Propuesta', 'Proposta'],
    useProposal: ['Use the proposal', 'Usar la propuesta', 'Usar a proposta'],
    floor: [
        'That pace would take you below a safe minimum, so the proposal goes no lower.',
        'Ese ritmo te dejaría por debajo de un mínimo seguro, así que la propuesta no baja de ahí.',
        'Esse ritmo ficaria abaixo de um mínimo seguro, então a proposta não desce mais.',
    ],
    noDeficit: [
        'No deficit is proposed at your age or weight. Talk to a health professional first.',
        'Con tu edad o tu peso no se propone un déficit. Consulta antes a un profesional de la salud.',
        'Com sua idade ou seu peso, nenhum déficit é proposto. Fale antes com um profissional de saúde.',
    ],
    low: [
        'That is very little. Eat this little only under medical supervision.',
        'Es muy poco. Hazlo solo con supervisión médica.',
        'É muito pouco. Só faça isso com acompanhamento médico.',
    ],
    daily: ['Each day', 'Cada día', 'Por dia'],
    mismatch: [
        'These macros come to {{kcal}}.',
        'Estos macros suman {{kcal}}.',
        'Estes macros somam {{kcal}}.',
    ],
    fit: ['Fit them to the calories', 'Ajustarlos a las calorías', 'Ajustar às calorias'],
    from: ['Applies from', 'A partir de', 'A partir de'],
    fromHint: [
        'Earlier days keep the targets they had.',
        'Los días anteriores conservan sus objetivos.',
        'Os dias anteriores mantêm as metas que tinham.',
    ],
    saved: ['Targets saved', 'Objetivos guardados', 'Metas salvas'],
});
