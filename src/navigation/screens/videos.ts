import { ExerciseVideoScreen } from '@src/screens/ExerciseVideo/ExerciseVideoScreen';
import { RecordReferenceScreen } from '@src/screens/RecordReference/RecordReferenceScreen';
import { RoutineVideosScreen } from '@src/screens/RoutineVideos/RoutineVideosScreen';
import type { FeatureScreens } from './featureScreens';

export const videosScreens: FeatureScreens = {
    stack: {
        ExerciseVideo: () => ExerciseVideoScreen,
        RecordReference: () => RecordReferenceScreen,
        RoutineVideos: () => RoutineVideosScreen,
    },
};
