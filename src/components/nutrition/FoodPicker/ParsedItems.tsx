import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LineItem } from '@src/core/foods/line/item';
import type { FoodLibrary } from '@src/core/nutrition/foodLibrary';
import type { ResolvedItem } from '@src/core/nutrition/foodLine';
import { sumMacros } from '@src/core/nutrition/macros';
import type { Portion } from '@src/core/nutrition/records';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Card } from '../../ui/Card/Card';
import { Icon } from '../../ui/Icon/Icon';
import type { IconButtonProps } from '../../ui/IconButton/IconButton';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Tag } from '../../ui/Tag/Tag';
import { MacroFigures } from '../MacroFigures/MacroFigures';
import { NutrientInitials } from '../NutrientInitials/NutrientInitials';
import { PortionRow } from '../PortionRow/PortionRow';
import { PortionSheet, type OnFavouriteChange } from '../PortionSheet/PortionSheet';
import { useStyles } from './ParsedItems.styles';
import type { FoodLine } from './useFoodLine';

const EDIT_ICON = <Icon name="create-outline" color="accentText" />;

interface ParsedItemRowProps {
    resolvedItem: ResolvedItem;
    line: FoodLine;
    library: FoodLibrary;
    onEdit: (portion: Portion) => void;
}

const ParsedItemRow = ({ resolvedItem, line, library, onEdit }: ParsedItemRowProps) => {
    const { t } = useTranslation();

    if (!resolvedItem.portion) {
        const { item, problem } = resolvedItem;
        return (
            <ListRow
                icon="alert-circle"
                color="danger"
                title={problem === 'tooLong' ? '…' : item.text}
                detail={t(`nutrition.add.problems.${problem}`)}
                onPress={() =>
                    item.food ? onEdit(library.createPortion(item.food)) : line.selectItem(item)
                }
            />
        );
    }

    const { item, portion, assumptions } = resolvedItem;
    if (item.kind === 'quickAdd')
        return (
            <PortionRow portion={portion} trailing={EDIT_ICON} onPress={() => onEdit(portion)} />
        );

    const changeFoodAction: IconButtonProps = {
        icon: 'swap-horizontal',
        label: t('nutrition.add.changeFood', { name: portion.name }),
        color: item === line.activeItem ? 'accentText' : 'muted',
        onPress: () => line.selectItem(item),
    };
    return (
        <Stack gap="none">
            <PortionRow
                portion={portion}
                {...(line.items.length > 1
                    ? { actions: [changeFoodAction] }
                    : { trailing: EDIT_ICON })}
                onPress={() => onEdit(portion)}
            />
            <Row wraps gap="tight">
                {assumptions.map((assumption) => (
                    <Tag
                        key={assumption}
                        label={t(`nutrition.add.assumptions.${assumption}`, {
                            name: item.typedName,
                        })}
                    />
                ))}
            </Row>
        </Stack>
    );
};

interface ParsedItemsProps {
    line: FoodLine;
    library: FoodLibrary;
    onFavouriteChange?: OnFavouriteChange;
}

/** A preview of the portions that the line would add, with each assumption and problem marked. */
export const ParsedItems = ({ line, library, onFavouriteChange }: ParsedItemsProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const [editTarget, setEditTarget] = useState<{ item: LineItem; portion: Portion } | null>(null);
    const isSingleItem = line.items.length === 1;
    const total = sumMacros(line.portions);
    const totalSummary = isSingleItem ? (
        <NutrientInitials macros={total} />
    ) : (
        <View style={styles.total}>
            <MacroFigures macros={total} />
        </View>
    );
    return (
        <Card
            label={isSingleItem ? undefined : t('nutrition.add.understood')}
            gap="small"
            testID="parsed-items"
        >
            {line.items.map((resolvedItem, index) => (
                <ParsedItemRow
                    key={index}
                    resolvedItem={resolvedItem}
                    line={line}
                    library={library}
                    onEdit={(portion) => setEditTarget({ item: resolvedItem.item, portion })}
                />
            ))}
            {line.portions.length > 0 && totalSummary}
            {editTarget && (
                <PortionSheet
                    initialPortion={editTarget.portion}
                    library={library}
                    confirmLabel={t('common.done')}
                    onConfirm={(portion) => line.overridePortion(editTarget.item, portion)}
                    onClose={() => setEditTarget(null)}
                    onFavouriteChange={onFavouriteChange}
                />
            )}
        </Card>
    );
};
