import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSelection } from '../../../components/assets/useSelection.js';
import WhoWillSee from '../../../components/connections/WhoWillSee.jsx';
import { useGroupNameRule } from '../../../components/groups/useGroupNameRule.js';
import Button from '../../../components/ui/Button.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import FormField from '../../../components/ui/FormField.jsx';
import { tickBox } from '../../../components/ui/tickBox.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { makeGroupOf } from '../../../Store/edits/groupEdits.js';
import SheetList from './SheetList.jsx';
import { useAssetRows } from './useAssetRows.js';

// Makes a group from ticked assets.
export default function NewGroup({ suggestedName = '', onMade }) {
  const { t } = useTranslation('sharing');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const readName = useGroupNameRule();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: readName(suggestedName).ok ? suggestedName : '' },
  });
  const list = useAssetRows('all');
  const selection = useSelection(list.items);
  const ticked = selection.assets;

  const make = useAction(
    handleSubmit(async ({ name }) =>
      onMade(await dispatch(makeGroupOf(name, ticked))),
    ),
  );

  return (
    <SheetList
      {...list}
      rowOf={asset => ({
        ...list.rowOf(asset),
        ...tickBox(selection.has(asset.id), () => selection.toggle(asset.id)),
      })}
      above={
        <FormField
          control={control}
          name="name"
          rule={readName}
          label={t('groups:form.name')}
          placeholder={t('groups:form.namePlaceholder')}
        />
      }
      below={
        list.items.length > 1 && (
          <Button
            variant="quiet"
            label={t(
              selection.hasAllShown ? 'newGroup.untickAll' : 'newGroup.tickAll',
              {
                total: list.items.length,
              },
            )}
            onPress={selection.toggleShown}
            style={tw`-mx-3 -my-2 self-start`}
          />
        )
      }
    >
      <WhoWillSee
        groupIds={[]}
        leftIds={ticked.map(({ groupId }) => groupId)}
        count={ticked.length}
      />
      <ErrorNotice error={make.error} />
      <Button
        label={t(ticked.length ? 'newGroup.make' : 'newGroup.makeEmpty', {
          count: ticked.length,
        })}
        busy={make.busy}
        onPress={make.run}
      />
    </SheetList>
  );
}
