export const AccountBackground = () => null;
