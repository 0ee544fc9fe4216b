import { AppState, type AppStateStatus } from 'react-native';

/** Sets the state of the preset's `AppState` mock, and calls its subscribed listeners. */
export const emitAppState = (state: AppStateStatus) => {
    AppState.currentState = state;
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([, listener], index) => {
        const isRemoved = results[index].value.remove.mock.calls.length > 0;
        if (!isRemoved) listener(state);
    });
};
