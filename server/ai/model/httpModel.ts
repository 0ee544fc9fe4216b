import { once } from 'node:events';
import OpenAI, { APIError } from 'openai';
import pLimit from 'p-limit';
import { z } from 'zod';
import { ModelError, type Model, type ModelRequest } from './model';
import type { ModelSettings } from './settings';

const choiceSchema = z.object({
    finish_reason: z.string().nullish(),
    message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

const buildRequestBody = (
    settings: ModelSettings,
    modelName: string,
    { task, instructions, input, jpegBase64, outputSchema, maxOutputTokens }: ModelRequest,
): OpenAI.ChatCompletionCreateParamsNonStreaming => {
    const { $schema, ...schema } = z.toJSONSchema(outputSchema);
    const text = JSON.stringify(input);
    return {
        model: modelName,
        messages: [
            // Some hosts enforce the schema without showing it to the model, so the prompt repeats it.
            {
                role: 'system',
                content: `${instructions}\nAnswer with only compact JSON that matches this schema: ${JSON.stringify(schema)}`,
            },
            {
                role: 'user',
                content: jpegBase64
                    ? [
                          { type: 'text', text },
                          {
                              type: 'image_url',
                              image_url: { url: `data:image/jpeg;base64,${jpegBase64}` },
                          },
                      ]
                    : text,
            },
        ],
        response_format:
            settings.AI_RESPONSE_FORMAT === 'json_schema'
                ? { type: 'json_schema', json_schema: { name: task, strict: true, schema } }
                : { type: 'json_object' },
        [settings.AI_TOKEN_LIMIT_FIELD]: maxOutputTokens,
        ...settings.AI_EXTRA_BODY,
    };
};

/** Hosts report truncation and refusal with HTTP 200. */
const extractText = (completion: unknown): string => {
    const choice = completionSchema.safeParse(completion).data?.choices[0];
    if (!choice) throw new ModelError('invalidOutput', 'The response is not a chat completion.');
    const { finish_reason: finishReason, message } = choice;
    if (message.refusal || finishReason === 'content_filter')
        throw new ModelError('refused', 'The model refused the request.');
    if (finishReason !== 'stop')
        throw new ModelError(
            'truncated',
            `finish_reason is "${String(finishReason)}", expected "stop".`,
        );
    return message.content ?? '';
};

const toModelError = (error: unknown) => {
    const status: unknown = error instanceof APIError ? error.status : undefined;
    return new ModelError(
        typeof status === 'number' ? `http${status}` : 'unreachable',
        String(error),
    );
};

/** A client for the OpenAI-compatible chat API at `AI_BASE_URL`, or `null` when that is not set. */
export const createHttpModel = (settings: ModelSettings): Model | null => {
    const { AI_BASE_URL: baseURL, AI_API_KEY: apiKey, AI_TEXT_MODEL: textModel } = settings;
    if (!baseURL) return null;
    if (!textModel)
        throw new Error('AI_TEXT_MODEL is missing. It must be the name of a model at AI_BASE_URL.');
    const visionModel = settings.AI_VISION_MODEL ?? textModel;

    const client = new OpenAI({
        baseURL,
        // The library requires a key even for a host that takes none. A null header is not sent.
        apiKey: apiKey ?? 'unused',
        defaultHeaders: apiKey ? {} : { Authorization: null },
        organization: null,
        project: null,
        maxRetries: 1,
        // Debug logging would print request bodies, which contain photos.
        logLevel: 'off',
    });
    const limitConcurrency = pLimit(settings.AI_CONCURRENCY);

    return {
        isSample: false,
        generateText: (request, signal) =>
            limitConcurrency(async () => {
                signal.throwIfAborted();
                const body = buildRequestBody(
                    settings,
                    request.jpegBase64 ? visionModel : textModel,
                    request,
                );
                // The library ignores `signal` during a Retry-After delay, which would hold this slot.
                const cancellation = once(signal, 'abort').then(() => signal.throwIfAborted());
                const completion = await Promise.race([
                    client.chat.completions.create(body, { signal }),
                    cancellation,
                ]).catch((error: unknown) => {
                    throw toModelError(error);
                });
                return extractText(completion);
            }),
    };
};
