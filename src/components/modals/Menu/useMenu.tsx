import { useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Stack } from '../../layout/Stack/Stack';
import type { IconName } from '../../ui/Icon/Icon';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';

export interface MenuItem {
    label: string;
    icon: IconName;
    onPress: () => void;
    detail?: string;
    isDestructive?: boolean;
    isDisabled?: boolean;
}

interface Menu {
    title: string;
    /** `false` leaves an item out. */
    items: (MenuItem | false)[];
}

/** A sheet of actions. Render the element, and call the function to open it. */
export const useMenu = (): [ReactNode, (menu: Menu) => void] => {
    const [menu, setMenu] = useState<Menu & { isOpen: boolean }>();
    const chosen = useRef<MenuItem>(null);

    const runChosen = () => {
        const item = chosen.current;
        chosen.current = null;
        item?.onPress();
    };
    const close = () => setMenu((shown) => shown && { ...shown, isOpen: false });
    const choose = (item: MenuItem) => {
        chosen.current = item;
        close();
        // iOS cannot present a dialog or the share sheet until this one has gone.
        if (Platform.OS !== 'ios') runChosen();
    };

    const element = menu && (
        <Sheet title={menu.title} isOpen={menu.isOpen} onClose={close} onGone={runChosen}>
            <Stack gap="tight">
                {menu.items
                    .filter((item) => !!item)
                    .map((item, index) => (
                        <ListRow
                            key={index}
                            title={item.label}
                            detail={item.detail}
                            icon={item.icon}
                            color={item.isDestructive ? 'danger' : undefined}
                            isDisabled={item.isDisabled}
                            trailing={null}
                            onPress={() => choose(item)}
                        />
                    ))}
            </Stack>
        </Sheet>
    );

    return [element, (next) => setMenu({ ...next, isOpen: true })];
};
