export const remittanceService = `
  western|westren|wester|westen|westem|west un*|onion, westernunion, wu, moneygram, money gram
  ria, mtcn, worldremit, world remit, remitly, xoom, paysend, sendwave, azimo, sigue, taptap
  via|by|with|con|tramite small world, money transfer|order
  cash pickup|transfer service|agent|office|point, for cash pickup, control number

  trasferimento di? denaro, ritiro in contanti, numero di controllo`;

export const giftCard = `
  gift card*|voucher*|code*|certificate*, giftcard*, paysafe*, neosurf, transcash, flexepin
  prepaid voucher*|code*, scratch and|it|them|off
  <amount> in|of|di amazon|apple|itunes|steam|google, google play, itunes
  pcs card*|voucher*|coupon*, ricaric* pcs
  amazon|apple|itunes|steam|play|playstation|psn|xbox|netflix|zalando|razer|sephora|ebay store|wallet|gold? card*|voucher*|code*|credit*|coupon*|pin*

  carta|carte|buono|buoni|card|tessera|tessere|codici|scheda|schede regalo, buono|buoni acquisto
  carta|carte|buono|buoni|card|tesser*|codic*|ricaric*|sched*|voucher di? amazon|apple|itunes|steam|google|playstation|psn|zalando
  gratta e manda*|invia*, grattal*`;

export const voucherRedemption = `
  scratch*, <sendRequest> ... code*|codic*|pin*|number*|numer*|photo*|foto|serial*
  photo* ... back|code*, me the code*|pin*|number*, pick up ... <giftCard>, supermarket

  buy|purchase|get|grab ... <giftCard>, gratta*, foto* ... retro|codic*
  compra*|compri|acquist*|prendi*|prenda ... <giftCard>, scrivimi|dimmi i|il codic*|pin
  supermercato, scontrino`;

export const cryptocurrency = `
  bitcoin*, bit coin, btc, usdt, usdc, tether, ethereum, eth, litecoin, ltc, monero, solana, xrp
  dogecoin, stablecoin*, crypto, cryptos, cryptocurrenc*, binance, coinbase, metamask, trc|erc 20
  wallet address

  cripto, criptovalut*, cryptovalut*, criptomonet*, indirizzo del? wallet`;

export const wallet = `
  wallet, portafoglio, this address, questo indirizzo`;

/** A payment method as a subject of study, a landmark or the item on sale. */
export const nonPaymentUse = `
  textbook*, book|books on|about, thesis, exam, lecture*, seminar, a|the|my course
  selling a|an|my? ... <giftCard>, like new, cash only, edition, got paid in, no thanks, no way
  too expensive, sold my|some
  i bought|got|won|have|received|had a|an|some? ... <giftCard>|<cryptocurrency>, won a, gave me
  telling me, crash*, talk* about, club, meetup, invest*, trading, mining
  lost ... <cryptocurrency>, fees are, next|close to the? <remittanceService>
  near|opposite|above|outside|behind|beside the? <remittanceService>
  front of the? <remittanceService>

  libro|libri|manuale su*|di, tesi, esame, lezion*, seminario, appunti, vendo ... <giftCard>
  accanto|vicino|davanti|fronte|sopra|dietro|fianco ... <remittanceService>
  perso ... <cryptocurrency>, commissioni alte|assurde, mi hanno|ha regalato|dato
  ho vinto|ricevuto|un|una ... <giftCard>, crollat*, parla* di, corso, ho venduto, no grazie
  anche no, come nuovo, solo contanti, edizione`;

export const prepaidCard = `
  postepay, poste|post|posta pay, postpay, postapay, postepei, mooney, prepaid card, prepagata

  ricaricabile`;

export const topUp = `
  put|add <amount>|#|it on|onto|to my|this, top it? up, topup, topping up, recharge, reload
  load ... <money>|#|card|<prepaidCard>, ricaric*

  carica|carichi|caricami|caricare ... <money>|#|carta|<prepaidCard>
  metti|mettimi|metta <amount>|# su*`;

export const topUpOutlet = `
  tabacc*, tobacc*, sisal, lottomatica, ricevitoria, post office, ufficio postale, in posta

  alle poste, my|this card, card number, mia|questa|sulla|la carta, numero di|della? carta`;

export const otherTopUp = `
  <topUp> my|the|your|a|al|il|del|la|della|alla? tessera? phone|sim|metro|bus|canteen|laundry|telefon*|cellulare|mensa|atac|metrebus|iliad|vodafone|abbonamento
  battery, charger, cable, usb, phone|sim|metro|bus|canteen|laundry card? <topUp>
  i need|have|forgot to <topUp>, devo|vado a? ricaricare

  ricarica rapida|veloce|wireless, batteria, cavo, caricatore, powerbank`;

/** Claims that a payment failed and must be repeated. */
export const paymentFailure = `
  did|has|was not show*|arrive*|go|gone|come|received|work, never arrived|came, failed
  do|send it again, another one

  non mi? e? arrivat*|risulta|andat*|passat*, non la? vedo, rifa*, ripet*, fanne
  un altra ricarica`;

export const secrecy = `
  not tell|mention|say|write, say|tell|write ... family|relative|friend|gift

  non dire|dica|scrivere|scriva, di|dica|scrivi|scriva che ... parente|familiare|amico|regalo`;

export const topUpRequest = `
  <topUp> my|this card, tabacc*|tobacc* ... ... card number, half now|first ... <prepaidCard>
  <prepaidCard> only, only by|via|take|accept? <prepaidCard> !or|and

  ricaricami, mi ricarichi, fammi|farmi|fai|faccia una|la ricarica
  tabacc*|sisal ... numero di|della? carta
  solo|soltanto|esclusivamente con|su|tramite|ricarica? <prepaidCard> !o|e|oppure
  pagamento|pagare|accetto solo? con|tramite? ricarica
  meta subito|ora|adesso|prima ... <prepaidCard>`;

export const irreversibleMethod = `
  friends and? family, f f, instant transfer|payment, zelle, cashapp

  paypal amici, amici e? parenti|familiari, bonifico istantaneo, vaglia`;
