import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu } from '@src/components/modals/Menu/useMenu';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import type { Session } from '@src/core/sessions/session';
import { routineFromSession } from '@src/core/sessions/toRoutine';
import { useNewId } from '@src/data/device';
import { useDeleteSession, useSaveAsRoutine, useSaveSession } from '@src/data/history';
import { useWorkoutLauncher } from '@src/navigation/hooks/useWorkoutLauncher';
import { useNavigator } from '@src/navigation/params';

export const useSessionMenu = (): [ReactNode, (session: Session) => void] => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const newId = useNewId();
    const { mutate: saveSession } = useSaveSession();
    const { mutate: deleteSession } = useDeleteSession();
    const { mutate: saveAsRoutine } = useSaveAsRoutine();
    const [launchDialog, launchWorkout] = useWorkoutLauncher();
    const [menu, openMenu] = useMenu();

    const repeatSession = (session: Session) =>
        launchWorkout({
            ...routineFromSession(session, newId, session.startedAt),
            id: session.routineId ?? undefined,
        });

    const deleteWithUndo = (session: Session) =>
        deleteSession(session.id, {
            onSuccess: () => {
                navigator.goBack();
                showToast(t('history.workout.deleted'), {
                    action: { label: t('common.undo'), onPress: () => saveSession(session) },
                });
            },
        });

    const openSessionMenu = (session: Session) =>
        openMenu({
            title: session.name,
            items: [
                {
                    icon: 'create-outline',
                    label: t('common.edit'),
                    onPress: () => navigator.navigate('WorkoutEditor', { sessionId: session.id }),
                },
                {
                    icon: 'play-outline',
                    label: t('history.workout.repeat'),
                    onPress: () => repeatSession(session),
                },
                {
                    icon: 'bookmark-outline',
                    label: t('history.workout.saveAsRoutine'),
                    onPress: () =>
                        saveAsRoutine(session, {
                            onSuccess: () => showToast(t('starters.added', { name: session.name })),
                        }),
                },
                {
                    icon: 'trash-outline',
                    label: t('common.delete'),
                    isDestructive: true,
                    onPress: () => deleteWithUndo(session),
                },
            ],
        });

    return [
        <>
            {menu}
            {launchDialog}
        </>,
        openSessionMenu,
    ];
};
