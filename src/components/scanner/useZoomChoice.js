import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.jsx';
import { selectPreferences, setPreference } from '../../Store/preferences.js';

// At 1×, a tester's small code fills the frame only nearer than many lenses can focus.
const STARTS_ZOOMED = { tester: true };

// Whether this kind of scan is at 2×, which the phone remembers.
export function useZoomChoice(kind) {
  const dispatch = useDispatch();
  const { crashes } = useDevice();
  const chosen = useSelector(selectPreferences).zoomed ?? STARTS_ZOOMED;
  const [zoomed, setZoomed] = useState(chosen[kind] === true);

  // The switch answers at once, also on a phone whose storage is full.
  function choose(on) {
    setZoomed(on);
    dispatch(setPreference('zoomed', { ...chosen, [kind]: on })).catch(error =>
      crashes.record('zoom_not_stored', error),
    );
  }

  return [zoomed, choose];
}
