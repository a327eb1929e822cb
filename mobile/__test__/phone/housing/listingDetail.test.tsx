import { computeRentDistribution } from '@cortile/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';
import { buildListingContent } from '../../../../dev/seed/builders/listing';
import { CostBreakdown } from '../../../src/components/housing/CostBreakdown';
import { ListingFacts } from '../../../src/components/housing/ListingFacts';
import { RentHistogram } from '../../../src/components/housing/RentHistogram';
import { renderWithTheme } from '../support/renderWithTheme';

// Otherwise the first icon loads its font, and sets state, after its test has ended.
beforeAll(() => Ionicons.loadFont());

test('an unknown deposit makes only the cost to move in a lower bound', () => {
  const listing = buildListingContent('owner', { billsIncluded: true, buildingFeesMonthly: 20 });
  renderWithTheme(<CostBreakdown listing={listing} />);
  expect(screen.getByRole('listitem', { name: /^Total per month/ })).toHaveTextContent(
    'Total per month€500',
  );
  expect(screen.getByRole('listitem', { name: /^To move in/ })).toHaveTextContent(/at least €500$/);
});

test('facts that are 0 or false are shown, and absent ones are left out', () => {
  const listing = buildListingContent('owner', {
    type: 'takeover',
    flatmateCount: 0,
    hasLandlordConsent: false,
  });
  renderWithTheme(<ListingFacts listing={listing} />);
  expect(screen.getByText('0')).toBeOnTheScreen();
  expect(screen.getByText('Not yet')).toBeOnTheScreen();
  expect(screen.queryByText('Contract')).toBeNull();
});

test('a screen reader gets the chart as one labelled image', () => {
  const distribution = computeRentDistribution(Array(8).fill(500));
  renderWithTheme(<RentHistogram distribution={distribution} rent={3000} />);
  expect(screen.getByRole('img', { name: /costs €3,000; the median is €500/ })).toBeOnTheScreen();
});
