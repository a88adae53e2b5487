import { StyleSheet, View } from 'react-native';
import { useSearchParam } from '../../hooks/useParam';
import { space } from '../../styles/theme';
import { centred } from './Page';
import { SearchBox } from './SearchBox';

/** The search box above a list, and what it asks for. */
export function useListSearch(label: string) {
  const { q, box } = useSearchParam();
  return {
    q,
    searchBox: (
      <View style={styles.search}>
        <SearchBox label={label} {...box} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  search: { ...centred('medium'), padding: space.md, paddingBottom: space.xs },
});
