import { SERVER_TIME_HEADER } from '@ankpath/core/contract/route';
import type { User } from '@ankpath/core/contract/users';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Intercepts every axios request. One without a handler fails as if a proxy had replied. */
export const mockServer = new AxiosMockAdapter(axios);

export const CREDENTIALS = { collegeId: 'PN26J0142', password: 'correct-horse' };

export const STUDENT: User = {
  id: '5f0c1f0e-7c53-4a6b-9d59-0b6f3a1c2d4e',
  collegeId: CREDENTIALS.collegeId,
  name: 'Asha Patil',
  role: 'student',
  stream: 'JEE',
  campusId: '9b1d3c52-0a44-4f0e-8a57-6f2e4d7c8b90',
  campusName: 'Pune',
  headOffice: false,
  batchIds: [],
  batchNames: [],
  active: true,
  hasIssuedPassword: false,
  showNameOnLeaderboard: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export function createReply(body: unknown, status = 200, headers = {}) {
  return [status, body, { [SERVER_TIME_HEADER]: String(Date.now()), ...headers }];
}

export function mockLogin(token = 'session-token', user = STUDENT) {
  mockServer
    .onPost('/auth/login')
    .reply(() => createReply({ token, deviceToken: 'device-token', user }));
}
