import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_RECORDING_S, type Recording } from '@src/core/clips/ownVideo';
import { useServiceContext } from '@src/data/context';
import { useIsScreenActive } from '@src/hooks/useIsScreenActive';
import type { SilentCameraHandle } from '../components/silentCameraProps';

type RecordingState =
    | { status: 'idle' | 'failed' }
    | { status: 'countdown'; remainingS: number }
    | { status: 'recording'; startedAt: number };

/** Runs the self-timer and one recording at a time. A rejection of `onRecorded` counts as a failure. */
export const useRecording = (onRecorded: (recording: Recording) => Promise<void>) => {
    const { now } = useServiceContext();
    const isScreenActive = useIsScreenActive();
    const cameraRef = useRef<SilentCameraHandle>(null);
    const [state, setState] = useState<RecordingState>({ status: 'idle' });

    const recordVideo = useEffectEvent(async (camera: SilentCameraHandle) => {
        const startedAt = now();
        setState({ status: 'recording', startedAt });
        try {
            const file = await camera.recordVideo(MAX_RECORDING_S);
            // The camera also finishes its file when the user closes the screen.
            if (cameraRef.current)
                await onRecorded({ ...file, durationS: (now() - startedAt) / 1000 });
        } catch {
            setState({ status: 'failed' });
        }
    });

    useEffect(() => {
        if (state.status !== 'countdown') return;
        if (!isScreenActive || !cameraRef.current) return setState({ status: 'idle' });
        if (state.remainingS === 0) return void recordVideo(cameraRef.current);
        const timeout = setTimeout(
            () => setState({ ...state, remainingS: state.remainingS - 1 }),
            1000,
        );
        return () => clearTimeout(timeout);
    }, [state, isScreenActive]);

    return {
        cameraRef,
        state,
        startRecording: (delayS: number) => setState({ status: 'countdown', remainingS: delayS }),
        cancelCountdown: () => setState({ status: 'idle' }),
        stopRecording: () => cameraRef.current?.stopRecording(),
    };
};
