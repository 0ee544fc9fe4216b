import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { useWorkoutState } from '@src/data/workout';
import { useNavigator } from '@src/navigation/params';

/** Resets the stack, because the video player or the workout plan may be open above the timer. */
export const useLeaveWhenFinished = (): void => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const hasWorkout = useWorkoutState(({ workout }) => workout !== null);
    const finished = useWorkoutState((state) => state.finished);

    useEffect(() => {
        if (hasWorkout) return;
        if (finished && !finished.session) showToast(t('timer.nothingSaved'));

        const leaveTimer = () => {
            if (!finished?.session) return navigator.popToTop();
            const params = { sessionId: finished.session.id };
            navigator.dispatch((state) =>
                CommonActions.reset({
                    ...state,
                    index: 1,
                    routes: [...state.routes.slice(0, 1), { name: 'Summary', params }],
                }),
            );
        };
        leaveTimer();
        // A screen with unsaved changes can prevent the reset, so it is retried when that one closes.
        return navigator.addListener('state', leaveTimer);
    }, [hasWorkout, finished, navigator, t]);
};
