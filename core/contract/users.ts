import Joi from 'joi';
import {
  idSchema,
  pageQueryKeys,
  ROLES,
  searchSchema,
  streamSchema,
  type List,
  type PageQuery,
  type Role,
  type Stream,
  type Timestamp,
} from './common';
import { ADMINS, ALL_ROLES, declareReply, defineRoute } from './route';

const MAX_BATCHES_PER_REQUEST = 200;
export const MAX_USERS_PER_ASSIGNMENT = 5_000;

export interface User {
  id: string;
  collegeId: string;
  name: string;
  role: Role;
  /** Null only for staff. */
  stream: Stream | null;
  /** Null only for head office. */
  campusId: string | null;
  campusName: string | null;
  headOffice: boolean;
  batchIds: string[];
  /** In the order of `batchIds`. */
  batchNames: string[];
  active: boolean;
  /** True until the user replaces the password that the office issued. */
  hasIssuedPassword: boolean;
  showNameOnLeaderboard: boolean;
  createdAt: Timestamp;
}

export interface UserInput {
  collegeId: string;
  name: string;
  role: Role;
  stream?: Stream | null;
  campusId?: string | null;
  headOffice?: boolean;
  batchIds?: string[];
  password: string;
}

export type UserFields = Omit<UserInput, 'password'>;

/** A `password` here is a reset: it ends the user's sessions. */
export type UserChanges = Partial<UserInput> & { active?: boolean };

export interface UserFilters {
  /** Every word must occur in the name or the college ID. */
  search?: string;
  role?: Role;
  stream?: Stream;
  campusId?: string;
  batchId?: string;
  active?: boolean;
}

export const BATCH_ACTIONS = ['add', 'replace', 'remove'] as const;
export type BatchAction = (typeof BATCH_ACTIONS)[number];

export interface BatchAssignment {
  userIds: string[];
  batchIds: string[];
  action: BatchAction;
}

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export type Preferences = Pick<User, 'showNameOnLeaderboard'>;

export const collegeIdSchema = Joi.string().trim().alphanum().min(4).max(20).label('College ID');
export const passwordSchema = Joi.string().min(8).max(200).label('Password');

const roleSchema = Joi.string().valid(...ROLES);
const batchIdsSchema = Joi.array()
  .items(idSchema)
  .max(MAX_BATCHES_PER_REQUEST)
  .unique()
  .label('Batches');

const userKeys = {
  collegeId: collegeIdSchema,
  name: Joi.string().trim().normalize().max(120).label('Name'),
  role: roleSchema.label('Role'),
  stream: streamSchema.allow(null).label('Stream'),
  campusId: idSchema.allow(null).label('Campus'),
  headOffice: Joi.boolean(),
  batchIds: batchIdsSchema,
  password: passwordSchema,
};

/** A complete user, with the password left optional. */
export const userSchema = Joi.object<UserInput>(userKeys).fork(
  ['collegeId', 'name', 'role'],
  field => field.required(),
);

export const newUserSchema = userSchema.fork('password', field => field.required());

export const passwordChangeSchema = Joi.object<PasswordChange>({
  currentPassword: Joi.string().max(200).required().label('Current password'),
  newPassword: passwordSchema
    .invalid(Joi.ref('currentPassword'))
    .required()
    .label('New password')
    .messages({ 'any.invalid': 'The new password must differ from the current one' }),
});

const userQuerySchema = Joi.object<UserFilters & PageQuery>({
  ...pageQueryKeys,
  search: searchSchema.normalize(),
  role: roleSchema,
  stream: streamSchema,
  campusId: idSchema,
  batchId: idSchema,
  active: Joi.boolean(),
});

export const batchAssignmentSchema = Joi.object<BatchAssignment>({
  userIds: Joi.array()
    .items(idSchema)
    .min(1)
    .max(MAX_USERS_PER_ASSIGNMENT)
    .unique()
    .required()
    .label('People'),
  batchIds: batchIdsSchema.min(1).required(),
  action: Joi.string()
    .valid(...BATCH_ACTIONS)
    .required(),
});

export const userRoutes = {
  listUsers: defineRoute({
    method: 'GET',
    path: '/users',
    access: ADMINS,
    input: userQuerySchema,
    reply: declareReply<List<User>>(),
  }),
  getUser: defineRoute({
    method: 'GET',
    path: '/users/:id',
    access: ADMINS,
    reply: declareReply<User>(),
  }),
  createUser: defineRoute({
    method: 'POST',
    path: '/users',
    access: ADMINS,
    input: newUserSchema,
    reply: declareReply<User>(),
  }),
  updateUser: defineRoute({
    method: 'PATCH',
    path: '/users/:id',
    access: ADMINS,
    input: Joi.object<UserChanges>({ ...userKeys, active: Joi.boolean() }),
    reply: declareReply<User>(),
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/users/:id/password-reset',
    access: ADMINS,
    reply: declareReply<{ password: string }>(),
  }),
  assignBatches: defineRoute({
    method: 'POST',
    path: '/batch-assignments',
    access: ADMINS,
    input: batchAssignmentSchema,
    reply: declareReply<{ userCount: number }>(),
  }),
  updatePreferences: defineRoute({
    method: 'PATCH',
    path: '/me',
    access: ALL_ROLES,
    input: Joi.object<Preferences>({ showNameOnLeaderboard: Joi.boolean().required() }),
    reply: declareReply<User>(),
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/me/password',
    access: ALL_ROLES,
    input: passwordChangeSchema,
    reply: declareReply<User>(),
  }),
};
