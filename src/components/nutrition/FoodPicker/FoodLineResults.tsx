import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodLibrary } from '@src/core/nutrition/foodLibrary';
import { findFoodMatches } from '@src/core/nutrition/foodLine';
import { Stack } from '../../layout/Stack/Stack';
import { Button } from '../../ui/Button/Button';
import { Text } from '../../ui/Text/Text';
import { PortionRow } from '../PortionRow/PortionRow';
import type { OnFavouriteChange } from '../PortionSheet/PortionSheet';
import { ParsedItems } from './ParsedItems';
import type { FoodLine } from './useFoodLine';

/** The collapsed limit is low because each keystroke re-renders the rows. */
const MATCH_LIMITS = { collapsed: 7, expanded: 60 };

interface FoodLineResultsProps {
    line: FoodLine;
    library: FoodLibrary;
    onFavouriteChange?: OnFavouriteChange;
}

/** The parsed items of the line, and the search results for its active item. */
export const FoodLineResults = ({ line, library, onFavouriteChange }: FoodLineResultsProps) => {
    const { t } = useTranslation();
    const [expandedName, setExpandedName] = useState<string | null>(null);
    const item = line.activeItem;
    const preview = (
        <ParsedItems line={line} library={library} onFavouriteChange={onFavouriteChange} />
    );
    if (!item || item.kind === 'quickAdd') return preview;

    const isExpanded = expandedName === item.typedName;
    const limit = isExpanded ? MATCH_LIMITS.expanded : MATCH_LIMITS.collapsed;
    const matches = findFoodMatches(library, item, limit + 1);
    if (matches.every(({ isSelected }) => isSelected)) return preview;

    // A single item is previewed in its own result row, so more results fit above the keyboard.
    const visibleMatches = matches.slice(0, limit);
    const isPreviewInline =
        line.items.length === 1 && visibleMatches.some(({ isSelected }) => isSelected);

    return (
        <>
            {!isPreviewInline && preview}
            <Stack gap="tight">
                {!isPreviewInline && (
                    <Text variant="label" color="muted" role="heading" numberOfLines={2}>
                        {t('nutrition.add.matches', { name: item.typedName })}
                    </Text>
                )}
                {visibleMatches.map(({ food, portion, isSelected }, index) =>
                    isPreviewInline && isSelected ? (
                        <Fragment key="preview">{preview}</Fragment>
                    ) : (
                        <PortionRow
                            key={index}
                            role="radio"
                            portion={portion}
                            isChecked={isSelected}
                            onPress={() => line.overrideFood(item, food)}
                        />
                    ),
                )}
                {!isExpanded && matches.length > limit && (
                    <Button
                        variant="quiet"
                        label={t('nutrition.more')}
                        onPress={() => setExpandedName(item.typedName)}
                    />
                )}
            </Stack>
        </>
    );
};
