import {
  libraryRoutes,
  type Material,
  type MaterialInput,
  type NoteFile,
  type NoteInput,
} from '@ankpath/core/contract/library';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { loadCachedFile, readCachedText, removeCachedFile } from '../../services/files';
import {
  fetchMaterials,
  listSavedMaterials,
  readStoredMaterials,
} from '../../services/libraryCache';
import { queryClient } from '../../services/queryClient';
import type { PickedFile } from '../../types/adapters';
import type { QueryResult } from './combineQueries';
import { invalidateLibrary } from './useLibrary';
import { useOfflineQuery } from './useOfflineQuery';

/** `uri` is local. `note` is null for a PDF. */
interface MaterialContent {
  uri: string;
  note: NoteFile | null;
}

interface PdfUpload {
  input: MaterialInput;
  file: PickedFile;
  onUploadProgress: (fraction: number) => void;
}

const materialKeys = {
  lists: ['materials', 'list'] as const,
  list: (chapterId: string) => ['materials', 'list', chapterId] as const,
  saved: ['materials', 'saved'] as const,
  content: (fileUrl: string) => ['materials', 'content', fileUrl] as const,
  source: (materialId: string | undefined) => ['materials', 'source', materialId] as const,
};

function invalidateMaterials(): void {
  void queryClient.invalidateQueries({ queryKey: materialKeys.lists });
  invalidateLibrary();
}

export function useMaterials(chapterId: string): QueryResult<Material[]> {
  return useOfflineQuery({
    queryKey: materialKeys.list(chapterId),
    fetchData: signal => fetchMaterials(chapterId, signal),
    readStoredData: () => readStoredMaterials(chapterId),
  });
}

/** The material that can be read offline. */
export function useSavedMaterials(): UseQueryResult<Material[]> {
  return useQuery({ queryKey: materialKeys.saved, queryFn: listSavedMaterials });
}

/** Reads the material from the file cache, and downloads it first if it is not there. */
export function useMaterialContent(
  { kind, fileUrl }: Material,
  onProgress: (fraction: number) => void,
): UseQueryResult<MaterialContent> {
  return useQuery({
    queryKey: materialKeys.content(fileUrl),
    async queryFn() {
      const uri = await loadCachedFile(fileUrl, onProgress);
      void queryClient.invalidateQueries({ queryKey: materialKeys.saved });
      const note = kind === 'note' ? (JSON.parse(await readCachedText(fileUrl)) as NoteFile) : null;
      return { uri, note };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Deletes the material's cached file, so that an open viewer downloads it again. */
export async function discardMaterialContent({ fileUrl }: Material): Promise<void> {
  await removeCachedFile(fileUrl);
  void queryClient.invalidateQueries({ queryKey: materialKeys.saved });
  await queryClient.resetQueries({ queryKey: materialKeys.content(fileUrl) });
}

/** The source of the note to edit, never from the cache. Null when `materialId` is undefined. */
export function useEditedNote(materialId: string | undefined): UseQueryResult<NoteInput | null> {
  return useQuery({
    queryKey: materialKeys.source(materialId),
    queryFn: ({ signal }) =>
      materialId ? api.call(libraryRoutes.getNote, { params: { id: materialId }, signal }) : null,
    gcTime: 0,
  });
}

/** Creates a note when `materialId` is undefined. */
export function useSaveNote(
  materialId: string | undefined,
): UseMutationResult<Material, Error, NoteInput> {
  return useMutation({
    mutationFn: input =>
      materialId
        ? api.call(libraryRoutes.updateNote, { params: { id: materialId }, input })
        : api.call(libraryRoutes.createNote, { input }),
    onSuccess: invalidateMaterials,
  });
}

export function useUploadPdf(): UseMutationResult<Material, Error, PdfUpload> {
  return useMutation({
    mutationFn: upload => api.call(libraryRoutes.uploadPdf, upload),
    onSuccess: invalidateMaterials,
  });
}

export function useDeleteMaterial(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: id => api.call(libraryRoutes.deleteMaterial, { params: { id } }),
    onSuccess: invalidateMaterials,
  });
}
