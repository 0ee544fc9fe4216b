export const TransferBackground = () => null;
