import {FOLLOW_WORDING, LIMITS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {typedUsage} from '../../../lib/Helpers/textUsage';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Icon} from '../../Controls/Icon';
import {SwitchRow} from '../../Controls/SwitchRow';
import {Touchable} from '../../Controls/Touchable';
import {CountedField} from './CountedField';
import {DetailsList} from './DetailsList';
import {useDraftText, useEditing} from './editing';
import {Option} from './Option';
import {TrialSection} from './TrialSection';
import {VariantsSection} from './VariantsSection';
import {WordsField} from './WordsField';

interface MoreOptionsProps {
  automationId: string | undefined;
  open: boolean;
  onToggle: () => void;
}

export const MoreOptions = ({
  automationId,
  open,
  onToggle,
}: MoreOptionsProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, fields, sender, editable, change} = useEditing();
  const followButton = useDraftText('followButtonLabel');
  const name = useDraftText('name');

  return (
    <>
      <Touchable
        aria-label={t('more.title')}
        aria-expanded={open}
        onPress={onToggle}
        style={styles.header}>
        <View style={styles.title}>
          <AppText variant="row" color="primary">
            {t('more.title')}
          </AppText>
          <AppText variant="small" color="muted">
            {t('more.hint')}
          </AppText>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {open && (
        <>
          <Option
            name="hasDetails"
            label={t('details.toggle')}
            hint={t('details.hint')}>
            <DetailsList
              key={[draft.accountId, draft.scope, ...fields.postIds].join()}
            />
          </Option>
          <Divider bold />
          <SwitchRow
            label={t('posts.next')}
            hint={t('posts.nextHint')}
            value={draft.scope === 'next'}
            disabled={!editable}
            onChange={on => change({scope: on ? 'next' : 'all'})}
          />
          <Option
            name="anyComment"
            label={t('anyComment.toggle')}
            hint={t('anyComment.hint')}
          />
          <Option
            name="countClicks"
            label={t('clicks.toggle')}
            hint={t('clicks.hint')}
          />
          <Divider bold />
          <WordsField list="excludedWords" />
          <TrialSection automationId={automationId} />
          <Divider bold />
          {draft.publicReply && <VariantsSection />}
          {draft.requireFollow && (
            <CountedField
              {...followButton}
              label={t('follow.button')}
              placeholder={FOLLOW_WORDING[sender.language].buttonLabel}
              usage={typedUsage(followButton.value, LIMITS.buttonLabel)}
            />
          )}
          <CountedField
            {...name}
            label={t('name.label')}
            placeholder={fields.triggerWords[0]}
            hint={t('name.hint')}
            usage={typedUsage(name.value, LIMITS.name)}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingRight: SPACE.sm,
  },
  title: {flex: 1},
});
