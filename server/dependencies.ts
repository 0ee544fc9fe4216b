import type { AdVerifier } from './ai/adVerifier';
import type { Model } from './ai/model/model';
import type { AiTimeouts } from './ai/runModelJob';
import type { PurchaseVerifier } from './billing/verifier';
import type { ClipOptions } from './clips/routes';
import type { Postgres } from './database/connect';
import type { Mailer } from './mail/mailer';

/** Everything that the server takes from outside. An entry point hands it in. */
export interface ServerDependencies {
    db: Postgres;
    mailer: Mailer;
    /** With none, every receipt is refused. */
    purchaseVerifier: PurchaseVerifier | null;
    /** `null` disables the AI routes. */
    model: Model | null;
    aiTimeouts: AiTimeouts;
    /** `null` disables rewarded ads. */
    adVerifier: AdVerifier | null;
    now: () => number;
    authSecret: string;
    /** The addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
    trustedProxies: string[];
    clips: ClipOptions;
    logLevel: 'info' | 'warn' | 'error' | 'silent';
}
