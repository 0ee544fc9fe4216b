export type AiParams = object;
