import { useTranslation } from 'react-i18next';
import Notice from '../../../components/ui/Notice.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { describeTest, positionsText } from '../../../present/wording.js';

// Each caution once, with the positions that it is about.
function cautionsOf({ batteries }, words) {
  const cautions = new Map();
  for (const { position, test, inLastVisit } of batteries) {
    for (const caution of inLastVisit
      ? describeTest(test, words).cautions
      : []) {
      const { positions = [] } = cautions.get(caution.key) ?? {};
      cautions.set(caution.key, {
        ...caution,
        positions: [...positions, position],
      });
    }
  }
  return [...cautions.values()];
}

export default function VisitCautions({ asset, standing }) {
  const { t } = useTranslation('rounds');
  const format = useFormat();
  const cautions = cautionsOf(standing, { t, format, assetKind: asset.kind });
  return (
    <>
      {standing.ofSamples && (
        <Notice
          tone="info"
          title={t('summary.samples.title')}
          body={t('summary.samples.body')}
        />
      )}
      {cautions.map(({ key, title, body, prominent, positions }) => (
        <Notice
          key={key}
          tone={prominent ? 'bad' : 'warn'}
          title={title}
          body={`${
            positionsText(t, positions) ??
            t('battery:count', { count: positions.length })
          }. ${body}`}
        />
      ))}
    </>
  );
}
