import type { AnswerKey } from '@ankpath/core/contract/questions';
import { isAnswered, markAnswer } from '@ankpath/core/rules/marking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text';
import { describeKeys } from './describeKeys';
import { formatDecimal } from './numericEntry';
import { useAnswerBoxStyles } from './useAnswerBoxStyles';
import { Verdict, type VerdictTone } from './Verdict';

function ValueBox({
  text,
  label,
  tone,
}: {
  text: string;
  label: string;
  tone: VerdictTone;
}): ReactElement {
  const styles = useAnswerBoxStyles();
  return (
    <View accessible style={[styles.box, styles[tone]]}>
      <Text variant="heading" weight="semibold" grow>
        {text}
      </Text>
      <Verdict label={label} tone={tone} />
    </View>
  );
}

interface NumericResultProps {
  entry: string;
  /** Empty while the key is not shown. */
  acceptedKeys: readonly AnswerKey[];
}

export function NumericResult({ entry, acceptedKeys }: NumericResultProps): ReactElement {
  const { t } = useTranslation();
  const isKeyShown = acceptedKeys.length > 0;
  const markedTone = markAnswer(entry, acceptedKeys) === 'correct' ? 'right' : 'wrong';
  return (
    <>
      {isAnswered(entry) && (
        <ValueBox
          text={formatDecimal(entry)}
          label={t('questions.view.yourAnswer')}
          tone={isKeyShown ? markedTone : 'neutral'}
        />
      )}
      {isKeyShown && (
        <ValueBox
          text={describeKeys(acceptedKeys, t)}
          label={t('questions.view.correct')}
          tone="right"
        />
      )}
    </>
  );
}
