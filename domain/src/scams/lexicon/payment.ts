/** Makes something conditional on having been paid. */
export const paymentFirst = `
  once|after|when|upon|until|unless|minute|moment ... <money> ... arriv*|clear*|reach*|receiv*|land*|confirm*|made|done|sent|paid|complete*|hits|through
  once|when ... <money> is in, the day ... <money> arrives|lands|clears
  as soon as ... bank receipt, as soon as ... <money>|<payVerb>|receipt
  once|after|upon the|your|a? small|full? <money>
  on|upon|after receipt|receiving|payment|confirmation
  once|after|when|until|moment i|we ... get|got|receiv*|see|have ... <money>|receipt
  once|after|until|unless you have? <payVerb>|send|sent
  <payVerb>|<money> me|it|comes? first and|then|please|i|we|before
  pay|payment|deposit|money me? first, first you? must|need|have? to? pay|send|transfer|wire

  appena|quando|finche ... arriv*|ricev*|vedo|risult*|accredit*|fatto|fai|effettu*|mandi|invii ... <money>|ricevuta|contabile|ricarica
  dopo|previo|previa|dietro il|la|l|un|una? tuo|suo|piccol*|primo? <money>
  dopo|appena che|aver? hai|ha|avra*? pagato|versato|paghi|versi|paga|versa
  dopo|volta aver? ricevut*|effettuat*|fatt*|versat* ... <money>
  a <money> avvenut*|ricevut*|fatt*|effettuat*|versat*|arrivat*, a|alla ricezione
  ricevut* il|la|l|i <money>, prima mi|si|devi|deve? paghi|paga|pagare|versi|versa|versare
  prima mi? fai|mandi? il|la|i|l <money>, appena ... ricevuta, quando ho il|i|la|l <money>
  solo se ... arriva|ricevo|vedo ... <money>`;

/** Asks the reader for money. A bare term such as "deposit two months" does not. */
export const paymentRequest = `
  <paymentFirst>, _iban, pay !bills|electricity|gas|shipping|utilities, prepay, wire, remit
  <sendRequest>|transfer ... <money>, <money> to|into my|this|the ... account|iban, half now
  send|transfer me|us? #, <money> goes to my
  make|do|leave|complete|put ... payment|transfer|deposit
  # euro? today|now|tonight|oggi|subito|adesso and|e, who|whoever ... pays|sends|transfers

  paga, paghi, pagami, pagarmi, pagare, versa, versi, versami, versare, versarmi, anticipa
  anticipi, anticipar*, anticipami, bonifica*, trasferisci, trasferisca
  manda|mandami|mandi|invia|inviami|invii #
  fai|fammi|faccia|fare|farmi|fa|effettu*|lascia* ... bonifico|versamento|pagamento|vaglia|<advance>
  devi|deve|dovresti|dovrebbe ... <money>, lasciare|dare|darmi|dammi ... <money>
  <money> sul mio? conto|iban, provveda, saldare, salda, meta subito|ora|adesso`;

export const prepayment = `
  in advance, advance payment, upfront, up front, beforehand, before i|we ship|send|post
  before shipping, half now, before you arrive|land|come|fly, <paymentFirst>
  and|then <shipmentPromise>

  anticipat*, in anticipo, prima di spedir*, prima della spedizione
  prima la|il|i <money>|ricarica !poi
  e|poi <day>? ti|te|le? lo|la? <shipmentPromise>, meta subito|ora|adesso
  prima del tuo|suo? arrivo, prima di arrivare`;

/** Names a method as the way to pay. */
export const acceptance = `
  only !#|euro, accept*, i|we take|prefer, use, through
  by|via <remittanceService>|<cryptocurrency>|<giftCard>, wants|want it in|by|via
  safe|safer|safest|faster|fastest|quicker|easier|easiest|instant, is|are fine|ok, works for me
  discount, off, payment* is? in|by|with

  solo !#|euro, soltanto, esclusivamente, accett*, preferisco, usa, usi, usiamo, usare, tramite
  va|vanno bene|benissimo, pagamento in|con|via, prendo in
  piu sicur*|veloc*|comod*|facile|semplice, sconto, lo|la|li vuole|voglio in|con`;

/** States that money is due, as an honest listing also does. */
export const paymentTerm = `
  need|want|ask|take|charge|require ... <advance>|<amount>
  <advance>|<amount>|payment ... required|needed|due|mandatory
  must|to|should be paid|sent|transferred|wired, <advance> must|has, there is a ... fee|charge
  refundable ... fee|charge|<amount>, <amount> ... refundable, <advance> ... before|prior
  <advance> ... to book|schedule|arrange|confirm

  serve|servono|occorre|occorrono|chiedo|chiediamo|richiedo|richiediamo|vogliono|voglio|richiest*|necessari*|basta|bastano ... <money>
  va|vanno versat*|pagat*|inviat*|spedit*, <advance> ... prima di|della
  <advance> ... per fissare|prenotare|confermare, <amount> ... rimborsabil*`;

/** Promises something in return for money: "200 today and I hold it". */
export const paidPromise = `
  <money>|pay ... and|then i|we|my|it, <money> ... and the room|flat|keys|place|door|code
  if you ... pay|send|transfer|wire

  <money> ... e|poi|cosi ti|te|gliel*|io, <money> ... e|poi le invio|mando|spedisco|do|faccio
  se ... fai|fa|mandi|manda|versi|versa|paghi|invia ... <money>`;
