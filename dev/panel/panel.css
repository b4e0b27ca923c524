/* The phone's document loads this file too, so every rule is scoped to .simulator. */
.simulator {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px 24px;
  overflow: auto;
  color-scheme: dark;
  background: var(--background);
  color: var(--textPrimary);
  font:
    14px/20px Manrope_500Medium,
    sans-serif;
}

.simulator :is(h1, h2, strong, button, a) {
  font-family: Manrope_700Bold, sans-serif;
  font-weight: normal;
}

.simulator :is(h1, h2, p, ol) {
  margin: 0;
  padding: 0;
}

.simulator p {
  color: var(--textSecondary);
}

.simulator .phone {
  position: relative;
  overflow: hidden;
  border: 8px solid black;
  border-radius: 48px;
  outline: 2px solid var(--border);
}

.simulator .phone.small {
  border-radius: 16px;
}

.simulator iframe {
  display: block;
  border: 0;
}

.simulator .cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 16px;
  text-align: center;
  background: black;
  color: var(--textSecondary);
}

.simulator main {
  flex: 1 1 420px;
  max-width: 880px;
}

.simulator header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 8px 0 16px;
}

.simulator h1 {
  flex: 1;
  font-size: 20px;
}

.simulator h2 {
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
  color: var(--textMuted);
}

.simulator .cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(410px, 1fr));
  gap: 12px;
}

.simulator .card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.simulator .card:last-child {
  grid-column: 1 / -1;
}

.simulator :is(.row, .notification) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.simulator .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.simulator :is(button, a) {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--raised);
  color: inherit;
  font-size: 13px;
  line-height: 18px;
  white-space: nowrap;
  text-decoration: none;
  cursor: pointer;
}

.simulator :is(button:enabled, a[href]):hover {
  border-color: var(--accent);
}

.simulator :is(button:disabled, a:not([href])) {
  opacity: 0.4;
  cursor: default;
}

.simulator .choice {
  display: flex;
  border-radius: 999px;
  background: var(--background);
}

.simulator .choice button {
  padding-inline: 11px;
  border-color: transparent;
  background: none;
  color: var(--textSecondary);
}

.simulator .choice [aria-checked='true'] {
  background: var(--accent);
  color: var(--background);
}

.simulator .notification {
  padding: 12px;
  border-radius: 12px;
  background: var(--raised);
}

.simulator .log {
  max-height: 216px;
  overflow-y: auto;
}

.simulator .log li {
  display: grid;
  grid-template-columns: 72px 80px 1fr;
  padding: 2px 0;
  overflow-wrap: anywhere;
}

.simulator .log time {
  color: var(--textMuted);
  font-variant-numeric: tabular-nums;
}
