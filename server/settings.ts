import { existsSync } from 'node:fs';
import { z } from 'zod';
import { modelSettingsSchema } from './ai/model/settings';

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** Each description finishes the sentence "It must be…". */
export const settingsSchema = z.object({
    DATABASE_URL: z
        .url({ protocol: /^postgres(ql)?$/ })
        .describe('an address like postgres://user:password@host:5432/database'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
    HOST: z.union([z.ipv4(), z.ipv6()]).default('0.0.0.0').describe('an IP address to listen on'),
    AUTH_SECRET: z
        .string()
        .min(32)
        .describe('at least 32 random characters, the same for every copy'),
    SMTP_URL: z
        .url({ protocol: /^smtps?$/ })
        .describe('an address like smtps://user:password@host:465'),
    MAIL_FROM: z
        .string()
        .regex(/^([^<>@]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
        .describe('a sender like "Repique <hello@example.com>"'),
    TRUSTED_PROXIES: z
        .string()
        .transform((list) => list.split(/\s*,\s*/))
        .pipe(z.array(proxy))
        .default([])
        .describe('IP addresses or CIDR ranges, separated by commas'),
    CLIPS_DIR: z.string().default('.cache/clips').describe('a directory for rendered clips'),
    FOOTAGE_DIR: z
        .string()
        .refine(existsSync)
        .optional()
        .describe('an existing directory of filmed clips'),
    ...modelSettingsSchema.shape,
    LOG_LEVEL: z
        .enum(['info', 'warn', 'error', 'silent'])
        .default('info')
        .describe('info, warn, error or silent'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one line for each missing or bad setting. Values are never quoted: they hold passwords. */
export const readSettings = <Shape extends Record<string, z.ZodType>>(
    schema: z.ZodObject<Shape>,
    defaults: Record<string, string> = {},
) => {
    const set = Object.entries(process.env).filter(([, value]) => value);
    const given: Record<string, unknown> = { ...defaults, ...Object.fromEntries(set) };
    const result = schema.safeParse(given);
    if (result.success) return result.data;

    const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
    const lines = [...names].map(
        (name) =>
            `${name} is ${name in given ? 'not valid' : 'missing'}. It must be ${schema.shape[name]?.description ?? 'set'}.`,
    );
    throw new Error(lines.join('\n'));
};
