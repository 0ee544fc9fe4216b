import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { DaySummary } from '@src/components/nutrition/DaySummary/DaySummary';
import { WaterCard } from '@src/components/nutrition/WaterCard/WaterCard';
import { PeriodStepper } from '@src/components/progress/PeriodStepper/PeriodStepper';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { LocalDate } from '@src/core/time/localDate';
import { useLogWater, useNutritionDay, useRemoveWaterLog } from '@src/data/nutrition/foodLog';
import { useCurrentMealSlot } from '@src/data/nutrition/reminders';
import { useNavigator, type DrawerParams, type ScreenProps } from '@src/navigation/params';
import { useTheme } from '@src/theme/theme';
import { LoggedWeek } from './components/LoggedWeek';
import { Meals } from './components/Meals';
import { useLogMenus } from './hooks/useLogMenus';

export const NutritionScreen = ({ route: { params } }: ScreenProps<'Nutrition'>) => {
    const { t } = useTranslation();
    const { hasShortLines } = useTheme();
    const navigator = useNavigator();
    const drawerNavigation = useNavigation<NavigationProp<DrawerParams, 'Nutrition'>>();
    const { date: today, moment } = useCurrentMealSlot();
    const date = params?.date ?? today;
    const dayQuery = useNutritionDay(date);
    const logWater = useLogWater();
    const removeWaterLog = useRemoveWaterLog();
    const menus = useLogMenus(date);

    // Today is stored as `undefined`, so that the screen advances at midnight.
    const selectDate = (nextDate: LocalDate) =>
        drawerNavigation.setParams({ date: nextDate === today ? undefined : nextDate });
    const openTargets = () => navigator.navigate('Targets');

    return (
        <Page
            title={t('common.drawer.Nutrition')}
            actions={[
                {
                    icon: 'ellipsis-horizontal',
                    label: t('common.moreOptions'),
                    onPress: () => menus.openDayMenu(dayQuery.data?.entries ?? []),
                },
            ]}
            unpinsHeader
            header={
                <PeriodStepper
                    allowsFuture
                    period={{ unit: 'day', from: date, to: date }}
                    today={today}
                    onSelectDate={selectDate}
                />
            }
            footer={
                <>
                    <IconButton
                        fill="border"
                        icon="barcode-outline"
                        label={t('nutrition.day.scan')}
                        onPress={() => navigator.navigate('Barcode', { date, moment })}
                    />
                    <IconButton
                        fill="border"
                        icon="camera-outline"
                        label={t('ai.photo.entry')}
                        onPress={() => navigator.navigate('PhotoEstimate', { date, moment })}
                    />
                    <Button
                        grows
                        label={t(hasShortLines ? 'common.add' : 'nutrition.addFood')}
                        spokenLabel={t('nutrition.addFood')}
                        onPress={() => navigator.navigate('AddFood', { date, moment })}
                    />
                </>
            }
        >
            <LoggedWeek selectedDate={date} onSelect={selectDate} />
            <Loaded query={dayQuery}>
                {(day) => (
                    <>
                        <Card testID={`day-${day.date}`} onPress={openTargets}>
                            <DaySummary items={day.entries} targets={day.targets} />
                        </Card>
                        {!day.hasSavedTargets && day.date >= today && (
                            <Notice
                                message={t('nutrition.day.noTargets')}
                                action={{
                                    variant: 'quiet',
                                    label: t('nutrition.day.setTargets'),
                                    onPress: openTargets,
                                }}
                            />
                        )}
                        <Meals
                            date={day.date}
                            entries={day.entries}
                            isToday={day.date === today}
                            onOpenMenu={menus.openMealMenu}
                        />
                        <WaterCard
                            waterLogs={day.waterLogs}
                            goalMl={day.targets.waterMl}
                            onLog={(ml, onSaved) => logWater({ date, ml }, onSaved)}
                            onRemove={removeWaterLog}
                            onEditGoal={openTargets}
                        />
                    </>
                )}
            </Loaded>
            {menus.sheets}
        </Page>
    );
};
