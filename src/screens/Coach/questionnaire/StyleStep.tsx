import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionTile } from '@src/components/account/OptionTile/OptionTile';
import { Stack } from '@src/components/layout/Stack/Stack';
import { STYLES } from '@src/core/coach/questionnaire';
import { StyleOptions } from './StyleOptions';
import { useAnswers } from './useAnswers';

export const StyleStep = () => {
    const { t } = useTranslation();
    const [answers, updateAnswers] = useAnswers();
    return (
        <Stack gap="small" role="radiogroup" aria-label={t('ai.coach.steps.style')}>
            {STYLES.map((style) => (
                <Fragment key={style}>
                    <OptionTile
                        title={t(`ai.styles.${style}.name`)}
                        detail={t(`ai.styles.${style}.detail`)}
                        isSelected={style === answers.style}
                        onPress={() => updateAnswers({ style })}
                    />
                    {style === answers.style && <StyleOptions />}
                </Fragment>
            ))}
        </Stack>
    );
};
