import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { MacroFigures } from '@src/components/nutrition/MacroFigures/MacroFigures';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { NutrientInitials } from '@src/components/nutrition/NutrientInitials/NutrientInitials';
import { PortionFields } from '@src/components/nutrition/PortionFields/PortionFields';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import type { MealSlot } from '@src/core/nutrition/moments';
import type { OwnFood } from '@src/core/nutrition/records';
import { useLogPortions } from '@src/data/nutrition/foodLog';
import { useNavigator } from '@src/navigation/params';
import { NutriScore } from './NutriScore';

const PRODUCT_PAGE_URL = 'https://world.openfoodfacts.org/product';

interface ProductPageProps {
    food: OwnFood;
    slot: MealSlot;
    onScanAgain: () => void;
}

export const ProductPage = ({ food, slot, onScanAgain }: ProductPageProps) => {
    const { t } = useTranslation();
    const { formatKcal } = useFoodFormat();
    const navigator = useNavigator();
    const logPortions = useLogPortions();
    const { createAddedToastCallback } = useUndoToast();
    const [moment, setMoment] = useState(slot.moment);
    const [portion, setPortion] = useState(() => getDefaultPortion(food));

    const logProduct = () =>
        logPortions(
            { date: slot.date, moment, portions: [portion] },
            createAddedToastCallback([portion], moment, () => navigator.goBack()),
        );

    return (
        <Page
            title={t('nutrition.barcode.product')}
            actions={[
                {
                    icon: 'barcode-outline',
                    label: t('nutrition.barcode.scanAnother'),
                    onPress: onScanAgain,
                },
            ]}
            unpinsHeader
            header={<MomentPicker value={moment} onChange={setMoment} />}
            footer={
                <Button
                    grows
                    submits
                    label={t('nutrition.add.confirm', { summary: formatKcal(portion.kcal) })}
                    onPress={logProduct}
                />
            }
        >
            <Stack gap="small">
                <Text variant="title" role="heading">
                    {food.name}
                </Text>
                {food.grade && <NutriScore grade={food.grade} />}
            </Stack>
            <Card label={t(`nutrition.form.basis.${food.basis}`)} testID="product-macros">
                <MacroFigures macros={food} />
            </Card>
            <Stack>
                <PortionFields portion={portion} onChange={setPortion} />
                <NutrientInitials macros={portion} />
            </Stack>
            <Stack gap="tight">
                <ListRow
                    icon="create-outline"
                    title={t('nutrition.barcode.correct')}
                    onPress={() => navigator.navigate('FoodForm', { draft: food })}
                />
                <ListRow
                    role="link"
                    icon="open-outline"
                    title="Open Food Facts"
                    detail={t('nutrition.barcode.credit')}
                    onPress={() =>
                        void Linking.openURL(`${PRODUCT_PAGE_URL}/${food.barcode ?? ''}`)
                    }
                />
            </Stack>
        </Page>
    );
};
