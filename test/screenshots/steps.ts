import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

export type Step = (page: Page, t: TFunction) => Promise<unknown>;

/** `key` is a translation key, so one list of shots serves both languages. */
export function pressButton(key, values = {}): Step {
  return (page, t) => {
    const name = t(key, values);
    return page.getByRole('button', { name, disabled: false }).first().click();
  };
}

export function pressText(text: string): Step {
  return (page) => page.getByText(text).last().click();
}

export function fillField(key, text: string): Step {
  return async (page, t) => {
    const field = page.getByLabel(t(key), { exact: true }).and(page.locator('input'));
    await field.fill(text);
    await field.blur();
  };
}

export function scrollBy(distance: number): Step {
  return async (page) => {
    await page.waitForTimeout(600);
    await page.mouse.move(160, 420);
    await page.mouse.wheel(0, distance);
  };
}

/** Changes the fake server once the screen has loaded, and waits for the screen to notice. */
export function changeServer(change: () => void, expectedKey): Step {
  return async (page, t) => {
    await page.waitForTimeout(1000);
    await page.evaluate(change);
    await page.getByText(t(expectedKey)).waitFor();
  };
}

export const waitForLog: Step = (page) => page.getByTestId('log-list').waitFor();

/** A log that is longer than the screen opens at its end, or at its likely cause. */
export const waitForLogScroll: Step = async (page) => {
  const list = await page.getByTestId('log-list').elementHandle();
  await page.waitForFunction((element) => element.scrollTop > 0, list);
};

export function openTab(key): Step {
  return (page, t) => page.getByLabel(t(key)).first().click();
}

/** Leaves the pointer down, halfway across the first card. */
export const dragIncidentCard: Step = async (page) => {
  await page.mouse.move(340, 180);
  await page.mouse.down();
  await page.mouse.move(200, 180, { steps: 10 });
};

export const confirmAction: Step = (page) =>
  page.getByRole('alertdialog').getByRole('button').last().click();
