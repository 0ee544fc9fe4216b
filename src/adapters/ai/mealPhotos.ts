import type { PictureRef } from 'expo-camera';
import {
    ImageManipulator,
    SaveFormat,
    type ImageManipulatorContext,
    type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_FORMAT } from '@src/core/ai/photo';
import type { MealPhotos } from '@src/ports/ai';
import { deleteCachedImage, releasePicture, takePicture } from './deviceImages';

const renderImage = (context: ImageManipulatorContext) =>
    context.renderAsync().finally(() => context.release());

const downscaleImage = (image: ImageRef) => {
    const scale = Math.min(1, PHOTO_FORMAT.maxSidePx / Math.max(image.width, image.height));
    const size = {
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
    };
    return renderImage(ImageManipulator.manipulate(image).resize(size));
};

/** Re-encodes the pixels, which drops EXIF data such as the location. */
const compressImage = async (source: string | PictureRef): Promise<string> => {
    // Rendering first applies the EXIF orientation, so width and height are the displayed ones.
    const original = await renderImage(ImageManipulator.manipulate(source));
    const downscaled = await downscaleImage(original).finally(() => original.release());
    const { uri, base64 } = await downscaled
        .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_FORMAT.jpegQuality, base64: true })
        .finally(() => downscaled.release());
    // `saveAsync` always writes a cache file.
    deleteCachedImage(uri);
    if (!base64) throw new Error('saveAsync returned no base64 data.');
    return base64;
};

export const mealPhotos: MealPhotos = {
    capturePhoto: async (camera) => {
        const picture = await takePicture(camera);
        return compressImage(picture).finally(() => releasePicture(picture));
    },

    pickPhoto: async () => {
        // The picker returns a copy in the app's cache, never the library's own file.
        const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
        return asset ? compressImage(asset.uri).finally(() => deleteCachedImage(asset.uri)) : null;
    },
};
