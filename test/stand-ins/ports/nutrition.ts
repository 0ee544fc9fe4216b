export const nutritionStandIns = () => ({
    products: { findProduct: async () => ({ kind: 'unavailable' as const }) },
    prepareBarcodeDecoder: () => undefined,
});
