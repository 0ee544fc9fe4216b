import type { CustomExercise } from '@src/core/exercises/customExercise';

export const buildCustomExercise = (fields: Partial<CustomExercise> = {}): CustomExercise => ({
    id: 'custom-1',
    name: 'Garage bench press',
    instructions: '',
    muscleGroup: 'chest',
    equipment: ['barbell'],
    measure: 'reps',
    oneSided: false,
    isArchived: false,
    locked: false,
    ...fields,
});
