import reader from 'zxing-wasm/reader/zxing_reader.wasm?url';

/** Points the reader that expo-camera uses at our own server; left alone, it fetches from a CDN. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({
    overrides: { locateFile: () => reader },
  });
}
