import type { z } from 'zod';

export interface ModelRequest {
    task: 'photo' | 'recipe' | 'exercises' | 'dishes';
    /** The system prompt. It never contains user text. */
    instructions: string;
    /** Sent as JSON in the user message. */
    input: object;
    jpegBase64?: string;
    outputSchema: z.ZodType;
    maxOutputTokens: number;
}

export interface Model {
    /** `true` for a stand-in, whose answers the app marks as samples. */
    isSample: boolean;
    /** Resolves to the unvalidated text of the answer. Rejects with a `ModelError`. */
    generateText: (request: ModelRequest, signal: AbortSignal) => Promise<string>;
}

/** A model, and the signal that cancels all calls of one job. */
export interface ModelContext {
    model: Model;
    signal: AbortSignal;
}

type ModelErrorCode = 'unreachable' | `http${number}` | 'refused' | 'truncated' | 'invalidOutput';

/** The server logs only `code`, because `message` can quote user data. */
export class ModelError extends Error {
    readonly code: ModelErrorCode;

    constructor(code: ModelErrorCode, message: string) {
        super(message);
        this.code = code;
    }
}
