import type { Storage } from '@/services/notebook/generations';

/** After a crash no write succeeds again. On a full disk one fails, and the app carries on. */
export type Fault = 'crash' | 'full disk';

const READS = /^\s*(select|pragma)\b/i;

/** Wraps storage so that one write step, counted from `failAt`, can be made to fail. */
export function withFaults<S extends Storage>(storage: S) {
  const { databases, files } = storage;
  let plan: { stepsLeft: number; fault: Fault } | undefined;

  async function step<T>(write: () => Promise<T>, writePart?: () => Promise<void>): Promise<T> {
    const stepsLeft = plan ? plan.stepsLeft-- : Infinity;
    if (stepsLeft === 0) await writePart?.();
    if (stepsLeft <= 0 && plan?.fault === 'crash') throw new Error('The app was killed');
    if (stepsLeft === 0) throw new Error('ENOSPC (No space left on device)');
    return write();
  }

  const faulty: Storage = {
    files: {
      ...files,
      write: (path, bytes) =>
        step(
          () => files.write(path, bytes),
          // An empty file is whole as soon as it exists, which the next step covers.
          async () => (bytes.length > 0 ? files.write(path, bytes.slice(0, -1)) : undefined),
        ),
      copyIn: (uri, path) => step(() => files.copyIn(uri, path)),
      remove: (path) => step(() => files.remove(path)),
    },
    databases: {
      ...databases,
      remove: (name) => step(() => databases.remove(name)),
      async open(name) {
        const { execute, query, close } = await databases.open(name);
        const run = <T>(source: string, work: () => Promise<T>) =>
          READS.test(source) && !/user_version =/.test(source) ? work() : step(work);
        return {
          execute: (script) => run(script, () => execute(script)),
          query: (source, parameters) => run(source, () => query(source, parameters)),
          close,
        };
      },
    },
  };

  return {
    services: { ...storage, ...faulty } as S,
    failAt: (stepsLeft: number, fault: Fault) => void (plan = { stepsLeft, fault }),
    hasFailed: () => plan !== undefined && plan.stepsLeft < 0,
  };
}
