import { sumBy } from 'es-toolkit';
import { productIdOf } from './barcode';
import { kcalOfNutrients, mapMacros, NUTRIENTS } from './macros';
import { MOST_IN_100_G, productTitle, type Product } from './product';
import type { Macros, OwnFood } from './records';

/** The form state of an own food. A blank macro field is `null`. */
export interface FoodDraft
    extends Omit<OwnFood, 'id' | keyof Macros>, Record<keyof Macros, number | null> {
    id?: string;
}

/** Labels round each macro, so their sum can slightly exceed 100 g. */
const MAX_NUTRIENT_GRAMS_PER_100_G = 103;
const KCAL_TOLERANCE = { relative: 0.25, absolute: 30 };

const getDraftMacros = (draft: FoodDraft): Macros => mapMacros((key) => draft[key] ?? 0);

/** `basis` defaults to per 100 g for a product with a barcode, and to per serving otherwise. */
export const createFoodDraft = (initialValues: Partial<FoodDraft> = {}): FoodDraft => ({
    name: '',
    barcode: null,
    basis: initialValues.barcode ? '100g' : 'serving',
    servingG: null,
    grade: null,
    ...mapMacros(() => null),
    ...initialValues,
});

export const createProductDraft = (product: Product, barcode: string): FoodDraft => {
    const { brand, ...fields } = product;
    return { ...fields, name: productTitle(product), barcode };
};

/** A serving with a known `servingG` is stored per 100 g, so that it can be logged in grams. */
export const convertDraftToFood = (draft: FoodDraft, createId: () => string): OwnFood => {
    const { basis, servingG, barcode } = draft;
    const id = draft.id ?? (barcode ? productIdOf(barcode) : createId());
    const food = { ...draft, ...getDraftMacros(draft), id };
    if (basis !== 'serving' || servingG === null) return food;
    return { ...food, basis: '100g', ...mapMacros((key) => (food[key] * 100) / servingG) };
};

/** Detects values that are physically impossible for the stated weight. */
export const findDraftError = (
    draft: FoodDraft,
): 'macrosExceedWeight' | 'kcalExceedsWeight' | null => {
    const grams = draft.basis === 'serving' ? draft.servingG : 100;
    if (grams === null) return null;
    const macros = getDraftMacros(draft);
    if (macros.kcal > (grams * MOST_IN_100_G.kcal) / 100) return 'kcalExceedsWeight';
    if (NUTRIENTS.some((key) => macros[key] > grams)) return 'macrosExceedWeight';
    const nutrientGrams = sumBy(NUTRIENTS, (key) => macros[key]);
    return nutrientGrams > (grams * MAX_NUTRIENT_GRAMS_PER_100_G) / 100
        ? 'macrosExceedWeight'
        : null;
};

/** The calories implied by the macros if they exceed `draft.kcal` by more than the tolerance. */
export const findKcalMismatch = (draft: FoodDraft): number | null => {
    if (draft.kcal === null) return null;
    const impliedKcal = kcalOfNutrients(getDraftMacros(draft));
    const maxKcal = draft.kcal * (1 + KCAL_TOLERANCE.relative) + KCAL_TOLERANCE.absolute;
    return impliedKcal > maxKcal ? impliedKcal : null;
};
