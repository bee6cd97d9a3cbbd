import { figureRoutes, MAX_FIGURE_BYTES } from '@ankpath/core/contract/figures';
import { createPictureFile } from '@ankpath/dev/testing/figures';
import { test } from '@ankpath/dev/testing/fixtures';
import sharp from 'sharp';
import { expect } from 'vitest';
import { typesetText } from '../typesetting/typesetText';

const { uploadFigure, getFigure } = figureRoutes;

async function uploadAndReadMetadata(college, file) {
  const { id } = await college.teacher.call(uploadFigure, { file });
  const response = await college.student.sendRequest(getFigure, { params: { id } });
  return sharp(await response.arrayBuffer()).metadata();
}

test('a large picture is served as a smaller WebP', async ({ college }) => {
  const metadata = await uploadAndReadMetadata(college, await createPictureFile(2560, 1000));
  expect(metadata).toMatchObject({ format: 'webp', width: 1280, height: 500 });
});

test('a photograph is turned upright and loses its metadata', async ({ college }) => {
  const picture = await createPictureFile(300, 200);
  const jpeg = await sharp(await picture.arrayBuffer())
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { width, height, exif } = await uploadAndReadMetadata(
    college,
    new File([jpeg], 'photo.jpg'),
  );
  expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
});

test('a repeated upload returns the same figure', async ({ college }) => {
  const file = await createPictureFile();
  const first = await college.teacher.call(uploadFigure, { file });
  expect(await college.teacher.call(uploadFigure, { file })).toEqual(first);
});

test.for([
  ['text', 'not a picture'],
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s named figure.png', async ([, content], { college }) => {
  const file = new File([content], 'figure.png', { type: 'image/png' });
  const error = await college.teacher.callExpectingError(uploadFigure, { file });
  expect(error).toMatchObject({
    status: 400,
    message: expect.stringContaining('PNG, JPEG or WebP'),
  });
});

test('refuses a file over the limit and names the limit', async ({ college }) => {
  const file = new File([new Uint8Array(MAX_FIGURE_BYTES + 1)], 'figure.png');
  const error = await college.teacher.callExpectingError(uploadFigure, { file });
  expect(error).toMatchObject({ status: 413, message: expect.stringContaining('10 MB') });
});

test('refuses a request with no file', async ({ college }) => {
  expect((await college.teacher.callExpectingError(uploadFigure)).status).toBe(400);
});

test('text places an uploaded figure with its size', async ({ server, college }) => {
  const { id } = await college.teacher.call(uploadFigure, {
    file: await createPictureFile(90, 60),
  });
  expect(await typesetText(server.context, `![A ramp](figure:${id})`)).toEqual([
    { kind: 'figure', figureId: id, width: 90, height: 60, description: 'A ramp' },
  ]);
});
