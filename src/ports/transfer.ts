import type { Cipher } from './cipher';
import type { Files } from './files';

export interface TransferPorts {
    files: Files;
    cipher: Cipher;
}
