import type { CameraView, PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';

/** `pictureRef` keeps the full-size picture in memory instead of a file. */
export const takePicture = (camera: CameraView) => camera.takePictureAsync({ pictureRef: true });

export const releasePicture = (picture: PictureRef): void => picture.release();

export const deleteCachedImage = (uri: string): void => new File(uri).delete();
