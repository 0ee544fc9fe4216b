export type Field =
    | 'id'
    | 'date'
    | 'time'
    | 'note'
    | 'weight'
    | 'weightUnit'
    // Workouts
    | 'workout'
    | 'workoutNote'
    | 'state'
    | 'end'
    | 'duration'
    | 'exercise'
    | 'category'
    | 'block'
    | 'blockKind'
    | 'setOrder'
    | 'setKind'
    | 'reps'
    | 'distance'
    | 'distanceUnit'
    | 'seconds'
    | 'effort'
    // Meals
    | 'meal'
    | 'food'
    | 'grams'
    | 'kcal'
    | 'protein'
    | 'carbs'
    | 'fat'
    // Body measurements
    | 'measurement';

export type SourceApp = 'repique' | 'strong' | 'hevy' | 'fitNotes' | 'myFitnessPal' | 'other';

export interface Layout {
    app: SourceApp;
    holds: 'workouts' | 'meals' | 'weighIns';
    /** Each field's headings, best first, in lower case and without accents, punctuation or units. */
    headings: Partial<Record<Field, string>>;
    /** A header with all these fields has this layout… */
    needs: readonly Field[];
    /** …unless one of its headings matches this. */
    unless?: RegExp;
    /** The app's column orders, for a header in a language that `headings` lacks. */
    orders?: readonly (readonly (Field | null)[])[];
    /** Writes 0 for what was not measured. */
    padsWithZeros?: boolean;
    /** Writes an exercise's note again on each of its sets. */
    repeatsNotes?: boolean;
    /** The field in which the app leaves commas unquoted, then the fields that it writes after it. */
    unquotedCommaFields?: readonly Field[];
    /** Puts an apostrophe before text that a spreadsheet would run as a formula. */
    escapesFormulas?: boolean;
}

const DATE = 'date, fecha, data, datum';
const WEIGHT = 'weight, peso, gewicht, poids';
const NOTE = 'notes, note, comment, notas, nota, notizen';

const NUTRIENTS = {
    kcal: 'calories, calorias, kalorien, energy, energia',
    protein: 'protein, proteina, proteinas, proteines, eiweiß, eiweiss',
    carbs: 'carbohydrates, carbs, carbohidratos, carboidratos, hidratos de carbono, kohlenhydrate, glucides',
    fat: 'fat, grasa, grasas, gordura, gorduras, lipidos, fett, lipides',
};

const STRONG_SET = ['exercise', 'setOrder', 'weight', 'reps'] as const;
const STRONG_IOS = ['date', 'workout', 'duration', ...STRONG_SET, 'distance', 'seconds'] as const;

/** Any table of dates and body weights. */
export const WEIGHT_TABLE: Layout = {
    app: 'other',
    holds: 'weighIns',
    headings: {
        date: `${DATE}, date time, datetime, timestamp, fecha y hora, data e hora, time of measurement, measured at, day, dia, time`,
        time: 'time, hora',
        weight: `${WEIGHT}, body weight, bodyweight, peso corporal, korpergewicht, body mass, scale weight, recorded`,
        weightUnit: 'weight unit, unit, units, unidad, unidade',
    },
    needs: ['date', 'weight'],
    // What was lifted or eaten must never pass for body weight.
    unless: /\b(exerc|ejercicio|ubung|lift|movement|reps?\b|repeti|wiederh|sets?\b|series|food|alimento)/,
};

/** The first that fits a header wins. */
export const LAYOUTS: readonly Layout[] = [
    {
        app: 'repique',
        holds: 'workouts',
        headings: {
            id: 'workout id',
            date: 'date',
            workout: 'workout',
            duration: 'duration',
            exercise: 'exercise',
            setOrder: 'set',
            setKind: 'set type',
            weight: 'weight',
            reps: 'reps',
            distance: 'distance',
            seconds: 'seconds',
            effort: 'rpe',
            block: 'block',
            blockKind: 'block type',
            note: 'set note',
            workoutNote: 'workout note',
            state: 'status',
        },
        needs: ['date', 'workout', 'exercise', 'setKind', 'weight', 'reps'],
        escapesFormulas: true,
    },
    {
        app: 'repique',
        holds: 'meals',
        headings: {
            id: 'entry id',
            date: 'date',
            meal: 'meal',
            food: 'food',
            grams: 'amount',
            ...NUTRIENTS,
        },
        needs: ['date', 'meal', 'food', 'grams', 'kcal'],
        escapesFormulas: true,
    },
    {
        app: 'hevy',
        holds: 'workouts',
        headings: {
            workout: 'title',
            date: 'start time',
            end: 'end time',
            workoutNote: 'description',
            exercise: 'exercise title',
            block: 'superset id',
            note: 'exercise notes',
            setOrder: 'set index',
            setKind: 'set type',
            weight: 'weight',
            reps: 'reps',
            distance: 'distance',
            seconds: 'duration',
            effort: 'rpe',
        },
        needs: ['date', 'exercise', 'weight', 'reps'],
        repeatsNotes: true,
    },
    {
        app: 'strong',
        holds: 'workouts',
        headings: {
            date: DATE,
            workout:
                'workout name, nombre del entrenamiento, nombre de entrenamiento, nome do treino',
            duration: 'duration, workout duration, duracion, duracao, dauer',
            exercise: 'exercise name, nombre del ejercicio, nome do exercicio, name der ubung',
            setOrder:
                'set order, orden de las series, orden de la serie, ordem da serie, reihenfolge festlegen',
            weight: WEIGHT,
            weightUnit: 'weight unit',
            reps: 'reps, rep, repeticiones, repeticoes, wiederh',
            distance: 'distance, distancia, entfernung',
            distanceUnit: 'distance unit',
            seconds: 'seconds, segundos, sekunden',
            note: NOTE,
            workoutNote: 'workout notes, notas del entrenamiento, notas do treino, workout notizen',
            effort: 'rpe',
        },
        needs: ['date', ...STRONG_SET],
        orders: [
            [...STRONG_IOS, 'note', 'workoutNote', 'effort'],
            [...STRONG_IOS, 'effort'],
            [
                null,
                'date',
                'workout',
                'duration',
                ...STRONG_SET,
                'effort',
                'distance',
                'seconds',
                'note',
                'workoutNote',
            ],
        ],
        padsWithZeros: true,
    },
    {
        app: 'fitNotes',
        holds: 'workouts',
        headings: {
            date: 'date',
            exercise: 'exercise',
            category: 'category',
            weight: 'weight',
            weightUnit: 'weight unit',
            reps: 'reps',
            distance: 'distance',
            distanceUnit: 'distance unit',
            seconds: 'time',
            note: NOTE,
        },
        needs: ['date', 'exercise', 'category', 'weight', 'reps'],
        unless: /^sets$/,
        padsWithZeros: true,
        unquotedCommaFields: [
            'exercise',
            'category',
            'weight',
            'weightUnit',
            'reps',
            'distance',
            'distanceUnit',
            'seconds',
            'note',
        ],
    },
    {
        app: 'myFitnessPal',
        holds: 'meals',
        headings: {
            date: DATE,
            time: 'time, hora, horario',
            meal: 'meal, comida, refeicao, mahlzeit, repas',
            food: 'food, food name, alimento',
            ...NUTRIENTS,
        },
        needs: ['date', 'meal', 'kcal'],
    },
    {
        // FitNotes and Strong both write one row per body measurement.
        app: 'other',
        holds: 'weighIns',
        headings: {
            date: DATE,
            time: 'time',
            measurement: 'measurement, measurement type',
            weight: 'value',
            weightUnit: 'unit',
            note: NOTE,
        },
        needs: ['date', 'measurement', 'weight'],
    },
    WEIGHT_TABLE,
];
