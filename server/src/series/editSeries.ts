import type { EmptyReply } from '@ankpath/core/contract/route';
import type { Series, SeriesInput } from '@ankpath/core/contract/series';
import type { ServerContext } from '../context';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, NotFoundError } from '../http/errors';

class SeriesNameTakenError extends ConflictError {
  constructor() {
    super('name_taken', 'A series with this name already exists.', 'name');
  }
}

class SeriesInUseError extends ConflictError {
  constructor() {
    super('series_in_use', 'This series has tests or drafts, so it cannot be deleted.');
  }
}

export function createSeries({ db }: ServerContext, input: SeriesInput): Promise<Series> {
  return db
    .insertInto('series')
    .values(input)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new SeriesNameTakenError());
}

export async function updateSeries(
  { db }: ServerContext,
  seriesId: string,
  input: SeriesInput,
): Promise<Series> {
  try {
    return await db
      .updateTable('series')
      .set(input)
      .where('id', '=', seriesId)
      .returningAll()
      .executeTakeFirstOrThrow(() => new NotFoundError('series'));
  } catch (error) {
    throw isConstraintViolation(error, 'series_name_key') ? new SeriesNameTakenError() : error;
  }
}

export async function deleteSeries({ db }: ServerContext, seriesId: string): Promise<EmptyReply> {
  try {
    await db
      .deleteFrom('series')
      .where('id', '=', seriesId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('series'));
    return {};
  } catch (error) {
    throw isConstraintViolation(error, 'tests_series_id_fkey') ? new SeriesInUseError() : error;
  }
}
