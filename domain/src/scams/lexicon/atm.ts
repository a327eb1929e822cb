/** A bare "atm" also means "at the moment", so it needs an article or a preposition. */
export const atm = `
  a|an|the|any|that|to|via|by|at|is atm, nearest|closest|nearby|local|bank|poste|office atm
  atm machine|transfer|payment, cash machine|point|dispenser, cashpoint, bank|teller machine

  postamat, bancomat, sportello, cassa automatica, un|l|all|dall|tramite atm`;

/** Sends the reader to the machine. */
export const atmErrand = `
  go|walk|head|get to ... <atm>, are you ... <atm>, have ... <atm> near*|close, go there
  find a|an|the ... <atm>, you are at, <atm> near|close to? you, nearest <atm>

  vai|va|vada|raggiung*|andare|rechi|recati|recarsi|recarti ... <atm>, hai|ha|sei ... <atm>
  quando sei|e li|davanti, vai|vada li`;

/** The writer dictates what to do at the machine. */
export const remoteGuidance = `
  talk|walk you through, guide you, tell you what|which|how, instructions
  give|dictate you? the|a? code|steps|instructions, follow my, i will? dictate|explain, cardless
  do what|as i say|tell, key|punch in, call|ring|phone ... ... standing|front
  stay on the phone|line, with your debit|bank card, insert|put in? your|the ... card
  type|enter ... code|number, select|choose|press ... <topUp>

  ti|le|la guido|guidero|detto|dettero|spiego|seguo, ti|le dico io? cosa|che|quali|come
  passo passo, mie istruzioni, inseri*|metti|metta ... carta|postepay|tessera|codice
  digit* ... codice|numero, selezion*|premi|prema|scegli ... <topUp>, quello che ti|le dico
  rest*|riman* al telefono, rest*|riman* in linea, con la tua|sua? carta|postepay
  ti|le do un|il|i codic*|numer*|passaggi, ti|le dico io, procedura, istruzioni`;

export const phoneCall = `
  call|ring|phone me, on the phone

  chiamami, mi chiami|chiama|richiami|telefoni|telefona, telefonami, al telefono`;

export const cashWithdrawal = `
  there is a? <atm>, if you need cash, i will|am? stop*|pass*|going|go|run*|at ... <atm>
  out of order|service, ate|swallowed my, take|get out? some|the? cash, i|we ... withdraw, prelevo
  devo|vado|posso|per|puoi a? prelevare, contanti, cash only, only cash, in cash, so i can get
  i need|have to get

  c e un|uno bancomat|postamat|sportello, dov e, passo|vado|corro|fermo|sono ... <atm>
  fuori servizio, pagare|pago col|con il? bancomat, il pos, sportello studenti|della|del`;
