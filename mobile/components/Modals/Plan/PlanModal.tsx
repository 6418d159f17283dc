import {TIERS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAbout, useOutsideLinks} from '../../../lib/Hooks/useAbout';
import {useMe} from '../../../lib/Hooks/useMe';
import {useServices} from '../../../lib/Hooks/useServices';
import {Banner} from '../../Controls/Banner';
import {Card} from '../../Controls/Card';
import {Column} from '../../Controls/Column';
import {LegalLinks} from '../../Controls/LegalLinks';
import {MenuRow} from '../../Controls/MenuRow';
import {ModalScreen} from '../../Controls/ModalScreen';
import {QueryState} from '../../Controls/QueryState';
import {WaitingBanner} from '../../Controls/WaitingBanner';
import {Storefront} from './Storefront';
import {TierCard} from './TierCard';
import {UsageCard} from './UsageCard';

export const PlanModal = (): ReactElement => {
  const {t} = useTranslation('plan');
  const {billing} = useServices();
  const {writeTo} = useOutsideLinks();
  const about = useAbout().data;
  const contact = about && (
    <Card flush>
      <MenuRow
        role="link"
        icon="mail"
        label={t('contact', {operator: about.operatorName})}
        hint={about.supportEmail}
        trailingIcon="external"
        onPress={() => writeTo(about.supportEmail)}
      />
    </Card>
  );

  return (
    <ModalScreen title={t('title')} ground="list">
      <QueryState query={useMe()}>
        {me => (
          <Column>
            <UsageCard user={me} />
            <WaitingBanner onlyWhenAnswerable />
            {billing ? (
              <>
                <Storefront billing={billing} currentTier={me.tier} />
                {contact}
              </>
            ) : (
              <>
                <Banner
                  tint="info"
                  title={t('unavailable.title')}
                  text={t('unavailable.text')}
                />
                {contact}
                {TIERS.map(tier => (
                  <TierCard key={tier} tier={tier} current={tier === me.tier} />
                ))}
              </>
            )}
            <LegalLinks />
          </Column>
        )}
      </QueryState>
    </ModalScreen>
  );
};
