import { useMutation, useQuery } from '@tanstack/react-query';
import { createOwnVideoService } from '@src/services/videos/ownVideos';
import { useService } from '../context';

export const useOwnVideos = () =>
    useQuery({
        queryKey: ['ownVideos'],
        queryFn: useService(createOwnVideoService).listVideos,
        meta: { tables: ['ownVideos'] },
    });

export const useVideoDrafts = () => {
    const { createDraft, discardDraft } = useService(createOwnVideoService);
    return { createDraft, discardDraft };
};

/** Has no retry toast, which could outlive the draft's file. */
export const useSaveOwnVideo = () =>
    useMutation({
        mutationFn: useService(createOwnVideoService).saveDraft,
        meta: { showsOwnError: true },
    });

export const useDeleteOwnVideo = () =>
    useMutation({ mutationFn: useService(createOwnVideoService).deleteVideo });
