import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';
import { canShowPrompt } from '@src/core/account/prompt';
import { useAccount } from '@src/data/account';
import { useService } from '@src/data/context';
import { useWorkoutState } from '@src/data/workout';
import { createAccountStore } from '@src/services/account/store';
import { getTopRouteName } from './getTopRouteName';

/** Opens the account store's `prompt` as soon as `canShowPrompt` allows it. */
export const useAccountPrompt = () => {
    const navigation = use(NavigationContainerRefContext);
    const store = useService(createAccountStore);
    const prompt = useStore(store, (state) => state.prompt);
    const { isSignedIn, isSessionExpired, isPro } = useAccount();
    // A deferred prompt is obsolete if the user has signed in or renewed in the meantime.
    const isResolved = prompt?.screen === 'SignIn' ? isSignedIn : isPro;
    const hasWorkout = useWorkoutState(({ workout }) => workout !== null);

    useEffect(() => {
        if (!prompt || !navigation) return;
        const showPrompt = () => {
            const routeName = getTopRouteName(navigation);
            const isPending = store.getState().prompt === prompt;
            if (!isPending || !canShowPrompt(prompt, { routeName, hasWorkout })) return;
            store.setState({ prompt: null });
            if (isResolved) return;
            if (prompt.screen === 'Paywall') navigation.navigate('Paywall');
            else navigation.navigate('SignIn', { mode: isSessionExpired ? 'signIn' : 'signUp' });
        };
        showPrompt();
        return navigation.addListener('state', showPrompt);
    }, [prompt, isResolved, isSessionExpired, hasWorkout, navigation, store]);
};
