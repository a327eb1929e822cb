import type { LegalText } from '../../constants/account/legalDocuments';

export const rules = {
  title: 'Community rules',
  summary: 'Cortile works when students can trust each other. These rules apply in chats too.',
  sections: {
    honesty: {
      title: 'Be honest',
      paragraphs: [
        'Post only places that you may let and things that are yours to sell, with your own photos and the real price, costs and faults.',
        'Never ask for money before someone has seen the place or the item. Never ask for sign-in codes or card details.',
        'Don’t pose as someone else. Mark a place taken, or an item sold, as soon as it is.',
      ],
    },
    respect: {
      title: 'Respect people',
      paragraphs: [
        'No harassment, threats, hate or sexual content. Don’t turn anyone down for their origin, religion, disability or sexual orientation.',
        'Don’t share someone’s photos, address, number or messages without their permission.',
      ],
    },
    prohibited: {
      title: 'What doesn’t belong here',
      paragraphs: [
        'Advertising, agency listings, repeated posts and chain messages.',
        'Weapons, drugs, medicines, alcohol, tobacco, animals, stolen or fake goods, pirated books, exam answers and anything else that is illegal.',
      ],
    },
    moderation: {
      title: 'When someone breaks a rule',
      paragraphs: [
        'Use Report on the listing, item, post, comment, profile or message. Its author isn’t told who reported it. You can also block anyone.',
        'What three people report is hidden until a moderator has looked at it. Moderators can hide content and suspend accounts. If it happens to you, you are told why and can appeal once.',
        'Reporting something that you know is fine breaks these rules too.',
      ],
    },
  },
} satisfies LegalText;

export const terms = {
  title: 'Terms of use',
  summary: 'Cortile is free, with no ads and no purchases. By using it you accept these terms.',
  sections: {
    operator: {
      title: 'The service',
      paragraphs: [
        '{{operatorName}} (“we”) runs Cortile, where students find housing, trade second-hand things, post and chat.',
        'We work to keep it running, but can’t promise that it is always available or free of faults.',
      ],
    },
    account: {
      title: 'Your account',
      paragraphs: [
        'You must be at least 18, and a student or about to become one. Keep one account, and keep your mailbox safe: whoever can read it can sign in as you.',
        'You can delete your account in Settings at any time.',
      ],
    },
    deals: {
      title: 'Deals are between you',
      paragraphs: [
        'We are not an estate agent, a seller or a party to any deal. We handle no payments, and don’t inspect places or items. Never pay before seeing the place.',
        'The blue tick only means that someone received a code at a university address. Rent comparisons, scam warnings and the renting guide can be wrong, and are not legal advice.',
        'Nothing here limits your rights as a consumer, or a liability that the law doesn’t let us limit.',
      ],
    },
    content: {
      title: 'Your content',
      paragraphs: [
        'What you post stays yours, and you answer for it. You let us store, resize and show it only to run Cortile, and for as long as the privacy notice says.',
      ],
    },
    moderation: {
      title: 'Moderation',
      paragraphs: [
        'The community rules are part of these terms. We may hide content or suspend an account that breaks them or the law.',
        'Three reports hide content automatically until a moderator reviews it. Only a person can suspend an account. You can appeal once in the app, and remain free to go to court.',
      ],
    },
    changes: {
      title: 'Changes and the law',
      paragraphs: [
        'The current terms are always on this page. If you don’t accept a change, you can export your data and delete your account.',
        'Italian law applies. As a consumer you can go to the court where you live.',
      ],
    },
  },
} satisfies LegalText;

export const contact = {
  title: 'Contact',
  summary: 'Questions, complaints and privacy requests all go to the same address.',
  sections: {
    operator: {
      title: 'Who runs Cortile',
      paragraphs: ['{{operatorName}}', '{{operatorEmail}}'],
    },
    moderation: {
      title: 'Illegal or harmful content',
      paragraphs: [
        'Report is the quickest way to reach a moderator. Without an account, email us the link and say what is wrong, in Italian or English.',
      ],
    },
    emergency: {
      title: 'In danger, or scammed?',
      paragraphs: [
        'In an emergency call 112. If you sent money, call your bank at once, keep the chat, and report it to the Polizia Postale.',
      ],
    },
  },
} satisfies LegalText;
