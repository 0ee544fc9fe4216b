import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SampleNotice } from '@src/components/ai/SampleNotice/SampleNotice';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Page } from '@src/components/layout/Page/Page';
import { Text } from '@src/components/ui/Text/Text';
import type { CoachPlan } from '@src/core/coach/plan';
import { useCoach } from '@src/data/ai/coach';
import { AdoptionFooter } from './AdoptionFooter';
import { MenusTab } from './MenusTab';
import { RoutinesTab } from './RoutinesTab';

const TABS = ['routines', 'menus'] as const;

export const ReviewPage = ({ plan }: { plan: CoachPlan }) => {
    const { t } = useTranslation();
    const { adoption, updatePlan, setIsPlanOpen } = useCoach();
    const [tab, setTab] = useState<(typeof TABS)[number]>('routines');
    const scrollRef = useRef<ScrollView>(null);
    // An adopted plan is edited through its routines and its meal plan.
    const onSwap = adoption ? undefined : updatePlan;

    const selectTab = (name: typeof tab) => {
        setTab(name);
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    };

    return (
        <Page
            title={t('ai.review.title')}
            actions={[
                { icon: 'add', label: t('ai.review.newPlan'), onPress: () => setIsPlanOpen(false) },
            ]}
            scrollRef={scrollRef}
            unpinsHeader
            header={
                <Segments
                    isLabelHidden
                    label={t('ai.review.title')}
                    options={TABS}
                    labelOf={(name) => t(`ai.review.${name}`)}
                    value={tab}
                    onChange={selectTab}
                />
            }
            footnote={
                <Text variant="caption" color="muted" align="center">
                    {t('onboarding.disclaimer')}
                </Text>
            }
            footer={<AdoptionFooter plan={plan} isAdopted={adoption !== null} />}
        >
            {plan.isSample && <SampleNotice />}
            {tab === 'routines' ? (
                <RoutinesTab plan={plan} onSwap={onSwap} />
            ) : (
                <MenusTab plan={plan} onSwap={onSwap} />
            )}
        </Page>
    );
};
