import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { PosterLayout } from '@src/components/progress/Poster/PosterLayout';
import { PosterPage } from '@src/components/progress/Poster/PosterPage';
import { PosterText } from '@src/components/progress/Poster/PosterText';
import { useShareImage } from '@src/data/progress/shareImage';
import { useFormat } from '@src/i18n/format';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { Medal } from './components/Medal';

export const MilestoneScreen = ({ route }: ScreenProps<'Milestone'>) => {
    const { milestone, date } = route.params;
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const shareImage = useShareImage(milestone.id);

    return (
        <PosterPage
            title={t('progress.milestones.reached')}
            onShare={shareImage}
            onClose={() => navigator.goBack()}
        >
            <PosterLayout
                background="accent"
                brandColor="onAccent"
                dateText={date && format.date(date)}
            >
                <Medal milestone={milestone} />
                <Stack gap="tight">
                    <PosterText size={32} variant="display" color="onAccent" align="center">
                        {t(`progress.milestones.headline.${milestone.unit}`, {
                            total: milestone.count,
                        })}
                    </PosterText>
                    <PosterText size={18} color="onAccent" align="center">
                        {t(`progress.milestones.tagline.${milestone.unit}`)}
                    </PosterText>
                </Stack>
            </PosterLayout>
        </PosterPage>
    );
};
