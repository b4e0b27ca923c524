import { attemptDelivery, type OutboxDependencies } from './attemptDelivery';
import { claimAlarmDelivery, claimAnyDelivery } from './claimDelivery';

/** Each sender holds one database connection and one SMTP connection while it sends. */
export const MAX_SENDER_COUNT = 8;
/** The other senders are reserved, so that slow mail cannot delay an alarm. */
const MAX_ORDINARY_SENDER_COUNT = 4;

export interface OutboxWorker {
  /** Starts sending whatever is due. */
  wake(): void;
  /** Resolves when no sender is running. */
  waitUntilIdle(): Promise<void>;
  /** Lets the messages in progress finish, and claims no more. */
  stop(): Promise<void>;
}

export function createOutboxWorker(dependencies: OutboxDependencies): OutboxWorker {
  const { database, clock, log } = dependencies;
  const senders = new Set<Promise<void>>();
  let ordinarySenderCount = 0;
  let isStopped = false;

  /** Returns whether the sender should go on. A crash rolls back and frees the claimed row. */
  function sendNextDelivery(): Promise<boolean> {
    return database.transaction().execute(async (transaction) => {
      const now = new Date(clock.now());
      const urgentDelivery = await claimAlarmDelivery(transaction, now);
      if (urgentDelivery) {
        wake();
        const claim = { transaction, delivery: urgentDelivery, isUrgent: true };
        await attemptDelivery(dependencies, claim);
        return true;
      }

      if (ordinarySenderCount >= MAX_ORDINARY_SENDER_COUNT) return false;
      ordinarySenderCount++;
      try {
        const delivery = await claimAnyDelivery(transaction, now);
        if (!delivery) return false;
        const claim = { transaction, delivery, isUrgent: false };
        // After a failure the backlog waits for the next poll, which throttles an SMTP outage.
        const isPostponed = (await attemptDelivery(dependencies, claim)) === 'queued';
        if (!isPostponed && senders.size < MAX_ORDINARY_SENDER_COUNT) wake();
        return !isPostponed;
      } finally {
        ordinarySenderCount--;
      }
    });
  }

  async function runSender(): Promise<void> {
    try {
      while (!isStopped && (await sendNextDelivery()));
    } catch (err) {
      log.error({ err }, 'Outbox sender failed');
    }
  }

  function wake(): void {
    if (isStopped || senders.size >= MAX_SENDER_COUNT) return;
    const sender: Promise<void> = runSender().finally(() => senders.delete(sender));
    senders.add(sender);
  }

  async function waitUntilIdle(): Promise<void> {
    while (senders.size > 0) await Promise.all(senders);
  }

  return {
    wake,
    waitUntilIdle,
    stop() {
      isStopped = true;
      return waitUntilIdle();
    },
  };
}
