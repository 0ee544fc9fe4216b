import { range } from 'es-toolkit';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { Movement } from './movements';
import type {
    ConditioningPrescription,
    LiftPrescription,
    Segment,
    SessionPart,
    Slot,
} from './template';

const MIN_SET_COUNT = 2;
/** A lift's smallest size, which short sessions use, has shorter rests and so a lighter load. */
const SHORT_SESSION_REST_S = 90;
const SHORT_SESSION_LOAD_FACTOR = 0.94;
const MAX_TRANSITION_S = 120;

/** Steady cardio as [set count, minutes per set]. One timed set lasts at most 15 minutes. */
const STEADY_CARDIO_SIZES = [
    [1, 10],
    [1, 15],
    [2, 10],
    [2, 15],
    [4, 10],
    [3, 15],
    [4, 15],
] as const;

type LiftOptions = Pick<LiftPrescription, 'setCount' | 'reps' | 'restS'> &
    Partial<LiftPrescription>;

/** Straight sets of `movement`. `options.setCount` is the most that the part can grow to. */
export const createLift = (movement: Movement, options: LiftOptions): SessionPart => ({
    isOptional: false,
    sizes: range(Math.min(MIN_SET_COUNT, options.setCount), options.setCount + 1).map(
        (setCount) => {
            const isShortened = setCount === MIN_SET_COUNT && setCount < options.setCount;
            const restS = isShortened
                ? Math.min(options.restS, SHORT_SESSION_REST_S)
                : options.restS;
            const intensity =
                options.intensity &&
                options.intensity * (isShortened ? SHORT_SESSION_LOAD_FACTOR : 1);
            return {
                block: null,
                restAfterS: Math.min(restS + 15, MAX_TRANSITION_S),
                slots: [
                    {
                        movement,
                        prescription: {
                            kind: 'lift',
                            effort: 'reserve',
                            warmupSetCount: 0,
                            ...options,
                            setCount,
                            restS,
                            intensity,
                        },
                    },
                ],
            };
        },
    ),
});

export const markOptional = (...parts: SessionPart[]): SessionPart[] =>
    parts.map((part) => ({ ...part, isOptional: true }));

export const createStation = (
    movement: Movement,
    workS: number,
    options: Partial<ConditioningPrescription> = {},
): Slot => ({
    movement,
    prescription: {
        kind: 'conditioning',
        setCount: 1,
        workS,
        restS: null,
        isTimed: false,
        ...options,
    },
});

export const createWarmup = (...mobility: Movement[]): Segment => ({
    block: { kind: 'circuit', rounds: 1, roundRestS: null },
    restAfterS: 30,
    slots: [
        createStation('warmupCardio', 120, { isTimed: true, restS: 10 }),
        ...mobility.map((movement) => createStation(movement, 40, { isTimed: true, restS: 10 })),
    ],
});

export const createSteadyCardio = (movement: Movement, maxMinutes: number): SessionPart => ({
    isOptional: false,
    sizes: STEADY_CARDIO_SIZES.filter(
        ([setCount, minutes]) => setCount * minutes <= maxMinutes,
    ).map(([setCount, minutes]) => ({
        block: null,
        restAfterS: 60,
        slots: [createStation(movement, minutes * 60, { setCount, isTimed: true, note: 'easy' })],
    })),
});

/** Easy cardio after lifting, for the goals that call for it. Long sessions reserve time for it. */
export const createCardioFinisher = ({ goal, sessionMinutes }: Questionnaire): SessionPart[] =>
    goal === 'loseFat' || goal === 'improveFitness'
        ? [
              {
                  ...createSteadyCardio('easyCardio', sessionMinutes > 60 ? 20 : 10),
                  isOptional: sessionMinutes < 60,
              },
          ]
        : [];
