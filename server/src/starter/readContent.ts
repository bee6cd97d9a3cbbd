import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { streamSchema, type Stream } from '@ankpath/core/contract/common';
import {
  difficultySchema,
  questionModeSchema,
  questionTypeSchema,
  type QuestionInput,
} from '@ankpath/core/contract/questions';
import { CLASS_LEVELS } from '@ankpath/core/contract/syllabus';
import Joi from 'joi';
import { parse as parseYaml } from 'yaml';
import { CONTENT_DIRECTORY } from '../paths';

/** In syllabus order. Each has a directory in content/, named in lower case. */
export const SUBJECT_NAMES = ['Physics', 'Chemistry', 'Mathematics', 'Biology'] as const;

export interface StarterQuestion extends Omit<QuestionInput, 'answer' | 'topicId'> {
  key: string;
  /** The key of one of the chapter's topics. */
  topic: string;
  /** As a teacher would type it. */
  answer: string;
}

interface ChapterFile {
  name: string;
  class: number;
  examUnits: string[];
  streams: Stream[];
  topics: { key: string; name: string; remedy: string }[];
  note: string;
  formulas: { key: string; name: string; expression: string; note: string }[];
  questions: StarterQuestion[];
}

export interface StarterChapter extends ChapterFile {
  /** The file's path in content/, without its extension. */
  starterKey: string;
  subjectName: (typeof SUBJECT_NAMES)[number];
}

const textSchema = Joi.string();

function defineKeyedList(fields: Joi.SchemaMap): Joi.ArraySchema {
  return Joi.array()
    .items(Joi.object({ key: textSchema.pattern(/^[a-z0-9-]+$/), ...fields }))
    .unique('key');
}

const chapterFileSchema = Joi.object<ChapterFile>({
  name: textSchema,
  class: Joi.number().valid(...CLASS_LEVELS),
  examUnits: Joi.array().items(textSchema.optional()),
  streams: Joi.array().items(streamSchema),
  topics: defineKeyedList({ name: textSchema, remedy: textSchema }),
  note: textSchema,
  formulas: defineKeyedList({ name: textSchema, expression: textSchema, note: textSchema }),
  questions: defineKeyedList({
    topic: textSchema,
    type: questionTypeSchema,
    difficulty: difficultySchema,
    mode: questionModeSchema,
    stem: textSchema,
    options: Joi.array().items(textSchema).optional().default([]),
    answer: textSchema,
    solution: textSchema,
  }),
}).prefs({ presence: 'required' });

/** Identifies a topic, formula or question of `chapter` in the database, whatever staff rename. */
export function getStarterKey(chapter: StarterChapter, itemKey: string): string {
  return `${chapter.starterKey}/${itemKey}`;
}

async function readChapterFile(starterKey: string): Promise<ChapterFile> {
  const source = await readFile(join(CONTENT_DIRECTORY, `${starterKey}.yaml`), 'utf8');
  try {
    return await chapterFileSchema.validateAsync(parseYaml(source));
  } catch (error) {
    throw new Error(`content/${starterKey}.yaml: ${(error as Error).message}`, { cause: error });
  }
}

async function readAllChapters(): Promise<StarterChapter[]> {
  const chapters: StarterChapter[] = [];
  for (const subjectName of SUBJECT_NAMES) {
    const directoryName = subjectName.toLowerCase();
    const fileNames = await readdir(join(CONTENT_DIRECTORY, directoryName));
    for (const fileName of fileNames.filter(name => name.endsWith('.yaml')).sort()) {
      const starterKey = `${directoryName}/${basename(fileName, '.yaml')}`;
      chapters.push({ starterKey, subjectName, ...(await readChapterFile(starterKey)) });
    }
  }
  return chapters;
}

let cachedChapters: Promise<StarterChapter[]> | undefined;

/** Every chapter in content/, in syllabus order. The files are read once per process. */
export function readStarterChapters(): Promise<readonly StarterChapter[]> {
  cachedChapters ??= readAllChapters();
  return cachedChapters;
}
