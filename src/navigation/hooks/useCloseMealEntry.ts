import { useNavigator } from '../params';

/** Returns a function that closes a screen that logged a whole meal, and AddFood if it opened it. */
export const useCloseMealEntry = () => {
    const navigator = useNavigator();
    return () => {
        const previousRoute = navigator.getState().routes.at(-2);
        navigator.pop(previousRoute?.name === 'AddFood' ? 2 : 1);
    };
};
