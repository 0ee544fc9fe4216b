import { pick } from 'es-toolkit';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { settingsSchema } from '@src/core/settings';
import type { Command } from '@src/core/timer/clock';
import { PLAIN_OPTIONS } from '@src/core/timer/plan';
import { getDisplayedSeconds, phaseOf, setOf } from '@src/core/timer/run';
import { formatFor } from '@src/i18n/format';
import { createNarrator } from '@src/i18n/narrator';
import { translatorFor } from '@src/i18n/translator';
import { createHistoryService } from '@src/services/history';
import { createWorkoutRunner } from '@src/services/workout/runner';
import { aRoutine } from './records';
import { testPhone } from './testPhone';

const HEARTBEAT_INTERVAL_MS = 200;

/** A test phone whose workout runner is restored and has a narrator, as after the app's start-up. */
export const createWorkoutPhone = async ({
    language = 'en',
    unit = 'kg',
    settings = {},
    ...overrides
} = {}) => {
    const phone = await testPhone(overrides);
    const runner = phone.resolve(createWorkoutRunner);
    const narrator = createNarrator(
        translatorFor(language).t,
        formatFor(language, unit, phone.device.region),
    );
    await runner.restore();
    runner.setVoice({ narrator, settings: settingsSchema.parse(settings) });

    return {
        ...phone,
        runner,
        startWorkout: async (routine = aRoutine()) => {
            await runner.start({
                routineId: routine.id,
                name: routine.name,
                locked: routine.locked,
                programme: pick(routine, ['items', 'blocks']),
                options: PLAIN_OPTIONS,
                names: { 'barbell-bench-press': 'Bench press' },
            });
            await flushPromises();
        },
        sendCommand: async (command: Command) => {
            runner.send(command);
            await flushPromises();
        },
        runWithHeartbeat: async (seconds: number) => {
            for (let elapsed = 0; elapsed < seconds * 1000; elapsed += HEARTBEAT_INTERVAL_MS) {
                phone.clock.now += HEARTBEAT_INTERVAL_MS;
                phone.signals.heartbeat?.onBeat();
                await flushPromises();
            }
        },
        /** No JavaScript runs for `seconds`; one tick follows. */
        suspendFor: async (seconds: number) => {
            phone.clock.now += seconds * 1000;
            runner.tick();
            await flushPromises();
        },
        /** Kills the process, and starts another on the same storage after `downtimeS`. */
        restartAfter: (downtimeS: number) => {
            runner.store.setState({ workout: null });
            phone.clock.now += downtimeS * 1000;
            return createWorkoutPhone(
                pick(phone, ['clock', 'now', 'storage', 'openSql', 'notifier']),
            );
        },
        getPosition: () => {
            const { plan, session } = runner.store.getState().workout;
            const phase = phaseOf(plan, session.cursor);
            return {
                kind: phase.kind,
                seconds: getDisplayedSeconds(phase, session.cursor, phone.now()),
                setNumber: setOf(plan, phase)?.number,
                exerciseId: setOf(plan, phase)?.item.exerciseId,
                isPaused: session.cursor.pausedAt !== null,
                loggedSetCount: session.cursor.log.length,
            };
        },
        listSessions: async () =>
            (await phone.resolve(createHistoryService).listPage(null)).sessions,
    };
};
