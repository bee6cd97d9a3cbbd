import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing } from '../../../theme';
import { describeMastery, describeQuestionCount } from '../topicText';
import type { SetupOption } from './setupOptions';

interface SubjectTilesProps {
  subjects: SetupOption[];
  selectedId: string;
  onSelect: (subjectId: string) => void;
}

export function SubjectTiles({ subjects, selectedId, onSelect }: SubjectTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('practice.setup.subject')}>
      <Row role="radiogroup" aria-label={t('practice.setup.subject')} align="stretch" wrap>
        {subjects.map(subject => {
          const isSelected = subject.id === selectedId;
          return (
            <Touchable
              key={subject.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(subject.id)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {subject.name}
              </Text>
              <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {describeQuestionCount(subject.questionCount)}
                {'\n'}
                {describeMastery(subject)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
