import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  setupTitle: 'Crea il tuo profilo',
  setupMessage: 'Gli altri studenti vedono il tuo nome e la tua foto, mai la tua email.',
  edit: 'Modifica profilo',
  displayName: 'Nome visibile',
  university: 'Università',
  notEnrolled: 'Devo ancora iscrivermi',
  addPhoto: 'Aggiungi una foto',
  changePhoto: 'Cambia foto',
  changeUniversity: 'Cambia università',
  changeUniversityTitle: 'Perderai la spunta',
  changeUniversityMessage:
    'La spunta è legata alla tua università attuale. Potrai poi verificare un indirizzo di quella nuova.',
  verified: 'Email universitaria verificata',
  notVerified: 'Non verificato',
  joined: 'qui da {{date}}',
  deletedUser: 'Utente eliminato',
  listings: 'Alloggi',
  settings: 'Impostazioni',
  language: 'Lingua',
  appearance: 'Aspetto',
  followDevice: 'Sistema',
  light: 'Chiaro',
  dark: 'Scuro',
  validation: {
    universityRequired: 'Scegli la tua università, oppure “Devo ancora iscrivermi”.',
  },
};
