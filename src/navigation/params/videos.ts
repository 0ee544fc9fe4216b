export interface VideosParams {
    /** The full-screen player, with the user's own video and the exercise's steps. */
    ExerciseVideo: { exerciseId: string };
    RecordReference: { exerciseId: string };
    /** Downloads the routine's clips. */
    RoutineVideos: { routineId: string };
}
