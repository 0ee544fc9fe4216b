import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { itemFor } from '@src/core/routines/defaults';
import { useNewId } from '@src/data/device';
import { useExerciseLibrary } from '@src/data/exercises';
import { useRoutines } from '@src/data/routines';
import type { ScreenProps } from '@src/navigation/params';
import type { RoutineDraft } from '@src/state/routineDraft';
import { RoutineForm } from './components/RoutineForm';

export const RoutineEditorScreen = ({ route }: ScreenProps<'RoutineEditor'>) => {
    const { routineId, weekday, exerciseId } = route.params;
    const { t } = useTranslation();
    const newId = useNewId();
    const routinesQuery = useRoutines();
    const libraryQuery = useExerciseLibrary();
    const title = t(routineId ? 'routines.editor.editTitle' : 'routines.editor.newTitle');

    const routines = routinesQuery.data;
    const library = libraryQuery.data;
    if (!routines || !library) {
        return (
            <Page title={title}>
                <Pending queries={[routinesQuery, libraryQuery]} />
            </Page>
        );
    }

    const routine = routines.find(({ id }) => id === routineId);
    const createDraft = (): RoutineDraft => {
        if (routine) return pick(routine, ['name', 'weekdays', 'items', 'blocks']);
        const firstExercise = exerciseId && library.byId.get(exerciseId);
        return {
            name: '',
            weekdays: weekday === undefined ? [] : [weekday],
            items: firstExercise ? [itemFor(firstExercise, newId())] : [],
            blocks: [],
        };
    };

    return (
        <RoutineForm
            title={title}
            routine={routine}
            defaultName={
                routine?.name ?? t('routines.editor.defaultName', { number: routines.length + 1 })
            }
            library={library}
            createDraft={createDraft}
        />
    );
};
