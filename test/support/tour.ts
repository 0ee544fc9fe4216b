import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Language } from '@src/core/language';
import { translatorFor } from '@src/i18n/translator';
import type { DrawerParams } from '@src/navigation/params';
import { openApp, openDrawerScreen } from './browser';

export interface Guide {
    page: Page;
    t: TFunction;
    language: Language;
    /** Opens the app at Today with sample data, unless told otherwise. */
    open: (launch?: Parameters<typeof openApp>[1]) => Promise<void>;
    go: (route: keyof DrawerParams) => Promise<void>;
    /** Marks a screen: it is captured by `npm run screenshots` and scanned by the access test. */
    stop: (name: string) => Promise<void>;
}

/** Walks through a feature's screens, in any language. Each walk starts in a new browser profile. */
export type Tours = Record<string, (guide: Guide) => Promise<void>>;

const folder = path.join(__dirname, '../tours');
const load = createRequire(__filename);

export const allTours = () =>
    readdirSync(folder).flatMap((file) =>
        Object.entries(load(path.join(folder, file)).tours as Tours),
    );

export const guideFor = (
    page: Page,
    language: Language,
    sampleDays: number,
    atStop: Guide['stop'],
): Guide => ({
    page,
    language,
    t: translatorFor(language).t,
    open: (launch) => openApp(page, { language, sampleDays, ...launch }),
    go: (route) => openDrawerScreen(page, route, language),
    stop: async (name) => {
        await expect(page.getByTestId('loading').filter({ visible: true })).toHaveCount(0);
        await atStop(name);
    },
});
