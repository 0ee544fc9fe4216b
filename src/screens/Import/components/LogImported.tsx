import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { RoutineRow } from '@src/components/transfer/RoutineRow/RoutineRow';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import type { SourceApp } from '@src/core/imports/layouts';
import type { ImportSummary } from '@src/core/imports/plan';
import type { Routine } from '@src/core/routines/routine';
import { usePickFile, useSaveOfferedRoutines } from '@src/data/transfer/receiving';
import { useNavigator } from '@src/navigation/params';
import { useUndoQuestion } from '../hooks/useUndoQuestion';
import { SummaryCard } from './SummaryCard';

interface LogImportedProps {
    id: string;
    app: SourceApp;
    summary: ImportSummary;
    offered: readonly Routine[];
}

export const LogImported = ({ id, app, summary, offered }: LogImportedProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const pickFile = usePickFile();
    const save = useSaveOfferedRoutines();
    const [undoDialog, askToUndo] = useUndoQuestion();
    const [ticked, setTicked] = useState(offered);
    const saveTicked = () =>
        save.mutate(ticked, { onSuccess: () => navigator.popTo('Home', { screen: 'Routines' }) });

    return (
        <Page
            title={t('transfer.start.title')}
            footer={
                <>
                    <Button
                        grows
                        variant={ticked.length > 0 ? 'secondary' : 'primary'}
                        label={t('common.done')}
                        onPress={() => navigator.goBack()}
                    />
                    {ticked.length > 0 && (
                        <Button
                            grows
                            label={t('transfer.log.saveRoutines', { count: ticked.length })}
                            isBusy={save.isPending}
                            onPress={saveTicked}
                        />
                    )}
                </>
            }
        >
            <Notice tone="success" message={t('transfer.log.done')} />
            <SummaryCard app={app} summary={summary} />
            {offered.length > 0 && (
                <Card label={t('transfer.log.routines')}>
                    <Text variant="small" color="muted">
                        {t('transfer.log.routinesHint')}
                    </Text>
                    {offered.map((routine) => (
                        <RoutineRow
                            key={routine.id}
                            routine={routine}
                            role="checkbox"
                            isChecked={ticked.includes(routine)}
                            onPress={() => setTicked(xor(ticked, [routine]))}
                        />
                    ))}
                </Card>
            )}
            <Card gap="tight">
                <ListRow
                    icon="folder-open-outline"
                    title={t('transfer.log.chooseAnother')}
                    onPress={pickFile}
                />
                <ListRow
                    icon="arrow-undo-outline"
                    title={t('transfer.log.undo')}
                    onPress={() => askToUndo(id)}
                />
            </Card>
            {undoDialog}
        </Page>
    );
};
