import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Dependencies } from '@src/ports/dependencies';

/** The checked items of one meal plan's shopping list. Not synced. */
interface ShoppingChecklist {
    planId: string | null;
    checkedKeys: string[];
}

export const createShoppingChecklistStore = ({ storage }: Pick<Dependencies, 'storage'>) =>
    createStore<ShoppingChecklist>()(
        persist((): ShoppingChecklist => ({ planId: null, checkedKeys: [] }), {
            name: 'shoppingChecklist',
            storage: createJSONStorage(() => storage),
        }),
    );
