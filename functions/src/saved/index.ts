export { notifyItemMatches, notifyListingMatches } from './matchTriggers';
