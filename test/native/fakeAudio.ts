/** A replacement for expo-audio. Tests emit the status events that the native player would. */
const createFakePlayer = () => {
    let statusListener = (status: object) => void status;
    const player = {
        playing: false,
        play: jest.fn(),
        pause: jest.fn(),
        seekTo: jest.fn(),
        setActiveForLockScreen: jest.fn(),
        addListener: (_eventName: string, listener) => (statusListener = listener),
        emitStatus: (status: { playing: boolean; isBuffering?: boolean }) => {
            player.playing = status.playing;
            statusListener(status);
        },
    };
    return player;
};

export const createAudioPlayer = jest.fn(createFakePlayer);
export const setAudioModeAsync = jest.fn(async () => undefined);
