import type { DeletionRequest } from '@ankpath/core/contract/deletion';
import Calendar from 'lucide-react-native/icons/calendar';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useApproveDeletion } from '../../hooks/queries/useDeletionRequests';
import { showSuccessNotice } from '../../services/notices';
import { formatDate } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { DenialSheet } from './DenialSheet';

export function RequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, name, collegeId, role, campusName, decidedAt, denialReason } = request;
  const [isDenying, setIsDenying] = useState(false);
  const approveDeletion = useApproveDeletion(id);

  async function approveRequest(): Promise<void> {
    await approveDeletion.mutateAsync();
    showSuccessNotice(t('requests.approved'));
  }

  const approvalDialog = {
    title: t('requests.approveTitle', { name }),
    message: t('requests.approveMessage', { collegeId }),
    confirmLabel: t('requests.approveConfirm'),
    destructive: true,
  };
  return (
    <Card title={name || t('requests.erasedUser')}>
      <IconText icon={IdCard}>
        {joinDetails(collegeId, t(`common.roles.${role}`), campusName ?? t('people.headOffice'))}
      </IconText>
      <IconText icon={Calendar}>
        {joinDetails(
          t('requests.askedOn', { date: formatDate(request.at) }),
          decidedAt && t('requests.decidedOn', { date: formatDate(decidedAt) }),
        )}
      </IconText>
      {denialReason !== null && (
        <Card variant="highlight" title={t('requests.reason')}>
          <Text>{denialReason}</Text>
        </Card>
      )}
      {request.status === 'pending' && (
        <Row>
          <Button
            grow
            variant="outline"
            label={t('requests.deny')}
            accessibilityLabel={`${t('requests.deny')}: ${name}`}
            onPress={() => setIsDenying(true)}
          />
          <ConfirmButton
            grow
            label={t('requests.approve')}
            accessibilityLabel={`${t('requests.approve')}: ${name}`}
            dialog={approvalDialog}
            onConfirm={approveRequest}
          />
        </Row>
      )}
      {isDenying && <DenialSheet request={request} onClose={() => setIsDenying(false)} />}
    </Card>
  );
}
