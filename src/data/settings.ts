import { useStore } from 'zustand';
import type { Settings } from '@src/core/settings';
import { createSettingsStore } from '@src/state/settings';
import { useService } from './context';

export const useSettings = (): [Settings, (changes: Partial<Settings>) => void] => {
    const store = useService(createSettingsStore);
    return [useStore(store), (changes) => void store.setState(changes)];
};
