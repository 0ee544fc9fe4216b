import { range } from 'es-toolkit';
import type { Level } from '@src/core/exercises/taxonomy';
import type { Movement } from '../movements';
import {
    createLift,
    createStation,
    createSteadyCardio,
    createWarmup,
    markOptional,
} from '../parts';
import type { SessionPart, SessionTemplate, Slot, ListSplits } from '../template';

/** `amount` is the race's metres or reps, and `workS` a recreational athlete's time for it. */
interface RaceLeg {
    movement: Movement;
    amount: number;
    workS: number;
}

const RUN: RaceLeg = { movement: 'run', amount: 1000, workS: 360 };
const STATIONS: RaceLeg[] = [
    { movement: 'skiErg', amount: 1000, workS: 280 },
    { movement: 'sledPush', amount: 50, workS: 200 },
    { movement: 'sledPull', amount: 50, workS: 280 },
    { movement: 'burpeeBroadJump', amount: 80, workS: 320 },
    { movement: 'rowErg', amount: 1000, workS: 290 },
    { movement: 'farmersCarry', amount: 200, workS: 150 },
    { movement: 'sandbagLunge', amount: 100, workS: 300 },
    { movement: 'wallBall', amount: 100, workS: 400 },
];

/** Distances are in tenths of the race's. A full race every week would be too much to recover from. */
const VOLUMES = {
    beginner: { simulationTenths: 4, intervalTenths: 4, easyRunMinutes: 30 },
    intermediate: { simulationTenths: 6, intervalTenths: 8, easyRunMinutes: 45 },
    advanced: { simulationTenths: 8, intervalTenths: 10, easyRunMinutes: 60 },
};

const WARMUP = createWarmup('hipMobility', 'shoulderMobility');
const CORE = markOptional(createLift('trunkStability', { setCount: 3, reps: 10, restS: 45 }));

const scaleLeg = (
    { movement, amount, workS }: RaceLeg,
    tenths: number,
    options: Parameters<typeof createStation>[2] = {},
): Slot =>
    createStation(movement, (workS * tenths) / 10, {
        competitionAmount: 5 * Math.round((amount * tenths) / 10 / 5),
        ...options,
    });

const createSimulation = (level: Level): SessionTemplate => ({
    name: ['Race simulation', 'Simulación de carrera', 'Simulado de prova'],
    warmup: WARMUP,
    parts: [
        {
            isOptional: false,
            sizes: range(2, VOLUMES[level].simulationTenths + 1).map((tenths) => ({
                block: { kind: 'forTime', rounds: 1 },
                restAfterS: 120,
                slots: STATIONS.flatMap((station) => [
                    scaleLeg(RUN, tenths, { note: 'racePace' }),
                    scaleLeg(station, tenths),
                ]),
            })),
        },
    ],
});

const createIntervals = (level: Level): SessionTemplate => ({
    name: ['Intervals', 'Intervalos', 'Intervalado'],
    warmup: {
        ...WARMUP,
        slots: [
            createStation('run', 300, { isTimed: true, restS: 10, note: 'easy' }),
            createStation('hipMobility', 40, { isTimed: true }),
        ],
    },
    parts: [
        {
            isOptional: false,
            sizes: range(2, 7).map((setCount) => ({
                block: null,
                restAfterS: 120,
                slots: [
                    scaleLeg(RUN, VOLUMES[level].intervalTenths, {
                        setCount,
                        restS: 90,
                        note: 'interval',
                    }),
                ],
            })),
        },
        ...CORE,
    ],
});

const createStationCircuit = (stations: RaceLeg[]): SessionPart => ({
    isOptional: false,
    sizes: range(1, 5).map((rounds) => ({
        block: { kind: 'circuit', rounds, roundRestS: 90 },
        restAfterS: 120,
        slots: stations.map((station) => scaleLeg(station, 2, { restS: 20 })),
    })),
});

const createStrength = (
    main: Movement,
    secondary: Movement[],
    accessories: Movement[],
): SessionTemplate => ({
    name: ['Race strength', 'Fuerza para la carrera', 'Força para a prova'],
    warmup: WARMUP,
    parts: [
        createLift(main, { setCount: 4, warmupSetCount: 2, reps: 6, restS: 120 }),
        ...secondary.map((movement) => createLift(movement, { setCount: 3, reps: 10, restS: 90 })),
        ...markOptional(
            ...accessories.map((movement) =>
                createLift(movement, { setCount: 3, reps: 10, restS: 60 }),
            ),
        ),
    ],
});

/** Running, the eight race stations, and the strength work that supports them. */
export const listHyroxSplits: ListSplits = ({ level }) => {
    const simulation = createSimulation(level);
    const intervals = createIntervals(level);
    const squatStrength = createStrength(
        'squat',
        ['hinge', 'row'],
        ['strictPress', 'lunge', 'calfRaise'],
    );
    const upperStrength = createStrength(
        'chestPress',
        ['pullUp', 'hipThrust'],
        ['supportedRow', 'trunkFlexion'],
    );
    const endurance: SessionTemplate = {
        name: ['Easy endurance', 'Resistencia suave', 'Resistência leve'],
        warmup: null,
        parts: [createSteadyCardio('run', VOLUMES[level].easyRunMinutes), ...CORE],
    };
    const stations: SessionTemplate = {
        name: ['Stations', 'Estaciones', 'Estações'],
        warmup: WARMUP,
        parts: [
            createStationCircuit(STATIONS.slice(0, 4)),
            createStationCircuit(STATIONS.slice(4)),
        ],
    };
    return [
        [simulation],
        [intervals, simulation],
        [intervals, squatStrength, simulation],
        [intervals, squatStrength, endurance, simulation],
        [intervals, squatStrength, stations, endurance, simulation],
        [intervals, squatStrength, endurance, stations, upperStrength, simulation],
    ];
};
