import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { hasErrorCode } from '../../../services/api/apiError';
import { spacing, useTheme } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import type { ChatMessage } from './useConversation';

interface ExchangeProps {
  message: ChatMessage;
  canRetry: boolean;
  onRetry: () => void;
}

/** A student's message, above its reply or its pending or failed state. */
export function Exchange({
  message: { text, status, reply, glyphs, error },
  canRetry,
  onRetry,
}: ExchangeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isModelFailure = error === undefined || hasErrorCode(error, 'model_unavailable');
  return (
    <Column aria-live="polite" style={styles.exchange}>
      <Card
        variant="ink"
        accessibilityLabel={t('study.mentor.yourMessage')}
        style={styles.question}
      >
        <Text color="onInk" selectable>
          {text}
        </Text>
      </Card>
      {reply && (
        <Card variant="highlight" accessibilityLabel={t('study.mentor.reply')} style={styles.reply}>
          <RichText document={reply.document} glyphs={glyphs} size="small" />
        </Card>
      )}
      {status === 'pending' && (
        <Row>
          <ActivityIndicator aria-hidden color={colors.textMuted} />
          <Text color="textMuted">{t('study.mentor.writing')}</Text>
        </Row>
      )}
      {status === 'failed' && (
        <Notice
          tone="wrong"
          title={t('study.mentor.failed')}
          message={isModelFailure ? t('study.mentor.failedMessage') : getErrorMessage(error)}
          action={{
            label: t('common.retry'),
            icon: RefreshCw,
            disabled: !canRetry,
            onPress: onRetry,
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  exchange: { paddingVertical: spacing.sm },
  question: { alignSelf: 'flex-end', maxWidth: '85%', padding: spacing.gap },
  reply: { marginRight: spacing.lg },
});
