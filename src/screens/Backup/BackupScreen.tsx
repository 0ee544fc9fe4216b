import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { JobPage } from '@src/components/transfer/JobPage/JobPage';
import { PackOptions } from '@src/components/transfer/PackOptions/PackOptions';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import type { Packing } from '@src/core/packages/manifest';
import { usePickFile } from '@src/data/transfer/receiving';
import {
    useHoldings,
    useLockedWorkoutCount,
    usePassphraseMaker,
    useSendBackupOrTable,
} from '@src/data/transfer/sending';
import { useFormat } from '@src/i18n/format';

const TABLES = [
    { subject: 'workouts', kind: 'session', icon: 'barbell-outline' },
    { subject: 'food', kind: 'foodEntry', icon: 'restaurant-outline' },
    { subject: 'weight', kind: 'weightLog', icon: 'scale-outline' },
] as const;

export const BackupScreen = () => {
    const { t } = useTranslation();
    const { language, unit, decimalMark, number } = useFormat();
    const holdings = useHoldings();
    const lockedCount = useLockedWorkoutCount().data ?? 0;
    const job = useSendBackupOrTable(() => showToast(t('transfer.shareFailed'), { isError: true }));
    const suggestPassword = usePassphraseMaker();
    const pickFile = usePickFile();
    const [packing, setPacking] = useState<Packing>({ hasVideos: true, password: null });

    return (
        <JobPage
            title={t('transfer.backup.shortTitle')}
            job={job}
            doing={t('transfer.share.working')}
            footer={
                <Button
                    grows
                    submits
                    icon="share-outline"
                    label={t('transfer.backup.create')}
                    onPress={() => job.start(packing)}
                />
            }
        >
            <Loaded query={holdings}>
                {({ counts, videos }) => (
                    <>
                        <Card label={t('transfer.backup.full')}>
                            <Text variant="small" color="muted">
                                {t('transfer.backup.about')}
                            </Text>
                            <PackOptions
                                packing={packing}
                                onChange={setPacking}
                                videos={videos}
                                passwordHint={t('transfer.backup.passwordHint')}
                                suggestPassword={suggestPassword}
                            />
                        </Card>
                        <Card>
                            <ListRow
                                icon="folder-open-outline"
                                title={t('transfer.backup.restore')}
                                isDisabled={job.isRunning}
                                onPress={pickFile}
                            />
                        </Card>
                        <Card label={t('transfer.backup.tables')}>
                            {TABLES.map(({ subject, kind, icon }) => (
                                <ListRow
                                    key={subject}
                                    icon={icon}
                                    title={t(`transfer.backup.subject.${subject}`)}
                                    value={number(counts[kind] ?? 0)}
                                    trailing={<Icon name="share-outline" color="accentText" />}
                                    isDisabled={job.isRunning || !counts[kind]}
                                    onPress={() =>
                                        job.start({ subject, language, unit, decimalMark })
                                    }
                                />
                            ))}
                            {lockedCount > 0 && (
                                <Notice
                                    icon="lock-closed"
                                    message={t('transfer.backup.lockedLeftOut', {
                                        count: lockedCount,
                                    })}
                                />
                            )}
                        </Card>
                    </>
                )}
            </Loaded>
        </JobPage>
    );
};
