import type { Batch } from '@ankpath/core/contract/campuses';
import { STREAMS, type Stream } from '@ankpath/core/contract/common';
import type { User, UserInput } from '@ankpath/core/contract/users';
import { createBatch } from '@ankpath/server/accounts/batches';
import { createCampus } from '@ankpath/server/accounts/campuses';
import { hashPassword } from '@ankpath/server/accounts/passwords';
import { insertUser } from '@ankpath/server/accounts/users';
import type { ServerContext } from '@ankpath/server/context';
import {
  ADMIN_LOGIN,
  DEMO_PASSWORD,
  HEAD_OFFICE_LOGIN,
  STUDENT_LOGINS,
  TEACHER_LOGIN,
} from './logins';
import { drawItem } from './random';

const CAMPUSES: { name: string; code: string; streams: readonly Stream[] }[] = [
  { name: 'Pune', code: 'PN', streams: STREAMS },
  { name: 'Nagpur', code: 'NG', streams: ['JEE', 'NEET'] },
  { name: 'Hyderabad', code: 'HY', streams: ['JEE', 'NEET'] },
];

const BATCHES: Record<Stream, { name: string; studentCount: number }> = {
  JEE: { name: 'JEE', studentCount: 45 },
  NEET: { name: 'NEET', studentCount: 40 },
  MHTCET: { name: 'MHT-CET', studentCount: 20 },
  Foundation: { name: 'Foundation', studentCount: 15 },
};

const FIRST_NAMES =
  'Aarav Aditi Anika Arjun Diya Farhan Gauri Harsh Ishita Kabir Kavya Manav Neha Nikhil Pooja Pranav Riya Rohan Sana Tanvi Varun Yash Zoya'.split(
    ' ',
  );
const SURNAMES =
  'Bhosale Chavan Das Deshmukh Fernandes Gill Gupta Joshi Kamble Menon Naidu Nair Pawar Qureshi Rao Reddy Sharma Shinde Singh Verma'.split(
    ' ',
  );

type Identity = Pick<UserInput, 'collegeId' | 'name' | 'role'>;
type Assignment = Pick<UserInput, 'stream' | 'campusId' | 'batchIds' | 'headOffice'>;

export interface DemoBatch extends Batch {
  teacher: User;
  students: User[];
}

export interface DemoPeople {
  headOffice: User;
  batches: DemoBatch[];
}

// Hashed once: hashing it for each person would take longer than the rest of the load.
const passwordHash = hashPassword(DEMO_PASSWORD);

function generateIdentity(collegeId: string, role: Identity['role']): Identity {
  return { collegeId, role, name: `${drawItem(FIRST_NAMES)} ${drawItem(SURNAMES)}` };
}

async function createPerson(
  { db, clock }: ServerContext,
  { collegeId, name, role }: Identity,
  assignment: Assignment,
): Promise<User> {
  const fields = { collegeId, name, role, ...assignment };
  return insertUser(db, { ...fields, passwordHash: await passwordHash, createdAt: clock.now() });
}

async function populateCampus(
  context: ServerContext,
  headOffice: User,
  { name, code, streams }: (typeof CAMPUSES)[number],
  hasLogins: boolean,
): Promise<DemoBatch[]> {
  const { id: campusId } = await createCampus(context, headOffice, { name });
  const year = context.clock.now().getUTCFullYear() + 1;
  const batches = await Promise.all(
    streams.map(stream =>
      createBatch(context, headOffice, {
        name: `${BATCHES[stream].name} ${year} A`,
        stream,
        year,
        campusId,
      }),
    ),
  );
  await createPerson(context, hasLogins ? ADMIN_LOGIN : generateIdentity(`${code}ADMIN`, 'admin'), {
    campusId,
  });
  const teacher = await createPerson(
    context,
    hasLogins ? TEACHER_LOGIN : generateIdentity(`${code}TEACHER`, 'teacher'),
    { campusId, batchIds: batches.map(batch => batch.id) },
  );

  function createStudent({ id, stream }: Batch, index: number): Promise<User> {
    const collegeId = `${code}${stream.charAt(0)}${String(index + 1).padStart(4, '0')}`;
    const identity =
      hasLogins && index === 0 ? STUDENT_LOGINS[stream] : generateIdentity(collegeId, 'student');
    return createPerson(context, identity, { stream, campusId, batchIds: [id] });
  }

  const demoBatches: DemoBatch[] = [];
  for (const batch of batches) {
    const length = BATCHES[batch.stream].studentCount;
    const students = await Promise.all(
      Array.from({ length }, (_, index) => createStudent(batch, index)),
    );
    demoBatches.push({ ...batch, teacher, students });
  }
  return demoBatches;
}

export async function createDemoPeople(context: ServerContext): Promise<DemoPeople> {
  const headOffice = await createPerson(context, HEAD_OFFICE_LOGIN, { headOffice: true });
  const batches: DemoBatch[] = [];
  for (const [index, campus] of CAMPUSES.entries()) {
    batches.push(...(await populateCampus(context, headOffice, campus, index === 0)));
  }
  return { headOffice, batches };
}
