import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Columns } from '@src/components/layout/Columns/Columns';
import { Page } from '@src/components/layout/Page/Page';
import { RoundsField } from '@src/components/training/BlockFields/RoundsField';
import { TimeCapField } from '@src/components/training/BlockFields/TimeCapField';
import { RestField } from '@src/components/training/RestField/RestField';
import { SecondsField } from '@src/components/training/SecondsField/SecondsField';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import {
    QUICK_TIMER_KINDS,
    QUICK_TIMERS,
    quickProgramme,
    type QuickTimer,
} from '@src/core/routines/quickTimer';
import { SECOND_MS } from '@src/core/time/localDate';
import { planOf } from '@src/core/timer/plan';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useWorkoutLauncher } from '@src/navigation/hooks/useWorkoutLauncher';

export const QuickTimerScreen = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const [launchDialog, launchWorkout] = useWorkoutLauncher();
    const [timer, setTimer] = useState(QUICK_TIMERS.circuit);
    const { kind, rounds, workS, restS } = timer;
    const programme = quickProgramme(timer);

    const updateTimer = (changes: Partial<QuickTimer>) => setTimer({ ...timer, ...changes });
    const getKindLabel = (option: QuickTimer['kind']) =>
        option === 'circuit' ? t('timer.quick.intervals') : t(`routines.blockKind.${option}`);
    const startTimer = () => launchWorkout({ ...programme, name: getKindLabel(kind) });

    return (
        <Page
            title={t('timer.quick.title')}
            footer={
                <Button
                    grows
                    submits
                    icon="play"
                    label={t('routines.start')}
                    onPress={startTimer}
                />
            }
        >
            <Choice
                isLabelHidden
                label={t('timer.quick.kind')}
                options={QUICK_TIMER_KINDS}
                labelOf={getKindLabel}
                value={kind}
                onChange={(option) => setTimer(QUICK_TIMERS[option])}
            />
            <Card
                key={kind}
                label={joinDetails([
                    getKindLabel(kind),
                    kind !== 'forTime' && format.clock(planOf(programme).totalMs / SECOND_MS),
                ])}
            >
                <Text variant="small" color="muted">
                    {t(`routines.blockHint.${kind}`)}
                </Text>
                {kind === 'amrap' ? (
                    <TimeCapField
                        value={workS}
                        onChange={(value) => updateTimer({ workS: value })}
                    />
                ) : (
                    <Columns>
                        <RoundsField
                            value={rounds}
                            onChange={(value) => updateTimer({ rounds: value })}
                        />
                        {kind !== 'forTime' && (
                            <SecondsField
                                label={t(
                                    kind === 'emom'
                                        ? 'routines.fields.interval'
                                        : 'routines.fields.work',
                                )}
                                value={workS}
                                onChange={(value) => updateTimer({ workS: value })}
                            />
                        )}
                    </Columns>
                )}
                {(kind === 'circuit' || kind === 'tabata') && (
                    <RestField
                        label={t('routines.fields.rest')}
                        value={restS}
                        onChange={(value) => updateTimer({ restS: value })}
                    />
                )}
            </Card>
            {launchDialog}
        </Page>
    );
};
