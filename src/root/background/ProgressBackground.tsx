export const ProgressBackground = () => null;
