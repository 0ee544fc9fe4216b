import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { DaySummary } from '@src/components/nutrition/DaySummary/DaySummary';
import { WaterCard } from '@src/components/nutrition/WaterCard/WaterCard';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { useFastingPlan } from '@src/data/nutrition/fasting';
import { useLogWater, useNutritionDay, useRemoveWaterLog } from '@src/data/nutrition/foodLog';
import { useCurrentMealSlot } from '@src/data/nutrition/reminders';
import { useNavigator } from '@src/navigation/params';
import { FastingCard } from './FastingCard';
import { MealShortcuts } from './MealShortcuts';
import { MomentStrip } from './MomentStrip';

export const NutritionCards = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const slot = useCurrentMealSlot();
    const dayQuery = useNutritionDay(slot.date);
    const fastingPlan = useFastingPlan().data;
    const isFasting = fastingPlan?.state === 'fasting';
    const logWater = useLogWater();
    const removeWaterLog = useRemoveWaterLog();

    return (
        <Loaded query={dayQuery}>
            {({ entries, waterLogs, targets }) => (
                <>
                    {isFasting && <FastingCard plan={fastingPlan} entries={entries} />}
                    <Card label={t('common.drawer.Nutrition')} testID="today-nutrition">
                        <Touchable onPress={() => navigator.popTo('Home', { screen: 'Nutrition' })}>
                            <Stack>
                                <DaySummary items={entries} targets={targets} />
                                <MomentStrip entries={entries} currentMoment={slot.moment} />
                            </Stack>
                        </Touchable>
                        <Row>
                            <Button
                                grows
                                variant="secondary"
                                icon="add"
                                label={t('nutrition.addFood')}
                                onPress={() => navigator.navigate('AddFood', slot)}
                            />
                            <IconButton
                                fill="border"
                                icon="barcode-outline"
                                label={t('nutrition.day.scan')}
                                onPress={() => navigator.navigate('Barcode', slot)}
                            />
                        </Row>
                        <MealShortcuts slot={slot} entries={entries} />
                    </Card>
                    <WaterCard
                        waterLogs={waterLogs}
                        goalMl={targets.waterMl}
                        onLog={(ml, onSaved) => logWater({ date: slot.date, ml }, onSaved)}
                        onRemove={removeWaterLog}
                        onEditGoal={() => navigator.navigate('Targets')}
                    />
                    {fastingPlan && !isFasting && (
                        <FastingCard plan={fastingPlan} entries={entries} />
                    )}
                </>
            )}
        </Loaded>
    );
};
