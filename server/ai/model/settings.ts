import { attempt } from 'es-toolkit';
import { z } from 'zod';

const jsonObjectSchema = z
    .string()
    .transform((text): unknown => attempt<unknown, Error>(() => JSON.parse(text))[1])
    .pipe(z.record(z.string(), z.unknown()));

/** Each description completes the sentence "It must be…". */
export const modelSettingsSchema = z.object({
    AI_BASE_URL: z
        .url({ protocol: /^https?$/ })
        .optional()
        .describe('the address of an OpenAI-compatible API, like http://host:8080/v1'),
    AI_API_KEY: z.string().optional().describe('the key for AI_BASE_URL'),
    AI_TEXT_MODEL: z.string().optional().describe('the name of a model at AI_BASE_URL'),
    AI_VISION_MODEL: z.string().optional().describe('the name of a model that accepts images'),
    AI_TOKEN_LIMIT_FIELD: z
        .enum(['max_tokens', 'max_completion_tokens'])
        .default('max_tokens')
        .describe('max_tokens or max_completion_tokens'),
    AI_RESPONSE_FORMAT: z
        .enum(['json_schema', 'json_object'])
        .default('json_schema')
        .describe('json_schema or json_object'),
    AI_CONCURRENCY: z.coerce
        .number()
        .int()
        .min(1)
        .max(1000)
        .default(16)
        .describe('a whole number from 1 to 1000'),
    AI_EXTRA_BODY: jsonObjectSchema.default({}).describe('a JSON object'),
});

export type ModelSettings = z.infer<typeof modelSettingsSchema>;
