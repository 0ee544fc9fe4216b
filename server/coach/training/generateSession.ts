import { mapValues, pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { CoachSession } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import { inLanguage, type Language } from '@src/core/language';
import { ModelError, type ModelContext } from '../../ai/model/model';
import { createTextSchema, LANGUAGE_NAMES, queryModel } from '../../ai/model/queryModel';
import { buildSession } from './buildSession';
import { listCandidateTiers } from './candidates';
import type { ScheduledSession } from './scheduleWeek';
import type { SessionTemplate } from './template';

/** Exercise ids by movement. */
type Shortlists = Record<string, string[]>;

export interface ExercisesInput extends Pick<
    Questionnaire,
    'language' | 'style' | 'goal' | 'level' | 'injuries'
> {
    session: string;
    shortlists: Shortlists;
}

const tipSchema = createTextSchema(200);
/** Accepts ids outside the shortlists, so that a few wrong ones can be repaired. */
const lenientOutputSchema = z.object({
    exercises: z.record(z.string(), z.string()),
    tip: tipSchema,
});

const buildInstructions = (language: Language) =>
    [
        'You are a strength and conditioning coach who plans one session.',
        'For each key of "shortlists", choose the exercise id that best suits the athlete. Earlier ids are the conventional choice.',
        'Do not choose an id twice. Avoid several exercises that tire the lower back.',
        `Then write "tip": one practical sentence in ${LANGUAGE_NAMES[language]} on how to approach this session. Give no sets, reps, loads or medical advice.`,
    ].join('\n');

const buildShortlists = (template: SessionTemplate, questionnaire: Questionnaire): Shortlists =>
    Object.fromEntries(
        buildSession(template, {}, questionnaire).slots.map((slot) => {
            const [preferredTier = []] = listCandidateTiers(slot, questionnaire);
            return [slot.movement, preferredTier.map(({ id }) => id)];
        }),
    );

/** Drops choices that are not shortlisted. Throws a `ModelError` if fewer than half remain. */
const parseChoices = (output: unknown, shortlists: Shortlists) => {
    const { exercises, tip } = lenientOutputSchema.parse(output);
    const choices = mapValues(shortlists, (ids, movement) =>
        ids.find((id) => id === exercises[movement]),
    );
    const invalidMovements = Object.keys(choices).filter((movement) => !choices[movement]);
    if (invalidMovements.length > Object.keys(choices).length / 2)
        throw new ModelError(
            'invalidOutput',
            `No shortlisted id was chosen for: ${invalidMovements.join(', ')}.`,
        );
    return { choices, tip };
};

export const generateSession = async (
    context: ModelContext,
    { weekday, name, template }: ScheduledSession,
    questionnaire: Questionnaire,
): Promise<CoachSession> => {
    const shortlists = buildShortlists(template, questionnaire);
    const input: ExercisesInput = {
        ...pick(questionnaire, ['language', 'style', 'goal', 'level', 'injuries']),
        session: inLanguage(template.name, 'en'),
        shortlists,
    };
    const outputSchema = z.object({
        exercises: z.object(mapValues(shortlists, (ids) => z.enum(ids))),
        tip: tipSchema,
    });
    const { choices, tip } = await queryModel(
        context,
        {
            task: 'exercises',
            instructions: buildInstructions(questionnaire.language),
            input,
            outputSchema,
            maxOutputTokens: 800,
        },
        (output) => parseChoices(output, shortlists),
    );
    const { items, blocks, alternatives } = buildSession(template, choices, questionnaire);
    return {
        id: randomUUID(),
        weekday,
        name,
        tip,
        hasWarmup: template.warmup !== null,
        items,
        blocks,
        alternatives,
    };
};
