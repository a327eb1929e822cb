import { fetchLatestCode, getCodeField, requestCode } from '../support/auth';
import { chooseFiles } from '../support/media';

// An action receives `{ page, t, email }`. Controls are named by translation key.

/** Matches the translation as a whole name or as one of its parts, with any interpolated values. */
export function buildLabelPattern(t, key) {
  const label = t(key, { skipInterpolation: true });
  return new RegExp(
    `(^|· )${label.replace(/[.?+()]/g, '\\$&').replace(/{{.*?}}/g, '.+')}($|[:,]| ·)`,
  );
}

export function pressControl(key, role = 'button') {
  return async ({ page, t }) => {
    const dialog = page.getByRole('dialog').last();
    const scope = (await dialog.isVisible()) ? dialog : page;
    await scope
      .getByRole(role, { name: buildLabelPattern(t, key) })
      .first()
      .click();
  };
}

export function fillSearch(text) {
  return ({ page }) => page.getByRole('searchbox').fill(text);
}

export function attachFile(key, createFile) {
  return async ({ page, t }) => chooseFiles(page, await createFile(), t(key));
}

export function disconnectNetwork({ page }) {
  return page.context().setOffline(true);
}

export function submitEmail({ page, email }) {
  return requestCode(page, email);
}

export async function submitCode({ page, email }) {
  await getCodeField(page).fill(await fetchLatestCode(email));
}
