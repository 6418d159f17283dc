import {LIMITS, trialSchema} from '@replywren/contract';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useErrorText} from '../../../lib/Hooks/useErrorText';
import {useTrial} from '../../../lib/Hooks/useTrial';
import {SPACE} from '../../../styles/theme';
import {TextField} from '../../Controls/TextField';
import {useEditing} from './editing';
import {TrialVerdict} from './TrialVerdict';

interface TrialSectionProps {
  automationId: string | undefined;
}

export const TrialSection = ({
  automationId,
}: TrialSectionProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {fields, editable} = useEditing();
  const errorText = useErrorText();
  const [text, setText] = useState('');
  const trial = useMemo(
    () => trialSchema.safeParse({text, draft: fields, automationId}).data,
    [text, fields, automationId],
  );
  const {data: result, error} = useTrial(trial?.text ? trial : null);

  return (
    <View style={styles.section}>
      <TextField
        label={t('trial.label')}
        placeholder={t('trial.placeholder')}
        hint={t(text && !trial ? 'trial.notReady' : 'trial.hint')}
        error={error ? errorText(error) : undefined}
        editable={editable}
        autoCorrect={false}
        maxLength={LIMITS.trialComment}
        value={text}
        onChangeText={setText}
      />
      <View aria-live="polite">
        {result && <TrialVerdict result={result} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: SPACE.xs},
});
