import type { RunSql } from '@src/core/sql';
import type { AccountPorts } from './account';
import type { AiPorts } from './ai';
import type { Cipher } from './cipher';
import type { Device, KeyValueStorage } from './device';
import type { Files } from './files';
import type { Notifier } from './notifier';
import type { NutritionPorts } from './nutrition';
import type { Packs } from './packs';
import type { PosterCache } from './posterCache';
import type { Signals } from './signals';

export interface AppConfig {
    /** `null` in a build that was given no server. */
    serverUrl: string | null;
    /** Open Food Facts asks every app for a way to reach its maker. */
    contactEmail?: string;
}

/** Everything outside the app's own code. An entry point hands it to the root. */
export interface Dependencies extends AppConfig, AccountPorts, AiPorts, NutritionPorts {
    now: () => number;
    newId: () => string;
    openSql: () => Promise<RunSql>;
    storage: KeyValueStorage;
    files: Files;
    cipher: Cipher;
    packs: Packs;
    posterCache: PosterCache;
    device: Device;
    notifier: Notifier;
    signals: Signals;
}
