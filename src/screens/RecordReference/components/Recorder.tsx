import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { Chip } from '@src/components/ui/Chip/Chip';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Tag } from '@src/components/ui/Tag/Tag';
import { Text } from '@src/components/ui/Text/Text';
import { MAX_RECORDING_S, type Recording } from '@src/core/clips/ownVideo';
import { useClockValue } from '@src/data/device';
import { useFormat } from '@src/i18n/format';
import { useRecording } from '../hooks/useRecording';
import { useStyles } from '../RecordReferenceScreen.styles';
import { ShutterButton, type ShutterButtonProps } from './ShutterButton';
import { SilentCamera } from './SilentCamera';
import type { SilentCameraProps } from './silentCameraProps';

const NEXT_DELAY_S = { 0: 3, 3: 10, 10: 0 } as const;
/** Android fails a recording that is stopped before its first key frame. */
const MIN_RECORDING_S = 1;
const POLL_INTERVAL_MS = 100;

export interface RecorderOptions {
    facing: SilentCameraProps['facing'];
    /** The self-timer. */
    delayS: keyof typeof NEXT_DELAY_S;
}

interface RecorderProps {
    options: RecorderOptions;
    onChangeOptions: (options: RecorderOptions) => void;
    onRecorded: (recording: Recording) => Promise<void>;
}

export const Recorder = ({
    options: { facing, delayS },
    onChangeOptions,
    onRecorded,
}: RecorderProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
    const { cameraRef, state, startRecording, cancelCountdown, stopRecording } =
        useRecording(onRecorded);
    const elapsedTenths = useClockValue(
        (now) => (state.status === 'recording' ? Math.floor((now - state.startedAt) / 100) : 0),
        POLL_INTERVAL_MS,
    );
    const elapsedS = Math.min(elapsedTenths / 10, MAX_RECORDING_S);
    const isIdle = state.status === 'idle' || state.status === 'failed';

    const getShutterProps = (): ShutterButtonProps => {
        if (state.status === 'countdown')
            return {
                variant: 'stop',
                label: t('videos.recorder.cancelCountdown'),
                onPress: cancelCountdown,
            };
        if (state.status === 'recording')
            return {
                variant: 'stop',
                label: t('videos.recorder.stop'),
                isDisabled: elapsedS < MIN_RECORDING_S,
                onPress: stopRecording,
            };
        return {
            variant: 'start',
            label: t('videos.recorder.start'),
            isDisabled: cameraStatus !== 'ready',
            onPress: () => startRecording(delayS),
        };
    };

    if (cameraStatus === 'failed') {
        return (
            <EmptyState
                icon="videocam-off-outline"
                title={t('videos.camera.unavailableTitle')}
                message={t('videos.camera.unavailableMessage')}
            >
                <Button label={t('common.retry')} onPress={() => setCameraStatus('starting')} />
            </EmptyState>
        );
    }
    return (
        <>
            <View style={styles.viewfinder}>
                <SilentCamera
                    ref={cameraRef}
                    facing={facing}
                    onReady={() => setCameraStatus('ready')}
                    onError={() => setCameraStatus('failed')}
                />
                {state.status === 'countdown' && (
                    <View style={[styles.overlay, styles.countdownOverlay]}>
                        <Text
                            variant="display"
                            color="onMedia"
                            maxScale={1}
                            aria-live="assertive"
                            style={styles.countdownDigits}
                        >
                            {state.remainingS > 0 && state.remainingS}
                        </Text>
                    </View>
                )}
                {state.status === 'recording' && (
                    <View style={styles.overlay}>
                        <Tag
                            icon="ellipse"
                            label={`${format.clock(elapsedS)} / ${format.clock(MAX_RECORDING_S)}`}
                            color="onMedia"
                            fill="recording"
                        />
                    </View>
                )}
            </View>
            <Meter
                share={elapsedS / MAX_RECORDING_S}
                label={t('videos.recorder.progress')}
                color="recording"
            />
            {state.status === 'failed' && (
                <Notice tone="error" message={t('videos.recorder.failed')} />
            )}
            <Text variant="small" color="muted" align="center">
                {t('videos.own.recordHint', { seconds: MAX_RECORDING_S })}
            </Text>
            <Row>
                <Stack grows align="flex-start">
                    {isIdle && (
                        <Chip
                            icon="timer-outline"
                            repeats
                            label={format.duration(delayS)}
                            spokenLabel={t('videos.recorder.selfTimer', {
                                delay: format.duration(delayS),
                            })}
                            onPress={() =>
                                onChangeOptions({ facing, delayS: NEXT_DELAY_S[delayS] })
                            }
                        />
                    )}
                </Stack>
                <ShutterButton {...getShutterProps()} />
                <Stack grows align="flex-end">
                    {isIdle && (
                        <IconButton
                            icon="camera-reverse-outline"
                            fill="border"
                            label={t('videos.recorder.switchCamera')}
                            onPress={() =>
                                onChangeOptions({
                                    delayS,
                                    facing: facing === 'front' ? 'back' : 'front',
                                })
                            }
                        />
                    )}
                </Stack>
            </Row>
        </>
    );
};
