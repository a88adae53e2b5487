import { Image } from 'react-native';
import icon from '../../../assets/favicon.png';

export function Mark({ size }: { size: number }) {
  return <Image source={icon} aria-hidden style={{ width: size, height: size }} />;
}
