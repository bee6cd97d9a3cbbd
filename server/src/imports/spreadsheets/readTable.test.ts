import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createCellReader, readTable } from './readTable';
import { writeWorkbook } from './writeWorkbook';

const HEADER = ['College ID', 'Name', 'Role'];
const COLUMNS = HEADER.map(title => ({ title, required: true, description: title }));
const ROWS = [
  ['00123', 'सई जोशी', 'Student'],
  ['24E101', 'D\'Souza, "Ann"; Jr', 'Teacher'],
];
const MAX_ROW_COUNT = 5;
const BUILT_IN_TEXT_FORMAT_ID = 49;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readRows(content) {
  const { header, rows } = await readTable(Buffer.from(content), COLUMNS, MAX_ROW_COUNT);
  return rows.map(row => HEADER.map(createCellReader(header, row)));
}

const createWorkbook = () => writeWorkbook([{ name: 'People', header: HEADER, rows: ROWS }]);

async function createEditedWorkbook(editXml) {
  const parts = unzipSync(await createWorkbook());
  return zipSync(
    { ...parts, [SHEET_PATH]: strToU8(editXml(strFromU8(parts[SHEET_PATH]))) },
    { level: 1 },
  );
}

describe('CSV', () => {
  test('every way of saving a list gives the same rows', async () => {
    const styleArbitrary = fc.record({
      byteOrderMark: fc.constantFrom('', '\uFEFF'),
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      titleRows: fc.subarray([['Admissions, 2027; Pune'], [''], ['Name', 'Mrs Rao']]),
      emptyRows: fc.subarray([[''], ['', '', ''], [' ']]),
      columnOrder: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      header: fc.constantFrom(HEADER, ['COLLEGE_ID', ' name ', 'Role*']),
    });
    await fc.assert(
      fc.asyncProperty(
        styleArbitrary,
        async ({ byteOrderMark, titleRows, emptyRows, columnOrder, header, ...format }) => {
          const body = [header, ...ROWS].flatMap(row => [
            columnOrder.map(index => row[index]),
            ...emptyRows,
          ]);
          expect(
            await readRows(byteOrderMark + Papa.unparse([...titleRows, ...body], format)),
          ).toEqual(ROWS);
        },
      ),
    );
  });

  test.for([
    ['Windows-1252', Buffer.from('College ID,Name,Role\nPN01,Zoë,Student', 'latin1'), 'not UTF-8'],
    ['an empty file', '', 'no rows under a header'],
    ['a missing column', 'College ID,Name\nPN01,Zoya', 'no "Role" column'],
    ['a repeated column', 'College ID,Name,name,Role\nPN01,a,b,c', 'two columns for "Name"'],
    [
      'an unclosed quote',
      'College ID,Name,Role\nPN01,"Zoya,Student\nPN02,a,b',
      'Row 2 has a quotation mark',
    ],
    ['too many rows', `College ID,Name,Role${'\na,b,c'.repeat(100)}`, 'more than 5 rows'],
  ])('%s is refused with its cause', async ([, content, message]) => {
    await expect(readRows(content)).rejects.toThrow(message);
  });
});

describe('xlsx', () => {
  test('a written workbook reads back unchanged', async () => {
    expect(await readRows(await createWorkbook())).toEqual(ROWS);
  });

  test("a written workbook's columns have the Text format", async () => {
    const parts = unzipSync(await createWorkbook());
    const styleIndex = /<col [^>]*style="(\d+)"/.exec(strFromU8(parts[SHEET_PATH]))[1];
    const cellStyles = strFromU8(parts['xl/styles.xml']).match(/<xf\b[^>]*>/g);
    expect(cellStyles[styleIndex]).toContain(`numFmtId="${BUILT_IN_TEXT_FORMAT_ID}"`);
  });

  test.for([
    [{ value: 240012345678 }, '240012345678'],
    [{ value: 2400123456789012 }, '2.40012345678901e+15'],
    [{ value: 2.4e11, format: '0.00E+00' }, '2.4e+11'],
    [{ value: 'a\u00A0b' }, 'a b'],
    [{ value: 1.1 + 0.05 }, '1.15'],
    [{ value: 1234, format: '000000' }, '001234'],
    [{ value: 0.07, format: '0%' }, '7%'],
    [{ value: new Date('2027-02-01'), format: 'd-mmm' }, '2027-02-01'],
  ])('the cell %o reads as %s', async ([cell, expected]) => {
    const [[text]] = await readRows(await writeExcelFile([HEADER, [cell]]).toBuffer());
    expect(text).toBe(expected);
  });

  test('a formula error is not read as an empty cell', async () => {
    const workbook = await createEditedWorkbook(xml =>
      xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><f>-x</f><v>#NAME?</v></c>'),
    );
    await expect(readRows(workbook)).rejects.toThrow('spreadsheet error #NAME?');
  });

  test('the list is found behind a cover sheet', async () => {
    const workbook = await writeWorkbook([
      { name: 'Cover', header: ['Admissions 2027'], rows: [] },
      { name: 'People', header: HEADER, rows: ROWS },
    ]);
    expect(await readRows(workbook)).toEqual(ROWS);
  });

  test('lists on two sheets are refused', async () => {
    const workbook = await writeWorkbook(
      ['XI', 'XII'].map(name => ({ name, header: HEADER, rows: ROWS })),
    );
    await expect(readRows(workbook)).rejects.toThrow('"XI" and "XII" both hold a list');
  });

  test('a workbook that unpacks beyond the limit is refused', async () => {
    const workbook = await createEditedWorkbook(xml => xml + ' '.repeat(41 * 1024 * 1024));
    await expect(readRows(workbook)).rejects.toThrow('unpacks to more than 40 MB');
  });

  test('a value in the last cell of the grid is refused', async () => {
    const workbook = await createEditedWorkbook(xml =>
      xml.replace(
        '</sheetData>',
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
      ),
    );
    await expect(readRows(workbook)).rejects.toThrow('spans more than');
  });

  test('a truncated workbook is refused', async () => {
    await expect(readRows((await createWorkbook()).subarray(0, 500))).rejects.toThrow(
      'cannot be read',
    );
  });
});
