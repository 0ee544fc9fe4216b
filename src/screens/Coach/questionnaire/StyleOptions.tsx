import { useTranslation } from 'react-i18next';
import { MultiChoice } from '@src/components/fields/MultiChoice/MultiChoice';
import { WeightField } from '@src/components/fields/WeightField/WeightField';
import { Columns } from '@src/components/layout/Columns/Columns';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import {
    BASE_STYLES,
    COACH_LIMITS,
    hasValidStyleMix,
    listStyles,
    POWER_LIFTS,
    type PowerLift,
} from '@src/core/coach/questionnaire';
import { useAnswers } from './useAnswers';

/** The extra questions of the selected style. */
export const StyleOptions = () => {
    const { t } = useTranslation();
    const [answers, updateAnswers] = useAnswers();
    const setOneRepMax = (lift: PowerLift, weightKg: number | null) =>
        updateAnswers({ oneRepMaxesKg: { ...answers.oneRepMaxesKg, [lift]: weightKg } });

    return (
        <>
            {answers.style === 'hybrid' && (
                <Card>
                    <MultiChoice
                        label={t('ai.styles.mix')}
                        error={hasValidStyleMix(answers) ? null : t('ai.styles.invalidMix')}
                        options={BASE_STYLES}
                        getLabel={(style) => t(`ai.styles.${style}.name`)}
                        values={answers.hybridStyles}
                        onChange={(hybridStyles) => updateAnswers({ hybridStyles })}
                    />
                </Card>
            )}
            {listStyles(answers).includes('powerlifting') && (
                <Card>
                    <Text variant="small">{t('ai.styles.maxes')}</Text>
                    <Columns minWidth={96}>
                        {POWER_LIFTS.map((lift) => (
                            <WeightField
                                key={lift}
                                label={t(`ai.styles.lifts.${lift}`)}
                                range={COACH_LIMITS.oneRepMaxKg}
                                value={answers.oneRepMaxesKg[lift]}
                                onChange={(weightKg) => setOneRepMax(lift, weightKg)}
                                onClear={() => setOneRepMax(lift, null)}
                            />
                        ))}
                    </Columns>
                </Card>
            )}
        </>
    );
};
