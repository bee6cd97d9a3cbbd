import type { Stream } from '@ankpath/core/contract/common';
import type { AnswerCounts, TopicStat } from '@ankpath/core/contract/stats';
import type { Chapter, Subject } from '@ankpath/core/contract/syllabus';
import { sumAnswerCounts, type MasteryBand } from '@ankpath/core/rules/topics';
import type { Tone } from '../../../theme';

export const BAND_TONES: Record<MasteryBand, Tone> = {
  strong: 'right',
  fair: 'caution',
  weak: 'wrong',
  untouched: 'neutral',
};

export interface ChapterMastery extends Chapter, AnswerCounts {
  topicStats: TopicStat[];
}

export interface SubjectMastery extends Subject {
  chapters: ChapterMastery[];
}

/** The chapters of the student's stream, and any other in which they have met a question. */
export function buildMasteryMap(
  subjects: Subject[],
  allTopicStats: TopicStat[],
  stream: Stream | null,
): SubjectMastery[] {
  function addMastery(chapter: Chapter): ChapterMastery {
    const topicStats = allTopicStats.filter(stat => stat.chapterId === chapter.id);
    return { ...chapter, ...sumAnswerCounts(topicStats), topicStats };
  }

  const isShown = (chapter: ChapterMastery): boolean =>
    chapter.topicStats.length > 0 || chapter.streams.some(name => name === stream);

  return subjects
    .map(subject => ({ ...subject, chapters: subject.chapters.map(addMastery).filter(isShown) }))
    .filter(subject => subject.chapters.length > 0);
}
