import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { CueToggles } from '@src/components/training/CueToggles/CueToggles';
import { NotificationsOff } from '@src/components/training/NotificationsOff/NotificationsOff';
import { isInSet } from '@src/core/timer/plan';
import { nextSetOf, setOf } from '@src/core/timer/run';
import { useDevice, useNotificationPermission } from '@src/data/device';
import { useSettings } from '@src/data/settings';
import { useSetCorrection } from '@src/navigation/hooks/useSetCorrection';
import { useNavigator } from '@src/navigation/params';
import { useDialLayout } from '../hooks/useDialLayout';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { AmrapPanel } from './AmrapPanel';
import { CurrentSetPanel } from './CurrentSetPanel';
import { Dial } from './Dial';
import { DialShortcuts } from './DialShortcuts';
import { EndSheet } from './EndSheet';
import { LoggedSetPanel } from './LoggedSetPanel';
import { NextSetCard } from './NextSetCard';
import { OpenEndedActions } from './OpenEndedActions';
import type { PhaseProps } from './phaseProps';
import { PlatesButton } from './PlatesButton';
import { PlatesSheet } from './PlatesSheet';
import { TimerControls } from './TimerControls';
import { WorkoutProgress } from './WorkoutProgress';

export const RunningWorkout = ({ workout, phase }: PhaseProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const isShortScreen = useIsShortScreen();
    const { diameter, marginTop } = useDialLayout();
    const [settings, changeSettings] = useSettings();
    const { openSettings } = useDevice();
    const { permission } = useNotificationPermission();
    // Sheet state lives here, so that an open sheet outlasts the phase it was opened in.
    const [openSheet, setOpenSheet] = useState<'sounds' | 'end' | null>(null);
    const [platesWeightKg, setPlatesWeightKg] = useState<number | null>(null);
    const [correctionSheet, openCorrection] = useSetCorrection(workout.session);
    const closeSheet = () => setOpenSheet(null);

    const { plan, session } = workout;
    const set = setOf(plan, phase);
    const isAmrap = set?.block?.kind === 'amrap';
    const upcomingSet = isInSet(phase) ? set : nextSetOf(plan, phase);

    return (
        <Page
            title={session.name}
            actions={[
                {
                    icon: 'list',
                    label: t('timer.plan.title'),
                    onPress: () => navigator.navigate('WorkoutPlan'),
                },
            ]}
            header={<WorkoutProgress workout={workout} phase={phase} />}
            footer={
                <Stack grows>
                    <NextSetCard workout={workout} phase={phase} />
                    <TimerControls
                        workout={workout}
                        phase={phase}
                        onEnd={() => setOpenSheet('end')}
                    />
                </Stack>
            }
        >
            <Stack gap={isShortScreen ? 'tight' : 'block'}>
                <View style={{ marginTop }}>
                    <Dial workout={workout} phase={phase} diameter={diameter} />
                    <DialShortcuts set={upcomingSet} onOpenSounds={() => setOpenSheet('sounds')} />
                </View>
                {set && isAmrap && <AmrapPanel set={set} session={session} />}
                {set && !isAmrap && isInSet(phase) && (
                    <CurrentSetPanel set={set} session={session} />
                )}
                {set && !isAmrap && !isInSet(phase) && (
                    <LoggedSetPanel
                        set={set}
                        workout={workout}
                        onCorrect={() => openCorrection(set.key)}
                    />
                )}
                {phase.kind === 'idle' && session.options.isOpenEnded && (
                    <OpenEndedActions lastSet={set} programme={session.programme} />
                )}
                {upcomingSet && <PlatesButton set={upcomingSet} onOpen={setPlatesWeightKg} />}
            </Stack>
            {permission === 'denied' && session.cursor.log.length === 0 && (
                <NotificationsOff openSettings={openSettings} />
            )}
            {correctionSheet}
            {platesWeightKg !== null && (
                <PlatesSheet
                    initialWeightKg={platesWeightKg}
                    onClose={() => setPlatesWeightKg(null)}
                />
            )}
            {openSheet === 'end' && (
                <EndSheet loggedSetCount={session.cursor.log.length} onClose={closeSheet} />
            )}
            {openSheet === 'sounds' && (
                <Sheet title={t('timer.sounds')} onClose={closeSheet}>
                    <CueToggles settings={settings} onChange={changeSettings} />
                </Sheet>
            )}
        </Page>
    );
};
