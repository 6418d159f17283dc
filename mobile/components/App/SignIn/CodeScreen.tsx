import {sessionRequestSchema, SIGN_IN_CODE_LENGTH} from '@replywren/contract';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useErrorText} from '../../../lib/Hooks/useErrorText';
import {useRequestCode, useSignIn} from '../../../lib/Hooks/useSignIn';
import {useToast} from '../../../lib/Hooks/useToast';
import {SPACE, TYPE} from '../../../styles/theme';
import type {ScreenProps} from '../../../types/navigation';
import {AppText} from '../../Controls/AppText';
import {Button} from '../../Controls/Button';
import {Column} from '../../Controls/Column';
import {IconButton} from '../../Controls/IconButton';
import {Screen} from '../../Controls/Screen';
import {TextField} from '../../Controls/TextField';

const completeCode = (typed: string): string | undefined =>
  sessionRequestSchema.shape.code.safeParse(typed).data;

export const CodeScreen = ({
  navigation,
  route,
}: ScreenProps<'Code'>): ReactElement => {
  const {email} = route.params;
  const {t} = useTranslation('signIn');
  const errorText = useErrorText();
  const toast = useToast();
  const signIn = useSignIn(email);
  const requestCode = useRequestCode();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  const submit = (code = completeCode(typed)): void => {
    if (!code) {
      setProblem(t('code.incomplete', {length: SIGN_IN_CODE_LENGTH}));
    } else if (!signIn.isPending) {
      signIn.mutate(code, {onError: error => setProblem(errorText(error))});
    }
  };

  const change = (text: string): void => {
    setTyped(text);
    setProblem(undefined);
    const code = completeCode(text);
    // A code has few tries, so a stray space must not spend another.
    if (code && code !== completeCode(typed)) {
      submit(code);
    }
  };

  const resend = (): void =>
    requestCode.mutate(email, {
      onSuccess: () => {
        change('');
        toast.show(t('code.resent'));
      },
      onError: toast.showError,
    });

  return (
    <Screen
      title={t('code.title')}
      closeButton={
        <IconButton
          icon="back"
          label={t('code.back')}
          onPress={navigation.goBack}
        />
      }>
      <Column>
        <AppText color="textSecondary">
          {t('code.sentTo', {email, length: SIGN_IN_CODE_LENGTH})}
        </AppText>
        <TextField
          label={t('code.label')}
          value={typed}
          onChangeText={change}
          onSubmitEditing={() => submit()}
          error={problem}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        <Button
          label={t('code.submit')}
          busy={signIn.isPending}
          onPress={submit}
        />
        <Button
          kind="text"
          label={t('code.resend')}
          busy={requestCode.isPending}
          onPress={resend}
        />
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: {
    fontSize: TYPE.title.fontSize,
    fontWeight: '600',
    letterSpacing: SPACE.sm,
    textAlign: 'center',
  },
});
