import { campusRoutes } from '@ankpath/core/contract/campuses';
import { userRoutes } from '@ankpath/core/contract/users';
import { test } from '@ankpath/dev/testing/fixtures';
import { expect } from 'vitest';

test("a campus cannot take another campus's name", async ({ college }) => {
  const error = await college.headOffice.callExpectingError(campusRoutes.updateCampus, {
    params: { id: college.campus.id },
    input: { name: college.other.campus.name.toUpperCase() },
  });
  expect(error).toMatchObject({ status: 409, field: 'name' });
});

test('a batch cannot take the name of another batch of its campus', async ({ college }) => {
  const { admin, batch } = college;
  await admin.call(campusRoutes.createBatch, { input: { ...batch, name: 'Toppers' } });
  const error = await admin.callExpectingError(campusRoutes.updateBatch, {
    params: { id: batch.id },
    input: { name: 'toppers' },
  });
  expect(error).toMatchObject({ status: 409, field: 'name' });
});

test('a batch update ignores campusId', async ({ college }) => {
  const updatedBatch = await college.admin.call(campusRoutes.updateBatch, {
    params: { id: college.batch.id },
    input: { year: 2028, campusId: college.other.campus.id },
  });
  expect(updatedBatch).toEqual({ ...college.batch, year: 2028 });
});

test('a batch counts only its active students', async ({ college }) => {
  const { id } = await college.addStudent();
  await college.addStudent();
  await college.admin.call(userRoutes.updateUser, { params: { id }, input: { active: false } });
  const { items } = await college.admin.call(campusRoutes.listBatches);
  expect(items).toMatchObject([{ id: college.batch.id, studentCount: 2 }]);
});
