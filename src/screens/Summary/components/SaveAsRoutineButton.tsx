import { useTranslation } from 'react-i18next';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { Session } from '@src/core/sessions/session';
import { useSaveAsRoutine } from '@src/data/history';

export const SaveAsRoutineButton = ({ session }: { session: Session }) => {
    const { t } = useTranslation();
    const { mutate: saveAsRoutine, isPending, isSuccess } = useSaveAsRoutine();
    if (isSuccess)
        return <Notice tone="success" message={t('starters.added', { name: session.name })} />;
    return (
        <Button
            variant="secondary"
            icon="bookmark-outline"
            label={t('history.workout.saveAsRoutine')}
            isBusy={isPending}
            onPress={() => saveAsRoutine(session)}
        />
    );
};
