import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/** State that lives in a route's param. Setting a param redraws every navigator, so that waits until it shows. */
export function useParamState<Value>(
  param: Value,
  setParam: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(param);
  const [followed, setFollowed] = useState(param);
  if (param !== followed) {
    setFollowed(param);
    setValue(param);
  }
  const isUnsaved = useDeferredValue(value) === value && value !== param;
  const save = useEffectEvent(() => setParam(value));
  useEffect(() => (isUnsaved ? afterPaint(() => save()) : undefined), [isUnsaved]);
  return [value, setValue];
}
