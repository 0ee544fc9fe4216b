import { useServiceContext } from '../context';

/** Returns a function that moves the PNG at `imageUri` to the outbox and opens the share sheet. */
export const useShareImage = (baseName: string) => {
    const { files } = useServiceContext();
    const fileName = `repique-${baseName}.png`;
    return async (imageUri: string) => {
        await files.adopt('outbox', fileName, imageUri);
        await files.share(fileName, 'image/png');
    };
};
