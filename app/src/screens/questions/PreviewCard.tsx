import type { QuestionPreview } from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InlineQueryState } from '../../components/InlineQueryState';
import { Text } from '../../components/Text';

interface PreviewCardProps {
  query: UseQueryResult<WithGlyphs<QuestionPreview>>;
  children: (preview: WithGlyphs<QuestionPreview>) => ReactNode;
}

export function PreviewCard({ query, children }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('questions.editor.preview')} accessibilityLabel={t('questions.editor.preview')}>
      <InlineQueryState query={query}>
        {preview =>
          preview.documents.stem.length > 0 || preview.documents.solution.length > 0 ? (
            children(preview)
          ) : (
            <Text color="textMuted">{t('questions.editor.previewEmpty')}</Text>
          )
        }
      </InlineQueryState>
    </Card>
  );
}
