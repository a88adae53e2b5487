import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { usePalette } from '../../styles/theme';
import { IconButton } from '../common/Button';

export function InboxBell() {
  const go = useGo();
  const palette = usePalette();
  const count = useRead('countUnreadNotifications', {}).data?.count ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? `Inbox, ${count} unread` : 'Inbox'}
        color={palette.onHeader}
        onPress={() => go.navigate('Inbox')}
      />
      {count > 0 && (
        <Badge aria-hidden size={18} style={styles.badge}>
          {Math.min(count, 99)}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
});
