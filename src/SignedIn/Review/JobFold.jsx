import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AssetGroupField from '../../components/assets/form/AssetGroupField.jsx';
import AssetNameField from '../../components/assets/form/AssetNameField.jsx';
import CustomerFold from '../../components/assets/form/CustomerFold.jsx';
import FormField from '../../components/ui/FormField.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { assetWithPlate } from './findAssets.js';

// A returning car is offered, so that typing its plate doesn't start a second history.
function KnownPlate({ attachment }) {
  const { t } = useTranslation('review');
  const { plate } = attachment.form.values;
  const known = useSelector(state => assetWithPlate(state, plate));
  return known ? (
    <Notice
      role="status"
      tone="info"
      title={t('job.knownPlate', { name: known.name })}
      action={{
        label: t('job.useKnown'),
        onPress() {
          attachment.pick(known.id);
          attachment.form.set('plate', known.plate);
        },
      }}
    />
  ) : null;
}

export default function JobFold({ form }) {
  const { t } = useTranslation('review');
  const { attachment } = form;
  const makesAsset = attachment.isNew && !attachment.hasRow;
  return (
    <CustomerFold
      form={attachment.form}
      title={t('job.title')}
      hint={t('job.hint')}
      more={form.values.jobNumber}
      underPlate={attachment.isNew && <KnownPlate attachment={attachment} />}
      mustOpen={
        form.hasError(['jobNumber']) ||
        (makesAsset && attachment.form.hasError())
      }
    >
      <FormField
        {...form.field('jobNumber')}
        label={t('job.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {makesAsset && (
        <>
          <AssetNameField
            form={attachment.form}
            label={t('job.assetName')}
            hint={t('job.makesAsset')}
          />
          <AssetGroupField form={attachment.form} />
        </>
      )}
    </CustomerFold>
  );
}
