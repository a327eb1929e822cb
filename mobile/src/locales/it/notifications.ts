import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifiche',
  unread: 'Da leggere',
  markAllRead: 'Segna tutte come lette',
  unknownActor: 'Qualcuno',
  emptyTitle: 'Ancora nessuna notifica',
  emptyMessage: 'Qui troverai offerte, commenti e novità sui tuoi annunci.',
  openSettings: 'Impostazioni notifiche',
  kinds: {
    offerReceived: '{{name}} ti ha fatto un’offerta',
    offerAccepted: '{{name}} ha accettato la tua offerta',
    offerDeclined: 'La tua offerta è stata rifiutata',
    reservationReleased: 'La prenotazione è stata annullata',
    commentAdded: '{{name}} ha commentato il tuo post',
    listingStale: 'Il tuo alloggio è ancora disponibile?',
    listingClosed: 'Abbiamo chiuso il tuo annuncio',
    searchMatched: 'Novità per una tua ricerca salvata',
    contentUnderReview: 'Un tuo contenuto è nascosto in attesa di verifica',
    contentHidden: 'Un moderatore ha nascosto un tuo contenuto',
    contentRestored: 'Il tuo contenuto è di nuovo visibile',
    appealRejected: 'Il tuo ricorso è stato respinto',
    suspensionLifted: 'La tua sospensione è stata revocata',
    reportActioned: 'Abbiamo accolto la tua segnalazione',
    reportDismissed: 'Abbiamo esaminato la tua segnalazione',
  },
  categoriesTitle: 'Avvisami per',
  categoriesHint: 'Ciò che disattivi resta visibile nell’app, ma senza avvisi né email.',
  emailTitle: 'Quando l’app è chiusa',
  emailHint:
    'Scriviamo a {{email}} se non leggi un messaggio o un’offerta entro {{minutes}} minuti, al massimo una volta ogni {{hours}} ore e mai con il testo dei messaggi. Ti scriviamo anche prima di chiudere un vecchio annuncio.',
  switches: {
    messages: 'Messaggi',
    offers: 'Offerte e prenotazioni',
    comments: 'Commenti ai miei post',
    listings: 'I miei annunci',
    savedSearches: 'Ricerche salvate',
    moderation: 'Segnalazioni e moderazione',
    email: 'Avvisami via email',
  },
  permission: {
    title: 'Avvisi disattivati su questo dispositivo',
    message: 'Attivali per sapere subito di risposte e offerte mentre l’app è aperta.',
    refusedMessage:
      'Consenti le notifiche di Cortile nelle impostazioni del telefono o del browser.',
    request: 'Attiva gli avvisi',
  },
  unsubscribe: {
    action: 'Annulla l’iscrizione',
    confirmTitle: 'Non vuoi più email da Cortile?',
    confirmMessage:
      'Non ti scriveremo più per messaggi non letti, offerte e annunci. Riceverai ancora i codici che chiedi.',
    doneTitle: 'Iscrizione annullata',
    doneMessage: 'Puoi riattivare le email nelle impostazioni delle notifiche.',
    invalidTitle: 'Questo link non funziona',
    invalidMessage:
      'Apri il link completo dall’email, oppure disattiva le email nelle impostazioni.',
  },
};
