export const DeleteSection = () => null;
