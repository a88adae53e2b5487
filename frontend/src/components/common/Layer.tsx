import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useOwnLayer } from '../../hooks/useLayers';
import { Toasts } from '../shell/Toasts';

/** The open question, and the layer to draw it in: iOS shows a second modal only inside the first. */
export const QuestionContext = createContext<{ layer?: string; sheet?: ReactNode }>({});

const CLOSING_MS = 150;

/** While iOS takes one modal down, it ignores a request to open or close another. */
export async function untilLayerIsGone() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
}

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the app for as long as it is drawn. Toasts and questions still show above it. */
export const Layer = (props: Props) =>
  use(NavigationContext) ? <ScreenLayer {...props} /> : <OpenLayer {...props} />;

// A browser's Back button can change the tab underneath it.
const ScreenLayer = (props: Props) => useIsFocused() && <OpenLayer {...props} />;

function OpenLayer({ label, onClose, children }: Props) {
  const id = useOwnLayer();
  const question = use(QuestionContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <Toasts layer={id} />
      {question.layer === id && question.sheet}
    </Modal>
  );
}
