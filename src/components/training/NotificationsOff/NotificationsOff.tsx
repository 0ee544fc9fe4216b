import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice/Notice';

export const NotificationsOff = ({ openSettings }: { openSettings?: () => Promise<void> }) => {
    const { t } = useTranslation();
    return (
        <Notice
            icon="notifications-off"
            message={t('settings.notificationsDenied')}
            action={
                openSettings && {
                    label: t('common.openSettings'),
                    onPress: () => void openSettings(),
                }
            }
        />
    );
};
