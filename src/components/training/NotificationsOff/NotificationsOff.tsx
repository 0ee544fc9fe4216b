import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice/Notice';

interface NotificationsOffProps {
    /** Defaults to the message about workout cues. */
    message?: string;
    openSettings?: () => Promise<void>;
}

export const NotificationsOff = ({ message, openSettings }: NotificationsOffProps) => {
    const { t } = useTranslation();
    return (
        <Notice
            icon="notifications-off"
            message={message ?? t('settings.notificationsDenied')}
            action={
                openSettings && {
                    label: t('common.openSettings'),
                    onPress: () => void openSettings(),
                }
            }
        />
    );
};
