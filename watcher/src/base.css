* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    500 1rem/1.45 Manrope,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
p {
  color: var(--textSecondary);
}
.brand {
  color: var(--accent);
  font-size: 1.125rem;
  font-weight: 800;
}
.lucide {
  flex: none;
  width: 20px;
  height: 20px;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 4px 20px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  font-weight: 800;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.button:focus-visible {
  outline: 2px solid var(--textPrimary);
  outline-offset: 2px;
}
.button.primary {
  min-height: 60px;
  border: 0;
  background: var(--accent);
  color: var(--background);
  font-size: 1.125rem;
}
.button.dark {
  min-height: 44px;
  background: var(--background);
}
.message-page {
  display: grid;
  align-content: center;
  gap: 24px;
  max-width: 30rem;
  min-height: 90dvh;
  margin: auto;
  padding: 24px;
}
.message-page h1 {
  margin-bottom: 12px;
}
