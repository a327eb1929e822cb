import { readdirSync } from 'node:fs';
import path from 'node:path';
import { seedCampus } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/testLogins';
import { signIn } from '../support/auth';
import { db, expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/page';
import { buildLabelPattern, pressControl } from './actions';
import { auditScreen, waitUntilIdle } from './audit';
import { seedVariant } from './seed';
import { STATES_BY_ACCOUNT } from './states';
import { saveScreenshot, VARIANTS } from './variants';

const ROUTE_DIRECTORY = path.join(__dirname, '../../mobile/app');
const PARAMETER_PATTERN = /\[(.+)\]/;

async function signInAs(page, accountName, email) {
  const login = TEST_LOGINS.find(({ account }) => account.id === accountName);
  if (!login) return signIn(page, email);
  await page.goto('/');
  await getButton(page, login.label).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

async function closeDialogs(page) {
  const dialogs = page.locator('[aria-modal=true]');
  for (let count = await dialogs.count(); count > 0; count--) {
    await page.keyboard.press('Escape');
    await expect(dialogs).toHaveCount(count - 1);
  }
}

async function openState(session, [, location, expectedKey, ...actions]) {
  const { page, t, ids } = session;
  if (location) {
    await page.context().setOffline(false);
    await page.goto(location.replace(PARAMETER_PATTERN, (_, value) => ids[value] ?? value));
  }
  for (const action of actions) {
    await waitUntilIdle(page);
    await (typeof action === 'string' ? pressControl(action) : action)(session);
  }
  const pattern = buildLabelPattern(t, expectedKey);
  await expect(getText(page, pattern).or(getButton(page, pattern)).first()).toBeVisible();
  await waitUntilIdle(page);
}

async function auditVariant(openDevice, { name, t, deviceOptions }, { emails, ids }) {
  for (const [accountName, states] of Object.entries(STATES_BY_ACCOUNT)) {
    const page = await openDevice(deviceOptions);
    const email = emails[accountName];
    if (accountName !== 'visitor') await signInAs(page, accountName, email);
    for (const state of states) {
      const title = `${name}/${state[0]}`;
      await test.step(title, async () => {
        await openState({ page, t, email, ids }, state);
        await saveScreenshot(page, title);
        expect.soft(await auditScreen(page), title).toEqual([]);
        await closeDialogs(page);
      });
    }
    await page.close();
  }
}

test('the table of states covers every route', () => {
  const normalizeRoute = (route) => route.replace(PARAMETER_PATTERN, '[]').replace(/\?.*/, '');
  const routes = readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(.+?\)|(\/index)?\.tsx$/g, '') || '/');
  const locations = Object.values(STATES_BY_ACCOUNT)
    .flat()
    .flatMap(([, location]) => location ?? []);

  expect(new Set(locations.map(normalizeRoute))).toEqual(new Set(routes.map(normalizeRoute)));
});

test('every screen is accessible and fits the viewport', async ({ openDevice }) => {
  test.setTimeout(VARIANTS.length * 600_000);
  await seedCampus(db);
  const seeds = await Promise.all(VARIANTS.map(seedVariant));

  await Promise.all(
    VARIANTS.map((variant, index) => auditVariant(openDevice, variant, seeds[index])),
  );
});
