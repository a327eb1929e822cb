/** Remarks on the writer's own life, which make no demand of the reader. */
export const smallTalk = `
  lol, lmao, haha*, crazy, insane, boring, expensive, thanks !for, sorry, lost, forgot, ugh, btw
  i|we had|got|used|went|saw|think|hate, got paid, sold my, yesterday, last week|year|night
  anyone, tbh, omg, apparently, funny, weird, wish, i heard|read|wonder|work part, keeps telling
  my brother|friend|roommate|flatmate, never again, cheaper

  ahah*, boh, raga, grazie, assurd*, ieri, scors*, ho perso|visto|usato|provato|trovato, qualcuno
  sai se|dove|come, credo, pensav*, costa, dov e, mah, uffa, madonna, che palle|ansia|ridere
  pare che, ho letto|sentito, part time, per fortuna, meno male, mio fratello|amico
  mia sorella|amica`;

/** Leaves the choice to the reader, or agrees to the reader's proposal. */
export const flexibility = `
  as you prefer|like, if you prefer, maybe, either, whichever, or we, as we said, ok #|then|deal
  come|there at #, or cash, cash or, up to you, your call|choice, no obligation, think about it
  is fine, works too, if you want|like, if it is easier, no problem, you can pay

  come preferisci|vuoi, se preferisci, magari, forse, oppure, perfetto, ti aspetto, alle #, dai #
  ne parliamo, come ti|le pare|viene|torna, vedi tu, decidi tu, pensaci, va bene anche
  va benissimo, se ti|le fa|e comodo, indifferente, a scelta, puoi|puo pagar*`;

export const landmark = `
  near !you, next to, opposite, in front of the, station, corner, square
  above|behind|below|beside|past|outside|under the, across from|the, by the bar|bank|church|shop
  on via|viale, green|red|blue|brown door, entrance, downstairs, turn left|right
  on the left|right, bus stop

  accanto, davanti al*, di fronte, vicino a|al|alla !un|uno|te, stazione, angolo, piazza
  sopra|dietro|sotto|dopo il|al|allo|lo <remittanceService>|<atm>|negozio|bar|tabacc*
  a destra|sinistra, affianco, a fianco, fermata, portone, in via|viale, sotto casa c`;

export const studentLife = `
  erasmus, exchange, internship, semester, takeover, flatmate*, roommate*, housemate*, thesis
  exam*, lecture*, seminar*, textbook*, notes, library, graduat*, party, guided, professor*, class
  classes, course, essay, hackathon, project, presentation, homework, canteen, gym, concert

  tirocinio, semestre, laure*, subentr*, coinquilin*, tesi, esam*, lezion*, appunti, libro, prof
  biblioteca, muse*, festa, gita, guidata, corso, tesina, progetto, facolta, mensa, palestra
  concerto, dispense, ripetizion*, appello`;

/** An office that has a reason to ask for documents, codes or fees. */
export const institution = `
  uni, universit*, scholarship*, tuition, enrol*, embassy
  for|on|register|drafting the contract|lease, bring your, international office, secretariat
  consulate, police station, town hall, tax office, permesso kit, reception, to register
  for the registration, landlord|agency will need, take your

  questura, agenzia delle entrate, segreteria, ambasciata, comune, borsa, bando, isee, laziodisco
  disco, spid, infostud, gomp, pagopa, tasse, per il contratto, registrazione, porta il|la|un
  ateneo, consolato, anagrafe, asl, caf, patronato, portineria, per registrare
  cessione di fabbricato, tassa regionale, immatricol*, portati, portatel*
  ufficio stranieri|erasmus`;

/** Chores and repairs, which only people who already share a home discuss. */
export const household = `
  plumber, electrician, boiler, leak*, bins, rubbish, dishes, cleaning, rota
  our landlord|landlady|flat, my|old landlord|landlady, anyone home, doorbell, buzz*
  my parcel|package, anything breaks, repair*, broken, mould, mold, neighbours, recycling
  meter reading*

  idraulico, elettricista, caldaia, guast*, spazzatura, immondizia, piatti, pulizie, termosifon*
  nostr*|vecchi* proprietari*|padron*, qualcuno a|in casa, suona, citofon*, mio pacco, voltura
  si rompe, ripar*, muffa, differenziata, lettura, contator*, amministratore`;

/** Explains how something works, with no stake in it. */
export const generalAdvice = `
  you can top|buy|pay|get|find|do ... at|in any|the, usually, normally, by law, in general
  is cheaper, also does|sells, they accept|take|sell|charge, i recommend|suggest, it costs

  di solito, in genere, normalmente, per legge, la|lo fai|trovi|compri in|al|dal, conviene
  ti consiglio, accettano, vendono, si puo fare|pagare`;
