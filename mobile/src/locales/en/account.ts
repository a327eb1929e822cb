import { contact, rules, terms } from './legal';
import { privacy } from './privacy';

export const account = {
  agreement: 'By signing in you accept the terms and the community rules.',
  links: { rules: 'Rules', terms: 'Terms', privacy: 'Privacy', contact: 'Contact' },
  legal: { rules, terms, privacy, contact },
  writeToUs: 'Write to us',
  noMailApp: 'No email app opened. Write to {{email}}.',
  export: {
    title: 'Export my data',
    description: 'One file with all that you added to Cortile',
    preparing: 'Preparing your file…',
    about:
      'Your data on Cortile. The links under "files" download your photos, videos and voice notes, and work for {{hours}} hours. Item prices and offers are in cents; rents are in euros.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This deletes the account of {{email}} for good. It can’t be undone.',
    consequences: {
      content:
        'Your profile, listings, items, offers, posts, comments, likes, photos, videos and voice notes are removed.',
      messages: 'The people you wrote to keep your text messages, shown as from “Deleted user”.',
      ban: 'As you are suspended, this email can’t open a new account for 12 months.',
    },
    label: 'Type DELETE to confirm',
    mismatch: 'Type the word DELETE to go on.',
    submit: 'Delete my account',
    done: 'Your account was deleted',
  },
};
