import { CSV_HEADER, formatCsvRows } from '@/domain/business/csv/csv-format';
import { parseTransactionsCsv } from '@/domain/business/csv/parse-transactions-csv';

const HEADER = 'date,type,category,amount,note';
const ROW = {
  date: '2026-03-31',
  type: 'sale',
  categoryName: 'Dairy',
  amount: 1250_50,
  note: 'Milk, curd',
};
const ROW_TEXT = '2026-03-31,sale,Dairy,1250.50,"Milk, curd"';

function parseText(csvText, options = {}) {
  return parseTransactionsCsv(csvText, { currentDate: '2027-01-08', ...options });
}

function parseDates(dateCells, options) {
  return parseText(
    ['date;type;amount', ...dateCells.map((cell) => `${cell};sale;1`)].join('\n'),
    options,
  );
}

test.each([
  ['LF line endings', `${HEADER}\n${ROW_TEXT}\n`],
  ['CRLF and a byte order mark', `\uFEFF${HEADER}\r\n${ROW_TEXT}\r\n`],
  ['CR line endings', `${HEADER}\r${ROW_TEXT}\r`],
  [
    'semicolons and a decimal comma',
    'date;type;category;amount;note\n2026-03-31;sale;Dairy;1250,50;Milk, curd',
  ],
  ['tabs', 'date\ttype\tcategory\tamount\tnote\n2026-03-31\tsale\tDairy\t1,250.50\tMilk, curd'],
  [
    'any letter case',
    'Date,TYPE,Category,Amount (₹),Notes\n2026-03-31,SALES,Dairy,1250.50,"Milk, curd"',
  ],
  [
    'reordered and extra columns',
    'note,bill,amount,category,type,date\n"Milk, curd",7,1250.5,Dairy,sale,2026-03-31',
  ],
  ['a title above the header', `Shop ledger; March, 2026\n\n${HEADER}\n${ROW_TEXT}`],
  ['empty rows', `${HEADER}\n\n,,,,\n${ROW_TEXT}\n , ,,,\n`],
  [
    'padded cells',
    ' date , type , category , amount , note \n 2026-03-31 , sale , Dairy , 1250.50 , "Milk, curd" ',
  ],
  ['a total row', `${HEADER}\n${ROW_TEXT}\nTotal,,,1250.50,`],
  ['a trailing delimiter', `${HEADER}\n${ROW_TEXT},`],
])('reads a file with %s', async (_description, csvText) => {
  expect(await parseText(csvText)).toEqual({ ok: true, rows: [ROW] });
});

test('reads a file without category and note columns', async () => {
  expect((await parseText('date,type,amount\n2026-03-31,sale,1250.50')).rows).toEqual([
    { ...ROW, categoryName: null, note: null },
  ]);
});

test('reads a small amount before a numeric extra column', async () => {
  expect(
    (await parseText('date,type,amount,balance\n2026-03-31,sale,5,250.50')).rows,
  ).toMatchObject([{ amount: 5_00 }]);
});

test('reads the category Uncategorised as none', async () => {
  expect((await parseText(`${HEADER}\n2026-03-31,sale,uncategorised,1,`)).rows).toMatchObject([
    { categoryName: null },
  ]);
});

test.each([
  ["'=2+2", '=2+2'],
  ["''quoted'", "'quoted'"],
  ["'Tis the season", "'Tis the season"],
])('reads the note %s as %s', async (cell, note) => {
  expect((await parseText(`${HEADER}\n2026-03-31,sale,,1,${cell}`)).rows).toMatchObject([{ note }]);
});

test.each([
  ['"₹1,25,000.50"', 1_25_000_50],
  ['Rs. 500', 500_00],
])('reads the amount %s', async (cell, amount) => {
  expect((await parseText(`date,type,amount\n2026-03-31,sale,${cell}`)).rows).toMatchObject([
    { amount },
  ]);
});

test.each([
  '2026-03-31',
  '2026/3/31',
  '31/03/2026',
  '31-3-26',
  '31.03.2026',
  '03/31/2026',
  '31 Mar 2026',
  '31-Mar-26',
  '31st March 2026',
  'Tuesday, March 31, 2026',
  '2026-03-31 18:42:00',
])('reads the date %s', async (cell) => {
  expect((await parseDates([cell])).rows).toMatchObject([{ date: '2026-03-31' }]);
});

test('settles the date order for the whole file from a later date', async () => {
  expect((await parseDates(['03/04/2026', '04/13/2026'])).rows).toMatchObject([
    { date: '2026-03-04' },
    { date: '2026-04-13' },
  ]);
});

test('asks for the date order when no date proves it', async () => {
  expect((await parseDates(['05/05/2026', '03/04/2026'])).errors).toMatchObject([
    { code: 'ambiguousDateOrder', line: 3, value: '03/04/2026' },
  ]);
});

test.each([
  ['dayFirst', '2026-04-03'],
  ['monthFirst', '2026-03-04'],
])('applies the answer %s', async (dateOrder, date) => {
  expect((await parseDates(['03/04/2026'], { dateOrder })).rows).toMatchObject([{ date }]);
});

test('rejects a file that uses both date orders', async () => {
  expect((await parseDates(['31/03/2026', '03/31/2026'])).errors).toMatchObject([
    { line: 3, message: 'Put the day before the month, as in the rest of the file' },
  ]);
});

test.each([
  ['date', '2026-02-30', '2026-02-30,sale,,1,'],
  ['date', '2027-01-09', '2027-01-09,sale,,1,'],
  ['type', 'loan', '2026-03-31,loan,,1,'],
  ['category', 'x'.repeat(31), `2026-03-31,sale,${'x'.repeat(31)},1,`],
  ['amount', '-5', '2026-03-31,sale,,-5,'],
  ['amount', '1.25E+05', '2026-03-31,sale,,1.25E+05,'],
  ['amount', '1.234', '2026-03-31,sale,,1.234,'],
  ['amount', '', '2026-03-31,sale'],
])('names the line, the column %s and the value %p', async (column, value, rowText) => {
  expect((await parseText(`${HEADER}\n${rowText}`)).errors).toMatchObject([
    { line: 2, column, value },
  ]);
});

test('counts titles, empty rows and line breaks inside cells in line numbers', async () => {
  const { errors } = await parseText(
    `Title\r\n${HEADER}\r\n\r\n2026-03-31,sale,,1,"two\nlines"\r\n2026-03-31,loan,,1,`,
  );

  expect(errors).toMatchObject([{ line: 6 }]);
});

test('keeps line numbers right far into a long file', async () => {
  const { errors } = await parseText(
    `${HEADER}\n${`${ROW_TEXT}\n`.repeat(5000)}2026-03-31,loan,,1,`,
  );

  expect(errors).toMatchObject([{ line: 5002 }]);
});

test.each([
  ['notUtf8', 'a replacement character', `${HEADER}\n2026-03-31,sale,Caf\uFFFD,1,`],
  ['notUtf8', 'a NUL', 'PK\u0003\u0004\0'],
  ['missingHeader', 'no type column', 'date,amount\n2026-03-31,1'],
  ['missingHeader', 'no content', ''],
  ['duplicateColumn', 'two amount columns', 'date,type,amount,amount\n2026-03-31,sale,1,2'],
  ['noRows', 'only a header', HEADER],
  ['malformedRow', 'an unquoted comma in an amount', `${HEADER}\n2026-03-31,sale,,1,250.50,`],
  ['malformedRow', 'an amount that runs into the note', `${HEADER}\n2026-03-31,sale,,₹1,250.50`],
  [
    'malformedRow',
    'an amount that runs under a padded header',
    `${HEADER},,\n2026-03-31,sale,,1,25,000`,
  ],
  ['malformedRow', 'an unquoted comma in a note', `${HEADER}\n2026-03-31,sale,,1,Milk, curd`],
  ['malformedRow', 'an unclosed quote', `${HEADER}\n2026-03-31,sale,,1,"Milk\n2026-03-31,sale,,2,`],
  [
    'malformedRow',
    'an unclosed quote before many rows',
    `${HEADER}\n2026-03-31,sale,,1,"${'2026-03-31,sale,,2,\n'.repeat(5000)}`,
  ],
])('reports %s for a file with %s', async (code, _description, csvText) => {
  expect((await parseText(csvText)).errors).toMatchObject([{ code }]);
});

test('reads a quoted cell wherever a chunk boundary falls in it', async () => {
  const rows = Array.from({ length: 400 }, () => ({ ...ROW, note: 'a, "b", \r\n "c" 🙏' }));

  for (let padding = 0; padding < 64; padding++) {
    const csvText = `${'x'.repeat(padding)}\r\n${CSV_HEADER.slice(1)}${formatCsvRows(rows)}`;
    expect(await parseText(csvText)).toEqual({ ok: true, rows });
  }
});
