import type { PackName, Packs } from '@src/ports/packs';
import { packAsset } from './assets';

const fetched = new Map<PackName, Blob>();

const load = async (name: PackName) => {
    const blob = fetched.get(name) ?? (await (await fetch(packAsset(name).uri)).blob());
    fetched.set(name, blob);
    return blob;
};

export const packs: Packs = {
    read: async (name) => JSON.parse(await (await load(name)).text()) as unknown,
    prefetch: async (name) => {
        await load(name);
    },
};
