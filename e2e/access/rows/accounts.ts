import { authRoutes } from '@ankpath/core/contract/auth';
import { campusRoutes } from '@ankpath/core/contract/campuses';
import { systemRoutes } from '@ankpath/core/contract/system';
import { userRoutes } from '@ankpath/core/contract/users';
import { generateSuffix, TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { ALL_CALLERS, ALL_STAFF, ALL_USERS, type AccessRow } from '../accessRow';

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
];
