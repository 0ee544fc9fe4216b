import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Section } from '@src/components/layout/Section/Section';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { Programme } from '@src/core/routines/routine';
import {
    buildStarterProgramme,
    STARTER_CATEGORIES,
    type StarterId,
} from '@src/core/routines/starters';
import { useExerciseLibrary } from '@src/data/exercises';
import { useAddRoutines } from '@src/data/routines';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { StarterCard } from './components/StarterCard';

export const StartersScreen = ({ route }: ScreenProps<'Starters'>) => {
    const { weekday } = route.params;
    const { t } = useTranslation();
    const navigator = useNavigator();
    const libraryQuery = useExerciseLibrary();
    const { mutate: addRoutines, isPending } = useAddRoutines();

    const addStarter = (name: string, programme: Programme) =>
        addRoutines([{ ...programme, name, weekdays: weekday === undefined ? [] : [weekday] }], {
            onSuccess: () => {
                if (weekday === undefined) showToast(t('starters.added', { name }));
                navigator.goBack();
            },
        });

    const renderStarter = (starterId: StarterId, library: ExerciseLibrary) => {
        const name = t(`starters.name.${starterId}`);
        const programme = buildStarterProgramme(starterId, library);
        return (
            <StarterCard
                key={starterId}
                name={name}
                programme={programme}
                library={library}
                isAdding={isPending}
                onAdd={() => addStarter(name, programme)}
            />
        );
    };

    return (
        <Page title={t('starters.title')}>
            <Loaded query={libraryQuery}>
                {(library) =>
                    STARTER_CATEGORIES.map(({ category, starterIds }) => (
                        <Section key={category} title={t(`starters.category.${category}`)}>
                            {starterIds.map((starterId) => renderStarter(starterId, library))}
                        </Section>
                    ))
                }
            </Loaded>
        </Page>
    );
};
