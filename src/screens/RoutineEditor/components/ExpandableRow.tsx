import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import type { ColorName } from '@src/theme/colors';

interface ExpandableRowProps {
    title: string;
    detail: string;
    color?: ColorName;
    /** A button of its own, at the left of the row. */
    thumbnail?: ReactNode;
    isExpanded: boolean;
    onToggle: () => void;
    onOpenMenu: () => void;
    children: ReactNode;
}

export const ExpandableRow = ({
    thumbnail,
    isExpanded,
    onToggle,
    onOpenMenu,
    children,
    ...rowProps
}: ExpandableRowProps) => {
    const { t } = useTranslation();
    return (
        <Stack>
            <Row gap="row">
                {thumbnail}
                <Stack grows>
                    <ListRow
                        {...rowProps}
                        onPress={onToggle}
                        trailing={
                            <Icon
                                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                                size={18}
                                color="muted"
                            />
                        }
                        actions={[
                            {
                                icon: 'ellipsis-horizontal',
                                label: t('common.optionsFor', { name: rowProps.title }),
                                onPress: onOpenMenu,
                            },
                        ]}
                    />
                </Stack>
            </Row>
            {isExpanded && children}
        </Stack>
    );
};
