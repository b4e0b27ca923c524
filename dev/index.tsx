import '@expo/metro-runtime';
import { renderPanel } from './panel/renderPanel';
import { launchPhone } from './preview/launchPhone';

// The panel sets `phoneOptions` for its iframe. Tests set it on the page, which is its own parent.
const { phoneOptions } = window.parent;

if (phoneOptions) void launchPhone(phoneOptions);
else renderPanel(JSON.parse(process.env.EXPO_PUBLIC_PANEL_CONFIG!));
