import { uniq, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { useMenu, type MenuItem } from '@src/components/modals/Menu/useMenu';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import type { Routine } from '@src/core/routines/routine';
import { findNextRoutine } from '@src/core/routines/schedule';
import { useUpdateRoutine } from '@src/data/routines';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';

export const NoRoutineCard = ({ routines, weekday }: { routines: Routine[]; weekday: number }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { describeProgramme } = useTrainingText();
    const navigator = useNavigator();
    const { mutate: updateRoutine } = useUpdateRoutine();
    const [menu, openMenu] = useMenu();
    const next = findNextRoutine(routines, weekday);

    const createAssignItem = (routine: Routine): MenuItem => ({
        icon: 'barbell-outline',
        label: routine.name,
        detail: describeProgramme(routine),
        onPress: () =>
            updateRoutine({
                routine,
                edit: ({ weekdays }) => ({ weekdays: uniq([...weekdays, weekday]) }),
            }),
    });

    const openAssignMenu = () =>
        openMenu({
            title: t('today.assignTitle', { day: format.weekday(weekday, 'long') }),
            items: [
                ...routines.map(createAssignItem),
                {
                    icon: 'albums-outline',
                    label: t('starters.title'),
                    detail: t('today.startersHint'),
                    onPress: () => navigator.navigate('Starters', { weekday }),
                },
            ],
        });

    return (
        <Card>
            <Stack gap="hair">
                <Text variant="subheading" role="heading">
                    {t('today.noRoutine')}
                </Text>
                <Text variant="small" color="muted">
                    {next
                        ? t('today.nextRoutine', {
                              name: next.routine.name,
                              day:
                                  next.daysAhead === 1
                                      ? t('common.tomorrow')
                                      : upperFirst(format.weekday(next.weekday, 'long')),
                          })
                        : t('today.noRoutineHint')}
                </Text>
            </Stack>
            <Row wraps>
                <Button
                    grows
                    variant={next ? 'secondary' : 'primary'}
                    label={t('routines.create')}
                    onPress={() => navigator.navigate('RoutineEditor', { weekday })}
                />
                <Button
                    grows
                    variant="secondary"
                    label={t('today.assign')}
                    onPress={openAssignMenu}
                />
            </Row>
            {routines.length === 0 && (
                <Button
                    variant="quiet"
                    icon="albums-outline"
                    label={t('starters.title')}
                    onPress={() => navigator.navigate('Starters', { weekday })}
                />
            )}
            {menu}
        </Card>
    );
};
