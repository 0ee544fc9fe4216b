import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Section } from '@src/components/layout/Section/Section';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { Programme } from '@src/core/routines/routine';
import {
    buildStarterProgramme,
    STARTER_CATEGORIES,
    type StarterId,
} from '@src/core/routines/starters';
import { useExerciseLibrary } from '@src/data/exercises';
import { useAddRoutines } from '@src/data/routines';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator, type ScreenProps } from '@src/navigation/params';

export const StartersScreen = ({ route }: ScreenProps<'Starters'>) => {
    const { weekday } = route.params;
    const { t } = useTranslation();
    const { describeProgramme } = useTrainingText();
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
        const exerciseNames = programme.items.map(
            ({ exerciseId }) => library.byId.get(exerciseId)?.name,
        );
        return (
            <Card key={starterId} gap="tight">
                <ListRow
                    title={name}
                    detail={describeProgramme(programme)}
                    actions={[
                        {
                            icon: 'add',
                            fill: 'accent',
                            label: t('starters.addNamed', { name }),
                            isDisabled: isPending,
                            onPress: () => addStarter(name, programme),
                        },
                    ]}
                />
                <Text variant="small">{compact(uniq(exerciseNames)).join(', ')}</Text>
            </Card>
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
