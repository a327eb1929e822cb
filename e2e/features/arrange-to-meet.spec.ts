import { readFile } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '@cortile/domain';
import { buildMessageDocument, createResponse } from '../../dev/seed/builders/conversation';
import { buildProposal } from '../../dev/seed/builders/proposal';
import { createThread, fetchMessages, getMessage, openThread } from '../support/chat';
import { createStudent, db, expect, test } from '../support/fixtures';
import { confirmDialog, getButton, getField, getText } from '../support/page';

const PLACE = 'Via Roma, 1 <img src=x> {{name}} $t(a)';

const getBanner = (page) => page.getByRole('note', { name: 'Agreed meeting' });

async function sendProposal(page, time) {
  await getField(page, 'Time').fill(time);
  await getButton(page, 'Send proposal').click();
}

test('two time zones agree on a counterproposal, export it and call it off', async ({
  openStudent,
}) => {
  // Neither zone has daylight saving time: Lagos is UTC+1 and Kolkata UTC+5:30.
  const { page: annaPage, ...anna } = await openStudent('Anna', {}, { timezoneId: 'Africa/Lagos' });
  const { page: arjunPage, ...arjun } = await openStudent(
    'Arjun',
    {},
    { timezoneId: 'Asia/Kolkata' },
  );
  const conversationId = await createThread(anna, arjun, [[arjun.id, 'Ciao']]);
  await openThread(annaPage, 'Arjun');
  await openThread(arjunPage, 'Anna');
  // The 15th of the month after the one on which the calendar opens in Lagos.
  const date = new Date(Date.now() + HOUR_MS);
  date.setUTCMonth(date.getUTCMonth() + 1, 15);

  await getButton(annaPage, 'Chat options').click();
  await getButton(annaPage, 'Arrange to meet').click();
  await annaPage.getByRole('radio', { name: 'Video tour' }).click();
  await getButton(annaPage, 'Day: Choose…').click();
  await getButton(annaPage, 'Next').click();
  await annaPage
    .getByTestId(
      `react-native-paper-dates-day-${date.getUTCFullYear()}-${date.getUTCMonth()}-${date.getUTCDate()}`,
    )
    .click();
  await getField(annaPage, 'App or link').fill(PLACE);
  await sendProposal(annaPage, '5');
  await expect(getText(annaPage, /^Morning or afternoon\?/)).toBeVisible();
  await sendProposal(annaPage, '17.00');
  await expect(getMessage(annaPage, ', 17:00')).toContainText('Seen');
  await expect(getButton(annaPage, 'Accept')).toBeHidden();
  await expect(getMessage(arjunPage, ', 21:30')).toContainText(PLACE);

  await getButton(arjunPage, 'Propose another time').click();
  await sendProposal(arjunPage, '8pm');
  await expect(getMessage(annaPage, ', 17:00')).toContainText('Replaced');

  await test.step('an acceptance waits in the outbox while offline', async () => {
    await annaPage.context().setOffline(true);
    await expect(getText(annaPage, 'Offline')).toBeVisible();
    await getButton(getMessage(annaPage, ', 15:30'), 'Accept').click();
    await expect(getMessage(annaPage, 'Meeting accepted')).toContainText('Sending…');
    await expect(getButton(annaPage, 'Decline')).toBeHidden();
    await annaPage.context().setOffline(false);
    await expect(getBanner(arjunPage)).toContainText(', 20:00');
    await expect(getBanner(annaPage)).toContainText(', 15:30');
  });

  const download = arjunPage.waitForEvent('download');
  await getButton(arjunPage, 'Add to calendar').click();
  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n')).toEqual(
    expect.arrayContaining([
      `DTSTART:${date.toISOString().slice(0, 10).replaceAll('-', '')}T143000Z`,
      'SUMMARY:Video tour · Anna',
      `LOCATION:${PLACE.replace(',', '\\,')}`,
    ]),
  );

  await getButton(annaPage, 'Meeting options').click();
  await getButton(annaPage, 'Call it off').click();
  await expect(annaPage.getByText('Call off this meeting?')).toBeVisible();
  await confirmDialog(annaPage, 'Call it off');
  await expect(getMessage(arjunPage, 'Meeting called off')).toBeVisible();
  await expect(getBanner(arjunPage)).toBeHidden();
  const messages = await fetchMessages(conversationId);
  expect(messages.map(({ type, decision }) => decision ?? type)).toEqual([
    'text',
    'proposal',
    'proposal',
    'accepted',
    'cancelled',
  ]);
});

test('a meeting whose proposal is on an older page shows, and has a reminder', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna', {}, { permissions: ['notifications'] });
  const bruno = await createStudent('Bruno');
  const proposal = buildProposal({ startsAt: Date.now() + HOUR_MS + 10 * MINUTE_MS });
  const conversationId = await createThread(anna, bruno, [[anna.id, proposal]]);
  const conversation = db.doc(`conversations/${conversationId}`);
  // One at a time, because the emulator starts a process for each concurrent trigger.
  for (let index = 0; index < 32; index++) {
    const id = `text-${index}`;
    await conversation
      .collection('messages')
      .doc(id)
      .set(buildMessageDocument(conversationId, id, anna.id, id));
    await expect
      .poll(async () => (await conversation.get()).get('lastMessage.id'), { intervals: [50] })
      .toBe(id);
  }
  await createResponse(db, conversationId, 'message-0', bruno.id, 'accepted');

  await page.clock.install();
  await page.goto(`/chats/${conversationId}`);
  await expect(getMessage(page, 'Meeting accepted')).toContainText('Viewing');
  await expect(getBanner(page)).toContainText(proposal.place);
  await expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, -3000);
    await expect(getMessage(page, proposal.place)).toContainText('Confirmed', { timeout: 1000 });
  }).toPass();

  await page.evaluate(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.reminderBody = options.body;
      }
    };
  });
  await page.clock.fastForward(11 * MINUTE_MS);
  await expect.poll(() => page.evaluate(() => window.reminderBody)).toBe(proposal.place);
});
