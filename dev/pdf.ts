import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

const MARGIN_POINTS = 40;

export interface PdfPage {
  heading: string;
  lines: string[];
}

export async function generatePdf(pages: readonly PdfPage[]): Promise<Buffer<ArrayBuffer>> {
  const pdf = await PDFDocument.create();
  const headingFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const { heading, lines } of pages) {
    const page = pdf.addPage(PageSizes.A5);
    const maxWidth = page.getWidth() - 2 * MARGIN_POINTS;
    page.moveTo(MARGIN_POINTS, page.getHeight() - 1.5 * MARGIN_POINTS);
    page.drawText(heading, { font: headingFont, size: 20 });
    page.moveDown(MARGIN_POINTS);
    page.drawText(lines.join('\n'), { size: 14, lineHeight: 26, maxWidth });
  }
  return Buffer.from(await pdf.save());
}
