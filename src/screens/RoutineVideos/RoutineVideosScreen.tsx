import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { useExerciseLibrary } from '@src/data/exercises';
import { useRoutines } from '@src/data/routines';
import { useCachedClipIds } from '@src/data/videos/clips';
import type { ScreenProps } from '@src/navigation/params';
import { DownloadPage } from './components/DownloadPage';

export const RoutineVideosScreen = ({ route: { params } }: ScreenProps<'RoutineVideos'>) => {
    const { t } = useTranslation();
    const routines = useRoutines();
    const library = useExerciseLibrary();
    const cachedIds = useCachedClipIds();

    if (!routines.data || !library.data || !cachedIds.data) {
        return (
            <Page title={t('videos.routine.title')}>
                <Pending queries={[routines, library, cachedIds]} />
            </Page>
        );
    }

    const routine = routines.data.find(({ id }) => id === params.routineId);
    const exercises = routine?.items.flatMap(
        ({ exerciseId }) => library.data.byId.get(exerciseId) ?? [],
    );
    return (
        <DownloadPage
            routineName={routine?.name}
            exercises={uniq(exercises ?? [])}
            cachedIds={cachedIds.data}
        />
    );
};
