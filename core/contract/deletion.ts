import Joi from 'joi';
import { pageQueryKeys, type List, type PageQuery, type Role, type Timestamp } from './common';
import { ADMINS, ALL_ROLES, declareReply, defineRoute } from './route';

export const DELETION_STATUSES = ['pending', 'done', 'denied'] as const;
export type DeletionStatus = (typeof DELETION_STATUSES)[number];

export interface DeletionRequest {
  id: string;
  userId: string;
  status: DeletionStatus;
  /** When the user asked. */
  at: Timestamp;
  decidedAt: Timestamp | null;
  denialReason: string | null;
  /** `name` and `collegeId` are empty once the user has been erased. */
  name: string;
  collegeId: string;
  role: Role;
  campusName: string | null;
}

export interface Denial {
  reason?: string;
}

export const denialSchema = Joi.object<Denial>({
  reason: Joi.string().trim().max(500).label('Reason'),
});

const requestQuerySchema = Joi.object<{ status?: DeletionStatus } & PageQuery>({
  ...pageQueryKeys,
  status: Joi.string().valid(...DELETION_STATUSES),
});

export const deletionRoutes = {
  getOwnRequest: defineRoute({
    method: 'GET',
    path: '/me/deletion-request',
    access: ALL_ROLES,
    reply: declareReply<{ request: DeletionRequest | null }>(),
  }),
  createRequest: defineRoute({
    method: 'POST',
    path: '/deletion-requests',
    access: ALL_ROLES,
    reply: declareReply<DeletionRequest>(),
  }),
  listRequests: defineRoute({
    method: 'GET',
    path: '/deletion-requests',
    access: ADMINS,
    input: requestQuerySchema,
    reply: declareReply<List<DeletionRequest>>(),
  }),
  approveRequest: defineRoute({
    method: 'POST',
    path: '/deletion-requests/:id/approve',
    access: ADMINS,
    reply: declareReply<DeletionRequest>(),
  }),
  denyRequest: defineRoute({
    method: 'POST',
    path: '/deletion-requests/:id/deny',
    access: ADMINS,
    input: denialSchema,
    reply: declareReply<DeletionRequest>(),
  }),
};
