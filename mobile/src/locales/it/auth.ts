import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Stanze, usato e vita universitaria, per chi studia a Roma e a Cassino.',
  email: 'Email',
  emailHint: 'Va bene qualsiasi indirizzo. Ti mandiamo un codice, niente password.',
  sendCode: 'Invia il codice',
  codeSent: 'Abbiamo inviato un codice di 6 cifre a {{email}}. Vale 15 minuti.',
  code: 'Codice',
  signIn: 'Accedi',
  changeEmail: 'Cambia email',
  resend: 'Invia di nuovo',
  resendIn: 'Reinvia tra {{seconds}} s',
  signOut: 'Esci',
  signOutTitle: 'Vuoi uscire?',
  signOutMessage: 'Le bozze su questo dispositivo saranno eliminate.',
  validation: {
    email: 'Inserisci un solo indirizzo email, come nome@example.com.',
    code: 'Il codice ha {{length}} cifre.',
  },
};
