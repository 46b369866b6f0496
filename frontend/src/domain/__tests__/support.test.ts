import { getSupportCountry, listSupportContacts } from '../support';

test.each([
  ['US', ['tel:988', 'sms:988', 'tel:911']],
  ['CA', ['tel:988', 'sms:988', 'tel:911']],
  ['GB', ['tel:116123', 'tel:999']],
  ['IE', ['tel:116123', 'tel:112']],
  ['AU', ['tel:131114', 'tel:000']],
  ['NZ', ['tel:1737', 'sms:1737', 'tel:111']],
  ['DE', ['tel:08001110111', 'tel:112']],
  ['FR', ['tel:3114', 'tel:112']],
  ['ES', ['tel:024', 'tel:112']],
  ['NL', ['tel:08000113', 'tel:112']],
  ['IN', ['tel:14416', 'tel:112']],
  ['BR', []],
  [null, []],
])('region %s lists %j and the helpline directory', (regionCode, expectedUrls) => {
  const contacts = listSupportContacts(getSupportCountry(regionCode));

  expect(contacts.map(({ url }) => url)).toEqual([...expectedUrls, 'https://findahelpline.com']);
});
