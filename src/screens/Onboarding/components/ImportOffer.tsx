export const ImportOffer: (props: { finishOnboarding: () => void }) => null = () => null;
