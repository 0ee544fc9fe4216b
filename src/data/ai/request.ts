import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { aiApi } from '@src/core/ai/endpoints';
import type { ReplyOf, RequestOf } from '@src/core/backend/endpoint';
import type { BackendFailure } from '@src/core/backend/result';
import { createBackendService } from '@src/services/account/backend';
import { createAiAccessService } from '@src/services/ai/access';
import { useService } from '../context';
import { useNewId } from '../device';

type MeteredEndpoint = typeof aiApi.estimatePhoto | typeof aiApi.generateRecipe;

interface Attempt {
    input: object;
    requestId: string;
    controller: AbortController;
}

/** Failures that `useAiAccess` reports as blockers. */
const BLOCKER_STATUSES: BackendFailure['status'][] = ['quotaSpent', 'aiNotConfigured', 'signedOut'];

/** Sends a photo or recipe request. It is not a TanStack mutation, whose cache would retain the photo. */
export const useAiRequest = <E extends MeteredEndpoint>(endpoint: E) => {
    const { call } = useService(createBackendService);
    const { refreshStatus } = useService(createAiAccessService);
    const newId = useNewId();
    const [isPending, setIsPending] = useState(false);
    const [failure, setFailure] = useState<BackendFailure | null>(null);
    const unansweredAttempt = useRef<Attempt>(null);

    // The server does not charge for a request that is cancelled.
    useEffect(() => () => unansweredAttempt.current?.controller.abort(), []);

    /** Resolves to the reply, or to `null` on failure. */
    const sendRequest = async (
        input: Omit<RequestOf<E>, 'requestId'>,
    ): Promise<ReplyOf<E> | null> => {
        // A retry reuses the request id, so a reply that was lost in transit is not charged again.
        const previous = unansweredAttempt.current;
        const requestId = previous && isEqual(previous.input, input) ? previous.requestId : newId();
        const controller = new AbortController();
        unansweredAttempt.current = { input, requestId, controller };
        setIsPending(true);
        setFailure(null);

        const result = await call(endpoint, { ...input, requestId } as RequestOf<E>, {
            signal: controller.signal,
        });
        void refreshStatus();
        setIsPending(false);
        if (result.status === 'ok') {
            unansweredAttempt.current = null;
            return result.value;
        }
        if (!BLOCKER_STATUSES.includes(result.status)) setFailure(result);
        return null;
    };

    return { sendRequest, isPending, failure, clearFailure: () => setFailure(null) };
};
