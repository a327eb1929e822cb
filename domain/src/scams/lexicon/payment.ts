export const amount = `
  # euro, euro #, hundred, cento, duecento, trecento, mille
  #0 !#|min*|hour*|day*|people|m|cm|km|kg|gb|sqm|am|pm|th|ore|giorni|anni|persone|metri|mq
  # bucks|quid|k, a grand, fifty, thousand, # per|a head|person

  piott*, # sacchi|carte|scudi, cinquanta*, cinquantino, centone, quattrocento, cinquecento
  seicento, centinaio, millino`;

/** Money that is due ahead of the goods or the tenancy. */
export const advance = `
  deposit*, advance, down payment, fee, fees, charges, bond, first|#|one|two|three month* !ago
  token amount|money|payment, earnest, retainer, prepayment, downpayment, caution
  key|holding|booking|commitment|reservation|security money|amount|charge|sum|payment, surety
  instalment*, contribution

  caparr*, cauzion*, acconto, anticipo, mensilita, primo mese|affitto|canone, contributo
  trimestre, #|un|due|tre affitti|canoni, #|un|due|tre mes* di affitto|anticip*
  fermo camera|stanza|casa, spese di pratica|istruttoria|agenzia|prenotazione|gestione|apertura
  quota di iscrizione|prenotazione|adesione, gettone, diritti di, pegno
  mand*|vers*|pag*|anticip* un|due|tre mes*`;

/** Money that changes hands, which a bare price is not. */
export const funds = `
  <advance>, money, payment*, funds, amount, sum, rent, transfer, half, iban, _iban, cash is
  balance, <paymentApp>, booking first, membership, something down|upfront|small
  a little something

  soldi, denaro, pagament*, bonifico, versamento, importo, somma, quota, fondi, accredito, saldo
  istantaneo, contabile, cro, distinta, cifra, vaglia, canone, sordi, iscrizione
  mand*|lasci*|vers*|anticip* qualcosa|qualcosina`;

export const money = `<funds>, <amount>`;

export const paying = `
  pay, pays, paying, paid, payable, payment*, prepay, transfer*, wire*, remit, settle*
  <paymentApp> me, chip in, cough up, put down

  paga*, paghi, versa*, versi, bonific*, trasferisc*, salda*, saldi, anticip*, corrispond*
  sgancia*, saldo il, accredita, corrispost*`;

/** Asks the reader for money. A bare term such as "deposit two months" does not. */
export const paymentRequest = `
  pay !you|rent|bills|electricity|separately|cash, prepay, wire, remit, _iban, <money> goes to my
  you only|just? cover, send|transfer me|us? #
  make|do|leave|complete|put|effect ... payment|transfer|deposit
  who|whoever ... pays|sends|transfers, <money> to|into my|this ... account|iban, <paymentApp> me
  put down, <amount> to|on|via|by my? <paymentApp>, settle the, everyone|everybody pays
  proceed with ... <money>, <amount> by tonight|tomorrow|midnight, get <amount> over|to|across
  you do|give|sort <amount>, sort the <amount>, move|drop|feed|front|lend|shoot me|it? <amount>
  deposit <amount> to|into|in|on|now, <amount> first|upfront !to|come|month*
  put|place|lodge <amount> in|into|on|down, sort|cover|clear the <advance>
  get the <funds> to|over, <funds> must|has|needs to? be|reach|come
  <sendRequest>|transfer|spedisci ... <money>
  <advance>|<amount>|money|soldi|bonifico today|now|tonight|oggi|subito|adesso
  bung|ping|sling|spot|give|leave me <amount>

  paga, paghi, pagami, pagarmi, pagare, versa, versi, versami, versar*, anticipa, anticipi
  anticipar*, anticipami, bonifica*, mi accredit*, trasferisc*, salda, saldare
  <money> sul mio? conto|iban, fai|fammi|faccia|fare|farmi|fa|effettu*|lascia* ... <money>
  devi|deve ... <money>, versando, pagando, sgancia*, corrisponda, provved*|proced* ... <money>
  mett*|butta*|allung* <amount>, <amount> e chiudiamo|affare|siamo
  <amount> su|sul|sulla mio|mia|questo|questa|<paymentApp>, servono|bastano <amount>
  mett*|deposit* <amount> sul, occorre|bisogna|serve un|il|la <funds>
  aspetto|attendo il|la|l|i <money>`;

/** The money comes before whatever it pays for. */
export const prepayment = `
  in advance, advance payment, upfront, up front, beforehand, before i|we? ship*|send|post
  before you arrive|land|come, half now, <paying>|<money> me|it|comes? first !month*|to|come
  first you? <paying>|money
  once|after|upon|until|unless|soon|follows ... <paying>|<funds>|receipt|sent
  <money> arrives|clear*|reaches|lands|shows, <money> is confirmed|received
  when i see|get|have the <money>, and|then i will? ship|post|dispatch
  <money> before !the|#|friday, the moment|minute|second ... <paying>|<funds>, on receipt
  when <money> is|come*|arrive*, ahead of, <funds> ... hits|land|shows, proof of payment
  screenshot of the? <money>, <money> now ... later|after, first <money>, you pay i send|ship|give
  after you pay|send|transfer, upon confirmation of

  anticipat*, in anticipo, prima di|della spedi*, meta subito|ora|adesso, alla|a ricezione
  appena|dopo|previ*|dietro|volta|finche ... <paying>|<money>|ricevuta|ricarica
  ricevut*|effettuat* il|la|l|i <money>, quando ho|vedo|ricevo ... <money>
  a <money> avvenut*|ricevut*|fatt*|effettuat*, prima mi|il|la|i|devi? <paying>|<money>
  e|poi ... spedisco, prima l|i|il|la <money>, <money> prima
  attendo|aspetto solo? il|la|l <money>, appena l* vedo|ricevo
  con la|il <advance> ... part*|mand*|sped*, ricevuta del <money>
  screen* del|della <money>|ricarica, tu ... <paying>|<money> io, a fronte di, a saldo
  quando ... arriv* i|il|la <money>
  a <money> conclus*|completat*|confermat*|arrivat*|accreditat*|eseguit*`;

export const proceeds = `
  <amount>, money, payment, funds, paid, refund, soldi, denaro, pagamento, importo, somma
  rimborso`;

/** The reader is to receive money. */
export const payout = `
  to receive|claim|redeem, to be paid, receiving it, payout, cash out|it, credit you|it|your
  credited, <money> ... your card|account, <money> is|are ready|waiting, to get|collect it
  withdraw the|your <proceeds>, get it credited, to pay you, your payout|earnings|winnings
  deposits to you, you are receiving, as the recipient|seller|payee
  seller verification|form|protection
  receiv*|reciev*|get|collect*|claim*|accept|releas*|unlock* the|your|my|this? <proceeds> !over|across

  ricev*|ritir*|sblocc*|accett*|otten*|avere il|i|la|l tuo|tuoi|mio? <proceeds>, per ricever*
  incass*, riscuot*, riscoss*, riscatt*, accredito, accreditar*, <money> ti|le arriv*
  ti|le arriv* ... <money>, sul|sulla tuo|tua|suo|sua conto|carta, ti|le carico|ricarico
  per pagarti|pagarla, farti|farsi|essere pagare|pagat*, si carica, ti|le accredit*
  stai ricevendo, come venditore|beneficiario, ti|le entra*, prelevare il|la <proceeds>`;

export const paymentClaim = `
  i|we have? already|just? paid|prepaid|ordered|purchased, i have? made|sent the payment
  payment|order|item ... sent|made|done|placed|complete*|confirmed|paid|sold, my payment, buyer
  i have? booked|arranged|bought, money is already|with|waiting, it is paid, i sent <amount>

  ho gia|appena? pagato|acquistato|ordinato, ho ... pagamento|ordine|acquisto, acquirente
  pagamento|ordine|articolo|oggetto ... effettuato|inviato|completato|confermato|pagato|venduto
  acquisto concluso|effettuato|completato, ho prenotato il, gia pagato, soldi sono gia
  ho comprato`;

/** A payment to the reader is said to be blocked, or to depend on a fee. */
export const paymentHold = `
  on hold, pending, frozen, releas*, unlock*, unblock*, upgrad*, business account|user, insurance
  customs, activation, envelope, <money> ... appear*|show*, tracking
  <money> ... stuck|held|blocked|withheld, account limit, raise the|your limit, premium, clearance
  processing|handling|conversion|release|verification fee|charge|payment, test payment|transaction

  sospes*, congelat*, sblocc*, svincol*, commission*, <money> ... bloccat*|attesa
  conto|account business, assicurazion*, assicurativ*, dogan*, sdogan*, attivazione, busta !paga
  <money> ... ferm*|trattenut*, giacenza, limite del, tassa di
  pagamento|transazione di prova|verifica`;

/** Asks for the return of money that was supposedly sent in error. */
export const overpayment = `
  overpaid, sent|paid|transferred ... extra|instead|mistake, sent|paid ... too much
  accidentally sent|paid|transferred, refund|return|send ... difference|extra|excess
  the extra|surplus is, extra zero, send|transfer|wire back the|me? <amount>|rest
  cheque|check for more|<amount>

  mandato|inviato|pagato|versato ... piu|invece|anziche, per sbaglio|errore ... <amount>
  restitu*|rimbors*|rimand* ... differenza|eccedenza, zero in|di piu|troppo, eccedenza, in eccesso
  ridammi|rimandami|restituiscimi|girami ... differenza`;

export const paymentFailure = `
  did|has not show*|arrive*|go|come, failed, bounced, do|send it again, do another, repeat

  non mi? e? arrivat*|risulta|andat*, rifa*, ripet*, stornat*, fallit*, un altra ricarica`;

export const paymentApp = `
  revolut, paypal, satispay, venmo, zelle, cashapp, wise, bizum, skrill`;

/** Only the remainder or a refund waits for the meeting, so the first part does not. */
export const deferredBalance = `
  the|other rest|remainder|balance|half ... when|at|on|in|after ... <viewing>|sign*|person|delivery|arriv*|come|move|pickup
  half now ... half ..., refund*|deduct*|returned|back ... at|on|when ... sign*|<viewing>

  resto|saldo|rimanente|meta ... alla|quando|dopo|all|di ... <viewing>|firm*|consegna|arriv*|persona|vediamo
  scal*|rimbors*|restitui* ... alla|in firma|visita|agenzia`;
