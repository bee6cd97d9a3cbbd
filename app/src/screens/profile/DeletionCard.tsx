import type { DeletionRequest } from '@ankpath/core/contract/deletion';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { IconText } from '../../components/IconText';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRequestDeletion } from '../../hooks/queries/useDeletionRequests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatDate } from '../../utils/formatTime';

interface DeletionCardProps {
  /** The user's latest request. */
  request: DeletionRequest | null;
}

export function DeletionCard({ request }: DeletionCardProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const requestDeletion = useRequestDeletion();
  if (request?.status === 'pending') {
    return (
      <Card title={t('profile.deletion.title')}>
        <Notice
          icon={Clock}
          title={t('profile.deletion.pendingTitle')}
          message={t('profile.deletion.pendingMessage', { date: formatDate(request.at) })}
        />
      </Card>
    );
  }
  const dialog = {
    title: t('profile.deletion.confirmTitle'),
    message: t('profile.deletion.confirmMessage'),
    confirmLabel: t('profile.deletion.send'),
    destructive: true,
  };
  return (
    <Card title={t('profile.deletion.title')}>
      {request?.decidedAt && (
        <Notice
          tone="caution"
          title={t('profile.deletion.deniedTitle', { date: formatDate(request.decidedAt) })}
          message={request.denialReason ?? t('profile.deletion.noReason')}
        />
      )}
      <Text color="textMuted">{t('profile.deletion.intro')}</Text>
      <ConfirmButton
        variant="outline"
        icon={Trash2}
        label={t('profile.deletion.request')}
        dialog={dialog}
        onConfirm={requestDeletion.mutateAsync}
      >
        <IconText icon={UserX} variant="body" color="text">
          {t('profile.deletion.account')}
        </IconText>
        <IconText icon={FileText} variant="body" color="text">
          {t(role === 'student' ? 'profile.deletion.studentData' : 'profile.deletion.staffData')}
        </IconText>
        <IconText icon={TriangleAlert} variant="body" color="text">
          {t('profile.deletion.permanent')}
        </IconText>
      </ConfirmButton>
    </Card>
  );
}
