import '@fontsource/manrope/500.css';
import '@fontsource/manrope/800.css';
import { palette } from '@hoofway/core';
import './base.css';

/** Exposes each palette entry to the style sheets as a custom property of the same name. */
export function applyTheme(): void {
  for (const [name, color] of Object.entries(palette)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}
