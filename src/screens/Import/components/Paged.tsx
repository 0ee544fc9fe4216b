import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@src/components/ui/Button/Button';

const FIRST_PAGE = 20;

interface PagedProps<Item> {
    items: readonly Item[];
    children: (item: Item, position: number) => ReactNode;
}

/** A list inside a page that already scrolls. Each "Show more" triples it. */
export const Paged = <Item,>({ items, children }: PagedProps<Item>) => {
    const { t } = useTranslation();
    const [count, setCount] = useState(FIRST_PAGE);
    return (
        <>
            {items.slice(0, count).map(children)}
            {items.length > count && (
                <Button
                    variant="quiet"
                    label={t('transfer.log.showMore')}
                    onPress={() => setCount(count * 3)}
                />
            )}
        </>
    );
};
