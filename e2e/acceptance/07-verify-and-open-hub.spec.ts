import { fetchLatestCode, getCodeField } from '../support/auth';
import { requestUniversityCode, seedPost, submitUniversityEmail } from '../support/feed';
import { createStudent, expect, test } from '../support/fixtures';
import { getButton, getText, openTab } from '../support/page';

const EMAIL = 'rossi.123@studenti.uniroma1.it';
const POST_TEXT = 'Study group on Thursday';

test('the Hub is locked until a matching-domain code verifies the user', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  const classmate = await createStudent('Bruno', { verified: true });
  await seedPost(classmate.id, { kind: 'hub', text: POST_TEXT });
  const hubTab = page.getByRole('tab', { name: 'Hub' });

  await openTab(page, 'Feed');
  await page.getByRole('button', { name: 'University hub' }).click();
  await expect(getText(page, 'The Hub is for verified students')).toBeVisible();
  await expect(hubTab).toBeHidden();
  await expect(page.getByText(POST_TEXT)).toHaveCount(0);

  await getButton(page, 'Verify').click();
  await submitUniversityEmail(page, `${EMAIL}.example.com`);
  await expect(getText(page, 'Use an address that ends in @studenti.uniroma1.it.')).toBeVisible();
  await requestUniversityCode(page, ` ${EMAIL.toUpperCase()} `);
  await getCodeField(page).fill(await fetchLatestCode(EMAIL));
  await getButton(page, 'Open the Hub').click();

  await expect(hubTab).toHaveAttribute('aria-selected', 'true');
  await expect(getText(page, POST_TEXT)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Verified university email' })).toBeVisible();
});
