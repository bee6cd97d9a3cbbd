import { deletionRoutes } from '@ankpath/core/contract/deletion';
import { ALL_ADMINS, ALL_USERS, type AccessRow } from '../accessRow';

export const rows: AccessRow[] = [
  { route: deletionRoutes.getOwnRequest, allowed: ALL_USERS },
  { route: deletionRoutes.createRequest, allowed: ALL_USERS },
  { route: deletionRoutes.listRequests, allowed: ALL_ADMINS },
  ...[deletionRoutes.approveRequest, deletionRoutes.denyRequest].map((route): AccessRow => ({
    route,
    allowed: ['admin', 'headOffice'],
    async prepare({ college }) {
      const { id } = await college.student.call(deletionRoutes.createRequest);
      return { params: { id } };
    },
  })),
];
