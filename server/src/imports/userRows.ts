import type { Role, Stream } from '@ankpath/core/contract/common';
import { userSchema, type UserFields } from '@ankpath/core/contract/users';
import type { Actor } from '@ankpath/core/rules/access';
import { selectAccessibleBatchIds } from '../accounts/batches';
import { listCampuses } from '../accounts/campuses';
import { assertStudentHasStream } from '../accounts/users';
import type { ServerContext } from '../context';
import { InvalidInputError } from '../http/errors';
import { validateInput } from '../http/validation';
import { quoteCell, readChoiceCell, readRequiredCell, type Spellings } from './cells';
import type { RowParser } from './importer';
import type { CellReader } from './spreadsheets/readTable';
import type { Column } from './spreadsheets/sheet';

export const USER_COLUMNS: Column[] = [
  {
    title: 'College ID',
    required: true,
    description: '4 to 20 letters and digits. The person signs in with it.',
    example: '00123',
  },
  {
    title: 'Name',
    aliases: ['Full name', 'Student name'],
    required: true,
    description: 'In any script.',
    example: 'Asha Patil',
  },
  { title: 'Role', required: true, description: 'Student, Teacher or Admin.', example: 'Student' },
  {
    title: 'Stream',
    description: 'JEE, NEET, MHT-CET or Foundation. Staff need none.',
    example: 'JEE',
  },
  {
    title: 'Campus',
    description: 'As it is named in Ankpath. A campus admin may leave it empty.',
    example: 'Pune',
  },
  {
    title: 'Batches',
    aliases: ['Batch'],
    description: 'Batches of that campus, separated by commas. May be empty.',
    example: 'JEE 2027 A, Toppers',
  },
];

const ROLE_SPELLINGS: Spellings<Role> = {
  student: ['Student'],
  teacher: ['Teacher'],
  admin: ['Admin', 'College admin', 'Campus admin'],
};

const STREAM_SPELLINGS: Spellings<Stream> = {
  JEE: ['JEE'],
  NEET: ['NEET'],
  MHTCET: ['MHT-CET'],
  Foundation: ['Foundation'],
};

/** The plus sign is required: `24E101` is a valid college ID. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

type IdsByName = Map<string, string>;

/** Unlike `normalizeLabel` it keeps punctuation, because "A" and "A+" are different batches. */
function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

function readCollegeId(getCell: CellReader): string {
  const text = readRequiredCell(getCell, 'College ID');
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new InvalidInputError(
      `The spreadsheet shortened this college ID to ${quoteCell(text)}. Format the column as Text and type the ID again.`,
    );
  }
  return text;
}

function readName(getCell: CellReader): string {
  const name = readRequiredCell(getCell, 'Name');
  // Excel's plain CSV writes "?" for each Devanagari letter, and the result is valid UTF-8.
  if (name.includes('??')) {
    throw new InvalidInputError(
      `The name ${quoteCell(name)} lost its letters when the file was saved. Save the original as "CSV UTF-8" or .xlsx.`,
    );
  }
  return name.replace(/\s+/g, ' ');
}

function readCampusId(getCell: CellReader, actor: Actor, campusIds: IdsByName): string {
  if (actor.campusId && !getCell('Campus')) {
    return actor.campusId;
  }
  const name = readRequiredCell(getCell, 'Campus');
  const campusId = campusIds.get(normalizeName(name));
  if (!campusId) {
    throw new InvalidInputError(`You manage no campus named ${quoteCell(name)}.`);
  }
  return campusId;
}

function readBatchIds(getCell: CellReader, campusBatchIds: IdsByName = new Map()): string[] {
  const text = getCell('Batches');
  // A batch's own name may contain a separator.
  const names = campusBatchIds.has(normalizeName(text)) ? [text] : text.split(/[,;|\n]/);
  const batchIds = names
    .map(name => name.trim())
    .filter(Boolean)
    .map(name => {
      const batchId = campusBatchIds.get(normalizeName(name));
      if (!batchId) {
        throw new InvalidInputError(`This campus has no batch named ${quoteCell(name)}.`);
      }
      return batchId;
    });
  return [...new Set(batchIds)];
}

export async function createUserRowParser(
  context: ServerContext,
  actor: Actor,
): Promise<RowParser<UserFields>> {
  const campuses = await listCampuses(context, actor);
  const campusIds = new Map(campuses.items.map(({ id, name }) => [normalizeName(name), id]));
  const batches = await selectAccessibleBatchIds(context.db, actor)
    .select(['name', 'campusId'])
    .execute();
  const batchIdsByCampus = new Map(campuses.items.map(({ id }) => [id, new Map<string, string>()]));
  for (const { id, name, campusId } of batches) {
    batchIdsByCampus.get(campusId)?.set(normalizeName(name), id);
  }

  return async getCell => {
    const campusId = readCampusId(getCell, actor, campusIds);
    const user = validateInput(userSchema, {
      collegeId: readCollegeId(getCell),
      name: readName(getCell),
      role: readChoiceCell(getCell, 'Role', ROLE_SPELLINGS),
      stream: getCell('Stream') ? readChoiceCell(getCell, 'Stream', STREAM_SPELLINGS) : null,
      campusId,
      batchIds: readBatchIds(getCell, batchIdsByCampus.get(campusId)),
    });
    assertStudentHasStream(user);
    return { input: user };
  };
}
