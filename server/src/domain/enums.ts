export const ACCOUNT_ROLES = ['parent', 'guardian', 'coach'] as const;
export type AccountRole = (typeof ACCOUNT_ROLES)[number];

export const GAME_TYPES = ['game', 'practice'] as const;
export type GameType = (typeof GAME_TYPES)[number];

export const HOME_RUN_STATUSES = ['pending', 'approved', 'rejected', 'hidden'] as const;
export type HomeRunStatus = (typeof HOME_RUN_STATUSES)[number];

export const PIN_SOURCES = ['satellite', 'grid'] as const;
export type PinSource = (typeof PIN_SOURCES)[number];

export const REPORT_TARGET_TYPES = ['homeRun', 'media', 'player'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['wrong distance', 'inappropriate', 'identity', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
