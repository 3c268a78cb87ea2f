import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import type { Surroundings } from '../../../src/app/scheduler/testing/fake-phone';

/** The real Kotlin core in a JVM, behind the interface of the Android fake. See Bridge.kt. */
export function startKotlinBridge() {
  const [command, ...args] = JSON.parse(process.env.KOTLIN_BRIDGE);
  const jvm = spawn(command, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  const replies = createInterface({ input: jvm.stdout })[Symbol.asyncIterator]();
  let phones = 0;

  function createHalf({ now, heard }: Surroundings) {
    const phone = ++phones;
    const listeners = new Set<() => void>();
    let isAllowed = true;
    let last = { ringId: null, sound: null, nextEventAt: null };

    const calling = (call: string) => async (argument?: unknown) => {
      const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      jvm.stdin.write(`${JSON.stringify({ phone, now: now(), zone, isAllowed, call, argument })}\n`);
      const reply = JSON.parse((await replies.next()).value);
      if (reply.ringId && reply.ringId !== last.ringId) heard(reply.sound);
      last = reply;
      if (reply.hasNews) listeners.forEach((listener) => listener());
      if (reply.error) throw new Error(reply.error);
      return reply.result;
    };
    const settle = calling('settle');
    const forceStop = calling('forceStop');

    return {
      native: {
        ...Object.fromEntries(
          ['schedule', 'cancel', 'inspect', 'acknowledge', 'endRing'].map((name) => [name, calling(name)]),
        ),
        addListener(_event, listener) {
          listeners.add(listener);
          return { remove: () => listeners.delete(listener) };
        },
      },
      sound: () => last.sound,
      nextEventAt: () => last.nextEventAt,
      runDueEvents: settle,
      stop: calling('stop'),
      silence: calling('silence'),
      // Withdrawal deletes the wake-ups without a broadcast. Granting sends one.
      setAllowed(next: boolean) {
        isAllowed = next;
        return next ? settle() : forceStop();
      },
      clockChanged: settle,
      boot: () => forceStop().then(() => settle()),
      forceStop,
    };
  }

  return { createHalf, close: () => jvm.stdin.end() };
}
