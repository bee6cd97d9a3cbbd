import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { setQuestionTextScale, usePreferencesStore } from '../../store/preferencesStore';
import { createStylesHook } from '../../theme';
import { formatPercent } from '../../utils/formatNumber';

const TEXT_SCALES = [1, 1.15, 1.3, 1.5];

interface AnswerControlsProps {
  isMarked: boolean;
  onToggleMark: () => void;
  onClear: () => void;
}

export const AnswerControls = memo(function AnswerControlsContent({
  isMarked,
  onToggleMark,
  onClear,
}: AnswerControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const markKey = isMarked ? 'unmark' : 'mark';
  return (
    <Row align="stretch">
      <Button
        label={t(isLargeText ? `player.${markKey}Short` : `player.${markKey}`)}
        icon={isMarked ? BookmarkCheck : Bookmark}
        variant="outline"
        grow
        style={isMarked && styles.marked}
        onPress={onToggleMark}
      />
      <Button label={t('player.clear')} variant="outline" style={styles.clear} onPress={onClear} />
    </Row>
  );
});

function TextSizeButton(): ReactElement {
  const { t } = useTranslation();
  const textScale = usePreferencesStore(state => state.questionTextScale);
  return (
    <IconButton
      icon={ALargeSmall}
      label={t('player.textSize', { percent: formatPercent(textScale * 100) })}
      variant="outline"
      onPress={() => setQuestionTextScale(TEXT_SCALES.find(scale => scale > textScale) ?? 1)}
    />
  );
}

interface NavigationControlsProps {
  isFirst: boolean;
  isLast: boolean;
  onMove: (step: 1 | -1) => void;
  onOpenPalette: () => void;
  onFinish: () => void;
}

export const NavigationControls = memo(function NavigationControlsContent({
  isFirst,
  isLast,
  onMove,
  onOpenPalette,
  onFinish,
}: NavigationControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previous')}
        variant="outline"
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={LayoutGrid}
        label={t('player.palette.title')}
        variant="outline"
        onPress={onOpenPalette}
      />
      <TextSizeButton />
      <Button
        label={t(isLast ? 'player.finish' : 'common.next')}
        trailingIcon={ChevronRight}
        grow
        onPress={isLast ? onFinish : () => onMove(1)}
      />
    </Row>
  );
});

const useStyles = createStylesHook(colors => ({
  marked: { borderColor: colors.tones.marked.text, backgroundColor: colors.tones.marked.soft },
  clear: { minWidth: 96 },
}));
