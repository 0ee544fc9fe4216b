import { z } from 'zod';
import { EQUIPMENT, JOINTS, LEVELS, type Equipment } from '../exercises/taxonomy';
import { integerIn, numberIn } from '../fields';
import { ALLERGENS, DIETS } from '../foods/food';
import { languageSchema } from '../language';
import { FOOD_LIMITS } from '../nutrition/records';
import { WEIGHT_UNITS } from '../units';
import { STAPLE_KEYS } from './staples';

export const GOALS = ['buildMuscle', 'loseFat', 'gainStrength', 'improveFitness'] as const;
export type Goal = (typeof GOALS)[number];

export const BASE_STYLES = [
    'bodybuilding',
    'highIntensity',
    'powerlifting',
    'hyrox',
    'crossfit',
] as const;
export type BaseStyle = (typeof BASE_STYLES)[number];
export const STYLES = [...BASE_STYLES, 'hybrid'] as const;

export const POWER_LIFTS = ['squat', 'bench', 'deadlift'] as const;
export type PowerLift = (typeof POWER_LIFTS)[number];

export const SESSION_MINUTES = [30, 45, 60, 75, 90] as const;

export const COACH_LIMITS = {
    kcalTarget: { min: 1200, max: 4500 },
    oneRepMaxKg: { min: 20, max: 500 },
    hybridStyleCount: { min: 2, max: 3 },
};

export const EQUIPMENT_PRESETS = {
    none: [],
    home: ['dumbbell', 'bench', 'band'],
    gym: [
        'dumbbell',
        'bench',
        'band',
        'barbell',
        'rack',
        'kettlebell',
        'pullUpBar',
        'dipBars',
        'cable',
        'machine',
        'ezBar',
        'box',
        'medicineBall',
        'treadmill',
        'bike',
        'rower',
        'cardioMachine',
    ],
} satisfies Record<string, Equipment[]>;

/** The equipment that the coach's exercises use. */
export const COACH_EQUIPMENT: Equipment[] = [
    ...EQUIPMENT_PRESETS.gym,
    'suspension',
    'jumpRope',
    'skiErg',
    'sled',
    'sandbag',
];

const createSetSchema = <Item extends z.ZodType>(item: Item) =>
    z.array(item).refine((items) => new Set(items).size === items.length, 'Items must be unique.');

/** The answers as edited on the phone, where they can still be incomplete. */
export const answersSchema = z.object({
    goal: z.enum(GOALS),
    level: z.enum(LEVELS),
    weekdays: createSetSchema(integerIn({ min: 0, max: 6 })),
    sessionMinutes: z.literal(SESSION_MINUTES),
    equipment: createSetSchema(z.enum(EQUIPMENT)),
    injuries: createSetSchema(z.enum(JOINTS)),
    diet: z.enum(DIETS),
    allergens: createSetSchema(z.enum(ALLERGENS)),
    excludedFoods: createSetSchema(z.enum(STAPLE_KEYS)),
    style: z.enum(STYLES),
    hybridStyles: createSetSchema(z.enum(BASE_STYLES)),
    oneRepMaxesKg: z.record(z.enum(POWER_LIFTS), numberIn(COACH_LIMITS.oneRepMaxKg).nullable()),
});
export type Answers = z.infer<typeof answersSchema>;

export const listStyles = ({ style, hybridStyles }: Answers): BaseStyle[] =>
    style === 'hybrid' ? BASE_STYLES.filter((name) => hybridStyles.includes(name)) : [style];

export const hasValidStyleMix = ({ style, hybridStyles }: Answers): boolean => {
    const { min, max } = COACH_LIMITS.hybridStyleCount;
    return style !== 'hybrid' || (hybridStyles.length >= min && hybridStyles.length <= max);
};

export const questionnaireSchema = answersSchema
    .extend({
        weekdays: answersSchema.shape.weekdays.min(1),
        language: languageSchema,
        units: z.enum(WEIGHT_UNITS),
        kcalTarget: integerIn(COACH_LIMITS.kcalTarget),
        proteinG: integerIn(FOOD_LIMITS.macroG),
    })
    .refine(hasValidStyleMix, { path: ['hybridStyles'], error: 'A hybrid needs 2 or 3 styles.' });
export type Questionnaire = z.infer<typeof questionnaireSchema>;

export const DEFAULT_ANSWERS: Answers = {
    goal: 'buildMuscle',
    level: 'beginner',
    weekdays: [1, 3, 5],
    sessionMinutes: 60,
    equipment: EQUIPMENT_PRESETS.gym,
    injuries: [],
    diet: 'meat',
    allergens: [],
    excludedFoods: [],
    style: 'bodybuilding',
    hybridStyles: ['bodybuilding', 'hyrox'],
    oneRepMaxesKg: { squat: null, bench: null, deadlift: null },
};
