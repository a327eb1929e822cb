export const code = `
  code, codes, otp, pin, passcode, digit, digits, #|four|five|six numbers, one time password
  login|verification|security number, number* ... sms|text*|message, the|that sms
  text|sms|message ... ... number*, sen* you a number, token, figures

  codic*, cifre, numerett*, numerin*, #|sei numeri, numer* ... sms|messaggio|arriv*|ricev*
  sms|messaggi* ... ... numer*, sequenza, chiave di sicurezza, l|un|quell|dell sms
  password temporanea|monouso`;

/** Something reaches the reader's own phone or inbox. */
export const codeDelivery = `
  sms, a|by|the text, texted, emailed, sent|send* you, i|we have? just? sent, pop* up
  you ... get|got|receiv*|reciev*, went|came to you, your phone|number|mobile|inbox|email|messages
  just came|arrived

  ti|le ... arriv*, ricev*, tuo|suo telefono|numero|cell*, ti|le ... mandat*|inviat*
  ti|le mando|invio|manda|invia|mandera, arrivato a|da te|lei`;

export const authentication = `
  otp, one time, verif*, confirmation, security, login, log|sign in, authenticat*, recover*
  whatsapp, google, telegram, instagram, facebook, your bank, my account, by mistake|accident
  accidentally, is mine, wrong number, #|four|six digit*

  conferma, sicurezza, accesso, recuper*, banca, per sbaglio|errore, sbagliato, e il? mio
  #|sei cifre`;

/** Codes that protect no account. */
export const harmlessCode = `
  door, gate, wifi, discount, promo, tracking, postal, zip, tax, fiscal*, course, class*, python
  java, locker, lock, building, intercom, swift, bic, isbn, iban, bug, maps, location, zoom
  moodle, github, compile*, exercise, parcel

  civile, penale, sconto, postale, portone, cancello, citofono, corso, pacco, teams, esercizi*
  lucchetto, a barre, tracciamento`;

export const staffClaim = `
  moderator*, admin, support, security|trust|cortile|safety team|staff
  your account|profile !details|number

  moderazione, assistenza, lo|dello staff, staff|team di? cortile, tuo|suo account|profilo`;

export const link = `
  _url, _url_checkout, _url_fake*, link, click*, qr, button, portal
  this|the|their page|site|website|form

  clicc*, collegamento, sito, portale, pagina, modulo, pulsante, inquadr*`;

export const fakePaymentUrl = `_url_fake_payment`;

export const checkoutUrl = `_url_checkout`;

export const formAction = `
  click*, tap, follow, scan, confirm, verify, validate, enter, fill, log|sign in, login, activate
  accept, approve, authori*, select, choose, press, type, insert, put, key in, complete, checkout

  clicc*, segui, segua, inquadr*, scansiona*, conferm*, verific*, verifichi, inseri*, compil*
  acced*, accetta*, accetti, approv*, autorizz*, selezion*, scegli, prem*, digita*, digiti, metti
  metta, mettere, complet*`;

export const bankCard = `
  your|the|which bank|debit|credit? card, your bank|balance, banking

  tua|sua|la|sulla|della carta !d|di, carta di credito|debito, tua|sua|della banca, sul conto
  bancari*`;

export const cardDetails = `
  card number|no|details|data|info*|balance|pin, cvv, cvc, expiry, credentials, long number
  bank* login|password, digits on the back, 16 digit*, enter|add|link|verify your card
  photo*|sides|back of your ... credit|debit|bank card

  numer*|dati|estremi|saldo|scadenza|pin|cifre di|della? tua|sua? carta, credenziali
  cifre|codice|numeri dietro|sul, foto ... carta di credito|debito`;

export const marketplace = `
  paypal, vinted, ebay, wallapop, poste, revolut, satispay, nexi, su|di|da|con|tramite subito`;

export const identityDocument = `
  passport*, id !number|for|of, identity card|document*, driv* licen*, residence permit
  bank statement*, your documents

  passaporto, identita, didentita, documento !word|pdf, documenti, patente, tesser* sanitari*, cie
  permesso di soggiorno`;

export const documentCopy = `
  photo*, scan*, copy, copies, front, both sides, payslip*, foto*, copia, fronte, bust* paga`;

/** What a bank asks for to open an account, and no tenancy needs. */
export const identityProof = `
  selfie*, holding it|the|your, your face, video|clip of|saying, credit|debit|bank card|statement*

  <identityDocument> in mano, viso, volto, carta di credito|debito, bancomat, estratto conto`;

/** The writer withholds basic information until the reader complies. */
export const precondition = `
  before, first, until, unless, otherwise, address, considered, shortlist*, without

  prima, intanto, altrimenti, indirizzo, senza, candidatura`;
