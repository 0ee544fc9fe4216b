import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { JobPage } from '@src/components/transfer/JobPage/JobPage';
import { PackOptions } from '@src/components/transfer/PackOptions/PackOptions';
import { RoutineRow } from '@src/components/transfer/RoutineRow/RoutineRow';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { exerciseIdsOf } from '@src/core/packages/gather';
import type { Packing } from '@src/core/packages/manifest';
import { usePassphraseMaker, useSendPackage, useShareOffer } from '@src/data/transfer/sending';
import { useNavigator, type ScreenProps } from '@src/navigation/params';

const LOCK = <Icon name="lock-closed" color="muted" />;

export const ShareScreen = ({ route: { params } }: ScreenProps<'Share'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const offer = useShareOffer();
    const job = useSendPackage(() => showToast(t('transfer.shareFailed'), { isError: true }));
    const suggestPassword = usePassphraseMaker();
    const [tickedIds, setTickedIds] = useState(params?.routineId ? [params.routineId] : []);
    const [isPlanTicked, setIsPlanTicked] = useState(params?.mealPlan ?? false);
    const [packing, setPacking] = useState<Packing>({ hasVideos: false, password: null });
    const title = t('common.share');

    if (!offer.data) {
        return (
            <Page title={title}>
                <Pending queries={[offer]} />
            </Page>
        );
    }

    const { routines, mealPlan, videos } = offer.data;
    if (routines.length === 0 && !mealPlan) {
        return (
            <Page title={title}>
                <EmptyState
                    icon="share-outline"
                    title={t('transfer.share.empty')}
                    message={t('transfer.share.emptyHint')}
                >
                    <Button
                        label={t('common.drawer.Routines')}
                        onPress={() => navigator.popTo('Home', { screen: 'Routines' })}
                    />
                </EmptyState>
            </Page>
        );
    }

    const chosen = routines.filter(({ id, obstacle }) => !obstacle && tickedIds.includes(id));
    const hasMealPlan = isPlanTicked && mealPlan?.locked === false;
    const exerciseIds = exerciseIdsOf(chosen);

    return (
        <JobPage
            title={title}
            job={job}
            doing={t('transfer.share.working')}
            footer={
                <Button
                    grows
                    submits
                    icon="share-outline"
                    label={title}
                    isDisabled={chosen.length === 0 && !hasMealPlan}
                    onPress={() =>
                        job.start({
                            ...packing,
                            hasMealPlan,
                            routineIds: chosen.map(({ id }) => id),
                        })
                    }
                />
            }
        >
            {routines.length > 0 && (
                <Card label={t('common.drawer.Routines')}>
                    {routines.map((routine) => (
                        <RoutineRow
                            key={routine.id}
                            routine={routine}
                            role="checkbox"
                            isChecked={chosen.includes(routine)}
                            onPress={() => setTickedIds(xor(tickedIds, [routine.id]))}
                            {...(routine.obstacle && {
                                isDisabled: true,
                                trailing: LOCK,
                                detail: t(`transfer.share.${routine.obstacle}`),
                            })}
                        />
                    ))}
                </Card>
            )}
            {mealPlan && (
                <Card label={t('common.drawer.MealPlan')}>
                    <ListRow
                        title={mealPlan.name}
                        role="checkbox"
                        isChecked={hasMealPlan}
                        onPress={() => setIsPlanTicked(!isPlanTicked)}
                        {...(mealPlan.locked && {
                            isDisabled: true,
                            trailing: LOCK,
                            detail: t('transfer.share.locked'),
                        })}
                    />
                </Card>
            )}
            <Card>
                <PackOptions
                    packing={packing}
                    onChange={setPacking}
                    videos={videos.filter(({ exerciseId }) => exerciseIds.has(exerciseId))}
                    protectHint={t('transfer.share.protectHint')}
                    passwordHint={t('transfer.share.passwordHint')}
                    suggestPassword={suggestPassword}
                />
            </Card>
            <Text variant="small" color="muted">
                {t('transfer.share.privacy')}
            </Text>
        </JobPage>
    );
};
