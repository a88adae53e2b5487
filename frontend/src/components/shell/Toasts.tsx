import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useWidth } from '../../hooks/useWidth';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed } from '../../store/toast.slice';
import { maxWidth, radius } from '../../styles/theme';

const SHOWN_MS = 6000;
const ABOVE_TABS_AND_BUTTON = 136;

export function Toasts() {
  const dispatch = useAppDispatch();
  const { message, serial } = useAppSelector((state) => state.toast);
  const { isDesk } = useWidth();
  if (!message) return null;

  const dismiss = () => dispatch(toastDismissed());
  return (
    <Snackbar
      key={serial}
      visible
      duration={SHOWN_MS}
      onDismiss={dismiss}
      onIconPress={dismiss}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={[styles.place, !isDesk && styles.raised]}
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
