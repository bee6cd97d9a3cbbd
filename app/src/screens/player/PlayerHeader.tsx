import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { ExamTimer } from './ExamTimer';
import type { PaperSection } from './paperSections';
import { SaveIndicator } from './SaveIndicator';

interface PlayerHeaderProps {
  attempt: LocalAttempt;
  sections: PaperSection[];
  section: PaperSection;
  onSelectSection: (startIndex: number) => void;
  onSubmit: () => void;
}

export const PlayerHeader = memo(function PlayerHeaderContent({
  attempt,
  sections,
  section,
  onSelectSection,
  onSubmit,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const saveIndicator = <SaveIndicator attempt={attempt} />;
  return (
    <Column gap="gap">
      <Row justify="space-between">
        <ExamTimer attempt={attempt} />
        {!isLargeText && saveIndicator}
        <Button label={t('player.submit.open')} variant="outline" compact onPress={onSubmit} />
      </Row>
      {isLargeText && <Row>{saveIndicator}</Row>}
      {sections.length > 1 && (
        <SegmentedTabs
          options={sections.map(({ name, startIndex }) => ({ value: startIndex, label: name }))}
          value={section.startIndex}
          onChange={onSelectSection}
        />
      )}
    </Column>
  );
});
