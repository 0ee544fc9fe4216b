import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@src/components/layout/Section/Section';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { FoodPickerSheet } from '@src/components/nutrition/FoodPicker/FoodPickerSheet';
import { NutrientInitials } from '@src/components/nutrition/NutrientInitials/NutrientInitials';
import { PortionSheet } from '@src/components/nutrition/PortionSheet/PortionSheet';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import { DISH_PARTS_MAX, type Moment, type Portion } from '@src/core/nutrition/records';
import { useFoodLibrary } from '@src/data/nutrition/foods';
import { joinDetails } from '@src/i18n/trainingText';

interface PlateItemsProps {
    items: Portion[];
    moment: Moment;
    onChange: (items: Portion[]) => void;
}

export const PlateItems = ({ items, moment, onChange }: PlateItemsProps) => {
    const { t } = useTranslation();
    const { formatAmount, formatKcal } = useFoodFormat();
    const libraryQuery = useFoodLibrary(moment);
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const [isAdding, setIsAdding] = useState(false);
    const editedItem = editedIndex === null ? undefined : items[editedIndex];

    return (
        <Section title={t('ai.photo.items')}>
            <Text variant="small" color="muted">
                {t(items.length > 0 ? 'ai.photo.itemsHint' : 'ai.photo.noItems')}
            </Text>
            {items.map((item, index) => (
                <Card key={index} onPress={() => setEditedIndex(index)}>
                    <Row>
                        <Stack gap="hair" grows>
                            <Text variant="strong">{item.name}</Text>
                            <Text variant="small" color="muted">
                                {joinDetails([formatAmount(item), formatKcal(item.kcal)])}
                            </Text>
                            <NutrientInitials macros={item} />
                        </Stack>
                        <Icon name="create-outline" size={18} color="muted" />
                    </Row>
                </Card>
            ))}
            <Button
                variant="secondary"
                icon="add"
                label={t('ai.photo.addItem')}
                onPress={() => setIsAdding(true)}
            />

            {editedItem && (
                <PortionSheet
                    initialPortion={editedItem}
                    library={libraryQuery.data}
                    confirmLabel={t('common.done')}
                    onConfirm={(portion) =>
                        onChange(
                            items.map((item, index) => (index === editedIndex ? portion : item)),
                        )
                    }
                    onDelete={() => onChange(items.filter((_, index) => index !== editedIndex))}
                    onClose={() => setEditedIndex(null)}
                />
            )}
            {isAdding && (
                <FoodPickerSheet
                    title={t('ai.photo.addItem')}
                    libraryQuery={libraryQuery}
                    addedPortions={items}
                    remainingCapacity={DISH_PARTS_MAX - items.length}
                    onAdd={(portions) => onChange([...items, ...portions])}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </Section>
    );
};
