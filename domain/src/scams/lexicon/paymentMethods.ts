export const remittanceService = `
  west* un*|onion, westernunion, punto|con|tramite|via western, wu, moneygram
  money gram|transfer|order, ria, mtcn, worldremit, world remit, remitly, xoom, paysend, sendwave
  taptap, small world, cash pickup, control number

  trasferimento di? denaro, numero di controllo`;

export const giftCard = `
  gift card*|code*|certificate*, giftcard*, egift*, voucher*, paysafe*, neosurf, transcash
  flexepin, pcs, google play, itunes
  <giftCardBrand> store|wallet|gold? card*|code*|credit*|coupon*|pin*

  cart*|buon*|card|tesser* regalo|acquisto, buoni da, <amount> in|of|di <giftCardBrand>
  cart*|buon*|card|tesser*|codic*|ricaric*|sched* di? <giftCardBrand>`;

export const giftCardBrand = `
  amazon, apple, steam, google, playstation, psn, xbox, netflix, zalando, razer, sephora, ebay`;

export const voucherRedemption = `
  scratch*, buy, purchase, grab, code*, pin*, numbers, serial*, the back, photo*, supermarket

  gratt*, compra*, compri, acquist*, prend*, codic*, numer*, retro, dietro, foto*, supermercato`;

export const cryptocurrency = `
  bitcoin*, bit coin, btc, usdt, usdc, tether, ethereum, eth, litecoin, monero, solana, xrp
  dogecoin, stablecoin*, crypto, cryptos, cryptocurr*, binance, coinbase, kraken, metamask
  trc|erc 20, wallet address, this|questo|mio|sul|al wallet

  cripto, criptovalut*, cryptovalut*, monet*|valut* digital*|virtual*`;

export const prepaidCard = `
  postepay, poste|post|posta pay, postpay, postapay, postepei, mooney, prepaid ... card

  prepagata, ricaricabile, evolution`;

export const topUp = `
  top|tops|topping it? up, topup, recharg*, reload*, load ... <money>|card
  put|add <amount>|it on|onto my|this

  ricaric*, carica*|carichi ... <money>|carta, metti*|metta <amount> su*`;

export const topUpOutlet = `
  tobacc*, post office, my|this card, card number

  tabacc*, sisal, lottomatica, ricevitoria, edicola, in posta, alle poste, mia|questa|sulla carta`;

export const otherTopUp = `
  my phone, phone credit, sim, metro, bus, canteen, laundry, battery, charger, cable, usb

  ricaric* ... telefon*|cellulare, mensa, atac, abbonamento, batteria, cavo, caricatore, lavatrice`;

/** A bare "atm" also means "at the moment", so it needs a neighbouring word. */
export const atm = `
  a|an|the|any|to|via|by|at|nearest|closest|bank|poste|office atm, atm machine|transfer|payment
  cash|bank|teller|office|poste machine|point|dispenser, cashpoint

  postamat, bancomat, sportello, cassa automatica, un|l|all|dall|tramite atm, macchin* della banca`;

export const cashWithdrawal = `
  there is, need|take|get out|some? cash, cash only, in cash, out of order|service, i ... withdraw

  c e un|uno, prelev*, contanti, fuori servizio, pos, passo|vado|corro ... <atm>`;

/** Leads the reader through an unfamiliar procedure. */
export const guidance = `
  talk|walk you through, guide, tell|say you? what|which|how, instruction*, dictate, explain
  steps, call|ring|phone me, on the phone|line, i will? help|teach you

  guid*, detto io, ti|le detto|dico|spiego|seguo, passo passo, istruzion*, procedura, chiamami
  mi chiam*|telefon*, al tel*, in linea`;

export const errand = `
  go|walk|head to, find a|an, use, via, through, download

  vai, vada, andare, rechi, recar*, raggiung*, passa in|dal, usa, usi, usiamo, tramite, scaric*`;
