import * as fc from 'fast-check';

import { matchesQuery } from '@core/records/evaluate-query';
import { buildEvent } from '@core/testing/builders';

import { findMatchingRecords } from './record-index';

const date = fc.integer({ min: 10, max: 15 }).map((day) => `2027-03-${day}`);
const dateFields = fc.record({ startDate: fc.option(date), endDate: fc.option(date) });
const filter = fc.record({
  field: fc.constantFrom('startDate', 'endDate'),
  operator: fc.constantFrom('==', '<', '<=', '>', '>='),
  value: date,
});

it('finds the same records as a full scan', () => {
  const property = fc.property(
    fc.array(dateFields),
    fc.array(filter, { maxLength: 3 }),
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
