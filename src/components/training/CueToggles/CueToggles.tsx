import { useTranslation } from 'react-i18next';
import type { Settings } from '@src/core/settings';
import { Toggle } from '../../fields/Toggle/Toggle';

const CUES = ['hasVoice', 'hasBeeps', 'hasVibration', 'runsInBackground'] as const;

interface CueTogglesProps {
    settings: Settings;
    onChange: (changes: Partial<Settings>) => void;
}

export const CueToggles = ({ settings, onChange }: CueTogglesProps) => {
    const { t } = useTranslation();
    return CUES.map((cue) => (
        <Toggle
            key={cue}
            label={t(`settings.${cue}`)}
            hint={t(`settings.${cue}Hint`)}
            isOn={settings[cue]}
            onChange={(isOn) => onChange({ [cue]: isOn })}
        />
    ));
};
