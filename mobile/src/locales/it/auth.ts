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
  signOutUnsent_one:
    '{{count}} messaggio non è ancora stato inviato. Se esci verrà eliminato, insieme alle bozze.',
  signOutUnsent_other:
    '{{count}} messaggi non sono ancora stati inviati. Se esci verranno eliminati, insieme alle bozze.',
  validation: {
    email: 'Inserisci un solo indirizzo email, come nome@example.com.',
    code: 'Il codice ha {{length}} cifre.',
  },
};
