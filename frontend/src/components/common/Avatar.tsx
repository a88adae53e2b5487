import { initialsOf } from '@dormer/domain';
import { View } from 'react-native';
import { radius } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Txt } from './Txt';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      <Txt kind="small" bold tone="info" allowFontScaling={false}>
        {initialsOf(name)}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.info.tint,
  },
}));
