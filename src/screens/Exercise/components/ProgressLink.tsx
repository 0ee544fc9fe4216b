import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useNavigator } from '@src/navigation/params';

export const ProgressLink = ({ exerciseId }: { exerciseId: string }) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    return (
        <Card>
            <ListRow
                icon="trending-up"
                title={t('history.progress.link')}
                detail={t('history.progress.linkHint')}
                onPress={() => navigator.push('ExerciseProgress', { exerciseId })}
            />
        </Card>
    );
};
