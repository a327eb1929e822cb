/** Offers to hold the room or the item. */
export const reservation = `
  hold, holds, holding, reserv*, secure, secures, lock it|in|the, to block|book|keep
  book it|the|here|now, booked, booking fee, take ... down, off the market, i will? keep it|the
  lock in, locks, save it|the, set aside, put it aside, your spot|slot|place, guarantees the|your
  remove the ad|listing, confirm the|your room|booking|place, first refusal, blocked for
  block it|the, locked in|for, is|it|are all? yours

  bloccar*, blocco, blocca, blocchi, bloccal*, fermar*, fermala, prenot*, riserv*, tengo, tenert*
  tenerl*, tenerg*, e|sara|consider* tua|sua|tuo|suo, tolgo l annuncio, da parte, aggiudic*
  opzion*, conferm* la|tua|sua stanza|camera, levo|ritiro|rimuovo|cancello|chiudo l annuncio
  assicurar*, chiudiamo, affare fatto, accaparr*, tenga, la|lo fermo`;

export const urgency = `
  now, today, tonight, right away, asap, urgent*, hurry, quick*, within, next hour
  by tomorrow|midnight|noon, expire*, # h|hours, last chance, before midnight, # min*
  straight away, at once, fast, this evening, deadline

  subito, oggi, stasera, adesso, immediat*, in giornata, entro, sbrigati, scade, # ore, al volo
  mo, mezzanotte, # minuti, ultima occasione|possibilita, affrett*, al piu presto, stanotte
  veloce`;

export const competition = `
  people|students|others|applicants ... interested|waiting|asking|want*, someone else, queue
  another student|girl|guy|person, about|ready to take, priority, list, other offers|buyers
  whoever, first to|who, many|# requests|messages|enquiries, next person|student, first come
  going fast, will not last, other people|candidates|applicants|students want*|are
  another couple|family|buyer|candidate|applicant|tenant, lots of interest, in line, jump the
  # others|people|viewings, goes to the|someone|another|whoever, in demand, demand is
  girls|guys|couple|family ... paying|interested|waiting|ready, beat them|her|him
  before someone|anyone|they, slots|spots|rooms left, i got # people|others

  persone|student*|ragazz* ... interessat*|attesa|pront*, molt*|tant*|tropp*|#|di richieste
  chi prima, per prim*, fila, lista, coda, primo|prima che, a|ad|ho un? altr*, altre offerte
  priorita, precedenza, va al|alla prim*, altr* ... interessat*|candidat*|pront*, va a ruba
  altri #|dieci|venti|trenta, ho # visite, un altra ragazza|persona|coppia, al prossimo
  qualcun altro, prima che la|lo prenda*|blocchi*, stanno|sta per pagare|versare|prenderla
  nessun altr*, ultim* posti|stanz*`;

export const threat = `
  or you|i|it, otherwise, unless, lose, flagged, cancel, banned, suspended
  be closed|blocked|deleted|cancel*, or no|else, deactivat*, terminated
  be removed|locked|restricted|disabled, legal action, forfeit*, penalty

  altrimenti, senno, perdi, perderl*, sospeso, sospension*
  verra|sara|viene chius*|bloccat*|annullat*|cancell*, se no, o niente|salta, oscurat*, disattiv*
  decad*, verra|sara rimoss*|eliminat*|limitat*, vie legali, penale, pena`;

/** Presents a payment or a disclosure as evidence of good faith. */
export const proofOfIntent = `
  prove, proof of !payment, serious*, genuine, are real|human, good faith, bot, robot, commit*
  time wasters, timewasters, no shows, waste* my? time|trip, goodwill, good will
  show ... interest, can afford, solvency, liquidity, real person|buyer|seller, filter*, weed out
  mean it|business

  dimostr*, serieta, serio, seria, serie, seri, reale, persona vera, buona fede, perditempo
  curiosi, a vuoto, davvero|veramente interessat*, segnale, segno di, impegno, solvibil*
  affidabil*, scremare, filtrare, permetter*, buona volonta, buca, bidon*, intenzionat*`;

export const reassurance = `
  refund*, money|it back, deducted, guarantee*, protect*, safe, safer, safest, trust me, honest
  god, not worry, formality, faster, easier, instant*, discount, promise, i swear, my word
  no risk, 100 safe|legit, totally normal, rest assured, everyone does, just a check, trust

  rimbors*, restitu*, rido, scal* dal*, garanti*, tutela, protett*, sicur*, fidati, si fidi
  onest*, dio, formalita, piu veloce|facile|comodo, istant*, sconto, giuro, promesso, parola
  stia seren*|tranquill*, stai seren*|tranquill*, fidar*, fiducia, nessun rischio
  solo un|una controllo|verifica, fanno tutti`;

/** The relatives, agents and professions with which a fake owner explains the arrangement. */
export const ownerStory = `
  my wife|husband|daughter|son|late|niece|nephew|lawyer|attorney|solicitor|agent|assistant|secretary
  widow*, inherited, retired, dear, a|an doctor|engineer|nurse|surgeon|pastor|pilot, christian
  my accountant|notary|cousin|aunt|partner|associate|pastor|driver|mover, missionar*, humanitarian
  ngo, unicef, the un, soldier, officer, reverend, funeral, surgery, chemo*, greetings, blessed
  kindly, work* at|for|with the embassy|consulate, church, navy

  mia moglie|figlia|nipote|segretaria, mio marito|figlio|nipote|cognato|avvocato|legale|agente
  vedov*, ereditat*, pension*, sono un|una? medico|ingegnere|dottor*|infermier*
  mio genero|socio|notaio|commercialista|cugino|incaricato|collaboratore
  mia zia|cognata|nuora|cugina|suocera, funzionari* ... ambasciata, funzionari*, carabinier*
  maresciallo, finanziere, sacerdote, chirurg*, pilota, hostess, ong, umanitari*, funerale, lutto
  operazione, coppia di, defunt*, ufficiale di, fiduciari*`;

/** Offers to conclude without meeting. */
export const remoteDeal = `
  remotely, at a distance, everything|all ... online|email
  i will? email|send|mail ... contract|lease, fly*|come down|over|back|in for|only|just, from here
  from the video, happy with the photos|video, sign* online|digitally|electronically|remotely
  by email only, paperwork after|later, no need to come, without meeting|coming
  email a|the contract, signed lease|contract, keys are? here? with me, i have the keys with
  not drive|fly|travel|come ... for nothing, i will come up|down|over|back when|once|after

  a distanza, da remoto, tutto|solo online|via, invio|mando|spedisco|inviero ... contratto
  vengo|scendo|torno|rientro|parto ... solo, firm* online|digital*, per corrispondenza
  senza ... passare|venire|vederci|incontrar*, chiavi ... con me|noi
  contratto ... via|per mail|email, contratto gia firmato, salgo ... solo, viaggio a vuoto|inutile
  non mi muovo|sposto`;

export const secrecy = `
  not tell|mention|say|write, say|tell|write ... family|relative|gift, friends and? family
  if they|clerk|bank|cashier ask*, tick|select|choose|mark ... family|friend*|gift
  keep ... between us, leave ... reference blank|empty, off the app|platform

  non dire|dica|scrivere|scriva, di|dica|scrivi che ... parente|familiare|regalo
  amici e? parenti|familiari, se ... chied*|domande ... dica|di|rispond* ... ...
  causale ... regalo|vuota, senza causale, non mettere ... causale, tra noi, e tracciat*
  fuori dall|dalla app|piattaforma`;

/** Tells the reader to disregard a safeguard. */
export const ignoredWarning = `
  ignore|disregard|skip|dismiss the|any|that ... warning*|alert*|line|notice|popup
  if ... says|warns|flags ... ... ignore|continue|proceed|normal, says not to share
  name is different, will say ... ... normal

  ignora*|ignori ... avvis*|scritta|allert*
  se ... dice|esce|compare|segnala ... ... ignora|ignori|avanti|prosegui|normale
  anche se ... scritto|dice, non fare|far|faccia caso`;

/** An unsolicited award, or an easy profit. */
export const prize = `
  you have? won, you have|are|were been? selected|chosen|awarded|allocated|eligible ..., winner
  giveaway, lucky, double|triple your|it, turn it into, guaranteed return*|profit*, passive income

  hai|ha vinto, sei|e stat* selezionat*|scelt*|estratt*|assegnat* ..., vincitor*, raddoppi*
  rendiment*, guadagn* ... garantit*|sicur*|facil*|giorno, hai|ha diritto a`;

/** Redirects a payment by posing as someone the reader knows. */
export const changedDetails = `
  new|different|another iban|number|profile, new|different bank? account
  changed my? bank|iban|number

  nuovo|altro iban|conto|numero|profilo, cambiato banca|iban|conto|numero`;
