export const code = `
  code, codes, otp, pin, passcode, digit, digits, #|four|five|six numbers, one time password
  login|verification|security number, number* ... sms|text*|message, the|that sms
  text|sms|message ... ... number*, sen* you a number, token, figures, # figure
  the|that number you|that|it|they ... get|got|receiv*|sen*|arriv*|show*|came
  confirmation|activation|authorization|authorisation|secret|access number|password, 2 fa
  sms|text|message ... ... password, number ... your phone, reset|login link
  verification|confirmation text|sms|message

  codic*, cifre, numerett*, numerin*, #|sei numeri, numer* ... sms|messaggio|arriv*|ricev*
  sms|messaggi* ... ... numer*, sequenza, chiave di sicurezza, l|un|quell|dell sms
  password temporanea|monouso, # caratteri|numeretti
  numer* di verifica|conferma|sicurezza|sblocco|attivazione, password ... sms|arriv*|ricev*
  arriv*|mandat* un|dei numer*, il|quel messaggio che ti|le, messaggino
  sms|messaggio di verifica|conferma`;

/** Something reaches the reader's own phone or inbox. */
export const codeDelivery = `
  sms, a|by|the text, texted, emailed, sent|send* you, i|we have? just? sent, pop* up
  you ... get|got|receiv*|reciev*, went|came to you, your phone|number|mobile|inbox|email|messages
  just came|arrived, notification, on the way, is coming, landed, showed|shows up
  your screen|app|sim, they|google|whatsapp|bank ... sen*|text*, will arrive|come, incoming

  ti|le ... arriv*, ricev*, tuo|suo telefono|numero|cell*, ti|le ... mandat*|inviat*
  ti|le mando|invio|manda|invia|mandera, arrivato a|da te|lei, notifica
  finit* da|a|sul te|lei|tuo, appena arrivat*, in arrivo, compar*, tua mail|email|app
  sul telefono|cell*, far|faccio|fatto arrivare|mandare`;

export const authentication = `
  otp, one time, verif*, confirmation, security, login, log|sign in, authenticat*, recover*
  whatsapp, google, telegram, instagram, facebook, your bank, my account, by mistake|accident
  accidentally, is mine, wrong number, #|four|six digit*, 2 fa, 3 d secure, locked out, reset
  unlock*, activat*, authori*, mistyp*, that is mine, new phone, gmail, icloud, paypal, banking
  expires, your identity, #|five|six numbers, get back in*, poste

  conferma, sicurezza, accesso, recuper*, banca, per sbaglio|errore, sbagliato, e il? mio
  #|sei cifre, sblocc*, attiva*, riattiv*, autorizz*, convalid*, autentic*, mio account|profilo
  telefono nuovo, cambiato telefono|numero, #|cinque|sei numeri, scade, insta, monouso
  usa e getta`;

/** Codes that protect no account. */
export const harmlessCode = `
  door, gate, wifi, discount, promo, tracking, postal, zip, tax, fiscal*, course, class*, python
  java, locker, lock, building, intercom, swift, bic, isbn, iban, bug, maps, location, zoom
  moodle, github, compile*, exercise, parcel, wi fi, router, alarm, keypad, printer, photocop*
  laundry, assignment, error*, script, matlab, referral, meeting, my code, mine never

  civile, penale, sconto, postale, portone, cancello, citofono, corso, pacco, teams, esercizi*
  lucchetto, a barre, tracciamento, allarme, tastierino, stampante, copisteria, lavanderia
  compila, insegnamento, ritiro, cantina, garage, contatore, cliente, pod, matricola`;

export const staffClaim = `
  moderator*, admin, support, security|trust|cortile|safety team|staff
  your account|profile !details|number, help desk, helpdesk, customer service|care
  your listing|ad will|has, unusual|suspicious activity|login, automated message
  fraud|billing|verification department|team|unit, is your bank

  moderazione, assistenza, lo|dello staff, staff|team di? cortile, tuo|suo account|profilo
  servizio clienti, supporto, ufficio|reparto|staff|team|centro sicurezza|antifrode|verifiche
  tuo|suo annuncio verra|sara, access*|attivita anomal*|sospett*, gentile utente|cliente
  sono della sua|tua? banca`;

export const link = `
  _url, _url_checkout, _url_fake*, link, click*, qr, button, portal
  this|the|their page|site|website|form

  clicc*, collegamento, sito, portale, pagina, modulo, pulsante, inquadr*`;

export const fakePaymentUrl = `_url_fake_payment`;

export const checkoutUrl = `_url_checkout`;

export const formAction = `
  click*, tap, follow, scan, confirm, verify, validate, enter, fill, log|sign in, login, activate
  accept, authori*, select, choose, press, type, insert, put, key in, checkout, open, register
  update, provide, input, unlock, sync, connect, pop

  clicc*, segui, segua, inquadr*, scansiona*, conferm*, verific*, inseri*, compil*, acced*
  accetta*, accetti, approv*, autorizz*, selezion*, scegli, prem*, digita*, digiti, metti, metta
  mettere, complet*, apri, apra, registrati, si registri, aggiorn*, immett*, batt*, infil*
  collega la, associ*, abilit*, dai ok, schiacc*`;

export const bankCard = `
  your|the|which bank|debit|credit? card, your bank|balance, banking, bank app|login|password
  card in|into, debit|credit card

  tua|sua|la|sulla|della carta !d|di, carta di credito|debito, tua|sua|della banca, sul conto
  bancari*, home banking, app della banca, tessera bancomat, tua|sua postepay`;

export const cardDetails = `
  card number|no|details|data|info*|balance|pin, cvv, cvc, expiry, credentials, long number
  bank* login|password, digits on the back, 16 digit*, enter|add|link|verify your card
  photo*|sides|back of your ... credit|debit|bank card, expiration, security code ... card
  #|three numbers|digits on|from the back, current|available balance, card front|photo
  both sides of your|the card, online banking, username and password, photo* of your|the card

  numer*|dati|estremi|saldo|scadenza|pin|cifre di|della? tua|sua? carta, credenziali
  foto ... carta di credito|debito, 16|sedici cifre|numeri, tre|3 cifre|numeri|numeretti|numerini
  data di scadenza, saldo attuale|disponibile|esatto, dati bancari, utente e password
  password della banca, foto della tua|sua? carta !d|di, carta fronte, numero carta
  cifre|codice|numeri dietro, cifre|codice|numeri sul retro`;

export const marketplace = `
  paypal, vinted, ebay, wallapop, poste, revolut, satispay, nexi, su|di|da|con|tramite subito`;

/** A "code" that is no secret by its very name. */
export const publicCode = `
  tax|fiscal|postal|zip|post|discount|promo|dress|source|course|tracking|swift|qr|bar code

  codice fiscale|sconto|postale|civile|penale|iban|isbn|qr`;

/** The reader is told to use the code, not to hand it over. */
export const ownCodeEntry = `
  type|enter|put|use|show it in|into|on|at the|your !chat, yourself, keep it secret|private

  lo inserisci|digiti|metti|usi|mostri !qui|qua, inseriscilo|digitalo|mettilo !qui|qua
  tienilo per te`;
