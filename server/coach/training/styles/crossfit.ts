import type { Level } from '@src/core/exercises/taxonomy';
import type { Translated } from '@src/core/language';
import type { Movement } from '../movements';
import {
    createLift,
    createStation,
    createSteadyCardio,
    createWarmup,
    markOptional,
} from '../parts';
import type { Segment, SessionPart, SessionTemplate, Slot, ListSplits } from '../template';

/** Seconds of work per station. It stays under 45 s, so that each EMOM minute includes rest. */
const STATION_WORK_S: Record<Level, number> = { beginner: 25, intermediate: 30, advanced: 35 };
/** Beginners use only this many of a workout's sizes. */
const BEGINNER_SIZE_COUNT = 3;

const AMRAP_BLOCKS = [8, 10, 12, 15].map((minutes) => ({
    kind: 'amrap' as const,
    capS: minutes * 60,
}));
const EMOM_BLOCKS = [2, 3, 4, 5, 6].map((rounds) => ({ kind: 'emom' as const, rounds }));
const FOR_TIME_BLOCKS = [2, 3, 4, 5].map((rounds) => ({ kind: 'forTime' as const, rounds }));

const AMRAP_NAME: Translated = ['Strength + AMRAP', 'Fuerza + AMRAP', 'Força + AMRAP'];
const FOR_TIME_NAME: Translated = [
    'Strength + for time',
    'Fuerza + por tiempo',
    'Força + por tempo',
];
const EMOM_NAME: Translated = ['Power + EMOM', 'Potencia + EMOM', 'Potência + EMOM'];

const STRENGTH_SCHEME = { warmupSetCount: 2, reps: 5, restS: 120 };
const ACCESSORY_SCHEME = { setCount: 3, reps: 12, restS: 45 };

const createSession = (
    name: Translated,
    strength: SessionPart,
    metcon: SessionPart,
    accessories: Movement[],
): SessionTemplate => ({
    name,
    warmup: createWarmup('hipMobility', 'shoulderMobility'),
    parts: [
        strength,
        metcon,
        ...markOptional(
            ...accessories.map((movement) => createLift(movement, ACCESSORY_SCHEME)),
            createSteadyCardio('easyCardio', 10),
        ),
    ],
});

/** A strength or weightlifting piece, then an AMRAP, an EMOM or rounds for time. */
export const listCrossfitSplits: ListSplits = ({ level }) => {
    const isBeginner = level === 'beginner';
    const strength = { ...STRENGTH_SCHEME, setCount: isBeginner ? 3 : 5 };
    const createStations = (...movements: Movement[]) =>
        movements.map((movement) =>
            createStation(movement, STATION_WORK_S[level], { note: 'metcon' }),
        );
    const createMetcon = (blocks: Segment['block'][], slots: Slot[]): SessionPart => ({
        isOptional: false,
        sizes: (isBeginner ? blocks.slice(0, BEGINNER_SIZE_COUNT) : blocks).map((block) => ({
            block,
            slots,
            restAfterS: 180,
        })),
    });
    // About a 400 m run or a 500 m row.
    const cardioLeg = createStation('metconCardio', 135);

    const sessions = [
        createSession(
            AMRAP_NAME,
            createLift('freeWeightSquat', strength),
            createMetcon(AMRAP_BLOCKS, createStations('metconPull', 'metconPush', 'metconHinge')),
            ['trunkStability'],
        ),
        createSession(
            FOR_TIME_NAME,
            createLift('strictPress', strength),
            createMetcon(FOR_TIME_BLOCKS, [
                cardioLeg,
                ...createStations('metconLunge', 'metconCore'),
            ]),
            ['rearDelt'],
        ),
        createSession(
            EMOM_NAME,
            createLift('olympicLift', { ...strength, reps: 3, effort: 'explosive' }),
            createMetcon(
                EMOM_BLOCKS,
                createStations('metconSquat', 'metconPull', 'metconBurpee', 'metconCardio'),
            ),
            ['trunkFlexion'],
        ),
        createSession(
            AMRAP_NAME,
            createLift('chestPress', strength),
            createMetcon(AMRAP_BLOCKS, [cardioLeg, ...createStations('metconJump', 'metconCore')]),
            ['supportedRow'],
        ),
        createSession(
            FOR_TIME_NAME,
            createLift('deadlift', { ...strength, setCount: 3 }),
            createMetcon(
                FOR_TIME_BLOCKS,
                createStations('metconPress', 'metconAirSquat', 'metconBurpee'),
            ),
            ['trunkStability'],
        ),
    ];
    return sessions.map((_, index) => sessions.slice(0, index + 1));
};
