import { importRoutes, type Import } from '@ankpath/core/contract/imports';
import { readWorkbook } from '@ankpath/server/imports/spreadsheets/readWorkbook';
import type { TestUser } from './accounts';
import type { TestServer } from './testServer';

export const USER_HEADER = 'College ID,Name,Role,Stream,Campus,Batches';
export const QUESTION_HEADER =
  'Subject,Chapter,Topic,Type,Question,A,B,C,D,Answer,Solution,Difficulty,Mode';

export function createCsvFile(...lines: string[]): File {
  return new File([lines.join('\n')], 'import.csv');
}

/** Applies a previewed import and runs its job. */
export async function completeImport(
  server: TestServer,
  uploader: TestUser,
  id: string,
): Promise<Import> {
  await uploader.call(importRoutes.applyImport, { params: { id } });
  await server.runDueJobs();
  return uploader.call(importRoutes.getImport, { params: { id } });
}

export async function importUsers(
  server: TestServer,
  admin: TestUser,
  ...lines: string[]
): Promise<Import> {
  const { id } = await admin.call(importRoutes.previewUsers, {
    file: createCsvFile(USER_HEADER, ...lines),
  });
  return completeImport(server, admin, id);
}

export async function parsePasswordSheet(
  workbook: Buffer,
): Promise<{ collegeId: string; name: string; password: string }[]> {
  const [sheet] = await readWorkbook(workbook);
  return (sheet?.rows ?? [])
    .slice(1)
    .map(({ cells: [collegeId = '', name = '', password = ''] }) => ({
      collegeId,
      name,
      password,
    }));
}
