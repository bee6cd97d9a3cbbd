import {
  MAX_OPTION_COUNT,
  type AnswerKey,
  type QuestionInput,
  type QuestionMode,
  type QuestionType,
} from '@ankpath/core/contract/questions';
import type { Subject } from '@ankpath/core/contract/syllabus';
import type { Actor } from '@ankpath/core/rules/access';
import { getOptionLetter, parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import type { ServerContext } from '../context';
import { InvalidInputError } from '../http/errors';
import { prepareQuestion, type PreparedQuestion } from '../questions/prepareQuestion';
import { getSyllabus } from '../syllabus/syllabus';
import { quoteCell, readChoiceCell, readRequiredCell, type Spellings } from './cells';
import type { RowParser } from './importer';
import type { CellReader } from './spreadsheets/readTable';
import { normalizeLabel, type Column } from './spreadsheets/sheet';

const OPTION_TITLES = Array.from({ length: MAX_OPTION_COUNT }, (_, index) =>
  getOptionLetter(index),
);
const OPTION_EXAMPLES = ['2 N', '6 N', '8 N', '12 N'];

const OPTION_COLUMNS = OPTION_TITLES.map((title, index): Column => {
  const example = OPTION_EXAMPLES[index];
  const description = example && `Option ${title}. Empty for a numeric question.`;
  return { title, aliases: [`Option ${title}`], description, example };
});

export const QUESTION_COLUMNS: Column[] = [
  { title: 'Subject', required: true, description: 'From the Syllabus sheet.', example: 'Physics' },
  {
    title: 'Chapter',
    required: true,
    description: 'A chapter of that subject.',
    example: 'Laws of Motion',
  },
  { title: 'Topic', required: true, description: 'A topic of that chapter.' },
  {
    title: 'Type',
    aliases: ['Question type'],
    required: true,
    description: 'Single, Multi or Numeric.',
    example: 'Single',
  },
  {
    title: 'Question',
    aliases: ['Stem'],
    required: true,
    description: 'Text, with formulas between $ signs.',
    example: 'Find the force when $m = 2$ kg and $a = 3$ m/s$^2$.',
  },
  ...OPTION_COLUMNS,
  {
    title: 'Answer',
    aliases: ['Key', 'Answer key', 'Correct answer'],
    required: true,
    description: 'Single: B. Multi: A, C. Numeric: 2.5, or 1.15 to 1.25, or 0.5 or 0.75.',
  },
  {
    title: 'Solution',
    description: 'May be empty, but practice skips a question without one.',
    example: '$F = ma = 6$ N',
  },
  { title: 'Difficulty', required: true, description: '1 (easiest) to 5.', example: '2' },
  {
    title: 'Mode',
    description: 'Standard, NCERT, MHT-CET or Foundation. Standard if empty.',
    example: 'Standard',
  },
];

const TYPE_SPELLINGS: Spellings<QuestionType> = {
  single: ['Single', 'Single correct', 'Single answer', 'One correct', 'MCQ'],
  multi: ['Multi', 'Multiple', 'Multiple correct', 'Multi answer', 'MSQ'],
  numeric: ['Numeric', 'Numerical', 'Integer'],
};

const MODE_SPELLINGS: Spellings<QuestionMode> = {
  standard: ['Standard'],
  ncert: ['NCERT'],
  mhtcet: ['MHT-CET'],
  foundation: ['Foundation'],
};

const ANSWER_HINTS: Record<QuestionType, string> = {
  single: 'one letter, such as B',
  multi: 'letters, such as A, C',
  numeric: 'a number, such as 2.5, or a range, such as 1.15 to 1.25',
};

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** What a spreadsheet makes of `1/2` or `2-3`: 01-Feb, Feb-30, 01/02/2027 or 2027-02-01. */
const DATE_PATTERN = new RegExp(
  `^(\\d\\d?-${MONTH}(-\\d+)?|${MONTH}-\\d+|\\d\\d?[/-]\\d\\d?[/-]\\d{4}|\\d{4}-\\d\\d-\\d\\d)$`,
  'i',
);

function readNonDateCell(getCell: CellReader, title: string): string {
  const text = getCell(title);
  if (DATE_PATTERN.test(text)) {
    throw new InvalidInputError(
      `The spreadsheet turned column ${title} into the date ${quoteCell(text)}. Format the column as Text and type it again.`,
    );
  }
  return text;
}

function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
  messagePrefix: string,
): Item {
  const label = normalizeLabel(name);
  const match =
    items.find(item => item.name === name) ??
    items.find(item => normalizeLabel(item.name) === label);
  if (!match) {
    throw new InvalidInputError(`${messagePrefix} named ${quoteCell(name)}.`);
  }
  return match;
}

function readTopicId(getCell: CellReader, subjects: Subject[]): string {
  const subjectName = readRequiredCell(getCell, 'Subject').replace(/^maths?$/i, 'Mathematics');
  const subject = findByName(subjects, subjectName, 'The syllabus has no subject');
  const chapter = findByName(
    subject.chapters,
    readRequiredCell(getCell, 'Chapter'),
    `${subject.name} has no chapter`,
  );
  return findByName(
    chapter.topics,
    readRequiredCell(getCell, 'Topic'),
    `${chapter.name} has no topic`,
  ).id;
}

function readOptions(getCell: CellReader): string[] {
  const options = OPTION_TITLES.map(title => readNonDateCell(getCell, title));
  while (options.at(-1) === '') {
    options.pop();
  }
  if (options.includes('')) {
    throw new InvalidInputError(`Option ${getOptionLetter(options.indexOf(''))} is empty.`);
  }
  return options;
}

function readAnswerKey(getCell: CellReader, type: QuestionType): AnswerKey {
  const text = readNonDateCell(getCell, 'Answer');
  const key = parseAnswerKey(text, type);
  if (key === null) {
    throw new InvalidInputError(`Answer ${quoteCell(text)} must be ${ANSWER_HINTS[type]}.`);
  }
  return key;
}

export async function createQuestionRowParser(
  context: ServerContext,
  actor: Actor,
): Promise<RowParser<QuestionInput, PreparedQuestion>> {
  const { subjects } = await getSyllabus(context, actor);
  return async getCell => {
    const type = readChoiceCell(getCell, 'Type', TYPE_SPELLINGS);
    // Typesetting here lets the preview report broken TeX.
    const prepared = await prepareQuestion(context, {
      type,
      stem: readRequiredCell(getCell, 'Question'),
      options: readOptions(getCell),
      answer: readAnswerKey(getCell, type),
      solution: getCell('Solution'),
      topicId: readTopicId(getCell, subjects),
      difficulty: readRequiredCell(getCell, 'Difficulty'),
      mode: getCell('Mode') ? readChoiceCell(getCell, 'Mode', MODE_SPELLINGS) : 'standard',
    });
    const { documents, ...input } = prepared;
    return { input, prepared };
  };
}
