import { LIST_OF_FINDING } from '../../../../rules/standing/findings.js';
import MergeSheet from '../../../components/assets/MergeSheet.jsx';
import FitNewSheet from '../../../components/rounds/FitNewSheet.jsx';
import { modalGone } from '../../../components/ui/modalGone.js';
import AssetMenu from './AssetMenu.jsx';
import BatterySheet from './BatterySheet.jsx';

// Fit new starts with the batteries that failed, or else those to watch, or else the whole pack.
function positionsToFit({ batteries }) {
  const worst = ['replace', 'check']
    .map(list =>
      batteries.filter(({ status }) => LIST_OF_FINDING[status] === list),
    )
    .find(some => some.length > 0);
  return (worst ?? batteries).map(({ position }) => position);
}

// The one sheet that is open over an asset's page. `sheet` is {name, position?}, and `show` takes the next, or null.
export default function AssetSheets({
  sheet: { name, position },
  show,
  asset,
  standing,
  now,
}) {
  const close = () => show(null);

  async function closeThen(next) {
    close();
    await modalGone();
    next?.();
  }

  switch (name) {
    case 'menu':
      return (
        <AssetMenu
          asset={asset}
          archived={standing.archived}
          closeThen={closeThen}
          onFitNew={() => show({ name: 'fitNew' })}
          onMerge={() => show({ name: 'merge' })}
        />
      );
    case 'merge':
      return <MergeSheet asset={asset} onClose={close} />;
    case 'battery':
      return (
        <BatterySheet
          asset={asset}
          standing={standing}
          position={position}
          now={now}
          closeThen={closeThen}
          onFitNew={() => show({ name: 'fitNew', position })}
        />
      );
    default:
      return (
        <FitNewSheet
          asset={asset}
          positions={position ? [position] : positionsToFit(standing)}
          onClose={close}
        />
      );
  }
}
