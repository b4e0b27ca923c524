import type { PickedFile } from '../../../types/adapters';

export function createGpx(body: string, declaration = '<?xml version="1.0" encoding="UTF-8"?>') {
  return `${declaration}\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>\n`;
}

export function createSegment(coordinates: [number, number][]): string {
  const points = coordinates.map(([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`);
  return `<trkseg>${points.join('\n')}</trkseg>`;
}

export function createPickedFile(text: string, name = 'route.gpx'): PickedFile {
  const bytes = Buffer.from(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
