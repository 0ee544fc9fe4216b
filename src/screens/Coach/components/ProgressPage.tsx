import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Icon } from '@src/components/ui/Icon/Icon';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Ring } from '@src/components/ui/Ring/Ring';
import { Text } from '@src/components/ui/Text/Text';
import { usePlanProgress } from '@src/data/ai/coach';

export const ProgressPage = ({ actions }: { actions: IconButtonProps[] }) => {
    const { t } = useTranslation();
    const progress = usePlanProgress();
    const percentText = `${Math.round((progress ?? 0) * 100)}%`;

    return (
        <Page title={t('common.drawer.Coach')} actions={actions}>
            <Stack grows gap="block" align="center" justify="center">
                <Ring size={148} share={progress ?? 0} label={percentText}>
                    {progress === null ? (
                        <Icon name="cloud-offline-outline" size={36} color="muted" />
                    ) : (
                        <Text variant="display" maxScale={1.2}>
                            {percentText}
                        </Text>
                    )}
                </Ring>
                <Stack gap="tight">
                    <Text variant="heading" align="center" role="heading">
                        {t('ai.coach.building')}
                    </Text>
                    <Text color="muted" align="center">
                        {t('ai.coach.buildingHint')}
                    </Text>
                </Stack>
            </Stack>
            {progress === null && <Notice tone="offline" message={t('ai.coach.waiting')} />}
        </Page>
    );
};
