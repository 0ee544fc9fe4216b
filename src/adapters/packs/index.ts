import { File } from 'expo-file-system';
import type { Packs } from '@src/ports/packs';
import { packAsset } from './assets';

// In a release, "downloading" only copies the file out of the app's own package.
export const packs: Packs = {
    read: async (name) => {
        const { localUri, uri } = await packAsset(name).downloadAsync();
        return JSON.parse(await new File(localUri ?? uri).text()) as unknown;
    },
    prefetch: async (name) => {
        await packAsset(name).downloadAsync();
    },
};
