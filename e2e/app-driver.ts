import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit/string';

import { createI18n } from '@/i18n/create-i18n';

export interface RoundFields {
  taker: string;
  contract?: string;
  partner?: string;
  oudlers?: number;
  points?: number;
}

/** An iPhone's insets on a tall viewport, and a status bar alone on a short one. */
async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  const insets = page.viewportSize().height > 800 ? { top: 47, bottom: 34 } : { top: 24 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Operates the preview by role and label, in the language of `locale`. */
export function createAppDriver(
  page: Page,
  previewUrl: string,
  locale: string,
  fontScale?: number,
) {
  const { t } = createI18n(locale);

  /** A string `name` matches a whole label, or its leading comma-separated parts. */
  function getControl(role, name: string | RegExp) {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${escapeRegExp(name).replace(/\s/g, '\\s')}(,|$)`)
        : name;
    return page.getByRole(role, { name: pattern });
  }

  function getLabels(pattern: RegExp) {
    return page
      .getByLabel(pattern)
      .filter({ visible: true })
      .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  }

  function tapButton(name: string | RegExp) {
    return getControl('button', name).tap();
  }

  function selectOption(groupLabel: string, optionLabel: string | number, role = 'radio') {
    return getControl(role, `${groupLabel}, ${optionLabel}`).tap();
  }

  function fillField(label: string, text: string) {
    return getControl('textbox', label).fill(text);
  }

  async function openUrl(url: string) {
    await emulateSafeArea(page);
    const pageUrl = new URL(url, previewUrl);
    if (fontScale) {
      pageUrl.searchParams.set('fontScale', String(fontScale));
    }
    await page.goto(pageUrl.href);
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 60_000 });
  }

  async function typeOnKeypad(value: number) {
    for (const digit of String(Math.floor(value))) {
      await tapButton(digit);
    }
    if (!Number.isInteger(value)) {
      await tapButton(t('common.keypad.half'));
    }
  }

  /** From the scoreboard, fills Round entry without saving. */
  async function fillRound({
    taker,
    contract = 'garde',
    partner,
    oudlers = 2,
    points = 47,
  }: RoundFields) {
    await tapButton(taker);
    await selectOption(t('tarot.contract'), t(`tarot.contracts.${contract}`));
    if (partner) {
      await selectOption(t('tarot.partner'), partner);
    }
    await selectOption(t('roundEntry.attackOudlers'), oudlers);
    await typeOnKeypad(points);
  }

  async function pickFile(buttonLabel: string, content: string | Buffer, mimeType = 'text/plain') {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tapButton(buttonLabel),
    ]);
    await fileChooser.setFiles({ name: 'picked-file', mimeType, buffer: Buffer.from(content) });
  }

  async function downloadFile(buttonLabel: string) {
    const [download] = await Promise.all([page.waitForEvent('download'), tapButton(buttonLabel)]);
    return readFile(await download.path());
  }

  return {
    page,
    t,
    getControl,
    getLabels,
    tapButton,
    selectOption,
    fillField,
    openUrl,
    typeOnKeypad,
    fillRound,
    pickFile,
    downloadFile,
  };
}

export type AppDriver = ReturnType<typeof createAppDriver> & { expectedConsoleError?: RegExp };
