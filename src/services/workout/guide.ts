import { dueCue, NOTHING_CUED, type Cue } from '@src/core/timer/cues';
import type { Workout } from '@src/core/timer/liveSession';
import type { Voice } from '@src/core/timer/narrator';
import { isEffort } from '@src/core/timer/plan';
import { phaseOf } from '@src/core/timer/run';
import type { Dependencies } from '@src/ports/dependencies';
import type { HeartbeatOptions } from '@src/ports/signals';
import { createPhaseAlerts } from './phaseAlerts';

const TICK_MS = 100;

/** Everything a workout does outside its own state: the ticks, sounds, words and notifications. */
export const createGuide = (
    { signals, notifier, device, now }: Dependencies,
    { onBeat, onRemote }: Pick<HeartbeatOptions, 'onBeat' | 'onRemote'>,
) => {
    const alerts = createPhaseAlerts(notifier);
    let voice: Voice | undefined;
    let workout: Workout | null = null;
    let cued = NOTHING_CUED;
    let ticker: ReturnType<typeof setInterval> | undefined;
    let isBeating = false;

    const syncPhaseAlerts = () => {
        if (workout && voice) alerts.syncAlerts(workout, voice, isBeating, now());
    };

    /** Until the heartbeat has proved itself, as many notifications as fit are scheduled. */
    const setBeating = (isNowBeating: boolean) => {
        if (isBeating === isNowBeating) return;
        isBeating = isNowBeating;
        syncPhaseAlerts();
    };

    const startTicking = ({ session }: Workout, { settings }: Voice) => {
        ticker = setInterval(onBeat, TICK_MS);
        signals.keepScreenOn(true);
        if (!settings.runsInBackground) return signals.stopHeartbeat();
        signals.startHeartbeat({
            title: session.name,
            isAudible: settings.hasVoice || settings.hasBeeps,
            onRemote,
            onLost: () => setBeating(false),
            onBeat: () => {
                setBeating(true);
                onBeat();
            },
        });
    };

    const stopTicking = () => {
        if (ticker === undefined) return;
        clearInterval(ticker);
        ticker = undefined;
        isBeating = false;
        signals.keepScreenOn(false);
    };

    const signal = (cue: Cue, current: Workout, { narrator, settings }: Voice) => {
        if (cue.kind === 'count') {
            if (settings.hasBeeps) signals.play('count');
            return;
        }
        const { cursor } = current.session;
        const phase = phaseOf(current.plan, cursor);
        if (settings.hasBeeps && !cue.isLate)
            signals.play(phase ? (isEffort(phase) ? 'work' : 'rest') : 'finish');
        if (settings.hasVibration && !cue.isLate) signals.vibrate();
        if (settings.hasVoice && (phase || !cue.isLate))
            signals.speak(narrator.speech(current, cursor.phaseIdx), narrator.language);
    };

    const tick = () => {
        if (!workout || !voice) return;
        const { cursor } = workout.session;
        const due = dueCue(workout.plan, cursor, cued, now());
        cued = due.cued;
        if (due.cue) signal(due.cue, workout, voice);
        if (!device.isForeground.get()) alerts.preemptDueAlert(cursor.visit, now());
    };

    const stop = () => {
        workout = null;
        cued = NOTHING_CUED;
        stopTicking();
        signals.stopHeartbeat();
        alerts.cancelAllAlerts();
    };

    /** Call after every change to the workout. */
    const follow = (changed: Workout) => {
        workout = changed;
        const { cursor } = changed.session;
        const isOver = !phaseOf(changed.plan, cursor);
        // A workout that ends with nothing done has nothing to celebrate.
        if (!isOver || cursor.log.length > 0) tick();
        if (isOver) return stop();
        if (cursor.pausedAt !== null) {
            stopTicking();
            signals.pauseHeartbeat();
        } else if (ticker === undefined && voice) startTicking(changed, voice);
        syncPhaseAlerts();
    };

    return {
        tick,
        follow,
        stop,
        setVoice: (next: Voice) => {
            voice = next;
            stopTicking();
            if (workout) follow(workout);
        },
    };
};
