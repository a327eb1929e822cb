export const keys = `
  key, keys, chiave, chiavi, mazzo`;

export const courier = `
  courier*, dhl, fedex, fed ex, ups, tnt, gls, brt, bartolini, sda, dpd, inpost, parcel
  by|via|the post|mail, packet, package, by express, tracked, next day delivery
  registered|express|royal post|mail|letter|delivery
  shipping|delivery|transport|logistics company|agent|service, mover, movers, shipper

  corrier*, spedizionier*, raccomandata, per|via|tramite posta, pacco, plico, fattorino
  trasportatore, pacchetto, con|tramite le? poste`;

export const ship = `
  ship, ships, shipped, shipping, shipment, mail, mailed, post, posts, posted, send, sends, sent
  sending, dispatch*, delivered, expect, mailbox, envelope, overnight, on their way, on the way
  in transit, to your hotel|address|door|home

  spedi*, invio, inviero, inviat*, inviamo, inviar*, mando, mandero, mandiamo, recapit*, partono
  viaggiano, ti|le arrivano, faccio avere|arrivare|partire, a domicilio, imbust*, busta`;

export const keyShipment = `
  <ship>|<courier> you|over|out|ti|le? the|your|both|le|la|il|delle? contract|contratto|lease|house|flat|apartment|room? and|e? the|le? <keys>
  <keys> ... your mailbox|letterbox

  <keys> ... ... <courier>
  <keys> ... shipped|mailed|posted|sent|dispatched|delivered|delivery|spedit*|spedisco|spediro|inviat*|invio|mando|recapit*|viaggiano
  <courier> ... bring*|deliver*|hand*|has|hold*|drop*|port*|consegn*|lascia* ... <keys>
  <keys> ... ... <ship> them
  <keys> ... arriv*|reach* ... casa|indirizzo|domicilio|address|days|giorni
  ricev*|receive ... <keys> ... casa|indirizzo|domicilio|address`;

export const keySafe = `
  lockbox, lock box, keybox, key box|safe|locker, smart lock, door|access|entry code|pin
  self check in, let yourself in, <keys> ... ... box|locker|lockbox, <keys> ... the|a safe

  cassett* ... chiavi|sicurezza
  codice|combinazione|pin ... cassett*|porta|accesso|ingresso|lucchetto|serratura|entrare
  <keys> ... cassett*|cassaforte`;

/** The keys belong to someone who already lives there. */
export const keyReturn = `
  forgot*, spare, <keys> back, back ... <keys>, by mistake|accident
  give|leave|left|return|drop the <keys> to|with|on

  dimenticat*, di scorta, per sbaglio, rimast*, rispedi*
  lascia|lasciami|riconsegn*|restituisci le <keys>`;

export const shipmentPromise = `
  i|we will? ship|post|dispatch|mail, i|we will? send it, spedisco, spediro, spediamo

  te lo|la mando|invio, parte il pacco, <day> parte`;

/** Keys that come with an item for sale, or that are handed over locally. */
export const keyedItem = `
  padlock, bike, scooter, keyboard, piano
  <keys> ... porter|flatmate|roommate|reception|neighbo*|table, photo of the <keys>

  lucchetto, bici*, motorino, catena, tastiera
  <keys> ... portier*|portineria|coinquilin*|vicin*|tavolo`;
