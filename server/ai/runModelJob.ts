import { setMaxListeners } from 'node:events';
import { Refused } from '../http/refused';
import { ModelError, type Model, type ModelContext } from './model/model';

export interface AiTimeouts {
    /** For a photo or a recipe, from the request's arrival. The app waits 30 s. */
    requestMs: number;
    coachPlanMs: number;
}

export const AI_TIMEOUTS: AiTimeouts = { requestMs: 25_000, coachPlanMs: 600_000 };

/**
 * Runs `job` for at most `timeoutMs`, then cancels its remaining model calls. A model failure
 * becomes a refusal of our own, so the model host's status never reaches the app.
 */
export const runModelJob = async <Result>(
    model: Model,
    timeoutMs: number,
    job: (context: ModelContext) => Promise<Result>,
    controller = new AbortController(),
): Promise<Result> => {
    const { signal } = controller;
    signal.throwIfAborted();
    // Every model call of a coach plan listens to this signal.
    setMaxListeners(0, signal);
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const cancellation = new Promise<never>((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Refused({ code: 'aiTimeout' }))),
    );
    try {
        return await Promise.race([cancellation, job({ model, signal })]);
    } catch (error) {
        throw error instanceof ModelError ? new Refused({ code: 'aiFailed' }, error) : error;
    } finally {
        clearTimeout(timer);
        controller.abort();
    }
};
