import { queryOptions, useMutation, useQuery, useSuspenseQuery } from '@tanstack/react-query';
import type { Profile } from '@src/core/profile/profile';
import type { ServiceContext } from '@src/services/context';
import { createProfileService } from '@src/services/profile';
import { useService, useServiceContext } from './context';

export const profileQuery = ({ resolve }: ServiceContext) =>
    queryOptions({
        queryKey: ['profile'],
        queryFn: resolve(createProfileService).read,
        meta: { tables: ['profiles'] },
    });

/** Read during start-up, so it is always at hand. Before onboarding it holds the phone's defaults. */
export const useProfile = (): Profile => useSuspenseQuery(profileQuery(useServiceContext())).data;

export const useUpdateProfile = () =>
    useMutation({ mutationFn: useService(createProfileService).update });

export const useLatestWeight = () =>
    useQuery({
        queryKey: ['latestWeight'],
        queryFn: useService(createProfileService).latestWeight,
        meta: { tables: ['weightLogs'] },
    });
