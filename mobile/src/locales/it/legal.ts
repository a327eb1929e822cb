import type * as english from '../en/legal';

export const rules: typeof english.rules = {
  title: 'Regole della community',
  summary:
    'Cortile funziona se tra studenti ci si può fidare. Queste regole valgono anche in chat.',
  sections: {
    honesty: {
      title: 'Di’ la verità',
      paragraphs: [
        'Pubblica solo alloggi che puoi affittare e cose che puoi vendere, con foto tue e con prezzo, spese e difetti reali.',
        'Non chiedere mai soldi prima di aver mostrato l’alloggio o l’oggetto. Non chiedere mai codici di accesso o dati della carta.',
        'Non spacciarti per un’altra persona. Segna subito un alloggio come affittato o un oggetto come venduto.',
      ],
    },
    respect: {
      title: 'Rispetta le persone',
      paragraphs: [
        'Niente molestie, minacce, odio o contenuti sessuali. Non rifiutare nessuno per origine, religione, disabilità o orientamento sessuale.',
        'Non condividere foto, indirizzo, numero o messaggi di altri senza il loro permesso.',
      ],
    },
    prohibited: {
      title: 'Cosa non è ammesso',
      paragraphs: [
        'Pubblicità, annunci di agenzie, post ripetuti e catene.',
        'Armi, droghe, farmaci, alcol, tabacco, animali, merce rubata o contraffatta, libri pirata, soluzioni d’esame e tutto ciò che è illegale.',
      ],
    },
    moderation: {
      title: 'Se qualcuno viola una regola',
      paragraphs: [
        'Usa Segnala su annuncio, oggetto, post, commento, profilo o messaggio. All’autore non diciamo chi lo ha segnalato. Puoi anche bloccare chiunque.',
        'Ciò che viene segnalato da tre persone resta nascosto finché un moderatore non lo esamina. I moderatori possono nascondere contenuti e sospendere account. Se capita a te, ti diciamo perché e puoi fare ricorso una volta.',
        'Anche segnalare in malafede viola queste regole.',
      ],
    },
  },
};

export const terms: typeof english.terms = {
  title: 'Termini d’uso',
  summary: 'Cortile è gratis, senza pubblicità né acquisti. Usandolo accetti questi termini.',
  sections: {
    operator: {
      title: 'Il servizio',
      paragraphs: [
        '{{operatorName}} (“noi”) gestisce Cortile, dove gli studenti cercano casa, scambiano oggetti usati, pubblicano post e chattano.',
        'Facciamo il possibile perché funzioni, ma non possiamo garantire che sia sempre disponibile o privo di errori.',
      ],
    },
    account: {
      title: 'Il tuo account',
      paragraphs: [
        'Devi avere almeno 18 anni e frequentare l’università, o stare per iscriverti. Usa un solo account e proteggi la tua casella email: chi può leggerla può accedere al posto tuo.',
        'Puoi eliminare l’account dalle Impostazioni in qualsiasi momento.',
      ],
    },
    deals: {
      title: 'Gli accordi sono tra voi',
      paragraphs: [
        'Non siamo un’agenzia immobiliare né un venditore, e non siamo parte di alcun accordo. Non gestiamo pagamenti e non controlliamo alloggi o oggetti. Non pagare mai prima di aver visto l’alloggio.',
        'La spunta blu indica solo che una persona ha ricevuto un codice a un indirizzo universitario. Confronti degli affitti, avvisi di truffa e guida all’affitto possono sbagliare e non sono consulenza legale.',
        'Nulla in questi termini limita i tuoi diritti di consumatore o le responsabilità che per legge non possiamo limitare.',
      ],
    },
    content: {
      title: 'I tuoi contenuti',
      paragraphs: [
        'Ciò che pubblichi resta tuo e ne rispondi tu. Ci permetti di conservarlo, ridimensionarlo e mostrarlo solo per far funzionare Cortile, per il tempo indicato nell’informativa sulla privacy.',
      ],
    },
    moderation: {
      title: 'Moderazione',
      paragraphs: [
        'Le regole della community fanno parte di questi termini. Possiamo nascondere i contenuti o sospendere gli account che violano le regole o la legge.',
        'Tre segnalazioni nascondono un contenuto in automatico finché un moderatore non lo esamina. Solo una persona può sospendere un account. Puoi fare ricorso una volta nell’app e puoi sempre rivolgerti a un giudice.',
      ],
    },
    changes: {
      title: 'Modifiche e legge applicabile',
      paragraphs: [
        'I termini in vigore sono sempre in questa pagina. Se non accetti una modifica, puoi esportare i tuoi dati ed eliminare l’account.',
        'Si applica la legge italiana. Come consumatore puoi rivolgerti al giudice del luogo in cui vivi.',
      ],
    },
  },
};

export const contact: typeof english.contact = {
  title: 'Contatti',
  summary: 'Per domande, reclami e richieste sulla privacy c’è un unico indirizzo.',
  sections: {
    operator: {
      title: 'Chi gestisce Cortile',
      paragraphs: ['{{operatorName}}', '{{operatorEmail}}'],
    },
    moderation: {
      title: 'Contenuti illegali o dannosi',
      paragraphs: [
        'Segnala è il modo più rapido per avvisare un moderatore. Se non hai un account, mandaci il link per email e spiega il problema, in italiano o in inglese.',
      ],
    },
    emergency: {
      title: 'Sei in pericolo o hai subito una truffa?',
      paragraphs: [
        'In caso di emergenza chiama il 112. Se hai inviato denaro, chiama subito la banca, conserva la chat e fai denuncia alla Polizia Postale.',
      ],
    },
  },
};
