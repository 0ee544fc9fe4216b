import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { Translated } from '@src/core/language';
import type { Movement } from '../movements';
import { createCardioFinisher, createLift, createWarmup, markOptional } from '../parts';
import type { SessionTemplate, ListSplits } from '../template';

interface SplitDay {
    name: Translated;
    mobility: Movement[];
    compound: Movement[];
    isolation: Movement[];
}

// Hinges and unsupported rows are absent: the lower back would fail before the target muscle.
const FULL_BODY: SplitDay = {
    name: ['HIT full body', 'HIT cuerpo completo', 'HIT corpo inteiro'],
    mobility: ['hipMobility', 'shoulderMobility'],
    compound: ['legPress', 'chestPress', 'pulldown'],
    isolation: ['legCurl', 'supportedRow', 'lateralRaise', 'curl', 'pushdown', 'calfRaise'],
};
const UPPER: SplitDay = {
    name: ['HIT upper body', 'HIT tren superior', 'HIT superiores'],
    mobility: ['shoulderMobility'],
    compound: ['chestPress', 'pulldown', 'overheadPress', 'supportedRow'],
    isolation: ['lateralRaise', 'curl', 'pushdown'],
};
const LEGS: SplitDay = {
    name: ['HIT legs', 'HIT piernas', 'HIT pernas'],
    mobility: ['hipMobility'],
    compound: ['legPress', 'hipThrust'],
    isolation: ['legExtension', 'legCurl', 'calfRaise', 'trunkFlexion'],
};
const CHEST_AND_BACK: SplitDay = {
    ...UPPER,
    name: ['HIT chest and back', 'HIT pecho y espalda', 'HIT peito e costas'],
    compound: ['inclinePress', 'pulldown', 'supportedRow'],
    isolation: ['chestFly', 'shrug'],
};
const SHOULDERS_AND_ARMS: SplitDay = {
    ...UPPER,
    name: ['HIT shoulders and arms', 'HIT hombros y brazos', 'HIT ombros e braços'],
    compound: ['overheadPress'],
    isolation: ['lateralRaise', 'rearDelt', 'curl', 'pushdown', 'hammerCurl', 'overheadTriceps'],
};

const canIsolateMuscles = ({ equipment }: Questionnaire) =>
    equipment.includes('dumbbell') || equipment.includes('machine');

const createSession = (day: SplitDay, questionnaire: Questionnaire): SessionTemplate => {
    const singleSet = { setCount: 1, effort: 'failure', restS: 90 } as const;
    return {
        name: day.name,
        warmup: createWarmup(...day.mobility),
        parts: [
            ...day.compound.map((movement) =>
                createLift(movement, { ...singleSet, reps: 8, warmupSetCount: 1 }),
            ),
            ...markOptional(
                ...day.isolation.map((movement) =>
                    createLift(movement, { ...singleSet, reps: 10 }),
                ),
            ),
            ...createCardioFinisher(questionnaire),
        ],
    };
};

/** Brief, infrequent sessions with one slow set to failure per exercise. */
export const listHighIntensitySplits: ListSplits = (questionnaire) =>
    [
        [FULL_BODY],
        [UPPER, LEGS],
        canIsolateMuscles(questionnaire)
            ? [CHEST_AND_BACK, LEGS, SHOULDERS_AND_ARMS]
            : [UPPER, LEGS, FULL_BODY],
    ].map((days) => days.map((day) => createSession(day, questionnaire)));
