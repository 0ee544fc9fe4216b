export type AccountParams = object;
