import { defineStrings } from '../defineStrings';

export const today = defineStrings({
    greeting: {
        morning: ['Good morning', 'Buenos días', 'Bom dia'],
        afternoon: ['Good afternoon', 'Buenas tardes', 'Boa tarde'],
        evening: ['Good evening', 'Buenas noches', 'Boa noite'],
    },
    streak_one: ['{{count}} day', '{{count}} día', '{{count}} dia'],
    streak_other: ['{{count}} days', '{{count}} días', '{{count}} dias'],
    streakLabel: ['Streak: {{days}}', 'Racha: {{days}}', 'Sequência: {{days}}'],
    planned: ["Today's routine", 'Rutina de hoy', 'Rotina de hoje'],
    inProgress: ['Workout in progress', 'Entrenamiento en curso', 'Treino em andamento'],
    resume: ['Resume', 'Reanudar', 'Retomar'],
    setsDone: [
        '{{done}} of {{total}} sets',
        '{{done}} de {{total}} series',
        '{{done}} de {{total}} séries',
    ],
    completed: ['Done today', 'Hecho hoy', 'Feito hoje'],
    noRoutine: ['No routine for today', 'No hay rutina para hoy', 'Nenhuma rotina para hoje'],
    noRoutineHint: [
        'Create one, and Repique will talk you through it.',
        'Crea una y Repique te guiará serie a serie.',
        'Crie uma e o Repique guia você série a série.',
    ],
    nextRoutine: [
        'Next: {{name}} · {{day}}',
        'Próxima: {{name}} · {{day}}',
        'Próxima: {{name}} · {{day}}',
    ],
    assign: ['Assign', 'Asignar', 'Agendar'],
    assignTitle: ['Routine for {{day}}', 'Rutina del {{day}}', 'Rotina de {{day}}'],
    startersHint: [
        'Ready to train, yours to change',
        'Listas para entrenar y adaptar',
        'Prontos para treinar e adaptar',
    ],
    emptyWorkout: ['Empty workout', 'Entreno libre', 'Treino livre'],
});
