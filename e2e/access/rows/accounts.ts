import { authRoutes } from '@ankpath/core/contract/auth';
import { campusRoutes } from '@ankpath/core/contract/campuses';
import { systemRoutes } from '@ankpath/core/contract/system';
import { userRoutes } from '@ankpath/core/contract/users';
import { generateSuffix, TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { ALL_ADMINS, ALL_CALLERS, ALL_STAFF, ALL_USERS, type AccessRow } from '../accessRow';

export const rows: AccessRow[] = [
  { route: systemRoutes.getHealth, allowed: ALL_CALLERS },
  {
    route: authRoutes.login,
    allowed: ALL_CALLERS,
    prepare: ({ college }) => ({
      input: { collegeId: college.student.collegeId, password: TEST_PASSWORD },
    }),
  },
  { route: authRoutes.logout, allowed: ALL_USERS },
  { route: authRoutes.getCurrentUser, allowed: ALL_USERS },
  { route: campusRoutes.listCampuses, allowed: ALL_STAFF },
  {
    route: campusRoutes.createCampus,
    allowed: ['headOffice'],
    prepare: () => ({ input: { name: `Nashik ${generateSuffix()}` } }),
  },
  { route: campusRoutes.listBatches, allowed: ALL_STAFF },
  {
    route: campusRoutes.createBatch,
    allowed: ['admin', 'headOffice'],
    prepare: ({ college }) => ({
      input: { name: 'NEET 2028', stream: 'NEET', year: 2028, campusId: college.campus.id },
    }),
  },
  {
    route: userRoutes.createUser,
    allowed: ['admin', 'headOffice'],
    prepare: ({ college }) => ({
      input: {
        collegeId: `N${generateSuffix()}`,
        name: 'Kabir Shah',
        role: 'student',
        stream: 'JEE',
        campusId: college.campus.id,
        batchIds: [college.batch.id],
        password: TEST_PASSWORD,
      },
    }),
  },
  {
    route: campusRoutes.updateCampus,
    allowed: ['headOffice'],
    prepare: ({ college }) => ({
      params: { id: college.campus.id },
      input: { name: `Satara ${generateSuffix()}` },
    }),
  },
  {
    route: campusRoutes.updateBatch,
    allowed: ['admin', 'headOffice'],
    prepare: ({ college }) => ({ params: { id: college.batch.id }, input: { year: 2028 } }),
  },
  { route: userRoutes.listUsers, allowed: ALL_ADMINS },
  ...[userRoutes.getUser, userRoutes.resetPassword].map((route): AccessRow => ({
    route,
    allowed: ['admin', 'headOffice'],
    prepare: ({ college }) => ({ params: { id: college.student.id } }),
  })),
  {
    route: userRoutes.updateUser,
    allowed: ['admin', 'headOffice'],
    prepare: ({ college }) => ({ params: { id: college.student.id }, input: { name: 'Asha Rao' } }),
  },
  {
    route: userRoutes.assignBatches,
    allowed: ['admin', 'headOffice'],
    prepare: ({ college }) => ({
      input: { userIds: [college.student.id], batchIds: [college.batch.id], action: 'remove' },
    }),
  },
  {
    route: userRoutes.updatePreferences,
    allowed: ALL_USERS,
    prepare: () => ({ input: { showNameOnLeaderboard: true } }),
  },
  {
    route: userRoutes.changePassword,
    allowed: ALL_USERS,
    prepare: () => ({ input: { currentPassword: TEST_PASSWORD, newPassword: 'my-own-password' } }),
  },
];
