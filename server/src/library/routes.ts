import { libraryRoutes, MAX_PDF_BYTES } from '@ankpath/core/contract/library';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { streamUploadedFile } from '../http/upload';
import { getLibrary } from './chapters';
import { createFormula, deleteFormula, getFormula, listFormulas, updateFormula } from './formulas';
import { deleteMaterial, listMaterials, readMaterialFile } from './materials';
import { createNote, getNote, updateNote } from './notes';
import { createPdf } from './pdfs';

export function addLibraryRoutes(router: Router, context: ServerContext): void {
  router.addRoute(libraryRoutes.getLibrary, ({ actor }) => getLibrary(context, actor));

  router.addRoute(libraryRoutes.listFormulas, ({ input }) => listFormulas(context, input));
  router.addRoute(libraryRoutes.getFormula, ({ params }) => getFormula(context, params.id));
  router.addRoute(libraryRoutes.createFormula, ({ input }) => createFormula(context, input));
  router.addRoute(libraryRoutes.updateFormula, ({ params, input }) =>
    updateFormula(context, params.id, input),
  );
  router.addRoute(libraryRoutes.deleteFormula, async ({ params }) => {
    await deleteFormula(context, params.id);
    return {};
  });

  router.addRoute(libraryRoutes.listMaterials, ({ params }) => listMaterials(context, params.id));
  router.addRoute(
    libraryRoutes.getMaterialFile,
    async ({ params, reply }) => {
      const { mediaType, sizeBytes, content } = await readMaterialFile(context, params.id);
      return reply.type(mediaType).header('content-length', sizeBytes).send(content);
    },
    // Compression would drop Content-Length, by which clients detect an interrupted download.
    { compress: false },
  );
  router.addRoute(libraryRoutes.uploadPdf, ({ actor, input, request }) =>
    createPdf(context, actor, input, streamUploadedFile(request, MAX_PDF_BYTES)),
  );
  router.addRoute(libraryRoutes.createNote, ({ actor, input }) =>
    createNote(context, actor, input),
  );
  router.addRoute(libraryRoutes.getNote, ({ params }) => getNote(context, params.id));
  router.addRoute(libraryRoutes.updateNote, ({ actor, params, input }) =>
    updateNote(context, actor, params.id, input),
  );
  router.addRoute(libraryRoutes.deleteMaterial, async ({ params }) => {
    await deleteMaterial(context, params.id);
    return {};
  });
}
