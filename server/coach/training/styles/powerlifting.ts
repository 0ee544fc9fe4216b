import type { Translated } from '@src/core/language';
import type { Movement } from '../movements';
import { createCardioFinisher, createLift, createWarmup, markOptional } from '../parts';
import type { SessionPart, SessionTemplate, ListSplits } from '../template';

/** Each scheme leaves at least two reps in reserve on its first set. */
const HEAVY_SCHEMES = {
    beginner: { setCount: 3, reps: 5, intensity: 0.75 },
    intermediate: { setCount: 4, reps: 4, intensity: 0.8 },
    advanced: { setCount: 5, reps: 3, intensity: 0.85 },
};
const VOLUME_SCHEME = { setCount: 4, reps: 6, intensity: 0.7, restS: 120, warmupSetCount: 2 };
const VARIATION_SCHEME = { ...VOLUME_SCHEME, setCount: 3, reps: 5 };
const ACCESSORY_SCHEME = { setCount: 3, reps: 10, restS: 90 };

/** Squat, bench press and deadlift at percentages of the user's one-rep maxes. */
export const listPowerliftingSplits: ListSplits = (questionnaire) => {
    const { level, sessionMinutes } = questionnaire;
    const heavyScheme = {
        ...HEAVY_SCHEMES[level],
        restS: 180,
        warmupSetCount: sessionMinutes >= 60 ? 3 : 2,
    };
    const heavySquat = createLift('competitionSquat', heavyScheme);
    const heavyBench = createLift('competitionBench', heavyScheme);
    const heavyDeadlift = createLift('competitionDeadlift', { ...heavyScheme, setCount: 3 });
    const volumeBench = createLift('competitionBench', VOLUME_SCHEME);
    const lightSquat = createLift('squatVariation', VARIATION_SCHEME);
    const lightBench = createLift('benchVariation', VARIATION_SCHEME);

    const createSession = (
        name: Translated,
        lifts: SessionPart[],
        accessories: Movement[],
    ): SessionTemplate => ({
        name,
        warmup: createWarmup('hipMobility', 'shoulderMobility'),
        parts: [
            ...lifts,
            ...markOptional(
                ...accessories.map((movement) => createLift(movement, ACCESSORY_SCHEME)),
                ...createCardioFinisher(questionnaire),
            ),
        ],
    });
    const squatDay: Translated = ['Squat day', 'Día de sentadilla', 'Dia de agachamento'];
    const benchDay: Translated = ['Bench day', 'Día de press de banca', 'Dia de supino'];
    const deadliftDay: Translated = ['Deadlift day', 'Día de peso muerto', 'Dia de terra'];

    return [
        [
            createSession(
                ['The three lifts', 'Los tres básicos', 'Os três básicos'],
                [heavySquat, heavyBench, heavyDeadlift],
                ['supportedRow', 'trunkStability'],
            ),
        ],
        [
            createSession(
                squatDay,
                [heavySquat, volumeBench],
                ['supportedRow', 'legCurl', 'trunkStability'],
            ),
            createSession(
                ['Bench and deadlift', 'Banca y peso muerto', 'Supino e terra'],
                [heavyBench, heavyDeadlift],
                ['pulldown', 'splitSquat', 'pushdown'],
            ),
        ],
        [
            createSession(
                squatDay,
                [heavySquat],
                ['strictPress', 'hinge', 'pulldown', 'trunkStability'],
            ),
            createSession(
                benchDay,
                [heavyBench, lightSquat],
                ['supportedRow', 'pushdown', 'rearDelt'],
            ),
            createSession(
                deadliftDay,
                [heavyDeadlift, volumeBench],
                ['supportedRow', 'splitSquat', 'trunkFlexion'],
            ),
        ],
        [
            createSession(
                squatDay,
                [heavySquat],
                ['hinge', 'splitSquat', 'legCurl', 'trunkStability'],
            ),
            createSession(
                benchDay,
                [heavyBench],
                ['supportedRow', 'overheadPress', 'pushdown', 'rearDelt'],
            ),
            createSession(deadliftDay, [heavyDeadlift, lightSquat], ['legCurl', 'trunkFlexion']),
            createSession(
                ['Bench volume', 'Volumen de banca', 'Volume de supino'],
                [volumeBench, lightBench],
                ['pulldown', 'supportedRow', 'overheadTriceps', 'curl'],
            ),
        ],
    ];
};
