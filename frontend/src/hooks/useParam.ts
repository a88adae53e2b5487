import { day as plainDay } from '@dormer/domain';
import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import * as z from 'zod';
import { useGo } from '../navigation/screen';
import { useDebounced } from './useDebounced';
import { useToday } from './useToday';

/** State that lives in the screen's address, and so outlasts a reload. A bad value counts as none. */
export function useParam<T>(name: string, schema: z.ZodType<T>) {
  const go = useGo();
  const params = useRoute().params as Record<string, unknown> | undefined;
  const set = useCallback((value?: T) => go.setParams({ [name]: value || undefined }), [go, name]);
  return [schema.safeParse(params?.[name]).data, set] as const;
}

/** Today is left out of the address, so that tomorrow the screen opens on tomorrow. */
export function useDayParam() {
  const today = useToday();
  const [day = today, setDay] = useParam('day', plainDay);
  return [day, (picked: string) => setDay(picked === today ? undefined : picked)] as const;
}

const searchText = z.string().max(200);

/** What stands in a search box, and what to ask the server for once typing pauses. */
export function useSearchParam() {
  const [inAddress, setInAddress] = useParam('q', searchText);
  const [value, onChange] = useState(inAddress ?? '');
  const q = useDebounced(value.trim()) || undefined;
  useEffect(() => {
    if (q !== inAddress) setInAddress(q);
  }, [q, inAddress, setInAddress]);
  return { q, box: { value, onChange } };
}
