import { z } from 'zod';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['bronze', 'coral', 'lime', 'lagoon', 'lilac'] as const;
export type Accent = (typeof ACCENTS)[number];

/** Preferences of one phone. A value that is missing or unreadable takes its default. */
export const settingsSchema = z.object({
    themeMode: z.enum(THEME_MODES).catch('system'),
    accent: z.enum(ACCENTS).catch('bronze'),
    hasBeeps: z.boolean().catch(true),
    hasVoice: z.boolean().catch(true),
    hasVibration: z.boolean().catch(true),
    runsInBackground: z.boolean().catch(true),
    /** 0 turns the pause off. */
    getReadyS: z.number().int().min(0).max(60).catch(0),
    sideSwitchS: z.number().int().min(0).max(60).catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;
