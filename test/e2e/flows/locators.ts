import type { Locator, Page } from '@playwright/test';

/** Screens below the top of a stack stay in the document, hidden. */
export function findText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function findButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function findField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function findTeamRow(page: Page, name: string): Locator {
  return page
    .getByTestId('team-row')
    .filter({ has: page.getByText(name, { exact: true }), visible: true });
}

export function findScanResult(page: Page): Locator {
  return page.getByTestId('scan-result');
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return findButton(scope, name).click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
