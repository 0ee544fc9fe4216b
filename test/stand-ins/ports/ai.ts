export const aiStandIns = () => ({});
