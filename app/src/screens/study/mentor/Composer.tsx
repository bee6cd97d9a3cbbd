import { MAX_MESSAGE_LENGTH } from '@ankpath/core/contract/mentor';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldBox } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { TextInput } from '../../../components/TextInput';
import { CONTROL_HEIGHT } from '../../../theme';

interface ComposerProps {
  value: string;
  canSend: boolean;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function Composer({ value, canSend, onChange, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-end">
      <Column grow>
        <FieldBox hasError={false}>
          <TextInput
            aria-label={t('study.mentor.message')}
            placeholder={t('study.mentor.placeholder')}
            multiline
            maxLength={MAX_MESSAGE_LENGTH}
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
        </FieldBox>
      </Column>
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        label={t('study.mentor.send')}
        disabled={!canSend || value.trim() === ''}
        onPress={onSend}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 3 * CONTROL_HEIGHT } });
