import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Stack } from '@src/components/layout/Stack/Stack';
import { JobPage } from '@src/components/transfer/JobPage/JobPage';
import { PasswordField } from '@src/components/transfer/PasswordField/PasswordField';
import { Button } from '@src/components/ui/Button/Button';
import type { ByteSource } from '@src/core/bytes';
import { useOpenFile } from '@src/data/transfer/receiving';
import { BackupPreview } from './BackupPreview';
import { LogPreview } from './LogPreview';
import { ImportStart } from './ImportStart';
import { PackagePreview } from './PackagePreview';

/** Finds out what a file is, asking for its password if need be, and shows its preview. */
export const OpenedFile = ({ source }: { source: ByteSource }) => {
    const { t } = useTranslation();
    const { start, result, ...job } = useOpenFile();
    const [password, setPassword] = useState('');
    useEffect(() => start({ source }), [start, source]);

    if (result?.status === 'package') return <PackagePreview {...result} />;
    if (result?.status === 'backup') return <BackupPreview {...result} />;
    if (result?.status === 'table') return <LogPreview table={result.table} />;

    const reason = job.problem === 'failed' ? job.problem : job.problem?.reason;
    const isWrong = reason === 'wrongPassword';
    const isAsking =
        result !== null || isWrong || (password !== '' && (!reason || reason === 'cancelled'));
    if (reason && !isAsking) return <ImportStart problem={job.problem} />;

    const unlock = () => start({ source, password });
    return (
        <JobPage
            title={t('transfer.start.title')}
            job={{ ...job, problem: null }}
            doing={t('transfer.start.opening')}
            footer={
                isAsking && (
                    <Button grows submits label={t('transfer.start.unlock')} onPress={unlock} />
                )
            }
        >
            {isAsking && (
                <Stack gap="block">
                    <EmptyState
                        icon="lock-closed-outline"
                        title={t('transfer.start.protected')}
                        message={t('transfer.start.protectedHint')}
                    />
                    <PasswordField
                        autoFocus
                        value={password}
                        onChange={setPassword}
                        error={isWrong ? t('transfer.refusal.wrongPassword') : undefined}
                        enterKeyHint="go"
                        onSubmitEditing={unlock}
                    />
                </Stack>
            )}
        </JobPage>
    );
};
