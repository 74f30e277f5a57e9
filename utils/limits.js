export const MAX_SITES = 2000
export const MAX_LOGS_PER_SITE = 2000
export const MAX_ROW = 999
export const MAX_NAME_LENGTH = 60

export const BYTES_PER_MB = 1024 * 1024
export const MAX_TABLE_MB = 2
export const MAX_BACKUP_MB = 50

/** With every site and log at its longest, a backup of this many still fits MAX_BACKUP_MB. */
export const MAX_LOGS = 100_000
