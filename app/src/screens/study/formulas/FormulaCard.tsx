import type { Formula } from '@ankpath/core/contract/library';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { useDeleteFormula } from '../../../hooks/queries/useFormulas';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { joinDetails } from '../../../utils/joinDetails';
import { ItemActions } from '../ItemActions';

interface FormulaCardProps {
  formula: WithGlyphs<Formula>;
  chapterName?: string;
}

export function FormulaCard({ formula, chapterName }: FormulaCardProps): ReactElement {
  const { id: formulaId, chapterId, name, glyphs } = formula;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useCurrentUser().role !== 'student';
  const deleteFormula = useDeleteFormula();
  const details = joinDetails(chapterName, formula.modelWritten && t('questions.modelWritten'));
  return (
    <Card accessibilityLabel={name}>
      <Column gap="none">
        <Text role="heading" variant="subheading">
          {name}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
      </Column>
      <RichText document={formula.expressionDocument} glyphs={glyphs} />
      {formula.note !== '' && (
        <RichText document={formula.noteDocument} glyphs={glyphs} size="small" />
      )}
      {isStaff && (
        <ItemActions
          name={name}
          onEdit={() => navigation.navigate('FormulaEditor', { chapterId, formulaId })}
          onRemove={() => deleteFormula.mutateAsync(formulaId)}
        />
      )}
    </Card>
  );
}
