import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@src/core/language';
import type { Profile } from '@src/core/profile/profile';
import { WEIGHT_UNITS } from '@src/core/units';
import { Segments } from '../../fields/Segments/Segments';

const OWN_NAMES = { en: 'English', es: 'Español', pt: 'Português' };

interface LocaleFieldsProps {
    profile: Profile;
    onChange: (changes: Partial<Profile>) => void;
}

export const LocaleFields = ({ profile, onChange }: LocaleFieldsProps) => {
    const { t } = useTranslation();
    return (
        <>
            <Segments
                label={t('settings.language')}
                options={LANGUAGES}
                labelOf={(language) => OWN_NAMES[language]}
                value={profile.language}
                onChange={(language) => onChange({ language })}
            />
            <Segments
                label={t('settings.units')}
                options={WEIGHT_UNITS}
                labelOf={(unit) => t(`settings.unit.${unit}`)}
                value={profile.units}
                onChange={(units) => onChange({ units })}
            />
        </>
    );
};
