import type { Language } from '@src/core/language';
import { productIdOf } from '@src/core/nutrition/barcode';
import { createFoodDraft, createProductDraft, type FoodDraft } from '@src/core/nutrition/foodDraft';
import { ownFoodOfProduct } from '@src/core/nutrition/product';
import type { OwnFood } from '@src/core/nutrition/records';
import { saveRecords } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import type { ServiceContext } from '../context';

type BarcodeLookup =
    | { kind: 'found'; food: OwnFood }
    /** `incomplete` means that the name or a macro is missing. `draft` prefills the manual form. */
    | { kind: 'incomplete' | 'notFound'; draft: FoodDraft }
    | { kind: 'unavailable' };

export const createBarcodeService = ({ database, change, products, device }: ServiceContext) => ({
    /**
     * Tries each of `codes` in order. A fetched product is saved as an own food, so later lookups
     * work offline and return the user's corrections.
     */
    lookUpBarcode: async (
        codes: [string, ...string[]],
        language: Language,
    ): Promise<BarcodeLookup> => {
        const [savedFood] = await database.read((db) =>
            recordStores.ownFood.read(db, codes.map(productIdOf)),
        );
        if (savedFood) return { kind: 'found', food: savedFood };

        if (!device.isOnline.get()) return { kind: 'unavailable' };

        for (const code of codes) {
            const reply = await products.findProduct(code, language);
            if (reply.kind === 'notFound') continue;
            if (reply.kind === 'unavailable') return reply;
            const food = ownFoodOfProduct(reply.product, code);
            if (!food)
                return { kind: 'incomplete', draft: createProductDraft(reply.product, code) };
            await change((tx) => saveRecords(tx, 'ownFood', [food]));
            return { kind: 'found', food };
        }
        return { kind: 'notFound', draft: createFoodDraft({ barcode: codes[0] }) };
    },
});
