import type { Language } from '@src/core/language';
import type { Product } from '@src/core/nutrition/product';

export type ProductLookup =
    | { kind: 'found'; product: Product }
    | { kind: 'notFound' }
    /** No connection, or the service gave no usable answer. */
    | { kind: 'unavailable' };

export interface ProductSource {
    find: (code: string, language: Language) => Promise<ProductLookup>;
}
