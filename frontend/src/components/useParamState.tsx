import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { afterPaint } from '../utils/afterPaint';

interface Props<Value> {
  value: Value;
  param: Value;
  setParam(value: Value): void;
}

/** Waiting for the value to show draws this a second time, which the screen is spared. */
function Keeper<Value>({ value, param, setParam }: Props<Value>): ReactNode {
  const isUnsaved = useDeferredValue(value) === value && value !== param;
  const save = useEffectEvent(() => setParam(value));
  useEffect(() => (isUnsaved ? afterPaint(() => save()) : undefined), [isUnsaved]);
  return null;
}

/** State that lives in a route's param. Setting one redraws every navigator, so the keeper does it once it shows. */
export function useParamState<Value>(
  param: Value,
  setParam: (value: Value) => void,
): [value: Value, setValue: (value: Value) => void, keeper: ReactNode] {
  const [value, setValue] = useState(param);
  const [followed, setFollowed] = useState(param);
  if (param !== followed) {
    setFollowed(param);
    setValue(param);
  }
  return [value, setValue, <Keeper value={value} param={param} setParam={setParam} />];
}
