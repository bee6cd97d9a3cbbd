import type { Answer, Attempt } from '@ankpath/core/contract/attempts';
import type { Phone } from './phone';
import type { AppProcess } from './timeline';

interface Change extends Pick<Answer, 'value' | 'at'> {
  questionIndex: number;
  phone: Phone;
  process: AppProcess;
  /** The statuses that the student has seen since making this change. */
  shownStatuses: Set<string>;
}

/** The property test's oracle: every change in real order, and what the app said about it. */
export class ChangeLog {
  private readonly changes: Change[] = [];
  private readonly submits: Pick<Change, 'phone' | 'process'>[] = [];

  recordSubmit(phone: Phone) {
    this.submits.push({ phone, process: phone.process });
  }

  recordChange(phone: Phone, questionIndex: number, value: Answer['value']) {
    const { at } = phone.getAnswer(questionIndex);
    const { process } = phone;
    this.changes.push({ questionIndex, value, at, phone, process, shownStatuses: new Set() });
  }

  recordStatus(phone: Phone) {
    for (const change of this.changes.filter(({ process }) => process === phone.process)) {
      change.shownStatuses.add(phone.getSaveStatus());
    }
  }

  /** The changes shown as saved that `answers` neither hold nor replace with a later change. */
  findLostChanges(attempt: Attempt, answers: (Answer | undefined)[], destroyedPhone?: Phone) {
    return this.changes
      .filter(
        ({ shownStatuses, phone }) =>
          shownStatuses.has('onServer') ||
          (shownStatuses.has('onPhone') && phone !== destroyedPhone),
      )
      .filter(change => !this.isOverwrittenAfterUnknownSubmit(change, attempt))
      .filter(change => !this.isKept(change, answers[change.questionIndex]?.value ?? null))
      .map(({ questionIndex, value, at }) => ({ questionIndex, value, at }));
  }

  /**
   * A phone cannot know of another phone's submit, or of its own if the disk refused it before a
   * kill. A change after that submit does not count, nor does the value that it replaced.
   */
  private isOverwrittenAfterUnknownSubmit(change: Change, attempt: Attempt) {
    const hasUnknownSubmit = this.submits.some(
      ({ phone, process }) =>
        phone !== change.phone || (process !== change.process && phone.disk.hasRefusedWrite),
    );
    return (
      hasUnknownSubmit &&
      this.changes.some(
        ({ phone, questionIndex, at }) =>
          phone === change.phone &&
          questionIndex === change.questionIndex &&
          at > attempt.submittedAt,
      )
    );
  }

  private isKept(change: Change, finalValue: Answer['value']) {
    return this.changes.some(
      other =>
        other.questionIndex === change.questionIndex &&
        other.value === finalValue &&
        this.canReplace(other, change),
    );
  }

  /** Real order decides, unless the phone of `change` could not know of `other`: then stamps do. */
  private canReplace(other: Change, change: Change) {
    if (this.changes.indexOf(other) >= this.changes.indexOf(change)) {
      return true;
    }
    const wasKnown =
      other.process === change.process ||
      (other.phone === change.phone && other.shownStatuses.has('onPhone'));
    return !wasKnown && other.at >= change.at;
  }
}
