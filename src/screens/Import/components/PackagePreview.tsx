import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { JobPage } from '@src/components/transfer/JobPage/JobPage';
import { RoutineRow, useWeekdayList } from '@src/components/transfer/RoutineRow/RoutineRow';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { exerciseIdsOf } from '@src/core/packages/gather';
import { useExerciseLibrary } from '@src/data/exercises';
import { useAdoptPackage, type Opened } from '@src/data/transfer/receiving';
import { useNavigator } from '@src/navigation/params';
import { Paged } from './Paged';

export const PackagePreview = ({
    unlocked,
    manifest,
    locked,
    clashes,
    hasOwnPlan,
}: Opened<'package'>) => {
    const { routines, mealPlans, customExercises, recipes, videos } = manifest;
    const { t } = useTranslation();
    const navigator = useNavigator();
    const listOf = useWeekdayList();
    const catalogue = useExerciseLibrary().data?.byId;
    const [takesWeekdays, setTakesWeekdays] = useState(false);
    const job = useAdoptPackage(({ videosPassedOver }) => {
        showToast(
            t(videosPassedOver > 0 ? 'transfer.adopt.doneKeepingVideos' : 'transfer.adopt.done'),
        );
        navigator.popTo('Home', { screen: routines.length > 0 ? 'Routines' : 'MealPlan' });
    });

    const nameOf = (id: string) =>
        (customExercises.find((own) => own.id === id) ?? catalogue?.get(id))?.name ?? '…';
    const extras = [
        { caption: t('transfer.kind.customExercise'), value: String(customExercises.length) },
        { caption: t('transfer.kind.recipe'), value: String(recipes.length) },
        { caption: t('transfer.kind.video'), value: String(videos.length) },
    ].filter(({ value }) => value !== '0');

    return (
        <JobPage
            title={t('transfer.start.title')}
            job={job}
            doing={t('transfer.start.working')}
            footer={
                <Button
                    grows
                    label={t('transfer.start.title')}
                    onPress={() => job.start({ unlocked, takesWeekdays })}
                />
            }
        >
            {locked && <Notice icon="lock-closed" message={t('transfer.adopt.locked')} />}
            {routines.length > 0 && (
                <Card label={t('common.drawer.Routines')}>
                    <Paged items={routines}>
                        {(routine, position) => (
                            <Stack key={position} gap="hair">
                                <RoutineRow routine={routine} />
                                <Text variant="caption" color="muted" numberOfLines={3}>
                                    {[...exerciseIdsOf([routine])].map(nameOf).join(', ')}
                                </Text>
                            </Stack>
                        )}
                    </Paged>
                </Card>
            )}
            {clashes.length > 0 && (
                <Card label={t('transfer.adopt.weekdays')}>
                    <Text variant="small" color="muted">
                        {clashes
                            .map(({ routine, weekdays }) => `${listOf(weekdays)}: ${routine.name}`)
                            .join('\n')}
                    </Text>
                    <Stack gap="tight" role="radiogroup" aria-label={t('transfer.adopt.weekdays')}>
                        {[false, true].map((takes) => (
                            <ListRow
                                key={String(takes)}
                                role="radio"
                                title={t(
                                    takes ? 'transfer.adopt.takeDays' : 'transfer.adopt.keepDays',
                                )}
                                isChecked={takes === takesWeekdays}
                                onPress={() => setTakesWeekdays(takes)}
                            />
                        ))}
                    </Stack>
                </Card>
            )}
            {mealPlans.map(({ id, name }) => (
                <Card key={id} label={t('common.drawer.MealPlan')}>
                    <ListRow
                        title={name}
                        detail={hasOwnPlan ? t('transfer.adopt.replacesPlan') : undefined}
                    />
                </Card>
            ))}
            {extras.length > 0 && (
                <Card label={t('transfer.adopt.also')}>
                    <Figures figures={extras} />
                </Card>
            )}
        </JobPage>
    );
};
