import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '@src/data/device';
import { useSettings } from '@src/data/settings';
import { useWorkoutControls } from '@src/data/workout';
import { useFormat } from '@src/i18n/format';
import { createNarrator } from '@src/i18n/narrator';

/** Passes the language, units and cue settings to the workout runner, which lives outside React. */
export const WorkoutBackground = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const [settings] = useSettings();
    const { setVoice } = useWorkoutControls();
    const { permission } = useNotificationPermission();

    // `permission` is a dependency so that notifications rejected before the grant are rescheduled.
    useEffect(
        () => setVoice({ narrator: createNarrator(t, format), settings }),
        [setVoice, t, format, settings, permission],
    );

    return null;
};
