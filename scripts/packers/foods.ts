import { listFoods } from '@catalogue/foods/foods';
import { packFoods } from '@src/core/foods/table';
import { LANGUAGES } from '@src/core/language';

export const packs = () =>
    Object.fromEntries(
        LANGUAGES.map((language) => [
            `foods-${language}`,
            packFoods(listFoods(language), language),
        ]),
    );
