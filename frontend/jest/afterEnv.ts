import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });
// The cache's and the snackbar's timers would otherwise outlive the test.
beforeEach(() => jest.useFakeTimers());
beforeEach(() => AsyncStorage.clear());
