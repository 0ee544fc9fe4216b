export type HistoryParams = object;
