import * as v from 'valibot';
import { localDateTimeSchema, periodSchema } from './fieldSchemas';

test.each([
  ['2028-02-29T23:59:59', true],
  ['2027-02-29T10:00:00', false],
  ['2027-13-01T10:00:00', false],
  ['2027-03-01T10:60:00', false],
])('the validity of the local time %s is %s', (text, expected) => {
  expect(v.is(localDateTimeSchema, text)).toBe(expected);
});

test.each([0, 13, 1.5, '1', null])('%p is not a period number', (value) => {
  expect(v.is(periodSchema, value)).toBe(false);
});
