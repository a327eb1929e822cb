import { DAY_MS } from '@cortile/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import {
  backend,
  launchApp,
  readStoredFile,
  setUpApp,
  waitForData,
  waitForRecords,
} from './support/app';
import { pressBack, reportLayout, setConnectivity } from './support/device';
import {
  failUploads,
  listAttachmentFiles,
  restoreUploads,
  writeCacheFile,
} from './support/fakes/fileSystem';
import {
  createImageAsset,
  requestCameraPermissionsAsync,
  setPickerResult,
} from './support/fakes/imagePicker';
import {
  answerDialog,
  fillField,
  findControl,
  findText,
  listTexts,
  pressControl,
  pressControls,
  pullToRefresh,
  waitForTextRemoval,
  waitForTexts,
  waitUntil,
} from './support/user';

setUpApp();

const waitForTitles = (expected) => waitForTexts(/^Place /, expected);

async function fillListingForm() {
  await fillField('Title', 'Place with a balcony');
  await pressControl(/^Area:/);
  await fillField('Search', 'lorenzo');
  await pressControl('San Lorenzo');
  await fillField('Price per month', '400');
}

describe('browsing', () => {
  beforeEach(async () => {
    const fields = { title: 'Place A', priceMonthly: 400, billsIncluded: true };
    await backend.createListing('a', 'bruno', { ...fields, createdAt: Date.now() - DAY_MS });
    await backend.createListing('b', 'bruno', {
      title: 'Place B',
      type: 'flat',
      area: 'rome-pigneto',
    });
  });

  test('filters, area, order and city change the list', async () => {
    await launchApp('anna');
    await waitForTitles(['Place B', 'Place A']);
    await pressControls(/^Sort:/, 'Cheapest first');
    await waitUntil(() => expect(listTexts(/^Place /)).toEqual(['Place A', 'Place B']));

    await pressControl(/^Filters/);
    await fillField('Max per month', '450');
    await pressControls(
      'Bills included',
      'Near my university',
      'All areas…',
      'Done',
      'Show 1 place',
    );
    await waitForTitles(['Place A']);
    await pressControls('Flat', 'Clear filters', 'Search an area', 'Pigneto', 'Done');
    await waitForTitles(['Place B']);
    await pressControls('City: Rome', 'Cassino');
    await findText('No places match');
  });

  test('back closes the filter sheet without applying it, then leaves a listing', async () => {
    await launchApp('anna');
    await pressControls(/^Filters/, 'Bills included');
    await pressBack();
    await pressControl('Place B');
    await findControl('Message poster');
    await pressBack();
    await waitForTitles(['Place B', 'Place A']);
  });

  test('pulling down refreshes the list, and an offline start shows the stored copy', async () => {
    await launchApp('anna');
    await waitForTitles(['Place B', 'Place A']);
    await backend.createListing('c', 'bruno', { title: 'Place C' });
    pullToRefresh();
    await waitForTitles(['Place C', 'Place B', 'Place A']);
    await waitUntil(async () => {
      expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
        'Place C',
      );
    });

    setConnectivity(false);
    await backend.updateData('housingListings/c', { status: 'taken' });
    await launchApp('anna');
    await findText('Offline');
    await waitForTitles(['Place C', 'Place B', 'Place A']);
  });

  test('a link reaches the share sheet in the form that the platform reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const url = 'https://cortile.test/listings/a';
    await launchApp('anna', '/listings/a');
    await pressControls('Share', 'Share via…');
    const expected = { ios: { message: 'Place A', url }, android: { message: `Place A\n${url}` } };
    await waitUntil(() => expect(share).toHaveBeenCalledWith(expected[Platform.OS]));
    await pressControls('Share', 'Copy link');
    await waitUntil(() => expect(setStringAsync).toHaveBeenCalledWith(url));
  });

  test('a favorite is listed under Saved', async () => {
    await launchApp('anna');
    await pressControl('Add to favourites', { index: 1 });
    await waitForData('users/anna/favorites/listing', { targetIds: ['a'] });
    await pressControls('Profile', 'Saved');
    await waitForTitles(['Place A']);
    await pressControl('Remove from favourites');
    await waitForData('users/anna/favorites/listing', { targetIds: [] });
    await pressControls('Items', 'Browse the market');
    await findText('Nothing for sale yet');
  });

  test('a saved search announces a new match, reopens its filters and can be deleted', async () => {
    await launchApp('anna');
    await pressControl('Room', { role: 'radio' });
    await pressControl('Save search');
    await waitForRecords('users/anna/savedSearches', [{ filters: { type: 'room' } }]);
    await backend.createListing('c', 'bruno');
    await findControl(/^Notifications, \d unread/);

    await pressControls('All', 'Profile', 'Saved', 'Searches', 'Rooms in Rome');
    await findControl('Room', { role: 'radio', checked: true });
    await pressControls('Manage', 'Delete search: Rooms in Rome');
    await answerDialog('Delete this search?', 'Delete');
    await findText('No saved searches');
  });
});

test('a suspicious listing shows its warnings, and its photos open full screen', async () => {
  for (let index = 0; index < 8; index++) {
    await backend.createListing(`sample-${index}`, 'bruno', { priceMonthly: 450 + index * 10 });
  }
  await backend.createListing('bait', 'bruno', {
    description: 'Send the deposit by Western Union.',
    priceMonthly: 150,
    deposit: 900,
    photos: ['memory://public/bruno/first.jpg', 'memory://public/bruno/second.jpg'],
  });
  await backend.runDailyCleanup();
  await launchApp('anna', '/listings/bait');
  await findText('This looks like a common scam');
  await findText('Deposit above the legal cap');
  await findText('€150 is far below the usual range.');

  reportLayout();
  await pressControls('Photo 1 of 2', 'Next photo');
  await findText('2 / 2');
  await pressControl('Previous photo');
  await findText('1 / 2');
  await pressBack();
  await pressControl(/Never pay before seeing the place/);
  await findText('See it, sign, then pay');
});

describe('the editor', () => {
  test('compresses, orders and uploads photos, and saves only after a failed upload is retried', async () => {
    await launchApp('anna');
    await pressControl('Post a place');
    await fillListingForm();
    setPickerResult('library');
    failUploads();
    await pressControl('Choose from library');
    await findControl('Retry upload');
    await pressControl('Save');
    await findText('Check the marked fields.');
    expect(await backend.listRecords('housingListings')).toEqual([]);

    restoreUploads();
    setPickerResult('camera', [createImageAsset(600, 800)]);
    await pressControls('Retry upload', 'Take a photo');
    const secondTile = await findControl('Photo 2 of 2');
    await pressControls('Photo 2 of 2', 'Make it the cover');
    await waitUntil(() => expect(secondTile).toHaveAccessibleName('Photo 1 of 2'));
    await pressControl('Save');
    await findControl('Mark taken');
    const [{ photos }] = await waitForRecords('housingListings', [{ priceMonthly: 400 }]);
    expect(photos.map((url) => JSON.parse(readStoredFile(url)))).toEqual([
      { width: 600, height: 800 },
      { width: 2048, height: 1536 },
    ]);
    await waitUntil(() => expect(listAttachmentFiles()).toEqual([]));
  });

  test('keeps a draft and its photo across a restart, until it is discarded', async () => {
    await launchApp('anna', '/listings/new');
    await fillListingForm();
    setPickerResult('library');
    await pressControls('Choose from library', 'Takeover', /^Available to:/);
    reportLayout();
    await pressControl('15', { index: 0 });
    await findControl('Photo 1 of 1');

    await launchApp('anna', '/listings/new');
    await findText('We kept your draft.');
    await findControl('Photo 1 of 1');
    await findControl(/^Available to: .*15/);
    await pressControl('Discard draft');
    await answerDialog('Discard your changes?', 'Discard');
    await findText('No places match');
    await waitUntil(() => expect(listAttachmentFiles()).toEqual([]));
  });

  test('explains a denied camera and an unreadable photo', async () => {
    await launchApp('anna', '/listings/new');
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressControl('Take a photo');
    await answerDialog(/^Cortile needs the camera/, 'Open settings');
    await waitUntil(() => expect(Linking.openSettings).toHaveBeenCalled());

    setPickerResult('library', [{ ...createImageAsset(), uri: writeCacheFile('corrupt') }]);
    await pressControl('Choose from library');
    await findText('We can’t read that file. Choose another one.');
  });
});

test('the owner confirms a stale listing, edits, closes, reopens and deletes it', async () => {
  await backend.createListing('room', 'anna', {
    title: 'Place A',
    createdAt: Date.now() - 31 * DAY_MS,
  });
  await backend.runDailyCleanup();
  await launchApp('anna', '/profile');
  await pressControls('Still available?', 'Yes, still available');
  await waitForTextRemoval('Still available?');

  await pressControl('Edit');
  await fillField('Price per month', '520');
  await pressControls('Save', 'Mark taken');
  await waitForData('housingListings/room', { priceMonthly: 520, status: 'taken' });
  await pressControl('Reopen listing');
  await findControl('Mark taken');
  await pressControl('Delete');
  await answerDialog('Delete this listing?', 'Delete');
  await findText('No listings');
  await waitForRecords('housingListings', []);
});
