export const auxiliary = `
  can, could, will, would, shall, should, am, have, had, need, want, like, prefer, going, happy
  to, already, just, also, only, rather, usually`;

/** The writer, or the writer's family, is the one who pays. */
export const payerVoice = `
  i|we <auxiliary>? <auxiliary>? <auxiliary>? pay|paid|paying|refunded|transfer|wire*|bring|won
  i <auxiliary>? <auxiliary>? send|sent you? the|a|my? <money>, money home, my deposit
  deposit back, pay you, from home, i ... get|collect|receive money, my parents
  my father|dad|mother|mum|mom|family|uncle ... sen*|<paying>, got|have a|an ... <giftCard>

  posso|devo|dovrei|potrei|vorrei|preferisco|dobbiamo ... <paying>|ricaric*|ritirare, pago
  paghero, ti|le verso
  ho gia|appena? pagato|versato|rimandato|restituito|ricaricato|ritirato|vinto
  ho un|una <giftCard>
  mando|invio|giro|porto|faccio|farti|fatto il|la|i|un|una|l <money>|ricarica, i|dai miei !<money>
  padre|madre|famiglia ... mand*|invi*|ricaric*|<paying>, regalato`;

/** The writer is looking for a room. */
export const seekerVoice = `
  i <auxiliary> <auxiliary>? <auxiliary>? see|view|visit !you, can|could|may i !have
  i can not visit|view|see, not come for|to a|the? <viewing>, need a room|place
  send me? a|the? video, tell me the <money>, am ... interested|student, looking for
  my visa|admission, i will? arrive|land, how much, your room|flat, more photos

  vorrei, preferirei, posso|potrei|voglio prima? veder*|visitar*|venire|passare, cerco, il visto
  sono ... interessat*|student*, quanto, quant, arrivo, altre|qualche foto
  non posso|riesco a? venire a veder*|visitar*, non posso|riesco a? visitarl*|vederl*`;

export const inPerson = `
  in person, face to face, by hand, when we meet, when you come|pick|collect|see|get|have
  see you !are|have, on|at pickup|collection|handover|delivery, meet me|at, you pick it|them up
  at the viewing|flat, come and|to? see|view|try|check|by|over, cash only|is|or
  in|only|otherwise cash

  di persona, dal vivo, a mano !non|no, ci vediamo|incontriamo|troviamo, vediamoci, al ritiro
  quando lo|la? vieni|passi|ritiri|prendi|vedi|provi, alla visita|consegna, sul posto
  vieni|venite|passa|passare pure? a veder*|provar*, te lo|la porto, solo contanti, contanti o`;

/** The payment follows a viewing or the signature. */
export const afterViewing = `
  sign !in|up|of, signing !in|up, signed !contract|lease, signature
  after|once the|you|we? have? viewing|visit|seeing|seen, see|view|visit|look it? first
  you have? saw|seen|liked|visited, thanks for coming, as agreed, move in day, when you move in
  registered contract|lease, contract|lease is registered, at the end, when you leave
  nothing to pay, not pay|send anything

  firma, firmar*, firmi*, abbiamo|hai|e|a contratto? firmato
  dopo la|aver*|che? l? hai? visita|vist*, prima la? ved*|vieni, hai|ha gia? vist*, piaciut*
  come d? accord*|concordato, da contratto, in agenzia, registr* ... contratto
  contratto ... registrat*, quando entri|lasci|esci, a fine`;

/** Someone shows the room, or the writer invites the reader to arrange it. */
export const viewingOffer = `
  flatmate*|roommate*|sister|brother|friend|mum|neighbo*|porter|she|he ... show*|viewing*|open !me
  viewings|visits|visite ... <day>, she|he lives|is there, can|will show you, happy to show
  welcome|free to <viewing>|come, can|will let you in, video call|tour
  message|text|call|write|contact|dm me|us? to|for|if, let me know, how|what about
  when i am|get back

  coinquilin*|sorella|fratello|amic*|madre|mamma|portiere|inquilin* ... ... <viewing>|apr*
  prima vieni|passa, videochiamata, visit* ... gratis|gratuit*|appuntamento, visitabile
  te la fa|mostra, ma c e, te la faccio vedere <day>, torno il|<day>
  scriv*|contatt*|chiam* per|se, scrivetemi, chiamatemi, contattatemi, fammi|fatemi sapere
  facciamo <day>, spostiamo, quando torno|rientro`;

/** Money between people who already live or study together, or that is in no hurry. */
export const routinePayment = `
  your share|half|part, owe, pay me back, split, bill, # euro? each, pizza, groceries, dinner
  birthday, bday, no rush|hurry|pressure, whenever, take your time, every month, monthly, pay rent
  can wait, to the landlord|landlady|owner

  a testa, tua parte|quota, bollett*, la spesa, cena, compleanno, colletta, dividiamo, con calma
  senza|nessuna fretta|impegno, quando puoi|vuoi, ogni|del mese, affitto si paga
  al|alla proprietari*`;

/** Remarks on the writer's own life, which make no demand of the reader. */
export const smallTalk = `
  lol, lmao, haha*, crazy, insane, boring, expensive, cheap*, thanks !for, sorry, lost, forgot
  ugh, btw, i|we had|got|used|went|saw|think|hate, got paid, sold my, yesterday
  last week|year|night, anyone

  ahah*, boh, raga, grazie, assurd*, ieri, scors*, ho perso|visto|usato|provato|trovato, qualcuno
  sai se|dove|come, credo, pensav*, costa, dov e`;

/** Leaves the choice to the reader, or agrees to the reader's proposal. */
export const flexibility = `
  as you prefer|like, if you prefer, maybe, either, whichever, or we, as we said, ok #|then|deal
  come|there at #, or cash, cash or

  come preferisci|vuoi, se preferisci, magari, forse, oppure, perfetto, ti aspetto, alle #, dai #
  ne parliamo`;

export const landmark = `
  near !you, next to, opposite, in front of the, station, corner, square

  accanto, davanti al*, di fronte, vicino a|al|alla !un|uno|te, stazione, angolo, piazza`;

export const studentLife = `
  erasmus, exchange, internship, semester, takeover, flatmate*, roommate*, housemate*, thesis
  exam*, lecture*, seminar*, textbook*, notes, library, graduat*, museum*, party, guided

  tirocinio, semestre, laure*, subentr*, coinquilin*, tesi, esam*, lezion*, appunti, libro, prof
  biblioteca, muse*, festa, gita, guidata`;

/** An office that has a reason to ask for documents, codes or fees. */
export const institution = `
  uni, universit*, scholarship*, tuition, enrol*, embassy
  for|on|register|drafting the contract|lease, bring your

  questura, agenzia delle entrate, segreteria, ambasciata, comune, borsa, bando, isee, laziodisco
  disco, spid, infostud, gomp, pagopa, tasse, per il contratto, registrazione, porta il|la|un`;

// Deposits, deadlines and departures are ordinary in the descriptions that the rest identify.

export const roomDescription = `
  single|double|shared|large|bright room, furnished, renovated, balcony, bathroom*, kitchen, sqm
  wardrobe, washing machine, heating, lift, floor, metro, campus, minutes from|walk|to|by

  affittasi, singola, doppia, bilocale, arredat*, ristrutturat*, luminos*, balcon*, bagno, bagni
  cucina, mq, armadio, lavatrice, riscaldamento, ascensore, piano, a piedi`;

export const tenancyTerms = `
  bills, utilities, no pets|smok*|parties, non smok*, available|free now|from, sublet, notice
  a|per|each month, minimum, student contract|lease, students|girls|women only, guarantor

  cedo, spese incluse|escluse, piu spese, utenze, condomini*, no|non animali|fumat*, preavviso
  liber*|disponibile da|dal|subito, al mese, mensile, mensili, transitorio, minimo, referenz*
  solo a? student*|ragazz*, si richied*|accett*, garanzi* dei`;

export const itemDescription = `
  selling, for sale, am moving|leaving, like new, condition, barely used, works, original box
  can ship|post, shipping possible|available|extra, pickup|collect in|from|at|near

  vendo, vendesi, come nuov*, condizioni, usat*, funzionant*, trattabil*, scatola
  ritiro a|in|zona, posso spedire, possibil* di? spedizione, spedizione possibile|a`;
