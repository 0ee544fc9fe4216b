import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createWipeService } from '../account/wipe';
import type { ServiceContext } from '../context';

type Hydratable<State> = State & { isHydrated: boolean };

/** A store that is saved under `name` and reset by a wipe. Each field of `schema` needs a `catch` default. */
export const createPersistedStore = <State extends object>(
    { storage, resolve }: ServiceContext,
    name: string,
    schema: z.ZodType<State>,
) => {
    const store = createStore<Hydratable<State>>()(
        persist((): Hydratable<State> => ({ ...schema.parse({}), isHydrated: false }), {
            name,
            storage: createJSONStorage(() => storage),
            merge: (saved, current) => ({ ...current, ...schema.parse(saved ?? {}) }),
            skipHydration: true,
        }),
    );
    // `rehydrate` also resolves when the saved state is unreadable.
    const hydration = Promise.resolve(store.persist.rehydrate()).then(() => {
        store.setState((state) => ({ ...state, isHydrated: true }));
    });
    resolve(createWipeService).onWipe(
        () => void store.setState((state) => ({ ...state, ...schema.parse({}) })),
    );
    return { store, hydration };
};
