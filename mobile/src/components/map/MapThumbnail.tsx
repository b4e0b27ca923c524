import { getTileKey, type LatLon } from '@hoofway/core';
import { fromByteArray } from 'base64-js';
import { memo, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { getThumbnailLayout, type ThumbnailTile } from '../../lib/map/thumbnail';

const EDGE_LENGTH = 76;
const LINE_WIDTH = 2.5;

/** The stored tile, or else the server's. iOS cannot load an image file without an extension. */
function TileImage({ address: { z, x, y }, frame }: ThumbnailTile) {
  const { offlineMaps } = useRuntime();
  const { serverUrl } = useAdapters().config;
  const { result } = useAsyncData(
    useCallback(async () => {
      const bytes = await offlineMaps.readTile({ z, x, y });
      return bytes
        ? `data:image/webp;base64,${fromByteArray(bytes)}`
        : `${serverUrl}/tiles/${getTileKey({ z, x, y })}`;
    }, [offlineMaps, serverUrl, z, x, y]),
  );
  if (result.status !== 'loaded') return null;
  return <Image source={{ uri: result.data }} style={[styles.tile, frame]} />;
}

function OutlineDrawing({ outline, color }: { outline: LatLon[]; color: string }) {
  const { path, tiles } = getThumbnailLayout(outline, EDGE_LENGTH);
  const lineProps = {
    d: path,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      {tiles.map((tile) => (
        <TileImage key={getTileKey(tile.address)} {...tile} />
      ))}
      <View>
        <Svg width={EDGE_LENGTH} height={EDGE_LENGTH}>
          <Path {...lineProps} stroke={colors.lineCasing} strokeWidth={2 * LINE_WIDTH} />
          <Path {...lineProps} stroke={color} strokeWidth={LINE_WIDTH} />
        </Svg>
      </View>
    </>
  );
}

/** A small map of a saved route or a finished ride. It reads the outline, never the full line. */
export const MapThumbnail = memo(function MapThumbnail({
  source,
  id,
}: {
  source: 'routes' | 'history';
  id: string;
}) {
  const library = useRuntime()[source];
  const { result } = useAsyncData(useCallback(() => library.loadOutline(id), [library, id]));
  const outline = result.status === 'loaded' ? result.data : [];
  return (
    <View aria-hidden style={[styles.thumbnail, outline.length > 0 && styles.loadedThumbnail]}>
      {outline.length > 0 && (
        <OutlineDrawing
          outline={outline}
          color={source === 'routes' ? colors.route : colors.track}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: EDGE_LENGTH,
    height: EDGE_LENGTH,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  loadedThumbnail: { backgroundColor: colors.mapLand },
  tile: { position: 'absolute', opacity: 0.75 },
});
