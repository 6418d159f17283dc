import {neededDetails} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Controls/Banner';
import {useEditing} from './editing';
import {useWatchedPosts} from './useWatchedPosts';

/** Says when a text needs a price or a link that a watched post does not have. */
export const MissingDetails = (): ReactElement | null => {
  const {t} = useTranslation('editor');
  const {fields, editable, change, reveal} = useEditing();
  const {lacking} = useWatchedPosts();
  const [first, second] = neededDetails(fields).filter(name => name !== 'name');
  if (!first) {
    return null;
  }

  const detail = t(`details.needed.${second ? 'both' : first}`);
  if (fields.scope === 'next') {
    return <Banner tint="info" text={t('details.missing.next', {detail})} />;
  }
  return lacking.length > 0 ? (
    <Banner
      tint="warning"
      title={t(`details.missing.${fields.scope}`, {
        count: lacking.length,
        detail,
      })}
      text={t('details.missing.consequence')}
      action={{
        label: t('details.missing.fix'),
        disabled: !editable,
        onPress: () => {
          change({hasDetails: true});
          reveal('postDetails');
        },
      }}
    />
  ) : null;
};
