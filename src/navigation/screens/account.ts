import { PaywallScreen } from '@src/screens/Paywall/PaywallScreen';
import { SignInScreen } from '@src/screens/SignIn/SignInScreen';
import type { FeatureScreens } from './featureScreens';

export const accountScreens: FeatureScreens = {
    stack: { SignIn: () => SignInScreen, Paywall: () => PaywallScreen },
};
