export const auxiliary = `
  can, could, will, would, shall, should, am, have, had, need, want, like, prefer, going, happy
  to, already, just, also, only, rather, usually`;

/** The writer, or the writer's family, is the one who pays. */
export const payerVoice = `
  money home, my deposit, deposit back, pay you, from home, i ... get|collect|receive money
  my parents, my father|dad|mother|mum|mom|family|uncle ... sen*|<paying>
  got|have a|an ... <giftCard>, before i? pay|paying|sending, and|so|now can pay
  my rent|share|scholarship|salary, sent me money|<amount>, my <money> is|was|should
  standing order, i ... barely pay, i <auxiliary>? <auxiliary>? return|refund your|the <advance>
  send me your iban, do|should|can i pay|transfer
  i|we <auxiliary>? <auxiliary>? owe|spent|transferred|deposited|withdraw|afford|settle|<paymentApp>
  i am not sending|paying|transferring, i will not send|pay|transfer
  we will leave|bring the <advance>, my sponsor|guarantor ... sen*|<paying>
  i <auxiliary>? <auxiliary>? send|sent|sending you? the|a|my? !iban <money>, gave me a|an
  i|we <auxiliary>? <auxiliary>? <auxiliary>? pay|paid|paying|refunded|transfer|wire*|won
  i|we <auxiliary>? bring ... <money>|cash

  posso|devo|dovrei|potrei|vorrei|preferisco|dobbiamo ... <paying>|ricaric*|ritirare, pago
  paghero, ti|le verso
  ho gia|appena? pagato|versato|rimandato|restituito|ricaricato|ritirato|vinto
  ho un|una <giftCard>
  mando|invio|giro|porto|faccio|farti|fatto il|la|i|un|una|l <money>|ricarica, i|dai miei !<money>
  padre|madre|famiglia ... mand*|invi*|ricaric*|<paying>, regalato, miei mi
  mamma|papa|zio|zia|nonna|nonno|genitori mi, ti rido|restituisco|devo i|<amount>
  prima di pagare|versare|mandare|dare, mia parte|quota|caparra|cauzione, faccio partire il
  ti ho fatto|mandato|girato il|i|la <money>, ho speso, la|lo|li verso|mando io|<day>
  mi tocca pagare, mandami|dammi|girami|passami|mandi|dai|giri il|l tuo|suo? iban
  mi manda|mandano|invia|inviano i|dei? soldi, non verso|pago|mando|anticipo
  lasciamo|versiamo|paghiamo|portiamo ... <advance>, soldi ai miei, soldi a casa`;

/** The writer is looking for a room. */
export const seekerVoice = `
  i <auxiliary> <auxiliary>? <auxiliary>? see|view|visit !you, can|could|may i !have
  i can not visit|view|see, not come for|to a|the? <viewing>, need a room|place
  send me? a|the? video, tell me the <money>, am ... interested|student, looking for
  my visa|admission, i will? arrive|land, how much, your room|flat, more photos
  is it|the ... available|free|included|refundable|negotiable
  my flight|course|semester|budget|studies, i am coming|arriving|moving to|in|on
  could my|a friend|brother|sister|cousin, on my behalf ... <viewing>, would you accept
  do you need|accept|want|require, is it possible, i am not comfortable, writing from
  what documents, is|it still available !but|and|if|for|i, saw|about your ad|listing|post
  i would prefer|rather, i would love|like to take|rent|come|book

  vorrei, preferirei, posso|potrei|voglio prima? veder*|visitar*|venire|passare, cerco, il visto
  sono ... interessat*|student*, quanto, quant, arrivo, altre|qualche foto
  non posso|riesco a? venire a veder*|visitar*, non posso|riesco a? visitarl*|vederl*
  mi interessa, mi piacerebbe, sarei interessat*, puo passare|venire|vederla mi*|un*
  al posto mio ... <viewing>, nell annuncio, e possibile, sarebbe possibile, mi trasferisco
  non me la sento, che|quali documenti, a quanto ammonta, scrivo da|per, preferisco veder*
  se e ancora disponibile`;

export const inPerson = `
  in person, face to face, by hand, when we meet, when you come|pick|collect|see|get|have
  see you !are|have, on|at pickup|collection|handover|delivery, meet me|at, you pick it|them up
  at the viewing|flat, come and|to? see|view|try|check|by|over, cash only|is|or
  in|only|otherwise cash, at the door|handover|office|agency, on the spot|day
  once you ... check*|test*|tri*, try|test|check|ride|inspect it, cash when|on|at|please
  bring cash|exact|it, <amount> cash !to|at|in, hand you|it|them|over the|to|over|keys
  meet on|outside|in|up, let us meet, drop|swing|stop|pop by, come over|round|by, see you there

  di persona, dal vivo, a mano !non|no, ci vediamo|incontriamo|troviamo, vediamoci, al ritiro
  quando lo|la? vieni|passi|ritiri|prendi|vedi|provi, alla visita|consegna, sul posto
  vieni|venite|passa|passare pure? a veder*|provar*, te lo|la porto, solo contanti, contanti o
  a mano, brevi manu, all ingresso, in ufficio|sede|facolta, lo|la|li|le provi|controlli|guardi
  provarl*, provalo, provala, paghi li|quando|dopo, quando vieni|passi|arrivi qui|a, quando passi
  ci becchiamo, ti porto, te li|le porto, consegna chiavi, porta i contanti, passa pure|quando
  in contanti quando|al|alla`;

/** The payment follows a viewing or the signature. */
export const afterViewing = `
  sign !in|up|of, signing !in|up, signature
  after|once the|you|we? have? viewing|visit|seeing|seen, see|view|visit|look it? first
  you have? saw|seen|liked|visited, thanks for coming, as agreed, move in day, when you move in
  registered contract|lease, contract|lease is registered, at the end, when you leave
  nothing to pay, not pay|send anything
  <viewing> ... before ... paying|pay|deciding|decide|sending|any|anything
  <viewing>|contract|lease first, <money>|<paying> ... only? after that|viewing|signing
  <money>|<paying> only after|later !<money>|<paying>|you|i|that, pay them? after|later
  once|if|after you decide|like|choose
  no|nothing <money>? ... until|before ... <viewing>|seen|sign*|contract
  no <advance> needed|required, <viewing> is|are ... free, nice|lovely|great meeting|to you|meet
  glad you liked, we both? have? signed, move out, after ... contract|lease
  with the contract|receipt, viewing ... contract ... ... <money>, if you are happy !with
  signed !contract|lease|for, once|when the contract|lease, due|payable at|on move|check in

  firma, firmar*, firmi*, dopo la|aver*|che? l? hai? visita|vist*, prima la? ved*|vieni
  hai|ha gia? vist*, piaciut*, come d? accord*|concordato, da contratto, in agenzia
  registr* ... contratto, contratto ... registrat*, quando entri|lasci|esci, a fine
  <viewing> ... prima di ... pagare|versare|decidere
  <money>|<paying> ... solo? dopo la|il|aver* visita|sopralluogo|vist*|contratto
  <money> solo dopo, se ti|le piace|convince, se decidi|decide
  prima ... vedi|veda|vederla|visita ... poi
  niente|nulla|nessun* ... prima|finche ... <viewing>|firm*|contratto
  non devi|deve ... niente|nulla, stipula, rogito, grazie ... venut*|passat*|visita
  piacere ... conosc*, con ricevuta, al contratto, dopo il sopralluogo
  abbiamo|hai|ha|avete|aver|e|a|volta gia|contratto? firmato, tutto firmato
  quando esco|lascio|entro`;

/** Someone shows the room, or the writer invites the reader to arrange it. */
export const viewingOffer = `
  flatmate*|roommate*|sister|brother|friend|mum|neighbo*|porter|she|he ... show*|viewing*|open !me
  she|he lives|is there, can|will show you, happy to show, welcome|free to <viewing>|come
  can|will let you in, video call|tour, let me know, how|what about, when i am|get back
  agency|agent|son|daughter|tenant|dad|cousin|caretaker does|do|will|can|handles the? viewing*|show|open
  <viewing> any time|day|afternoon|evening, viewings on|from|every|are, when are you free
  when can|do you ... come, facetime, show you round|around, bring a friend, we live here
  does ... work for you, back on|in the|<day>, viewings|visits ... <day>
  message|text|call|write|contact|dm me|us to|for|if, write|call|dm to|for
  come see|whenever|anytime|any !it

  coinquilin*|sorella|fratello|amic*|madre|mamma|portiere|inquilin* ... ... <viewing>|apr*
  prima vieni|passa, videochiamata, visit* ... gratis|gratuit*|appuntamento, visitabile
  te la fa|mostra, te la faccio vedere <day>, torno il|<day>, scrivetemi, chiamatemi, contattatemi
  fammi|fatemi sapere, facciamo <day>, spostiamo, quando torno|rientro
  agenzia|figlio|figlia|custode|vicina ... mostra|apre|vedere, per veder* ... va bene
  vieni|venga|passa|passi quando, quando vuoi|vuole|puoi venire|passare|veder*
  puoi|puo venire|passare a veder*, vieni con chi, quando sei liber*, rientro il|<day>
  ti va bene <day>, visite solo? il|di|da|dal? <day>
  scrivi*|contattami|chiamami|scrivere|chiamare per|se, ma ... c e`;

/** Money between people who already live or study together, or that is in no hurry. */
export const routinePayment = `
  your share|half|part, owe, pay me back, split, bill, # euro? each, pizza, groceries, dinner
  birthday, bday, no rush|hurry|pressure, whenever, take your time, every month, monthly, pay rent
  can wait, to the landlord|landlady|owner, my share, internet, wifi, electricity, gas, cleaner
  kitty, takeaway, drinks, beer*, coffee, lunch, taxi, as usual, usual account|iban, this month
  reminder, we are even

  a testa, tua parte|quota, bollett*, la spesa, cena, compleanno, colletta, dividiamo, con calma
  senza|nessuna fretta|impegno, ogni|del mese, affitto si paga, al|alla proprietari*, luce, tari
  condominio, cassa comune, aperitivo, birr*, caffe, pranzo, sushi, benzina, solito iban|conto
  come sempre, come al solito, questo mese, siamo pari, mi devi, regalo per|di
  ricordati|ricordatevi, quando puoi`;

// Deposits, deadlines and departures are ordinary in the descriptions that the rest identify.

export const roomDescription = `
  single|double|shared|large|bright room, furnished, renovated, bathroom*, kitchen, sqm, wardrobe
  washing machine, heating, lift, floor, metro, campus, minutes from|walk|to|by

  affittasi, singola, doppia, bilocale, arredat*, ristrutturat*, luminos*, balcon*, bagno, bagni
  cucina, mq, armadio, lavatrice, riscaldamento, ascensore, piano, a piedi`;

export const tenancyTerms = `
  bills, utilities, no pets|smok*|parties, non smok*, available|free now|from, sublet, notice
  a|per|each month, minimum, student contract|lease, students|girls|women only, guarantor

  cedo, spese incluse|escluse, piu spese, utenze, condomini*, no|non animali|fumat*, preavviso
  liber*|disponibile da|dal|subito, al mese, mensile, mensili, transitorio, minimo, referenz*
  solo a? student*|ragazz*, si richied*|accett*, garanzi* dei`;

export const itemDescription = `
  selling, for sale, am moving|leaving, like new, condition, barely used, original box
  can ship|post, shipping possible|available|extra, pickup|collect in|from|at|near
  works fine|perfectly|well|great|like

  vendo, vendesi, come nuov*, condizioni, usat*, funzionant*, trattabil*, scatola
  ritiro a|in|zona, posso spedire, possibil* di? spedizione, spedizione possibile|a`;

/** The deposit at the end of a tenancy. */
export const depositReturn = `
  deposit comes|came|is back|returned
  return|returning|keep|keeping|kept|withhold* your|my|our|the deposit, after you leave|left
  damage*, wear and tear, inventory, end of the lease|contract|tenancy

  restitu*|rida*|rido|trattien*|trattener*|trattenut*|riaver* ... la|il caparra|cauzione|deposito
  conguaglio, danni, disdetta, fine del? contratto, inventario`;
