export const scamWarning = `
  is a? fraud, fraudster*, scam, scams, scammer*, scammed, phishing, trick, con artist*, stay away
  ignore him|her|them|it, lost ... to a
  fake <bookingPlatform>? link|listing|ad|landlord|profile|site|account, vanished, disappeared
  that is how they, steal, beware, be careful, careful with|guys, watch out, heads up, psa
  red flag*, fishy, sketchy, dodgy, shady, sus, sounds|seems|looks|is suspicious|fake
  is this|that|it legit|normal|safe, report*|block* him|her|them|user|profile, report it
  fall|fell for, walk|run away, got scammed

  una frode, e una sola, occhio, attenzione a|ai|al|alle|ragazzi|raga, state|stai attent*, attenti
  diffid*, puzza, cascat*, cascarci, non fidar*|fidatevi, non ti|vi fid*, segnalal*, segnalate*
  bloccalo !con|subito|ora, bloccatel*, ho segnalat*, l ho bloccat*, scappa, lascia perdere
  secondo te|voi, mi devo|posso fidare, sparit*, annuncio|profilo|link|sito falso|finto|fake
  finto proprietario|acquirente, ti rubano|svuotano, alla larga, polizia postale, denunci*
  e|sembra sospetto, truff*, trucco, raggiro, fregatura`;

/** Retells what a third party demanded. */
export const reportedRequest = `
  he|she|guy|someone|somebody|anyone|anybody|seller|buyer|man|woman|lady is|was|just|keeps|who|then? <reportingVerb>
  tried ... ... on me, if anyone|someone|somebody|anybody, whoever asks, people who ask
  a landlord|user|profile ... ask*|want*|told|said
  i got|received a ... message|email|dm|sms ... ask*|say*, happened to, they asked|wanted|told
  if they|landlord|owner ask*|say*|want*, if a|the landlord|owner ask*|say*|want*
  asked|told|wanted|asking|wants me to|for !collect

  mi ha|hanno chiesto|scritto|proposto|detto, mi chiede*|chiedono, voleva, volevano, un tizio|tipo
  una tizia|tipa, dice|diceva di essere, se qualcuno|uno? ti|vi? chied*|dicono|dice|scrive|mandano
  chi ti|vi? chiede, chiede|chiedeva ... e? poi sparisce, mi e arrivat* un|una messaggio|mail|link
  e successo a, mi hanno|ha fregato, un altro utente|annuncio, chiedeva, chiedevano, pretendeva
  mi ha mandato un link, ci ha|hanno provato`;

/** Mentions fraud to gain trust or to justify a demand. */
export const fraudPretext = `
  not a? scam*|fraud*|fake, no scam, avoid|prevent|against scam*|fraud*
  many|lots|lot|full of? scam*|fake*, been|was|got scammed ... before|so|once|twice|already
  protect*|safe ... from scam*|fraud*, because|due of|to the? scam*|fraud*, scammed me ... so
  tired|afraid of scam*

  non e|sono|sei|sia un|una? truff*, nessuna truffa, evitare|contro le? truffe|frodi
  tropp*|tant*|pieno di? truff*, gia stat* truffat*, gia truffat*, per via delle truffe
  anti truffa, antitruffa, hanno truffato ... quindi, paura|stanc* di|delle truff*`;

export const reportingVerb = `
  ask*|want* !it|about|to, said, says, told, tells, claim*, messaged, wrote, push*, insist*
  demand*

  want* to send|mail|ship|post|pay|charge`;
