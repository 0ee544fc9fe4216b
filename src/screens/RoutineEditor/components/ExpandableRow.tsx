import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import type { ColorName } from '@src/theme/colors';
import { space } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';

/** On a narrower screen, a thumbnail and a chevron together would break long words in the title. */
const MIN_WIDTH_FOR_CHEVRON = 360;

interface ExpandableRowProps {
    title: string;
    detail: string;
    color?: ColorName;
    /** A button of its own, at the left of the row. Omitted with `hasShortLines`. */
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
    const { width } = useWindowDimensions();
    const { fontScale, hasShortLines } = useTheme();

    const hasChevron = thumbnail ? width / fontScale >= MIN_WIDTH_FOR_CHEVRON : !hasShortLines;
    return (
        <Stack style={isExpanded && { paddingBottom: space.small }}>
            <Row gap="row">
                {!hasShortLines && thumbnail}
                <Stack grows>
                    <ListRow
                        {...rowProps}
                        isExpanded={isExpanded}
                        onPress={onToggle}
                        trailing={
                            hasChevron && (
                                <Icon
                                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                                    size={18}
                                    color="muted"
                                />
                            )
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
