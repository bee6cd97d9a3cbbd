import { SETUP_MODES, type SetupMode } from '@ankpath/core/contract/practice';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing, type Tone } from '../../theme';
import { useGridCellStyle } from './useGridCellStyle';

interface TileStyle {
  icon: LucideIcon;
  tone: Tone | 'ink';
}

interface TileProps extends TileStyle {
  label: string;
  onPress: () => void;
}

const MODE_STYLES: Record<SetupMode, TileStyle> = {
  standard: { icon: Target, tone: 'ink' },
  ncert: { icon: BookOpen, tone: 'teal' },
  speed: { icon: Timer, tone: 'caution' },
  mhtcet: { icon: MapPin, tone: 'marked' },
  foundation: { icon: Sprout, tone: 'right' },
};

function Tile({ icon, tone, label, onPress }: TileProps): ReactElement {
  const cellStyle = useGridCellStyle(3);
  return (
    <Card onPress={onPress} style={[styles.tile, cellStyle]}>
      <IconDisc icon={icon} tone={tone} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function ModeTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="gap" align="stretch" wrap>
      {SETUP_MODES.map(mode => (
        <Tile
          {...MODE_STYLES[mode]}
          key={mode}
          label={t(`practice.modes.${mode}`)}
          onPress={() => navigation.navigate('PracticeSetup', { mode })}
        />
      ))}
      <Tile
        icon={MessageCircle}
        tone="info"
        label={t('practice.hub.mentor')}
        onPress={() => navigation.navigate('Mentor')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
