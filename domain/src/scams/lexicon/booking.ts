export const bookingPlatform = `
  airbnb, air bnb, air b b, airb b, arbnb, tripadvisor, trip advisor, vrbo, homeaway, expedia
  spotahome, uniplaces, booking will|com, housinganywhere, housing anywhere
  through|via|tramite idealista, _url_booking, _booking_site, _url_fake_booking, escrow

  on|through|via|from|tramite|su|da|con|di|tutto booking, deposito fiduciario
  booking ti|le|gestisce`;

/** Claims that a third party bills the reader, holds the money or opens the door. */
export const intermediaryClaim = `
  hold*|keep*|protect*|releas* ... <money>, <money> ... held|protected|safe|released|stays
  their agent*|representative|staff|inspector, <sendRequest> ... your ... email
  send you the|an|a invit*|request|confirmation, guarantor|middleman|intermediary
  <bookingPlatform> agent*|representative|invoice, send|get|receive|pay you? the|an|their? invoice
  bank details, get|receive ... email|mail|link, will email|contact|send you
  handl*|manag* ... everything|payment*|rental|transaction|booking
  handled|managed by|through|via <bookingPlatform>|booking|them, send|email ... link

  tratt*|tengono|tiene|custod*|protegg* ... <money>
  <money> ... protett*|sicuro|trattenut*|custodit*|resta*|bloccat*
  loro agente|incaricat*|operatore|addetto|referente, agente|incaricato di? <bookingPlatform>
  fattura, coordinate, estremi, arriv*|ricev* ... mail|email|link, gesti*|occupa* di? tutto|loro
  gestit* da|tramite <bookingPlatform>|booking|loro, affidat* a|ad <bookingPlatform>|booking
  mando|invio|giro|mandero|inviero ... link, tua|sua mail|email, garante, intermediario`;

export const bookingRequest = `
  reserve, book here|it|now|through|via|on|at|from|using|with
  book the|my|your room|flat|apartment|studio, secure|hold the|your <rental>
  reservation|booking ... link|page|here, complete|confirm|finali*|make ... booking|reservation

  prenota, prenoti, prenotal*, prenotare, complet*|conferm*|effettu* ... prenotazione
  prenotazione ... link|qui|pagina`;

export const cancellationThreat = `
  be cancel*, expire*, private|special offer

  verra|sara|viene annullat*|cancellat*, scade tra|fra|entro`;

/** The platform is where someone stays, not how the room is paid. */
export const ownStay = `
  stay*, night*, hostel, hotel, cheap*, expensive
  ex|former|an <bookingPlatform> !agent*|link|invoice|email|host|listing|representative

  notte, notti, ostello, dormo, alloggio in, poco, ex|un <bookingPlatform>`;

export const rental = `
  room, flat, apartment, studio, house, property, accommodation

  stanza, camera, casa, appartamento, alloggio, monolocale, immobile`;
