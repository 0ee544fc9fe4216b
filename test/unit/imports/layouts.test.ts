import Papa from 'papaparse';
import { toKg } from '@src/core/units';
import { STRONG_HEADER } from '@test/support/workoutLog';
import { convertToFullWidth, parseCsv } from './support';

const HEVY_HEADER =
    'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_lbs,reps,distance_km,duration_seconds,rpe';

const SAMPLES = [
    {
        name: 'Strong with a rest row and two equal drop sets',
        rows: [
            STRONG_HEADER,
            '2025-08-11 06:30:00,Back,52m,Seated Row (Cable),W,27.5,12,0,0,,,',
            '2025-08-11 06:30:00,Back,52m,Seated Row (Cable),Rest Timer,0,0,0,120,,,',
            '2025-08-11 06:30:00,Back,52m,Seated Row (Cable),D,45,9,0,0,,,7.5',
            '2025-08-11 06:30:00,Back,52m,Seated Row (Cable),D,45,9,0,0,,,7.5',
        ],
        expected: {
            app: 'strong',
            questions: ['weightUnit'],
            workouts: [{ date: '2025-08-11', durationS: 3120 }],
            sets: [
                { kind: 'warmup', weightKg: 27.5, durationS: null },
                { kind: 'drop', effort: 7.5 },
                { kind: 'drop' },
            ],
            skipped: [{ reason: 'notASet' }],
        },
    },
    {
        name: 'Strong in French, recognised by its column order',
        rows: [
            "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes de séance,RPE",
            '2025-08-11 06:30:00,Dos,1h 10min,Chin Up,1,7.5,5,0,0,,,',
            '2025-08-11 06:30:00,Dos,1h 10min,Chin Up,Minuteur de repos,0,0,0,90,,,',
        ],
        expected: {
            app: 'strong',
            questions: ['weightUnit'],
            workouts: [{ durationS: 4200 }],
            sets: [{ weightKg: 7.5, reps: 5 }],
            skipped: [{ reason: 'notASet' }],
        },
    },
    {
        name: 'Strong with mixed units',
        rows: [
            'Date,Workout Name,Exercise Name,Set Order,Weight,Weight Unit,Reps,Distance,Distance Unit,Seconds',
            '2025-08-11 06:30:00,Hotel,Shrug,1,52.5,kg,12,,,0',
            '2025-08-11 06:30:00,Hotel,Shrug,2,115,lbs,12,,,0',
            '2025-08-11 06:30:00,Hotel,Running,1,,,,2,mi,2700',
        ],
        expected: {
            sets: [
                { weightKg: 52.5 },
                { weightKg: toKg(115, 'lb') },
                { distanceM: 3218.688, durationS: 2700, reps: null },
            ],
        },
    },
    {
        name: 'Hevy with translated months and superset 0',
        rows: [
            HEVY_HEADER,
            'Brazos,"31 ago 2025, 23:40","1 sept 2025, 00:25",,Curl,0,,0,normal,22.5,8,,,',
            'Brazos,"31 ago 2025, 23:40","1 sept 2025, 00:25",,Fondos,0,,0,failure,,0,,,',
            'Corrida,"14 Dez 2025, 09:00","14 Dez 2025, 09:30",,Esteira,,,0,normal,,,4.2,1500,',
        ],
        expected: {
            app: 'hevy',
            workouts: [
                {
                    date: '2025-08-31',
                    durationS: 2700,
                    exercises: [{ blockId: 'block-1' }, { blockId: 'block-1' }],
                },
                { date: '2025-12-14', blocks: [] },
            ],
            sets: [
                { weightKg: toKg(22.5, 'lb') },
                { kind: 'failure', reps: 0 },
                { distanceM: 4200 },
            ],
        },
    },
    {
        name: 'FitNotes',
        rows: [
            'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
            '2025-08-11,Deadlift,Back,142.5,3,,,',
            '2025-08-11,Plank,Abs,,,,,0:01:30',
        ],
        expected: {
            app: 'fitNotes',
            workouts: [{ date: '2025-08-11' }],
            sets: [{ weightKg: 142.5 }, { durationS: 90 }],
        },
    },
    {
        name: 'MyFitnessPal, whose last date settles the order',
        rows: [
            'Date,Meal,Calories,Fat (g),Saturated Fat,Carbohydrates (g),Protein (g)',
            '4/5/2025,Lunch,612.5,21,4,70,35.5',
            '4/17/2025,Snacks,180,9,1,20,4',
        ],
        expected: {
            app: 'myFitnessPal',
            meals: [
                {
                    date: '2025-04-05',
                    moment: 'lunch',
                    kcal: 612.5,
                    fatG: 21,
                    carbsG: 70,
                    proteinG: 35.5,
                },
                { date: '2025-04-17', moment: 'afternoonSnack' },
            ],
        },
    },
    {
        name: 'one row per body measurement',
        rows: [
            'Date,Time,Measurement,Value,Unit',
            '2025-08-11,07:10:00,Bodyweight,74.2,kgs',
            '2025-08-11,07:11:00,Waist,82,cm',
        ],
        expected: { weighIns: [{ kg: 74.2 }], skipped: [{ reason: 'noWeight' }] },
    },
    {
        name: 'a Spanish weight table',
        rows: ['Fecha,Peso (kg)', '3/8/2025,68.4', '24/8/2025,67.9'],
        expected: { weighIns: [{ date: '2025-08-03', kg: 68.4 }, { date: '2025-08-24' }] },
    },
];

const parseRows = (text: string) => Papa.parse<string[]>(text, { delimiter: ',' }).data;
const convertDecimalMark = (cell: string) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2');

const VARIANTS = Object.entries<(text: string) => string>({
    'as exported': (text) => text,
    'with a byte-order mark and CRLF': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
    'with CR line ends': (text) => text.replaceAll('\n', '\r'),
    'with tabs and quotes': (text) =>
        Papa.unparse(parseRows(text), { delimiter: '\t', quotes: true }),
    'with semicolons and decimal commas': (text) =>
        Papa.unparse(
            parseRows(text).map((row) => row.map(convertDecimalMark)),
            { delimiter: ';' },
        ),
    'in upper case': (text) => text.toUpperCase(),
    'in full-width letters': convertToFullWidth,
    'with title and blank rows': (text) =>
        `My log\nExported,2025-09-01\n\n${text.replaceAll('\n', '\n,,\n')}\n\n`,
});

describe.each(SAMPLES)('$name', ({ rows, expected }) => {
    test.each(VARIANTS)('%s', async (_, convert) => {
        expect(await parseCsv(convert(rows.join('\n')))).toMatchObject({
            questions: [],
            skipped: [],
            ...expected,
        });
    });
});

test('plain and full-width spellings name the same workout and exercise', async () => {
    const createRow = (setOrder: number) =>
        `2025-08-11 06:30:00,Back,52m,Row,${setOrder},40,6,0,0,,,`;
    const { workouts } = await parseCsv(
        [STRONG_HEADER, createRow(1), convertToFullWidth(createRow(2))].join('\n'),
    );
    expect(workouts).toMatchObject([{ name: 'Back', exercises: [{ sets: [{}, {}] }] }]);
});
