import type { ServerContext } from '../context';
import { loadChapterFormulas, loadChapterNote } from './loadLibrary';
import { loadChapterQuestions } from './loadQuestions';
import { loadSyllabus } from './loadSyllabus';

export interface StarterProgress {
  chapterName: string;
  doneChapterCount: number;
  chapterCount: number;
}

export interface StarterOptions {
  /** Loads only these chapters' content. The syllabus is always loaded whole. */
  chapterNames?: readonly string[];
  onProgress?(progress: StarterProgress): void;
}

export interface StarterSummary {
  addedQuestionCount: number;
  addedFormulaCount: number;
  addedNoteCount: number;
}

/** Adds the starter content that the database lacks. It never changes an existing record. */
export async function loadStarter(
  context: ServerContext,
  { chapterNames, onProgress }: StarterOptions = {},
): Promise<StarterSummary> {
  const allChapters = await loadSyllabus(context);
  const chapters = allChapters.filter(chapter => chapterNames?.includes(chapter.name) ?? true);
  const summary: StarterSummary = {
    addedQuestionCount: 0,
    addedFormulaCount: 0,
    addedNoteCount: 0,
  };
  for (const [index, chapter] of chapters.entries()) {
    summary.addedQuestionCount += await loadChapterQuestions(context, chapter);
    summary.addedFormulaCount += await loadChapterFormulas(context, chapter);
    summary.addedNoteCount += await loadChapterNote(context, chapter);
    onProgress?.({
      chapterName: chapter.name,
      doneChapterCount: index + 1,
      chapterCount: chapters.length,
    });
  }
  return summary;
}
