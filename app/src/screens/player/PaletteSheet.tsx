import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PersistentSheet } from '../../components/Sheet';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { DeferredPaletteBody } from './PaletteBody';

interface PaletteFooterProps {
  onSubmit: () => void;
  onLeave: () => void;
}

const PaletteFooter = memo(function PaletteFooterContent({
  onSubmit,
  onLeave,
}: PaletteFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Button label={t('player.leave.open')} variant="outline" onPress={onLeave} />
      <Button label={t('player.submit.confirm')} grow onPress={onSubmit} />
    </Row>
  );
});

interface PaletteSheetProps extends PaletteFooterProps {
  visible: boolean;
  title: string;
  attempt: LocalAttempt;
  onClose: () => void;
}

export const PaletteSheet = memo(function PaletteSheetContent({
  attempt,
  onSubmit,
  onLeave,
  ...sheetProps
}: PaletteSheetProps): ReactElement {
  return (
    <PersistentSheet
      {...sheetProps}
      footer={<PaletteFooter onSubmit={onSubmit} onLeave={onLeave} />}
      scroll={false}
    >
      <DeferredPaletteBody
        visible={sheetProps.visible}
        attempt={attempt}
        onClose={sheetProps.onClose}
      />
    </PersistentSheet>
  );
});
