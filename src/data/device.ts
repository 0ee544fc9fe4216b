import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { localDateOf, type LocalDate } from '@src/core/time/localDate';
import { useServiceContext } from './context';

const DATE_CHECK_MS = 20_000;
const PERMISSION_KEY = ['notificationPermission'];

export const useDevice = () => useServiceContext().device;

export const useNewId = () => useServiceContext().newId;

export const useIsOnline = (): boolean => {
    const { isOnline } = useDevice();
    return useSyncExternalStore(isOnline.subscribe, isOnline.get);
};

/** Something read off the clock. The caller redraws only when that value changes. */
export const useClockValue = <T extends string | number | boolean | null>(
    read: (now: number) => T,
    everyMs: number,
): T => {
    const { now, device } = useServiceContext();
    const subscribe = useCallback(
        (listener: () => void) => {
            const timer = setInterval(listener, everyMs);
            const unsubscribe = device.isForeground.subscribe(listener);
            return () => {
                clearInterval(timer);
                unsubscribe();
            };
        },
        [device, everyMs],
    );
    return useSyncExternalStore(subscribe, () => read(now()));
};

export const useToday = (): LocalDate => useClockValue(localDateOf, DATE_CHECK_MS);

export const useNotificationPermission = () => {
    const { notifier, device } = useServiceContext();
    const client = useQueryClient();
    const { data, refetch } = useQuery({
        queryKey: PERMISSION_KEY,
        queryFn: notifier.permission,
        staleTime: 0,
    });
    const { mutate } = useMutation({
        mutationFn: notifier.requestPermission,
        onSuccess: (answer) => client.setQueryData(PERMISSION_KEY, answer),
    });
    // The answer can change in the phone's settings.
    useEffect(() => device.isForeground.subscribe(() => void refetch()), [device, refetch]);
    return { permission: data, request: mutate };
};
