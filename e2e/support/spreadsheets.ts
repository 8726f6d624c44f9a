import type { TestFile } from './Phone';

/** A semicolon-separated file with a byte-order mark, as Excel saves it. */
export function createCsvFile(name: string, lines: string[]): TestFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(`\ufeff${lines.join('\r\n')}`) };
}
