/* react-native-safe-area-context measures the insets as the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.phone-document {
  background: black;
}

.phone-document,
.phone-document * {
  scrollbar-width: none;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 calc(var(--inset-top) * 0.65);
  color: white;
  font:
    13px Manrope_700Bold,
    sans-serif;
}

.home-bar {
  inset: auto 33% calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: white;
}
