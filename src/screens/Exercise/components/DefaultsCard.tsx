import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import type { Exercise } from '@src/core/exercises/exercise';
import { useFormat } from '@src/i18n/format';

export const DefaultsCard = ({ exercise: { defaults, measure } }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const targets = {
        reps: format.number(defaults.reps ?? 0),
        time: format.clock(defaults.workS),
        distance: format.distance(defaults.distanceM ?? 0),
    };
    return (
        <Card label={t('exercises.detail.defaults')}>
            <Figures
                figures={[
                    { caption: t('exercises.detail.sets'), value: format.number(defaults.sets) },
                    { caption: t(`exercises.measure.${measure}`), value: targets[measure] },
                    { caption: t('exercises.detail.rest'), value: format.clock(defaults.restS) },
                ]}
            />
        </Card>
    );
};
