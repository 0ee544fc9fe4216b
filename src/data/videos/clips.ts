import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getClipPath, getPosterPath } from '@src/core/clips/address';
import type { Demonstration } from '@src/core/clips/demonstration';
import type { Exercise } from '@src/core/exercises/exercise';
import { createClipCache } from '@src/services/videos/clipCache';
import { useService, useServiceContext } from '../context';
import { useIsOnline } from '../device';

const CACHED_IDS_KEY = ['clips', 'ids'];

/** The system may purge the cache directory at any time, so each screen reads it anew. */
const UNCACHED_QUERY = { staleTime: 0, gcTime: 0 };

export const useCachedClipIds = () =>
    useQuery({
        queryKey: CACHED_IDS_KEY,
        queryFn: useService(createClipCache).listCachedIds,
        ...UNCACHED_QUERY,
    });

export const useCacheClips = () => {
    const { cacheClips } = useService(createClipCache);
    const client = useQueryClient();
    const markCached = (exerciseId: string) =>
        client.setQueryData<Set<string>>(
            CACHED_IDS_KEY,
            (ids) => ids && new Set(ids).add(exerciseId),
        );
    return useMutation({
        mutationFn: (exerciseIds: readonly string[]) => cacheClips(exerciseIds, markCached),
        onSettled: () => client.invalidateQueries({ queryKey: ['clips'] }),
        meta: { showsOwnError: true },
    });
};

/**
 * Streams the clip, caches it once it plays, and then switches to the file: Android's player would
 * request a stream again on every loop. `null` for a custom exercise, which has no clip.
 */
export const useDemonstration = ({ id, isCustom }: Exercise): Demonstration | null => {
    const { serverUrl, device } = useServiceContext();
    const { findClipUri, removeClip } = useService(createClipCache);
    const isOnline = useIsOnline();
    const cacheClips = useCacheClips();
    const [hasFailed, setHasFailed] = useState(false);
    const cachedUri = useQuery({
        queryKey: ['clips', 'uri', id],
        queryFn: () => findClipUri(id),
        enabled: !isCustom,
        ...UNCACHED_QUERY,
    });
    // The failure may be a corrupt cached file, so a retry starts from the stream.
    const retry = useMutation({
        mutationFn: async () => {
            await removeClip(id);
            await cachedUri.refetch();
            setHasFailed(false);
        },
    });
    useEffect(() => device.isOnline.subscribe(() => setHasFailed(false)), [device]);

    if (isCustom) return null;
    const streamUrl = serverUrl && isOnline ? serverUrl + getClipPath(id) : null;
    const uri = cachedUri.isPending ? null : (cachedUri.data ?? streamUrl);
    return {
        isAvailable: !hasFailed && (cachedUri.isPending || uri !== null),
        uri,
        posterUrl: serverUrl && serverUrl + getPosterPath(id),
        onLoad: () => {
            if (!cachedUri.data) cacheClips.mutate([id]);
        },
        onError: () => setHasFailed(true),
        retry: hasFailed && streamUrl ? () => retry.mutate() : undefined,
    };
};
