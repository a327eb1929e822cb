/** Offers to hold the room or the item. */
export const reservation = `
  to hold|reserve|secure|block|lock|book, i|we will|can? hold|reserve|block|keep, is|be all? yours
  holding|reservation|booking fee|deposit|amount, lock it in
  reserve|secure|block|book it|the room? with|by|now, holds|secures|reserves|locks it|the
  room|it|flat is|be reserved|booked|held, to keep|guarantee|confirm it|the|your
  cancel them|the other*|viewings|visits, cancel them, goes to ... first|whoever, take ... down
  off the market, gets the room|flat|apartment

  per blocc*|ferm*|prenot*|riserv*|tener*|assicurar*
  la|lo|gliela|glielo|ti|le blocco|tengo|riservo|fermo, e|sara tua|sua|tuo
  tolgo|rimuovo l annuncio, se la prende|aggiudica, va al primo, va a chi
  annullo|disdico ... visite|appuntamenti, da parte, per conferm* la
  bloccar*|fermar* ... stanza|camera|casa, bloccarl*, fermarl*, prenotarl*, tenertel*, tenergliel*
  bloccala, fermala, le|ti confermo la, la consideri`;

export const urgency = `
  now, today, tonight, immediately, right away, asap, urgent*, hurry, within ... hour*|h|minutes
  by tomorrow|midnight|noon, expires

  subito, oggi, stasera, adesso, immediat*, in giornata, entro ... ore|ora|h|domani|mezzanotte
  entro le #, sbrigati, istantaneo, <payVerb>|<money> ora`;

/** Presents a payment or a disclosure as evidence of good faith. */
export const proofOfIntent = `
  prove|see|show|know|sure|confirm|verify|check ... serious*|real|genuine|legit|human
  proof|sign of ... seriousness|interest|commitment, good faith, not a bot|robot
  serious people|applicants|tenants|buyers only, if you are really? serious, not a scammer|fake
  you commit, commitment

  dimostr*|prova*|segno|garanzia|verific*|conferm*|capire|sicur*|so ... serieta|serio|seria|reale|vera|vero|interesse
  buona fede, non sei un bot, se sei|e davvero|veramente|seriamente interessat*, se fai sul serio`;

export const refundPromise = `
  if ... not like|satisfied|happy ... ... refund*|back|return
  refund*|back if ... not like|satisfied|happy
  i will? return|refund the|your|you? money|everything, back|refund* if you do not take|want|rent
  fully|100 refundable !at|when|on|after, full refund, deducted from, money back guarantee

  se non ... piace*|soddisf*|convince ... rimbors*|restitu*|rido|indietro
  rimbors*|restitu* ... se non ... piace*, interamente|totalmente rimborsabil* !a|alla|al
  rimborso totale|garantito|completo, scal* dal|dall|dalla !ultim*, te li|la rido|scalo
  glieli restituisco`;

export const trustAppeal = `
  trust me, god bless|fearing, honest man|woman|person|people, i am a? honest|christian, my word
  my lawyer|attorney|solicitor

  fidati, si fidi, dio ti|la benedica, persona onesta, sono onest*, mia parola
  mio avvocato|legale|notaio`;

export const competition = `
  people|students|others|applicants ... interested|waiting|asking|want*|coming, someone else
  another student|girl|guy|person ... ready|wants|waiting, skip|jump the queue|line, priority
  you will lose it|the, or it is gone, or it goes, a queue, waiting list, other offers
  or you? will? lose, # messages|requests|enquiries, whoever, first to|who, high demand
  next person|student, many requests

  persone|student*|ragazz* ... interessat*|attesa|lista|pront*, molt*|tant*|tropp* richieste
  chi prima, primo|prima che paga|versa|manda|mi|fa, a un altr*, ad altri, la perdi, la fila
  lista d attesa, nessun altro, altre offerte, passo al prossimo, per primo|prima, in coda
  la do via, le cancello|annullo, priorita, precedenza`;

/** The excuse for charging before a viewing. */
export const timeWasters = `
  many|filter|avoid|of time wasters, timewasters, no shows, waste* my time
  people ... not turn|show up

  tropp*|evit*|screma* i? perditempo|curiosi|bidoni, non si presenta*, dato buca`;

/** Any of the pressures and reassurances that scripts share. */
export const persuasion = `
  <competition>, <proofOfIntent>, <refundPromise>, <trustAppeal>, <timeWasters>, <ownerStory>
  <remoteDeal>`;
