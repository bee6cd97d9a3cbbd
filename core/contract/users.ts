import Joi from 'joi';
import { idSchema, ROLES, streamSchema, type Role, type Stream, type Timestamp } from './common';
import { ADMINS, declareReply, defineRoute } from './route';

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

export const collegeIdSchema = Joi.string().trim().alphanum().min(4).max(20).label('College ID');
export const passwordSchema = Joi.string().min(8).max(200).label('Password');

const userFieldsSchema = Joi.object<UserInput>({
  collegeId: collegeIdSchema,
  name: Joi.string().trim().normalize().max(120).label('Name'),
  role: Joi.string()
    .valid(...ROLES)
    .label('Role'),
  stream: streamSchema.allow(null).label('Stream'),
  campusId: idSchema.allow(null).label('Campus'),
  headOffice: Joi.boolean(),
  batchIds: Joi.array().items(idSchema).max(200).unique().label('Batches'),
  password: passwordSchema,
});

export const newUserSchema = userFieldsSchema.fork(
  ['collegeId', 'name', 'role', 'password'],
  field => field.required(),
);

export const userRoutes = {
  createUser: defineRoute({
    method: 'POST',
    path: '/users',
    access: ADMINS,
    input: newUserSchema,
    reply: declareReply<User>(),
  }),
};
