import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { NativeMapView } from './src/adapters/mapView';
import { AppRoot } from './src/AppRoot';
import { createRuntime } from './src/lib/runtime/createRuntime';

// At module scope, because the system may start a background task without mounting a screen.
const deviceAdapters = createNativeAdapters();
const runtime = createRuntime(deviceAdapters);
const adapters = { ...deviceAdapters, MapView: NativeMapView };

registerRootComponent(() => <AppRoot adapters={adapters} runtime={runtime} />);
