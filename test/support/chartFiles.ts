/** Generates chart files for tests and benchmarks. */
import sharp, { type Sharp } from 'sharp';

/** A red square in the lower left corner and a black diagonal runway, as PDF drawing operators. */
export const PDF_DRAWING = '0.8 0 0 rg 0 0 100 100 re f 8 w 150 150 m 300 500 l S';

/** A PDF in the FAA's page size with one page for each content stream. */
export function createPdf(contentStreams = [PDF_DRAWING]): Buffer {
  const pageReferences = contentStreams.map((_stream, index) => `${3 + 2 * index} 0 R`);
  const resources = '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${contentStreams.length} >>`,
    ...contentStreams.flatMap((stream, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 387 594] /Resources ${resources} /Contents ${4 + 2 * index} 0 R >>`,
      `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

export function createImage(background: string, width = 300, height = 400): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}
