import * as fc from 'fast-check';

import { matchesQuery } from '@core/records/evaluate-query';
import { buildEvent } from '@core/testing/builders';

import { findMatchingRecords } from './record-index';

const dateArbitrary = fc.integer({ min: 10, max: 15 }).map((day) => `2027-03-${day}`);
const dateFieldsArbitrary = fc.record({
  startDate: fc.option(dateArbitrary),
  endDate: fc.option(dateArbitrary),
});
const filterArbitrary = fc.record({
  field: fc.constantFrom('startDate', 'endDate'),
  operator: fc.constantFrom('==', '<', '<=', '>', '>='),
  value: dateArbitrary,
});

it('finds the same records as a full scan', () => {
  const property = fc.property(
    fc.array(dateFieldsArbitrary),
    fc.array(filterArbitrary, { maxLength: 3 }),
    (fieldSets, filters) => {
      const events = fieldSets.map((fields, index) =>
        buildEvent({ id: `event-${index}`, ...fields }),
      );
      const query = { collection: 'events' as const, filters, orderBy: [], limit: 100 };

      const matches = findMatchingRecords(
        Object.fromEntries(events.map((event) => [event.id, event])),
        query,
      );

      expect(new Set(matches)).toEqual(
        new Set(events.filter((event) => matchesQuery(event, query))),
      );
    },
  );

  fc.assert(property, { seed: 20270109, numRuns: 500 });
});
