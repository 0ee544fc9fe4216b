import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button } from './browser';

/** The file has a meaningless name and type, as after a messenger has renamed it. */
export const chooseFile = async (
    page: Page,
    content: Uint8Array | string,
    buttonLabel = 'Choose a file',
) => {
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, buttonLabel).click(),
    ]);
    await fileChooser.setFiles({
        name: 'DOC-0001',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
    });
};

/** The browser's equivalent of "Open with". */
export const dropFile = (page: Page, content: Uint8Array) =>
    page.evaluate(
        (bytes) => {
            const dataTransfer = new DataTransfer();
            dataTransfer.items.add(new File([Uint8Array.from(bytes)], 'DOC-0001'));
            window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
        },
        [...content],
    );

/** In a browser, the share sheet is a download. */
export const captureSharedFile = async (page: Page, buttonLabel: string | RegExp) => {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        button(page, buttonLabel).click(),
    ]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
};
