import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { test as baseTest } from './test';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const BAR_HEIGHT = 200;
const PIXELS_PER_MODULE = 4;

/** Writes a one-frame YUV4MPEG2 video that shows `code` as black bars on white. */
async function writeBarcodeVideo(path: string, code: string, format: BarcodeFormat): Promise<void> {
  const wasmFile = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });
  const { symbol, error } = await writeBarcode(code, { format });
  if (error) throw new Error(`cannot encode ${code} as ${format}: ${error}`);

  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, 255);
  const left = (FRAME_WIDTH - symbol.width * PIXELS_PER_MODULE) / 2;
  for (let y = (FRAME_HEIGHT - BAR_HEIGHT) / 2; y < (FRAME_HEIGHT + BAR_HEIGHT) / 2; y++) {
    symbol.data.subarray(0, symbol.width).forEach((brightness, moduleIndex) => {
      const offset = y * FRAME_WIDTH + left + moduleIndex * PIXELS_PER_MODULE;
      luma.fill(brightness, offset, offset + PIXELS_PER_MODULE);
    });
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const neutralChroma = Buffer.alloc(luma.length / 2, 128);
  writeFileSync(path, Buffer.concat([Buffer.from(header), luma, neutralChroma]));
}

type BarcodeFormat = 'EAN13' | 'EAN8' | 'UPCA' | 'UPCE';
type OpenCameraPage = (code: string, format?: BarcodeFormat) => Promise<Page>;

/**
 * `openCameraPage` returns a page whose camera is allowed and shows `code`. It launches a browser,
 * because Chromium takes the camera's video file as a command-line argument.
 */
export const test = baseTest.extend<{ openCameraPage: OpenCameraPage }>({
  async openCameraPage({ playwright, launchOptions }, runTest, testInfo) {
    const videoPath = testInfo.outputPath('barcode.y4m');
    const browser = await playwright.chromium.launch({
      ...launchOptions,
      args: [...(launchOptions.args ?? []), `--use-file-for-fake-video-capture=${videoPath}`],
    });
    const errors: Error[] = [];
    await runTest(async (code, format = 'EAN13') => {
      await writeBarcodeVideo(videoPath, code, format);
      const context = await browser.newContext({ permissions: ['camera'] });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error));
      return page;
    });
    await browser.close();
    baseTest.expect(errors).toEqual([]);
  },
});

export async function denyCameraPermission(page: Page): Promise<void> {
  // An empty grant denies every permission that is not listed.
  await page.context().grantPermissions([]);
}
