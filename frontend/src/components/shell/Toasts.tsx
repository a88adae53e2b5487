import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenLayers } from '../../hooks/useLayers';
import { useWidth } from '../../hooks/useWidth';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed } from '../../store/toast.slice';
import { maxWidth, radius } from '../../styles/theme';

const SHOWN_MS = 6000;
const ABOVE_TABS_AND_BUTTON = 136;

/** The app has one and so has each layer. The topmost shows, clear of a sheet's buttons. */
export function Toasts({ layer }: { layer?: string }) {
  const dispatch = useAppDispatch();
  const { message, serial } = useAppSelector((state) => state.toast);
  const { isDesk } = useWidth();
  const { top } = useSafeAreaInsets();
  const isOnTop = useOpenLayers().at(-1) === layer;
  if (!message || !isOnTop) return null;

  const dismiss = () => dispatch(toastDismissed());
  return (
    <Snackbar
      key={serial}
      visible
      duration={SHOWN_MS}
      onDismiss={dismiss}
      icon="close"
      onIconPress={dismiss}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={[styles.place, layer ? { top, bottom: 'auto' } : !isDesk && styles.raised]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: maxWidth.narrow, alignSelf: 'center' },
  raised: { bottom: ABOVE_TABS_AND_BUTTON },
  toast: { borderRadius: radius.field },
});
