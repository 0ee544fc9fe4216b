import { useTranslation } from 'react-i18next';
import type { MenuItem } from './useMenu';

interface MoveOptions {
    canMoveUp: boolean;
    canMoveDown: boolean;
    /** `offset` is -1 for up and 1 for down. */
    onMove: (offset: number) => void;
}

export const useMoveMenuItems = () => {
    const { t } = useTranslation();
    return ({ canMoveUp, canMoveDown, onMove }: MoveOptions): (MenuItem | false)[] => [
        canMoveUp && {
            icon: 'arrow-up',
            label: t('routines.editor.moveUp'),
            onPress: () => onMove(-1),
        },
        canMoveDown && {
            icon: 'arrow-down',
            label: t('routines.editor.moveDown'),
            onPress: () => onMove(1),
        },
    ];
};
