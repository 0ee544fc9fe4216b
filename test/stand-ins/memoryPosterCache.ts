export const createMemoryPosterCache = () => {
    const urls = new Set<string>();
    return {
        urls,
        prefetch: async (url: string) => urls.add(url),
        clear: async () => urls.clear(),
    };
};
