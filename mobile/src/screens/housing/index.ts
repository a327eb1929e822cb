export { EditListingScreen } from './EditListingScreen';
export { HousingScreen } from './HousingScreen';
export { ListingDetailScreen } from './ListingDetailScreen';
export { NewListingScreen } from './NewListingScreen';
export { RentingGuideScreen } from './RentingGuideScreen';
