import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { JobPage } from '@src/components/transfer/JobPage/JobPage';
import { Button } from '@src/components/ui/Button/Button';
import { Text } from '@src/components/ui/Text/Text';
import type { Answers } from '@src/core/imports/conventions';
import type { Choices } from '@src/core/imports/names/resolve';
import { summaryOf, type ImportPlan } from '@src/core/imports/plan';
import type { Table } from '@src/core/imports/table';
import { useApplyImport, usePickFile, usePlanImport } from '@src/data/transfer/receiving';
import { ImportStart } from './ImportStart';
import { LogImported } from './LogImported';
import { NameReview } from './NameReview';
import { QuestionCard } from './QuestionCard';
import { SkippedRows } from './SkippedRows';
import { SummaryCard } from './SummaryCard';

export const LogPreview = ({ table }: { table: Table }) => {
    const { t } = useTranslation();
    const pickFile = usePickFile();
    const [answers, setAnswers] = useState<Answers>({});
    const [choices, setChoices] = useState<Choices>({});
    // Kept here, so that the page holds still while a new answer is worked through.
    const [plan, setPlan] = useState<ImportPlan>();
    const { start: startPlan, ...planning } = usePlanImport(table, setPlan);
    const applying = useApplyImport();
    const [discardDialog] = useDiscardGuard(Object.keys(choices).length > 0 && !applying.result);
    const summary = useMemo(() => plan && summaryOf(plan), [plan]);
    useEffect(() => startPlan(answers), [startPlan, answers]);

    if (planning.problem) return <ImportStart problem={planning.problem} />;
    if (applying.result) return <LogImported app={table.layout.app} {...applying.result} />;

    const settled = plan?.questions.every(({ topic }) => answers[topic]) ? plan : undefined;
    const isEmpty = settled && !summary?.firstDate;

    return (
        <JobPage
            title={t('transfer.start.title')}
            job={planning.isRunning ? planning : applying}
            doing={t(planning.isRunning ? 'transfer.start.opening' : 'transfer.start.working')}
            footer={
                isEmpty ? (
                    <Button grows label={t('transfer.log.chooseAnother')} onPress={pickFile} />
                ) : (
                    <Button
                        grows
                        label={t('transfer.start.title')}
                        isDisabled={!settled}
                        onPress={() => settled && applying.start({ plan: settled, choices })}
                    />
                )
            }
        >
            {plan?.questions.map((question) => (
                <QuestionCard
                    key={question.topic}
                    {...question}
                    answers={answers}
                    onChange={setAnswers}
                />
            ))}
            {plan && !settled && (
                <Text variant="small" color="muted" align="center">
                    {t('transfer.log.answerFirst')}
                </Text>
            )}
            {isEmpty && (
                <Stack>
                    <EmptyState
                        icon="file-tray-outline"
                        title={t('transfer.log.nothingNew')}
                        message={t('transfer.log.nothingNewHint')}
                    />
                </Stack>
            )}
            {settled && summary && (
                <>
                    {!isEmpty && <SummaryCard app={settled.app} summary={summary} />}
                    {settled.names.length > 0 && (
                        <NameReview names={settled.names} choices={choices} onChange={setChoices} />
                    )}
                    {settled.skipped.length > 0 && (
                        <SkippedRows skipped={settled.skipped} table={table} />
                    )}
                </>
            )}
            {discardDialog}
        </JobPage>
    );
};
