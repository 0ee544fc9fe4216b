import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '@src/core/settings';
import type { Dependencies } from '@src/ports/dependencies';

export const createSettingsStore = ({ storage }: Pick<Dependencies, 'storage'>) =>
    createStore<Settings>()(
        persist(() => settingsSchema.parse({}), {
            name: 'settings',
            version: 1,
            storage: createJSONStorage(() => storage),
            merge: (stored) => settingsSchema.parse(stored ?? {}),
            skipHydration: true,
        }),
    );
