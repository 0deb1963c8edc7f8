import {useEffect, useState} from 'react';

/** Whether the condition has held for this long without a break. */
export function useHasLasted(condition: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (condition) {
      const timer = setTimeout(() => setHasLasted(true), ms);
      return () => {
        clearTimeout(timer);
        setHasLasted(false);
      };
    }
  }, [condition, ms]);
  return condition && hasLasted;
}
