import { buildReportTarget } from '@cortile/domain';
import { createReport } from '../../dev/seed/builders/report';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { decideCase, openQueue } from '../support/moderation';
import { getButton, getText } from '../support/page';

test('a queue that was emptied behind a case shows the next report', async ({ openStudent }) => {
  const owner = await createStudent('Robert');
  const reporter = await createStudent('Anna');
  const { page } = await openStudent('Elena', { role: 'moderator' });
  await openQueue(page);

  for (const title of ['Studio by the park', 'Room with a view']) {
    await expect(getText(page, 'Nothing to review')).toBeVisible();
    const listingId = await createListing(owner.id, { title });
    await createReport(db, reporter.id, buildReportTarget('listing', listingId, owner.id));
    await expect(page.getByRole('link', { name: title })).toBeVisible();
    await page.getByRole('link', { name: title }).click();
    await decideCase(page, 'Dismiss');
    await getButton(page, 'Back').click();
  }
});
