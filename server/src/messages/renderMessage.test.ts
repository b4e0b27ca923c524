import { describe, expect, it } from 'vitest';
import { renderMessage } from './renderMessage';

const ALARM_CONTENT = {
  type: 'alarm',
  occurredAt: '2025-05-01T09:30:00.000Z',
  alarmCause: 'inactivity',
  token: 'a'.repeat(22),
  riderName: 'Anna',
  riderPhone: '+491709999999',
  timeZone: 'Europe/Berlin',
  units: 'km',
  alarmEnabled: true,
  isPaused: false,
  hasEnded: false,
  lastHeartbeatAt: '2025-05-01T09:00:00.000Z',
  expectedReturnAt: '2025-05-01T09:15:00.000Z',
  batteryPct: 41,
  fix: { lat: 48.61234, lon: 8.85678, t: '2025-05-01T09:27:30.000Z', acc: 8 },
  locationDescription: '1.9 km west of Kuppingen',
  country: 'DE',
};

function renderMail(overrides = {}) {
  return renderMessage(
    { content: { ...ALARM_CONTENT, ...overrides }, channel: 'email', acknowledgementKey: null },
    { publicUrl: 'https://h.example', unsubscribeUrl: 'https://h.example/unsubscribe#key' },
  );
}

describe('alarm', () => {
  it.each([
    ["the time in the rider's zone", '11:30 CEST'],
    ['the age and accuracy of the fix', '2 min before the alarm, accurate to about 8 m'],
    ['the nearest named location', '1.9 km west of Kuppingen'],
    ["the rider's number", 'Call Anna on +491709999999'],
  ])('gives %s in both parts', (_description, expectedText) => {
    const { text, html } = renderMail();
    expect(text).toContain(expectedText);
    expect(html).toContain(expectedText);
  });

  it("gives the emergency number of the ride's country", () => {
    expect(renderMail({ country: 'GB' }).text).toContain('call 999');
  });

  it("gives the accuracy in the rider's units", () => {
    expect(renderMail({ units: 'mi' }).text).toContain('about 9 yd');
  });

  it('says so when the fix is newer than the alarm', () => {
    const { text } = renderMail({ occurredAt: '2025-05-01T09:07:30.000Z' });
    expect(text).toContain('20 min after the alarm');
  });

  it('escapes a location name from the map', () => {
    expect(renderMail({ locationDescription: 'in <i>' }).html).toContain('in &lt;i&gt;');
  });
});

describe.each(['link', 'alarm', 'cancel', 'signalLost', 'signalRestored', 'lateReturn', 'test'])(
  '%s',
  (type) => {
    it("keeps markup in the rider's name as text", () => {
      const { html, text } = renderMail({ type, riderName: '"><img src=x>' });
      expect(html).not.toContain('<img');
      expect(text).toContain('"><img src=x>');
    });

    it('has an unsubscribe link in both parts', () => {
      const { html, text } = renderMail({ type });
      expect(html).toContain('href="https://h.example/unsubscribe#key"');
      expect(text).toContain('https://h.example/unsubscribe#key');
    });
  },
);
