import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

export function AiBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="marked" icon={Sparkles} label={t('study.aiPowered')} />;
}
