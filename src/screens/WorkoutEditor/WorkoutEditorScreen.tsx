import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { createPastSession, getStartTime, moveSessionStart } from '@src/core/sessions/sessionDraft';
import { useServiceContext } from '@src/data/context';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSessionDetails } from '@src/data/history';
import type { ScreenProps } from '@src/navigation/params';
import { SessionForm } from './components/SessionForm';

export const WorkoutEditorScreen = ({ route }: ScreenProps<'WorkoutEditor'>) => {
    const { sessionId, date } = route.params;
    const { t } = useTranslation();
    const { newId, now } = useServiceContext();
    const detailsQuery = useSessionDetails(sessionId);
    const libraryQuery = useExerciseLibrary();
    const title = t(sessionId ? 'history.editor.editTitle' : 'history.editor.newTitle');
    const details = detailsQuery.data;

    const createNewSession = () => {
        const session = createPastSession(newId(), t('history.workout.title'), now());
        return date ? moveSessionStart(session, date, getStartTime(session)) : session;
    };

    if (details === undefined || !libraryQuery.data) {
        return (
            <Page title={title}>
                <Pending queries={[detailsQuery, libraryQuery]} />
            </Page>
        );
    }
    return (
        <SessionForm
            title={title}
            library={libraryQuery.data}
            createDraft={() => details?.session ?? createNewSession()}
        />
    );
};
