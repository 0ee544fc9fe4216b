/** The screen that a 401 (`SignIn`) or a 402 or 403 (`Paywall`) requires. */
export interface AccountPrompt {
    screen: 'SignIn' | 'Paywall';
    /** The failed request came from a user action, not from background sync. */
    isAwaited: boolean;
}

interface AppActivity {
    /** The top route of the root stack. */
    routeName: string | undefined;
    /** A workout is running or paused. */
    hasWorkout: boolean;
}

/** No prompt covers the timer. A background prompt also waits for the workout and any form to end. */
export const canShowPrompt = (
    { isAwaited }: AccountPrompt,
    { routeName, hasWorkout }: AppActivity,
) => (isAwaited ? routeName !== 'Timer' : routeName === 'Home' && !hasWorkout);
