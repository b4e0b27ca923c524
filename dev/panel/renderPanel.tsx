import { palette } from '@hoofway/core';
import { createRoot } from 'react-dom/client';
import { Panel } from './Panel';
import './panel.css';
import type { PanelConfig } from './types';

export function renderPanel(config: PanelConfig) {
  for (const [name, color] of Object.entries(palette)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  createRoot(document.getElementById('root')!).render(<Panel config={config} />);
}
