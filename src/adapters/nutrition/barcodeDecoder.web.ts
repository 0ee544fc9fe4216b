import { prepareZXingModule } from 'barcode-detector';
import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads the bundled WebAssembly binary. By default the decoder fetches it from a CDN. */
export const prepareBarcodeDecoder = once((): void =>
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } }),
);
