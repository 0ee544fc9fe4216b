import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useNavigator } from '@src/navigation/params';

export const DataSection = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    return (
        <Card label={t('transfer.yourData')}>
            <ListRow
                icon="download-outline"
                title={t('transfer.start.title')}
                detail={t('transfer.start.hint')}
                onPress={() => navigator.navigate('Import')}
            />
            <ListRow
                icon="archive-outline"
                title={t('transfer.backup.title')}
                detail={t('transfer.backup.hint')}
                onPress={() => navigator.navigate('Backup')}
            />
            <ListRow
                icon="share-outline"
                title={t('common.share')}
                detail={t('transfer.share.hint')}
                onPress={() => navigator.navigate('Share')}
            />
        </Card>
    );
};
