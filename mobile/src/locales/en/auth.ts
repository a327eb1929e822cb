export const auth = {
  tagline: 'Rooms, second-hand finds and campus life, for students in Rome and Cassino.',
  email: 'Email',
  emailHint: 'Any address works. We’ll send you a code, so there’s no password.',
  sendCode: 'Send code',
  codeSent: 'We sent a 6-digit code to {{email}}. It’s valid for 15 minutes.',
  code: 'Code',
  signIn: 'Sign in',
  changeEmail: 'Change email',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Drafts on this device will be removed.',
  signOutUnsent_one:
    '{{count}} message hasn’t been sent yet. Signing out deletes it, along with your drafts.',
  signOutUnsent_other:
    '{{count}} messages haven’t been sent yet. Signing out deletes them, along with your drafts.',
  validation: {
    email: 'Enter one email address, like name@example.com.',
    code: 'The code has {{length}} digits.',
  },
};
