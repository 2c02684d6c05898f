import { expect, test } from 'vitest';
import { buildCsv } from '@/domain/portfolio/csv';

test('the file starts with a byte-order mark and quotes Hebrew gershayim', () => {
  expect(buildCsv(['שם'], [['ת"א, 35']])).toBe('\ufeffשם\r\n"ת""א, 35"');
});

test.each(['=SUM(A1)', '+1', '-1+2', '@cmd', '\t=1', '=1\n2', '-5\n=1'])(
  'the text %j stays text',
  (text) => {
    expect(buildCsv(['name'], [[text]])).toBe(`\ufeffname\r\n"'${text}"`);
  },
);

test('a negative amount stays a number', () => {
  expect(buildCsv(['amount'], [['-230.5']])).toBe('\ufeffamount\r\n-230.5');
});
