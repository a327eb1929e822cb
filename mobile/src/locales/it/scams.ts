import type { scams as english } from '../en/scams';

export const scams: typeof english = {
  title: 'Sembra una truffa comune',
  signals: {
    oneTimeCode:
      'Non dare mai un codice ricevuto via SMS o email: serve a entrare nel tuo account.',
    atmPayment:
      'Per farti pagare non serve andare al bancomat: seguendo le istruzioni, i soldi li mandi tu.',
    fakeBooking:
      'I truffatori imitano Airbnb e Booking. Non pagare da link o email che ti mandano.',
    fakePayment:
      'Per ricevere un pagamento non devi mai aprire link, inserire i dati della carta o pagare spese.',
    moneyTransfer:
      'I soldi inviati con Western Union, MoneyGram o Ria, una volta ritirati, non si recuperano.',
    giftCard: 'Il codice di una carta regalo vale come contante: chi è onesto non te lo chiede.',
    cryptocurrency:
      'Un pagamento in criptovaluta non si può annullare: non usarlo per una stanza o un acquisto.',
    prepaidTopUp: 'Se ricarichi la Postepay o la prepagata di qualcuno non hai nessuna tutela.',
    keysByCourier:
      'Chiavi e codici promessi dopo il pagamento spesso non arrivano. Fatti dare le chiavi di persona.',
    absentLandlord:
      'Il proprietario lontano che non può mostrare la stanza è una truffa classica. Non pagare finché non l’hai vista tu o una persona fidata.',
    identityDocuments:
      'Con le copie dei documenti possono rubarti l’identità. Mandale solo per il contratto, dopo la visita.',
    advancePayment:
      'Non pagare per visitare o bloccare qualcosa che non hai visto, anche se ti mettono fretta.',
  },
};
