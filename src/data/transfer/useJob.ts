import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { JobState, Watcher } from '@src/core/transfer/progress';
import type { Refusal } from '@src/core/transfer/refusal';
import { roundTo } from '@src/core/units';

type Done<Result> = Exclude<Result, Refusal>;

const isDone = <Result extends { status: string }>(result: Result): result is Done<Result> =>
    result.status !== 'refused';

/** A long job with progress. Leaving the screen cancels it. */
export const useJob = <Input, Result extends { status: string }>(
    run: (input: Input, watcher: Watcher) => Promise<Result | Refusal>,
    onDone?: (result: Done<Result>) => void,
) => {
    const [share, setShare] = useState(0);
    const controller = useRef<AbortController>(null);
    useEffect(() => () => controller.current?.abort(), []);

    const { mutate, data, isPending, isError } = useMutation({
        mutationFn: (input: Input) => {
            controller.current?.abort();
            controller.current = new AbortController();
            setShare(0);
            const { signal } = controller.current;
            return run(input, { signal, onProgress: (done) => setShare(roundTo(done, 2)) });
        },
        onSuccess: (result) => {
            if (isDone(result)) onDone?.(result);
        },
        // Inputs hold passwords and whole files.
        gcTime: 0,
        meta: { showsOwnError: true },
    });

    const refusal = data && !isDone(data) ? (data as Refusal) : null;
    const state: JobState = {
        isRunning: isPending,
        share,
        cancel: () => controller.current?.abort(),
        problem: isError ? 'failed' : refusal,
    };
    return { ...state, start: mutate, result: data && isDone(data) ? data : null };
};
