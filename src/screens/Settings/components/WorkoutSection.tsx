import { useTranslation } from 'react-i18next';
import { Segments } from '@src/components/fields/Segments/Segments';
import { CueToggles } from '@src/components/training/CueToggles/CueToggles';
import { NotificationsOff } from '@src/components/training/NotificationsOff/NotificationsOff';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useDevice, useNotificationPermission } from '@src/data/device';
import { useSettings } from '@src/data/settings';
import { useFormat } from '@src/i18n/format';

const PAUSES = ['getReadyS', 'sideSwitchS'] as const;
const PAUSE_LENGTHS_S = [0, 5, 10, 15];

export const WorkoutSection = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const [settings, change] = useSettings();
    const { openSettings, openExactAlarmSettings } = useDevice();
    const { permission } = useNotificationPermission();
    return (
        <Card label={t('settings.workout')}>
            <CueToggles settings={settings} onChange={change} />
            {PAUSES.map((pause) => (
                <Segments
                    key={pause}
                    label={t(`settings.${pause}`)}
                    options={PAUSE_LENGTHS_S}
                    labelOf={(seconds) => (seconds ? format.duration(seconds) : t('settings.off'))}
                    value={settings[pause]}
                    onChange={(seconds) => change({ [pause]: seconds })}
                />
            ))}
            {permission === 'denied' && <NotificationsOff openSettings={openSettings} />}
            {openExactAlarmSettings && (
                <ListRow
                    icon="alarm-outline"
                    title={t('settings.exactAlarms')}
                    detail={t('settings.exactAlarmsHint')}
                    onPress={() => void openExactAlarmSettings()}
                />
            )}
        </Card>
    );
};
