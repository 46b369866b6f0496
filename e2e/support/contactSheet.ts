import type { Browser } from '@playwright/test';

export interface SheetImage {
  content: Buffer;
  /** In points. */
  width: number;
}

/** Writes `images` side by side to one PNG file at `outputPath`. */
export async function writeContactSheet(
  browser: Browser,
  images: SheetImage[],
  outputPath: string,
): Promise<void> {
  const imageTags = images.map(
    ({ content, width }) =>
      `<img width="${width}" src="data:image/png;base64,${content.toString('base64')}">`,
  );
  const page = await browser.newPage({ deviceScaleFactor: 1.25 });
  await page.setContent(
    `<main style="display: flex; align-items: start; gap: 16px; padding: 16px; width: max-content; background: gray">${imageTags.join('')}</main>`,
  );
  await page.getByRole('main').screenshot({ path: outputPath });
  await page.close();
}
