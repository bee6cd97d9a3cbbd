import type { Stream } from '@ankpath/core/contract/common';
import type { QuestionAvailability, SetupMode } from '@ankpath/core/contract/practice';
import type { AnswerCounts, TopicStat } from '@ankpath/core/contract/stats';
import type { Subject } from '@ankpath/core/contract/syllabus';
import { getQuestionModes } from '@ankpath/core/rules/practice';
import { sumAnswerCounts } from '@ankpath/core/rules/topics';

export interface SetupOption extends AnswerCounts {
  id: string;
  name: string;
  questionCount: number;
}

export interface ChapterOption extends SetupOption {
  streams: Stream[];
  topics: SetupOption[];
}

export interface SubjectOption extends SetupOption {
  chapters: ChapterOption[];
}

export function getDefaultMode(stream: Stream | null): SetupMode {
  if (stream === 'MHTCET') {
    return 'mhtcet';
  }
  return stream === 'Foundation' ? 'foundation' : 'standard';
}

export function sumQuestionCounts(items: { questionCount: number }[]): number {
  return items.reduce((total, item) => total + item.questionCount, 0);
}

export function filterByMode(
  availability: QuestionAvailability[],
  mode: SetupMode,
): QuestionAvailability[] {
  return availability.filter(item => getQuestionModes(mode).includes(item.mode));
}

function sumOptions(options: SetupOption[]): Omit<SetupOption, 'id' | 'name'> {
  return { ...sumAnswerCounts(options), questionCount: sumQuestionCounts(options) };
}

function hasQuestions(option: SetupOption): boolean {
  return option.questionCount > 0;
}

/**
 * The syllabus with mastery and question counts, without the parts that have no question.
 * `availability` is that of one mode.
 */
export function buildSubjectOptions(
  subjects: Subject[],
  availability: QuestionAvailability[],
  topicStats: TopicStat[],
): SubjectOption[] {
  const questionCounts = new Map(availability.map(item => [item.topicId, item.questionCount]));
  const statsByTopic = new Map(topicStats.map(stat => [stat.topicId, stat]));
  const subjectOptions = subjects.map(subject => {
    const chapters = subject.chapters.map(chapter => {
      const topics = chapter.topics.map(topic => ({
        ...topic,
        attempted: statsByTopic.get(topic.id)?.attempted ?? 0,
        correct: statsByTopic.get(topic.id)?.correct ?? 0,
        questionCount: questionCounts.get(topic.id) ?? 0,
      }));
      return { ...chapter, ...sumOptions(topics), topics: topics.filter(hasQuestions) };
    });
    return { ...subject, ...sumOptions(chapters), chapters: chapters.filter(hasQuestions) };
  });
  return subjectOptions.filter(hasQuestions);
}
