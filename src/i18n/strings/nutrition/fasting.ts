import { defineStrings } from '../../defineStrings';

export const fasting = defineStrings({
    states: {
        idle: ['Not fasting', 'Sin ayuno', 'Sem jejum'],
        fasting: ['Fasting', 'En ayuno', 'Em jejum'],
        reached: ['Goal reached', 'Meta cumplida', 'Meta atingida'],
        eating: ['Eating window', 'Ventana de comida', 'Janela alimentar'],
    },
    remaining: ['{{duration}} left', 'Faltan {{duration}}', 'Faltam {{duration}}'],
    overtime: [
        '{{duration}} past your goal',
        '{{duration}} más que tu meta',
        '{{duration}} além da sua meta',
    ],
    start: ['Start fast', 'Empezar ayuno', 'Começar jejum'],
    startEarlier: ['I started earlier', 'Empecé antes', 'Comecei antes'],
    end: ['End fast', 'Terminar ayuno', 'Encerrar jejum'],
    startedToast: ['Fast started', 'Ayuno iniciado', 'Jejum iniciado'],
    deletedToast: ['Fast deleted', 'Ayuno eliminado', 'Jejum excluído'],
    endedEarly: ['Ended early', 'Terminado antes', 'Encerrado antes'],
    endedToast: ['Fast ended', 'Ayuno terminado', 'Jejum encerrado'],
    foodLogged: [
        'You logged food during this fast.',
        'Registraste comida durante este ayuno.',
        'Você registrou comida durante este jejum.',
    ],
    endAtMeal: [
        'End it then ({{time}})',
        'Terminarlo a esa hora ({{time}})',
        'Encerrar nesse horário ({{time}})',
    ],
    started: ['Started', 'Inicio', 'Início'],
    goal: ['Goal', 'Meta', 'Meta'],
    editStart: ['When did you start?', '¿Cuándo empezaste?', 'Quando você começou?'],
    editFast: ['Edit fast', 'Editar ayuno', 'Editar jejum'],
    startDate: ['Start date', 'Fecha de inicio', 'Data de início'],
    startTime: ['Start time', 'Hora de inicio', 'Hora de início'],
    endDate: ['End date', 'Fecha de fin', 'Data de término'],
    endTime: ['End time', 'Hora de fin', 'Hora de término'],
    inFuture: [
        'That time is in the future. Check the date.',
        'Ese momento aún no llega. Revisa la fecha.',
        'Esse horário ainda não chegou. Confira a data.',
    ],
    endBeforeStart: [
        'The end must come after the start',
        'El fin debe ser posterior al inicio',
        'O término deve ser depois do início',
    ],
    schedule: ['Schedule', 'Horario', 'Protocolo'],
    custom: ['Custom', 'Otro', 'Outro'],
    hours: ['Hours of fasting', 'Horas de ayuno', 'Horas de jejum'],
    split: [
        '{{fast}}\u00a0h of fasting, {{eat}}\u00a0h for eating',
        '{{fast}}\u00a0h de ayuno y {{eat}}\u00a0h para comer',
        '{{fast}}\u00a0h de jejum e {{eat}}\u00a0h para comer',
    ],
    history: ['History', 'Historial', 'Histórico'],
    noHistory: [
        'Finished fasts appear here.',
        'Aquí aparecerán los ayunos terminados.',
        'Os jejuns encerrados aparecem aqui.',
    ],
    caution: [
        'Fasting is not for everyone. Ask a doctor first if you are pregnant, under 18, diabetic or have had an eating disorder.',
        'El ayuno no es para todos. Consulta antes a un médico en caso de embarazo, diabetes o trastorno alimentario, o si tienes menos de 18 años.',
        'O jejum não é para todos. Consulte um médico antes em caso de gravidez, diabetes ou transtorno alimentar, ou se tiver menos de 18 anos.',
    ],
    alertTitle: ['Fast complete', 'Ayuno cumplido', 'Jejum concluído'],
    alertBody: [
        'You reached your {{hours}} h goal.',
        'Alcanzaste tu meta de {{hours}} h.',
        'Você atingiu sua meta de {{hours}} h.',
    ],
});

export const reminders = defineStrings({
    title: ['Meal reminders', 'Recordatorios', 'Lembretes'],
    topic: ['Meals and fasting', 'Comidas y ayuno', 'Refeições e jejum'],
    body: [
        'Time to eat. Log it while it is on your plate.',
        'Hora de comer. Registra tu plato antes de empezar.',
        'Hora de comer. Registre seu prato antes de começar.',
    ],
    hint: [
        'Reminders pause during a fast. These times also set which meal Add food opens on.',
        'Durante un ayuno no hay recordatorios. Estas horas también definen qué comida se abre al añadir alimentos.',
        'Não há lembretes durante o jejum. Estes horários também definem qual refeição abre ao adicionar alimentos.',
    ],
    time: ['Time of {{name}}', 'Hora: {{name}}', 'Horário: {{name}}'],
    count_zero: ['Off', 'Desactivados', 'Desativados'],
    count_one: ['{{count}} on', '{{count}} activo', '{{count}} ativo'],
    count_other: ['{{count}} on', '{{count}} activos', '{{count}} ativos'],
    allow: ['Allow', 'Permitir', 'Permitir'],
    denied: [
        "Notifications are off for Repique, so it can't alert you.",
        'Las notificaciones de Repique están desactivadas, así que no puede avisarte.',
        'As notificações do Repique estão desativadas, então ele não pode avisar você.',
    ],
});
