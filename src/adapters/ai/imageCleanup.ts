import type { PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';

export const deleteCachedImage = (uri: string): void => new File(uri).delete();

export const releasePicture = (picture: PictureRef): void => picture.release();
