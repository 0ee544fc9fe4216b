export interface AccountParams {
    /** Returns to the calling screen once the user is signed in. `mode` defaults to `signIn`. */
    SignIn: { mode?: 'signIn' | 'signUp' } | undefined;
    /** Opens SignIn before a purchase if there is no session. */
    Paywall: undefined;
}
