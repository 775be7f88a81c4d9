import Aperture from 'lucide-react-native/icons/aperture';
import { useEffect, useState } from 'react';
import { takePicture } from '../scene/feed.js';
import { useWorld, world } from '../world.js';
import Panel from './Panel.jsx';

const SUBJECTS = {
  tester: 'The tester stays in view until you take it away.',
  vin: 'The vehicle’s label stays in view until you take it away.',
  battery: 'The product’s label stays in view until you take it away.',
  asset: 'The QR label stays in view until you take it away.',
  webcam: 'Your webcam runs whenever the phone’s camera is open.',
};

function usePictureOf(inView) {
  const [picture, setPicture] = useState(null);

  useEffect(() => {
    if (!inView?.text) {
      return undefined;
    }
    let current = true;
    const address = takePicture(inView).then(URL.createObjectURL);
    address.then(url => current && setPicture(url));
    return () => {
      current = false;
      setPicture(null);
      address.then(URL.revokeObjectURL);
    };
  }, [inView]);

  return picture;
}

export default function LensPanel() {
  const { inView } = useWorld();
  const picture = usePictureOf(inView);

  return (
    <Panel name="lens" icon={Aperture} title="In front of the lens">
      {picture ? (
        <a
          className="snapshot"
          href={picture}
          download="in-view.jpg"
          title="Download this picture"
        >
          <img src={picture} alt="Download this picture" />
        </a>
      ) : (
        <div className="snapshot" />
      )}
      <p className="hint">
        {SUBJECTS[inView?.kind] ??
          'Only a battery in an engine bay, with nothing to read.'}
      </p>
      <div className="actions">
        <button
          type="button"
          className="action"
          disabled={!inView}
          onClick={() => world.change({ inView: null })}
        >
          Take away
        </button>
        <button
          type="button"
          className="action"
          disabled={inView?.kind === 'webcam'}
          onClick={() => world.change({ inView: { kind: 'webcam' } })}
        >
          Webcam
        </button>
      </div>
    </Panel>
  );
}
