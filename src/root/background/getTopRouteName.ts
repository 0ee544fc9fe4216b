import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';

/** The top route of the root stack, which is `Home` for every drawer screen. */
export const getTopRouteName = (navigation: NavigationContainerRef<ParamListBase>) =>
    navigation.getRootState()?.routes.at(-1)?.name;
