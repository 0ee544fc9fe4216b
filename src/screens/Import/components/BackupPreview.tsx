import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@src/components/fields/Toggle/Toggle';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { JobPage } from '@src/components/transfer/JobPage/JobPage';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { localDateOf } from '@src/core/time/localDate';
import { useRestoreBackup, type Opened } from '@src/data/transfer/receiving';
import { useHoldings } from '@src/data/transfer/sending';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';

const LISTED = [
    'routine',
    'session',
    'customExercise',
    'foodEntry',
    'recipe',
    'mealPlan',
    'weightLog',
    'video',
] as const;

interface Holdings {
    counts: Record<string, number>;
    videos: readonly unknown[];
}

const countOf = (kind: (typeof LISTED)[number], { counts, videos }: Holdings) =>
    kind === 'video' ? videos.length : (counts[kind] ?? 0);

export const BackupPreview = ({ unlocked, manifest }: Opened<'backup'>) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const onPhone = useHoldings().data ?? { counts: {}, videos: [] };
    const [dialog, confirm] = useConfirm();
    const [removesOthers, setRemovesOthers] = useState(false);
    const job = useRestoreBackup(() => {
        showToast(t('transfer.restore.done'));
        navigator.popTo('Home', { screen: 'Today' });
    });

    const restore = () => job.start({ unlocked, removesOthers });
    const askThenRestore = () =>
        confirm({
            title: t('transfer.restore.confirm'),
            message: t('transfer.restore.confirmHint'),
            confirmLabel: t('transfer.restore.replace'),
            isDestructive: true,
            onConfirm: restore,
        });
    const kinds = LISTED.filter(
        (kind) => kind === 'routine' || countOf(kind, manifest) + countOf(kind, onPhone) > 0,
    );

    return (
        <JobPage
            title={t('transfer.restore.title')}
            job={job}
            doing={t('transfer.restore.working')}
            footer={
                <Button
                    grows
                    label={t('transfer.restore.title')}
                    onPress={removesOthers ? askThenRestore : restore}
                />
            }
        >
            <Stack gap="tight">
                <Text variant="heading" role="heading">
                    {t('transfer.restore.from', {
                        date: format.date(localDateOf(manifest.createdAt)),
                        time: format.time(manifest.createdAt),
                    })}
                </Text>
                <Text color="muted">{t('transfer.restore.about')}</Text>
            </Stack>
            <Card>
                <Toggle
                    label={t('transfer.restore.removeOthers')}
                    hint={t(
                        removesOthers
                            ? 'transfer.restore.removesOthers'
                            : 'transfer.restore.keepsOthers',
                    )}
                    isOn={removesOthers}
                    onChange={setRemovesOthers}
                />
            </Card>
            <Card label={t('transfer.restore.inside')} gap="small">
                {kinds.map((kind) => (
                    <ListRow
                        key={kind}
                        title={t(`transfer.kind.${kind}`)}
                        detail={t('transfer.restore.onPhone', {
                            amount: format.number(countOf(kind, onPhone)),
                        })}
                        trailing={
                            <Text variant="subheading">
                                {format.number(countOf(kind, manifest))}
                            </Text>
                        }
                    />
                ))}
            </Card>
            {dialog}
        </JobPage>
    );
};
