import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { appOrigin } from '../../dev/backend/environment';
import { WEB_BUILD_DIRECTORY } from '../../dev/backend/webBuild';

// Screens beneath the current one stay mounted. Role queries skip them; text queries need `getText`.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function confirmDialog(page, buttonName) {
  return getButton(page.getByRole('dialog'), buttonName).click();
}

/** Waits until the device's storage holds `text`, so that it survives a restart. */
export function waitUntilStored(page, text) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .toContain(text);
}

/** Restarts without a network. As on a phone, the app's own files come from the device. */
export async function restartOffline(page, routePath = '/') {
  await page.route(`${appOrigin}/**`, (route) => {
    const file = path.join(
      WEB_BUILD_DIRECTORY,
      decodeURIComponent(new URL(route.request().url()).pathname),
    );
    const isAsset = path.extname(file) !== '' && existsSync(file);
    return route.fulfill({ path: isAsset ? file : path.join(WEB_BUILD_DIRECTORY, 'index.html') });
  });
  await page.context().setOffline(true);
  await page.goto(routePath);
}
