import { NavigationContainerRefContext } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { use, useEffect } from 'react';
import { useDevice } from '@src/data/device';
import { useWorkoutState } from '@src/data/workout';
import { getTopRouteName } from './getTopRouteName';

/** Applies a new time zone when the app returns to the foreground with no workout or form open. */
export const useTimeZoneReload = () => {
    const navigation = use(NavigationContainerRefContext);
    const { isForeground, reloadIfTimeZoneChanged } = useDevice();
    const hasWorkout = useWorkoutState(({ workout }) => workout !== null);

    useEffect(() => {
        if (!navigation || hasWorkout) return;
        return isForeground.subscribe(() => {
            const isHomeOpen = getTopRouteName(navigation) === 'Home';
            if (isHomeOpen && isForeground.get()) reloadIfTimeZoneChanged?.().catch(noop);
        });
    }, [hasWorkout, isForeground, navigation, reloadIfTimeZoneChanged]);
};
