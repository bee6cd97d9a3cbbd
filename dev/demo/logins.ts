import type { Role, Stream } from '@ankpath/core/contract/common';

/** The password of every person in the demo college. */
export const DEMO_PASSWORD = 'ankpath-demo';

export interface DemoLogin {
  collegeId: string;
  name: string;
  role: Role;
  description: string;
}

export const STUDENT_LOGINS: Record<Stream, DemoLogin> = {
  JEE: { collegeId: 'JEE001', name: 'Asha Patil', role: 'student', description: 'JEE student' },
  NEET: {
    collegeId: 'NEET001',
    name: 'Imran Shaikh',
    role: 'student',
    description: 'NEET student',
  },
  MHTCET: {
    collegeId: 'CET001',
    name: 'Sneha Jadhav',
    role: 'student',
    description: 'MHT-CET student',
  },
  Foundation: {
    collegeId: 'FND001',
    name: 'Dev Mehta',
    role: 'student',
    description: 'Foundation student',
  },
};

export const TEACHER_LOGIN: DemoLogin = {
  collegeId: 'TEACHER1',
  name: 'Ravi Kulkarni',
  role: 'teacher',
  description: 'Teacher, Pune',
};
export const ADMIN_LOGIN: DemoLogin = {
  collegeId: 'ADMIN1',
  name: 'Farah Khan',
  role: 'admin',
  description: 'Campus admin, Pune',
};
export const HEAD_OFFICE_LOGIN: DemoLogin = {
  collegeId: 'HEADOFFICE',
  name: 'Meera Iyer',
  role: 'admin',
  description: 'Head-office admin',
};

export const DEMO_LOGINS: DemoLogin[] = [
  ...Object.values(STUDENT_LOGINS),
  TEACHER_LOGIN,
  ADMIN_LOGIN,
  HEAD_OFFICE_LOGIN,
];
