import type { Region } from '@hoofway/regions';
import { createRegionRenderer } from '@hoofway/regions/tiles';
import { Piscina } from 'piscina';

export default createRegionRenderer(Piscina.workerData as Region[]).renderTile;
