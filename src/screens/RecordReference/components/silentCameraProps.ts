import type { Ref } from 'react';
import type { Recording } from '@src/core/clips/ownVideo';

export interface SilentCameraHandle {
    /** Resolves after `stopRecording`, or by itself after `maxDurationS`. */
    recordVideo: (maxDurationS: number) => Promise<Pick<Recording, 'uri' | 'format'>>;
    stopRecording: () => void;
}

export interface SilentCameraProps {
    ref: Ref<SilentCameraHandle>;
    facing: 'front' | 'back';
    onReady: () => void;
    onError: () => void;
}
