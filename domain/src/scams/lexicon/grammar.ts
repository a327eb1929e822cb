export const negation = `
  not, no, never, nothing, nobody, neither, nor, avoid, refuse, instead of, rather than

  non, mai, niente, nulla, nessun*, neanche, nemmeno, evita, evitate, invece di
  without|senza|zero a|any|alcun*? <advance>`;

/** A phrase whose negation does not extend to the words after it. */
export const closedNegation = `
  <noViewing>, <paymentFailure>, <secrecy>, <viewingFee>, <fraudPretext>, if you|it? do|does? not
  no problem*|worries|risk|agenc*|time, never in, not worry|miss|lose, not based|living|live? in
  not have|use|trust a|any? bank*|iban|paypal|cash, no|niente|non ... without|senza

  nessun problema|rischio, non ti|si? preoccup*, se ... non, finche|per non
  no|niente perditempo|agenzi*, non sono|vivo|abito|sto piu? in|a
  non ho|uso un|il|l? conto|iban|paypal, non appena`;

/** A negation that applies to every item of the list after it. */
export const listNegation = `
  not accept|take, never pay|send|give|share|use, avoid, non accett*, evita*, mai pagare|dare
  no|niente <remittanceService>|<giftCard>|<cryptocurrency>|<prepaidCard>|<topUp>`;

/** Ends the scope of a negation. */
export const conjunction = `
  but, so, then, because, just, only, unless, until, please, kindly, and i|you

  ma, pero, quindi, percio, poi, perche, solo, basta, finche, intanto, comunque`;

/** Turns a question into a request. */
export const politeRequest = `
  can|could|will|would you, you can, please, kindly, mind, send|tell|give|read me
  what ... code|digits|figures, what is|does it

  puoi, potresti, potrebbe, riesci, riesce, per favore|cortesia|piacere, me lo|la|li|le
  mi puo|gir*|dic*|legg*|comunic*|inoltr*|pass*|dett*|mand*|invi*|dai|fai|fa|scrivi|ricarichi|paghi`;

/** Asks the reader to transmit something. */
export const sendRequest = `
  send, resend, forward*, share, upload, attach, provide, submit, paste, pasting, reply with
  screenshot, give|text|email|whatsapp|pass|tell|read it|them? me|us|back|out
  type|drop|write|copy it|them, i|we will|just|first? need|require !to|something, what is|does it
  what ... code|digits|figures

  manda, mandi, mandate*, mandam*, mandar*, mandal*, rimand*, invia, invii, inviate*, inviami
  inviame*, inviar*, giri, gira, giram*, girarm*, inoltr*, passam*, passarm*, damm*, darm*, dimm*
  dirm*, leggim*, leggerm*, dettam*, comunic*, incoll*, alleg*, forni*, condivid*, screen
  mi passi|dai|dia|serv*|occorr*|dic*|legg*|dett*|scriv*, me lo|li|le|la, scrivim* il|i|le|qui
  qual e !il|la|l, scrivimel*, scrivil*, rispond* con, ho bisogno`;

export const secondPerson = `
  you, your, yours, please, tu, ti, te, tuo, tua, lei, sua, gliel*`;

export const obligation = `
  must, required, requires, mandatory, you just|only|will? have|need to, kindly, my rule|policy
  i|we need|ask|want|take|charge ... <money>

  devi, deve, dovra*, bisogna, serve, servono, occorr*, necessari*, obbligatori*, chiedo, richied*
  basta, bastano, va|vanno versat*|pagat*|inviat*|spedit*|fatt*`;

export const exclusivity = `
  only, exclusively, accept*, i|we take, solo, soltanto, esclusivamente, accett*`;

/** Orders two events, as every script does with the payment and its reward. */
export const sequence = `
  once, after, afterwards, then, first, before, as soon as, upon, and i|we will, and it is

  appena, dopo, poi, prima, intanto, una volta, e ti|te|gliel*`;
