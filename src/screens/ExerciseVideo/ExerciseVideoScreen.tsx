import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { MediaPage } from '@src/components/videos/MediaPage/MediaPage';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSettings } from '@src/data/settings';
import type { ScreenProps } from '@src/navigation/params';
import { FullScreenPlayer } from './components/FullScreenPlayer';
import { WorkoutClock } from './components/WorkoutClock';

export const ExerciseVideoScreen = ({ route: { params } }: ScreenProps<'ExerciseVideo'>) => {
    const { t } = useTranslation();
    const [{ accent }] = useSettings();
    const library = useExerciseLibrary();
    const exercise = library.data?.byId.get(params.exerciseId);
    return (
        <MediaPage
            title={exercise?.name ?? t('exercises.detail.title')}
            accent={accent}
            accessory={<WorkoutClock />}
        >
            <Loaded query={library}>
                {() =>
                    exercise ? (
                        <FullScreenPlayer key={exercise.id} exercise={exercise} />
                    ) : (
                        <EmptyState
                            icon="help-circle-outline"
                            title={t('exercises.detail.unknown')}
                            message={t('exercises.detail.unknownHint')}
                        />
                    )
                }
            </Loaded>
        </MediaPage>
    );
};
