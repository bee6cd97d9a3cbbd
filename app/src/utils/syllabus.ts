import type { Chapter, Subject, Topic } from '@ankpath/core/contract/syllabus';
import { i18n } from '../i18n';
import type { Option } from '../types/option';

export interface SyllabusPath {
  subject?: Subject;
  chapter?: Chapter;
  topic?: Topic;
}

/** The subject, chapter or topic with this ID, and its ancestors. Empty if there is none. */
export function findSyllabusPath(
  subjects: readonly Subject[],
  id: string | undefined,
): SyllabusPath {
  for (const subject of subjects) {
    if (subject.id === id) {
      return { subject };
    }
    for (const chapter of subject.chapters) {
      const topic = chapter.topics.find(candidate => candidate.id === id);
      if (topic || chapter.id === id) {
        return { subject, chapter, topic };
      }
    }
  }
  return {};
}

export function toSyllabusOptions(
  items: readonly (Subject | Chapter | Topic)[] = [],
): Option<string>[] {
  return items.map(item => ({
    value: item.id,
    label: item.name,
    description:
      'classLevel' in item ? i18n.t('questions.classLevel', { level: item.classLevel }) : undefined,
  }));
}
