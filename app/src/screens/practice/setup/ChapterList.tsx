import type { Stream } from '@ankpath/core/contract/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { createStylesHook, radii, spacing } from '../../../theme';
import { OptionRow } from './OptionRow';
import type { ChapterOption } from './setupOptions';

interface ChapterSelection {
  chapterId?: string;
  topicId?: string;
}

interface ChapterListProps extends ChapterSelection {
  chapters: ChapterOption[];
  stream: Stream | null;
  onSelect: (selection: ChapterSelection) => void;
}

/** The selected chapter opens to show its topics. */
export function ChapterList({
  chapters,
  stream,
  chapterId,
  topicId,
  onSelect,
}: ChapterListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function getStreamNote(chapter: ChapterOption): string | undefined {
    return stream && !chapter.streams.includes(stream)
      ? t('practice.setup.outsideStream', { stream: t(`common.streams.${stream}`) })
      : undefined;
  }

  return (
    <Field label={t('practice.setup.chapter')}>
      <Card style={styles.card}>
        {chapters.map(chapter => (
          <View
            key={chapter.id}
            style={[styles.chapter, chapter.id === chapterId && styles.selected]}
          >
            <OptionRow
              option={chapter}
              note={getStreamNote(chapter)}
              isSelected={chapter.id === chapterId}
              onPress={() => onSelect({ chapterId: chapter.id })}
            />
            {chapter.id === chapterId && (
              <View role="radiogroup" aria-label={t('practice.setup.topic')} style={styles.topics}>
                <OptionRow
                  option={{ ...chapter, name: t('practice.setup.allTopics') }}
                  isSelected={topicId === undefined}
                  onPress={() => onSelect({ chapterId })}
                />
                {chapter.topics.map(topic => (
                  <OptionRow
                    key={topic.id}
                    option={topic}
                    isSelected={topic.id === topicId}
                    onPress={() => onSelect({ chapterId, topicId: topic.id })}
                  />
                ))}
              </View>
            )}
          </View>
        ))}
      </Card>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: 0, padding: spacing.sm },
  chapter: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.tile },
  selected: { backgroundColor: colors.highlight },
  topics: { paddingLeft: spacing.xl, paddingBottom: spacing.xs },
}));
