import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { SilentCameraProps } from './silentCameraProps';

/** A timer can fire late, and MediaRecorder has no duration limit of its own. */
const STOP_MARGIN_MS = 150;

/** expo-camera cannot record in a browser, so this uses MediaRecorder on a video-only stream. */
export const SilentCamera = ({ ref, facing, onReady, onError }: SilentCameraProps) => {
    const preview = useRef<HTMLVideoElement>(null);
    const activeRecorder = useRef<MediaRecorder>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
        const request = navigator.mediaDevices.getUserMedia({
            audio: false,
            video: { facingMode: facing === 'front' ? 'user' : 'environment' },
        });
        request.then(
            (stream) => {
                if (preview.current) preview.current.srcObject = stream;
            },
            () => reportError(),
        );
        return () =>
            void request.then(
                (stream) => stream.getTracks().forEach((track) => track.stop()),
                noop,
            );
    }, [facing]);

    useImperativeHandle(ref, () => ({
        recordVideo: async (maxDurationS) => {
            const recorder = new MediaRecorder(preview.current?.srcObject as MediaStream);
            activeRecorder.current = recorder;
            const timeout = setTimeout(() => recorder.stop(), maxDurationS * 1000 - STOP_MARGIN_MS);
            const { data } = await new Promise<BlobEvent>((resolve) => {
                recorder.ondataavailable = resolve;
                recorder.start();
            });
            clearTimeout(timeout);
            return {
                uri: URL.createObjectURL(data),
                format: data.type.startsWith('video/mp4') ? 'mp4' : 'webm',
            };
        },
        stopRecording: () => activeRecorder.current?.stop(),
    }));

    return (
        <video
            ref={preview}
            aria-hidden
            autoPlay
            muted
            playsInline
            onPlaying={onReady}
            style={{
                position: 'absolute',
                width: '100%',
                height: '100%',
                objectFit: 'cover',
                transform: facing === 'front' ? 'scaleX(-1)' : undefined,
            }}
        />
    );
};
