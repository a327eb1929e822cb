/** The writer is the one who pays. */
export const payerVoice = `
  i|we <auxiliary>? <auxiliary>? <auxiliary>? pay|paid|paying|transfer|wire|wired, i can do
  i used|received|collected, i <auxiliary> get|receive|collect money
  i <auxiliary>? <auxiliary>? <auxiliary>? send|sent|transferred|bring you? the|a|my? <money>
  my parents|father|dad|mother|mum|mom|family|brother|uncle|cousin <auxiliary>? is|has? <auxiliary>? send*|sent|wire*|transfer*|pay|pays|paid
  money home, from home, from my parents|family|dad|father, my|the deposit back

  posso|devo|dovrei|potrei|vorrei|preferisco|dobbiamo|possiamo anche|gia? pagar*|versar*|anticipar*|ricaricar*
  pago, paghero, versero, ti|le verso, ho gia|appena? pagato|versato
  mando|invio|giro|mandarti|porto subito? il|la|i|un|una|l? <money>
  faccio|farti|farle subito? il|la|un|una <money>|ricarica
  ho gia|appena? fatto|mandato|inviato il|la|i|un|una|l? <money>|ricarica
  miei|padre|madre|famiglia ... manda|mandano|mandato|inviano|inviato|ricaricano|ricaricato
  dai miei, soldi a casa, ho gia|appena? ricaricato|ritirato, devo ritirare, usavo
  te lo|la|li mando|giro|pago|do <day>`;

/** The writer is looking for a room. */
export const seekerVoice = `
  i <auxiliary> <auxiliary>? <auxiliary>? see|view|visit it|the
  can|could|may i ... see|view|visit|come, i can not visit|view, i can not see|check it|the
  am very|really|still interested, i can not come for, can not come for|to a|the? view*|visit*|see
  more photos, send me? a|the|some? video*, looking for a ... room|flat|apartment
  need a room|place, my visa|admission|airbnb|hostel|classes|course, for|because of? the? visa
  i will? arrive|land, am arriving|interested, i am a|an? ... student, how much
  about|in|is|like your room|flat, saw|seen your ad|listing, tell me the <money>|price

  vorrei|voglio|preferisco|preferirei|posso|potrei prima|almeno? veder*|visitar*
  venire a vederla io, cerco ... stanza|casa|singola|posto, il visto, sono interessat*
  sono uno|una student*, quanto|quant e|costa|chied*|viene, ho visto ... annuncio
  non posso|riesco a? venire a veder*|visitar*, ho trovato, non posso|riesco a? visitarl*|vederl*
  qualche|altre foto, un video della`;

export const inPerson = `
  in person, face to face, by hand, personally, when we meet, when you come|pick|collect
  on|at pickup|collection|handover, see you at|on|there|tomorrow|then|later, meet me at
  let|lets meet, pay ... at the door|entrance, pickup in|from|at|near, pick it up !in
  when you get|take|see it|them|here, cash on delivery, at the handover, on the spot
  at the viewing|visit, come and|to? see|view|visit|try|check|look, come by|over|round

  di persona !non, dal vivo, personalmente, a mano !non|no, quando ci vediamo|incontriamo
  quando vieni|passi|viene|ritiri, al ritiro, alla visita
  vieni|venga|venite|venire|passa|passare pure? a veder*|provar*|visitar*
  quando lo|la|li|le prendi|ritiri|vedi|provi, alla consegna, sul posto, allo scambio
  all ingresso, ritiro a|in|zona !contanti, ci vediamo, ci troviamo davanti|li|alle, vediamoci
  te lo|la porto`;

/** The payment follows a viewing or the signature. */
export const viewingFirst = `
  after|once|when|at|on|upon ... sign|signing|signed|signature
  after|once the|your|you|we? have? viewing|visit|seeing|seen|viewed|visited, we have? sign|signed
  you have? signed, on move in day, when|day you move in, as per the? contract
  contract|lease is? signed, see|view|visit ... first, you have? saw|seen|liked|visited|viewed
  thanks for coming, nice|great|good to? meet*, as agreed, signed the contract|lease
  not pay|send anything, nothing to pay

  alla|della firma, dopo|volta la|aver*|che? l? hai? firma*|visita|vist*, quando firm*
  prima ... ved*|vieni|firm* ... poi, firmiamo, hai|ha gia? vist*, ti|le sia|e piaciuta
  come d? accord*|concordato, abbiamo firmato, contratto e? registrato, firmato tutto|il
  contratto e firmato, come da contratto, in agenzia, hai firmato, a contratto firmato
  giorno del contratto, quando|che entri`;

/** Money between people who already live or study together. */
export const sharedExpense = `
  your share|half|part, you owe, pay me back, split, gas|electricity|water|internet|wifi bill
  for the bills, pizza, groceries, dinner, birthday, graduation gift|present

  a testa, tua parte|quota, mi devi #, bolletta, per le bollette, la spesa, cena, compleanno
  regalo di laurea, colletta`;

/** The writer is in no hurry to be paid. */
export const deferredPayment = `
  no rush|hurry|pressure, whenever, take your time, pay me? later|tomorrow|next, each|every month
  monthly, rent is paid|due by|on

  senza fretta|impegno, nessuna fretta, non c e fretta, quando puoi|vuoi, ogni mese, del mese
  mensilmente, affitto si paga`;

/** A paid visit that is an outing. */
export const event = `
  guided|walking tour|visit, museum*, ticket*, party, concert, trip to
  doctor|medical visit|appointment

  visita guidata|medica, muse*, bigliett*, festa, concerto, gita, aperitivo`;

/** Any context in which talk of paying is expected. */
export const ordinaryPayment = `
  <payerVoice>, <seekerVoice>, <inPerson>, <viewingFirst>, <sharedExpense>, <deferredPayment>
  <event>`;

/** Money that an institution pays to students. */
export const studentFunding = `
  scholarship*, grant, tuition, isee, laziodisco, part time, per hour

  borsa|borse di studio, borsa erasmus, bando, bonus, tass* universitari*|regionale
  prima|seconda|terza rata, infostud, gomp, pagopa`;

/** The wording of a listing or an item, where deposits, deadlines and departures are ordinary. */
export const advertisement = `
  single|double|shared|twin|large|bright|spacious room, furnished, renovated, balcony, bathroom
  kitchen, bills, sqm, metro, campus, no pets|smokers|smoking|parties, available now|from
  <keys>|free from #, close to, minutes from|walk, studio flat, sublet, am moving|leaving|selling
  like new, good|great|perfect condition, never|barely used, for sale, cash only

  affittasi, affitto la|una? singola|stanza|camera|posto, cedo, vendo, vendesi, singola, doppia
  posto letto, monolocale, bilocale, arredat*, ristrutturat*, luminos*, balcone, bagno, cucina, mq
  spese incluse|escluse, utenze, condominio, no animali|fumatori
  libera|libero|disponibile da|dal|subito, come nuov*, ottime|buone condizioni, mai usat*
  trattabil*, vicino a|al|alla|all !un|uno`;

/** Any sign of an honest offer. It cancels the rules that rest on weak evidence. */
export const ordinaryOffer = `
  <ordinaryPayment>, <viewingOffer>, <contactInvitation>, <outgoingTenant>, <advertisement>`;
