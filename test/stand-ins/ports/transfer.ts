export const transferStandIns = () => ({});
