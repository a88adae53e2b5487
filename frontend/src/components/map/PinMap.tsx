import { showPoint, type Point } from '@dormer/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAppSelector } from '../../store/hooks';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from '../common/Button';
import { Notice } from '../common/Notice';
import { MapFrame } from './MapFrame';

const HEIGHT = 260;
const ZOOMS = [3, 5, 7, 8, 9, 10, 11, 12];
const FIRST_ZOOM = 9;

/** Undefined while it loads, and null if a browser could not fetch its part of the tiles. */
function useMapPage({ lat, lng }: Point, zoom: number, width: number) {
  const palette = usePalette();
  const online = useAppSelector((state) => state.connection.online);
  const [page, setPage] = useState<string | null>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (width === 0) return;
    let isWanted = true;
    void import('./drawMap')
      .then(({ drawMap }) => drawMap({ pin: { lat, lng }, zoom, width, height: HEIGHT }, palette))
      .catch(() => null)
      .then((drawn) => isWanted && setPage(drawn));
    return () => void (isWanted = false);
  }, [lat, lng, zoom, width, palette, online, tries]);
  return { page, retry: () => setTries(tries + 1) };
}

export function PinMap({ pin }: { pin: Point }) {
  const styles = useStyles();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const [width, setWidth] = useState(0);
  const { page, retry } = useMapPage(pin, zoom, width);

  function zoomBy(steps: number) {
    const next = ZOOMS[ZOOMS.indexOf(zoom) + steps];
    return { disabled: !next, onPress: () => setZoom(next ?? zoom) };
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {page && (
        <View
          accessible
          role="img"
          aria-label={`Map with a pin at ${showPoint(pin)}`}
          style={styles.picture}
        >
          <View aria-hidden style={styles.picture}>
            <MapFrame html={page} />
          </View>
        </View>
      )}
      {page === undefined && <ActivityIndicator aria-label="Loading" style={styles.picture} />}
      {page === null && (
        <View style={styles.missing}>
          <Notice
            tone="neutral"
            icon="cloud-off-outline"
            action={{ label: 'Retry', onPress: retry }}
          >
            This part of the map will load when you are connected.
          </Notice>
        </View>
      )}
      <View style={styles.zoom}>
        <IconButton icon="plus" label="Zoom in" {...zoomBy(1)} />
        <IconButton icon="minus" label="Zoom out" {...zoomBy(-1)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  map: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.map.land,
  },
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  missing: { flex: 1, justifyContent: 'flex-end', padding: space.md },
  zoom: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
