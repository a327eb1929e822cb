/** The reader is to receive money. */
export const payout = `
  receiv*|reciev*|get|collect*|claim*|accept|releas*|unlock*|redeem* the|your|my|this? <money>|paid|refund|#
  i can|will send it ... if you, receiving it, you will? receive it, to receive|claim|redeem
  payout, cash out, cash it, withdraw it|my
  <amount>|money|funds|payment is|are ready|available|reserved, credit you|it|your, credited
  <money> ... waiting|pending|released, <money> ... to|on|in|into|onto your card|account

  ricev*|ritir*|sblocc*|accett*|otten*|riscatt*|avere il|i|la|l|lo|del|dei? tuo|tuoi|mio? <money>|rimborso|ricarica
  per ricever*, incass*, riscuot*, riscoss*, accredit*, <money> ti|le arriv*
  ti|le arriv* ... <money>, <money> ... sulla|sul tua|sua|tuo|suo? carta|conto
  ti|le carico|ricarico, <money> e|sono? pront*|disponibil* per`;

export const paymentClaim = `
  i|we have|already|just? already|just? paid
  i have? made|sent|completed the payment|order|transfer
  payment|order|item is|was|has? been? sent|made|done|complete*|confirmed|paid|purchased|sold
  paid through|via|on|with <marketplace>, sent the payment
  email|mail|sms|confirmation from <marketplace>, my payment, the buyer
  i have|just? bought|purchased|ordered your|it|the, prepaid everything|the

  ho gia|appena? pagato|acquistato
  ho gia|appena? fatto|effettuato|inviato il|l pagamento|ordine|acquisto
  pagamento|ordine|articolo|oggetto e? stato? effettuato|inviato|completato|eseguito|pagato|acquistato|venduto
  ho gia|appena? comprato|ordinato, pagato !con|il|la, mio pagamento
  ti|le ho inviato|mandato il|i <money>, acquirente
  mail|email|sms|conferma di|da|delle <marketplace>`;

export const cardDetails = `
  card number|details|data|info*|balance|pin|expiry, cvv, cvc
  bank|banking login|password|credentials, digits on the back, 16 digit* ... card, long number
  expiry|expiration date? and ... code|digits, security code on
  photo*|sides|back of your ... credit|debit|bank card, enter|add|link|put in? your card

  numero|dati|estremi|saldo|scadenza|pin di|della? tua|sua? carta
  credenziali ... banca|banking|poste, cifre sul|dietro, foto ... carta di credito|debito
  inseri* la tua|sua? carta, cifre della carta, codice dietro|sul, tre cifre|numeri? dietro`;

/** A payment to the reader is said to be blocked. */
export const paymentHold = `
  account ... upgrad*|limit*|business, upgrad* ... account, business account|user
  <money> ... hold|pending|frozen|stuck|released, to release|unlock|unblock
  expand|raise|increase|lift your ... limit

  conto|account|profilo ... business|aggiorn*|limit*
  <money> ... sospes*|bloccat*|attesa|congelat*, per|si sblocc*|svincol*, di sblocco
  aument*|alzare il limite|massimale`;

/** A charge that the reader advances on a sale of their own. */
export const sellerFee = `
  insurance|customs|clearance|activation|release fee*|cost*|charge*
  pay|cover the|for? insurance|customs, <courier> needs|requires|asks|wants ... <advance>
  <amount> ... activation|verification|commission|insurance
  <courier> ... ... bring* ... cash|money, <courier> ... with the? cash|money
  pay|cover|advance|send ... insurance|customs, cash in an? envelope, envelope with ... cash|money

  pag*|anticip*|vers*|copr*|spese|costo ... assicurazione, spese assicurative|doganali
  sdoganamento, tassa di, busta con ... soldi|contanti|denaro, soldi|contanti in una? busta
  <courier> ... con i? soldi|contanti, <courier> ... porta* ... soldi|contanti
  <amount> di|per l|la? attivazione|verifica|commissione|sblocco
  <courier> richiede|chiede|vuole ... <advance>`;

export const overpayment = `
  overpaid, sent|paid|transferred ... too much, sent|paid|transferred ... extra|instead|mistake
  accidentally sent|paid|transferred

  mandato|inviato|pagato|versato ... in piu
  mandato|inviato|pagato|versato ... <amount>|# invece|anziche, per sbaglio|errore ... <amount>`;

export const refundRequest = `
  send|transfer|wire ... back, refund|return|send|forward me? the difference|rest|extra|excess

  rimandami, restituiscimi, rimborsami, ridammi
  restitu*|rimbors*|rimand* ... differenza|eccedenza`;

/** Asks the reader to validate a card or an account. */
export const accountCheck = `
  verify|validate|link|connect|confirm|activate|register your bank? card|account|details|identity
  your bank details|login, account will be ... suspended|closed|blocked
  accept|confirm the order|sale, confirm|verify|prove you are the seller
  test payment|transaction|charge

  verific*|convalid*|colleg*|conferm*|registr* ... carta|conto|account|identita, una verifica
  dati bancari, account ... sospeso|chiuso|bloccato, pagamento|transazione di prova|verifica
  accett*|conferm* l|la ordine|vendita`;

/** The money is said to appear only after the reader acts. */
export const fakeReceipt = `
  <money> ... appear*|show*|released|credited|unlock*|arrive* ... after|once|when|until ... ... tracking|ship*|send|pay|confirm*
  tracking ... to ... <payout>

  <money> ... ... sblocc*|accredit*|visibil*|compar*|sospes* ... dopo|quando|appena|finche ... tracking|tracciamento|spedi*|paghi|conferm*|invii
  codice di spedizione|tracciamento per ... <money>`;

export const bankCard = `
  your|the|which|a bank|debit|credit? card, your balance, banking app, your bank

  tua|sua|che|quale|la|sulla|della carta, il saldo, home banking, tua|sua banca`;

export const marketplace = `
  paypal, vinted, subito, ebay, wallapop, poste, inpost, revolut, dhl, gls, brt, fedex`;

/** A payment request that is presented as an incoming payment. */
export const approvalRequest = `
  accept|approve|confirm|authori* ... request|notification
  request|notification ... accept|approve|authori*

  accett*|approv*|autorizz*|conferm* ... richiesta|notifica
  richiesta|notifica ... accett*|approv*|autorizz*`;

export const accountUpgrade = `
  business account|user, upgrad*, expand|raise|increase|lift your ... limit

  conto|account|profilo business, si sblocca`;

/** The writer, not the reader, faces the charge. */
export const ownParcel = `
  i have|had to pay, my parcel|package|suitcase

  devo|dovuto pagare, mio pacco, mia valigia`;
