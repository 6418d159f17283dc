import type {ReactElement} from 'react';
import {phoneState} from '../../phoneState';
import {Button} from '../Controls/Button';
import {Row} from '../Controls/Row';
import {PhoneSetting} from './PhoneSetting';

interface PhoneControlsProps {
  onRelaunch: () => void;
}

export const PhoneControls = ({
  onRelaunch,
}: PhoneControlsProps): ReactElement => (
  <>
    <PhoneSetting
      label="Purchases"
      hint="How the store answers on Plan."
      setting={phoneState.billingOutcome}
      options={[
        ['succeed', 'Succeed'],
        ['fail', 'Fail'],
        ['cancel', 'Cancel'],
      ]}
    />
    <PhoneSetting
      label="Notifications"
      hint="The system's permission."
      setting={phoneState.permission}
      options={[
        ['undecided', 'Not asked'],
        ['granted', 'Allowed'],
        ['denied', 'Denied'],
      ]}
      onChanged={onRelaunch}
    />
    <PhoneSetting
      label="Language"
      hint="The app follows the phone's."
      setting={phoneState.locale}
      options={[
        ['en', 'English'],
        ['es', 'Español'],
        ['pt-BR', 'Português'],
      ]}
      onChanged={onRelaunch}
    />
    <Row label="Restart the app" hint="A cold start, from the cached copy.">
      <Button onClick={onRelaunch}>Restart</Button>
    </Row>
  </>
);
