import { runCommand } from '../runCommand';
import { loadStarter } from '../starter/loadStarter';

await runCommand(async context => {
  const summary = await loadStarter(context, {
    onProgress({ chapterName, doneChapterCount, chapterCount }) {
      console.log(`[${doneChapterCount}/${chapterCount}] ${chapterName}`);
    },
  });
  console.log(
    `Added ${summary.addedQuestionCount} questions, ${summary.addedFormulaCount} formulas ` +
      `and ${summary.addedNoteCount} notes.`,
  );
  console.log('The starter content is model-written and not yet reviewed by teachers.');
});
