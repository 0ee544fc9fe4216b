import { useTranslation } from 'react-i18next';
import { useMenu } from '@src/components/modals/Menu/useMenu';
import { useMoveMenuItems } from '@src/components/modals/Menu/useMoveMenuItems';
import {
    addItems,
    joinNext,
    moveGroup,
    moveStation,
    removeItem,
    setBlockKind,
    splitBlock,
    swapExercise,
    type Edit,
} from '@src/core/routines/edits';
import { addStations } from '@src/core/routines/edits';
import type { Group } from '@src/core/routines/groups';
import type { Programme, RoutineItem } from '@src/core/routines/routine';
import { useNewId } from '@src/data/device';
import { useItemPicker } from '@src/navigation/hooks/useItemPicker';
import { useNavigator } from '@src/navigation/params';
import { useExercisePicker } from '@src/navigation/hooks/useExercisePicker';

/** The editor's structural actions. `onExpand` receives the id of an item or block to expand. */
export const useProgrammeActions = (
    programme: Programme,
    onEdit: (edit: Edit) => void,
    onExpand: (id: string) => void,
) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const newId = useNewId();
    const { pickInsteadOf } = useExercisePicker();
    const pickItems = useItemPicker(programme);
    const createMoveItems = useMoveMenuItems();
    const [menu, openMenu] = useMenu();

    const isFirstGroup = ({ items }: Group) => items[0] === programme.items[0];
    const isLastGroup = ({ items }: Group) => items.at(-1) === programme.items.at(-1);

    const createGroupMoveItems = (itemId: string, group: Group) =>
        createMoveItems({
            canMoveUp: !isFirstGroup(group),
            canMoveDown: !isLastGroup(group),
            onMove: (offset) => onEdit(moveGroup(itemId, offset)),
        });

    const addExercises = () =>
        pickItems((items) => {
            onEdit(addItems(items));
            if (items.length === 1 && items[0]) onExpand(items[0].id);
        });

    const convertToBlock = (itemId: string) => {
        const blockId = newId();
        onEdit(setBlockKind(itemId, 'circuit', blockId));
        onExpand(blockId);
    };

    const openItemMenu = (title: string, item: RoutineItem, group: Group) => {
        const { id, exerciseId } = item;
        const moveItems = group.block
            ? createMoveItems({
                  canMoveUp: item !== group.items[0],
                  canMoveDown: item !== group.items.at(-1),
                  onMove: (offset) => onEdit(moveStation(id, offset)),
              })
            : createGroupMoveItems(id, group);
        openMenu({
            title,
            items: [
                {
                    icon: 'information-circle-outline',
                    label: t('routines.editor.about'),
                    onPress: () => navigator.push('Exercise', { exerciseId }),
                },
                {
                    icon: 'swap-horizontal',
                    label: t('routines.editor.swap'),
                    onPress: () =>
                        pickInsteadOf(exerciseId, (exercise) => onEdit(swapExercise(id, exercise))),
                },
                ...moveItems,
                !group.block &&
                    !isLastGroup(group) && {
                        icon: 'link',
                        label: t('routines.editor.joinNext'),
                        onPress: () => onEdit(joinNext(id, newId())),
                    },
                !group.block && {
                    icon: 'repeat',
                    label: t('routines.editor.makeBlock'),
                    onPress: () => convertToBlock(id),
                },
                {
                    icon: 'trash-outline',
                    label: t('common.remove'),
                    isDestructive: true,
                    onPress: () => onEdit(removeItem(id)),
                },
            ],
        });
    };

    const openBlockMenu = (title: string, group: Group) => {
        const itemId = group.items[0]?.id;
        if (!itemId) return;
        openMenu({
            title,
            items: [
                {
                    icon: 'add',
                    label: t('routines.editor.addToBlock'),
                    onPress: () => pickItems((items) => onEdit(addStations(itemId, items))),
                },
                !isLastGroup(group) && {
                    icon: 'link',
                    label: t('routines.editor.includeNext'),
                    onPress: () => onEdit(joinNext(itemId, newId())),
                },
                ...createGroupMoveItems(itemId, group),
                {
                    icon: 'unlink',
                    label: t('routines.editor.splitBlock'),
                    onPress: () => onEdit(splitBlock(itemId)),
                },
            ],
        });
    };

    return { menu, addExercises, openItemMenu, openBlockMenu };
};
