import sharp from 'sharp';

/** A plain grey PNG picture. */
export async function createPictureFile(width: number = 320, height: number = 200): Promise<File> {
  const png = await sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .png()
    .toBuffer();
  return new File([png], 'figure.png', { type: 'image/png' });
}
