import Flag from 'lucide-react-native/icons/flag';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { spacing } from '../../theme';
import type { TabScreenProps } from '../../types/navigation';
import { QuestionList } from './QuestionList';

export function QuestionBankScreen({ navigation }: TabScreenProps<'QuestionsTab'>): ReactElement {
  const { t } = useTranslation();
  const links = [
    {
      icon: Upload,
      label: t('questions.bank.import'),
      onPress: () => navigation.navigate('Import', { kind: 'questions' }),
    },
    {
      icon: Flag,
      label: t('challenges.title'),
      onPress: () => navigation.navigate('Challenges'),
    },
    {
      icon: ListTree,
      label: t('questions.syllabus.title'),
      onPress: () => navigation.navigate('Syllabus'),
    },
  ];
  return (
    <QuestionList
      title={t('questions.bank.title')}
      actions={
        <Button
          compact
          icon={Plus}
          label={t('common.new')}
          accessibilityLabel={t('questions.editor.newTitle')}
          onPress={() => navigation.navigate('QuestionEditor')}
        />
      }
      listHeader={
        <Row gap="none" wrap>
          {links.map(link => (
            <Button key={link.label} {...link} variant="plain" compact style={styles.link} />
          ))}
        </Row>
      }
      onPressQuestion={question =>
        navigation.navigate('QuestionEditor', { questionId: question.id })
      }
    />
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: spacing.sm } });
