import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { space } from '../../styles/theme';
import { centred } from './Page';
import { SearchBox } from './SearchBox';

/** The search box above a list, and what to ask the server for once typing pauses. */
export function useListSearch(label: string) {
  const [typed, setTyped] = useState('');
  return {
    q: useDebounced(typed.trim()) || undefined,
    searchBox: (
      <View style={styles.search}>
        <SearchBox label={label} value={typed} onChange={setTyped} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  search: { ...centred('medium'), padding: space.md, paddingBottom: space.xs },
});
