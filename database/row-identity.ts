import type { Clock } from '@/domain/dates/iso-date';

/** Supplies the id and the timestamps of a new row. */
export type RowIdentitySource = { clock: Clock; generateId: () => string };
