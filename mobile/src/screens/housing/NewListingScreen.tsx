import { ListingEditor } from '../../components/housing/ListingEditor';

export function NewListingScreen() {
  return <ListingEditor listing={null} />;
}
