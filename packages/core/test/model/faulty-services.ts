import { createReminderServices } from '../reminder-services';

export const FAULT_SOURCES = ['database', 'fileStore', 'keyValueStore', 'notifier'] as const;

type FaultSource = (typeof FAULT_SOURCES)[number];

interface Fault {
  source: FaultSource;
  /** How many calls to `source` succeed before one fails. */
  callIndex: number;
  /** Simulates a killed process: every later call to any source fails too. */
  isFatal: boolean;
}

export type FaultyServices = Awaited<ReturnType<typeof createFaultyServices>>;

function createFaultInjector() {
  let fault: Fault | null = null;
  let callCount = 0;
  let hasFailed = false;

  return {
    setFault(nextFault: Fault | null) {
      fault = nextFault;
      callCount = 0;
      hasFailed = false;
    },
    /** Whether a call has failed since the last `setFault`. */
    hasFailed: () => hasFailed,
    shouldFailCall(source: FaultSource): boolean {
      if (!fault) return false;
      if (hasFailed) return fault.isFatal;
      if (source === fault.source) callCount += 1;
      hasFailed = callCount > fault.callIndex;
      return hasFailed;
    },
  };
}

/** Returns services whose calls fail as `faultInjector.setFault` specifies. */
export async function createFaultyServices(createId: () => string) {
  const services = await createReminderServices();
  const faultInjector = createFaultInjector();

  function injectFaults<Service extends object>(source: FaultSource, service: Service): Service {
    return new Proxy(service, {
      get(target, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function' || !faultInjector.shouldFailCall(source)) return member;
        return () => Promise.reject(new Error(`Injected failure in ${source}.${String(key)}`));
      },
    });
  }

  // ROLLBACK never fails, because SQLite also rolls back the transaction of a killed process.
  services.connection.setFailureCondition(
    (sql) => sql !== 'ROLLBACK' && faultInjector.shouldFailCall('database'),
  );

  return {
    ...services,
    createId,
    faultInjector,
    fileStore: injectFaults('fileStore', services.fileStore),
    keyValueStore: injectFaults('keyValueStore', services.keyValueStore),
    notifier: injectFaults('notifier', services.notifier),
  };
}
