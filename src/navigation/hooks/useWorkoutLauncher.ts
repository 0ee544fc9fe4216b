import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { hideToast } from '@src/components/modals/Toasts/Toasts';
import { useNotificationPermission } from '@src/data/device';
import { useStartWorkout, type Startable } from '@src/data/workout';
import { useNavigator } from '../params';

/** Returns a confirmation dialog to render, and a function that starts a workout and opens the timer. */
export const useWorkoutLauncher = (): [ReactNode, (workout: Startable) => void] => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { start, liveName } = useStartWorkout();
    const { request: requestNotificationPermission } = useNotificationPermission();
    const [dialog, confirm] = useConfirm();

    const openTimer = () => {
        // An earlier toast would put its Undo over the timer's controls.
        hideToast();
        navigator.navigate('Timer', undefined, { pop: true });
        requestNotificationPermission();
    };

    const launchWorkout = (workout: Startable) => {
        const startWorkout = () => start(workout, { onSuccess: openTimer });
        if (liveName === undefined) return startWorkout();
        confirm({
            title: t('timer.abandon.title', { name: liveName }),
            message: t('timer.abandon.hint'),
            confirmLabel: t('timer.abandon.confirm'),
            isDestructive: true,
            onConfirm: startWorkout,
        });
    };

    return [dialog, launchWorkout];
};
