import { simulateReturnToApp } from '../app-visibility';
import type { PreviewServices } from '../preview-services';
import { usePreviewState, type PreviewState } from '../preview-state';
import { CheckboxControl, SelectControl } from './controls';
import { NotifierControls } from './NotifierControls';
import type { SampleName } from '../sample-data/sample-data';

export interface ControlPanelProps {
  services: PreviewServices;
}

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
const DATABASE_FAULTS = ['none', 'open fails', 'reads fail', 'reads stall', 'writes fail'] as const;
const SYSTEM_TIME_ZONE = 'system';
const TIME_ZONES = [
  SYSTEM_TIME_ZONE,
  'America/Los_Angeles',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Tokyo',
];

/** On a phone, these change while the app is in the background. */
function updateDevice(changes: Partial<PreviewState>): void {
  usePreviewState.setState(changes);
  simulateReturnToApp();
}

function restartApp(pendingData: SampleName | null): void {
  usePreviewState.setState({ pendingData });
  window.location.assign('/');
}

export function ControlPanel({ services }: ControlPanelProps) {
  const state = usePreviewState();

  return (
    <>
      <fieldset>
        <legend>Replace goals and journal</legend>
        <button onClick={() => restartApp('typical')}>Typical: 5 goals, 50 entries</button>
        <button onClick={() => restartApp('large')}>Large: 100 goals, 5,000 entries</button>
        <button onClick={() => restartApp('empty')}>Empty</button>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <CheckboxControl
          label="Online"
          isChecked={state.isOnline}
          onChange={(isOnline) => updateDevice({ isOnline })}
        />
        <CheckboxControl
          label="On-device planner"
          isChecked={state.isLocalPlannerAvailable}
          onChange={(isLocalPlannerAvailable) => updateDevice({ isLocalPlannerAvailable })}
        />
        <CheckboxControl
          label="Disk full"
          isChecked={state.isDiskFull}
          onChange={(isDiskFull) => updateDevice({ isDiskFull })}
        />
        <SelectControl
          label="Notifications"
          options={PERMISSION_STATUSES}
          value={state.notificationPermission}
          onChange={(notificationPermission) => updateDevice({ notificationPermission })}
        />
        <SelectControl
          label="Photos"
          options={PERMISSION_STATUSES}
          value={state.photoPermission}
          onChange={(photoPermission) => updateDevice({ photoPermission })}
        />
        <SelectControl
          label="Database fault"
          options={DATABASE_FAULTS}
          value={state.databaseFault}
          onChange={(databaseFault) => updateDevice({ databaseFault })}
        />
        <SelectControl
          label="Time zone"
          options={TIME_ZONES}
          value={state.timeZone ?? SYSTEM_TIME_ZONE}
          onChange={(zone) => updateDevice({ timeZone: zone === SYSTEM_TIME_ZONE ? null : zone })}
        />
        <label>
          Clock (UTC)
          <input
            type="datetime-local"
            value={state.now?.slice(0, 16) ?? ''}
            onChange={({ target }) =>
              updateDevice({ now: target.value ? `${target.value}:00.000Z` : null })
            }
          />
        </label>
        <button onClick={() => restartApp(null)}>Restart the app</button>
      </fieldset>
      <NotifierControls notifier={services.notifier} />
      <fieldset>
        <legend>Recent device calls</legend>
        {state.recentCalls.length === 0 && 'None yet'}
        {state.recentCalls.map((call, index) => (
          <div key={index}>{call}</div>
        ))}
      </fieldset>
    </>
  );
}
