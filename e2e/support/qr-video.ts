import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 8];
const NO_COLOUR = 128;

/** Writes a one-frame video of a QR code, for Chromium's fake camera. */
export async function writeQrVideo(path: string, text: string): Promise<void> {
  const wasm = createRequire(import.meta.url).resolve(
    'zxing-wasm/writer/zxing_writer.wasm',
  );
  const wasmBinary = new Uint8Array(await readFile(wasm)).buffer;
  prepareZXingModule({ overrides: { wasmBinary } });
  const { symbol } = await writeBarcode(text, { format: 'QRCode' });

  const light = Buffer.alloc(WIDTH * HEIGHT, 255);
  const side = symbol.width * MODULE;
  const corner = ((HEIGHT - side) / 2) * WIDTH + (WIDTH - side) / 2;
  symbol.data.forEach((shade, index) => {
    const [row, column] = [
      Math.floor(index / symbol.width),
      index % symbol.width,
    ];
    for (let line = 0; line < MODULE; line++) {
      const start = corner + (row * MODULE + line) * WIDTH + column * MODULE;
      light.fill(shade, start, start + MODULE);
    }
  });
  await writeFile(path, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    light,
    Buffer.alloc(light.length / 2, NO_COLOUR),
  ]);
}
