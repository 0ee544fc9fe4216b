import type { Translated } from '@src/core/language';
import { hasPullEquipment } from '../candidates';
import type { Movement } from '../movements';
import { createCardioFinisher, createLift, createWarmup, markOptional } from '../parts';
import type { SessionTemplate, ListSplits } from '../template';
import type { Questionnaire } from '@src/core/coach/questionnaire';

interface SplitDay {
    name: Translated;
    mobility: Movement[];
    main: Movement;
    secondary: Movement[];
    /** In order of priority. */
    isolation: Movement[];
}

const FULL_BODY: SplitDay = {
    name: ['Full body', 'Cuerpo completo', 'Corpo inteiro'],
    mobility: ['hipMobility', 'shoulderMobility'],
    main: 'squat',
    secondary: ['chestPress', 'supportedRow', 'hinge'],
    isolation: ['lateralRaise', 'curl', 'pushdown', 'trunkStability'],
};
const UPPER_A: SplitDay = {
    name: ['Upper body', 'Tren superior', 'Superiores'],
    mobility: ['shoulderMobility'],
    main: 'chestPress',
    secondary: ['row', 'overheadPress', 'pulldown'],
    isolation: ['curl', 'pushdown', 'lateralRaise', 'rearDelt'],
};
const UPPER_B: SplitDay = {
    ...UPPER_A,
    main: 'inclinePress',
    secondary: ['pullUp', 'supportedRow'],
    isolation: ['lateralRaise', 'chestFly', 'overheadTriceps', 'hammerCurl', 'rearDelt'],
};
const LEGS_A: SplitDay = {
    name: ['Legs', 'Piernas', 'Pernas'],
    mobility: ['hipMobility'],
    main: 'squat',
    secondary: ['hinge', 'lunge'],
    isolation: ['legCurl', 'calfRaise', 'trunkFlexion', 'legExtension'],
};
const LEGS_B: SplitDay = {
    ...LEGS_A,
    main: 'legPress',
    secondary: ['hipThrust', 'splitSquat'],
    isolation: ['legCurl', 'calfRaise', 'trunkStability', 'hipAbduction'],
};
const PUSH_A: SplitDay = {
    ...UPPER_A,
    name: ['Push', 'Empuje', 'Empurrar'],
    secondary: ['overheadPress', 'inclinePress'],
    isolation: ['lateralRaise', 'pushdown', 'overheadTriceps'],
};
const PUSH_B: SplitDay = {
    ...PUSH_A,
    main: 'overheadPress',
    secondary: ['inclinePress'],
    isolation: ['chestFly', 'lateralRaise', 'overheadTriceps', 'pushdown'],
};
const PULL_A: SplitDay = {
    name: ['Pull', 'Tracción', 'Puxar'],
    mobility: ['shoulderMobility'],
    main: 'pulldown',
    secondary: ['supportedRow'],
    isolation: ['rearDelt', 'curl', 'shrug', 'hammerCurl', 'trunkStability'],
};
const PULL_B: SplitDay = { ...PULL_A, main: 'pullUp', secondary: ['row'] };

const PUSH_PULL_LEGS_SPLITS = [
    [FULL_BODY],
    [UPPER_A, LEGS_A],
    [PUSH_A, PULL_A, LEGS_A],
    [UPPER_A, LEGS_A, UPPER_B, LEGS_B],
    [PUSH_A, PULL_A, LEGS_A, UPPER_B, LEGS_B],
    [PUSH_A, PULL_A, LEGS_A, PUSH_B, PULL_B, LEGS_B],
];

/** Beginners need each lift twice a week, and floor exercises alone cannot fill a pull day. */
const UPPER_LOWER_SPLITS = [
    [FULL_BODY],
    [UPPER_A, LEGS_A],
    [UPPER_A, LEGS_B, FULL_BODY],
    [UPPER_A, LEGS_A, UPPER_B, LEGS_B],
    [UPPER_A, LEGS_A, UPPER_B, LEGS_B, UPPER_A],
    [UPPER_A, LEGS_A, UPPER_B, LEGS_B, UPPER_A, LEGS_A],
];

const createSession = (day: SplitDay, questionnaire: Questionnaire): SessionTemplate => {
    const { level, goal } = questionnaire;
    const isBeginner = level === 'beginner';
    const isForStrength = goal === 'gainStrength';
    const mainScheme = {
        setCount: isBeginner ? 3 : 4,
        warmupSetCount: 2,
        reps: isForStrength ? 5 : 8,
        restS: isForStrength ? 180 : 120,
    };
    const secondaryScheme = {
        setCount: level === 'advanced' ? 4 : 3,
        reps: isForStrength ? 8 : 10,
        restS: 105,
    };
    const isolationScheme = { setCount: isBeginner ? 2 : 3, reps: 12, restS: 60 };
    return {
        name: day.name,
        warmup: createWarmup(...day.mobility),
        parts: [
            createLift(day.main, mainScheme),
            ...day.secondary.map((movement) => createLift(movement, secondaryScheme)),
            ...markOptional(
                ...day.isolation.map((movement) => createLift(movement, isolationScheme)),
            ),
            ...createCardioFinisher(questionnaire),
        ],
    };
};

/** A split with several sets per exercise, compound lifts before isolation. */
export const listBodybuildingSplits: ListSplits = (questionnaire) => {
    const usesPushPullLegs = questionnaire.level !== 'beginner' && hasPullEquipment(questionnaire);
    return (usesPushPullLegs ? PUSH_PULL_LEGS_SPLITS : UPPER_LOWER_SPLITS).map((days) =>
        days.map((day) => createSession(day, questionnaire)),
    );
};
