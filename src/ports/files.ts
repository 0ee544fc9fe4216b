import type { Append, ByteSource } from '@src/core/bytes';

/**
 * `videos` holds the user's own recordings for good, `clips` is a cache that the system may purge,
 * and `outbox` holds files on their way to another app until the next launch.
 */
export type Folder = 'videos' | 'clips' | 'outbox';

export interface StoredFile {
    name: string;
    sizeBytes: number;
    modifiedAt: number;
}

/** Files go by folder and name, because a folder's own path changes with app updates. */
export interface Files {
    /** `null` for a missing file. */
    open: (folder: Folder, name: string) => Promise<ByteSource | null>;
    /** The file appears whole when `fill` resolves, and not at all if it rejects. */
    write: (folder: Folder, name: string, fill: (append: Append) => Promise<void>) => Promise<void>;
    /** Moves in a recording or a capture: a file's address, or in a browser a blob or data address. */
    adopt: (folder: Folder, name: string, address: string) => Promise<void>;
    /** Rejects on any failure, and then leaves no file. */
    download: (folder: Folder, name: string, url: string, signal?: AbortSignal) => Promise<void>;
    /** An address that a player can use now, never one to store; `null` for a missing file. */
    addressOf: (folder: Folder, name: string) => Promise<string | null>;
    list: (folder: Folder) => Promise<StoredFile[]>;
    /** A missing file is no error. */
    remove: (folder: Folder, name: string) => Promise<void>;
    clear: (folder: Folder) => Promise<void>;
    /** Empties the outbox, and deletes what pickers, the camera and broken writes left behind. */
    sweep: () => Promise<void>;
    /** Offers a file of the outbox to other apps. Nothing tells whether it was then sent. */
    share: (name: string, mimeType: string) => Promise<void>;
    /** `null` when the user backs out. */
    pick: () => Promise<ByteSource | null>;
    /**
     * Tells of each file that another app hands over, the one that launched this app included;
     * `null` stands for one that could not be read. Returns a function that unsubscribes.
     */
    onReceive: (listener: (file: ByteSource | null) => void) => () => void;
}
