import { computeListingCosts, exceedsDepositCap } from '../../src';

const listing = {
  priceMonthly: 400,
  deposit: 800,
  billsIncluded: false,
  billsMonthly: 60,
  buildingFeesMonthly: 25,
};

test.each([
  [{}, [485, true], [1285, true]],
  [{ billsIncluded: true, billsMonthly: null }, [425, true], [1225, true]],
  [{ billsMonthly: 0, buildingFeesMonthly: 0, deposit: 0 }, [400, true], [400, true]],
  [{ billsMonthly: null }, [425, false], [1225, false]],
  [{ buildingFeesMonthly: undefined }, [460, false], [1260, false]],
  [{ deposit: null }, [485, true], [485, false]],
])(
  'a total is complete only when every part is known: %j',
  (overrides, expectedMonthly, expectedMoveIn) => {
    const { monthly, moveIn } = computeListingCosts({ ...listing, ...overrides });
    expect([monthly.amount, monthly.isComplete]).toEqual(expectedMonthly);
    expect([moveIn.amount, moveIn.isComplete]).toEqual(expectedMoveIn);
  },
);

test.each([
  [null, false],
  [1200, false],
  [1201, true],
])('the cap on deposit %j counts three rents, without bills or fees', (deposit, expected) => {
  expect(exceedsDepositCap({ ...listing, deposit })).toBe(expected);
});
