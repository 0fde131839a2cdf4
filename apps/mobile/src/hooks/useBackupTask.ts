import {
  BackupError,
  type BackupErrorReason,
  type BackupProgress,
  type BackupTaskOptions,
} from '@starwend/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

export type FailureReason = Exclude<BackupErrorReason, 'cancelled'> | 'unknown';

interface TaskFailure {
  reason: FailureReason;
  /** The error's technical message. */
  detail: string;
}

export interface BackupTask {
  isRunning: boolean;
  hasSucceeded: boolean;
  /** `null` while the system's picker is open. */
  progress: BackupProgress | null;
  failure: TaskFailure | null;
  start: () => void;
  cancel: () => void;
  dismissFailure: () => void;
}

function getFailure(error: Error): TaskFailure | null {
  const reason = error instanceof BackupError ? error.reason : 'unknown';
  return reason === 'cancelled' ? null : { reason, detail: error.message };
}

/** Runs `operation` once at a time, with progress. Unmounting cancels it. */
export function useBackupTask(
  operation: (options: BackupTaskOptions) => Promise<void>,
): BackupTask {
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: (signal: AbortSignal) => operation({ signal, onProgress: setProgress }),
    onSettled() {
      abortControllerRef.current = null;
      setProgress(null);
    },
    meta: { errorMessage: null },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    hasSucceeded: mutation.isSuccess,
    progress,
    failure: mutation.error && getFailure(mutation.error),
    start() {
      if (abortControllerRef.current) return;
      abortControllerRef.current = new AbortController();
      mutation.mutate(abortControllerRef.current.signal);
    },
    cancel: () => abortControllerRef.current?.abort(),
    dismissFailure: mutation.reset,
  };
}
