import { DAY_MS, HOUR_MS, toCalendarDate, type ListingType } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { buildListingDocument } from './builders/listing';
import { drawBedroom, drawKitchen, drawLivingRoom } from './illustrations/rooms';
import { uploadIllustration } from './illustrations/uploadIllustration';

type Row = [
  ownerId: string,
  type: ListingType,
  area: string,
  rent: number,
  title: string,
  description: string,
];

// prettier-ignore
const LISTINGS: Row[] = [
  ['giulia', 'room', 'rome-san-lorenzo', 480, 'Bright single room near Sapienza', 'Quiet room with a desk and a balcony, eight minutes on foot from the main campus.'],
  ['sofia', 'takeover', 'rome-garbatella', 520, 'Spring semester in a shared flat', 'I leave for Erasmus in Lisbon. Two kind flatmates, a cat, and metro B around the corner.'],
  ['luca', 'flat', 'rome-piazza-bologna', 980, 'Bilocale a due passi dalla metro', 'Terzo piano con ascensore, cucina nuova e fibra. Contratto per studenti registrato.'],
  ['niccolo', 'room', 'rome-tor-vergata', 410, 'Singola davanti a Ingegneria', 'Appartamento di quattro studenti, due bagni, posto bici in cortile.'],
  ['yasmin', 'room', 'rome-pigneto', 330, 'Bed in a big double room', 'You would share with a second-year medical student. Tram 5 and metro C are close by.'],
  ['ines', 'room', 'rome-trieste', 720, 'Room with its own bathroom near Luiss', 'Renovated last summer, with air conditioning and a large wardrobe.'],
  ['marco', 'room', 'rome-tiburtina', 540, 'Singola luminosa a Casal Bertone', 'Si libera la stanza del mio coinquilino. Casa tranquilla, lavatrice e lavastoviglie.'],
  ['sofia', 'flat', 'rome-ostiense', 1150, 'Two-room flat by Piramide', 'Good for a couple or two friends. Ten minutes on foot from Roma Tre.'],
  ['luca', 'takeover', 'rome-san-giovanni', 590, 'Subentro a Re di Roma', 'Mi laureo e lascio la stanza prima della scadenza. Il proprietario è d’accordo.'],
  ['yasmin', 'room', 'rome-policlinico', 650, 'Large room opposite the Policlinico', 'High ceilings and double glazing. We are two nursing students who keep early hours.'],
  ['niccolo', 'room', 'rome-tuscolano', 470, 'Stanza con balcone a Numidio Quadrato', 'Metro A sotto casa, mercato rionale a cento metri.'],
  ['ines', 'flat', 'rome-trastevere', 1350, 'Attic studio in Trastevere', 'Small but full of light, with a view over the roofs. No lift.'],
  ['giulia', 'room', 'rome-monte-sacro', 500, 'Singola nel verde a Monte Sacro', 'Palazzina con giardino, quindici minuti di metro B1 dalla città universitaria.'],
  ['luca', 'room', 'rome-centocelle', 430, 'Single room near metro Mirti', 'Three flatmates who cook together on Sundays.'],
  ['sofia', 'room', 'rome-marconi', 560, 'Singola su viale Marconi', 'Affaccio interno, silenziosa. Scienze e Ingegneria si raggiungono a piedi.'],
  ['arjun', 'room', 'cassino-folcara', 230, 'Single room by the Folcara campus', 'Five minutes on foot from lectures. International flat, English spoken.'],
  ['chiara', 'flat', 'cassino-centro', 480, 'Bilocale sul Corso', 'Arredato, con riscaldamento autonomo. La navetta per il campus ferma sotto casa.'],
  ['davide', 'room', 'cassino-stazione', 170, 'Posto letto vicino alla stazione', 'Camera doppia ampia, comoda per chi torna a casa nel fine settimana.'],
  ['chiara', 'takeover', 'cassino-via-di-biasio', 250, 'Second semester next to Engineering', 'My room is free while I do an internship in Turin. The desk and monitor stay.'],
  ['arjun', 'room', 'cassino-colosseo', 210, 'Quiet room with a view of the abbey', 'Sunny in the morning. The supermarket and the bus stop are across the road.'],
];

function getFutureDate(dayCount: number): string {
  return toCalendarDate(new Date(Date.now() + dayCount * DAY_MS));
}

export async function seedHousing(db: Firestore): Promise<void> {
  await Promise.all(
    LISTINGS.map(async ([ownerId, type, area, priceMonthly, title, description], index) => {
      const id = `listing-${index}`;
      const scenes =
        type === 'flat'
          ? [drawLivingRoom, drawBedroom, drawKitchen]
          : [drawBedroom, drawKitchen, drawLivingRoom].slice(0, 3 - (index % 2));
      const photos = await Promise.all(
        scenes.map((drawScene, photoIndex) =>
          uploadIllustration(`public/${ownerId}/${id}-${photoIndex}.jpg`, drawScene(index)),
        ),
      );
      await db.doc(`housingListings/${id}`).set(
        buildListingDocument(ownerId, {
          type,
          title,
          description,
          priceMonthly,
          deposit: index % 4 === 3 ? null : priceMonthly * 2,
          billsIncluded: index % 3 !== 2,
          furnished: index % 5 !== 4,
          city: area.startsWith('rome') ? 'rome' : 'cassino',
          area,
          availableFrom: getFutureDate(7 + ((index * 11) % 50)),
          availableTo: type === 'takeover' ? getFutureDate(200) : null,
          photos,
          createdAt: Date.now() - (1 + index * 7) * HOUR_MS,
        }),
      );
    }),
  );
}
