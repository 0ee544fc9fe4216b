import { useTranslation } from 'react-i18next';
import { AiBlockerPage } from '@src/components/ai/AiBlockerPage/AiBlockerPage';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { useAccount } from '@src/data/account';
import { useAiAccess } from '@src/data/ai/access';
import { useCoach } from '@src/data/ai/coach';
import { ProgressPage } from './components/ProgressPage';
import { QuestionnairePage } from './questionnaire/QuestionnairePage';
import { ReviewPage } from './review/ReviewPage';

export const CoachScreen = () => {
    const { t } = useTranslation();
    const { isSignedIn } = useAccount();
    const access = useAiAccess('coach');
    const { isHydrated, request, plan, isPlanOpen, setIsPlanOpen } = useCoach();
    const title = t('common.drawer.Coach');

    if (!isHydrated) {
        return (
            <Page title={title}>
                <Pending />
            </Page>
        );
    }
    // A finished plan is on the phone, so reviewing it needs neither a connection nor quota.
    if (plan && isPlanOpen) return <ReviewPage plan={plan} />;

    const actions: IconButtonProps[] = plan
        ? [
              {
                  icon: 'document-text-outline',
                  label: t('ai.review.open'),
                  onPress: () => setIsPlanOpen(true),
              },
          ]
        : [];
    // A started plan is collected even after Pro has lapsed.
    if (request && isSignedIn) return <ProgressPage actions={actions} />;
    if (access.blocker) return <AiBlockerPage title={title} actions={actions} access={access} />;
    return <QuestionnairePage actions={actions} quota={access.quota} />;
};
