import { expect, test } from 'vitest';
import { addressSchema } from '@/toolbox/web/address';

test.each([
  ['example.com', 'https://example.com'],
  ['  example.com/a b?q=1#top\n', 'https://example.com/a%20b?q=1#top'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
  ['example.com/wiki/Help:Contents', 'https://example.com/wiki/Help:Contents'],
  ['//example.com', 'https://example.com'],
  ['HTTP://example.com', 'http://example.com'],
  ['bücher.example/ü', 'https://bücher.example/ü'],
  ["example.com/');alert(1)//", "https://example.com/');alert(1)//"],
])('%j loads as %s', (typed, url) =>
  expect(addressSchema.parse(typed)).toBe(url),
);

test.each([
  ['', /Enter a web address/],
  ['javascript:alert(1)', /Only http and https/],
  ['file:///a.html', /Only http and https/],
  ['data:text/html,a', /Only http and https/],
  ['tel:5550100', /Only http and https/],
  ['two words', /isn't a web address/],
  ['example', /isn't a web address/],
  ['https://', /isn't a web address/],
])('%j is refused', (typed, message) =>
  expect(addressSchema.safeParse(typed).error.issues[0].message).toMatch(
    message,
  ),
);
