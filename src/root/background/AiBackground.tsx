export const AiBackground = () => null;
