import { useMemo, type ReactNode } from 'react';
import { ThumbnailContext } from '@src/components/videos/ExerciseThumbnail/ThumbnailContext';
import { getPosterPath } from '@src/core/clips/address';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import { useServiceContext } from '@src/data/context';
import { useIsOnline } from '@src/data/device';
import { useCustomExercises } from '@src/data/exercises';
import { useOwnVideos } from '@src/data/videos/ownVideos';

export const ThumbnailProvider = ({ children }: { children: ReactNode }) => {
    const { serverUrl } = useServiceContext();
    const isOnline = useIsOnline();
    const { data: ownVideos } = useOwnVideos();
    const { data: customExercises } = useCustomExercises();

    const sources = useMemo(() => {
        const customIds = new Set(customExercises?.map(({ id }) => id));
        // The id of a custom exercise is user data, so no poster is requested until those are known.
        const getPosterUrl = (exerciseId: string) =>
            serverUrl &&
            customExercises &&
            !customIds.has(exerciseId) &&
            exerciseId !== INTERVAL_EXERCISE_ID
                ? serverUrl + getPosterPath(exerciseId)
                : null;
        return { getPosterUrl, isOnline, ownVideos };
    }, [serverUrl, isOnline, ownVideos, customExercises]);

    return <ThumbnailContext value={sources}>{children}</ThumbnailContext>;
};
