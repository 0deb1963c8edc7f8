import {useEffect, useState} from 'react';
import type {CameraAccess} from './types';

async function ask(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: {facingMode: 'environment'},
    });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    const refused = error instanceof Error && error.name === 'NotAllowedError';
    return refused ? 'denied' : 'unavailable';
  }
}

/** Asks on mount, and follows a change made in the browser's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    const unmounted = new AbortController();
    const update = (): Promise<void> => ask().then(setAccess);
    void update();
    navigator.permissions.query({name: 'camera'}).then(
      status =>
        status.addEventListener('change', update, {signal: unmounted.signal}),
      () => {},
    );
    return () => unmounted.abort();
  }, []);

  return access;
}
