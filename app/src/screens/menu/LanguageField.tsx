import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/ChoiceField';
import { LANGUAGES } from '../../i18n';
import { setLanguage } from '../../store/preferencesStore';

export function LanguageField(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <ChoiceField
      label={t('menu.language')}
      hint={t('menu.languageHint')}
      options={LANGUAGES.map(value => ({ value, label: t('menu.languageName', { lng: value }) }))}
      value={LANGUAGES.find(language => language === i18n.language)}
      onChange={setLanguage}
    />
  );
}
