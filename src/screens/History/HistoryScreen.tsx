import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListBoundary } from '@src/components/layout/ListBoundary/ListBoundary';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSessionHistory } from '@src/data/history';
import { useNavigator } from '@src/navigation/params';
import { useTheme } from '@src/theme/theme';
import { SessionCard } from './components/SessionCard';

export const HistoryScreen = () => {
    const { t } = useTranslation();
    const { space } = useTheme();
    const navigator = useNavigator();
    const historyQuery = useSessionHistory();
    const library = useExerciseLibrary().data;
    const addPastWorkout = () => navigator.navigate('WorkoutEditor', {});

    const loadNextPage = () => {
        if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
    };

    const emptyState = (
        <EmptyState
            icon="time-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyHint')}
        >
            <Button grows label={t('history.addPast')} onPress={addPastWorkout} />
            <Button
                grows
                variant="secondary"
                label={t('history.import')}
                onPress={() => navigator.navigate('Import')}
            />
        </EmptyState>
    );

    return (
        <Page
            title={t('common.drawer.History')}
            scrolls={historyQuery.data?.length === 0}
            actions={
                historyQuery.data?.length
                    ? [{ icon: 'add', label: t('history.addPast'), onPress: addPastWorkout }]
                    : []
            }
        >
            <Loaded query={historyQuery}>
                {(sessions) =>
                    sessions.length === 0 ? (
                        emptyState
                    ) : (
                        <ListBoundary>
                            <FlashList
                                data={sessions}
                                extraData={library}
                                keyExtractor={({ id }) => id}
                                maintainVisibleContentPosition={{ disabled: true }}
                                contentContainerStyle={{ padding: space.page }}
                                onEndReached={loadNextPage}
                                onEndReachedThreshold={1}
                                renderItem={({ item }) => (
                                    <View style={{ paddingBottom: space.row }}>
                                        <SessionCard
                                            session={item}
                                            library={library}
                                            onPress={() =>
                                                navigator.navigate('Workout', {
                                                    sessionId: item.id,
                                                })
                                            }
                                        />
                                    </View>
                                )}
                            />
                        </ListBoundary>
                    )
                }
            </Loaded>
        </Page>
    );
};
