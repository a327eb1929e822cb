export const amount = `
  # euro, euro #, hundred, cento, duecento, trecento, mille
  #0 !#|min*|hour*|day*|people|m|cm|km|kg|gb|sqm|am|pm|th|ore|giorni|anni|persone|metri|mq`;

/** Money that is due ahead of the goods or the tenancy. */
export const advance = `
  deposit*, advance, down payment, fee, fees, charges, bond, first|#|one|two|three month* !ago

  caparr*, cauzion*, acconto, anticipo, mensilita, primo mese|affitto|canone, contributo`;

/** Money that changes hands, which a bare price is not. */
export const funds = `
  <advance>, money, payment*, funds, amount, sum, rent, transfer, half, iban, _iban

  soldi, denaro, pagament*, bonifico, versamento, importo, somma, quota, fondi, accredito, saldo`;

export const money = `<funds>, <amount>`;

export const paying = `
  pay, pays, paying, paid, payable, payment*, prepay, transfer*, wire*, remit, settle*

  paga*, paghi, versa*, versi, bonific*, trasferisc*, salda*, saldi, anticip*`;

/** Asks the reader for money. A bare term such as "deposit two months" does not. */
export const paymentRequest = `
  pay !you|rent|bills|electricity|separately|cash, prepay, wire, remit, _iban, <money> goes to my
  you only|just? cover, <sendRequest>|transfer|spedisci ... <money>, send|transfer me|us? #
  make|do|leave|complete|put|effect ... payment|transfer|deposit
  who|whoever ... pays|sends|transfers, <money> to|into my|this ... account|iban
  <money> today|now|tonight|oggi|subito|adesso

  paga, paghi, pagami, pagarmi, pagare, versa, versi, versami, versar*, anticipa, anticipi
  anticipar*, anticipami, bonifica*, mi accredit*, trasferisc*, salda, saldare
  <money> sul mio? conto|iban, fai|fammi|faccia|fare|farmi|fa|effettu*|lascia* ... <money>
  devi|deve ... <money>`;

/** The money comes before whatever it pays for. */
export const prepayment = `
  in advance, advance payment, upfront, up front, beforehand, before i|we? ship*|send|post
  before you arrive|land|come, half now, <paying>|<money> me|it|comes? first !month*|to|come
  first you? <paying>|money
  once|after|upon|until|unless|soon|follows ... <paying>|<funds>|receipt|sent
  <money> arrives|clear*|reaches|lands|shows, <money> is confirmed|received
  when i see|get|have the <money>, and|then i will? ship|post|dispatch

  anticipat*, in anticipo, prima di|della spedi*, meta subito|ora|adesso, alla|a ricezione
  appena|dopo|previ*|dietro|volta|finche ... <paying>|<money>|ricevuta|ricarica
  ricevut*|effettuat* il|la|l|i <money>, quando ho|vedo|ricevo ... <money>
  a <money> avvenut*|ricevut*|fatt*|effettuat*, prima mi|il|la|i|devi? <paying>|<money>
  e|poi ... spedisco`;

export const proceeds = `
  <amount>, money, payment, funds, paid, refund, soldi, denaro, pagamento, importo, somma
  rimborso`;

/** The reader is to receive money. */
export const payout = `
  receiv*|reciev*|get|collect*|claim*|accept|releas*|unlock* the|your|my|this? <proceeds>
  to receive|claim|redeem, to be paid, receiving it, payout, cash out|it, credit you|it|your
  credited, <money> ... your card|account, <money> is|are ready|waiting

  ricev*|ritir*|sblocc*|accett*|otten*|avere il|i|la|l tuo|tuoi|mio? <proceeds>, per ricever*
  incass*, riscuot*, riscoss*, riscatt*, accredito, accreditar*, <money> ti|le arriv*
  ti|le arriv* ... <money>, sul|sulla tuo|tua|suo|sua conto|carta, ti|le carico|ricarico`;

export const paymentClaim = `
  i|we have? already|just? paid|prepaid|ordered|purchased, i have? made|sent the payment
  payment|order|item ... sent|made|done|placed|complete*|confirmed|paid|sold, my payment, buyer

  ho gia|appena? pagato|acquistato|ordinato, ho ... pagamento|ordine|acquisto, acquirente
  pagamento|ordine|articolo|oggetto ... effettuato|inviato|completato|confermato|pagato|venduto`;

/** A payment to the reader is said to be blocked, or to depend on a fee. */
export const paymentHold = `
  on hold, pending, frozen, releas*, unlock*, unblock*, upgrad*, business account|user, insurance
  customs, activation, envelope, <money> ... appear*|show*, tracking

  sospes*, congelat*, sblocc*, svincol*, commission*, <money> ... bloccat*|attesa
  conto|account business, assicurazion*, assicurativ*, dogan*, sdogan*, attivazione, busta !paga`;

/** Asks for the return of money that was supposedly sent in error. */
export const overpayment = `
  overpaid, sent|paid|transferred ... extra|instead|mistake, sent|paid ... too much
  accidentally sent|paid|transferred, refund|return|send ... difference|extra|excess

  mandato|inviato|pagato|versato ... piu|invece|anziche, per sbaglio|errore ... <amount>
  restitu*|rimbors*|rimand* ... differenza|eccedenza`;

export const paymentFailure = `
  did|has not show*|arrive*|go|come, failed, bounced, do|send it again, do another, repeat

  non mi? e? arrivat*|risulta|andat*, rifa*, ripet*, stornat*, fallit*, un altra ricarica`;
