import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  hiddenUser: 'Utente nascosto',
  hiddenProfile: 'Il tuo nome e la tua foto sono nascosti agli altri studenti.',
  targetTypes: {
    listing: 'Annuncio',
    item: 'Oggetto',
    post: 'Post',
    comment: 'Commento',
    user: 'Profilo',
    message: 'Messaggio',
  },
  reasons: {
    scam: 'Truffa',
    offensive: 'Offensivo',
    spam: 'Spam',
    wrongInfo: 'Informazioni errate',
    other: 'Altro',
  },
  reasonTitle: 'Motivo: {{reason}}',
  reasonDescriptions: {
    scam: 'Un tentativo di ottenere soldi o dati personali con l’inganno.',
    offensive: 'Insulti, odio, molestie o contenuti sessuali.',
    spam: 'Pubblicità, o lo stesso contenuto pubblicato più volte.',
    wrongInfo: 'Prezzo, foto o descrizione che non corrispondono alla realtà.',
    other: 'Qualcos’altro che le regole della community non consentono.',
  },
  report: {
    action: 'Segnala',
    titles: {
      listing: 'Segnala l’annuncio',
      item: 'Segnala l’oggetto',
      post: 'Segnala il post',
      comment: 'Segnala il commento',
      user: 'Segnala il profilo',
      message: 'Segnala il messaggio',
    },
    reason: 'Cosa non va?',
    reasonRequired: 'Scegli un motivo.',
    note: 'Nota (facoltativa)',
    hint: 'La vedono solo i moderatori. Non diciamo mai chi ha segnalato.',
    messageHint:
      'I moderatori vedranno questo messaggio e i {{messageCount}} precedenti, compresi i tuoi. Il resto della chat rimane privato.',
    send: 'Invia segnalazione',
    outcomes: { sent: 'Segnalazione inviata', duplicate: 'Hai già inviato questa segnalazione' },
    blockOffer: 'Puoi anche bloccare questa persona: non vi vedrete e non potrete più scrivervi.',
    ownTitle: 'La tua segnalazione',
    gone: 'Questa segnalazione non è più disponibile',
    statuses: {
      open: {
        title: 'In attesa di verifica',
        message: 'Troverai la decisione del moderatore nelle notifiche.',
      },
      actioned: {
        title: 'Abbiamo accolto la tua segnalazione',
        message:
          'Un moderatore ha nascosto ciò che hai segnalato. Grazie per aver protetto gli altri studenti.',
      },
      dismissed: {
        title: 'Abbiamo esaminato la tua segnalazione',
        message:
          'Per il moderatore non viola le regole della community. Puoi comunque bloccare la persona.',
      },
    },
  },
  block: {
    action: 'Blocca',
    namedAction: 'Blocca {{name}}',
    unknownName: 'questa persona',
    title: 'Vuoi bloccare {{name}}?',
    message:
      'Non vedrete più i rispettivi contenuti, le vostre chat saranno in sola lettura e offerte e prenotazioni tra voi verranno annullate. Non riceverà alcun avviso.',
    done: 'Hai bloccato {{name}}',
  },
  unblock: { action: 'Sblocca', done: 'Hai sbloccato {{name}}' },
  blockedUsers: {
    title: 'Utenti bloccati',
    emptyTitle: 'Non hai bloccato nessuno',
    emptyMessage: 'Per bloccare qualcuno, tocca il suo nome e scegli Blocca.',
  },
  profile: {
    message: 'Scrivi',
    blockedTitle: 'Hai bloccato {{name}}',
    blockedMessage: 'Non potete vedere i rispettivi contenuti né scrivervi.',
    unavailableTitle: 'Questo profilo non è disponibile',
    unavailableMessage: 'Non puoi vedere i contenuti di questa persona né scriverle.',
  },
  queue: {
    title: 'Coda di moderazione',
    moderatorsOnly: 'Solo i moderatori possono aprire la coda.',
    reportCount_one: '{{count}} segnalazione',
    reportCount_other: '{{count}} segnalazioni',
    hiddenBy: { reports: 'Nascosto in automatico', moderator: 'Nascosto' },
    suspended: 'Sospeso',
    filters: {
      open: {
        label: 'Aperti',
        emptyTitle: 'Niente da esaminare',
        emptyMessage: 'Qui troverai segnalazioni e ricorsi, a partire dai più vecchi.',
      },
      closed: {
        label: 'Decisi',
        emptyTitle: 'Ancora nessuna decisione',
        emptyMessage: 'Qui troverai i casi decisi e potrai rivederli.',
      },
      suspensions: {
        label: 'Sospensioni',
        emptyTitle: 'Nessun utente sospeso',
        emptyMessage: 'Qui troverai il caso all’origine di ogni sospensione.',
      },
    },
  },
  case: {
    title: 'Revisione',
    gone: 'Questo caso non è disponibile',
    ownContent: 'Riguarda un tuo contenuto: deve decidere un altro moderatore.',
    snapshot: 'Al momento della segnalazione',
    earlierSnapshot: 'Versione segnalata in precedenza',
    noSnapshot:
      'Non c’è una copia: era già stato eliminato, o il caso è chiuso da oltre 30 giorni.',
    reporter: 'Chi ha segnalato',
    reportedUser: 'Utente segnalato',
    reportedMessage: 'Messaggio segnalato',
    attachment: '(senza testo)',
    openPhoto: 'Apri la foto',
    playRecording: 'Riproduci',
    reports: 'Segnalazioni',
    decisions: 'Decisioni',
    appeals: {
      hiding: 'Ricorso sul contenuto nascosto',
      suspension: 'Ricorso contro la sospensione',
    },
    statedReason: 'Motivo mostrato all’autore',
  },
  actions: {
    hide: {
      label: 'Nascondi',
      message:
        'Gli altri studenti non lo vedranno più. L’autore saprà il motivo e potrà fare ricorso una volta.',
      done: 'Contenuto nascosto',
    },
    dismiss: {
      label: 'Archivia',
      message:
        'Chiude tutte le segnalazioni. Se avevano nascosto il contenuto, torna visibile, a meno che l’autore sia sospeso.',
      done: 'Segnalazioni archiviate',
    },
    restore: {
      label: 'Ripristina',
      message: 'Il contenuto torna visibile, a meno che l’autore sia sospeso.',
      done: 'Contenuto ripristinato',
    },
    rejectAppeal: {
      label: 'Respingi ricorso',
      message: 'La decisione resta valida e l’autore non potrà fare un altro ricorso.',
      done: 'Ricorso respinto',
    },
    suspend: {
      label: 'Sospendi utente',
      message:
        'Nasconde il contenuto e tutti i suoi annunci, oggetti, post e commenti, e annulla offerte e prenotazioni. Se elimina l’account, non potrà iscriversi con la stessa email per 12 mesi.',
      done: 'Utente sospeso',
    },
    unsuspend: {
      label: 'Riattiva utente',
      message:
        'Potrà usare di nuovo Cortile e gli altri suoi contenuti torneranno visibili. Quello segnalato resta nascosto finché non lo ripristini.',
      done: 'Sospensione revocata',
    },
  },
  ownCase: {
    title: 'Moderazione',
    open: 'Vedi il motivo o fai ricorso',
    targets: {
      listing: 'Il tuo annuncio',
      item: 'Il tuo oggetto',
      post: 'Il tuo post',
      comment: 'Il tuo commento',
      user: 'Il tuo nome e la tua foto',
      message: 'Il tuo messaggio',
    },
    states: {
      reports: {
        title: 'Nascosto in attesa di verifica',
        message:
          'Più studenti lo hanno segnalato. Gli altri non lo vedranno finché un moderatore non decide.',
      },
      moderator: {
        title: 'Nascosto da un moderatore',
        message: 'Viola le regole della community, quindi gli altri studenti non lo vedono.',
      },
      restored: {
        title: 'Di nuovo visibile',
        message: 'Un moderatore lo ha esaminato e ripristinato. Non devi fare nulla.',
      },
    },
  },
  appeal: {
    title: 'Ricorso',
    text: 'Perché è un errore?',
    hint: 'Puoi fare ricorso una sola volta. Lo leggerà un moderatore.',
    send: 'Invia il ricorso',
    statuses: {
      pending: { title: 'Ricorso inviato', message: 'Un moderatore lo leggerà e deciderà.' },
      accepted: {
        title: 'Ricorso accolto',
        message: 'In seguito è stata presa un’altra decisione. Non puoi fare un nuovo ricorso.',
      },
      rejected: {
        title: 'Ricorso respinto',
        message: 'Un moderatore lo ha letto e ha confermato la decisione.',
      },
    },
  },
  suspension: {
    title: 'Il tuo account è sospeso',
    message:
      'I tuoi annunci, oggetti, post e commenti sono nascosti e non puoi navigare, pubblicare o chattare.',
  },
  errors: {
    alreadyAppealed: 'Hai già fatto ricorso contro questa decisione.',
    alreadySuspended: 'L’utente è già sospeso per un altro caso. Nascondi il contenuto o archivia.',
    blockLimit: 'Hai bloccato troppi utenti. Prima sbloccane uno dalle Impostazioni.',
    emailBanned: 'Questa email apparteneva a un account sospeso e non si può usare per 12 mesi.',
  },
};
