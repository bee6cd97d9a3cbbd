import { importRoutes, MAX_IMPORT_BYTES } from '@ankpath/core/contract/imports';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';
import { applyImport } from './applyImport';
import { getImport, listImports } from './importRecords';
import { consumePasswordSheet } from './passwordSheet';
import { previewImport } from './previewImport';
import { questionImporter } from './questionImporter';
import { reissuePasswords } from './reissuePasswords';
import { sendWorkbook } from './spreadsheets/writeWorkbook';
import { createQuestionTemplate, createUserTemplate } from './templates';
import { userImporter } from './userImporter';

export function addImportRoutes(router: Router, context: ServerContext): void {
  router.addRoute(importRoutes.getUserTemplate, async ({ actor, reply }) =>
    sendWorkbook(reply, 'people-template.xlsx', await createUserTemplate(context, actor)),
  );
  router.addRoute(importRoutes.getQuestionTemplate, async ({ actor, reply }) =>
    sendWorkbook(reply, 'questions-template.xlsx', await createQuestionTemplate(context, actor)),
  );
  router.addRoute(importRoutes.previewUsers, async ({ actor, request }) => {
    const content = await readUploadedFile(request, MAX_IMPORT_BYTES);
    return previewImport(context, actor, userImporter, content);
  });
  router.addRoute(importRoutes.previewQuestions, async ({ actor, request }) => {
    const content = await readUploadedFile(request, MAX_IMPORT_BYTES);
    return previewImport(context, actor, questionImporter, content);
  });
  router.addRoute(importRoutes.listImports, ({ actor, input }) =>
    listImports(context, actor, input),
  );
  router.addRoute(importRoutes.getImport, ({ actor, params }) =>
    getImport(context, actor, params.id),
  );
  router.addRoute(importRoutes.applyImport, ({ actor, params }) =>
    applyImport(context, actor, params.id),
  );
  router.addRoute(
    importRoutes.downloadPasswordSheet,
    async ({ actor, params, reply }) =>
      sendWorkbook(reply, 'passwords.xlsx', await consumePasswordSheet(context, actor, params.id)),
    // A HEAD request would run the handler, and use up the one download.
    { exposeHeadRoute: false },
  );
  router.addRoute(importRoutes.reissuePasswords, ({ actor, params }) =>
    reissuePasswords(context, actor, params.id),
  );
}
