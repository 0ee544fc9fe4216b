import { defineStrings } from '../defineStrings';

export const history = defineStrings({
    emptyTitle: ['No workouts yet', 'Aún no hay entrenamientos', 'Nenhum treino ainda'],
    emptyHint: [
        'Finished workouts appear here. You can also bring yours from Strong, Hevy or FitNotes.',
        'Aquí verás los que termines. También puedes traer los tuyos de Strong, Hevy o FitNotes.',
        'Os treinos concluídos aparecem aqui. Você também pode trazer os seus do Strong, Hevy ou FitNotes.',
    ],
    import: ['Import', 'Importar', 'Importar'],
    addPast: ['Add a past workout', 'Añadir un entreno pasado', 'Adicionar treino passado'],
    abandoned: ['Abandoned', 'Abandonado', 'Abandonado'],
    figures: {
        duration: ['Time', 'Tiempo', 'Tempo'],
        sets: ['Sets', 'Series', 'Séries'],
        volume: ['Volume', 'Volumen', 'Volume'],
    },
    effort: ['effort {{effort}}', 'esfuerzo {{effort}}', 'esforço {{effort}}'],
    workout: {
        title: ['Workout', 'Entreno', 'Treino'],
        missing: [
            'This workout was deleted',
            'Este entrenamiento se eliminó',
            'Este treino foi excluído',
        ],
        repeat: ['Do it again', 'Repetirlo', 'Repetir o treino'],
        saveAsRoutine: ['Save as a routine', 'Guardar como rutina', 'Salvar como rotina'],
        deleted: ['Workout deleted', 'Entrenamiento eliminado', 'Treino excluído'],
    },
    editor: {
        editTitle: ['Edit workout', 'Editar entreno', 'Editar treino'],
        newTitle: ['Past workout', 'Entreno pasado', 'Treino passado'],
        startTime: ['Start', 'Inicio', 'Início'],
        addSetTo: [
            'Add a set: {{name}}',
            'Añadir una serie: {{name}}',
            'Adicionar série: {{name}}',
        ],
        removeNamed: ['Remove {{name}}', 'Quitar {{name}}', 'Remover {{name}}'],
    },
    progress: {
        title: ['Progress', 'Progreso', 'Evolução'],
        link: ['Your progress', 'Tu progreso', 'Sua evolução'],
        linkHint: [
            'Chart, records and past sets',
            'Gráfico, récords y series anteriores',
            'Gráfico, recordes e séries anteriores',
        ],
        emptyTitle: ['Not trained yet', 'Aún sin registros', 'Ainda sem registros'],
        emptyHint: [
            'Do this exercise in a workout to start its chart.',
            'Haz este ejercicio en un entrenamiento para ver su gráfico.',
            'Faça este exercício em um treino para ver o gráfico.',
        ],
        metric: ['Measure', 'Medida', 'Medida'],
        period: ['Period', 'Periodo', 'Período'],
        periods: {
            quarter: ['3 months', '3 meses', '3 meses'],
            year: ['1 year', '1 año', '1 ano'],
            all: ['All', 'Todo', 'Tudo'],
        },
        emptyPeriod: [
            'No sets in this period.',
            'No hay series en este periodo.',
            'Nenhuma série neste período.',
        ],
        chartSummary: [
            '{{metric}}: from {{first}} to {{last}}',
            '{{metric}}: de {{first}} a {{last}}',
            '{{metric}}: de {{first}} a {{last}}',
        ],
        records: ['Records', 'Récords', 'Recordes'],
        recent: ['Latest workouts', 'Últimos entrenamientos', 'Últimos treinos'],
    },
    metric: {
        oneRepMaxKg: ['Estimated 1RM', '1RM estimado', '1RM estimado'],
        topWeightKg: ['Heaviest weight', 'Peso máximo', 'Maior carga'],
        topReps: ['Most reps', 'Más repeticiones', 'Mais repetições'],
        topDistanceM: ['Longest distance', 'Mayor distancia', 'Maior distância'],
        topHoldS: ['Longest time', 'Mayor tiempo', 'Maior tempo'],
    },
    shortMetric: {
        oneRepMaxKg: ['1RM', '1RM', '1RM'],
        topWeightKg: ['Weight', 'Peso', 'Carga'],
        topReps: ['Reps', 'Reps', 'Reps'],
        topDistanceM: ['Metres', 'Metros', 'Metros'],
        topHoldS: ['Seconds', 'Segundos', 'Segundos'],
    },
    newRecords_one: ['New record', 'Nuevo récord', 'Novo recorde'],
    newRecords_other: [
        '{{count}} new records',
        '{{count}} récords nuevos',
        '{{count}} novos recordes',
    ],
    recordDetail: [
        '{{metric}}: {{value}} (was\u00a0{{previousValue}})',
        '{{metric}}: {{value}} (antes\u00a0{{previousValue}})',
        '{{metric}}: {{value}} (antes\u00a0{{previousValue}})',
    ],
});
