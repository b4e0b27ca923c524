import type { PushPayload, PushSender } from '../../server/src/context';

export interface FakePushService extends PushSender {
  register(): Promise<string | null>;
  readonly messages: { token: string; payload: PushPayload }[];
}

/** Both sides of `PushService`. It stores each message and passes a line about it to `log`. */
export function createFakePushService(log: (line: string) => void): FakePushService {
  const messages: FakePushService['messages'] = [];
  let registrationCount = 0;
  return {
    messages,
    register: async () => `fake-push-token-${++registrationCount}`,
    async send(token, payload) {
      messages.push({ token, payload });
      log(`Push message of type ${payload.type} for alarm ${payload.alarmId}`);
    },
  };
}
