export const rental = `
  room, flat, apartment, studio, house, property, place, bed, tenant*, owner

  stanza, camera, casa, appartamento, alloggio, monolocale, immobile, posto letto, inquilin*`;

export const viewing = `
  view*, visit*, see !you, seeing, show, shows, showing*, shown, tour, tours, inspect*, meet
  meetup*, appointment*, a|come|and look, address

  veder*, vedi, vede, vedra*, mostr*, vision*, appuntament*, sopralluog*, incontr*, indirizzo
  civico`;

/** The writer will not show the room or the item. */
export const noViewing = `
  not|unable|impossible|nobody ... show|meet*|viewings|visits|viewed|visited|present !<day>|up
  no one|need|way|time ... <viewing>|open, nobody ... open|let, can not leave|travel|fly|return
  you can|do|will not ... <viewing>|in|inside, can|will not come|be back|there|over|to
  <viewing> ... impossible, no in? person|physical? viewing*|visit*|meet*|tours|looking|pickup
  sight unseen, from the photos|outside
  <viewing>|pickup ... not possible|available|allowed|necessary|needed, shipping only, only ship
  without a|any? viewing|seeing|visit*, photos ... enough|speak|do, not ... in person

  non la|lo|te|gliela? la? posso|potro|riesco|possiamo|potendo|faccio ... <viewing>|tornare|rientrare|aprir*|muover*|persona
  non si|e|sara|la? puo|puoi|possibile|serve|occorre ... <viewing>|entrare, non e|si? visita*
  impossibil*|nessuno ... <viewing>|aprir*, niente|nessuna|no|senza visit*|incontr*|vederl*|ritiro
  non ho modo|tempo ... <viewing>, no|niente ... a mano, a mano non, a scatola chiusa
  solo spedizione, foto parlano, bastano|dalle le? foto, da fuori, non torno|scendo|vengo|rientro
  non si entra`;

/** Something is a condition of the viewing, or the viewing is put off. */
export const beforeViewing = `
  before|prior|then|afterwards ... <viewing>, to view|visit|see, before ... open
  <viewing> ... later|afterwards
  to book|schedule|arrange|confirm|secure|reserve|fix|get ... <viewing>|slot, <viewing> list|slot*
  <viewing> ... when you arrive|land, <funds>|<paying> ... and ... <viewing>

  prima di|della|del|dell|ancora|che ... <viewing>|entrare|venire, poi|dopo ... <viewing>
  per !la ... <viewing>, <money> per la <viewing>, <viewing> ... quando arriv*, <viewing> dopo|poi
  <money>|<paying> ... e ... <viewing>`;

/** The viewing or the address has a price. */
export const viewingFee = `
  <viewing>|application|priority|slot fee*|deposit|charge, <viewing> slot*? is|are|cost* <amount>
  <amount>|fee|charge per|for a|the|each? viewing|visit|tour|appointment
  no <money>|pay no <viewing>, <viewing> ... only|after|once|requires ... <paying>|<money>
  who have|has? already? paid|put|sent
  not ... <viewing> ... without|until|unless ... <money>|<paying>

  <viewing> ha|e? un? costa*|costo, <viewing> ... a pagamento, costo|quota|tassa ... visita
  <viewing> ... solo|dopo|previ*|dietro ... <paying>|<money>, a chi ... ... <paying>|<advance>
  senza|niente <money> non|niente ... <viewing>, non ... <viewing> ... senza <money>`;

export const day = `
  today, tonight, tomorrow, weekend*, monday, tuesday, wednesday, thursday, friday, saturday
  sunday

  oggi, stasera, domani, pomeriggio, lunedi, martedi, mercoledi, giovedi, venerdi, sabato
  domenica`;

export const absence = `
  abroad, overseas, offshore, out|outside of? the? country|italy|town
  not|never in italy|rome|cassino, am|are currently|far? away, km|miles away, another country|city
  relocated, moved to|away|back, emigrat*, deployed, stationed, mission*, military, army
  diplomat*, oil rig|platform, at sea, vessel, transferred|posted to, in hospital, business trip
  for work, left italy|rome, in|to|off the? <distantLocation>, can not leave <distantLocation>
  foreign account|bank|iban
  working|based|stuck|serving|teaching|volunteering|job in !rome|cassino|traffic|the|a
  live|living|work in ... now|permanently

  all estero, fuori dall|dal? italia|paese|citta|regione, per lavoro|motivi, trasferit*, trasferta
  non sono|vivo|abito|sto piu? in|a italia|roma|cassino, in ospedale, ricoverat*, imbarcat*, nave
  petrolifer*, bloccat* in|a, lontan*, altra citta, militare, mi trovo, risiedo
  in|a|ad|negli|nel <distantLocation>, ormai|ora|attualmente vivo|viviamo|abito|lavoro|sto`;

export const distantLocation = `
  uk, england, scotland, ireland, usa, states, canada, australia, german*, france, spain, portugal
  switzerland, norway, sweden, africa, nigeria, ghana, dubai, london, manchester, paris, berlin*
  madrid, milan*

  inghilterra, scozia, irlanda, regno, stati, francia, spagna, portogallo, olanda, belgio
  svizzera, londra, parigi`;

export const keys = `key, keys, chiave, chiavi, mazzo`;

export const courier = `
  courier*, dhl, fedex, ups, tnt, gls, brt, bartolini, sda, dpd, inpost, by|via post|mail
  registered|express post|mail|letter, shipping|delivery company|agent|service, mover*

  corrier*, spedizionier*, raccomandata, per|via|con posta|poste, fattorino, trasportatore`;

export const shipment = `
  ship*, mail, mailed, mailbox, post, posted, dispatch*, deliver*, parcel, package
  send|sent ... <keys>, <keys> ... sent|send|arriv*|go

  spedi*, recapit*, pacco, plico, a domicilio, invi*|mand*|ricev* ... <keys>
  <keys> ... invi*|mand*, <keys> ... ricev*|arriv*|part*|viaggi*
  parte|partire|arrivano|arrivare ... <keys>`;

export const keySafe = `
  lockbox, keybox, lock|key box|safe, smart lock, door|access|entry code|pin, self check in
  let yourself in, <keys> ... ... box|locker|safe

  cassett* ... chiavi|sicurezza, <keys> ... cassett*|cassaforte
  codice|combinazione ... cassett*|porta|ingresso|serratura|entrare`;

/** Keys that belong to a tenant or come with an item. */
export const ownKeys = `
  forgot*, spare, <keys> back, by mistake|accident, left, padlock, bike, scooter, porter, neighbo*

  dimenticat*, di scorta, per sbaglio, lasciat*, lucchetto, bici*, motorino, portier*, duplicat*`;

export const bookingPlatform = `
  airbnb, air bnb|b, airb, arbnb, tripadvisor, trip advisor, vrbo, homeaway, expedia, spotahome
  uniplaces, housinganywhere, housing anywhere, idealista, escrow, _url_booking, _booking_site
  on|through|via|from|by|to|tramite|su|da|con|di|tutto booking, booking will|com|ti|le|gestisce`;

export const fakeBookingUrl = `_url_fake_booking`;

export const bookingRequest = `
  reserve, reservation, book, booking, secure the|your, prenot*, blocca la|il`;

/** A third party is said to bill the reader, hold the money or open the door. */
export const intermediary = `
  they hold|keep|will, will contact|email, held, agent*, representative, invoice*, handle*
  manage*, bank details, an|your email, official, private link|listing|offer

  tratten*, trattien*, custod*, tengono, incaricat*, operatore, fattura, coordinate, gesti*
  una|tua|sua mail|email, ufficiale, loro, link|annuncio privato`;

/** The platform is where someone stays, not how the room is paid. */
export const ownStay = `
  staying, stayed, to stay, night*, hostel, hotel, expensive
  my|an|un|mio <bookingPlatform> !agent*|link|invoice

  notte, notti, ostello, dormo`;
