export type AccountPorts = object;
