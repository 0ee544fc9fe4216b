import { noop, retry } from 'es-toolkit';
import type { CameraView } from 'expo-camera';

/** In a browser `onCameraReady` fires before the first frame, and a capture throws until then. */
export const takePicture = (camera: CameraView) =>
    retry(() => camera.takePictureAsync(), { retries: 30, delay: 100 });

/** The picture is a data URL, which is garbage collected. */
export const releasePicture = noop;

export const deleteCachedImage = (uri: string): void => URL.revokeObjectURL(uri);
