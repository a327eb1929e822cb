export const housingGuide = {
  title: 'Renting in Italy',
  viewing: {
    title: 'See it, sign, then pay',
    paragraphs: [
      'Visit the place and meet the flatmates. Check that the name on the landlord’s ID is the one on the contract and on the bank account.',
      'Walk away if someone is “abroad”, offers to post the keys, or wants money to book a viewing.',
      'Pay by bank transfer and keep the receipt. Never use gift cards, prepaid card top-ups, money transfer shops or crypto.',
    ],
  },
  remote: {
    title: 'If you can’t visit yet',
    paragraphs: [
      'Book a hostel or a university residence for your first weeks, and choose in person. Your university’s international office may help.',
      'Send someone you trust, or ask for a live video call that starts in the street. A video helps you choose, but doesn’t prove who owns the place: don’t pay because of it.',
    ],
  },
  contract: {
    title: 'Get a registered contract',
    paragraphs: [
      'Insist on a written contract. For a stay of over 30 days, the landlord must register it with the tax office, the Agenzia delle Entrate, within 30 days. Ask for the receipt.',
      'You’ll need an ID and an Italian tax code (codice fiscale), from the Agenzia delle Entrate.',
      'A side deal to pay more rent than the registered contract says is void.',
    ],
  },
  costs: {
    title: 'Deposit and other costs',
    paragraphs: [
      'The law caps the deposit (deposito cauzionale) at three months’ rent. To get it back without a quarrel, photograph the rooms and the meters on the day you move in.',
      'Ask what comes on top of the rent: bills, building fees (condominio), waste tax, and any agency or registration fee.',
    ],
  },
  takeover: {
    title: 'Taking over a room',
    paragraphs: [
      'Taking over a contract (subentro) or subletting a whole flat needs the landlord’s consent, and a contract can forbid subletting a room too. Get the consent in writing first.',
    ],
  },
  help: {
    title: 'If something goes wrong',
    paragraphs: [
      'Call your bank at once. Keep the messages and receipts, and take them to the Polizia or the Carabinieri.',
      'For a dispute with a landlord, ask a tenants’ union (sindacato inquilini).',
    ],
  },
  contractTypes: 'Types of contract',
  sources:
    'General information, not legal advice. Sources: Law 392/1978, articles 2 and 11; Law 431/1998, articles 2, 5 and 13.',
};
