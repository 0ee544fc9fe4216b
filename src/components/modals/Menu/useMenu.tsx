import type { ReactNode } from 'react';
import { Stack } from '../../layout/Stack/Stack';
import type { IconName } from '../../ui/Icon/Icon';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { useActionSheet } from '../Sheet/useActionSheet';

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
    const { content: menu, sheetProps, openSheet, closeAndRun } = useActionSheet<Menu>();

    const element = menu && (
        <Sheet title={menu.title} {...sheetProps}>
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
                            onPress={() => closeAndRun(item.onPress)}
                        />
                    ))}
            </Stack>
        </Sheet>
    );

    return [element, openSheet];
};
