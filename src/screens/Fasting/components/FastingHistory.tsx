import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Ring } from '@src/components/ui/Ring/Ring';
import { Text } from '@src/components/ui/Text/Text';
import { hasReachedGoal } from '@src/core/nutrition/fasting';
import type { Fast } from '@src/core/nutrition/records';
import { HOUR_MS, localDateOf, SECOND_MS } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useEditFasts, useFastingHistory } from '@src/data/nutrition/fasting';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { FastTimesSheet } from './FastTimesSheet';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 30;
const RING_SIZE = 34;

const FastRow = ({ fast, onPress }: { fast: Fast; onPress: () => void }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatDay } = useFoodFormat();
    const today = useToday();
    const { hasShortLines } = useTheme();
    const durationMs = fast.endedAt - fast.startedAt;
    const isComplete = hasReachedGoal(fast);
    const dayText = formatDay(fast.date, today);
    const timesText = `${format.time(fast.startedAt)} – ${format.time(fast.endedAt)}`;
    return (
        <ListRow
            leading={
                <Ring
                    size={RING_SIZE}
                    share={durationMs / (fast.goalH * HOUR_MS)}
                    color={isComplete ? 'success' : 'accent'}
                    label={t(
                        isComplete
                            ? 'nutrition.fasting.states.reached'
                            : 'nutrition.fasting.endedEarly',
                    )}
                >
                    {isComplete && <Icon name="checkmark" size={16} color="success" />}
                </Ring>
            }
            title={format.duration(durationMs / SECOND_MS)}
            detail={hasShortLines ? `${dayText}\n${timesText}` : timesText}
            value={hasShortLines ? undefined : dayText}
            trailing={null}
            onPress={onPress}
        />
    );
};

export const FastingHistory = () => {
    const { t } = useTranslation();
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const [editedFast, setEditedFast] = useState<Fast | null>(null);
    // The extra row indicates whether another page exists.
    const historyQuery = useFastingHistory(rowCount + 1);
    const editFasts = useEditFasts();
    const { createUndoToastCallback } = useUndoToast();

    return (
        <Card label={t('nutrition.fasting.history')} gap="tight" testID="fasting-history">
            <Loaded query={historyQuery}>
                {(fasts) => (
                    <>
                        {fasts.length === 0 && (
                            <Text variant="small" color="muted">
                                {t('nutrition.fasting.noHistory')}
                            </Text>
                        )}
                        {fasts.slice(0, rowCount).map((fast) => (
                            <FastRow
                                key={fast.id}
                                fast={fast}
                                onPress={() => setEditedFast(fast)}
                            />
                        ))}
                        {fasts.length > rowCount && (
                            <Button
                                variant="quiet"
                                label={t('nutrition.more')}
                                onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                            />
                        )}
                    </>
                )}
            </Loaded>
            {editedFast && (
                <FastTimesSheet
                    title={t('nutrition.fasting.editFast')}
                    initialStartedAt={editedFast.startedAt}
                    initialEndedAt={editedFast.endedAt}
                    onSave={(startedAt, endedAt = editedFast.endedAt) =>
                        editFasts({
                            save: [
                                { ...editedFast, startedAt, endedAt, date: localDateOf(endedAt) },
                            ],
                        })
                    }
                    onDelete={() =>
                        editFasts(
                            { remove: [editedFast.id] },
                            createUndoToastCallback(t('nutrition.fasting.deletedToast')),
                        )
                    }
                    onClose={() => setEditedFast(null)}
                />
            )}
        </Card>
    );
};
