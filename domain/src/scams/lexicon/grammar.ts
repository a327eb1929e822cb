export const negation = `
  not, no, never, nothing, nobody, neither, nor, avoid, refuse, instead of, rather than

  non, mai, niente, nulla, nessun*, neanche, nemmeno, evita, evitate, invece di
  without|senza|zero a|any|alcun*? <advance>`;

/** A phrase whose negation does not extend to the words after it. */
export const closedNegation = `
  <noViewing>, <paymentFailure>, <secrecy>, <viewingFee>, <fraudPretext>, not for you
  no ... without, not resident|based|living|live|currently in, no sense, not miss|lose
  no problem*|worries|risk|stress|agency|agencies|time, not worry, not a problem
  if you|it? do|does|are? not, not like|satisfied|happy, not in italy|rome|cassino|town
  not have|use|trust a|any? bank*|iban|paypal|cash

  nessun problema|rischio, non ti|si? preoccup*, non c e problema, se|finche|per non
  no|niente perditempo|agenzi*, non sono|vivo|abito|sto piu? in|a
  non ho|uso un|il|l? conto|iban|paypal|contanti, non appena, non mi trovo
  non do|rispondo|fisso ... senza, niente ... senza, senza ... <identityDocument>`;

/** Turns a question into a request. */
export const politeRequest = `
  can|could|will|would you, you can, please, kindly, mind, send|tell|give|read me
  what is the ... code, what is it, what ... code|number|digits ... you got|get|receiv*|see
  what does it say

  puoi, puo, potresti, potrebbe, riesci, riesce, per favore|cortesia|piacere, ti|le va|dispiace
  me lo|la|li|le
  mi gira|dice|legge|comunica|inoltr*|passa|detta|mandi|giri|dai|dici|leggi|invii|fai|passi|scrivi|detti|manda|invia|fa|ricarichi|paghi|versi
  che|quale|qual ... codice|numero ... arrivato|ricevuto|scritto, qual e !il|la|l, cosa dice|c`;

/** Asks the reader to transmit something. */
export const sendRequest = `
  send, resend, sending me, forward*, share, upload, attach, provide, submit
  give|text|email|mail|whatsapp|pass me|us, i|we will|just|first? need|require|want, requires
  needs your

  manda, mandi, mandate, mandam*, mandarm*, mandatem*, mandare, mandarl*, mandal*, invia, invii
  inviate, inviami, inviame*, inviarm*, inviatem*, inviare, inviarl*, invial*, giri, giram*
  girarm*, inoltr*, passami*, passame*, passarm*, mi passi|dai|dia|serve|servono|occorre|occorrono
  dammi, dammel*, darmi, darmel*, allega, alleghi, allegare, forni*, ho bisogno, servono
  voglio|chiedo|richiedo ... foto|copia|scansione, senza ... <identityDocument> ... non`;

/** A negation that applies to every item of the list after it. */
export const listNegation = `
  not accept|take, never pay|send|give|share|use, avoid

  non accett*, evita, evitate, mai pagare|dare|mandare
  no|niente <remittanceService>|<giftCard>|<cryptocurrency>|<prepaidCard>|<topUp>`;

/** Ends the scope of a negation. */
export const conjunction = `
  but, so, then, because, just, only, unless, until, please, kindly, and i|you

  ma, pero, quindi, percio, poi, perche, solo, basta, finche, intanto, comunque`;

export const auxiliary = `
  can, could, will, would, shall, should, must, am, are, have, had, need, want, like, prefer
  going, gonna, ready, happy, willing, able, to, already, just, also, only, barely, still, rather, usually, always`;

/** An imperative that leads the reader through an unfamiliar payment method. */
export const instruction = `
  you must|should|can|have|need, go to, put, scan, download, open, convert, get some
  i will? help|show|explain|teach you, take|bring the cash|money

  devi, deve, vai, vada, fai, faccia, metti, scarica, scarichi, apri, apra, compra, compri
  converti, ti|le spiego`;

/** Makes one thing depend on another. */
export const condition = `
  only if|after|when|once|with|to, once, as soon as, unless, otherwise, provided

  solo se|dopo|con|quando|a|chi, soltanto, appena, altrimenti, senno, purche, a patto`;
