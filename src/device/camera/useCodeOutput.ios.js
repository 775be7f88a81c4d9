import { useCallback, useEffect, useRef } from 'react';
import { useObjectOutput } from 'react-native-vision-camera';

// Constants, because a new array sets the camera up again.
const TYPES = {
  tester: ['qr'],
  vin: ['code-39', 'code-128', 'qr', 'data-matrix', 'pdf-417'],
  // iOS reports UPC-A as EAN-13 with a leading zero.
  battery: ['ean-13', 'upc-e'],
  serial: ['code-39', 'code-128', 'qr', 'data-matrix'],
};

export function useCodeOutput(kind, onScanned) {
  // One callback for good: the library swaps it unlocked, while its scan queue may be calling it.
  const latest = useRef(onScanned);
  useEffect(() => {
    latest.current = onScanned;
  });
  const onObjectsScanned = useCallback(objects => {
    latest.current(
      objects.map(({ type, value }) => ({ text: value, symbology: type })),
    );
  }, []);

  return useObjectOutput({ types: TYPES[kind], onObjectsScanned });
}
