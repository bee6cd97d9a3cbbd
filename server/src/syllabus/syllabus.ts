import { STREAMS, type Stream } from '@ankpath/core/contract/common';
import type { Syllabus } from '@ankpath/core/contract/syllabus';
import type { Actor } from '@ankpath/core/rules/access';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';

export const CHAPTER_COLUMNS = ['id', 'name', 'classLevel', 'examUnits', 'streams'] as const;

function sortStreamFirst<Item extends { streams: Stream[] }>(
  items: Item[],
  stream: Stream,
): Item[] {
  const getPriority = (item: Item): number => Number(item.streams.includes(stream));
  return items.toSorted((first, second) => getPriority(second) - getPriority(first));
}

export async function getSyllabus({ db }: ServerContext, actor: Actor): Promise<Syllabus> {
  const subjectRows = await db
    .selectFrom('subjects')
    .select(['id', 'name'])
    .orderBy('position')
    .execute();
  const chapterRows = await db
    .selectFrom('chapters')
    .select([...CHAPTER_COLUMNS, 'subjectId'])
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('topics')
          .select(['topics.id', 'topics.name'])
          .whereRef('topics.chapterId', '=', 'chapters.id')
          .orderBy('topics.position')
          .orderBy('topics.name'),
      ).as('topics'),
    )
    .orderBy('classLevel')
    .orderBy('position')
    .orderBy('name')
    .execute();
  const stream = actor.role === 'student' ? actor.stream : null;
  const subjects = subjectRows.map(subject => {
    const chapters = chapterRows.flatMap(({ subjectId, ...chapter }) =>
      subjectId === subject.id ? [chapter] : [],
    );
    return {
      ...subject,
      streams: STREAMS.filter(name => chapters.some(chapter => chapter.streams.includes(name))),
      chapters: stream ? sortStreamFirst(chapters, stream) : chapters,
    };
  });
  return { subjects: stream ? sortStreamFirst(subjects, stream) : subjects };
}
