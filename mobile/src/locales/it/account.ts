import type { account as english } from '../en/account';
import { contact, rules, terms } from './legal';
import { privacy } from './privacy';

export const account: typeof english = {
  agreement: 'Accedendo accetti i termini e le regole della community.',
  links: { rules: 'Regole', terms: 'Termini', privacy: 'Privacy', contact: 'Contatti' },
  legal: { rules, terms, privacy, contact },
  writeToUs: 'Scrivici',
  noMailApp: 'Non si è aperta nessuna app di posta. Scrivi a {{email}}.',
  export: {
    title: 'Esporta i miei dati',
    description: 'Un file con tutto ciò che hai aggiunto a Cortile',
    preparing: 'Stiamo preparando il file…',
    about:
      'I tuoi dati su Cortile. I link in "files" scaricano foto, video e messaggi vocali, e valgono {{hours}} ore. Prezzi degli oggetti e offerte sono in centesimi, gli affitti in euro.',
  },
  deletion: {
    title: 'Elimina account',
    warning: 'L’account di {{email}} sarà eliminato per sempre. Non potrai recuperarlo.',
    consequences: {
      content:
        'Rimuoviamo profilo, annunci, oggetti, offerte, post, commenti, mi piace, foto, video e messaggi vocali.',
      messages: 'Chi ha ricevuto i tuoi messaggi di testo li vedrà firmati “Utente eliminato”.',
      ban: 'Poiché l’account è sospeso, per 12 mesi non potrai aprirne un altro con questa email.',
    },
    label: 'Scrivi DELETE per confermare',
    mismatch: 'Scrivi la parola DELETE per continuare.',
    submit: 'Elimina il mio account',
    done: 'Il tuo account è stato eliminato',
  },
};
