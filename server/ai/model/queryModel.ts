import { z } from 'zod';
import type { Language } from '@src/core/language';
import { ModelError, type ModelContext, type ModelRequest } from './model';

export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    es: 'neutral Spanish',
    pt: 'Brazilian Portuguese',
};

/** One line of model-written text, without control characters or unpaired surrogates. */
export const createTextSchema = (maxLength: number) =>
    z
        .string()
        .overwrite((text) => text.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim())
        .min(1)
        .max(maxLength);

/** Hosts without schema support often wrap the object in a code fence or a sentence. */
const parseJsonObject = (text: string): unknown =>
    JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));

const MAX_REPORTED_ISSUES = 5;

const describeInvalidOutput = (error: unknown): string => {
    if (error instanceof ModelError) return error.message;
    if (error instanceof SyntaxError) return 'The answer is not valid JSON.';
    if (error instanceof z.ZodError)
        return z.prettifyError({ issues: error.issues.slice(0, MAX_REPORTED_ISSUES) });
    throw error;
};

/**
 * Sends `request` and returns the answer as parsed by `parseOutput`. If `parseOutput` throws a
 * `ZodError` or a `ModelError`, the model is told why and asked once more.
 */
export const queryModel = async <Result>(
    { model, signal }: ModelContext,
    request: ModelRequest,
    parseOutput: (output: unknown) => Result,
): Promise<Result> => {
    const runAttempt = async (
        instructions: string,
    ): Promise<{ result: Result } | { problem: string }> => {
        const text = await model.generateText({ ...request, instructions }, signal);
        try {
            return { result: parseOutput(parseJsonObject(text)) };
        } catch (error) {
            return { problem: describeInvalidOutput(error) };
        }
    };

    const first = await runAttempt(request.instructions);
    if ('result' in first) return first.result;
    const second = await runAttempt(
        `${request.instructions}\nYour previous answer was rejected: ${first.problem}`,
    );
    if ('result' in second) return second.result;
    throw new ModelError('invalidOutput', second.problem);
};
