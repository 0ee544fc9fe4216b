import { roundTo, type WeightUnit } from '../units';

/** In each unit's own equipment, the usual bar first. */
export const BARS = { kg: [20, 15, 10], lb: [45, 35, 25] } as const;

export const PLATES = { kg: [25, 20, 15, 10, 5, 2.5, 1.25], lb: [45, 35, 25, 10, 5, 2.5] } as const;

/** The plates for one side, heaviest first, and the weight they make: never more than was asked. */
export const loadBar = (weight: number, bar: number, unit: WeightUnit) => {
    const perSide: number[] = [];
    let loaded = bar;
    for (const plate of PLATES[unit]) {
        while (loaded + 2 * plate <= roundTo(weight, 2)) {
            perSide.push(plate);
            loaded += 2 * plate;
        }
    }
    return { perSide, loaded };
};
