export const SignInOffer = () => null;
