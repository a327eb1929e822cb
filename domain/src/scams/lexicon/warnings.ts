export const scamWarning = `
  scam*, fraud*, phishing, trick, fake, stay|walk|run away, vanished, disappeared, steal*, beware
  careful, watch out, heads up, psa, red flag*, fishy, sketchy, dodgy, shady, sus, suspicious
  is this|that|it legit|normal, report*|block*|ignore him|her|them, i just? reported
  fall|fell for

  truff*, frode, trucco, raggiro, fregat*, occhio, attenzione a*, attent*, diffid*, puzza, casca*
  non ti|vi? fid*, segnalal*, segnalate*, ho segnalat*|bloccato, scappa, lascia perdere
  secondo te|voi, spari*, fals*, fint*, rubano, svuotano, alla larga, polizia, denunci*
  e|sembra sospett*`;

/** Retells what a third party demanded. */
export const reportedRequest = `
  he|she|guy|someone|anyone|seller|man|woman|lady is|was|just|keeps|who? ask*|want*|said|told|claim*|push*|insist*
  if anyone|someone|they, if a|the landlord|owner|seller, whoever|who asks
  they always? asked|wanted|told|say, asked|told|wanted|asking|wants me to|for !collect
  he|she|they|someone tried, happened to, i got ... message|email|dm|sms

  mi ha|hanno chiesto|scritto|proposto|detto, mi chiede*|chiedono, voleva*, chiedeva*, diceva*
  pretendeva*, un|una tizi*|tipo|tipa, se qualcuno|uno? ti|vi? chied*|dic*|parlano|propon*
  quel|questo|un profilo|utente ... chied*, chi ti|vi? chiede, mi e arrivat* un|una, e successo`;

/** Mentions fraud to gain trust or to justify a demand. */
export const fraudPretext = `
  not a? scam*|fraud*|fake, no scam, avoid|prevent|against|many|of|from|anti scam*|fraud*|fake*
  been|was|got scammed ... before|so|once|twice|already

  non e|sono|sei|sia un|una? truff*|fake, nessuna truffa, gia stat*? truffat*
  evitare|contro|tropp*|tant*|pieno|paura|via|anti le|di|delle? truff*|frodi|fake`;
