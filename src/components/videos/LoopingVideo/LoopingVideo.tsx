import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { CLIP_TIMEOUT_MS } from '@src/core/clips/address';
import { useIsScreenActive } from '@src/hooks/useIsScreenActive';
import { configurePlayer } from '../configurePlayer';
import { useStyles } from './LoopingVideo.styles';

interface LoopingVideoProps {
    uri: string;
    isPaused?: boolean;
    playbackRate?: number;
    onLoad?: () => void;
    /** Also called when loading takes longer than `CLIP_TIMEOUT_MS`. */
    onError: () => void;
}

const Player = ({
    uri,
    isPaused = false,
    playbackRate = 1,
    onLoad,
    onError,
}: LoopingVideoProps) => {
    const styles = useStyles();
    const player = useVideoPlayer(uri, configurePlayer);
    const [status, setStatus] = useState<VideoPlayerStatus>('loading');
    const reportLoad = useEffectEvent(() => onLoad?.());
    const reportError = useEffectEvent(onError);

    useEffect(() => {
        const subscription = player.addListener('statusChange', (event) => setStatus(event.status));
        // A local file can be ready before this effect runs.
        setStatus(player.status);
        return () => subscription.remove();
    }, [player]);

    useEffect(() => {
        if (status === 'readyToPlay') return reportLoad();
        const timeout = setTimeout(() => reportError(), status === 'error' ? 0 : CLIP_TIMEOUT_MS);
        return () => clearTimeout(timeout);
    }, [status]);

    useEffect(() => {
        if (status !== 'readyToPlay') return;
        if (isPaused) {
            player.pause();
        } else {
            // On iOS, setting the rate also starts playback.
            player.playbackRate = playbackRate;
            player.play();
        }
    }, [player, status, isPaused, playbackRate]);

    return (
        <VideoView
            player={player}
            style={styles.video}
            contentFit="contain"
            nativeControls={false}
            playsInline
            allowsVideoFrameAnalysis={false}
            // Android's native full screen is a second activity, which would pause the timer's.
            fullscreenOptions={{ enable: false }}
            // Android's default SurfaceView ignores rounded corners and screen transitions.
            surfaceType="textureView"
        />
    );
};

/** A silent loop that fills its parent. It holds a decoder only while its screen is active. */
export const LoopingVideo = (props: LoopingVideoProps) =>
    useIsScreenActive() && <Player key={props.uri} {...props} />;
