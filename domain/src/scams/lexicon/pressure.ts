/** Offers to hold the room or the item. */
export const reservation = `
  hold, holds, holding, reserv*, secure, secures, lock it|in|the, to block|book|keep, yours
  book it|the|here|now, booked, booking fee, take ... down, off the market, i will? keep it|the

  bloccar*, blocco, blocca, blocchi, bloccal*, fermar*, fermala, prenot*, riserv*, tengo, tenert*
  tenerl*, tenerg*, e|sara|consider* tua|sua|tuo|suo, tolgo l annuncio, da parte, aggiudic*`;

export const urgency = `
  now, today, tonight, immediately, right away, asap, urgent*, hurry, quick*, within, next hour
  by tomorrow|midnight|noon, expire*, # h|hours

  subito, oggi, stasera, adesso, immediat*, in giornata, entro, sbrigati, scade, # ore`;

export const competition = `
  people|students|others|applicants ... interested|waiting|asking|want*, someone else, queue
  another student|girl|guy|person, about|ready to take, priority, list, other offers|buyers
  whoever, first to|who, demand, many|# requests|messages|enquiries, next person|student

  persone|student*|ragazz* ... interessat*|attesa|pront*, molt*|tant*|tropp*|#|di richieste
  chi prima, per prim*, fila, lista, coda, primo|prima che, a|ad|ho un? altr*, altre offerte
  priorita, precedenza`;

export const threat = `
  or you|i|it, otherwise, unless, lose, flagged, cancel, banned, suspended
  be closed|blocked|deleted|cancel*

  altrimenti, senno, perdi, perderl*, sospeso, sospension*
  verra|sara|viene chius*|bloccat*|annullat*|cancell*`;

/** Presents a payment or a disclosure as evidence of good faith. */
export const proofOfIntent = `
  prove, proof of !payment, serious*, genuine, are real|human, good faith, bot, robot, commit*
  time wasters, timewasters, no shows, waste* my? time|trip

  dimostr*, serieta, serio, seria, serie, seri, reale, persona vera, buona fede, perditempo
  curiosi, a vuoto, davvero|veramente interessat*`;

export const reassurance = `
  refund*, money|it back, deducted, guarantee*, protect*, safe, safer, safest, trust me, honest
  god, not worry, formality, faster, easier, instant*, discount

  rimbors*, restitu*, rido, scal* dal*, garanti*, tutela, protett*, sicur*, fidati, si fidi
  onest*, dio, formalita, piu veloce|facile|comodo, istant*, sconto`;

/** The relatives, agents and professions with which a fake owner explains the arrangement. */
export const ownerStory = `
  my wife|husband|daughter|son|late|niece|nephew|lawyer|attorney|solicitor|agent|assistant|secretary
  widow*, inherited, retired, dear, a|an doctor|engineer|nurse|surgeon|pastor|pilot, christian

  mia moglie|figlia|nipote|segretaria, mio marito|figlio|nipote|cognato|avvocato|legale|agente
  vedov*, ereditat*, pension*, sono un|una? medico|ingegnere|dottor*|infermier*`;

/** Offers to conclude without meeting. */
export const remoteDeal = `
  remotely, at a distance, everything|all ... online|email
  i will? email|send|mail ... contract|lease, fly*|come down|over|back|in for|only|just, from here
  from the video, happy with the photos|video

  a distanza, da remoto, tutto|solo online|via, invio|mando|spedisco|inviero ... contratto
  vengo|scendo|torno|rientro|parto ... solo`;

export const secrecy = `
  not tell|mention|say|write, say|tell|write ... family|relative|gift, friends and? family

  non dire|dica|scrivere|scriva, di|dica|scrivi che ... parente|familiare|regalo
  amici e? parenti|familiari`;
