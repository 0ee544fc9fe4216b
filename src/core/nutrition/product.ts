import { z } from 'zod';
import { NAME_MAX_LENGTH } from '../fields';
import { LANGUAGES, type Language } from '../language';
import { foldText } from '../text/foldText';
import { parseNumber } from '../text/parseNumber';
import { truncateText } from '../text/truncateText';
import { roundTo } from '../units';
import { productIdOf } from './barcode';
import { mapMacros } from './macros';
import { FOOD_LIMITS, NUTRI_GRADES, ownFoodSchema, type Macros, type OwnFood } from './records';

/** What Open Food Facts knows of a product. `null` is unknown, which is not zero. */
export interface Product
    extends Record<keyof Macros, number | null>, Pick<OwnFood, 'basis' | 'servingG' | 'grade'> {
    name: string | null;
    brand: string | null;
}

type ProductReply =
    { kind: 'found'; product: Product } | { kind: 'notFound' } | { kind: 'unreadable' };

export const PRODUCT_FIELDS = [
    'product_name',
    ...LANGUAGES.map((language) => `product_name_${language}`),
    'generic_name',
    'brands',
    'nutriscore_grade',
    'nutriments',
    'serving_quantity',
];

/** Pure fat has about 900 kcal, and labels round up. */
export const MOST_IN_100_G: Macros = { kcal: 950, proteinG: 100, carbsG: 100, fatG: 100 };

const KJ_PER_KCAL = 4.184;

// Volunteers fill these fields in, so one that is wrong counts as unknown and spoils no other.
const text = z.string().trim().min(1).nullable().catch(null);
const figure = z
    .preprocess(
        (value) => (typeof value === 'string' ? parseNumber(value, '.') : value),
        z.number().nonnegative().nullable(),
    )
    .catch(null);

const productSchema = z.object({
    product_name: text,
    product_name_en: text,
    product_name_es: text,
    product_name_pt: text,
    generic_name: text,
    brands: text,
    nutriscore_grade: z.string().toLowerCase().pipe(z.enum(NUTRI_GRADES)).nullable().catch(null),
    nutriments: z.record(z.string(), z.unknown()).catch({}),
    serving_quantity: figure,
});

const replySchema = z.union([
    z.object({ status: z.literal([0, '0']) }),
    z.object({
        status: z.literal([1, '1']),
        product: z.preprocess((product) => product ?? {}, productSchema),
    }),
]);

const figuresIn = (nutriments: Record<string, unknown>, suffix: string) => {
    const read = (name: string) => figure.parse(nutriments[`${name}_${suffix}`]);
    const kj = read('energy-kj') ?? read('energy');
    return {
        kcal: read('energy-kcal') ?? (kj === null ? null : kj / KJ_PER_KCAL),
        proteinG: read('proteins'),
        carbsG: read('carbohydrates') ?? read('carbohydrates-total'),
        fatG: read('fat'),
    };
};

/** Takes one column of the label whole, because as-sold and prepared figures must never mix. */
const nutritionOf = (nutriments: Record<string, unknown>, servingG: number | null) => {
    const per100g = (suffix: string, basis: OwnFood['basis'], grams: number | null) => {
        const figures = figuresIn(nutriments, suffix);
        const macros = mapMacros((key) => {
            const value = figures[key];
            if (value === null || grams === null) return null;
            const scaled = roundTo((value * 100) / grams, 2);
            return scaled <= MOST_IN_100_G[key] ? scaled : null;
        });
        return { ...macros, basis };
    };
    const asSold = per100g('100g', '100g', 100);
    const columns = [
        asSold,
        per100g('serving', '100g', servingG),
        per100g('prepared_100g', '100gPrepared', 100),
        per100g('prepared_serving', '100gPrepared', servingG),
    ];
    if (servingG === null) columns.push({ ...figuresIn(nutriments, 'serving'), basis: 'serving' });
    return columns.find(({ kcal }) => kcal !== null) ?? asSold;
};

/** Goes by the body alone: "not found" comes with HTTP 404, or with 200 for a malformed code. */
export const readProductReply = (body: unknown, language: Language): ProductReply => {
    const { data: reply } = replySchema.safeParse(body);
    if (!reply) return { kind: 'unreadable' };
    if (!('product' in reply)) return { kind: 'notFound' };

    const { product } = reply;
    const names = [
        product[`product_name_${language}`],
        product.product_name,
        ...LANGUAGES.map((other) => product[`product_name_${other}`]),
        product.generic_name,
    ];
    const quantity = product.serving_quantity ?? 0;
    const { min, max } = FOOD_LIMITS.grams;
    const servingG = quantity >= min && quantity <= max ? quantity : null;
    return {
        kind: 'found',
        product: {
            name: names.find((name) => name !== null) ?? null,
            brand: text.parse(product.brands?.split(',')[0]),
            grade: product.nutriscore_grade,
            servingG,
            ...nutritionOf(product.nutriments, servingG),
        },
    };
};

const lettersOf = (name: string) => foldText(name).replace(/[\s-]/g, '');

/** With its brand, which tells one plain yoghurt from the next. */
export const productTitle = ({ name, brand }: Product): string => {
    const needsBrand = name && brand && !lettersOf(name).includes(lettersOf(brand));
    return truncateText(needsBrand ? `${name} (${brand})` : (name ?? brand ?? ''), NAME_MAX_LENGTH);
};

/** The food to keep, or `null` where the user has to supply a name or a figure first. */
export const ownFoodOfProduct = (product: Product, code: string): OwnFood | null =>
    ownFoodSchema.safeParse({
        ...product,
        id: productIdOf(code),
        name: productTitle(product),
        barcode: code,
    }).data ?? null;
