import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FOOD_LIMITS, type WaterLog } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { NumberField } from '../../fields/NumberField/NumberField';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';
import { Chip } from '../../ui/Chip/Chip';
import { ListRow } from '../../ui/ListRow/ListRow';

const PRESET_AMOUNTS_ML = [330, 500, 750];

interface WaterSheetProps {
    waterLogs: WaterLog[];
    goalMl: number;
    onLog: (ml: number) => void;
    onRemove: (id: string) => void;
    onEditGoal: () => void;
    onClose: () => void;
}

export const WaterSheet = ({
    waterLogs,
    goalMl,
    onLog,
    onRemove,
    onEditGoal,
    onClose,
}: WaterSheetProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [customMl, setCustomMl] = useState(200);
    const logWater = (ml: number) => {
        onClose();
        onLog(ml);
    };

    return (
        <Sheet
            title={t('nutrition.water.title')}
            onClose={onClose}
            footer={
                <Button grows submits label={t('common.add')} onPress={() => logWater(customMl)} />
            }
        >
            <Row wraps>
                {PRESET_AMOUNTS_ML.map((ml) => (
                    <Chip
                        key={ml}
                        label={`+${format.amount(ml, 'ml')}`}
                        onPress={() => logWater(ml)}
                    />
                ))}
            </Row>
            <NumberField
                label={t('nutrition.water.amount')}
                value={customMl}
                onChange={setCustomMl}
                range={FOOD_LIMITS.waterMl}
                step={50}
            />
            <Stack gap="none">
                <ListRow
                    icon="flag-outline"
                    title={t('nutrition.water.goal')}
                    value={format.amount(goalMl, 'ml')}
                    onPress={() => {
                        onClose();
                        onEditGoal();
                    }}
                />
                {waterLogs.map(({ id, ml, createdAt }) => (
                    <ListRow
                        key={id}
                        icon="water-outline"
                        title={format.amount(ml, 'ml')}
                        value={format.time(createdAt)}
                        actions={[
                            {
                                icon: 'close',
                                label: t('nutrition.removeNamed', {
                                    name: format.amount(ml, 'ml'),
                                }),
                                onPress: () => onRemove(id),
                            },
                        ]}
                    />
                ))}
            </Stack>
        </Sheet>
    );
};
