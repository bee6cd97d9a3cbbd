import Joi from 'joi';
import { idSchema, streamSchema, type List, type Stream } from './common';
import { ADMINS, declareReply, defineRoute, STAFF } from './route';

export interface CampusInput {
  name: string;
}

export interface Campus extends CampusInput {
  id: string;
}

export interface BatchInput {
  name: string;
  stream: Stream;
  year: number;
  campusId: string;
}

/** A batch never changes campus, because its members and tests belong to that campus. */
export type BatchChanges = Partial<Omit<BatchInput, 'campusId'>>;

export interface Batch extends BatchInput {
  id: string;
}

export interface BatchSummary extends Batch {
  campusName: string;
  studentCount: number;
}

const nameSchema = Joi.string().trim().normalize().max(80).required().label('Name');

export const campusSchema = Joi.object<CampusInput>({ name: nameSchema });

const batchKeys = {
  name: nameSchema,
  stream: streamSchema.required().label('Stream'),
  year: Joi.number().integer().min(2000).max(2100).required().label('Year'),
};

export const batchSchema = Joi.object<BatchInput>({
  ...batchKeys,
  campusId: idSchema.required().label('Campus'),
});

const batchChangesSchema = Joi.object<BatchChanges>(batchKeys)
  .fork(Object.keys(batchKeys), field => field.optional())
  .min(1)
  .messages({ 'object.min': 'Only the name, stream and year of a batch can be changed' });

export const campusRoutes = {
  listCampuses: defineRoute({
    method: 'GET',
    path: '/campuses',
    access: STAFF,
    reply: declareReply<List<Campus>>(),
  }),
  createCampus: defineRoute({
    method: 'POST',
    path: '/campuses',
    access: ADMINS,
    input: campusSchema,
    reply: declareReply<Campus>(),
  }),
  updateCampus: defineRoute({
    method: 'PATCH',
    path: '/campuses/:id',
    access: ADMINS,
    input: campusSchema,
    reply: declareReply<Campus>(),
  }),
  listBatches: defineRoute({
    method: 'GET',
    path: '/batches',
    access: STAFF,
    reply: declareReply<List<BatchSummary>>(),
  }),
  createBatch: defineRoute({
    method: 'POST',
    path: '/batches',
    access: ADMINS,
    input: batchSchema,
    reply: declareReply<Batch>(),
  }),
  updateBatch: defineRoute({
    method: 'PATCH',
    path: '/batches/:id',
    access: ADMINS,
    input: batchChangesSchema,
    reply: declareReply<Batch>(),
  }),
};
