import { backend, launchApp, setUpApp, waitForData, waitForRecords } from './support/app';
import { pressBack, setConnectivity } from './support/device';
import { setPickerResult } from './support/fakes/imagePicker';
import {
  answerDialog,
  fillField,
  findControl,
  findLabelledElement,
  findText,
  pressControl,
  pressControls,
  waitForTexts,
} from './support/user';

setUpApp();

const waitForTitles = (expected) => waitForTexts(/^Used /, expected);

test('text, category and price narrow the grid', async () => {
  await backend.createItem('bike', 'bruno', { title: 'Used Bianchi', category: 'bikes' });
  await backend.createItem('lamp', 'bruno', { title: 'Used lamp', price: 5_00 });
  await launchApp('anna');
  await pressControl('Market');
  await fillField(/^Search books/, 'BICI');
  await waitForTitles(['Used Bianchi']);
  await pressControls('Clear search', /^Filters/, 'Up to €10', 'Show items');
  await waitForTitles(['Used lamp']);
  await pressControls('Tech', 'Clear filters');
  await waitForTitles(['Used lamp', 'Used Bianchi']);
  await pressControls('City: Rome', 'Cassino');
  await findText('Nothing for sale yet');
});

test('a saved search restores its text and price', async () => {
  await launchApp('anna', '/market');
  await fillField(/^Search books/, 'lamp');
  await findText('No items match');
  await pressControls(/^Filters/, 'Up to €25', 'Show items', 'Save search');
  await findControl('Manage');
  await pressControls('Clear filters', 'Profile', 'Saved', 'Searches', /Up to €25/);
  expect(await findLabelledElement(/^Search books/)).toHaveDisplayValue('lamp');
  await findControl('Manage');
});

test('a seller lists a textbook, changes its price, sells and deletes it', async () => {
  await launchApp('anna', '/market');
  setPickerResult('library');
  await pressControls('Sell an item', 'Choose from library', 'Textbooks', 'Like new');
  await fillField('Title', 'Analisi matematica');
  await fillField('Course (optional)', 'Calculus 1');
  await fillField('Price', '12,50');
  await findControl('Photo 1 of 1');
  await pressControl('Save');
  await findText('€12.50');

  await pressControl('Edit');
  await fillField('Price', '10');
  await pressControls('Save', 'Mark sold');
  await answerDialog('Mark this item as sold?', 'Mark sold');
  await findText('Sold');
  await waitForRecords('marketItems', [{ course: 'Calculus 1', price: 10_00, status: 'sold' }]);
  await pressControl('Delete');
  await answerDialog('Delete this item?', 'Delete');
  await findText('Nothing for sale yet');
});

test('a buyer offers within the limit, withdraws, and proposes a swap', async () => {
  await backend.createItem('lamp', 'bruno', { swapAccepted: true });
  await launchApp('anna', '/market');
  await pressControls('Desk lamp', 'Make offer');
  await fillField('Amount', '70');
  await pressControl('Send offer');
  await findText(/^Offer between/);
  await fillField('Amount', '30');
  await pressControl('Send offer');
  await findText('Your offer');

  await pressBack();
  await pressControls('Profile', 'My offers', 'Pending', 'Withdraw offer');
  await answerDialog('Withdraw your offer?', 'Withdraw offer');
  await pressControls('Make offer', 'Swap');
  await fillField('What would you swap?', 'A kettle');
  await pressControl('Send offer');
  await findText('A kettle');
  await waitForRecords('marketItems/lamp/offers', [{ isSwap: true, status: 'pending' }]);

  setConnectivity(false);
  await findControl('Withdraw offer', { disabled: true });
});

test('a seller declines one offer, accepts another and cancels the reservation', async () => {
  await backend.createUser('carla');
  await backend.createItem('lamp', 'anna');
  await backend.createOffer({ itemId: 'lamp', sellerId: 'anna', buyerId: 'carla', amount: 5_00 });
  await launchApp('anna', '/profile');
  await pressControls('Items', 'Desk lamp', 'Decline');
  await answerDialog('Decline this offer?', 'Decline');
  await findText('Declined');

  await backend.createOffer({
    itemId: 'lamp',
    sellerId: 'anna',
    buyerId: 'bruno',
    note: 'Today at 5',
  });
  await pressControl('Accept');
  await answerDialog('Accept this offer?', 'Accept');
  await findText('Agreed: €30');
  await waitForData('marketItems/lamp', { status: 'reserved', reservedForId: 'bruno' });

  await pressBack();
  await pressControl('Message');
  await findText('Agreed: €30');
  await pressBack();
  await pressControl('Un-reserve');
  await answerDialog('Cancel this reservation?', 'Un-reserve');
  await waitForData('marketItems/lamp', { status: 'available', reservedForId: null });
});
