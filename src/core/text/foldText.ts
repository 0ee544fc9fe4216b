/** Lower case without accents, for comparing what people type. */
export const foldText = (text: string): string =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
