import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WaterLog } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { Meter } from '../../ui/Meter/Meter';
import { Text } from '../../ui/Text/Text';
import { StatusRow } from '../StatusRow/StatusRow';
import { useUndoToast, type OnSaved } from '../useUndoToast';
import { WaterSheet } from './WaterSheet';

const QUICK_ADD_ML = 250;

interface WaterCardProps {
    waterLogs: WaterLog[];
    goalMl: number;
    onLog: (ml: number, onSaved: OnSaved) => void;
    onRemove: (id: string) => void;
    onEditGoal: () => void;
}

export const WaterCard = ({ waterLogs, goalMl, onLog, onRemove, onEditGoal }: WaterCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { createUndoToastCallback } = useUndoToast();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const totalMl = sumBy(waterLogs, ({ ml }) => ml);
    const logWater = (ml: number) =>
        onLog(
            ml,
            createUndoToastCallback(
                t('nutrition.water.added', { amount: format.amount(ml, 'ml') }),
            ),
        );

    return (
        <Card
            label={t('nutrition.water.title')}
            actions={[
                {
                    icon: 'ellipsis-horizontal',
                    label: t('nutrition.water.other'),
                    onPress: () => setIsSheetOpen(true),
                },
            ]}
        >
            <StatusRow
                button={
                    <Button
                        repeats
                        variant="secondary"
                        icon="water"
                        label={`+${format.amount(QUICK_ADD_ML, 'ml')}`}
                        onPress={() => logWater(QUICK_ADD_ML)}
                    />
                }
            >
                <Text variant="strong">
                    {t('nutrition.day.of', {
                        value: format.number(totalMl),
                        target: format.amount(goalMl, 'ml'),
                    })}
                </Text>
                <Meter label={t('nutrition.water.title')} share={totalMl / goalMl} color="water" />
            </StatusRow>
            {isSheetOpen && (
                <WaterSheet
                    waterLogs={waterLogs}
                    goalMl={goalMl}
                    onLog={logWater}
                    onRemove={onRemove}
                    onEditGoal={onEditGoal}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Card>
    );
};
