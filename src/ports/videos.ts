export type VideosPorts = object;
