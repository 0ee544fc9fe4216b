export type ProgressParams = object;
