import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Controls/AppText';
import {Meter} from '../../Controls/Meter';
import {Panel} from './Panel';

interface RateProps {
  title: string;
  share: number;
  text: string;
}

export const Rate = ({title, share, text}: RateProps): ReactElement => {
  const {t} = useTranslation('insights');
  return (
    <Panel title={title} figure={t('percent', {share})}>
      <Meter share={share} />
      <AppText variant="small" color="muted">
        {text}
      </AppText>
    </Panel>
  );
};
