import Joi from 'joi';
import { ALL_ROLES, declareReply, defineRoute, type EmptyReply } from './route';
import { collegeIdSchema, passwordSchema, type User } from './users';

export interface Credentials {
  collegeId: string;
  password: string;
}

export interface LoginInput extends Credentials {
  /** From any earlier sign-in on this device. Its failures are counted apart from strangers'. */
  deviceToken?: string;
}

export interface LoginReply {
  token: string;
  deviceToken: string;
  user: User;
}

export const credentialsSchema = Joi.object<Credentials>({
  collegeId: collegeIdSchema.required(),
  password: passwordSchema.required(),
});

// Looser than credentialsSchema: malformed credentials must get the same reply as wrong ones.
const loginSchema = Joi.object<LoginInput>({
  collegeId: Joi.string().trim().allow('').default(''),
  password: Joi.string().allow('').default(''),
  deviceToken: Joi.string().min(32).max(100),
});

export const authRoutes = {
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: loginSchema,
    reply: declareReply<LoginReply>(),
  }),
  logout: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    access: ALL_ROLES,
    reply: declareReply<EmptyReply>(),
  }),
  getCurrentUser: defineRoute({
    method: 'GET',
    path: '/me',
    access: ALL_ROLES,
    reply: declareReply<User>(),
  }),
};
