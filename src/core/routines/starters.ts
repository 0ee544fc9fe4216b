import type { ExerciseLibrary } from '../exercises/library';
import { blockOf, itemFor, STATION_DEFAULTS } from './defaults';
import { programmeOf } from './groups';
import type { Block, Programme, RoutineItem } from './routine';

type StarterItem = [exerciseId: string, overrides?: Partial<RoutineItem>];

interface Starter {
    items: StarterItem[];
    /** Makes all of `items` the stations of one block. */
    block?: Pick<Block, 'kind'> & Partial<Block>;
}

const FIVE_BY_FIVE = {
    sets: 5,
    reps: 5,
    pace: 'selfPaced',
    shortRestS: 180,
    longRestS: 180,
} as const;
const SINGLE_HOLD = { sets: 1, reps: null, workS: 45, perSideS: 30, longRestS: 10 };

const createDistanceItem = (exerciseId: string, distanceM: number, workS: number): StarterItem => [
    exerciseId,
    { pace: 'distance', reps: null, distanceM, workS },
];

const HYROX_STATIONS: StarterItem[] = [
    createDistanceItem('ski-erg', 1000, 270),
    createDistanceItem('sled-push', 50, 180),
    createDistanceItem('sled-pull', 50, 300),
    createDistanceItem('burpee-broad-jump', 80, 330),
    createDistanceItem('rowing-machine', 1000, 290),
    createDistanceItem('farmers-carry', 200, 130),
    createDistanceItem('sandbag-walking-lunge', 100, 310),
    ['wall-ball', { pace: 'selfPaced', reps: 100, workS: 400 }],
];

const STARTERS = {
    fullBody: {
        items: [
            ['goblet-squat', { sets: 3, reps: 10 }],
            ['dumbbell-bench-press', { sets: 3, reps: 10 }],
            ['lat-pulldown', { sets: 3, reps: 10 }],
            ['dumbbell-romanian-deadlift', { sets: 3, reps: 10 }],
            ['seated-dumbbell-shoulder-press', { sets: 2, reps: 12 }],
            ['plank', { sets: 2 }],
        ],
    },
    push: {
        items: [
            ['barbell-bench-press'],
            ['seated-dumbbell-shoulder-press'],
            ['incline-dumbbell-bench-press'],
            ['dumbbell-lateral-raise'],
            ['rope-triceps-pushdown'],
        ],
    },
    pull: {
        items: [
            ['barbell-row'],
            ['lat-pulldown'],
            ['seated-cable-row'],
            ['face-pull'],
            ['dumbbell-curl'],
        ],
    },
    legs: {
        items: [
            ['barbell-back-squat'],
            ['barbell-romanian-deadlift'],
            ['leg-press'],
            ['lying-leg-curl'],
            ['machine-standing-calf-raise'],
        ],
    },
    fiveByFiveA: {
        items: [
            ['barbell-back-squat', FIVE_BY_FIVE],
            ['barbell-bench-press', FIVE_BY_FIVE],
            ['barbell-row', FIVE_BY_FIVE],
        ],
    },
    fiveByFiveB: {
        items: [
            ['barbell-back-squat', FIVE_BY_FIVE],
            ['barbell-overhead-press', FIVE_BY_FIVE],
            ['barbell-deadlift', { ...FIVE_BY_FIVE, sets: 1 }],
        ],
    },
    noEquipment: {
        items: [
            ['bodyweight-squat'],
            ['push-up'],
            ['reverse-lunge'],
            ['superman'],
            ['glute-bridge'],
            ['plank'],
        ],
    },
    dumbbells: {
        items: [
            ['goblet-squat'],
            ['dumbbell-floor-press'],
            ['bent-over-dumbbell-row'],
            ['dumbbell-romanian-deadlift'],
            ['dumbbell-lateral-raise'],
            ['dumbbell-hammer-curl'],
        ],
    },
    core: {
        block: { kind: 'circuit' },
        items: [['dead-bug'], ['crunch'], ['side-plank'], ['bird-dog']],
    },
    mobility: {
        items: [
            ['cat-cow', SINGLE_HOLD],
            ['worlds-greatest-stretch', SINGLE_HOLD],
            ['downward-dog', SINGLE_HOLD],
            ['kneeling-hip-flexor-stretch', SINGLE_HOLD],
            ['pigeon-pose', SINGLE_HOLD],
            ['cobra-stretch', SINGLE_HOLD],
            ['childs-pose', SINGLE_HOLD],
        ],
    },
    tabata: {
        block: { kind: 'tabata', rounds: 2 },
        items: [['burpee'], ['mountain-climber'], ['bodyweight-squat'], ['high-knees']],
    },
    hyrox: {
        block: { kind: 'forTime' },
        items: HYROX_STATIONS.flatMap((station) => [createDistanceItem('run', 1000, 330), station]),
    },
    cindy: {
        block: { kind: 'amrap', capS: 1200 },
        items: [
            ['pull-up', { reps: 5 }],
            ['push-up', { reps: 10 }],
            ['bodyweight-squat', { reps: 15 }],
        ],
    },
} satisfies Record<string, Starter>;

export type StarterId = keyof typeof STARTERS;

export const STARTER_CATEGORIES = [
    {
        category: 'gym',
        starterIds: ['fullBody', 'push', 'pull', 'legs', 'fiveByFiveA', 'fiveByFiveB'],
    },
    { category: 'home', starterIds: ['noEquipment', 'dumbbells', 'core', 'mobility'] },
    { category: 'conditioning', starterIds: ['tabata', 'hyrox', 'cindy'] },
] as const satisfies { category: string; starterIds: StarterId[] }[];

export const buildStarterProgramme = (
    starterId: StarterId,
    library: ExerciseLibrary,
): Programme => {
    const starter: Starter = STARTERS[starterId];
    const block = starter.block
        ? { ...blockOf(starter.block.kind, starterId), ...starter.block }
        : null;
    const items = starter.items.map(([exerciseId, overrides], index) => {
        const exercise = library.byId.get(exerciseId);
        if (!exercise)
            throw new Error(`Starter ${starterId} references unknown exerciseId ${exerciseId}.`);
        const stationDefaults = block && STATION_DEFAULTS[block.kind];
        return { ...itemFor(exercise, `${starterId}-${index}`), ...stationDefaults, ...overrides };
    });
    return programmeOf([{ block, items }]);
};
