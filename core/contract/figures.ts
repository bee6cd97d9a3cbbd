import { ALL_ROLES, declareReply, defineRoute, STAFF, type FileReply } from './route';

export const MAX_FIGURE_BYTES = 10 * 1024 * 1024;

/** Text places an uploaded figure with `![description](figure:ID)`. */
export const FIGURE_URL_PREFIX = 'figure:';

export interface Figure {
  id: string;
  /** In pixels, after resizing. */
  width: number;
  height: number;
}

export const figureRoutes = {
  uploadFigure: defineRoute({
    method: 'POST',
    path: '/figures',
    access: STAFF,
    upload: { maxBytes: MAX_FIGURE_BYTES },
    reply: declareReply<Figure>(),
  }),
  getFigure: defineRoute({
    method: 'GET',
    path: '/figures/:id',
    access: ALL_ROLES,
    reply: declareReply<FileReply>(),
  }),
};
