import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWidth } from '../../hooks/useWidth';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { Notice } from './Notice';
import { centred } from './Page';
import { Inline } from './Stack';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view above the scrolling part. */
  header?: ReactNode;
  /** Why the last try failed. It stays in view below, like the footer. */
  problem?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog elsewhere. It is open for as long as it is drawn. */
export function Sheet({ title, onClose, header, problem, footer, children }: Props) {
  const styles = useStyles();
  const { isPhone } = useWidth();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isPhone && styles.fromBelow, { paddingTop: insets.top }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            isPhone ? [styles.docked, { paddingBottom: insets.bottom }] : centred('narrow'),
          ]}
        >
          <Inline spread style={styles.title}>
            <Txt kind="cardTitle" role="heading" aria-level={2}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          {header && <View style={styles.fixed}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {problem && (
            <View style={styles.fixed}>
              <Notice tone="danger">{problem}</Notice>
            </View>
          )}
          {footer && (
            <Inline wrap style={styles.footer}>
              {footer}
            </Inline>
          )}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'center', backgroundColor: palette.scrim },
  fromBelow: { justifyContent: 'flex-end' },
  sheet: { maxHeight: '88%', borderRadius: radius.card, backgroundColor: palette.card },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  title: { padding: space.sm, paddingLeft: space.md },
  fixed: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  body: { padding: space.md, paddingTop: space.xs, gap: space.md },
  footer: { justifyContent: 'flex-end', padding: space.md, paddingTop: space.sm },
}));
