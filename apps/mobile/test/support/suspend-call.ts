import { act } from '@testing-library/react-native';

import { flushUpdates } from './render-app';

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

const pendingResolvers: (() => void)[] = [];

async function resumeCalls(): Promise<void> {
  if (pendingResolvers.length === 0) return;
  await act(async () => pendingResolvers.splice(0).forEach((resolve) => resolve()));
  await flushUpdates();
}

// A call that stayed suspended would hold a module-level queue and block every later test.
afterEach(resumeCalls);

/** Makes the next call of a stand-in's method wait until the returned function is called. */
export function suspendNextCall<Name extends string>(
  standIn: Record<Name, AsyncMethod>,
  methodName: Name,
): () => Promise<void> {
  const method = standIn[methodName];
  standIn[methodName] = async (...parameters) => {
    standIn[methodName] = method;
    await new Promise<void>((resolve) => pendingResolvers.push(resolve));
    return method(...parameters);
  };
  return resumeCalls;
}
