export type TransferParams = object;
