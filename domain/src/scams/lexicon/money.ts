export const unit = `
  min, mins, minut*, seconds, hour*, day*, week*, year*, people, pages, m, meters, metres, km, cm
  kg, gb, sqm, am, pm, th, percent

  ore, giorni, anni, persone, pagine, metri, mq`;

export const amount = `
  # euro, euro #, #0 !<unit>|#, hundred, cento|duecento|trecento|cinquecento|mille euro`;

export const largeAmount = `
  #00|120|150|180|250|350|450|550|650|750 !<unit>`;

/** Money that is due ahead of the goods or the tenancy. */
export const advance = `
  deposit*, advance, down payment, downpayment, prepayment, fee, fees
  booking|registration|reservation|admin|small charge, bond, token amount|money
  first|1 st? month*, #|one|two|three|six month* of? rent|upfront|up
  pay|send|transfer the? #|one|two|three month*

  caparr*, cauzion*, acconto, serve|come la|una? garanzia, anticipo, mensilita
  primo mese|affitto|canone, <amount> di|per l? iscrizione|prenotazione|garanzia
  spese di pratica|prenotazione`;

export const money = `
  <advance>, <amount>, money, payment*, funds, amount, sum, rent, transfer, half, full price

  soldi, denaro, pagament*, bonifico, versamento, importo, somma, cifra, quota, fondi, accredito
  meta`;

export const payVerb = `
  pay, pays, paying, paid, payable, prepay, transfer*, wire, wired, remit

  settle, settlement, paga, paghi, pagate, pagar*, pagam*, pagat*, pagando, pagabile, versa, versi
  versar*, versam*, versat*, versando, bonific*, trasferisci, trasferisca, saldare, salda, saldi
  anticipi, anticipar*, anticipami`;

/** Money changing hands, which a bare price is not. */
export const transaction = `
  <advance>, <payVerb>, <paymentRequest>, money, payment*, funds, iban, transaction, <paymentTerm>
  bank receipt|slip, proof of payment

  soldi, denaro, versamento, importo, somma, saldo, la ricevuta, contabile, accredito, transazione`;
