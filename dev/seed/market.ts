import { HOUR_MS, type ItemCategory, type ItemCondition } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createConversation } from './builders/conversation';
import { buildItemDocument, buildOfferDocument } from './builders/item';
import type { ItemOverrides, OfferFields } from './builders/item';
import {
  drawChair,
  drawDeskLamp,
  drawGuitar,
  drawJacket,
  drawMokaPot,
} from './illustrations/householdItems';
import {
  drawBike,
  drawBookStack,
  drawHeadphones,
  drawItemPhoto,
  drawLaptop,
  drawMonitor,
  drawTextbook,
  type ItemDrawing,
} from './illustrations/items';
import { uploadIllustration } from './illustrations/uploadIllustration';

type Row = [
  ownerId: string,
  category: ItemCategory,
  condition: ItemCondition,
  price: number,
  drawItem: ItemDrawing,
  title: string,
  description: string,
  overrides?: ItemOverrides,
];

// prettier-ignore
const ITEMS: Row[] = [
  ['luca', 'textbooks', 'good', 18_00, drawTextbook, 'Analisi Matematica 1', 'Qualche sottolineatura a matita nei primi capitoli. Consegno in città universitaria.', { swapAccepted: true, course: 'Analisi 1', isbn: '9788800000017' }],
  ['giulia', 'bikes', 'worn', 65_00, drawBike, 'City bike with lock', 'Six gears, new brake pads and a basket. A few scratches, which keeps thieves away.', { status: 'reserved', reservedForId: 'marco' }],
  ['sofia', 'furniture', 'good', 0, drawDeskLamp, 'Desk lamp', 'It won’t fit in my suitcase. Collect it in Garbatella, bulb included.'],
  ['giulia', 'tech', 'likeNew', 42_50, drawMonitor, '24-inch monitor', 'Full HD, with HDMI and power cables. You can try it before you take it.', { swapAccepted: true }],
  ['ines', 'clothing', 'likeNew', 25_00, drawJacket, 'Denim jacket, size M', 'Lined collar. Worn for one autumn.'],
  ['niccolo', 'tech', 'good', 280_00, drawLaptop, 'Portatile 14", 16 GB di RAM', 'SSD da 512 GB, la batteria dura cinque ore. Con alimentatore e custodia.'],
  ['yasmin', 'textbooks', 'good', 70_00, drawBookStack, 'Anatomy atlas, four volumes', 'No missing plates and no highlighting.', { course: 'Anatomia umana' }],
  ['marco', 'other', 'good', 8_00, drawMokaPot, 'Moka da tre tazze', 'Guarnizione nuova. Mai lavata col sapone.'],
  ['luca', 'tech', 'new', 40_00, drawHeadphones, 'Wireless headphones', 'A duplicate present, still sealed.', { swapAccepted: true }],
  ['sofia', 'furniture', 'good', 30_00, drawChair, 'Sedia da scrivania', 'Altezza regolabile, con braccioli. Ritiro al secondo piano, c’è l’ascensore.'],
  ['niccolo', 'textbooks', 'likeNew', 22_00, drawTextbook, 'Probabilità e statistica per l’ingegneria', 'Aggiungo i miei esercizi svolti.', { course: 'Calcolo delle probabilità' }],
  ['elena', 'other', 'worn', 45_00, drawGuitar, 'Classical guitar', 'New strings and a soft case. Good for a beginner.', { swapAccepted: true }],
  ['yasmin', 'clothing', 'good', 15_00, drawJacket, 'Giacca di velluto, taglia S', 'Calda e senza difetti, non la metto più.'],
  ['ines', 'bikes', 'good', 110_00, drawBike, 'Bicicletta da passeggio', 'Ruote da 28, luci e cestino. Revisionata a settembre.'],
  ['giulia', 'textbooks', 'worn', 12_00, drawBookStack, 'Manuali di diritto privato', 'Con schemi e riassunti.', { status: 'sold' }],
  ['arjun', 'textbooks', 'good', 20_00, drawTextbook, 'Principles of Microeconomics', 'I can bring it to the Folcara campus any morning.', { city: 'cassino', course: 'Microeconomics' }],
  ['davide', 'bikes', 'good', 55_00, drawBike, 'Bici per andare in facoltà', 'Dalla stazione al campus in dieci minuti.', { city: 'cassino', swapAccepted: true }],
  ['chiara', 'furniture', 'likeNew', 10_00, drawDeskLamp, 'Lampada da tavolo', 'Braccio snodato, luce calda.', { city: 'cassino' }],
  ['chiara', 'other', 'worn', 0, drawMokaPot, 'Moka grande', 'La regalo a chi passa a prenderla in centro.', { city: 'cassino' }],
];

// prettier-ignore
const OFFERS: OfferFields[] = [
  { itemId: 'item-0', sellerId: 'luca', buyerId: 'marco', amount: 15_00, note: 'I am on campus every morning.' },
  { itemId: 'item-1', sellerId: 'giulia', buyerId: 'marco', amount: 55_00, status: 'accepted' },
  { itemId: 'item-1', sellerId: 'giulia', buyerId: 'elena', amount: 45_00, status: 'declined' },
  { itemId: 'item-2', sellerId: 'sofia', buyerId: 'giulia', amount: null, note: 'I can come tonight.' },
  { itemId: 'item-3', sellerId: 'giulia', buyerId: 'niccolo', amount: 35_00, note: 'Posso passare domani dopo le 17.' },
  { itemId: 'item-3', sellerId: 'giulia', buyerId: 'luca', amount: null, isSwap: true, note: 'My wireless headphones, still sealed.' },
  { itemId: 'item-5', sellerId: 'niccolo', buyerId: 'marco', amount: 200_00, status: 'declined' },
  { itemId: 'item-7', sellerId: 'marco', buyerId: 'yasmin', amount: 6_00 },
];

async function seedItem(db: Firestore, row: Row, index: number): Promise<void> {
  const [ownerId, category, condition, price, drawItem, title, description, overrides] = row;
  const id = `item-${index}`;
  const photos = await Promise.all(
    Array.from({ length: 1 + (index % 2) }, (_, photoIndex) =>
      uploadIllustration(
        `public/${ownerId}/${id}-${photoIndex}.jpg`,
        drawItemPhoto(drawItem, index, photoIndex > 0),
      ),
    ),
  );
  const createdAt = Date.now() - (9 + index * 5) * HOUR_MS;
  const fields = { category, condition, price, title, description, photos, createdAt };
  await db.doc(`marketItems/${id}`).set(buildItemDocument(ownerId, { ...fields, ...overrides }));
}

export async function seedMarket(db: Firestore): Promise<void> {
  await Promise.all(ITEMS.map((row, index) => seedItem(db, row, index)));
  await Promise.all(
    OFFERS.map((offer, index) =>
      db
        .doc(`marketItems/${offer.itemId}/offers/${offer.buyerId}`)
        .set(buildOfferDocument({ ...offer, createdAt: Date.now() - (1 + index) * HOUR_MS })),
    ),
  );
  await createConversation(db, 'marco', { contextType: 'item', contextId: 'item-1' }, [
    ['giulia', 'The bike is yours! Can you come to Piazzale Aldo Moro tomorrow at 1?'],
    ['marco', 'Great, see you at the main gate.'],
  ]);
}
