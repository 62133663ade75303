import { parse } from 'papaparse';

import type { CsvDialect } from '@/domain/business/csv/find-header';
import { yieldToEventLoop, type ProgressListener } from '@/domain/progress';

export type CsvRecord = { line: number; cells: string[]; hasQuoteError: boolean };

/** The characters parsed between two frames. A longer record is taken to have an unclosed quote. */
const CHUNK_LENGTH = 16_384;

/** Removes the spaces before a quoted cell, after which papaparse would read its quotes as text. */
function trimQuotedCells(text: string, { delimiter, newline }: CsvDialect): string {
  const quotedCell = new RegExp(`(^|[${delimiter}${newline}]) *("[^"]*(?:""[^"]*)*(?:"|$))`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** Also returns the source of the last record, which the end of `text` may have cut short. */
function parseChunk(text: string, dialect: CsvDialect, firstLine: number) {
  const records: CsvRecord[] = [];
  let line = firstLine;
  let offset = 0;
  let lastRecordText = '';

  parse<string[]>(text, {
    ...dialect,
    step({ data: cells, errors, meta }) {
      records.push({ line, cells, hasQuoteError: errors.length > 0 });
      lastRecordText = text.slice(offset, meta.cursor);
      line += lastRecordText.split(dialect.newline).length - 1;
      offset = meta.cursor;
    },
  });
  return { records, lastRecordText };
}

/** Splits `csvText` into records with their line numbers, one chunk at a time. */
export async function readRecords(
  csvText: string,
  dialect: CsvDialect,
  onProgress: ProgressListener,
): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  let lastRecordText = '';

  for (let offset = 0; offset < csvText.length; offset += CHUNK_LENGTH) {
    // The last record is parsed again, together with the text that continues it.
    const firstLine = records.pop()?.line ?? 1;
    if (lastRecordText.length > CHUNK_LENGTH) {
      return [...records, { line: firstLine, cells: [lastRecordText], hasQuoteError: true }];
    }
    const text = lastRecordText + csvText.slice(offset, offset + CHUNK_LENGTH);
    const chunk = parseChunk(trimQuotedCells(text, dialect), dialect, firstLine);
    for (const record of chunk.records) records.push(record);
    lastRecordText = chunk.lastRecordText;

    onProgress(offset / csvText.length);
    await yieldToEventLoop();
  }
  return records;
}
