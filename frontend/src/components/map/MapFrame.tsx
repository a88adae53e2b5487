import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export function MapFrame({ html }: { html: string }) {
  return (
    <WebView
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      scrollEnabled={false}
      textZoom={100}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });
