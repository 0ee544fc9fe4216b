import type { Language } from '@src/core/language';
import type { Product } from '@src/core/nutrition/product';

export type ProductLookup =
    | { kind: 'found'; product: Product }
    | { kind: 'notFound' }
    /** A network error, a timeout or an invalid response. */
    | { kind: 'unavailable' };

export interface ProductSource {
    findProduct: (code: string, language: Language) => Promise<ProductLookup>;
}

export interface NutritionPorts {
    products: ProductSource;
    /** Must be called before the camera starts scanning. */
    prepareBarcodeDecoder: () => void;
}
