import { CameraView, type CameraMode } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { SilentCameraProps } from './silentCameraProps';

const BITS_PER_SECOND = 2_000_000;

/** A camera preview that records H.264 with no audio track. */
export const SilentCamera = ({ ref, facing, onReady, onError }: SilentCameraProps) => {
    const camera = useRef<CameraView>(null);
    // iOS applies props one by one, and attaches the microphone if video mode precedes `mute`.
    const [mode, setMode] = useState<CameraMode>(Platform.OS === 'ios' ? 'picture' : 'video');
    useKeepAwake();

    useImperativeHandle(ref, () => ({
        recordVideo: async (maxDurationS) => {
            // iOS ignores `videoBitrate` unless a codec is given.
            const result = await camera.current?.recordAsync({
                maxDuration: maxDurationS,
                codec: 'avc1',
            });
            if (!result) throw new Error('recordAsync returned no file.');
            return { uri: result.uri, format: Platform.OS === 'ios' ? 'mov' : 'mp4' };
        },
        stopRecording: () => camera.current?.stopRecording(),
    }));

    return (
        <CameraView
            ref={camera}
            mute
            mode={mode}
            facing={facing}
            videoQuality="720p"
            videoBitrate={BITS_PER_SECOND}
            onCameraReady={() => {
                setMode('video');
                onReady();
            }}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
};
