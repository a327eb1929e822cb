export const scams = {
  title: 'This looks like a common scam',
  signals: {
    oneTimeCode:
      'Never share a code sent to your phone or email: it lets someone into your account.',
    atmPayment:
      'You never need an ATM to get paid. Following their steps sends your money to them.',
    fakeBooking:
      'Scammers imitate Airbnb and Booking. Don’t pay through a link or email you were sent.',
    fakePayment: 'To get paid you never have to open a link, enter card details or pay a fee.',
    moneyTransfer: 'Money sent by Western Union, MoneyGram or Ria is gone once it’s collected.',
    giftCard: 'A gift card code is like cash. Honest landlords and sellers don’t ask for one.',
    cryptocurrency: 'A crypto payment can’t be reversed. Don’t use it for a room or an item.',
    prepaidTopUp: 'Topping up someone’s Postepay or prepaid card has no buyer protection.',
    keysByCourier:
      'Keys or door codes promised after you pay often never come. Get the keys in person.',
    absentLandlord:
      'An owner who is away and can’t show the room is a classic scam. Don’t pay until you or someone you trust has seen it.',
    identityDocuments:
      'Copies of your ID can be used to steal your identity. Share them only for the contract, after a viewing.',
    advancePayment:
      'Don’t pay to view or reserve something you haven’t seen, however urgent it sounds.',
  },
};
