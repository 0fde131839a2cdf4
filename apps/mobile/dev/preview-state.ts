import type { PermissionStatus, Timestamp } from '@starwend/core';
import type { DataSet } from '@starwend/core/test/data-set';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { SampleName } from './sample-data/sample-data';

/** The state of the stand-ins. The control panel and the browser tests set it. */
export interface PreviewState {
  /** Replaces the stored goals and journal on the next launch. */
  pendingData: SampleName | DataSet | null;
  /** `null` follows the computer. */
  now: Timestamp | null;
  /** `null` follows the computer. */
  timeZone: string | null;
  /** Replaces EXPO_PUBLIC_API_URL on the next launch. `null` acts as a build without it. */
  apiUrl?: string | null;
  isOnline: boolean;
  isLocalPlannerAvailable: boolean;
  isDiskFull: boolean;
  notificationPermission: PermissionStatus;
  photoPermission: PermissionStatus;
  databaseFault: 'none' | 'open fails' | 'reads fail' | 'reads stall' | 'writes fail';
  /** The latest calls that a browser cannot show, such as haptics, newest first. */
  recentCalls: string[];
}

export const PREVIEW_STATE_KEY = 'starwend.preview';

const MAX_RECENT_CALL_COUNT = 8;

export const usePreviewState = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      pendingData: null,
      now: null,
      timeZone: null,
      isOnline: true,
      isLocalPlannerAvailable: false,
      isDiskFull: false,
      notificationPermission: 'undetermined',
      photoPermission: 'undetermined',
      databaseFault: 'none',
      recentCalls: [],
    }),
    { name: PREVIEW_STATE_KEY },
  ),
);

export function recordCall(description: string): void {
  usePreviewState.setState(({ recentCalls }) => ({
    recentCalls: [description, ...recentCalls].slice(0, MAX_RECENT_CALL_COUNT),
  }));
}
