export const rental = `
  room, flat, apartment, studio, house, property, place, bed, tenant*, owner, accommodation, lease
  tenancy, letting*, penthouse, loft

  stanza, camera, casa, appartamento, alloggio, monolocale, immobile, posto letto, inquilin*
  singola, attico, bilocale, abitazione, locazione`;

export const viewing = `
  view*, visit*, see !you, seeing, show, shows, showing*, shown, tour, tours, inspect*, meet
  meetup*, appointment*, a|come|and look, address, open house|day, walkthrough, street number
  where the room|flat is, location

  veder*, vedi, vede, vedra*, mostr*, vision*, appuntament*, sopralluog*, incontr*, indirizzo
  civico, open day, giro della casa, ti|t|le apro, accesso all`;

/** The writer will not show the room or the item. */
export const noViewing = `
  not|unable|impossible|nobody ... show|meet*|viewings|visits|viewed|visited|present !<day>|up
  no one|need|way|time ... <viewing>|open, nobody ... open|let, can not leave|travel|fly|return
  you can|do|will not ... <viewing>|in|inside, can|will not come|be back|there|over|to
  <viewing> ... impossible, no in? person|physical? viewing*|visit*|meet*|tours|looking|pickup
  sight unseen, from the photos|outside
  <viewing>|pickup ... not possible|available|allowed|necessary|needed, shipping only, only ship
  without a|any? viewing|seeing|visit*, photos ... enough|speak|do, not ... in person, unseen
  no way to let, not let you in, not allow|do|offer|arrange|permit visit*|viewing*|tours
  <viewing> is|are disabled|suspended|unnecessary|closed|off|pointless, trust the photos|video
  skip the <viewing>, why ... see|view|visit it, photos say|show everything|all
  exactly like|as the? photos, no collection|meetups, building from, from the? street|outside
  no access, not be seen|viewed|shown, not available for <viewing>, not get in*, delivery only
  before you have? even? see*, nobody ... has a? <keys>, can not let you
  can not get down|back|over|there

  non la|lo|te|gliela? la? posso|potro|riesco|possiamo|potendo|faccio ... <viewing>|tornare|rientrare|aprir*|muover*|persona
  non si|e|sara|la? puo|puoi|possibile|serve|occorre ... <viewing>|entrare, non e|si? visita*
  impossibil*|nessuno ... <viewing>|aprir*, niente|nessuna|no|senza visit*|incontr*|vederl*|ritiro
  non ho modo|tempo ... <viewing>, no|niente ... a mano, a mano non, a scatola chiusa
  solo spedizione, foto parlano, bastano|dalle le? foto, da fuori, non torno|scendo|vengo|rientro
  non si entra, niente|nessun|no|senza sopralluog*|appuntament*|vedere|visionar*
  fidar*|fidati|fidi delle|del foto|video, che bisogno ... <viewing>, inutile ... <viewing>|venire
  non faccio|facciamo|organizzo|effettuo|fisso|concedo|prevedo visit*|sopralluog*|appuntament*
  <viewing> ... sospes*|impossibil*|esclus*
  <viewing> non sono|e|si possibil*|previst*|puo|possono|fanno|serve
  non ... fa|vuole|fanno entrare|visite, identica|uguale alle foto, dall esterno
  non faccio ... ritiro|consegn*, senza manco|neanche|nemmeno passare|veder*|venire
  non posso|riesco|potro a? esserci|scendere|spostarmi
  non posso|riesco|potro a? venire in|fino|apposta|giu|per
  non ... possibile ricever*|incontr*|mostr*, non ho nessuno`;

/** Something is a condition of the viewing, or the viewing is put off. */
export const beforeViewing = `
  before|prior|then|afterwards ... <viewing>, to view|visit|see, before ... open
  <viewing> ... later|afterwards
  to book|schedule|arrange|confirm|secure|reserve|fix|get ... <viewing>|slot, <viewing> list|slot*
  <viewing> ... when you arrive|land, <funds>|<paying> ... and ... <viewing>
  only then|after ... <viewing>, after that ... <viewing>, to attend|join|enter ... <viewing>
  <viewing> next week|month, then|afterwards i tell you where, look at it later|after*

  prima di|della|del|dell|ancora|che ... <viewing>|entrare|venire, poi|dopo ... <viewing>
  per !la ... <viewing>, <money> per la <viewing>, <viewing> ... quando arriv*, <viewing> dopo|poi
  <money>|<paying> ... e ... <viewing>, <viewing> piu avanti, <viewing> in seguito
  per partecipare|accedere ... <viewing>, successivamente ... <viewing>, poi ti dico dove
  <money> ... e ... ... <viewing>, <viewing> la? settimana|mese prossim*
  <viewing> con calma dopo|poi`;

/** The viewing or the address has a price. */
export const viewingFee = `
  <viewing>|application|priority|slot fee*|deposit|charge, <viewing> slot*? is|are|cost* <amount>
  <amount>|fee|charge per|for a|the|each? viewing|visit|tour|appointment
  no <money>|pay no <viewing>, <viewing> ... only|after|once|requires ... <paying>|<money>
  who have|has? already? paid|put|sent
  not ... <viewing> ... without|until|unless ... <money>|<paying>
  <amount> to view|visit|see|attend|join, open house|day ... ... <amount>|fee
  or no entry|<viewing>, entry|entrance|access fee|ticket, paid viewing*|visit*|tour*
  <viewing> is|are not free, not show ... for free, i charge ... <viewing>
  <amount> for the address|list, only ... for people|those who, <viewing> ticket*|pass*

  <viewing> ha|e? un? costa*|costo, <viewing> ... a pagamento, costo|quota|tassa ... visita
  <viewing> ... solo|dopo|previ*|dietro ... <paying>|<money>, a chi ... ... <paying>|<advance>
  senza|niente <money> non|niente ... <viewing>, non ... <viewing> ... senza <money>
  <amount> per veder*|visitar*|visionar*
  <amount> per la|l|il|ogni visita|indirizzo|appuntamento|sopralluogo|lista, <amount> a visita
  <viewing> ... si paga|pagano|sblocca, bigliett*|ticket|gettone ... <viewing>, per il disturbo
  <viewing> solo a|per chi, soli|solo ... che ... gia? <paying>`;

export const day = `
  today, tonight, tomorrow, weekend*, monday, tuesday, wednesday, thursday, friday, saturday
  sunday

  oggi, stasera, domani, pomeriggio, lunedi, martedi, mercoledi, giovedi, venerdi, sabato
  domenica`;

export const keys = `
  key, keys, chiave, chiavi, mazzo, fob, keycard, keyset, keyring

  badge, portachiavi`;

export const courier = `
  courier*, dhl, fedex, ups, tnt, gls, brt, bartolini, sda, dpd, inpost, by|via post|mail
  registered|express post|mail|letter, shipping|delivery company|agent|service, mover*, logistics
  royal mail, parcelforce, postman, carrier, freight, shipper, tracked, next day delivery
  in the post|mail

  corrier*, spedizionier*, raccomandata, per|via|con posta|poste, fattorino, trasportatore
  logistica, vettore, postino, posta celere|prioritaria|assicurata, pony
  ditta di traslochi|trasporti|spedizioni`;

export const shipment = `
  ship*, mail, mailed, mailbox, post, posted, dispatch*, deliver*, parcel, package
  send|sent ... <keys>, <keys> ... sent|send|arriv*|go, overnight you|it|the|them, envelope
  tracking, reach* your door, to your address|door, <keys> ... reach|travel*|way
  courier|fedex|dhl you|the|them, posts, mails

  spedi*, recapit*, pacco, plico, a domicilio, invi*|mand*|ricev* ... <keys>
  <keys> ... invi*|mand*, <keys> ... ricev*|arriv*|part*|viaggi*
  parte|partire|arrivano|arrivare ... <keys>, imbust*, busta, affido, a casa tua|sua
  al tuo|suo indirizzo, faccio avere|arrivare|trovare, ti|le arriv* ... <keys>`;

export const keySafe = `
  lockbox, keybox, lock|key box|safe, smart lock, door|access|entry code|pin, self check in
  let yourself in, <keys> ... ... box|locker|safe

  cassett* ... chiavi|sicurezza, <keys> ... cassett*|cassaforte
  codice|combinazione ... cassett*|porta|ingresso|serratura|entrare`;

/** Keys that belong to a tenant or come with an item. */
export const ownKeys = `
  forgot*, spare, <keys> back, by mistake|accident, left, padlock, bike, scooter, porter, neighbo*
  lost, locked myself, allen, letterbox, move out, my keys, your keys are, copy, cut, keyboard
  under the mat, on the table

  dimenticat*, di scorta, per sbaglio, lasciat*, lucchetto, bici*, motorino, portier*, duplicat*
  perso, perse, doppione, copia, sul tavolo, zerbino, cantina, brugola, tastiera, mie chiavi
  riconsegn*, restitu*`;

export const bookingPlatform = `
  airbnb, air bnb|b, airb, arbnb, tripadvisor, trip advisor, vrbo, homeaway, expedia, spotahome
  uniplaces, housinganywhere, housing anywhere, idealista, escrow, _url_booking, _booking_site
  on|through|via|from|by|to|tramite|su|da|con|di|tutto booking, booking will|com|ti|le|gestisce
  booking com, flatio, roomgo, nestpick, erasmusu, wimdu, rentalia, agoda

  deposito fiduciario, conto di garanzia, pagina|link booking`;

export const fakeBookingUrl = `_url_fake_booking`;

export const bookingRequest = `
  reserve, reservation, book, booking, secure the|your, prenot*, blocca la|il`;

/** A third party is said to bill the reader, hold the money or open the door. */
export const intermediary = `
  they hold|keep|will, will contact|email, held, agent*, representative, invoice*, handle*
  manage*, bank details, an|your email, official, private link|listing|offer, mirror, on my behalf
  release*, their link|page, will send you, until you check|move|arrive

  tratten*, trattien*, custod*, tengono, incaricat*, operatore, fattura, coordinate, gesti*
  una|tua|sua mail|email, ufficiale, loro, link|annuncio privato, per mio conto, al posto mio
  ti|la contatter*, riceverai|ricevera, pagina`;

/** The platform is where someone stays, not how the room is paid. */
export const ownStay = `
  staying, stayed, to stay, night*, hostel, hotel, expensive
  my|an|un|mio <bookingPlatform> !agent*|link|invoice, my|our parents, b b, i booked, i am in
  ends, until i find, saw|found it|this, same price|room|photos, also on|listed, tourist*, weekend
  holiday*, trip

  notte, notti, ostello, dormo, i tuoi|miei, vist*|trovat* ... su, anche su
  stesso prezzo|annuncio, stesse foto, turist*, vacanz*, ho prenotato|preso, sto in`;

/** What an ordinary link leads to. */
export const sharedMaterial = `
  photos|video|plan|map|manual|menu|slides|timetable ... here|link|_url, study room, ticket*
  event, spot, seat, calendar, doodle, survey

  foto|video|piantina|planimetria|mappa|manuale|orari|guida ... qui|link|_url, aula, bigliett*
  evento, calendario, questionario`;
