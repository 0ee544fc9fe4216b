/** No-op: expo-camera includes a native decoder on iOS and Android. */
export const prepareBarcodeDecoder = (): void => undefined;
