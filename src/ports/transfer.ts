export type TransferPorts = object;
