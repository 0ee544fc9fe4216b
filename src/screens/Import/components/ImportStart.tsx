import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { JobProblem } from '@src/components/transfer/JobPage/JobPage';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import type { JobState } from '@src/core/transfer/progress';
import type { Refusal } from '@src/core/transfer/refusal';
import { usePickFile } from '@src/data/transfer/receiving';
import { PastImports } from './PastImports';

const UNREADABLE: Refusal = { status: 'refused', reason: 'unreadable', row: 0 };

const APPS = [
    { app: 'strong', icon: 'barbell-outline' },
    { app: 'hevy', icon: 'barbell-outline' },
    { app: 'fitNotes', icon: 'barbell-outline' },
    { app: 'myFitnessPal', icon: 'restaurant-outline' },
    { app: 'other', icon: 'scale-outline' },
] as const;

export const ImportStart = ({ problem }: Pick<JobState, 'problem'>) => {
    const { t } = useTranslation();
    const pickFile = usePickFile();
    return (
        <Page
            title={t('transfer.start.title')}
            notice={problem && <JobProblem problem={problem === 'failed' ? UNREADABLE : problem} />}
            footer={
                <Button
                    grows
                    icon="folder-open-outline"
                    label={t('transfer.start.choose')}
                    onPress={pickFile}
                />
            }
        >
            <Stack gap="tight">
                <Text variant="title" role="heading">
                    {t('transfer.start.heading')}
                </Text>
                <Text color="muted">{t('transfer.start.about')}</Text>
            </Stack>
            <PastImports />
            <Card label={t('transfer.start.where')}>
                {APPS.map(({ app, icon }) => (
                    <ListRow
                        key={app}
                        icon={icon}
                        title={t(`transfer.app.${app}`)}
                        detail={t(`transfer.start.path.${app}`)}
                    />
                ))}
            </Card>
        </Page>
    );
};
