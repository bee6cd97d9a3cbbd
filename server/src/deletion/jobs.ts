import type { Job } from '../jobs/job';
import { deleteUserRecords } from './eraseUser';

/** Deletes what a request of the user wrote after the erasure, having been authenticated before it. */
const repeatErasureJob: Job = {
  name: 'repeatErasure',
  async findDueIds({ db, clock }) {
    const requests = await db
      .selectFrom('deletionRequests')
      .select('id')
      .where('repeatErasureAt', '<=', clock.now())
      .execute();
    return requests.map(request => request.id);
  },
  run: (context, requestId) =>
    context.db.transaction().execute(async db => {
      const request = await db
        .updateTable('deletionRequests')
        .set({ repeatErasureAt: null })
        .where('id', '=', requestId)
        .where('repeatErasureAt', '<=', context.clock.now())
        .returning('userId')
        .executeTakeFirst();
      if (request) {
        await deleteUserRecords(db, request.userId);
      }
    }),
};

export const DELETION_JOBS: Job[] = [repeatErasureJob];
