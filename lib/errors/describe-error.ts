import type { Problem } from './app-error';

/** How SQLite, Android, iOS and browsers each say that the disk is full. */
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|QuotaExceeded/i;

/** The outer errors of a failed query repeat its parameters, which are the learner's text. */
function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/** Anything that carries a problem: an `AppError`, or a failed query from the store. */
function hasProblem(error: unknown): error is { problem: Problem } {
  return typeof error === 'object' && error !== null && 'problem' in error;
}

export function describeError(error: unknown): Problem {
  if (hasProblem(error)) return error.problem;
  const reason = String(rootCause(error));
  if (DISK_FULL.test(reason)) return { key: 'common.errors.diskFull' };
  return { key: 'common.errors.unexpected', values: { reason: reason.slice(0, 160) } };
}
