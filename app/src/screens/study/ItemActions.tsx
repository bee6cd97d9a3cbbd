import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Row } from '../../components/Layout';

interface ItemActionsProps {
  name: string;
  onEdit?: () => void;
  onRemove: () => Promise<unknown>;
}

/** Staff's buttons under a formula, note or PDF. */
export function ItemActions({ name, onEdit, onRemove }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="flex-end" wrap>
      <ConfirmButton
        variant="plain"
        compact
        icon={Trash}
        label={t('common.remove')}
        accessibilityLabel={t('study.removeItem', { name })}
        dialog={{ message: t('study.removeMessage', { name }), destructive: true }}
        onConfirm={onRemove}
      />
      {onEdit && (
        <Button
          variant="outline"
          compact
          icon={Pencil}
          label={t('common.edit')}
          accessibilityLabel={t('study.editItem', { name })}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}
