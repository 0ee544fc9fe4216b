import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@src/components/fields/SearchField/SearchField';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import { servingOfRecipe } from '@src/core/nutrition/recipes';
import type { OwnFood, Recipe } from '@src/core/nutrition/records';
import { useUserFoods } from '@src/data/nutrition/foods';
import { useCurrentMealSlot } from '@src/data/nutrition/reminders';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { SavedFoodList } from './components/SavedFoodList';

const TABS = ['foods', 'recipes'] as const;

export const MyFoodsScreen = ({ route: { params } }: ScreenProps<'MyFoods'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const userFoodsQuery = useUserFoods();
    const currentSlot = useCurrentMealSlot();
    const [tab, setTab] = useState<(typeof TABS)[number]>('foods');
    const [searchText, setSearchText] = useState('');
    const slot = params.slot ?? currentSlot;

    const createFoodRow = (food: OwnFood) => ({
        portion: getDefaultPortion(food),
        onEdit: () => navigator.navigate('FoodForm', { draft: food }),
    });
    const createRecipeRow = (recipe: Recipe) => ({
        portion: servingOfRecipe(recipe),
        onEdit: () => navigator.navigate('RecipeEditor', recipe),
    });
    const openEmptyForm = () =>
        tab === 'foods'
            ? navigator.navigate('FoodForm', {})
            : navigator.navigate('RecipeEditor', { mealType: slot.moment });

    return (
        <Page
            title={t('nutrition.myFoods.title')}
            scrolls={false}
            header={
                <>
                    <Segments
                        isLabelHidden
                        label={t('nutrition.myFoods.title')}
                        options={TABS}
                        labelOf={(option) => t(`nutrition.myFoods.${option}`)}
                        value={tab}
                        onChange={setTab}
                    />
                    <SearchField
                        label={t('nutrition.myFoods.search')}
                        value={searchText}
                        onChange={setSearchText}
                    />
                </>
            }
            footer={
                <Button
                    grows
                    icon="add"
                    label={t(`nutrition.myFoods.create.${tab}`)}
                    onPress={openEmptyForm}
                />
            }
        >
            <Loaded query={userFoodsQuery}>
                {({ ownFoods, recipes }) => (
                    <SavedFoodList
                        key={tab}
                        kind={tab}
                        rows={
                            tab === 'foods'
                                ? ownFoods.map(createFoodRow)
                                : recipes.map(createRecipeRow)
                        }
                        searchText={searchText}
                        slot={slot}
                    />
                )}
            </Loaded>
        </Page>
    );
};
