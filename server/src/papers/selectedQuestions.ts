import type { List } from '@ankpath/core/contract/common';
import type { PaperSelection, SelectedQuestion } from '@ankpath/core/contract/papers';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { getQuestionSummaries } from '../questions/listQuestions';
import { attachGlyphs } from '../typesetting/glyphs';
import { getSelectedCandidates } from './candidates';

/** Leaves out the questions that `actor` may not read. */
export async function listSelectedQuestions(
  context: ServerContext,
  actor: Actor,
  selection: PaperSelection,
): Promise<WithGlyphs<List<SelectedQuestion>>> {
  const candidates = await getSelectedCandidates(context, actor, selection);
  const useCounts = new Map(candidates.map(({ id, useCount }) => [id, useCount]));
  const summaries = await getQuestionSummaries(context.db, actor, [...useCounts.keys()]);
  const items = summaries.map(summary => ({
    ...summary,
    useCount: useCounts.get(summary.id) ?? 0,
  }));
  return attachGlyphs(context.db, { items, next: null });
}
