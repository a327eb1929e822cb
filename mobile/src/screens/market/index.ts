export { EditItemScreen } from './EditItemScreen';
export { ItemDetailScreen } from './ItemDetailScreen';
export { MarketScreen } from './MarketScreen';
export { NewItemScreen } from './NewItemScreen';
export { OwnOffersScreen } from './OwnOffersScreen';
