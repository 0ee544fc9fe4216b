import { defineStrings } from '../../defineStrings';

export const app = defineStrings({
    repique: ['Repique', 'Repique', 'Repique'],
    strong: ['Strong', 'Strong', 'Strong'],
    hevy: ['Hevy', 'Hevy', 'Hevy'],
    fitNotes: ['FitNotes', 'FitNotes', 'FitNotes'],
    myFitnessPal: ['MyFitnessPal', 'MyFitnessPal', 'MyFitnessPal'],
    other: ['Weight table', 'Tabla de peso', 'Tabela de peso'],
});

export const question = defineStrings({
    weightUnit: {
        title: [
            'Which unit are the weights in?',
            '¿En qué unidad están los pesos?',
            'Em que unidade estão os pesos?',
        ],
        why: [
            'The file has weights such as {{example}} with no unit.',
            'El archivo trae pesos como {{example}} sin unidad.',
            'O arquivo traz pesos como {{example}} sem unidade.',
        ],
    },
    distanceUnit: {
        title: [
            'Which unit are the distances in?',
            '¿En qué unidad están las distancias?',
            'Em que unidade estão as distâncias?',
        ],
        why: [
            'The file has distances such as {{example}} with no unit.',
            'El archivo trae distancias como {{example}} sin unidad.',
            'O arquivo traz distâncias como {{example}} sem unidade.',
        ],
    },
    dateOrder: {
        title: [
            'Does the day or the month come first?',
            '¿Va primero el día o el mes?',
            'O que vem primeiro, o dia ou o mês?',
        ],
        why: [
            'The date {{example}} is ambiguous: the day or the month could be first.',
            'La fecha {{example}} se puede leer de las dos formas.',
            'A data {{example}} pode ser lida dos dois jeitos.',
        ],
    },
    decimalMark: {
        title: [
            'Which mark separates decimals?',
            '¿Qué signo separa los decimales?',
            'Qual sinal separa os decimais?',
        ],
        why: [
            'The number {{example}} is ambiguous: it could have decimals or thousands.',
            'El número {{example}} puede llevar decimales o miles.',
            'O número {{example}} pode ter decimais ou milhares.',
        ],
    },
});

export const answer = defineStrings({
    kg: ['Kilograms', 'Kilos', 'Quilos'],
    lb: ['Pounds', 'Libras', 'Libras'],
    km: ['Kilometres', 'Kilómetros', 'Quilômetros'],
    mi: ['Miles', 'Millas', 'Milhas'],
    dayFirst: ['Day first', 'Primero el día', 'Primeiro o dia'],
    monthFirst: ['Month first', 'Primero el mes', 'Primeiro o mês'],
    point: ['Point (1.5)', 'Punto (1.5)', 'Ponto (1.5)'],
    comma: ['Comma (1,5)', 'Coma (1,5)', 'Vírgula (1,5)'],
});

export const skipped = defineStrings({
    badDate: ["The date can't be read", 'La fecha no se entiende', 'A data não pôde ser lida'],
    badNumber: [
        "A number or its unit can't be read",
        'No se entiende un número o su unidad',
        'Não foi possível ler um número ou sua unidade',
    ],
    outOfRange: [
        'A number is impossibly high or low',
        'Un número es demasiado alto o bajo',
        'Um número é alto ou baixo demais',
    ],
    extraCells: [
        'More cells than there are columns',
        'Más celdas que columnas',
        'Mais células do que colunas',
    ],
    noExercise: ['No exercise name', 'Sin nombre de ejercicio', 'Sem nome do exercício'],
    noCalories: ['No calories', 'Sin calorías', 'Sem calorias'],
    tooManySets: [
        'More sets than a workout can hold',
        'Más series de las que caben en un entrenamiento',
        'Mais séries do que cabem em um treino',
    ],
    sameDay: [
        'A later weigh-in on the same day',
        'Otro pesaje del mismo día',
        'Outra pesagem no mesmo dia',
    ],
    noWeight: ['No body weight', 'Sin peso corporal', 'Sem peso corporal'],
    notASet: [
        'A rest timer or a note, not a set',
        'Un descanso o una nota, no una serie',
        'Um descanso ou uma anotação, não uma série',
    ],
    alreadyHere: ['Already in Repique', 'Ya está en Repique', 'Já está no Repique'],
});

export const log = defineStrings({
    answerFirst: [
        'Answer to see what will be imported.',
        'Responde para ver lo que se importará.',
        'Responda para ver o que será importado.',
    ],
    nothingNew: [
        'Nothing new to import',
        'No hay nada nuevo que importar',
        'Nada novo para importar',
    ],
    nothingNewHint: [
        'The reason for each row is below.',
        'Abajo está el motivo de cada fila.',
        'O motivo de cada linha está abaixo.',
    ],
    chooseAnother: ['Choose another file', 'Elegir otro archivo', 'Escolher outro arquivo'],
    sets: ['Sets', 'Series', 'Séries'],
    volume: ['Volume', 'Volumen', 'Volume'],
    foodDays: ['Days of meals', 'Días de comidas', 'Dias de refeições'],
    dailyKcal: ['Daily average', 'Promedio diario', 'Média diária'],
    leftOut: ['Rows left out', 'Filas omitidas', 'Linhas ignoradas'],
    row: ['Row {{row}}', 'Fila {{row}}', 'Linha {{row}}'],
    showMore: ['Show more', 'Ver más', 'Ver mais'],
    done: [
        'Imported. It is all in your history and charts.',
        'Importado. Ya está todo en tu historial y tus gráficos.',
        'Importado. Já está tudo no seu histórico e nos gráficos.',
    ],
    routines: [
        'Keep training these',
        'Sigue con estos entrenamientos',
        'Continue com estes treinos',
    ],
    routinesHint: [
        'Your recent workouts can become routines, with the weights you last used.',
        'Tus entrenamientos recientes pueden ser rutinas, con los últimos pesos que usaste.',
        'Seus treinos recentes podem virar rotinas, com as últimas cargas que você usou.',
    ],
    saveRoutines_one: ['Save 1 routine', 'Guardar 1 rutina', 'Salvar 1 rotina'],
    saveRoutines_other: [
        'Save {{count}} routines',
        'Guardar {{count}} rutinas',
        'Salvar {{count}} rotinas',
    ],
    undo: ['Undo import', 'Deshacer importación', 'Desfazer importação'],
    undoNamed: [
        'Undo import: {{name}}',
        'Deshacer importación: {{name}}',
        'Desfazer importação: {{name}}',
    ],
    undoTitle: ['Undo this import?', '¿Deshacer esta importación?', 'Desfazer esta importação?'],
    undoHint: [
        'What it added is deleted, with any edits you made to it. Routines stay.',
        'Se elimina lo que añadió, con los cambios que le hayas hecho. Las rutinas se quedan.',
        'O que ela adicionou é excluído, com as edições que você tiver feito. As rotinas ficam.',
    ],
    undone: ['Import undone', 'Importación deshecha', 'Importação desfeita'],
});

export const names = defineStrings({
    title: ['Exercises', 'Ejercicios', 'Exercícios'],
    matchedSets: [
        'Sets of known exercises: {{matched}} of {{total}}',
        'Series de ejercicios conocidos: {{matched}} de {{total}}',
        'Séries de exercícios conhecidos: {{matched}} de {{total}}',
    ],
    review: ['Are these the same?', '¿Son el mismo ejercicio?', 'São o mesmo exercício?'],
    reviewHint: [
        'Tick those that are. The rest are kept as your own exercises.',
        'Marca los que sí. El resto se guarda como ejercicios propios.',
        'Marque os que forem. O resto fica como exercícios seus.',
    ],
    matched: ['Recognised', 'Reconocidos', 'Reconhecidos'],
    own: ['Not in the catalogue', 'Fuera del catálogo', 'Fora do catálogo'],
    keep: ['Keep as my own exercise', 'Guardar como ejercicio propio', 'Manter como exercício meu'],
    kept: ['Your own exercise', 'Ejercicio propio', 'Exercício seu'],
    change: [
        'Choose an exercise for {{name}}',
        'Elegir un ejercicio para {{name}}',
        'Escolher um exercício para {{name}}',
    ],
    search: ['Search exercises', 'Buscar ejercicios', 'Buscar exercícios'],
    noResults: [
        'No exercise has that name.',
        'Ningún ejercicio se llama así.',
        'Nenhum exercício tem esse nome.',
    ],
});
