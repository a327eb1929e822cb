export const code = `
  code, codes, otp, pin, passcode, digits, #|four|five|six digit|numbers
  number ... sms|text|received|got|get, send|text you a number, one time password
  numbers ... message, the|that sms, text|sms ... ... number|numbers

  codice, codici, codicino, cifre, #|sei numeri, numero|numeretto|numeri ... sms|arriv*|ricev*
  sms|messaggio ... ... numero|numeri, l|un|quell sms, numeri ... messaggio
  password temporanea|monouso`;

/** The code reaches the reader's own phone or authenticates them. */
export const codeDelivery = `
  sent|texted|sending you a|an|the? ... <code>
  you will|should|just|have|may|might? just|have? get|got|receiv*|reciev* a|an|my|the? ... <code>|sms|text
  whatsapp, google, your messages, a text, emailed, texted, received, your bank|inbox|email
  telegram, instagram, facebook, pop* up, verify, login, log in, our email|sms|message
  triggered|requested|generated a ... <code>, meant for me, wrong number
  sending|send you? a|an ... <code>, google voice, your number
  <code> that? i|we have|just? sent|texted, <code> ... you will|just|have? get|got|receiv*|reciev*
  to|on your phone|number|mobile|whatsapp, by|via|the|an text|sms, just came|arrived
  verification|confirmation|security|login|whatsapp|google|telegram|activation|authentication <code>
  otp, one time, by mistake|accident, accidentally

  ti|le e|sara|dovrebbe|sta|sono? appena|essere|per? arriv*, hai|ha appena? ricevuto, ricevi
  riceve, ricevera*, ti|le ho appena|fatto? mandato|inviato|mandare|arrivare un
  sul|al tuo|suo telefono|numero|cell*, sms
  codice di? verifica|conferma|sicurezza|attivazione|whatsapp, per sbaglio|errore
  <code> che? ti|le ho|abbiamo appena? mandato|inviato, <code> appena? ricevut*, tuo|suo numero
  ti|le mando|invio|manda|invia|mandera|inviera un <code>|sms, nostra mail|email, mio codice
  sbagliato numero, arrivato a|da te|lei, banca, ho sbagliato, verifica*
  ti|le manda|mandano|invia|inviano`;

export const disclosureRequest = `
  send|forward|give|tell|read|text|pass|show it|them|that? back|out? to? me|us !if|when|once|where
  send|read|forward|paste|type|copy|write it|them|that back|out|here|over, that|it is mine
  forward, paste, pasting, what is it, repeat it, drop it here, type it here|in the? chat
  in this|the chat, can|may i have, screenshot, what ... <code>|number ... you got|get|receiv*|see
  what does it say, let me know the|what
  send|forward|share|paste|copy|read|screenshot it|them|that|those
  send|forward|share|paste|provide|tell|need the|that|this? ... <code>, reply with
  what is the ... <code>, i need it, please|kindly share|send|forward

  me lo|li|le|la, riferisc*, condivid*, incolla*, rispondi|risponda|rispondere con, ce lo
  mi gira|manda|invia|dice|legge|comunica|inoltra|passa|detta|giri|mandi|dici|dica|dai|dia|leggi|legga|detti|inoltri|invii|passi|scrivi|scriva|comunichi|serve
  giram*, girarm*, mandam*, mandarm*, rimandam*, dimm* !se|quando|tu|dove, dirm*, damm*, darm*
  leggim*, leggerm*, dettam*, inoltram*, inoltrarm*, inviami, inviame*, inviarm*, passam*
  scrivimel*, comunicam*, comunicarm*, scrivimi il|le|quel, scrivil*|incoll*|copial* qui|qua
  comunica, comunichi, screen, che|quale|qual ... codice|numero ... arrivato|ricevuto|scritto
  fornisc*, e il? mio !numero, qual e !il|la|l, cosa dice|c`;

/** Codes that protect no account. */
export const harmlessCode = `
  door|gate|wifi|discount|promo|tracking|postal|post|zip|tax|fiscal|course|class|source|python|java|qr|locker|pickup|building|intercom|swift|bic|isbn code*
  compile*, bug, pointer, maps|location|drop ... pin, a pin on, your code, code of|for the, zoom
  moodle, classroom, github, exercise, wifi, iban
  code for|of|to the door|gate|wifi|course|class|locker|building|parcel

  codice fiscale|civile|penale|sconto|postale|iban|isbn|cliente|sorgente|pod|tracking
  codice del|della|di|per il|la? portone|cancello|citofono|wifi|corso|procedura|tracciamento|spedizione|ritiro|locker|pacco|teams|classroom
  esercizio, a barre, codice del|della|dell|dello !sms|messaggio|mail|banca`;

export const staffClaim = `
  moderator*, admin, support, security team, cortile team|staff, your account

  moderator*|moderazione, assistenza, lo|dello staff, tuo|suo account|profilo`;
