import {
  questionSchema,
  type Question,
  type QuestionInput,
} from '@ankpath/core/contract/questions';
import { formatAnswerKey, parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import Joi from 'joi';
import { i18n } from '../../../i18n';

export interface QuestionFormValues extends Required<Omit<QuestionInput, 'answer'>> {
  /** The key as text, such as `A, C` or `1.15 to 1.25`. */
  answer: string;
}

export const BLANK_CONTENT = { stem: '', options: ['', '', '', ''], answer: '', solution: '' };

export const BLANK_VALUES: QuestionFormValues = {
  ...BLANK_CONTENT,
  type: 'single',
  topicId: '',
  difficulty: 2,
  mode: 'standard',
  openForPractice: false,
};

/** The server's rules, except that the key is text and a numeric question keeps hidden options. */
export const questionFormSchema = questionSchema.keys({
  options: Joi.when('type', {
    is: 'numeric',
    then: Joi.array(),
    otherwise: questionSchema.extract('options'),
  }),
  answer: Joi.string()
    .trim()
    .required()
    .custom((text: string, helpers) => {
      const { type } = helpers.state.ancestors[0] as QuestionFormValues;
      return parseAnswerKey(text, type) === null
        ? helpers.message({ custom: i18n.t('questions.editor.numericError') })
        : text;
    }),
});

export function toFormValues(question: Question): QuestionFormValues {
  const { type, stem, solution, topicId, difficulty, mode, openForPractice } = question;
  const options = type === 'numeric' ? BLANK_CONTENT.options : question.options;
  const answer = formatAnswerKey(question.answer);
  return { type, stem, options, answer, solution, topicId, difficulty, mode, openForPractice };
}

/** The form keeps typed options while the type is numeric, in case the author changes it back. */
export function getVisibleOptions({ type, options }: QuestionFormValues): string[] {
  return type === 'numeric' ? [] : options;
}

/** `values` must have passed `questionFormSchema`. */
export function toQuestionInput(values: QuestionFormValues): QuestionInput {
  const answer = parseAnswerKey(values.answer, values.type);
  return Joi.attempt({ ...values, options: getVisibleOptions(values), answer }, questionSchema);
}
