import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoice } from '@src/components/fields/MultiChoice/MultiChoice';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import {
    FOOD_ROLES,
    getStapleLabel,
    STAPLE_KEYS,
    STAPLES,
    type StapleKey,
} from '@src/core/coach/staples';
import { useFormat } from '@src/i18n/format';
import { useAnswers } from './useAnswers';

export const ExcludedFoods = () => {
    const { t } = useTranslation();
    const { language } = useFormat();
    const [answers, updateAnswers] = useAnswers();
    const [isOpen, setIsOpen] = useState(false);
    const getLabel = (key: StapleKey) => upperFirst(getStapleLabel(key, language));
    const closeSheet = () => setIsOpen(false);

    return (
        <Card>
            <ListRow
                title={t('ai.coach.excludedFoods')}
                detail={
                    answers.excludedFoods.map(getLabel).join(', ') || t('ai.coach.noExcludedFoods')
                }
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={t('ai.coach.excludedFoods')}
                    onClose={closeSheet}
                    footer={<Button grows label={t('common.done')} onPress={closeSheet} />}
                >
                    {FOOD_ROLES.map((role) => (
                        <MultiChoice
                            key={role}
                            label={t(`ai.coach.foodRoles.${role}`)}
                            options={STAPLE_KEYS.filter((key) => STAPLES[key].role === role)}
                            getLabel={getLabel}
                            values={answers.excludedFoods}
                            onChange={(excludedFoods) => updateAnswers({ excludedFoods })}
                        />
                    ))}
                </Sheet>
            )}
        </Card>
    );
};
