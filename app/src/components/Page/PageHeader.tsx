import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_DENSE_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const BUTTON_ICONS = { menu: Menu, back: ChevronLeft, close: X };
const TITLE_VARIANTS = { menu: 'title', back: 'heading', close: 'subheading' } as const;

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  navigationButton: keyof typeof BUTTON_ICONS;
  /** Replaces going back. */
  onBack?: () => void;
  /** Stands between the navigation button and the title. */
  titleLeading?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  navigationButton,
  onBack,
  titleLeading,
  actions,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const align = navigationButton === 'back' ? 'center' : 'left';
  const openMenu = (): void => navigation.navigate('Menu');
  return (
    <Row gap="none" style={styles.header}>
      <IconButton
        icon={BUTTON_ICONS[navigationButton]}
        label={t(`common.${navigationButton}`)}
        onPress={navigationButton === 'menu' ? openMenu : (onBack ?? navigation.goBack)}
      />
      <Row grow>
        {titleLeading}
        <Column gap="none" grow>
          <Text
            role="heading"
            variant={subtitle === undefined ? TITLE_VARIANTS[navigationButton] : 'subheading'}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="textMuted"
              align={align}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="xs" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the button's icon, not its touch target, with the content.
  header: { minHeight: 48, marginLeft: -spacing.gap },
  actions: { minWidth: MIN_TOUCH_SIZE - spacing.gap, paddingLeft: spacing.sm },
});
