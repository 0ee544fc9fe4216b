import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '@src/components/fields/Segments/Segments';
import { WeightField } from '@src/components/fields/WeightField/WeightField';
import { Row } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Text } from '@src/components/ui/Text/Text';
import { BARS, loadBar, PLATES } from '@src/core/lifting/plates';
import { loadStep } from '@src/core/lifting/progression';
import { PLAN_LIMITS } from '@src/core/routines/routine';
import { toDisplayLoad } from '@src/core/units';
import { useFormat } from '@src/i18n/format';
import { usePlatesText } from '../hooks/usePlatesText';
import { useStyles } from './PlatesSheet.styles';

const PLATE_HEIGHT = { min: 28, max: 96 };

interface PlatesSheetProps {
    initialWeightKg: number;
    onClose: () => void;
}

export const PlatesSheet = ({ initialWeightKg, onClose }: PlatesSheetProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const describePlates = usePlatesText();
    const { unit } = format;
    const [weightKg, setWeightKg] = useState(initialWeightKg);
    const [barWeight, setBarWeight] = useState<number>(BARS[unit][0]);
    const weight = toDisplayLoad(weightKg, unit);

    const getPlateHeight = (plate: number) =>
        PLATE_HEIGHT.min + ((PLATE_HEIGHT.max - PLATE_HEIGHT.min) * plate) / PLATES[unit][0];

    return (
        <Sheet title={t('timer.plates.title')} onClose={onClose}>
            <Row gap="hair" aria-hidden style={styles.drawing}>
                <View style={styles.sleeve} />
                <View style={styles.collar} />
                {loadBar(weight, barWeight, unit).perSide.map((plate, index) => (
                    <View key={index} style={[styles.plate, { height: getPlateHeight(plate) }]}>
                        <Text variant="micro" color="onAccent" maxScale={1} numberOfLines={1}>
                            {format.number(plate, 2)}
                        </Text>
                    </View>
                ))}
            </Row>
            <Text variant="strong" align="center">
                {describePlates(weight, barWeight)}
            </Text>
            <WeightField
                label={t('routines.fields.weight')}
                range={PLAN_LIMITS.weightKg}
                step={loadStep(unit)}
                value={weightKg}
                onChange={setWeightKg}
            />
            <Segments<number>
                label={t('timer.plates.bar')}
                options={BARS[unit]}
                labelOf={(option) => format.amount(option, unit)}
                value={barWeight}
                onChange={setBarWeight}
            />
        </Sheet>
    );
};
