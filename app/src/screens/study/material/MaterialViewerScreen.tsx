import type { Material } from '@ankpath/core/contract/library';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryState } from '../../../components/QueryState';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { useChapterName } from '../../../hooks/queries/useLibrary';
import {
  discardMaterialContent,
  useMaterialContent,
  useMaterials,
} from '../../../hooks/queries/useMaterials';
import { showErrorNotice } from '../../../services/notices';
import type { ScreenProps } from '../../../types/navigation';
import { PdfReader } from './PdfReader';

function MaterialReader({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const [fraction, setFraction] = useState(0);
  const query = useMaterialContent(material, setFraction);
  const progress = (
    <Column>
      <Text color="textMuted">{t('study.material.opening')}</Text>
      <ProgressBar fraction={fraction} label={t('study.material.opening')} />
    </Column>
  );
  return (
    <QueryState query={query} skeleton={progress} offlineMessage={t('study.material.notSaved')}>
      {({ uri, note }) =>
        note ? (
          <>
            {material.modelWritten && <Notice message={t('study.material.modelWritten')} />}
            <RichText document={note.document} glyphs={note.glyphs} />
          </>
        ) : (
          <PdfReader
            uri={uri}
            onDownloadAgain={() => discardMaterialContent(material).catch(showErrorNotice)}
          />
        )
      }
    </QueryState>
  );
}

export function MaterialViewerScreen({ route }: ScreenProps<'MaterialViewer'>): ReactElement {
  const { chapterId, materialId } = route.params;
  const { t } = useTranslation();
  const query = useMaterials(chapterId);
  const material = query.data?.find(({ id }) => id === materialId);
  return (
    <Page
      title={material?.title ?? t('study.material.title')}
      subtitle={useChapterName(chapterId)}
      background="plain"
      scroll={material?.kind !== 'pdf'}
    >
      <QueryState query={query}>
        {() =>
          material ? (
            <MaterialReader material={material} />
          ) : (
            <EmptyState message={t('study.material.removed')} />
          )
        }
      </QueryState>
    </Page>
  );
}
