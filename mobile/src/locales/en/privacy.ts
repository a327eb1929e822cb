import type { LegalText } from '../../constants/account/legalDocuments';

export const privacy = {
  title: 'Privacy notice',
  summary:
    'We use your data only to run Cortile. There are no ads and no analytics, and we never sell it.',
  sections: {
    operator: {
      title: 'Who is responsible',
      paragraphs: ['The data controller is {{operatorName}}. Write to {{operatorEmail}}.'],
    },
    data: {
      title: 'What we keep',
      paragraphs: [
        'Your account: email address, display name, city, language, notification settings and joining date and, if you add them, a photo, university and university address.',
        'What you do: listings, items, offers, posts, comments, likes, messages with their attachments, the time and place of the meetings that you arrange, how far you have read a chat, notifications, saved things and searches, blocks, reports and appeals.',
        'The app never asks for your location or contacts. Before an upload, it removes the location tag that phones put in photos and videos.',
      ],
    },
    purposes: {
      title: 'Why',
      paragraphs: [
        'To give you the service that you signed up for (GDPR, article 6(1)(b)). Without an email address, a name and a city we can’t open an account.',
        'To limit scams and abuse, which is our legitimate interest (article 6(1)(f)). Three reports hide content automatically until a moderator decides.',
        'Against spam we count how much you post, upload, send and report. If you reach a limit, your account records which one and until when. Scam warnings are worked out on your device, which sends nothing for them.',
        'We email you codes, and reminders about unread messages, offers and old listings. Reminders never quote a message, and you can turn them off.',
      ],
    },
    audience: {
      title: 'Who sees what',
      paragraphs: [
        'Anyone signed in can see your name, photo, university, tick, joining date, listings, items, posts, comments and likes, and can find out who an item is reserved for or was sold to. They never see your email addresses. Profile, listing, item and feed photos open for anyone who has their link.',
        'Hub posts are for verified students of your university. An offer is for you and the seller, and a chat for the two of you.',
        'Moderators see what is reported and who reported it. With a reported message they see the five before it. Chats are encrypted in transit but not end to end, so those who run our servers could technically read them.',
        'We don’t tell anyone that you blocked them, but a block can be detected: your content disappears for them, and their app receives the list of accounts to hide.',
      ],
    },
    processors: {
      title: 'Who processes it for us',
      paragraphs: [
        'Google Firebase runs sign-in, the database and our server code. Our mail server sends the emails, and our storage server holds photos, videos and voice notes. They act on our instructions. We give your data to nobody else, unless the law requires it.',
        'Firebase and the storage server see your IP address and may log it. Google may process data outside the EU, under the EU’s standard contractual clauses or an adequacy decision.',
        'In a browser, when the connection drops, Firebase’s code may request a blank image from www.google.com to test it. Google then sees your IP address and any Google cookies that your browser sends, but none of your content.',
      ],
    },
    device: {
      title: 'On your device',
      paragraphs: [
        'The app stores your session, drafts, unsent messages and what you browsed, so that it works offline, and sets reminders for your meetings. Signing out clears them; language, theme and cached images stay, as do the files and calendar events that you saved elsewhere. There are no tracking cookies.',
      ],
    },
    retention: {
      title: 'How long we keep it',
      paragraphs: [
        'Most things stay until you delete them or your account. Others expire, and a daily cleanup erases them:',
        'Codes after {{codeMinutes}} minutes. Your email address after {{signUpDays}} days, if you never set up a profile. Flashes after 24 hours. Offers that weren’t accepted after {{offerDays}} days. Uploads that you never posted after {{uploadDays}} days. Notifications after {{notificationDays}} days. Counters against abuse, filed under a fingerprint of your account, email or IP address, after two days at most.',
        'A copy of reported content stays until 30 days after its case is closed, even if you delete the original. The record of the decision stays as long as the author’s account.',
        'Erased data can remain in database backups for another 14 days.',
      ],
    },
    deletion: {
      title: 'When you delete your account',
      paragraphs: [
        'You are signed out and your profile disappears at once. Your content and files are usually erased within minutes, and always within 30 days. Only this stays:',
        'Your text messages and ready-made questions and answers, shown as from “Deleted user”, and what was written to you, until the other person deletes their account too. The study boards that you added, which name no author.',
        'Your random account number, with no name or address: in those chats, in moderators’ cases about them, and in a record that says only that the account was deleted.',
        'If you reported a message: the moderators’ copy of the five before it, until 30 days after that case is closed.',
        'If a report about you is still open: the case, with its copy of the content and a fingerprint of your email address, for at most 30 days.',
        'If you were suspended: a fingerprint of your email address for 12 months, to refuse a new account. The address can’t be read from it.',
      ],
    },
    rights: {
      title: 'Your rights',
      paragraphs: [
        'In Settings you can correct your profile, export your data and delete your account. Write to us to see anything else that we hold on you, or to object to or restrict its use.',
        'You can complain to the Garante per la protezione dei dati personali, or to the authority of your own country.',
      ],
    },
  },
} satisfies LegalText;
