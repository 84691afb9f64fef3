import { Unzip, UnzipInflate } from 'fflate';

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const ROW_END_TAG = '</row>';
const CHUNK_BYTES = 64 * 1024;

/**
 * Whether a worksheet of an XLSX file has more than `maxRowCount` rows with cells. It counts tags
 * in the inflated stream, which is far quicker than parsing, and stops at the limit.
 */
export function hasOversizedWorksheet(bytes: Buffer, maxRowCount: number): boolean {
  let isOversized = false;
  const archive = new Unzip((file) => {
    if (!WORKSHEET_PATH_PATTERN.test(file.name)) return;
    let rowCount = 0;
    let overlap = '';
    file.ondata = (error, data) => {
      if (error) throw error;
      const text = overlap + Buffer.from(data).toString('latin1');
      overlap = text.slice(1 - ROW_END_TAG.length);
      rowCount += text.split(ROW_END_TAG).length - 1;
      isOversized ||= rowCount > maxRowCount;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length && !isOversized; offset += CHUNK_BYTES) {
    archive.push(
      bytes.subarray(offset, offset + CHUNK_BYTES),
      offset + CHUNK_BYTES >= bytes.length,
    );
  }
  return isOversized;
}
