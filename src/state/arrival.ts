import { createStore } from 'zustand/vanilla';
import type { ByteSource } from '@src/core/bytes';

interface Arrival {
    /** The file being imported: `null` if it could not be read, `undefined` while there is none. */
    source: ByteSource | null | undefined;
    /** Counts files, so that each starts the Import screen afresh. */
    serial: number;
    /** The Import screen should open as soon as onboarding is over. */
    isDue: boolean;
    arrive: (source?: ByteSource | null) => void;
    dismiss: () => void;
}

export const createArrivalStore = () =>
    createStore<Arrival>((set) => ({
        source: undefined,
        serial: 0,
        isDue: false,
        arrive: (source) => set(({ serial }) => ({ source, serial: serial + 1, isDue: true })),
        dismiss: () => set({ source: undefined }),
    }));
