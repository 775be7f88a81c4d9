import { useState } from 'react';
import { bringIntoView } from '../phone/frame.js';
import { barcodeImage } from '../scene/barcodes.js';
import { world } from '../world.js';

// Puts a subject in front of the camera, unless its text makes no barcode.
export function useHoldUp() {
  const [trouble, setTrouble] = useState(null);

  async function holdUp(subject) {
    try {
      await barcodeImage(subject);
    } catch (error) {
      setTrouble(`That text makes no barcode. ${error.message}`);
      return;
    }
    setTrouble(null);
    world.change({ inView: subject });
    bringIntoView('phone');
  }

  return { holdUp, trouble };
}
