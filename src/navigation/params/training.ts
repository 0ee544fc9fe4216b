export type TrainingParams = object;
