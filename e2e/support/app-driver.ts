import type { Page } from '@playwright/test';

import { listKeyLabels } from '@/test/support/key-labels';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview through roles and accessible names, as a screen reader user does. */
export function createAppDriver(page: Page) {
  function findByRole(role: Role, name: string | RegExp) {
    return page.getByRole(role, { name, exact: true });
  }

  function findText(text: string | RegExp) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async function pressButton(name: string | RegExp) {
    await findByRole('button', name).first().click();
  }

  return {
    page,
    findByRole,
    findText,
    pressButton,
    openTab: (name: string) => findByRole('tab', name).click(),
    selectOption: (name: string | RegExp) => findByRole('radio', name).last().click(),
    waitForText: (text: string | RegExp) => findText(text).first().waitFor(),

    async pressKeys(keysText: string) {
      for (const label of listKeyLabels(keysText)) await pressButton(label);
    },

    async fillFields(textsByLabel: Record<string, string>) {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await findByRole('textbox', label).fill(text);
      }
    },

    async chooseFile(buttonName: string, content: string | Buffer) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(buttonName);
      await (
        await fileChooser
      ).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) });
    },

    async downloadFile(buttonName: string) {
      const pendingDownload = page.waitForEvent('download');
      await pressButton(buttonName);
      const download = await pendingDownload;
      const chunks = await (await download.createReadStream()).toArray();
      return { name: download.suggestedFilename(), content: Buffer.concat(chunks) };
    },

    async scrollDown(distance: number) {
      const { width, height } = page.viewportSize()!;
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },

    /** Drags a row to the left and keeps holding it. `page.mouse.up()` completes the swipe. */
    async dragRowLeft(name: RegExp) {
      const { x, y, width, height } = (await findByRole('button', name).first().boundingBox())!;
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 150, y + height / 2, { steps: 10 });
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
