import {
  MAX_FAVORITE_COUNT,
  MAX_SAVED_SEARCH_COUNT,
  MAX_SAVED_SEARCH_TEXT_LENGTH,
} from '@cortile/domain';
import type { saved as english } from '../en/saved';

export const saved: typeof english = {
  title: 'Salvati',
  sections: { listings: 'Alloggi', items: 'Oggetti', searches: 'Ricerche' },
  addFavorite: 'Aggiungi ai preferiti',
  removeFavorite: 'Rimuovi dai preferiti',
  noListings: 'Nessun alloggio salvato',
  noListingsMessage: 'Tocca il cuore su un alloggio per ritrovarlo qui e confrontarlo con altri.',
  noItems: 'Nessun oggetto salvato',
  noItemsMessage: 'Tocca il cuore su un oggetto per ritrovarlo qui.',
  noSearches: 'Nessuna ricerca salvata',
  noSearchesMessage:
    'Filtra gli alloggi o gli oggetti e tocca “Salva ricerca”. Ti avviseremo a ogni nuovo annuncio.',
  browseHousing: 'Sfoglia gli alloggi',
  savePrompt: 'Ricevi i nuovi annunci',
  offlinePrompt: 'Serve una connessione',
  saveSearch: 'Salva ricerca',
  searchSaved: 'Ricerca salvata. Ti avviseremo.',
  manageSearches: 'Gestisci',
  searchUsage: 'Ricerche: {{searchCount}} su {{max}}. I nuovi annunci arrivano in Notifiche.',
  searchTitle: '{{subject}} a {{city}}',
  listingTypes: { any: 'Alloggi', room: 'Stanze', flat: 'Case', takeover: 'Subentri' },
  minPrice: 'Da {{price}}',
  moveIn: 'Ingresso: {{date}}',
  deleteSearch: 'Elimina la ricerca: {{title}}',
  deleteSearchTitle: 'Eliminare questa ricerca?',
  deleteSearchMessage: '{{title}}: non ti avviseremo più dei nuovi annunci.',
  searchDeleted: 'Ricerca eliminata',
  errors: {
    favoriteLimit: `Puoi tenere fino a ${MAX_FAVORITE_COUNT} preferiti. Rimuovine qualcuno da Salvati.`,
    searchLimit: `Puoi salvare fino a ${MAX_SAVED_SEARCH_COUNT} ricerche. Eliminane una da Profilo › Salvati.`,
    textTooLong: `Accorcia la ricerca a ${MAX_SAVED_SEARCH_TEXT_LENGTH} caratteri per salvarla.`,
  },
};
