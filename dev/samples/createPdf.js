const STAFF_TOPS = [680, 580, 480, 380, 280, 180];
const BAR_LINE_POSITIONS = [60, 179, 298, 416, 535];
const LINE_SPACING = 9;

// The standard 40-bit security handler's entries for the user password "paradiddle".
const ENCRYPTION_ENTRIES = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1
/O <${'00'.repeat(32)}> /U <74a94004bd13108014c68266f6da78c186b54929326b9151994c587c2f95aeba> >>`;

/** The bytes of a chart with empty staves. Page 2 is headed "<title> 2". `title` is plain ASCII. */
export function createPdf(title, pageCount = 1) {
  const contents = Array.from({ length: pageCount }, (_, index) =>
    [`BT /F1 32 Tf 60 750 Td (${title} ${index + 1}) Tj ET`, ...STAFF_TOPS.map(drawStaff)].join(
      '\n',
    ),
  );
  return encodeDocument(contents, '');
}

/** The bytes of one blank page that opens with the password "paradiddle". */
export function createLockedPdf() {
  return encodeDocument([''], ENCRYPTION_ENTRIES);
}

function drawStaff(top) {
  const lineHeights = [0, 1, 2, 3, 4].map((index) => top - index * LINE_SPACING);
  const [left, right] = [BAR_LINE_POSITIONS[0], BAR_LINE_POSITIONS.at(-1)];
  return [
    ...lineHeights.map((y) => `${left} ${y} m ${right} ${y} l S`),
    ...BAR_LINE_POSITIONS.map((x) => `${x} ${top} m ${x} ${lineHeights.at(-1)} l S`),
  ].join('\n');
}

function encodeDocument(pageContents, trailerEntries) {
  // Objects count from 1. After the first three, each page has its dictionary and its content.
  const getPageObjectNumber = (pageIndex) => 4 + 2 * pageIndex;
  const pageReferences = pageContents.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageContents.length} /Kids [${pageReferences.join(' ')}]
/MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...pageContents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\n`;
  return new TextEncoder().encode(
    `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`,
  );
}
