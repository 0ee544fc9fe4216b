import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { MultiChoice } from '@src/components/fields/MultiChoice/MultiChoice';
import { Segments } from '@src/components/fields/Segments/Segments';
import { COACH_EQUIPMENT, EQUIPMENT_PRESETS } from '@src/core/coach/questionnaire';
import { useAnswers } from './useAnswers';

const PRESET_NAMES = ['none', 'home', 'gym'] as const;

export const EquipmentStep = () => {
    const { t } = useTranslation();
    const [answers, updateAnswers] = useAnswers();
    const selectedPreset = PRESET_NAMES.find(
        (name) => xor(answers.equipment, EQUIPMENT_PRESETS[name]).length === 0,
    );
    return (
        <>
            <Segments
                label={t('ai.coach.preset')}
                options={PRESET_NAMES}
                labelOf={(name) => t(`ai.coach.presets.${name}`)}
                value={selectedPreset ?? null}
                onChange={(name) => updateAnswers({ equipment: EQUIPMENT_PRESETS[name] })}
            />
            <MultiChoice
                label={t('ai.coach.equipment')}
                options={COACH_EQUIPMENT}
                getLabel={(name) => t(`exercises.equipment.${name}`)}
                values={answers.equipment}
                onChange={(equipment) => updateAnswers({ equipment })}
            />
        </>
    );
};
