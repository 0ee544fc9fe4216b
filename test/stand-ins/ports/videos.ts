export const videosStandIns = () => ({});
