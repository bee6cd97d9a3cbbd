import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@ankpath/core/contract/questions';
import {
  formatAnswerKey,
  getOptionLetter,
  parseOptionIndexes,
} from '@ankpath/core/rules/answerKeyText';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { MarkdownField, type EditorFieldProps } from './MarkdownField';

export function OptionFields({ form, problems }: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = form.watch('options');
  const lastIndex = options.length - 1;

  function removeLastOption(): void {
    const correctIndexes = parseOptionIndexes(form.getValues('answer'));
    form.unregister(`options.${lastIndex}`, { keepDefaultValue: true });
    form.setValue('options', options.slice(0, lastIndex));
    form.setValue('answer', formatAnswerKey(correctIndexes.filter(index => index < lastIndex)));
  }

  return (
    <>
      {options.map((_option, index) => (
        <MarkdownField
          key={index}
          form={form}
          problems={problems}
          name={`options.${index}`}
          label={t('questions.view.option', { letter: getOptionLetter(index) })}
          compact
        />
      ))}
      <Row wrap>
        {options.length < MAX_OPTION_COUNT && (
          <Button
            variant="outline"
            compact
            icon={Plus}
            label={t('questions.editor.addOption')}
            onPress={() => form.setValue('options', [...options, ''])}
          />
        )}
        {/* Only an empty option can be removed, so one tap cannot lose typed text. */}
        {options.length > MIN_OPTION_COUNT && !options[lastIndex]?.trim() && (
          <Button
            variant="outline"
            compact
            icon={Minus}
            label={t('questions.editor.removeOption', { letter: getOptionLetter(lastIndex) })}
            onPress={removeLastOption}
          />
        )}
      </Row>
    </>
  );
}
