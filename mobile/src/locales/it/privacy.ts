import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Informativa sulla privacy',
  summary:
    'Usiamo i tuoi dati solo per far funzionare Cortile. Niente pubblicità né statistiche d’uso, e non li vendiamo mai.',
  sections: {
    operator: {
      title: 'Chi ne risponde',
      paragraphs: ['Il titolare del trattamento è {{operatorName}}. Scrivi a {{operatorEmail}}.'],
    },
    data: {
      title: 'Cosa conserviamo',
      paragraphs: [
        'Il tuo account: indirizzo email, nome, città, lingua, impostazioni delle notifiche, data di iscrizione e, se li aggiungi, foto, università e indirizzo universitario.',
        'Ciò che fai: annunci, oggetti, offerte, post, commenti, mi piace, messaggi con i loro allegati, ora e luogo degli incontri che organizzi, fin dove hai letto una chat, notifiche, preferiti e ricerche salvate, blocchi, segnalazioni e ricorsi.',
        'L’app non chiede mai posizione o contatti. Prima di caricare foto e video, toglie il tag di posizione che il telefono vi inserisce.',
      ],
    },
    purposes: {
      title: 'Perché',
      paragraphs: [
        'Per darti il servizio che hai richiesto (GDPR, art. 6, par. 1, lett. b). Senza email, nome e città non possiamo aprire un account.',
        'Per limitare truffe e abusi, che è un nostro legittimo interesse (art. 6, par. 1, lett. f). Tre segnalazioni nascondono un contenuto in automatico finché un moderatore non decide.',
        'Contro lo spam contiamo quanto pubblichi, carichi, invii e segnali. Se raggiungi un limite, nel tuo account resta scritto quale e fino a quando. Gli avvisi sulle truffe sono calcolati sul tuo dispositivo, senza inviare nulla.',
        'Per email ti inviamo i codici e i promemoria su messaggi non letti, offerte e vecchi annunci. I promemoria non riportano mai il testo di un messaggio e puoi disattivarli.',
      ],
    },
    audience: {
      title: 'Chi vede cosa',
      paragraphs: [
        'Chi ha un account può vedere i tuoi nome, foto, università, spunta, data di iscrizione, annunci, oggetti, post, commenti e mi piace, e può scoprire per chi è riservato o a chi è stato venduto un oggetto. Non vede mai i tuoi indirizzi email. Le foto di profili, annunci, oggetti e feed si aprono per chiunque ne abbia il link.',
        'I post dell’Hub sono per gli studenti verificati della tua università. Un’offerta resta tra te e chi vende, una chat tra voi due.',
        'I moderatori vedono ciò che viene segnalato e chi lo ha segnalato. Con un messaggio segnalato vedono i cinque precedenti. Le chat sono cifrate in transito ma non end-to-end, quindi chi gestisce i nostri server potrebbe tecnicamente leggerle.',
        'Non avvisiamo le persone che blocchi, ma un blocco si può scoprire: non vedono più i tuoi contenuti e la loro app riceve l’elenco degli account da nascondere.',
      ],
    },
    processors: {
      title: 'Chi li tratta per noi',
      paragraphs: [
        'Google Firebase gestisce l’accesso, il database e il codice del nostro server. Il nostro server di posta invia le email e quello di archiviazione conserva foto, video e messaggi vocali. Agiscono come responsabili, su nostra istruzione. Non diamo i tuoi dati a nessun altro, salvo obblighi di legge.',
        'Firebase e il server di archiviazione vedono il tuo indirizzo IP e possono registrarlo. Google può trattare dati fuori dall’UE, in base alle clausole contrattuali standard o a una decisione di adeguatezza.',
        'Nel browser, quando cade la connessione, il codice di Firebase può richiedere un’immagine vuota a www.google.com per verificarla. Google vede così il tuo indirizzo IP e gli eventuali cookie Google inviati dal browser, ma nessun tuo contenuto.',
      ],
    },
    device: {
      title: 'Sul tuo dispositivo',
      paragraphs: [
        'L’app salva sessione, bozze, messaggi non inviati e ciò che hai consultato, per funzionare offline, e imposta i promemoria dei tuoi incontri. Quando esci li cancella; restano lingua, tema e immagini nella cache, oltre ai file e agli eventi di calendario che hai salvato altrove. Non ci sono cookie di tracciamento.',
      ],
    },
    retention: {
      title: 'Per quanto tempo',
      paragraphs: [
        'Quasi tutto resta finché non lo elimini o non elimini l’account. Il resto scade e una pulizia giornaliera lo cancella:',
        'I codici dopo {{codeMinutes}} minuti. Il tuo indirizzo email dopo {{signUpDays}} giorni, se non crei il profilo. I Flash dopo 24 ore. Le offerte non accettate dopo {{offerDays}} giorni. I file caricati e mai pubblicati dopo {{uploadDays}} giorni. Le notifiche dopo {{notificationDays}} giorni. I contatori contro gli abusi, associati a un’impronta di account, email o indirizzo IP, al massimo dopo due giorni.',
        'La copia di un contenuto segnalato resta fino a 30 giorni dopo la chiusura del caso, anche se elimini l’originale. La traccia della decisione resta finché esiste l’account dell’autore.',
        'I dati cancellati possono restare nei backup del database per altri 14 giorni.',
      ],
    },
    deletion: {
      title: 'Se elimini l’account',
      paragraphs: [
        'La sessione si chiude e il profilo sparisce subito. Contenuti e file sono cancellati di solito in pochi minuti, e sempre entro 30 giorni. Resta solo questo:',
        'I tuoi messaggi di testo e quelli predefiniti, firmati “Utente eliminato”, e quelli che hai ricevuto, finché anche l’altra persona non elimina l’account. Le bacheche di studio che hai aggiunto, che non indicano l’autore.',
        'Il numero casuale del tuo account, senza nome né indirizzo: in quelle chat, nei casi di moderazione che le riguardano e in una voce che dice solo che l’account è stato eliminato.',
        'Se hai segnalato un messaggio: la copia dei cinque precedenti a disposizione dei moderatori, fino a 30 giorni dopo la chiusura del caso.',
        'Se una segnalazione su di te è ancora aperta: il caso, con la copia del contenuto e un’impronta del tuo indirizzo email, al massimo per 30 giorni.',
        'Se l’account era sospeso: un’impronta del tuo indirizzo email per 12 mesi, per rifiutare un nuovo account. Dall’impronta non si può leggere l’indirizzo.',
      ],
    },
    rights: {
      title: 'I tuoi diritti',
      paragraphs: [
        'Nelle Impostazioni puoi correggere il profilo, esportare i dati ed eliminare l’account. Scrivici per vedere ogni altro dato che ti riguarda, per opporti al trattamento o per limitarlo.',
        'Puoi presentare reclamo al Garante per la protezione dei dati personali o all’autorità del tuo paese.',
      ],
    },
  },
};
