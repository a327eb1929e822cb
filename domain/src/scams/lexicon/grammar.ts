export const negation = `
  not, no, never, nothing, nobody, neither, nor, avoid, refuse, instead of, rather than

  non, mai, niente, nulla, nessun*, neanche, nemmeno, evita, evitate, invece di
  without|senza|zero a|any|alcun*? <advance>, manco`;

/** A phrase whose negation does not extend to the words after it. */
export const closedNegation = `
  <noViewing>, <paymentFailure>, <secrecy>, <viewingFee>, <fraudPretext>, if you|it? do|does? not
  no problem*|worries|risk|agenc*|time, never in, not worry|miss|lose, not based|living|live? in
  not have|use|trust a|any? bank*|iban|paypal|cash, no|niente|non ... without|senza
  <ignoredWarning>, <withholding>, no stress|watermark|need
  not panic|hesitate|forget|delay|wait|working, if not, not|no bank|transfers|cash, <remoteDeal>

  nessun problema|rischio, non ti|si? preoccup*, se ... non, finche|per non
  no|niente perditempo|agenzi*, non sono|vivo|abito|sto piu? in|a
  non ho|uso un|il|l? conto|iban|paypal, non appena, non funziona|temere|tema|perdere|perda
  non ce? l? ho, no|niente bonific*|contanti|banca|paura, se no, bonifico|contanti no`;

/** A negation that applies to every item of the list after it. */
export const listNegation = `
  not accept|take, never pay|send|give|share|use, avoid, non accett*, evita*, mai pagare|dare
  no|niente <remittanceService>|<giftCard>|<cryptocurrency>|<prepaidCard>|<topUp>`;

/** Ends the scope of a negation. */
export const conjunction = `
  but, so, then, because, just, only, unless, until, please, kindly, and i|you, till, otherwise
  simply, therefore, hence, since

  ma, pero, quindi, percio, poi, perche, solo, basta, finche, intanto, comunque, altrimenti, senno
  pertanto, dunque, cosi, allora`;

/** Turns a question into a request. */
export const politeRequest = `
  can|could|will|would you, you can, please, kindly, mind, send|tell|give|read me
  what ... code|digits|figures, what is|does it, what ... number*|pin|otp, are you able
  any chance, would it be ok, shall i send, did|has ... <code>, <proximityCheck>

  puoi, potresti, potrebbe, riesci, riesce, per favore|cortesia|piacere, me lo|la|li|le
  mi puo|gir*|dic*|legg*|comunic*|inoltr*|pass*|dett*|mand*|invi*|dai|fai|fa|scrivi|ricarichi|paghi
  potete, le dispiace, ti va|dispiace|scoccia, che|quale <code>|numer*, arrivat* ... ... <code>
  cosa c e scritto, ha|hai modo, mi anticip*|copi*|compri|prendi|versi|lasci|carichi`;

/** Asks the reader to transmit something. */
export const sendRequest = `
  send, resend, forward*, share, upload, attach, provide, submit, paste, pasting, reply with
  screenshot, type|drop|write|copy it|them, i|we will|just|first? need|require !to|something
  what is|does it, what ... code|digits|figures
  copy|screenshot|dm|show|shoot|drop me|the|those|photo*|a, read back, relay, repeat it|them|the
  dictate, snap, hand over, let me have|know the, write|type|put ... here, fwd, transmit, tell the
  confirm the ... <code>, is|are required|needed|mandatory
  bank|agency|lawyer|system wants|needs|requires
  email|whatsapp|text|give|pass|tell|read it|them? me|us|back|out
  please|just|and|then email|text|whatsapp your|a|the, read|give|tell it|them to, can i have

  manda, mandi, mandate*, mandam*, mandar*, mandal*, rimand*, invia, invii, inviate*, inviami
  inviame*, inviar*, giri, gira, giram*, girarm*, inoltr*, passam*, passarm*, damm*, darm*, dimm*
  dirm*, leggim*, leggerm*, dettam*, comunic*, incoll*, alleg*, forni*, condivid*, screen
  mi passi|dai|dia|serv*|occorr*|dic*|legg*|dett*|scriv*, scrivim* il|i|le|qui, qual e !il|la|l
  scrivimel*, scrivil*, rispond* con, ho bisogno, copia* qui|qua|il, copiam*, trasmett*, riferi*
  ripetim*, riporta* qui|il, dettar*, dettal*, leggil*, fotograf* il|i|la|le|e, inviando*, inviaci
  mandaci, invial*, giral*, ci serv*|occorr*|dic*|legg*|indic*, mi indic*|ripet*|copi*|mostri
  fammi|farmi|faccia|fai|fa avere|pervenire, scrivi|scriva qui|qua
  voglio|vuole|vogliono ... foto|copia
  me lo|li|le|la mand*|gir*|dic*|dai|legg*|inoltr*|scriv*|pass*|rimand*|invi*|dett*|comunic*|copi*|puo*`;

export const secondPerson = `
  you, your, yours, please, tu, ti, te, tuo, tua, lei, sua, gliel*`;

export const obligation = `
  must, required, requires, mandatory, you just|only|will? have|need to, kindly, my rule|policy
  i|we need|ask|want|take|charge ... <money>, you need|have to, you should, compulsory, necessary
  standard procedure|practice, that is how|the, is due, do the needful

  devi, deve, dovra*, bisogna, serve, servono, occorr*, necessari*, obbligatori*, chiedo, richied*
  basta, bastano, va|vanno versat*|pagat*|inviat*|spedit*|fatt*, dovresti, dovrebbe, dovete, tocca
  indispensabile, prassi, e previst*, funziona cosi, la prego, si prega, provved*, pretendo, esigo`;

export const exclusivity = `
  only, exclusively, accept*, i|we take, solo, soltanto, esclusivamente, accett*`;

/** Orders two events, as every script does with the payment and its reward. */
export const sequence = `
  once, after, afterwards, then, first, before, as soon as, upon, and i|we will, and it is

  appena, dopo, poi, prima, intanto, una volta, e ti|te|gliel*`;

/** The writer transmits something, or asks only for an opinion. */
export const ownTransmission = `
  tell me if|when|whether|where|how, my|your|his|her share, to share with, the|cracked screen
  i|we can|could|should send|forward|share|upload|attach|provide, i will send|share|upload|attach

  dimmi se|quando|dove|tu|come, mi dici se|quando|dove|come, posso|devo mandar*|inviar*|inoltr*
  ti inoltro|allego|condivido|comunico`;
