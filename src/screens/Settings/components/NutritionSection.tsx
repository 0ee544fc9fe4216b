import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useReminders } from '@src/data/nutrition/reminders';
import { useNavigator } from '@src/navigation/params';

export const NutritionSection = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const enabledCount = useReminders().data?.filter(({ enabled }) => enabled).length ?? 0;
    return (
        <Card label={t('common.drawer.Nutrition')}>
            <ListRow
                icon="flag-outline"
                title={t('nutrition.targets.title')}
                detail={t('nutrition.targets.hint')}
                onPress={() => navigator.navigate('Targets')}
            />
            <ListRow
                icon="notifications-outline"
                title={t('nutrition.reminders.title')}
                detail={t('nutrition.reminders.count', { count: enabledCount })}
                onPress={() => navigator.navigate('Reminders')}
            />
            <ListRow
                icon="book-outline"
                title={t('nutrition.myFoods.title')}
                onPress={() => navigator.navigate('MyFoods', {})}
            />
        </Card>
    );
};
