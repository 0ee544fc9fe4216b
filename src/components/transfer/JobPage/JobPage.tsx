import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { JobState } from '@src/core/transfer/progress';
import { useTheme } from '@src/theme/theme';
import { Page } from '../../layout/Page/Page';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Button } from '../../ui/Button/Button';
import { Meter } from '../../ui/Meter/Meter';
import { Notice } from '../../ui/Notice/Notice';
import { Text } from '../../ui/Text/Text';

export const JobProblem = ({ problem }: { problem: NonNullable<JobState['problem']> }) => {
    const { t } = useTranslation();
    if (problem === 'failed') return <Notice tone="error" message={t('common.saveFailed')} />;
    return (
        <Notice
            tone={problem.reason === 'cancelled' ? 'info' : 'error'}
            message={t(`transfer.refusal.${problem.reason}`, { row: problem.row })}
        />
    );
};

interface JobPageProps {
    title: string;
    job: JobState;
    /** Says what is going on while the job runs. */
    doing: string;
    footer?: ReactNode;
    children?: ReactNode;
}

/** A page whose footer turns into progress and a way to cancel while its job runs. */
export const JobPage = ({ title, job, doing, footer, children }: JobPageProps) => {
    const { t } = useTranslation();
    const { colors, hasShortLines } = useTheme();
    const progress = (
        <>
            <Stack gap="small" grows style={hasShortLines && { minWidth: '100%' }}>
                <Row>
                    <ActivityIndicator color={colors.accentText} aria-hidden testID="loading" />
                    <Text variant="small" role="status" grows>
                        {doing}
                    </Text>
                </Row>
                <Meter share={job.share} label={doing} />
            </Stack>
            <Button
                grows={hasShortLines}
                variant="secondary"
                label={t('common.cancel')}
                onPress={job.cancel}
            />
        </>
    );
    return (
        <Page
            title={title}
            notice={job.problem && <JobProblem problem={job.problem} />}
            footer={job.isRunning ? progress : footer}
        >
            {children}
        </Page>
    );
};
