import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { useMenu } from '@src/components/modals/Menu/useMenu';
import type { Routine } from '@src/core/routines/routine';
import { useDeleteRoutine, useDuplicateRoutine } from '@src/data/routines';
import { useNavigator } from '@src/navigation/params';

export const useRoutineMenu = (): [ReactNode, (routine: Routine) => void] => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { mutate: duplicateRoutine } = useDuplicateRoutine();
    const { mutate: deleteRoutine } = useDeleteRoutine();
    const [menu, openMenu] = useMenu();
    const [dialog, confirm] = useConfirm();

    const confirmDeletion = ({ id, name }: Routine) =>
        confirm({
            title: t('routines.deleteTitle', { name }),
            message: t('routines.deleteHint'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
            onConfirm: () => deleteRoutine(id),
        });

    const openRoutineMenu = (routine: Routine) =>
        openMenu({
            title: routine.name,
            items: [
                {
                    icon: 'create-outline',
                    label: t('common.edit'),
                    onPress: () => navigator.navigate('RoutineEditor', { routineId: routine.id }),
                },
                {
                    icon: 'copy-outline',
                    label: t('routines.duplicate'),
                    onPress: () =>
                        duplicateRoutine({
                            routine,
                            name: t('routines.copyName', { name: routine.name }),
                        }),
                },
                {
                    icon: 'share-outline',
                    label: t('common.share'),
                    detail: routine.locked ? t('routines.lockedHint') : undefined,
                    isDisabled: routine.locked,
                    onPress: () => navigator.navigate('Share', { routineId: routine.id }),
                },
                {
                    icon: 'cloud-download-outline',
                    label: t('videos.routine.open'),
                    detail: t('videos.routine.openHint'),
                    onPress: () => navigator.navigate('RoutineVideos', { routineId: routine.id }),
                },
                {
                    icon: 'trash-outline',
                    label: t('common.delete'),
                    isDestructive: true,
                    onPress: () => confirmDeletion(routine),
                },
            ],
        });

    return [
        <>
            {menu}
            {dialog}
        </>,
        openRoutineMenu,
    ];
};
