import { importRoutes } from '@ankpath/core/contract/imports';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import {
  createCsvFile,
  importUsers,
  QUESTION_HEADER,
  USER_HEADER,
} from '@ankpath/dev/testing/imports';
import { ALL_ADMINS, ALL_STAFF, type AccessRow } from '../accessRow';

const buildUserLine = () => `N${generateSuffix()},Kabir Shah,Student,JEE,,`;

export const rows: AccessRow[] = [
  { route: importRoutes.getUserTemplate, allowed: ALL_ADMINS },
  { route: importRoutes.getQuestionTemplate, allowed: ALL_STAFF },
  { route: importRoutes.listImports, allowed: ALL_STAFF },
  {
    route: importRoutes.previewUsers,
    allowed: ALL_ADMINS,
    prepare: () => ({ file: createCsvFile(USER_HEADER, buildUserLine()) }),
  },
  {
    route: importRoutes.previewQuestions,
    allowed: ALL_STAFF,
    prepare: () => ({ file: createCsvFile(QUESTION_HEADER, 'Physics') }),
  },
  ...[
    importRoutes.getImport,
    importRoutes.applyImport,
    importRoutes.downloadPasswordSheet,
    importRoutes.reissuePasswords,
  ].map((route): AccessRow => ({
    route,
    allowed: ['admin'],
    async prepare({ server, college }) {
      const { id } = await importUsers(server, college.admin, buildUserLine());
      return { params: { id } };
    },
  })),
];
