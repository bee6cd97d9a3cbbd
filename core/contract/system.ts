import { declareReply, defineRoute } from './route';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    access: 'public',
    reply: declareReply<{ status: 'ready' }>(),
  }),
};
