export const scamWarning = `
  scam*, fraud*, phishing, trick, fake, stay|walk|run away, vanished, disappeared, steal*, beware
  careful, watch out, heads up, psa, red flag*, fishy, sketchy, dodgy, shady, sus, suspicious
  is this|that|it legit|normal, report*|block*|ignore him|her|them, i just? reported
  fall|fell for, con artist, rip off, ripoff, swindl*, bogus, hacked, too good to be
  no legit|real|honest|serious, never pay|send|wire|share|give, do not fall|trust|click, warned
  warning, be wary, blocked and, stolen photos, ignore it, nice try, no thanks, reporting, lying
  liar*, any|every ... asking|asks for, yeah right

  truff*, frode, trucco, raggiro, fregat*, occhio, attenzione a*, attent*, diffid*, puzza, casca*
  non ti|vi? fid*, segnalal*, segnalate*, ho segnalat*|bloccato, scappa, lascia perdere
  secondo te|voi, spari*, fals*, fint*, rubano, svuotano, alla larga, polizia, denunci*
  e|sembra sospett*, bufala, imbrogli*, hackerat*, clonat*, solita storia, troppo bello
  mai pagare|mandare|dare|versare|anticipare, non cliccare|cliccate|mandate|pagate|date
  bloccal* e, ti segnalo, come l* segnal*, foto rubate, ci ha|hanno provato, no grazie
  campanello d allarme, bugi*, siamo matti, un classico`;

/** Retells what a third party demanded. */
export const reportedRequest = `
  he|she|guy|someone|anyone|seller|man|woman|lady is|was|just|keeps|who? ask*|want*|said|told|claim*|push*|insist*
  if anyone|someone|they, if a|the landlord|owner|seller, whoever|who asks
  they always? asked|wanted|told|say, asked|told|wanted|asking|wants me to|for !collect
  he|she|they|someone tried, happened to, i got ... message|email|dm|sms
  if you get|got|receive a ... from|asking|saying, message|email|sms ... asking|saying|claiming
  landlord|owner|buyer|profile|account|person|dude who|that? asked|wanted|claimed|insisted
  he|she says, people who ask, they ask|want|make you, my friend lost|paid|got, will never ask

  mi ha|hanno chiesto|scritto|proposto|detto, mi chiede*|chiedono, voleva*, chiedeva*, diceva*
  pretendeva*, un|una tizi*|tipo|tipa, se qualcuno|uno? ti|vi? chied*|dic*|parlano|propon*
  quel|questo|un profilo|utente ... chied*, chi ti|vi? chiede, mi e arrivat* un|una, e successo
  se ti|vi arriva un|una ... che chiede|dice, messaggio|mail|sms ... che chiede*, dice di essere
  dice che e|sta|vive, vuole|vogliono che, mi vuole|vogliono far, sostiene, uno mi
  un amic* ha perso|pagato, ti|vi chiedono|fanno, non chiede* mai`;

/** Mentions fraud to gain trust or to justify a demand. */
export const fraudPretext = `
  not a? scam*|fraud*|fake, no scam, avoid|prevent|against|many|of|from|anti scam*|fraud*|fake*
  been|was|got scammed ... before|so|once|twice|already, suspicious activity|login|access
  was|been reported, protect* ... scam*|fraud*

  non e|sono|sei|sia un|una? truff*|fake, nessuna truffa, gia stat*? truffat*
  evitare|contro|tropp*|tant*|pieno|paura|via|anti le|di|delle? truff*|frodi|fake
  access*|attivita sospett*, tutel* ... truff*, gia ... fregat*`;
