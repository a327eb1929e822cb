export const remittanceService = `
  west* un*|onion, westernunion, punto|con|tramite|via western, wu, moneygram
  money gram|transfer|order, ria, mtcn, worldremit, world remit, remitly, xoom, paysend, sendwave
  taptap, small world, cash pickup, control number, westen|wester|western union, moneygramm
  moneygrm, azimo, transfast, sigue, intermex, koronapay, mukuru, hawala, remittance*
  cash transfer|collection, wire service, secret|test question, postal order

  trasferimento di? denaro, numero di controllo, vaglia, rimessa, domanda segreta, monegram
  moneytransfer`;

export const giftCard = `
  gift card*|code*|certificate*, giftcard*, egift*, voucher*, paysafe*, neosurf, transcash
  flexepin, pcs, google play, itunes
  <giftCardBrand> store|wallet|gold? card*|code*|credit*|coupon*|pin*, cashlib, cashu, astropay
  prepaid code*|coupon*|pin*, scratch card*, store card*|credit
  <amount> <giftCardBrand> !watch|pencil|tv|keyboard|mouse|pixel|deck|kindle, gift voucher*

  cart*|buon*|card|tesser* regalo|acquisto, buoni da, <amount> in|of|di <giftCardBrand>
  cart*|buon*|card|tesser*|codic*|ricaric*|sched* di? <giftCardBrand>, gift, coupon* da
  codici prepagati, grattini, buon* spesa|carburante|benzina`;

export const giftCardBrand = `
  amazon, apple, steam, google, playstation, psn, xbox, netflix, zalando, razer, sephora, ebay
  nintendo, roblox, spotify, uber, vanilla

  esselunga, mediaworld, unieuro`;

export const voucherRedemption = `
  scratch*, buy, purchase, grab, code*, pin*, numbers, serial*, the back, photo*, supermarket

  gratt*, compra*, compri, acquist*, prend*, codic*, numer*, retro, dietro, foto*, supermercato`;

export const cryptocurrency = `
  bitcoin*, bit coin, btc, usdt, usdc, tether, ethereum, eth, litecoin, monero, solana, xrp
  dogecoin, stablecoin*, crypto, cryptos, cryptocurr*, binance, coinbase, kraken, metamask
  trc|erc 20, wallet address, this|questo|mio|sul|al wallet, blockchain, smart contract, bnb coin
  busd, tron, trx, ltc, ripple, cardano, bybit, bitpanda, trust wallet, seed phrase, sats
  satoshi*

  cripto, criptovalut*, cryptovalut*, monet*|valut* digital*|virtual*, criptomonet*
  portafoglio digitale|elettronico`;

export const prepaidCard = `
  postepay, poste|post|posta pay, postpay, postapay, postepei, mooney, prepaid ... card
  reloadable|rechargeable card, poste card, my prepaid

  prepagata, ricaricabile, evolution, carta gialla|hype|paypal, carta delle? poste, postpey
  pospay`;

export const topUp = `
  top|tops|topping it? up, topup, recharg*, reload*, load ... <money>|card
  put|add <amount>|it on|onto my|this, charge my|this card, put <amount> on it

  ricaric*, carica*|carichi ... <money>|carta, metti*|metta <amount> su*
  carica*|carichi ... <prepaidCard>, caricam*`;

export const topUpOutlet = `
  tobacc*, post office, my|this card, card number, newsagent, name on the? card, card is in

  tabacc*, sisal, lottomatica, ricevitoria, edicola, in posta, alle poste, mia|questa|sulla carta
  intestat*, puntolis, numero della? carta|postepay`;

export const otherTopUp = `
  my phone, phone credit, sim, metro, bus, canteen, laundry, battery, charger, cable, usb
  top up my own, i <auxiliary>? <auxiliary>? top, travel|student|copy|print card, printer, iliad
  vodafone, data

  ricaric* ... telefon*|cellulare, mensa, atac, abbonamento, batteria, cavo, caricatore, lavatrice
  mi ricarica|ricaricano|ricarichino, devo|vado a? ricaricar*, chiavetta, tessera, giga, cartucc*
  stampante, caricabatt*`;

/** A bare "atm" also means "at the moment", so it needs a neighbouring word. */
export const atm = `
  a|an|the|any|to|via|by|at|nearest|closest|bank|poste|office atm, atm machine|transfer|payment
  cash|bank|teller|office|poste machine|point|dispenser, cashpoint
  bank|intesa|unicredit|bnl|nearest machine|terminal, cardless, hole in the wall
  atm ... card|screen|menu, card in|into the machine

  postamat, bancomat, sportello, cassa automatica, un|l|all|dall|tramite atm, macchin* della banca
  atm piu|della|delle|postale, allo|qualsiasi|al atm, sportelli, bankomat
  macchinetta ... banca|post*, colonnina`;

export const cashWithdrawal = `
  there is, need|take|get out|some? cash, cash only, in cash, out of order|service, i ... withdraw
  stop at|by, grab|getting|withdraw* some|the? cash, withdrawal*, charges|fee|fees
  ate|swallowed my, broken, i ... go|find|run|hit|pass ... <atm>, let me

  c e un|uno, prelev*, contanti, fuori servizio, pos, passo|vado|corro ... <atm>
  ritiro|ritirare ... contanti, commission*, mangiat*, guasto, rotto, devo ... <atm>
  cerco|trovo un, pagare con|col il? bancomat, sono al|allo, fermo|salto|scendo ... <atm>`;

/** Leads the reader through an unfamiliar procedure. */
export const guidance = `
  talk|walk you through, tell|say you? what|which|how, instruction*, dictate, explain, steps
  call|ring|phone me, on the phone|line, i will? help|teach you, stay on|at
  i read|give ... code|number|reference, follow my|what, screen will? say*, video call me
  while we talk

  guid*, detto io, ti|le detto|dico|spiego|seguo, passo passo, istruzion*, procedura, chiamami
  mi chiam*|telefon*, al tel*, in linea, in chiamata, ti|le do un|il numero|codice, passaggi
  resta|resti|rimani|rimanga, ti|le indico|suggerisco, ti|la chiamo, che tasti, display
  fai|faccia quello|come`;

export const errand = `
  go|walk|head to, find a|an, use, via, through, download, reach, run|get|pop to, visit a|any
  take ... to a

  vai, vada, andare, rechi, recar*, raggiung*, passa in|dal, usa, usi, usiamo, tramite, scaric*
  scendi, scenda, scendere, recati, corri, cerca un|uno, trova un|uno`;

/** Asks whether the reader can reach an ATM. */
export const proximityCheck = `
  are you near|close|by|at ... <atm>, you have ... <atm> near*|close, you reach|get|go ... <atm>
  nearest|closest <atm>, <atm> near you

  sei|e|abiti|sta|stai vicin* ... <atm>, hai|ha un|uno <atm>, raggiung* ... <atm>
  <atm> piu vicino, puoi|puo andare|recarsi|scendere ... <atm>`;
