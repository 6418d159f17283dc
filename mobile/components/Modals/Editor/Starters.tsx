import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {starterIn, STARTERS, startFrom} from '../../../lib/Helpers/starters';
import {Chip} from '../../Controls/Chip';
import {useEditing} from './editing';
import {Shortcuts} from './Shortcuts';

export const Starters = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, editable, change} = useEditing();
  return (
    <Shortcuts label={t('starters.label')}>
      {STARTERS.map(starter => (
        <Chip
          key={starter}
          label={t(`starters.${starter}.label`)}
          accessibilityLabel={t('starters.use', {
            starter: t(`starters.${starter}.label`),
          })}
          selected={starter === starterIn(draft, t)}
          disabled={!editable}
          onPress={() => change(startFrom(starter, draft, t))}
        />
      ))}
    </Shortcuts>
  );
};
