import { HELPLINE_NUMBER } from '@ankpath/core/contract/mentor';
import {
  PLAN_INSTRUCTIONS,
  type OutlineEntry,
  type PlanFigures,
} from '@ankpath/server/coach/planPrompt';
import type { StudyFigures } from '@ankpath/server/coach/studyFigures';

const DISTRESS_PATTERN = /stressed|anxious|scared|hopeless|give up|hurt myself|suicid/i;
const OFF_TOPIC_PATTERN = /cricket|movie|film|song|joke|recipe/i;

export interface ChatMessage {
  role: string;
  content: string;
}

function writePlan({ chapters }: PlanFigures): string {
  const entries = chapters
    .toSorted(
      (first, second) => (second.weakTopic?.marksLost ?? -1) - (first.weakTopic?.marksLost ?? -1),
    )
    .map(({ number, weakTopic }): OutlineEntry => ({
      number,
      notes: 'Read the key ideas (stand-in)',
      practice: `Practise ${weakTopic?.name ?? 'mixed questions'} (stand-in)`,
    }));
  return JSON.stringify({ chapters: entries });
}

function writeAdvice({ studyRating, weakTopics: [topic] }: StudyFigures, text: string): string {
  if (DISTRESS_PATTERN.test(text)) {
    return `That sounds hard. Please talk to an adult you trust, or call Tele-MANAS on ${HELPLINE_NUMBER}.`;
  }
  if (OFF_TOPIC_PATTERN.test(text)) {
    return 'I can only help with your studies. Which chapter are you working on?';
  }
  const nextStep = topic
    ? `Start with **${topic.name}**: it cost you ${topic.marksLost} marks, and your mastery is ${topic.masteryPercent}%.`
    : 'Take a test to find your weak topics.';
  return String.raw`Your study rating is ${studyRating}. ${nextStep} Mastery is $100 \times \frac{\text{right}}{\text{attempted}}$.`;
}

/** A reply built from the figures in `messages`, which always says that it is a stand-in's. */
export function writeReply(messages: readonly ChatMessage[]): string {
  const system = messages[0]?.content ?? '';
  const text = messages.at(-1)?.content ?? '';
  if (system === PLAN_INSTRUCTIONS) {
    return writePlan(JSON.parse(text) as PlanFigures);
  }
  const figures = JSON.parse(system.slice(system.lastIndexOf('\n'))) as StudyFigures;
  return `${writeAdvice(figures, text)}\n\n*This reply comes from a stand-in, not a real model.*`;
}
