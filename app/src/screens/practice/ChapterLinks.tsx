import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface ChapterLinksProps {
  chapterId: string;
  grow?: boolean;
  /** Called before navigating, so that a sheet can close. */
  onNavigate?: () => void;
}

/** The Formulas and Notes buttons, for a Row. */
export function ChapterLinks({ chapterId, grow, onNavigate }: ChapterLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  function openScreen(name: 'ChapterFormulas' | 'ChapterMaterial'): void {
    onNavigate?.();
    navigation.navigate(name, { chapterId });
  }

  return (
    <>
      <Button
        variant="outline"
        grow={grow || isLargeText}
        label={t('practice.topic.formulas')}
        onPress={() => openScreen('ChapterFormulas')}
      />
      <Button
        variant="outline"
        grow={grow || isLargeText}
        label={t('practice.topic.notes')}
        onPress={() => openScreen('ChapterMaterial')}
      />
    </>
  );
}
