import {useEffect, useState} from 'react';
import {useIsForeground} from './useIsForeground';

const MINUTE_MS = 60_000;

/** The time, renewed on each full minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  const isForeground = useIsForeground();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      setNow(new Date());
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    if (isForeground) {
      tick();
    }
    return () => clearTimeout(timer);
  }, [isForeground]);
  return now;
}
