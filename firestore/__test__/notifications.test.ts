import { NOTIFICATION_SETTINGS } from '@cortile/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { isAllowed, setUpRules } from './support/rulesHarness';

const INBOX_PATH = 'users/owner/notifications';
const ENTRY_PATH = `${INBOX_PATH}/entry`;
const REMINDER_PATH = 'users/owner/mailReminders/unread';
const ENTRY = { kind: 'offerReceived', actorId: 'stranger', subject: 'Bike', isRead: false };

const { getDatabase, listAllowedCallers } = setUpRules(() => ({
  [ENTRY_PATH]: ENTRY,
  [REMINDER_PATH]: { dueAt: null },
}));

const updateAsOwner = (path, fields) =>
  isAllowed(updateDoc(doc(getDatabase('owner'), path), fields));

test.each([
  ['gets an entry', (db) => getDoc(doc(db, ENTRY_PATH))],
  ['lists the inbox', (db) => getDocs(collection(db, INBOX_PATH))],
  ['marks an entry read', (db) => updateDoc(doc(db, ENTRY_PATH), { isRead: true })],
  [
    'turns off every switch that the domain defines',
    (db) => updateDoc(doc(db, 'users/owner'), { disabledNotifications: NOTIFICATION_SETTINGS }),
  ],
])('only the active owner %s', async (_name, operation) => {
  expect(await listAllowedCallers(operation)).toEqual(['owner']);
});

test.each([
  ['creates an entry', (db) => setDoc(doc(db, INBOX_PATH, 'forged'), ENTRY)],
  ['deletes an entry', (db) => deleteDoc(doc(db, ENTRY_PATH))],
  ['lists all inboxes', (db) => getDocs(collectionGroup(db, 'notifications'))],
  ['reads the reminder', (db) => getDoc(doc(db, REMINDER_PATH))],
  ['writes the reminder', (db) => setDoc(doc(db, REMINDER_PATH), { dueAt: new Date() })],
])('no client %s', async (_name, operation) => {
  expect(await listAllowedCallers(operation)).toEqual([]);
});

test.each([{ isRead: 'yes' }, { isRead: true, subject: 'Car' }, { isRead: true, extra: 1 }])(
  'the owner cannot write %j to an entry',
  async (fields) => expect(await updateAsOwner(ENTRY_PATH, fields)).toBe(false),
);

test.each([[['sms']], [['email', 'email']], ['email'], [null], [deleteField()]])(
  'the owner cannot set disabledNotifications to %j',
  async (disabledNotifications) => {
    expect(await updateAsOwner('users/owner', { disabledNotifications })).toBe(false);
  },
);
