import { sortBy, sumBy } from 'es-toolkit';

interface CachedFile {
    name: string;
    sizeBytes: number;
    modifiedAt: number;
}

/** The files to delete so that the rest fit in `maxBytes`: oldest first, `pinnedNames` last. */
export const selectEvictions = (
    files: readonly CachedFile[],
    pinnedNames: ReadonlySet<string>,
    maxBytes: number,
) => {
    const candidates = sortBy(files, [({ name }) => Number(pinnedNames.has(name)), 'modifiedAt']);
    const evictedNames: string[] = [];
    let totalBytes = sumBy(files, ({ sizeBytes }) => sizeBytes);
    for (const { name, sizeBytes } of candidates) {
        if (totalBytes <= maxBytes) break;
        evictedNames.push(name);
        totalBytes -= sizeBytes;
    }
    return evictedNames;
};
