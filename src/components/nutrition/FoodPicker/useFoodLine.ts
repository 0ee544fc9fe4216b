import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Edible } from '@src/core/foods/food';
import type { LineItem } from '@src/core/foods/line/item';
import type { FoodLibrary } from '@src/core/nutrition/foodLibrary';
import {
    joinItemTexts,
    NO_OVERRIDES,
    resolveFoodLine,
    type NamedLineItem,
} from '@src/core/nutrition/foodLine';
import type { Portion } from '@src/core/nutrition/records';

/** The state of the food field: its text, the parsed items and the user's overrides. */
export const useFoodLine = (library: FoodLibrary | undefined) => {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [overrides, setOverrides] = useState(NO_OVERRIDES);
    const [activeItemStart, setActiveItemStart] = useState<number | null>(null);
    const items = useMemo(
        () =>
            library ? resolveFoodLine(library, text, overrides, t('nutrition.add.quickAdd')) : [],
        [library, text, overrides, t],
    );

    const changeText = (nextText: string) => {
        setText(nextText);
        setActiveItemStart(null);
        if (nextText === '') setOverrides(NO_OVERRIDES);
    };

    const overrideFood = (item: NamedLineItem, food: Edible) => {
        const foodsByTypedName = new Map(overrides.foodsByTypedName).set(item.typedName, food);
        const portionsByItemText = new Map(overrides.portionsByItemText);
        portionsByItemText.delete(item.text);
        setOverrides({ foodsByTypedName, portionsByItemText });
    };

    const overridePortion = (item: LineItem, portion: Portion) => {
        const portionsByItemText = new Map(overrides.portionsByItemText).set(item.text, portion);
        setOverrides({ ...overrides, portionsByItemText });
    };

    return {
        text,
        items,
        portions: items.flatMap(({ portion }) => portion ?? []),
        /** The text of the items that have no portion. It stays in the field after submitting. */
        unresolvedText: joinItemTexts(items.filter(({ portion }) => !portion)),
        /** The item whose matches are listed. Defaults to the last one. */
        activeItem: (items.find(({ item }) => item.start === activeItemStart) ?? items.at(-1))
            ?.item,
        changeText,
        selectItem: (item: LineItem) => setActiveItemStart(item.start),
        removeItem: (removedItem: LineItem) =>
            changeText(joinItemTexts(items.filter(({ item }) => item !== removedItem))),
        overrideFood,
        overridePortion,
    };
};

export type FoodLine = ReturnType<typeof useFoodLine>;
