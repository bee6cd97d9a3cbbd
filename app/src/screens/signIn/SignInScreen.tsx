import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSessionStore } from '../../store/sessionStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const wasRevoked = useSessionStore(state => state.wasRevoked);
  return (
    <Page>
      <Column gap="lg" style={styles.content}>
        <Column align="center" justify="center" style={styles.brand}>
          <Logo size={88} />
          <Text role="heading" weight="bold" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text color="textMuted" align="center">
            {t('signIn.tagline')}
          </Text>
        </Column>
        {wasRevoked && <Notice message={t('signIn.revoked')} />}
        <SignInForm />
        <Column gap="none" justify="flex-end" style={styles.links}>
          <Text variant="caption" color="textMuted" align="center">
            {t('signIn.issuedByOffice')}
          </Text>
          <Row justify="center">
            <Button
              variant="plain"
              compact
              label={t('help.title')}
              onPress={() => navigation.navigate('Help')}
            />
            <Button
              variant="plain"
              compact
              label={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Row>
        </Column>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
  brand: { flexGrow: 2, paddingVertical: spacing.md },
  name: { fontSize: 30, lineHeight: 42 },
  links: { flexGrow: 1 },
});
