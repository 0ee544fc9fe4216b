import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { SKIP_REASONS, type SkippedRow, type SkipReason } from '@src/core/imports/log';
import type { Table } from '@src/core/imports/table';
import { groupInMap } from '@src/core/transfer/groupInMap';
import { useFormat } from '@src/i18n/format';
import { Paged } from './Paged';

const EXCERPT_LENGTH = 300;

export const SkippedRows = ({
    skipped,
    table,
}: {
    skipped: readonly SkippedRow[];
    table: Table;
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const byReason = useMemo(() => groupInMap(skipped, ({ reason }) => reason), [skipped]);
    const [openReason, setOpenReason] = useState<SkipReason | null>(null);
    const rowsOf = (reason: SkipReason) => byReason.get(reason) ?? [];

    return (
        <Card label={t('transfer.log.leftOut')} gap="tight">
            {SKIP_REASONS.filter((reason) => byReason.has(reason)).map((reason) => (
                <ListRow
                    key={reason}
                    title={t(`transfer.skipped.${reason}`)}
                    value={format.number(rowsOf(reason).length)}
                    onPress={() => setOpenReason(reason)}
                />
            ))}
            {openReason && (
                <Sheet
                    title={t(`transfer.skipped.${openReason}`)}
                    onClose={() => setOpenReason(null)}
                >
                    <Paged items={rowsOf(openReason)}>
                        {({ row }) => (
                            <Stack key={row} gap="none">
                                <Text variant="label">{t('transfer.log.row', { row })}</Text>
                                <Text variant="small" color="muted" numberOfLines={3}>
                                    {table.rows[row - 1]
                                        ?.filter(Boolean)
                                        .join(' · ')
                                        .slice(0, EXCERPT_LENGTH)}
                                </Text>
                            </Stack>
                        )}
                    </Paged>
                </Sheet>
            )}
        </Card>
    );
};
