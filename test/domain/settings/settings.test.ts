import { DEFAULT_SETTINGS, deserializeSettings } from '@/domain/settings/settings';

test.each([
  ['theme', '"sepia"'],
  ['currencySymbol', '""'],
  ['decimals', '7'],
  ['decimals', '1.5'],
  ['defaultGstPct', '-1'],
  ['defaultGstPct', '"18"'],
  ['angleMode', '{broken'],
  ['isKeyVibrationEnabled', null],
])('falls back to the default when %s is stored as %p', (key, jsonValue) => {
  expect(deserializeSettings([[key, jsonValue]])).toEqual(DEFAULT_SETTINGS);
});

test('keeps the valid settings beside an invalid one', () => {
  const settings = deserializeSettings([
    ['theme', '42'],
    ['decimals', '0'],
  ]);

  expect(settings).toMatchObject({ theme: 'system', decimals: 0 });
});
