import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { APPEARANCES, setAppearance, usePreferencesStore } from '../../store/preferencesStore';
import type { ScreenProps } from '../../types/navigation';
import { LanguageField } from './LanguageField';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const appearance = usePreferencesStore(state => state.appearance);
  return (
    <Page title={t('common.menu')}>
      <Card>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={t('menu.profile')}
          subtitle={`${user.name} · ${t(`common.roles.${user.role}`)}`}
          onPress={() => navigation.navigate('Profile')}
        />
      </Card>
      <Card>
        <ChoiceField
          label={t('menu.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`menu.appearances.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
      <Card>
        <LanguageField />
      </Card>
      <Card>
        <ListRow
          icon={CircleQuestionMark}
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <Divider />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </Page>
  );
}
