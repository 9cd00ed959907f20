import { useCallback, useState } from 'react';

interface Selection {
  /** Undefined while no selection is being made. */
  ids?: ReadonlySet<string>;
  begin(): void;
  /** Begins a selection if need be. */
  toggle(id: string): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  const end = useCallback(() => setIds(undefined), []);
  return { ids, toggle, end, begin: () => setIds(new Set()) };
}
