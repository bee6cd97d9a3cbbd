import { readFile } from 'node:fs/promises';
import { parsePasswordSheet } from '@ankpath/dev/testing/imports';
import type { Page } from '@playwright/test';
import { clickButton } from './actions';

/** Uploads `lines` as a CSV file on the Import screen. */
export async function chooseCsvFile(page: Page, ...lines: string[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

export async function downloadPasswordSheet(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download passwords'),
  ]);
  return parsePasswordSheet(await readFile(await download.path()));
}
