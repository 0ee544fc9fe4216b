export interface AccountParams {
    /** Returns to the calling screen once the user is signed in. `mode` defaults to `signIn`. */
    SignIn: { mode?: 'signIn' | 'signUp' } | undefined;
    /** Leads through SignIn by itself when nobody is signed in. */
    Paywall: undefined;
}
